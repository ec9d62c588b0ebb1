export const notifications = {
  title: {en: 'Notifications', pt: 'Notificações', es: 'Notificaciones'},
  bell_zero: {en: 'Notifications', pt: 'Notificações', es: 'Notificaciones'},
  bell_one: {
    en: 'Notifications, {{count}} unread',
    pt: 'Notificações, {{count}} não lida',
    es: 'Notificaciones, {{count}} sin leer',
  },
  bell_other: {
    en: 'Notifications, {{count}} unread',
    pt: 'Notificações, {{count}} não lidas',
    es: 'Notificaciones, {{count}} sin leer',
  },
  unread: {en: 'Unread', pt: 'Não lida', es: 'Sin leer'},
  markAllRead: {
    en: 'Mark all as read',
    pt: 'Marcar todas como lidas',
    es: 'Marcar todas como leídas',
  },
  dueDate: {
    en: 'Due {{date}}',
    pt: 'Vencimento em {{date}}',
    es: 'Vencimiento: {{date}}',
  },
  kinds: {
    appointment_booked: {
      en: 'Appointment booked',
      pt: 'Consulta agendada',
      es: 'Cita reservada',
    },
    appointment_rescheduled: {
      en: 'Appointment moved',
      pt: 'Consulta remarcada',
      es: 'Cita reprogramada',
    },
    appointment_cancelled: {
      en: 'Appointment cancelled',
      pt: 'Consulta cancelada',
      es: 'Cita cancelada',
    },
    patient_arrived: {
      en: 'Your patient has arrived',
      pt: 'Seu paciente chegou',
      es: 'Tu paciente llegó',
    },
    signature_requested: {
      en: 'Document to sign',
      pt: 'Documento para assinar',
      es: 'Documento para firmar',
    },
    anamnesis_requested: {
      en: 'Form to fill in',
      pt: 'Anamnese para preencher',
      es: 'Historial de salud por completar',
    },
    quote_proposed: {
      en: 'Quote to review',
      pt: 'Orçamento para avaliar',
      es: 'Presupuesto por revisar',
    },
    title_due: {
      en: 'Payment reminder',
      pt: 'Lembrete de pagamento',
      es: 'Recordatorio de pago',
    },
    slot_offered: {
      en: 'A time has opened up',
      pt: 'Abriu um horário',
      es: 'Se liberó un horario',
    },
    slot_offer_closed: {
      en: 'Time no longer available',
      pt: 'Horário não está mais livre',
      es: 'Horario ya no disponible',
    },
    unknown: {
      en: 'News from your clinic',
      pt: 'Novidade da sua clínica',
      es: 'Novedad de tu clínica',
    },
  },
  hints: {
    signature_requested: {
      en: 'Read it and sign in the app',
      pt: 'Leia e assine pelo app',
      es: 'Léelo y fírmalo en la app',
    },
    anamnesis_requested: {
      en: 'Answer it before your visit',
      pt: 'Responda antes da consulta',
      es: 'Respóndelo antes de tu cita',
    },
  },
  reminders: {
    dayBefore: {
      en: 'You have an appointment tomorrow',
      pt: 'Você tem consulta amanhã',
      es: 'Tienes una cita mañana',
    },
    hoursBefore: {
      en: 'Your appointment is coming up',
      pt: 'Sua consulta é daqui a pouco',
      es: 'Falta poco para tu cita',
    },
  },
  channels: {
    updates: {
      en: 'Clinic updates',
      pt: 'Avisos da clínica',
      es: 'Avisos de la clínica',
    },
    reminders: {
      en: 'Appointment reminders',
      pt: 'Lembretes de consulta',
      es: 'Recordatorios de citas',
    },
  },
  empty: {
    title: {en: "You're all caught up", pt: 'Tudo em dia', es: 'Estás al día'},
    patient: {
      en: 'Changes to your visits, documents to sign and payment reminders appear here.',
      pt: 'Mudanças nas consultas, documentos para assinar e lembretes de pagamento aparecem aqui.',
      es: 'Aquí aparecen los cambios en tus citas, los documentos para firmar y los recordatorios de pago.',
    },
    staff: {
      en: "When your own patients book, move, cancel or arrive, you'll see it here.",
      pt: 'Quando seus pacientes agendarem, remarcarem, cancelarem ou chegarem, você verá aqui.',
      es: 'Cuando tus pacientes reserven, reprogramen, cancelen o lleguen, lo verás aquí.',
    },
  },
  permission: {
    title: {
      en: 'Notifications are off',
      pt: 'As notificações estão desativadas',
      es: 'Las notificaciones están desactivadas',
    },
    message: {
      en: "This phone won't alert you about appointments. Updates still appear here.",
      pt: 'Este celular não vai avisar sobre as consultas. Os avisos continuam aparecendo aqui.',
      es: 'Este teléfono no te avisará de las citas. Los avisos siguen apareciendo aquí.',
    },
    enable: {
      en: 'Turn on notifications',
      pt: 'Ativar notificações',
      es: 'Activar notificaciones',
    },
  },
};
