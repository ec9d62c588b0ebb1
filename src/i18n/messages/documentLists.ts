export const documentLists = {
  toSign: {en: 'To sign', pt: 'Para assinar', es: 'Por firmar'},
  professional: {
    dental: {en: 'dentist', pt: 'dentista', es: 'dentista'},
    medical: {en: 'doctor', pt: 'médico', es: 'médico'},
  },
  tab: {
    procedure: {
      label: {en: 'Procedures', pt: 'Procedimentos', es: 'Procedimientos'},
      emptyTitle: {
        en: 'No procedures yet',
        pt: 'Nenhum procedimento ainda',
        es: 'Aún no hay procedimientos',
      },
      emptyMessage: {
        en: "After each procedure, your {{professional}}'s note on it appears here.",
        pt: 'Depois de cada procedimento, o registro do seu {{professional}} aparece aqui.',
        es: 'Después de cada procedimiento, la nota de tu {{professional}} aparece aquí.',
      },
    },
    prescription: {
      label: {en: 'Prescriptions', pt: 'Receitas', es: 'Recetas'},
      emptyTitle: {
        en: 'No prescriptions yet',
        pt: 'Nenhuma receita ainda',
        es: 'Aún no hay recetas',
      },
      emptyMessage: {
        en: 'When your {{professional}} writes one, it appears here, ready to read and share.',
        pt: 'Quando seu {{professional}} emitir uma, ela aparece aqui, pronta para ler e compartilhar.',
        es: 'Cuando tu {{professional}} emita una, aparecerá aquí, lista para leer y compartir.',
      },
    },
    evaluation: {
      label: {en: 'Evaluations', pt: 'Avaliações', es: 'Evaluaciones'},
      emptyTitle: {
        en: 'No evaluations yet',
        pt: 'Nenhuma avaliação ainda',
        es: 'Aún no hay evaluaciones',
      },
      emptyMessage: {
        en: 'When your {{professional}} shares what they found, you can read it here.',
        pt: 'Quando seu {{professional}} liberar uma avaliação, você poderá ler aqui.',
        es: 'Cuando tu {{professional}} comparta una evaluación, podrás leerla aquí.',
      },
    },
    contract: {
      label: {en: 'Contracts', pt: 'Contratos', es: 'Contratos'},
      emptyTitle: {
        en: 'No contracts yet',
        pt: 'Nenhum contrato ainda',
        es: 'Aún no hay contratos',
      },
      emptyMessage: {
        en: 'When the clinic sends you one, you can read and sign it here.',
        pt: 'Quando a clínica enviar um, você poderá ler e assinar aqui.',
        es: 'Cuando la clínica te envíe uno, podrás leerlo y firmarlo aquí.',
      },
    },
    consent: {
      label: {en: 'Consents', pt: 'Consentimentos', es: 'Consentimientos'},
      emptyTitle: {
        en: 'No consents yet',
        pt: 'Nenhum consentimento ainda',
        es: 'Aún no hay consentimientos',
      },
      emptyMessage: {
        en: 'If a treatment needs your consent, you can read and sign it here.',
        pt: 'Se um tratamento precisar do seu consentimento, você poderá ler e assinar aqui.',
        es: 'Si un tratamiento necesita tu consentimiento, podrás leerlo y firmarlo aquí.',
      },
    },
  },
  search: {
    placeholder: {
      en: 'Search your documents',
      pt: 'Buscar nos documentos',
      es: 'Buscar en tus documentos',
    },
    emptyTitle: {
      en: 'No documents found',
      pt: 'Nenhum documento encontrado',
      es: 'No se encontraron documentos',
    },
    emptyMessage: {
      en: "Try a word from the title, a medicine or a professional's name.",
      pt: 'Tente uma palavra do título, um medicamento ou o nome do profissional.',
      es: 'Prueba con una palabra del título, un medicamento o el nombre del profesional.',
    },
  },
  record: {
    evaluations: {
      emptyTitle: {
        en: 'No evaluations yet',
        pt: 'Nenhuma avaliação ainda',
        es: 'Aún no hay evaluaciones',
      },
      emptyMessage: {
        en: 'Tap + to write an evaluation or a procedure note.',
        pt: 'Toque em + para registrar uma avaliação ou um procedimento.',
        es: 'Toca + para registrar una evaluación o un procedimiento.',
      },
    },
    documents: {
      emptyTitle: {
        en: 'No documents yet',
        pt: 'Nenhum documento ainda',
        es: 'Aún no hay documentos',
      },
      emptyMessage: {
        en: 'Prescriptions, contracts, consents and quotes appear here. Tap + to add one.',
        pt: 'Receitas, contratos, consentimentos e orçamentos aparecem aqui. Toque em + para adicionar.',
        es: 'Aquí aparecen recetas, contratos, consentimientos y presupuestos. Toca + para agregar uno.',
      },
    },
  },
  pending: {
    title: {en: 'Signatures', pt: 'Assinaturas', es: 'Firmas'},
    pending_signature: {
      label: {en: 'Awaiting', pt: 'Pendentes', es: 'Pendientes'},
      emptyTitle: {
        en: 'Nothing awaits a signature',
        pt: 'Nenhuma assinatura pendente',
        es: 'No hay firmas pendientes',
      },
      emptyMessage: {
        en: 'Contracts and consents stay here until the patient signs. Tap + to issue one.',
        pt: 'Contratos e consentimentos ficam aqui até o paciente assinar. Toque em + para emitir um.',
        es: 'Los contratos y consentimientos quedan aquí hasta que el paciente firma. Toca + para emitir uno.',
      },
    },
    draft: {
      label: {en: 'Drafts', pt: 'Rascunhos', es: 'Borradores'},
      emptyTitle: {
        en: 'No drafts',
        pt: 'Nenhum rascunho',
        es: 'No hay borradores',
      },
      emptyMessage: {
        en: "A contract or consent that hasn't been released yet appears here.",
        pt: 'Contratos e consentimentos ainda não liberados aparecem aqui.',
        es: 'Aquí aparecen los contratos y consentimientos aún sin entregar.',
      },
    },
  },
};
