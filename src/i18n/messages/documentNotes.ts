export const documentNotes = {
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
      es: 'Agregar medicamento',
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
    restored: {
      en: "We kept the text that you hadn't saved.",
      pt: 'Guardamos o texto que você não tinha salvo.',
      es: 'Conservamos el texto que no habías guardado.',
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
};
