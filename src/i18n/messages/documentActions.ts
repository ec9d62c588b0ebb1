export const documentActions = {
  release: {
    action: {
      en: 'Release to the patient',
      pt: 'Liberar para o paciente',
      es: 'Entregar al paciente',
    },
    only: {en: 'Release only', pt: 'Apenas liberar', es: 'Solo entregar'},
    title: {
      en: 'Release to {{name}}?',
      pt: 'Liberar para {{name}}?',
      es: '¿Entregar a {{name}}?',
    },
    message: {
      en: "The document appears in the patient's app, and can no longer be edited.",
      pt: 'O documento aparece no app do paciente e não poderá mais ser editado.',
      es: 'El documento aparecerá en la app del paciente y ya no se podrá editar.',
    },
    confirm: {en: 'Release', pt: 'Liberar', es: 'Entregar'},
    success: {
      en: 'Released to the patient',
      pt: 'Liberado para o paciente',
      es: 'Entregado al paciente',
    },
  },
  deletion: {
    action: {
      en: 'Delete draft',
      pt: 'Excluir rascunho',
      es: 'Eliminar borrador',
    },
    title: {
      en: 'Delete this draft?',
      pt: 'Excluir este rascunho?',
      es: '¿Eliminar este borrador?',
    },
    message: {
      en: "It is removed from the patient's record, and can't be recovered.",
      pt: 'Ele sai do prontuário e não poderá ser recuperado.',
      es: 'Se quitará de la historia clínica y no se podrá recuperar.',
    },
    success: {
      en: 'Draft deleted',
      pt: 'Rascunho excluído',
      es: 'Borrador eliminado',
    },
  },
  withdrawal: {
    action: {
      en: 'Withdraw document',
      pt: 'Retirar documento',
      es: 'Retirar documento',
    },
    title: {
      en: 'Withdraw this document?',
      pt: 'Retirar este documento?',
      es: '¿Retirar este documento?',
    },
    message: {
      en: "The patient will no longer see it. It stays in the record, marked as withdrawn, and this can't be undone.",
      pt: 'O paciente deixa de vê-lo. Ele fica no prontuário, marcado como retirado, e isso não pode ser desfeito.',
      es: 'El paciente dejará de verlo. Quedará en la historia clínica, marcado como retirado, y no se puede deshacer.',
    },
    reason: {en: 'Reason', pt: 'Motivo', es: 'Motivo'},
    success: {
      en: 'Document withdrawn',
      pt: 'Documento retirado',
      es: 'Documento retirado',
    },
  },
  issue: {
    template: {en: 'Template', pt: 'Modelo', es: 'Plantilla'},
    issuer: {en: 'Issuer', pt: 'Emitente', es: 'Emisor'},
    issuerHint: {
      en: 'The legal entity that the contract is with.',
      pt: 'A pessoa jurídica que firma o contrato.',
      es: 'La entidad legal que celebra el contrato.',
    },
    fromPlan: {
      en: 'The contract takes the items and total of the treatment plan.',
      pt: 'O contrato usa os itens e o total do plano de tratamento.',
      es: 'El contrato usa los ítems y el total del plan de tratamiento.',
    },
    preview: {en: 'Preview', pt: 'Visualizar', es: 'Vista previa'},
    nextSteps: {
      en: 'What happens next',
      pt: 'Próximos passos',
      es: 'Próximos pasos',
    },
    step: {
      preview: {
        title: {
          en: 'Check the text',
          pt: 'Confira o texto',
          es: 'Revisa el texto',
        },
        detail: {
          en: "The template is filled with the patient's details",
          pt: 'O modelo é preenchido com os dados do paciente',
          es: 'La plantilla se completa con los datos del paciente',
        },
      },
      contract: {
        title: {
          en: 'Sign for the clinic and release',
          pt: 'Assine pela clínica e libere',
          es: 'Firma por la clínica y entrega',
        },
        detail: {
          en: 'Or release it without signing',
          pt: 'Ou libere sem assinar',
          es: 'O entrégalo sin firmar',
        },
      },
      consent: {
        title: {en: 'Release it', pt: 'Libere o documento', es: 'Entrégalo'},
        detail: {
          en: 'The patient is notified in the app',
          pt: 'O paciente é avisado no app',
          es: 'El paciente recibe un aviso en la app',
        },
      },
    },
    noIssuer: {
      en: 'The clinic has no issuer yet',
      pt: 'A clínica ainda não tem emitente',
      es: 'La clínica aún no tiene emisor',
    },
    noTemplate: {
      en: 'There is no template for this yet',
      pt: 'Ainda não há um modelo para isso',
      es: 'Aún no hay una plantilla para esto',
    },
    askManager: {
      en: 'A manager can add one in the administration console.',
      pt: 'Um gerente pode cadastrar um no painel de administração.',
      es: 'Un gerente puede crear uno en el panel de administración.',
    },
  },
};
