export const today = {
  counters: {
    appointments: {en: 'Appointments', pt: 'Consultas', es: 'Citas'},
    waiting: {en: 'Waiting', pt: 'Aguardando', es: 'En espera'},
    averageWait: {
      en: 'Average wait',
      pt: 'Espera média',
      es: 'Espera media',
    },
  },
  myDay: {en: 'My day', pt: 'Meu dia', es: 'Mi día'},
  wholeClinic: {
    en: 'Whole clinic',
    pt: 'Toda a clínica',
    es: 'Toda la clínica',
  },
  seeAgenda: {
    en: 'See all {{total}} in the agenda',
    pt: 'Ver as {{total}} na agenda',
    es: 'Ver las {{total}} en la agenda',
  },
  empty: {
    en: 'No appointments today',
    pt: 'Nenhuma consulta hoje',
    es: 'No hay citas hoy',
  },
  emptyHint: {
    en: 'New bookings appear here as soon as they are made.',
    pt: 'Os novos agendamentos aparecem aqui na hora.',
    es: 'Las nuevas reservas aparecen aquí al instante.',
  },
  followUp: {
    title: {
      en: 'To follow up',
      pt: 'Para acompanhar',
      es: 'Para dar seguimiento',
    },
    signatures: {
      en: 'Pending signatures',
      pt: 'Assinaturas pendentes',
      es: 'Firmas pendientes',
    },
    recallsHint: {
      en: 'Patients who are due back or want a slot',
      pt: 'Pacientes que devem voltar ou aguardam vaga',
      es: 'Pacientes que deben volver o esperan un horario',
    },
    signaturesHint: {
      en: 'Contracts and consents not signed yet',
      pt: 'Contratos e termos ainda não assinados',
      es: 'Contratos y consentimientos sin firmar',
    },
  },
};
