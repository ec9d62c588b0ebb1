export const appointments = {
  title: {en: 'My appointments', pt: 'Minhas consultas', es: 'Mis citas'},
  detailTitle: {en: 'Appointment', pt: 'Consulta', es: 'Cita'},
  upcoming: {
    tab: {en: 'Upcoming', pt: 'Próximas', es: 'Próximas'},
    empty: {
      en: 'No upcoming appointments',
      pt: 'Nenhuma consulta marcada',
      es: 'No tienes citas próximas',
    },
    emptyHint: {
      en: 'Book one here, with no need to call the clinic.',
      pt: 'Agende por aqui, sem precisar ligar para a clínica.',
      es: 'Reserva aquí, sin tener que llamar a la clínica.',
    },
  },
  past: {
    tab: {en: 'Past', pt: 'Anteriores', es: 'Anteriores'},
    empty: {
      en: 'No past appointments',
      pt: 'Nenhuma consulta anterior',
      es: 'No tienes citas anteriores',
    },
    emptyHint: {
      en: 'After each visit, it is kept here.',
      pt: 'Depois de cada consulta, ela fica guardada aqui.',
      es: 'Después de cada cita, queda guardada aquí.',
    },
  },
  status: {
    scheduled: {en: 'Scheduled', pt: 'Agendada', es: 'Programada'},
    confirmed: {en: 'Confirmed', pt: 'Confirmada', es: 'Confirmada'},
    checked_in: {en: 'Checked in', pt: 'Na recepção', es: 'En espera'},
    in_room: {en: 'In room', pt: 'Em atendimento', es: 'En consulta'},
    finished: {en: 'Finished', pt: 'Finalizada', es: 'Finalizada'},
    cancelled: {en: 'Cancelled', pt: 'Cancelada', es: 'Cancelada'},
    no_show: {en: 'No-show', pt: 'Faltou', es: 'No asistió'},
  },
  checkIn: {en: 'Check in', pt: 'Fazer check-in', es: 'Registrar llegada'},
  confirm: {
    en: 'Confirm attendance',
    pt: 'Confirmar presença',
    es: 'Confirmar asistencia',
  },
  confirmed: {
    en: 'Attendance confirmed',
    pt: 'Presença confirmada',
    es: 'Asistencia confirmada',
  },
  reschedule: {en: 'Reschedule', pt: 'Remarcar', es: 'Reprogramar'},
  bookAgain: {
    en: 'Book again',
    pt: 'Agendar novamente',
    es: 'Reservar de nuevo',
  },
  cancel: {
    en: 'Cancel appointment',
    pt: 'Cancelar consulta',
    es: 'Cancelar cita',
  },
  cancelTitle: {
    en: 'Cancel this appointment?',
    pt: 'Cancelar esta consulta?',
    es: '¿Cancelar esta cita?',
  },
  cancelMessage: {
    en: 'Your time on {{date}} at {{time}} will be offered to other patients.',
    pt: 'Seu horário de {{date}} às {{time}} ficará livre para outros pacientes.',
    es: 'Tu horario del {{date}} a las {{time}} quedará libre para otros pacientes.',
  },
  keep: {en: 'Keep appointment', pt: 'Manter consulta', es: 'Mantener cita'},
  cancelled: {
    en: 'Appointment cancelled',
    pt: 'Consulta cancelada',
    es: 'Cita cancelada',
  },
  cutoffHint: {
    en: 'You can cancel or reschedule up to {{hours}} h before it starts.',
    pt: 'Você pode cancelar ou remarcar até {{hours}} h antes do início.',
    es: 'Puedes cancelar o reprogramar hasta {{hours}} h antes del inicio.',
  },
  callClinic: {
    en: 'Call the clinic',
    pt: 'Ligar para a clínica',
    es: 'Llamar a la clínica',
  },
  directions: {en: 'Directions', pt: 'Como chegar', es: 'Cómo llegar'},
};
