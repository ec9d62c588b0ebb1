export const documentViewer = {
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
        es: 'Firma de tu tutor',
      },
      detail: {
        en: 'Until you turn 18, a parent or guardian signs your contracts',
        pt: 'Até você fazer 18 anos, um responsável assina seus contratos',
        es: 'Hasta que cumplas 18 años, tu madre, padre o tutor firma tus contratos',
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
    addCpf: {en: 'Add the CPF', pt: 'Informar o CPF', es: 'Agregar el CPF'},
  },
};
