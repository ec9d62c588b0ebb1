export const anamnesis = {
  title: {en: 'Health history', pt: 'Anamnese', es: 'Historial de salud'},
  yes: {en: 'Yes', pt: 'Sim', es: 'Sí'},
  no: {en: 'No', pt: 'Não', es: 'No'},
  optional: {en: 'Optional', pt: 'Opcional', es: 'Opcional'},
  answer: {en: 'Your answer', pt: 'Sua resposta', es: 'Tu respuesta'},
  unanswered: {en: 'Not answered', pt: 'Sem resposta', es: 'Sin respuesta'},
  progress: {
    en: '{{answeredCount}} of {{questionCount}} answered',
    pt: '{{answeredCount}} de {{questionCount}} respondidas',
    es: '{{answeredCount}} de {{questionCount}} respondidas',
  },
  questions_one: {
    en: '{{count}} question',
    pt: '{{count}} pergunta',
    es: '{{count}} pregunta',
  },
  questions_other: {
    en: '{{count}} questions',
    pt: '{{count}} perguntas',
    es: '{{count}} preguntas',
  },
  status: {
    draft: {en: 'To fill in', pt: 'Pendente', es: 'Pendiente'},
    submitted: {en: 'Submitted', pt: 'Enviado', es: 'Enviado'},
  },
  autosaveHint: {
    en: 'Answers are kept on this phone as you go, so you can finish later.',
    pt: 'As respostas ficam salvas neste celular, e você pode terminar depois.',
    es: 'Las respuestas se guardan en este teléfono y puedes terminar después.',
  },
  saveDraft: {en: 'Save draft', pt: 'Salvar rascunho', es: 'Guardar borrador'},
  draftSaved: {
    en: 'Draft saved',
    pt: 'Rascunho salvo',
    es: 'Borrador guardado',
  },
  fillWithPatient: {
    en: 'Fill in with the patient',
    pt: 'Preencher com o paciente',
    es: 'Completar con el paciente',
  },
  submittedOn: {
    en: 'Submitted on {{date}}',
    pt: 'Enviado em {{date}}',
    es: 'Enviado el {{date}}',
  },
  submittedBy: {
    en: "Filled in by {{name}}. The answers can't be changed.",
    pt: 'Preenchido por {{name}}. As respostas não podem ser alteradas.',
    es: 'Completado por {{name}}. Las respuestas no se pueden modificar.',
  },
  notSubmitted: {
    en: 'Not submitted yet',
    pt: 'Ainda não enviado',
    es: 'Aún no enviado',
  },
  notSubmittedHint: {
    en: 'Alerts reach the record only once it is submitted.',
    pt: 'Os alertas só entram no prontuário depois do envio.',
    es: 'Las alertas pasan a la historia clínica solo al enviarlo.',
  },
  empty: {
    title: {
      en: 'No health forms yet',
      pt: 'Nenhum questionário ainda',
      es: 'Aún no hay cuestionarios',
    },
    patient: {
      en: 'When the clinic asks about your health, the form appears here.',
      pt: 'Quando a clínica pedir informações sobre a sua saúde, o questionário aparece aqui.',
      es: 'Cuando la clínica pregunte por tu salud, el cuestionario aparecerá aquí.',
    },
    staff: {
      en: 'The first booking sends one automatically. You can also request it now.',
      pt: 'O primeiro agendamento envia um automaticamente. Você também pode solicitar agora.',
      es: 'La primera cita envía uno automáticamente. También puedes solicitarlo ahora.',
    },
  },
  submission: {
    action: {en: 'Submit', pt: 'Enviar', es: 'Enviar'},
    title: {
      en: 'Submit these answers?',
      pt: 'Enviar as respostas?',
      es: '¿Enviar las respuestas?',
    },
    message: {
      en: "They go into the clinical record and can't be changed afterwards.",
      pt: 'Elas entram no prontuário e não poderão ser alteradas depois.',
      es: 'Pasarán a la historia clínica y ya no se podrán modificar.',
    },
    confirm: {
      en: 'Submit answers',
      pt: 'Enviar respostas',
      es: 'Enviar respuestas',
    },
    review: {
      en: 'Review answers',
      pt: 'Revisar respostas',
      es: 'Revisar respuestas',
    },
    done: {
      en: 'Answers submitted',
      pt: 'Respostas enviadas',
      es: 'Respuestas enviadas',
    },
  },
  request: {
    action: {
      en: 'Request a health form',
      pt: 'Solicitar anamnese',
      es: 'Solicitar cuestionario de salud',
    },
    hint: {
      en: '{{name}} can answer in the app, or you can fill it in together.',
      pt: '{{name}} pode responder no app, ou vocês podem preencher juntos.',
      es: '{{name}} puede responder en la app, o pueden completarlo juntos.',
    },
    confirm: {
      en: 'Send request',
      pt: 'Enviar solicitação',
      es: 'Enviar solicitud',
    },
    noTemplates: {
      en: 'The clinic has no active questionnaire. A manager can add one in the administration console.',
      pt: 'A clínica não tem questionário ativo. Um gerente pode criar um no painel de administração.',
      es: 'La clínica no tiene ningún cuestionario activo. Un gerente puede crear uno en el panel de administración.',
    },
    done: {
      en: 'Form requested',
      pt: 'Anamnese solicitada',
      es: 'Cuestionario solicitado',
    },
  },
  deletion: {
    action: {
      en: 'Delete request',
      pt: 'Excluir solicitação',
      es: 'Eliminar solicitud',
    },
    title: {
      en: 'Delete this request?',
      pt: 'Excluir esta solicitação?',
      es: '¿Eliminar esta solicitud?',
    },
    message: {
      en: 'The patient will no longer see this form, and any answers given so far are lost.',
      pt: 'O paciente deixa de ver este questionário, e as respostas já dadas serão perdidas.',
      es: 'El paciente dejará de ver este cuestionario y se perderán las respuestas que haya dado.',
    },
    done: {
      en: 'Request deleted',
      pt: 'Solicitação excluída',
      es: 'Solicitud eliminada',
    },
  },
};

export const anamnesisErrors = {
  anamnesis_submitted: {
    en: "This form was already submitted and can't be changed.",
    pt: 'Este questionário já foi enviado e não pode ser alterado.',
    es: 'Este cuestionario ya se envió y no se puede modificar.',
  },
  answer_required: {
    en: 'Answer this question',
    pt: 'Responda a esta pergunta',
    es: 'Responde a esta pregunta',
  },
};
