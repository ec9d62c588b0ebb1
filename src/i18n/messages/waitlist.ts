export const waitlist = {
  followUp: {
    title: {
      en: 'Visit finished',
      pt: 'Atendimento finalizado',
      es: 'Consulta finalizada',
    },
    message: {
      en: 'When should {{name}} come back?',
      pt: 'Quando {{name}} deve voltar?',
      es: '¿Cuándo debe volver {{name}}?',
    },
    book: {
      en: 'Book the next visit',
      pt: 'Agendar a próxima consulta',
      es: 'Reservar la próxima cita',
    },
    skip: {en: 'Not now', pt: 'Agora não', es: 'Ahora no'},
  },
};

export const waitlistErrors = {};
