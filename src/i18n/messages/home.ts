export const home = {
  nextAppointment: {
    en: 'Next appointment',
    pt: 'Próxima consulta',
    es: 'Próxima cita',
  },
  inMinutes: {
    en: 'In {{minutes}} min',
    pt: 'Em {{minutes}} min',
    es: 'En {{minutes}} min',
  },
  inDays: {
    en: 'In {{days}} days',
    pt: 'Em {{days}} dias',
    es: 'En {{days}} días',
  },
  now: {en: 'Now', pt: 'Agora', es: 'Ahora'},
  viewDetails: {en: 'View details', pt: 'Ver detalhes', es: 'Ver detalles'},
  noAppointment: {
    en: 'No visit booked',
    pt: 'Nenhuma consulta marcada',
    es: 'No tienes citas reservadas',
  },
  noAppointmentHint: {
    en: 'Pick a time that suits you. It takes less than a minute.',
    pt: 'Escolha o melhor horário para você. Leva menos de um minuto.',
    es: 'Elige el horario que prefieras. Toma menos de un minuto.',
  },
  book: {en: 'Book a visit', pt: 'Agendar', es: 'Reservar'},
  treatment: {en: 'My treatment', pt: 'Tratamento', es: 'Tratamiento'},
  family: {en: 'Family', pt: 'Família', es: 'Familia'},
  yourClinic: {en: 'Your clinic', pt: 'Sua clínica', es: 'Tu clínica'},
  anamnesisHint: {
    en: 'The answers you gave the clinic',
    pt: 'As respostas que você deu à clínica',
    es: 'Las respuestas que diste a la clínica',
  },
  checkInHint: {
    en: 'Scan the QR code at reception',
    pt: 'Leia o QR code da recepção',
    es: 'Escanea el código QR de recepción',
  },
  pending: {
    title: {
      en: 'Needs your attention',
      pt: 'Precisa da sua atenção',
      es: 'Necesita tu atención',
    },
    sign: {
      en: 'Sign: {{title}}',
      pt: 'Assinar: {{title}}',
      es: 'Firmar: {{title}}',
    },
    released: {
      en: 'Released {{date}}',
      pt: 'Liberado em {{date}}',
      es: 'Enviado el {{date}}',
    },
    anamnesis: {
      en: 'Finish your health history',
      pt: 'Preencha sua anamnese',
      es: 'Completa tu historial de salud',
    },
    answered: {
      en: '{{answeredCount}} of {{questionCount}} answered',
      pt: '{{answeredCount}} de {{questionCount}} respondidas',
      es: '{{answeredCount}} de {{questionCount}} respondidas',
    },
    quote: {
      en: 'Review your quote',
      pt: 'Veja seu orçamento',
      es: 'Revisa tu presupuesto',
    },
    overdue: {
      en: '{{amount}} overdue',
      pt: '{{amount}} em atraso',
      es: '{{amount}} vencido',
    },
    wasDue: {
      en: 'Was due {{date}}',
      pt: 'Venceu em {{date}}',
      es: 'Venció el {{date}}',
    },
    recall: {
      en: 'Time for your return visit',
      pt: 'Hora do seu retorno',
      es: 'Es hora de tu control',
    },
  },
};
