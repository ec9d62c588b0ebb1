export const documents = {
  document: {en: 'Document', pt: 'Documento', es: 'Documento'},
  add: {
    en: 'Add a document',
    pt: 'Adicionar documento',
    es: 'Añadir documento',
  },
  sign: {en: 'Sign', pt: 'Assinar', es: 'Firmar'},
  signForClinic: {
    en: 'Sign for the clinic',
    pt: 'Assinar pela clínica',
    es: 'Firmar por la clínica',
  },
  signAndRelease: {
    en: 'Sign and release',
    pt: 'Assinar e liberar',
    es: 'Firmar y entregar',
  },
  toSign: {en: 'To sign', pt: 'Para assinar', es: 'Por firmar'},
  signatureOf: {
    en: 'Signature of {{name}}',
    pt: 'Assinatura de {{name}}',
    es: 'Firma de {{name}}',
  },
  onBehalfOf: {
    en: 'On behalf of {{name}}',
    pt: 'Em nome de {{name}}',
    es: 'En nombre de {{name}}',
  },
  progress_one: {
    en: '{{signedCount}} of {{count}} signature',
    pt: '{{signedCount}} de {{count}} assinatura',
    es: '{{signedCount}} de {{count}} firma',
  },
  progress_other: {
    en: '{{signedCount}} of {{count}} signatures',
    pt: '{{signedCount}} de {{count}} assinaturas',
    es: '{{signedCount}} de {{count}} firmas',
  },
  professional: {
    dental: {en: 'dentist', pt: 'dentista', es: 'dentista'},
    medical: {en: 'doctor', pt: 'médico', es: 'médico'},
  },
  type: {
    procedure: {en: 'Procedure', pt: 'Procedimento', es: 'Procedimiento'},
    prescription: {en: 'Prescription', pt: 'Receita', es: 'Receta'},
    evaluation: {en: 'Evaluation', pt: 'Avaliação', es: 'Evaluación'},
    contract: {en: 'Contract', pt: 'Contrato', es: 'Contrato'},
    consent: {en: 'Consent', pt: 'Consentimento', es: 'Consentimiento'},
    quote: {en: 'Quote', pt: 'Orçamento', es: 'Presupuesto'},
  },
  new: {
    procedure: {
      en: 'New procedure note',
      pt: 'Novo procedimento',
      es: 'Nuevo procedimiento',
    },
    prescription: {
      en: 'New prescription',
      pt: 'Nova receita',
      es: 'Nueva receta',
    },
    evaluation: {
      en: 'New evaluation',
      pt: 'Nova avaliação',
      es: 'Nueva evaluación',
    },
    contract: {en: 'New contract', pt: 'Novo contrato', es: 'Nuevo contrato'},
    consent: {
      en: 'New consent',
      pt: 'Novo consentimento',
      es: 'Nuevo consentimiento',
    },
  },
  status: {
    draft: {en: 'Draft', pt: 'Rascunho', es: 'Borrador'},
    released: {en: 'Released', pt: 'Liberado', es: 'Entregado'},
    pending_signature: {
      en: 'Awaiting signature',
      pt: 'Aguarda assinatura',
      es: 'Firma pendiente',
    },
    awaitingUser: {
      en: 'Waiting for your signature',
      pt: 'Aguarda sua assinatura',
      es: 'Falta tu firma',
    },
    signed: {en: 'Signed', pt: 'Assinado', es: 'Firmado'},
    accepted: {en: 'Accepted', pt: 'Aceito', es: 'Aceptado'},
    withdrawn: {en: 'Withdrawn', pt: 'Retirado', es: 'Retirado'},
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
        es: 'Aquí aparecen recetas, contratos, consentimientos y presupuestos. Toca + para añadir uno.',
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
  pdf: {
    open: {en: 'Open PDF', pt: 'Abrir PDF', es: 'Abrir PDF'},
    share: {en: 'Share', pt: 'Compartilhar', es: 'Compartir'},
    unreadable: {
      en: "The PDF couldn't be opened. Download it again.",
      pt: 'Não foi possível abrir o PDF. Baixe-o de novo.',
      es: 'No se pudo abrir el PDF. Descárgalo de nuevo.',
    },
  },
  timeline: {
    released: {
      en: 'Released by the clinic',
      pt: 'Liberado pela clínica',
      es: 'Entregado por la clínica',
    },
    withdrawn: {
      en: 'Withdrawn by the clinic',
      pt: 'Retirado pela clínica',
      es: 'Retirado por la clínica',
    },
    signedBy: {
      en: 'Signed by {{name}}',
      pt: 'Assinado por {{name}}',
      es: 'Firmado por {{name}}',
    },
    atClinic: {en: 'At the clinic', pt: 'Na clínica', es: 'En la clínica'},
    noLocation: {
      en: 'Location not provided',
      pt: 'Localização não informada',
      es: 'Ubicación no proporcionada',
    },
    issuer: {
      title: {
        en: "Clinic's signature",
        pt: 'Assinatura da clínica',
        es: 'Firma de la clínica',
      },
      detail: {
        en: 'Optional, before the patient signs',
        pt: 'Opcional, antes de o paciente assinar',
        es: 'Opcional, antes de que firme el paciente',
      },
    },
    release: {
      title: {
        en: 'Not released yet',
        pt: 'Ainda não liberado',
        es: 'Aún sin entregar',
      },
      detail: {
        en: "The patient can't see this draft",
        pt: 'O paciente não vê este rascunho',
        es: 'El paciente no ve este borrador',
      },
    },
    patient: {
      title: {
        en: "Patient's signature",
        pt: 'Assinatura do paciente',
        es: 'Firma del paciente',
      },
      detail: {
        en: 'In the app, on their own phone',
        pt: 'Pelo app, no próprio celular',
        es: 'En la app, desde su propio teléfono',
      },
    },
    user: {
      title: {en: 'Your signature', pt: 'Sua assinatura', es: 'Tu firma'},
      detail: {
        en: 'Takes less than a minute',
        pt: 'Leva menos de um minuto',
        es: 'Lleva menos de un minuto',
      },
    },
    guardian: {
      title: {
        en: "Your guardian's signature",
        pt: 'Assinatura do responsável',
        es: 'Firma de tu responsable',
      },
      detail: {
        en: 'Until you turn 18, a parent or guardian signs your contracts',
        pt: 'Até você fazer 18 anos, um responsável assina seus contratos',
        es: 'Hasta que cumplas 18 años, un responsable firma tus contratos',
      },
    },
  },
  placeholder: {
    patient_name: {
      en: "patient's name",
      pt: 'nome do paciente',
      es: 'nombre del paciente',
    },
    patient_cpf: {
      en: "patient's CPF",
      pt: 'CPF do paciente',
      es: 'CPF del paciente',
    },
    issuer_name: {en: 'issuer', pt: 'emitente', es: 'emisor'},
    issuer_tax_id: {
      en: "issuer's tax ID",
      pt: 'CNPJ do emitente',
      es: 'CNPJ del emisor',
    },
    clinic_name: {
      en: "clinic's name",
      pt: 'nome da clínica',
      es: 'nombre de la clínica',
    },
    date: {en: 'date', pt: 'data', es: 'fecha'},
    plan_items: {en: 'plan items', pt: 'itens do plano', es: 'ítems del plan'},
    plan_total: {en: 'plan total', pt: 'total do plano', es: 'total del plan'},
  },
  missing: {
    title: {
      en: 'Missing: {{names}}',
      pt: 'Falta: {{names}}',
      es: 'Falta: {{names}}',
    },
    message: {
      en: 'The document can be signed and released once this is filled in.',
      pt: 'O documento poderá ser assinado e liberado depois desse preenchimento.',
      es: 'El documento se podrá firmar y entregar cuando se complete.',
    },
    addCpf: {en: 'Add the CPF', pt: 'Informar o CPF', es: 'Añadir el CPF'},
  },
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
  pad: {
    title: {en: 'Signature', pt: 'Assinatura', es: 'Firma'},
    area: {en: 'Signature area', pt: 'Área de assinatura', es: 'Área de firma'},
    instruction: {
      en: 'Sign with your finger',
      pt: 'Assine com o dedo',
      es: 'Firma con el dedo',
    },
    restored: {
      en: 'We kept your signature',
      pt: 'Guardamos sua assinatura',
      es: 'Guardamos tu firma',
    },
    agreement: {
      en: 'By submitting, you confirm that you have read this document and agree to it.',
      pt: 'Ao enviar, você confirma que leu este documento e concorda com ele.',
      es: 'Al enviar, confirmas que leíste este documento y que lo aceptas.',
    },
    submit: {
      en: 'Submit signature',
      pt: 'Enviar assinatura',
      es: 'Enviar firma',
    },
    withoutLocation: {
      en: 'Sign without location',
      pt: 'Assinar sem localização',
      es: 'Firmar sin ubicación',
    },
    location: {
      optional: {
        title: {
          en: 'Record my location',
          pt: 'Registrar minha localização',
          es: 'Registrar mi ubicación',
        },
        message: {
          en: 'Optional. It is saved only with this signature, as evidence.',
          pt: 'Opcional. Fica guardada só com esta assinatura, como evidência.',
          es: 'Opcional. Solo se guarda con esta firma, como evidencia.',
        },
      },
      required: {
        title: {
          en: 'Location required',
          pt: 'Localização obrigatória',
          es: 'Ubicación obligatoria',
        },
        message: {
          en: 'A signature for the clinic always records where it was made.',
          pt: 'A assinatura pela clínica sempre registra onde foi feita.',
          es: 'La firma por la clínica siempre registra dónde se hizo.',
        },
      },
    },
  },
  confirmation: {
    patient: {
      title: {
        en: 'Document signed',
        pt: 'Documento assinado',
        es: 'Documento firmado',
      },
      message: {
        en: 'The clinic has your signature. Your copy stays in Documents.',
        pt: 'A clínica já recebeu sua assinatura. Sua via fica em Documentos.',
        es: 'La clínica ya tiene tu firma. Tu copia queda en Documentos.',
      },
    },
    issuer: {
      title: {
        en: 'Signed for the clinic',
        pt: 'Assinado pela clínica',
        es: 'Firmado por la clínica',
      },
      message: {
        en: "The contract is in the patient's app, ready for their signature.",
        pt: 'O contrato está no app do paciente, pronto para ser assinado.',
        es: 'El contrato está en la app del paciente, listo para su firma.',
      },
    },
  },
  vitalSigns: {
    title: {en: 'Vital signs', pt: 'Sinais vitais', es: 'Signos vitales'},
    systolicMmhg: {en: 'Systolic', pt: 'Sistólica', es: 'Sistólica'},
    diastolicMmhg: {en: 'Diastolic', pt: 'Diastólica', es: 'Diastólica'},
    heartRateBpm: {en: 'Pulse', pt: 'Pulso', es: 'Pulso'},
    oxygenSaturationPercent: {en: 'SpO₂', pt: 'SpO₂', es: 'SpO₂'},
    weightKg: {en: 'Weight', pt: 'Peso', es: 'Peso'},
    heightCm: {en: 'Height', pt: 'Altura', es: 'Talla'},
    temperatureC: {en: 'Temperature', pt: 'Temperatura', es: 'Temperatura'},
  },
  medicine: {
    heading: {
      en: 'Medicine {{number}}',
      pt: 'Medicamento {{number}}',
      es: 'Medicamento {{number}}',
    },
    name: {en: 'Medicine', pt: 'Medicamento', es: 'Medicamento'},
    dose: {en: 'Dose', pt: 'Dose', es: 'Dosis'},
    directions: {en: 'Directions', pt: 'Posologia', es: 'Indicaciones'},
    add: {
      en: 'Add a medicine',
      pt: 'Adicionar medicamento',
      es: 'Añadir medicamento',
    },
    remove: {
      en: 'Remove medicine {{number}}',
      pt: 'Remover medicamento {{number}}',
      es: 'Quitar medicamento {{number}}',
    },
  },
  note: {
    edit: {en: 'Edit draft', pt: 'Editar rascunho', es: 'Editar borrador'},
    title: {en: 'Title', pt: 'Título', es: 'Título'},
    body: {
      evaluation: {
        en: 'Findings and plan',
        pt: 'Achados e conduta',
        es: 'Hallazgos y plan',
      },
      procedure: {
        en: 'What was done',
        pt: 'O que foi realizado',
        es: 'Qué se realizó',
      },
      prescription: {
        en: 'Further instructions (optional)',
        pt: 'Orientações (opcional)',
        es: 'Otras indicaciones (opcional)',
      },
    },
    optionalVitalSigns: {
      en: 'Vital signs (optional)',
      pt: 'Sinais vitais (opcional)',
      es: 'Signos vitales (opcional)',
    },
    invalidDecimal: {
      en: 'Type a number, such as 36.5',
      pt: 'Digite um número, como 36,5',
      es: 'Escribe un número, como 36,5',
    },
    invalidInteger: {
      en: 'Type a whole number',
      pt: 'Digite um número inteiro',
      es: 'Escribe un número entero',
    },
    handwrittenSignature: {
      en: 'For the pharmacy, print the PDF and sign it by hand above your council number.',
      pt: 'Para a farmácia, imprima o PDF e assine à mão acima do seu registro no conselho.',
      es: 'Para la farmacia, imprime el PDF y fírmalo a mano sobre tu número de colegiado.',
    },
    storedLocally: {
      en: 'Your text is kept on this phone until you save it.',
      pt: 'Seu texto fica guardado neste celular até você salvar.',
      es: 'Tu texto se conserva en este teléfono hasta que lo guardes.',
    },
    discard: {
      en: 'Discard changes',
      pt: 'Descartar alterações',
      es: 'Descartar cambios',
    },
    saveDraft: {
      en: 'Save draft',
      pt: 'Salvar rascunho',
      es: 'Guardar borrador',
    },
    saved: {
      en: 'Draft saved to the record',
      pt: 'Rascunho salvo no prontuário',
      es: 'Borrador guardado en la historia clínica',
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
      en: "A manager can add one in the clinic's web console.",
      pt: 'Um gestor pode cadastrar no painel web da clínica.',
      es: 'Un gerente puede configurarlo en el panel web de la clínica.',
    },
  },
};

export const documentsErrors = {
  prescriber_required: {
    en: 'Only a professional can write a prescription.',
    pt: 'Somente um profissional pode emitir receitas.',
    es: 'Solo un profesional puede emitir recetas.',
  },
  not_document_author: {
    en: 'Only the author can change or release this draft.',
    pt: 'Somente o autor pode alterar ou liberar este rascunho.',
    es: 'Solo el autor puede modificar o entregar este borrador.',
  },
  document_frozen: {
    en: 'This document was released or signed, and can no longer be changed.',
    pt: 'Este documento já foi liberado ou assinado e não pode mais ser alterado.',
    es: 'Este documento ya se entregó o se firmó y no se puede modificar.',
  },
  document_withdrawn: {
    en: 'The clinic withdrew this document.',
    pt: 'A clínica retirou este documento.',
    es: 'La clínica retiró este documento.',
  },
  document_not_withdrawable: {
    en: 'The patient has already signed or accepted this document.',
    pt: 'O paciente já assinou ou aceitou este documento.',
    es: 'El paciente ya firmó o aceptó este documento.',
  },
  document_not_signable: {
    en: 'This document no longer needs your signature.',
    pt: 'Este documento não precisa mais da sua assinatura.',
    es: 'Este documento ya no necesita tu firma.',
  },
  issuer_required: {
    en: "Choose the contract's issuer first.",
    pt: 'Escolha primeiro o emitente do contrato.',
    es: 'Elige primero el emisor del contrato.',
  },
  document_values_missing: {
    en: 'Some details that this document needs are still missing.',
    pt: 'Ainda faltam dados para preencher este documento.',
    es: 'Aún faltan datos para completar este documento.',
  },
  unknown_placeholder: {
    en: "{{placeholder}} can't be used in this template.",
    pt: '{{placeholder}} não pode ser usado neste modelo.',
    es: '{{placeholder}} no se puede usar en esta plantilla.',
  },
  signature_location_required: {
    en: 'Your location is required to sign for the clinic.',
    pt: 'Sua localização é obrigatória para assinar pela clínica.',
    es: 'Tu ubicación es obligatoria para firmar por la clínica.',
  },
  signature_blank: {
    en: 'That is too small to be a signature. Draw your full signature.',
    pt: 'O traço é pequeno demais. Desenhe sua assinatura completa.',
    es: 'El trazo es demasiado pequeño. Dibuja tu firma completa.',
  },
  signature_image_invalid: {
    en: "The signature didn't arrive whole. Send it again.",
    pt: 'A assinatura não chegou inteira. Envie de novo.',
    es: 'La firma no llegó completa. Envíala de nuevo.',
  },
  guardian_required: {
    en: 'Under {{age}}, a parent or guardian does this for you.',
    pt: 'Para menores de {{age}} anos, isso é feito pelo responsável.',
    es: 'Para menores de {{age}} años, esto lo hace su responsable.',
  },
};
