export const record = {
  title: {en: 'Patient record', pt: 'Prontuário', es: 'Historia clínica'},
  born: {en: 'Born {{date}}', pt: 'Nasc. {{date}}', es: 'Nac. {{date}}'},
  cpf: {en: 'CPF {{cpf}}', pt: 'CPF {{cpf}}', es: 'CPF {{cpf}}'},
  call: {
    en: 'Call {{name}}',
    pt: 'Ligar para {{name}}',
    es: 'Llamar a {{name}}',
  },
  email: {
    en: 'E-mail {{name}}',
    pt: 'Enviar e-mail para {{name}}',
    es: 'Enviar un correo a {{name}}',
  },
  book: {en: 'Book', pt: 'Agendar', es: 'Agendar'},
  moreActions: {en: 'More actions', pt: 'Mais ações', es: 'Más acciones'},
  section: {
    timeline: {en: 'Timeline', pt: 'Linha do tempo', es: 'Cronología'},
    anamnesis: {en: 'Health history', pt: 'Anamnese', es: 'Anamnesis'},
    evaluations: {en: 'Evaluations', pt: 'Avaliações', es: 'Evaluaciones'},
    documents: {en: 'Documents', pt: 'Documentos', es: 'Documentos'},
    appointments: {en: 'Appointments', pt: 'Consultas', es: 'Citas'},
    plans: {en: 'Treatment', pt: 'Tratamento', es: 'Tratamiento'},
    finances: {en: 'Finances', pt: 'Financeiro', es: 'Finanzas'},
    photos: {en: 'Photos', pt: 'Fotos', es: 'Fotos'},
  },
  timeline: {
    emptyTitle: {
      en: 'Nothing in the record yet',
      pt: 'O prontuário ainda está vazio',
      es: 'La historia clínica está vacía',
    },
    emptyMessage: {
      en: 'Appointments, documents, plans and payments will appear here.',
      pt: 'Consultas, documentos, planos e pagamentos vão aparecer aqui.',
      es: 'Aquí aparecerán las citas, los documentos, los planes y los pagos.',
    },
    plan: {
      en: 'Plan · {{title}}',
      pt: 'Plano · {{title}}',
      es: 'Plan · {{title}}',
    },
    payment: {
      en: 'Payment of {{amount}}',
      pt: 'Pagamento de {{amount}}',
      es: 'Pago de {{amount}}',
    },
    reversed: {en: 'Reversed', pt: 'Estornado', es: 'Revertido'},
    attachments: {
      before: {en: 'Before photos', pt: 'Fotos de antes', es: 'Fotos de antes'},
      after: {
        en: 'After photos',
        pt: 'Fotos de depois',
        es: 'Fotos de después',
      },
      xray: {en: 'X-ray', pt: 'Raio X', es: 'Rayos X'},
      exam: {en: 'Exam', pt: 'Exame', es: 'Examen'},
    },
    images_one: {
      en: '{{count}} image',
      pt: '{{count}} imagem',
      es: '{{count}} imagen',
    },
    images_other: {
      en: '{{count}} images',
      pt: '{{count}} imagens',
      es: '{{count}} imágenes',
    },
  },
  appointments: {
    noUpcoming: {
      en: 'No appointment is booked.',
      pt: 'Nenhuma consulta agendada.',
      es: 'No hay ninguna cita agendada.',
    },
    emptyTitle: {
      en: 'No past appointments',
      pt: 'Nenhuma consulta anterior',
      es: 'No hay citas anteriores',
    },
    emptyMessage: {
      en: 'Finished, missed and cancelled appointments will appear here.',
      pt: 'Consultas finalizadas, faltas e cancelamentos vão aparecer aqui.',
      es: 'Aquí aparecerán las citas finalizadas, las ausencias y las cancelaciones.',
    },
  },
  archival: {
    action: {
      en: 'Archive patient',
      pt: 'Arquivar paciente',
      es: 'Archivar paciente',
    },
    title: {
      en: 'Archive {{name}}?',
      pt: 'Arquivar {{name}}?',
      es: '¿Archivar a {{name}}?',
    },
    message: {
      en: "They leave the patient list and can't be booked. Their record, login and existing appointments stay, and you can restore them at any time.",
      pt: 'O paciente sai da lista e não pode ser agendado. O prontuário, o acesso e as consultas já marcadas continuam, e você pode restaurá-lo quando quiser.',
      es: 'El paciente sale de la lista y no se le pueden agendar citas. Su historia clínica, su acceso y sus citas actuales se conservan, y puedes restaurarlo cuando quieras.',
    },
    done: {
      en: 'Patient archived',
      pt: 'Paciente arquivado',
      es: 'Paciente archivado',
    },
  },
  restoration: {
    action: {
      en: 'Restore patient',
      pt: 'Restaurar paciente',
      es: 'Restaurar paciente',
    },
    hint: {
      en: 'Restore this patient to book appointments again.',
      pt: 'Restaure o paciente para voltar a agendar consultas.',
      es: 'Restaura al paciente para volver a agendarle citas.',
    },
    done: {
      en: 'Patient restored',
      pt: 'Paciente restaurado',
      es: 'Paciente restaurado',
    },
  },
};
