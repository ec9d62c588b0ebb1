export const documentSigning = {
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
};
