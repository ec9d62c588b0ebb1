export const home = {
  nextAppointment: {
    en: 'Next appointment',
    pt: 'Próxima consulta',
    es: 'Próxima cita',
  },
  inMinutes: {
    en: 'In {{minutes}} min',
    pt: 'Em {{minutes}} min',
    es: 'En {{minutes}} min',
  },
  inDays: {
    en: 'In {{days}} days',
    pt: 'Em {{days}} dias',
    es: 'En {{days}} días',
  },
  now: {en: 'Now', pt: 'Agora', es: 'Ahora'},
  viewDetails: {en: 'View details', pt: 'Ver detalhes', es: 'Ver detalles'},
  noAppointment: {
    en: 'No visit booked',
    pt: 'Nenhuma consulta marcada',
    es: 'No tienes citas reservadas',
  },
  noAppointmentHint: {
    en: 'Pick a time that suits you. It takes less than a minute.',
    pt: 'Escolha o melhor horário para você. Leva menos de um minuto.',
    es: 'Elige el horario que prefieras. Toma menos de un minuto.',
  },
  book: {en: 'Book a visit', pt: 'Agendar', es: 'Reservar cita'},
  treatment: {en: 'My treatment', pt: 'Meu tratamento', es: 'Mi tratamiento'},
  family: {en: 'Family', pt: 'Família', es: 'Familia'},
  yourClinic: {en: 'Your clinic', pt: 'Sua clínica', es: 'Tu clínica'},
};
