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
