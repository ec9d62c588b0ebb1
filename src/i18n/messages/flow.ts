export const flow = {
  actions: {
    checked_in: {
      en: 'Check in',
      pt: 'Registrar chegada',
      es: 'Registrar llegada',
    },
    in_room: {
      en: 'Start visit',
      pt: 'Iniciar atendimento',
      es: 'Iniciar consulta',
    },
    finished: {
      en: 'Finish visit',
      pt: 'Finalizar atendimento',
      es: 'Finalizar consulta',
    },
    arrivedLate: {
      en: 'Arrived late',
      pt: 'Chegou com atraso',
      es: 'Llegó tarde',
    },
    revert: {
      en: 'Move back to “{{stage}}”',
      pt: 'Voltar para “{{stage}}”',
      es: 'Volver a «{{stage}}»',
    },
    otherStages: {en: 'Other stages', pt: 'Outras etapas', es: 'Otras etapas'},
  },
  walkIn: {
    title: {
      en: 'That time has been taken',
      pt: 'O horário já foi ocupado',
      es: 'Ese horario ya está ocupado',
    },
    message: {
      en: 'Another appointment took this time after the no-show. You can still see {{name}} as a walk-in.',
      pt: 'Outra consulta ocupou o horário depois da falta. Você ainda pode atender {{name}} como encaixe.',
      es: 'Otra cita ocupó el horario tras la ausencia. Aún puedes atender a {{name}} sin cita.',
    },
    confirm: {
      en: 'Add as a walk-in',
      pt: 'Fazer encaixe',
      es: 'Atender sin cita',
    },
  },
  title: {en: 'Care flow', pt: 'Atendimentos', es: 'Flujo de atención'},
  moved: {
    en: '{{name}} moved to “{{stage}}”',
    pt: '{{name}} passou para “{{stage}}”',
    es: '{{name}} pasó a «{{stage}}»',
  },
  mode: {
    connecting: {en: 'Connecting', pt: 'Conectando', es: 'Conectando'},
    live: {en: 'Live', pt: 'Ao vivo', es: 'En vivo'},
    polling: {en: 'Every 5 s', pt: 'A cada 5 s', es: 'Cada 5 s'},
    offline: {en: 'Offline', pt: 'Sem rede', es: 'Sin red'},
  },
  stages: {
    scheduled: {
      tab: {en: 'Scheduled', pt: 'Agendada', es: 'Por llegar'},
      empty: {
        en: 'Nobody else is expected today',
        pt: 'Ninguém mais agendado para hoje',
        es: 'No se espera a nadie más hoy',
      },
    },
    checked_in: {
      tab: {en: 'Checked in', pt: 'Recepção', es: 'En espera'},
      empty: {
        en: 'Nobody is waiting',
        pt: 'Ninguém aguardando',
        es: 'Nadie está esperando',
      },
    },
    in_room: {
      tab: {en: 'In room', pt: 'Em sala', es: 'En sala'},
      empty: {
        en: 'Nobody is being seen',
        pt: 'Ninguém em atendimento',
        es: 'Nadie está en consulta',
      },
    },
    finished: {
      tab: {en: 'Finished', pt: 'Finalizada', es: 'Finalizada'},
      empty: {
        en: 'No visit has finished yet',
        pt: 'Nenhum atendimento finalizado',
        es: 'Aún no ha terminado ninguna consulta',
      },
    },
  },
  finishedAt: {en: 'At {{time}}', pt: 'Às {{time}}', es: 'A las {{time}}'},
  openAppointment: {
    en: 'Open appointment',
    pt: 'Abrir consulta',
    es: 'Abrir cita',
  },
  filter: {
    en: 'Filter by professional',
    pt: 'Filtrar por profissional',
    es: 'Filtrar por profesional',
  },
  noShows: {
    title_one: {
      en: '{{count}} no-show today',
      pt: '{{count}} falta hoje',
      es: '{{count}} ausencia hoy',
    },
    title_other: {
      en: '{{count}} no-shows today',
      pt: '{{count}} faltas hoje',
      es: '{{count}} ausencias hoy',
    },
    message: {
      en: 'These patients had not arrived 30 minutes after their time.',
      pt: 'Estes pacientes não chegaram até 30 minutos após o horário.',
      es: 'Estos pacientes no habían llegado 30 minutos después de su hora.',
    },
  },
  empty: {
    title: {
      en: 'No appointments today',
      pt: 'Nenhuma consulta hoje',
      es: 'No hay citas hoy',
    },
    message: {
      en: "Today's patients appear here, from arrival to the end of their visit.",
      pt: 'Os pacientes do dia aparecem aqui, da chegada ao fim do atendimento.',
      es: 'Los pacientes del día aparecen aquí, desde que llegan hasta que terminan.',
    },
    action: {en: 'Add a walk-in', pt: 'Fazer encaixe', es: 'Atender sin cita'},
  },
};

export const flowErrors = {
  stale_appointment_status: {
    en: 'This appointment has just moved to another stage. Check it and try again.',
    pt: 'Esta consulta acabou de mudar de etapa. Confira e tente de novo.',
    es: 'Esta cita acaba de cambiar de etapa. Revísala e inténtalo de nuevo.',
  },
  status_transition_not_allowed: {
    en: 'Stages move forward. A manager can go back one step at a time.',
    pt: 'As etapas só avançam. A gerência pode voltar uma etapa por vez.',
    es: 'Las etapas solo avanzan. La gerencia puede retroceder una a la vez.',
  },
  revert_requires_manager: {
    en: 'Only a manager can move a patient back a stage.',
    pt: 'Só a gerência pode voltar uma etapa.',
    es: 'Solo la gerencia puede retroceder una etapa.',
  },
};
