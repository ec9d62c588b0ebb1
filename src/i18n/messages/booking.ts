export const booking = {
  title: {en: 'Book appointment', pt: 'Agendar consulta', es: 'Reservar cita'},
  professional: {en: 'Professional', pt: 'Profissional', es: 'Profesional'},
  service: {en: 'Service', pt: 'Serviço', es: 'Servicio'},
  previousDays: {
    en: 'Earlier days',
    pt: 'Dias anteriores',
    es: 'Días anteriores',
  },
  nextDays: {en: 'Later days', pt: 'Próximos dias', es: 'Días siguientes'},
  freeSlots_one: {
    en: '{{count}} free',
    pt: '{{count}} livre',
    es: '{{count}} libre',
  },
  freeSlots_other: {
    en: '{{count}} free',
    pt: '{{count}} livres',
    es: '{{count}} libres',
  },
  full: {en: 'Full', pt: 'Lotado', es: 'Lleno'},
  closed: {en: 'Closed', pt: 'Fechado', es: 'Cerrado'},
  noSlots: {
    en: 'No free times on these days',
    pt: 'Nenhum horário livre nestes dias',
    es: 'No hay horarios libres estos días',
  },
  noSlotsHint: {
    en: 'Look at later days, or choose another professional.',
    pt: 'Veja os próximos dias ou escolha outro profissional.',
    es: 'Mira los días siguientes o elige otro profesional.',
  },
  unavailable: {
    en: "Booking isn't open yet",
    pt: 'O agendamento ainda não está aberto',
    es: 'Las reservas aún no están abiertas',
  },
  unavailableHint: {
    en: "This clinic hasn't published its professionals and services.",
    pt: 'Esta clínica ainda não publicou seus profissionais e serviços.',
    es: 'Esta clínica aún no publicó sus profesionales y servicios.',
  },
  chooseTime: {
    en: 'Choose a time',
    pt: 'Escolha um horário',
    es: 'Elige un horario',
  },
  bookAt: {
    en: 'Book {{date}} at {{time}}',
    pt: 'Agendar {{date}} às {{time}}',
    es: 'Reservar {{date}} a las {{time}}',
  },
  moveTo: {
    en: 'Move to {{date}} at {{time}}',
    pt: 'Remarcar para {{date}} às {{time}}',
    es: 'Cambiar a {{date}} a las {{time}}',
  },
  booked: {en: "You're booked", pt: 'Consulta agendada', es: 'Cita reservada'},
  rescheduled: {
    en: 'Your visit was moved',
    pt: 'Consulta remarcada',
    es: 'Cita reprogramada',
  },
  confirmationHint: {
    en: 'When you arrive, scan the QR code at reception to check in.',
    pt: 'Ao chegar, leia o QR code da recepção para fazer o check-in.',
    es: 'Al llegar, escanea el código QR de recepción para registrar tu llegada.',
  },
  viewAppointments: {
    en: 'See my appointments',
    pt: 'Ver minhas consultas',
    es: 'Ver mis citas',
  },
};

export const bookingErrors = {
  slot_unavailable: {
    en: 'Slot no longer available',
    pt: 'Horário não está mais disponível',
    es: 'El horario ya no está disponible',
  },
  patient_unavailable: {
    en: 'The patient has another appointment at this time.',
    pt: 'O paciente já tem outra consulta neste horário.',
    es: 'El paciente ya tiene otra cita a esta hora.',
  },
  outside_working_hours: {
    en: "This is outside the professional's working hours.",
    pt: 'Este horário está fora do expediente do profissional.',
    es: 'Está fuera del horario de atención del profesional.',
  },
  time_blocked: {
    en: 'This time is blocked in the agenda.',
    pt: 'Este horário está bloqueado na agenda.',
    es: 'Este horario está bloqueado en la agenda.',
  },
  cutoff_passed: {
    en: 'Changes in the app close {{hours}} h before the visit. Contact the clinic to cancel or reschedule.',
    pt: 'Pelo app, só é possível alterar até {{hours}} h antes da consulta. Fale com a clínica para cancelar ou remarcar.',
    es: 'En la app solo puedes hacer cambios hasta {{hours}} h antes de la cita. Comunícate con la clínica para cancelar o reprogramar.',
  },
  appointment_status_conflict: {
    en: 'This appointment has just changed. Check it and try again.',
    pt: 'Esta consulta acabou de mudar. Confira e tente novamente.',
    es: 'Esta cita acaba de cambiar. Revísala y vuelve a intentarlo.',
  },
  patient_archived: {
    en: "This patient's record is archived. The clinic must restore it first.",
    pt: 'O cadastro deste paciente está arquivado. A clínica precisa reativá-lo antes.',
    es: 'La ficha de este paciente está archivada. La clínica debe restaurarla primero.',
  },
  service_not_offered: {
    en: "This professional doesn't offer this service.",
    pt: 'Este profissional não realiza este serviço.',
    es: 'Este profesional no ofrece este servicio.',
  },
  start_in_past: {
    en: 'This time is more than {{hours}} h in the past.',
    pt: 'Este horário passou há mais de {{hours}} h.',
    es: 'Este horario pasó hace más de {{hours}} h.',
  },
  start_too_far: {
    en: 'You can book up to {{days}} days ahead.',
    pt: 'É possível agendar com até {{days}} dias de antecedência.',
    es: 'Puedes reservar con hasta {{days}} días de anticipación.',
  },
};
