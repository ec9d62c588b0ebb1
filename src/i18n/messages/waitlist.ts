export const waitlist = {
  title: {en: 'Waiting list', pt: 'Lista de espera', es: 'Lista de espera'},
  hint: {
    en: 'When a matching time opens up, we let you know. The first to accept gets it.',
    pt: 'Quando abrir um horário compatível, avisamos você. Ele fica com quem aceitar primeiro.',
    es: 'Cuando se libere un horario que te sirva, te avisamos. Es para quien lo acepte primero.',
  },
  earlierHint: {
    en: 'Your appointment stays as it is until you accept an earlier time.',
    pt: 'Sua consulta continua marcada até você aceitar um novo horário.',
    es: 'Tu cita se mantiene hasta que aceptes un nuevo horario.',
  },
  askForEarlier: {
    en: 'Want an earlier time?',
    pt: 'Quer antecipar a consulta?',
    es: '¿Quieres adelantar tu cita?',
  },
  askForAny: {
    en: 'No time that suits you?',
    pt: 'Nenhum horário serve?',
    es: '¿Ningún horario te sirve?',
  },
  join: {
    en: 'Join the waiting list',
    pt: 'Entrar na lista de espera',
    es: 'Unirme a la lista de espera',
  },
  joined: {
    en: "You're on the waiting list",
    pt: 'Você está na lista de espera',
    es: 'Estás en la lista de espera',
  },
  leave: {en: 'Leave the list', pt: 'Sair da lista', es: 'Salir de la lista'},
  leaveTitle: {
    en: 'Leave the waiting list?',
    pt: 'Sair da lista de espera?',
    es: '¿Salir de la lista de espera?',
  },
  leaveMessage: {
    en: "We'll stop telling you about times that open up.",
    pt: 'Você deixará de receber avisos de horários que abrirem.',
    es: 'Dejaremos de avisarte de los horarios que se liberen.',
  },
  left: {
    en: 'You left the waiting list',
    pt: 'Você saiu da lista de espera',
    es: 'Saliste de la lista de espera',
  },
  days: {
    en: 'Days that suit you',
    pt: 'Melhores dias para você',
    es: 'Días que te sirven',
  },
  periods: {en: 'Time of day', pt: 'Período', es: 'Franja horaria'},
  anyDay: {en: 'Any day', pt: 'Qualquer dia', es: 'Cualquier día'},
  anyTime: {en: 'Any time', pt: 'Qualquer horário', es: 'Cualquier hora'},
  empty: {
    en: 'Nobody is waiting',
    pt: 'Ninguém na lista de espera',
    es: 'Nadie está esperando',
  },
  emptyHint: {
    en: 'Patients join from the app, and are offered each matching time that opens up.',
    pt: 'Os pacientes entram pelo app e recebem a oferta de cada horário compatível que abrir.',
    es: 'Los pacientes se unen desde la app y reciben la oferta de cada horario compatible que se libere.',
  },
  offer: {
    title: {
      en: 'A time has opened up',
      pt: 'Abriu um horário',
      es: 'Se liberó un horario',
    },
    hint: {
      en: 'The first to accept gets it.',
      pt: 'Ele fica com quem aceitar primeiro.',
      es: 'Es para quien lo acepte primero.',
    },
    replaces: {
      en: 'It replaces your appointment on {{date}}.',
      pt: 'Ele substitui sua consulta de {{date}}.',
      es: 'Reemplaza tu cita del {{date}}.',
    },
    accept: {
      en: 'Take this time',
      pt: 'Ficar com este horário',
      es: 'Tomar este horario',
    },
    decline: {
      en: 'Keep waiting',
      pt: 'Continuar esperando',
      es: 'Seguir esperando',
    },
    gone: {
      en: 'This time is gone',
      pt: 'Este horário não está mais disponível',
      es: 'Este horario ya no está disponible',
    },
    goneHint: {
      en: "While you're on the waiting list, we'll tell you about the next one.",
      pt: 'Enquanto você estiver na lista de espera, avisaremos do próximo.',
      es: 'Mientras sigas en la lista de espera, te avisaremos del próximo.',
    },
    accepted: {
      en: 'This time is yours',
      pt: 'Este horário é seu',
      es: 'Este horario es tuyo',
    },
  },
  recalls: {
    title: {
      en: 'Returns and waiting list',
      pt: 'Retornos e lista de espera',
      es: 'Controles y lista de espera',
    },
    tab: {en: 'Returns', pt: 'Retornos', es: 'Controles'},
    due: {en: 'Due now', pt: 'Para agendar agora', es: 'Para reservar ahora'},
    later: {en: 'Coming up', pt: 'Próximos', es: 'Próximos'},
    book: {
      en: 'Book the return',
      pt: 'Agendar o retorno',
      es: 'Reservar el control',
    },
    call: {en: 'Call', pt: 'Ligar', es: 'Llamar'},
    openRecord: {
      en: 'Open the record',
      pt: 'Abrir o prontuário',
      es: 'Abrir la historia clínica',
    },
    remove: {
      en: 'Remove the return',
      pt: 'Remover o retorno',
      es: 'Quitar el control',
    },
    removeTitle: {
      en: 'Remove this return?',
      pt: 'Remover este retorno?',
      es: '¿Quitar este control?',
    },
    removeMessage: {
      en: '{{name}} leaves this list and gets no reminder in the app.',
      pt: '{{name}} sai desta lista e não recebe lembrete no app.',
      es: '{{name}} sale de esta lista y no recibe recordatorio en la app.',
    },
    removed: {
      en: 'Return removed',
      pt: 'Retorno removido',
      es: 'Control quitado',
    },
    empty: {
      en: 'No returns to book',
      pt: 'Nenhum retorno para agendar',
      es: 'No hay controles por reservar',
    },
    emptyHint: {
      en: 'When you finish a visit, set a return. It stays here until it is booked.',
      pt: 'Ao finalizar um atendimento, defina um retorno. Ele fica aqui até ser agendado.',
      es: 'Al finalizar una consulta, indica un control. Queda aquí hasta que se reserve.',
    },
  },
  followUp: {
    title: {
      en: 'Visit finished',
      pt: 'Atendimento finalizado',
      es: 'Consulta finalizada',
    },
    message: {
      en: 'When should {{name}} come back?',
      pt: 'Quando {{name}} deve voltar?',
      es: '¿Cuándo debe volver {{name}}?',
    },
    book: {
      en: 'Book the next visit',
      pt: 'Agendar a próxima consulta',
      es: 'Reservar la próxima cita',
    },
    recall: {
      en: 'Or remind them to return in',
      pt: 'Ou lembrar de retornar em',
      es: 'O recordarle que vuelva en',
    },
    months_one: {
      en: '{{count}} month',
      pt: '{{count}} mês',
      es: '{{count}} mes',
    },
    months_other: {
      en: '{{count}} months',
      pt: '{{count}} meses',
      es: '{{count}} meses',
    },
    setRecall: {
      en: 'Set the return',
      pt: 'Definir retorno',
      es: 'Indicar control',
    },
    recallSet: {
      en: 'Return set for {{date}}',
      pt: 'Retorno definido para {{date}}',
      es: 'Control indicado para el {{date}}',
    },
    skip: {en: 'Not now', pt: 'Agora não', es: 'Ahora no'},
  },
};

export const waitlistErrors = {
  offer_unavailable: {
    en: 'This time is no longer available.',
    pt: 'Este horário não está mais disponível.',
    es: 'Este horario ya no está disponible.',
  },
};
