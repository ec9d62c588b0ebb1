/** Part of the `agenda` messages. */
export const appointmentDetail = {
  tabs: {
    details: {en: 'Details', pt: 'Detalhes', es: 'Detalles'},
    plans: {en: 'Plans', pt: 'Planos', es: 'Planes'},
    notes: {en: 'Notes', pt: 'Anotações', es: 'Notas'},
    photos: {en: 'Photos', pt: 'Fotos', es: 'Fotos'},
  },
  detail: {
    options: {
      en: 'Appointment options',
      pt: 'Opções da consulta',
      es: 'Opciones de la cita',
    },
    openRecord: {
      en: 'Open patient record',
      pt: 'Abrir prontuário',
      es: 'Abrir historia clínica',
    },
    pendingAnamnesis: {
      en: 'Health form due',
      pt: 'Anamnese pendente',
      es: 'Cuestionario pendiente',
    },
    checkInCode: {
      en: 'Check-in code',
      pt: 'Código de check-in',
      es: 'Código de llegada',
    },
    confirm: {
      en: 'Mark as confirmed',
      pt: 'Confirmar presença',
      es: 'Confirmar asistencia',
    },
    checkedInAt: {en: 'Arrived', pt: 'Chegada', es: 'Llegada'},
    inRoomAt: {en: 'Started', pt: 'Início', es: 'Inicio'},
    finishedAt: {en: 'Ended', pt: 'Término', es: 'Fin'},
    recallHint: {
      en: 'Remind the patient to come back in a few months',
      pt: 'Lembre o paciente de voltar em alguns meses',
      es: 'Recuérdale al paciente que vuelva en unos meses',
    },
    changeRecallHint: {
      en: 'Book it now or change the date',
      pt: 'Agende agora ou altere a data',
      es: 'Resérvalo ahora o cambia la fecha',
    },
    cancelMessage: {
      en: "{{name}}'s time on {{date}} becomes free. This can't be undone.",
      pt: 'O horário de {{name}} em {{date}} ficará livre. Não é possível desfazer.',
      es: 'El horario de {{name}} del {{date}} quedará libre. No se puede deshacer.',
    },
    cancelReason: {
      en: 'Reason for cancelling',
      pt: 'Motivo do cancelamento',
      es: 'Motivo de la cancelación',
    },
  },
  timer: {
    title: {
      en: 'Time in the room',
      pt: 'Tempo de atendimento',
      es: 'Tiempo en consulta',
    },
    planned: {
      en: '{{minutes}} min planned',
      pt: '{{minutes}} min previstos',
      es: '{{minutes}} min previstos',
    },
    overrun: {
      en: '{{minutes}} min over',
      pt: '{{minutes}} min a mais',
      es: '{{minutes}} min de más',
    },
  },
  notes: {
    label: {
      en: 'Staff notes',
      pt: 'Observações da equipe',
      es: 'Notas del equipo',
    },
    hint: {
      en: "Only the clinic's staff can see this.",
      pt: 'Só a equipe da clínica vê isto.',
      es: 'Solo el equipo de la clínica puede verlo.',
    },
    add: {en: 'Add a note', pt: 'Adicionar observação', es: 'Agregar una nota'},
    draft: {en: 'Draft', pt: 'Rascunho', es: 'Borrador'},
    draftHint: {
      en: 'Draft kept on this phone. Save it to share it with the team.',
      pt: 'Rascunho guardado neste celular. Salve para a equipe ver.',
      es: 'Borrador en este teléfono. Guárdalo para que el equipo lo vea.',
    },
    tooLong: {
      en: 'Shorten the notes to {{limit}} characters.',
      pt: 'Reduza as observações para {{limit}} caracteres.',
      es: 'Acorta las notas a {{limit}} caracteres.',
    },
    save: {en: 'Save notes', pt: 'Salvar observações', es: 'Guardar notas'},
    saved: {en: 'Notes saved', pt: 'Observações salvas', es: 'Notas guardadas'},
    conflict: {
      title: {
        en: 'Someone else changed these notes while you were writing',
        pt: 'Outra pessoa alterou as observações enquanto você escrevia',
        es: 'Otra persona cambió las notas mientras escribías',
      },
      savedVersion: {
        en: 'Their version',
        pt: 'Versão salva',
        es: 'Versión guardada',
      },
      erased: {
        en: 'The notes were erased.',
        pt: 'As observações foram apagadas.',
        es: 'Las notas se borraron.',
      },
      keepBoth: {en: 'Keep both', pt: 'Manter as duas', es: 'Conservar ambas'},
      keepDraft: {
        en: 'Keep only mine',
        pt: 'Manter só a minha',
        es: 'Conservar solo la mía',
      },
      discardDraft: {
        en: 'Discard mine',
        pt: 'Descartar a minha',
        es: 'Descartar la mía',
      },
    },
  },
  clinicalNotes: {
    title: {
      en: "Write in the patient's record",
      pt: 'Registrar no prontuário',
      es: 'Escribir en la historia clínica',
    },
    evaluation: {en: 'Evaluation', pt: 'Avaliação', es: 'Evaluación'},
    procedure: {en: 'Procedure', pt: 'Procedimento', es: 'Procedimiento'},
    prescription: {en: 'Prescription', pt: 'Receita', es: 'Receta'},
  },
  history: {
    title: {en: 'History', pt: 'Histórico', es: 'Historial'},
    empty: {
      en: 'No changes have been recorded.',
      pt: 'Nenhuma alteração registrada.',
      es: 'No hay cambios registrados.',
    },
    showEarlier: {
      en: 'Show earlier changes',
      pt: 'Ver alterações anteriores',
      es: 'Ver cambios anteriores',
    },
    created: {
      en: 'Appointment booked',
      pt: 'Consulta agendada',
      es: 'Cita reservada',
    },
    rescheduled: {
      en: 'Moved from {{previousDate}} to {{date}}, with {{name}}',
      pt: 'Remarcada de {{previousDate}} para {{date}}, com {{name}}',
      es: 'Reprogramada del {{previousDate}} al {{date}}, con {{name}}',
    },
    notesEdited: {
      en: 'Notes edited',
      pt: 'Observações editadas',
      es: 'Notas editadas',
    },
    changed: {
      en: 'Appointment changed',
      pt: 'Consulta alterada',
      es: 'Cita modificada',
    },
    automatic: {en: 'Automatic', pt: 'Automático', es: 'Automático'},
  },
};
