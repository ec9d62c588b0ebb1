export const reports = {
  title: {en: 'Reports', pt: 'Relatórios', es: 'Informes'},
  month: {en: 'Month', pt: 'Mês', es: 'Mes'},
  changeMonth: {
    en: '{{month}}, change month',
    pt: '{{month}}, trocar o mês',
    es: '{{month}}, cambiar de mes',
  },
  professionalHint: {
    en: "Amounts cover only this professional's treatment plans.",
    pt: 'Os valores consideram só os planos de tratamento deste profissional.',
    es: 'Los importes incluyen solo los planes de tratamiento de este profesional.',
  },
  period: {
    en: '{{month}} 1–{{day}}',
    pt: '1 a {{day}} de {{month}}',
    es: '1 al {{day}} de {{month}}',
  },
  comparison: {
    en: '{{current}}, compared with {{previous}}',
    pt: '{{current}}, comparado com {{previous}}',
    es: '{{current}}, frente al {{previous}}',
  },
  empty: {
    en: 'Nothing to report yet',
    pt: 'Ainda não há números',
    es: 'Aún no hay cifras',
  },
  emptyHint: {
    en: 'Figures appear as visits and payments are recorded. You can also choose another month.',
    pt: 'Os números aparecem conforme consultas e pagamentos são registrados. Você também pode escolher outro mês.',
    es: 'Las cifras aparecen al registrar citas y pagos. También puedes elegir otro mes.',
  },
  change: {
    none: {en: 'No change', pt: 'Sem variação', es: 'Sin cambios'},
    unknown: {en: 'No comparison', pt: 'Sem comparação', es: 'Sin comparación'},
    againstMonth: {
      en: '{{change}} on {{month}}',
      pt: '{{change}} vs. {{month}}',
      es: '{{change}} vs. {{month}}',
    },
    points_one: {
      en: '{{count}} point',
      pt: '{{count}} ponto',
      es: '{{count}} punto',
    },
    points_other: {
      en: '{{count}} points',
      pt: '{{count}} pontos',
      es: '{{count}} puntos',
    },
  },
  chart: {
    title: {
      en: 'Received by month',
      pt: 'Recebido por mês',
      es: 'Cobrado por mes',
    },
    thousands: {en: '{{value}}k', pt: '{{value}}k', es: '{{value}}k'},
    millions: {en: '{{value}}M', pt: '{{value}} mi', es: '{{value}} M'},
  },
  aging: {
    upTo30Days: {en: '1–30 days', pt: '1 a 30 dias', es: '1 a 30 días'},
    upTo60Days: {en: '31–60 days', pt: '31 a 60 dias', es: '31 a 60 días'},
    over60Days: {
      en: 'Over 60 days',
      pt: 'Mais de 60 dias',
      es: 'Más de 60 días',
    },
    total: {
      en: 'Total {{amount}}',
      pt: 'Total {{amount}}',
      es: 'Total {{amount}}',
    },
  },
  metric: {
    received: {
      label: {en: 'Received', pt: 'Recebido', es: 'Cobrado'},
      definition: {
        en: "Payments dated in the period, with their late interest. Reversed payments don't count.",
        pt: 'Pagamentos com data no período, incluindo juros e multa. Pagamentos estornados não contam.',
        es: 'Pagos con fecha en el período, con sus intereses. Los pagos revertidos no cuentan.',
      },
    },
    overdue: {
      label: {
        en: 'Overdue by age',
        pt: 'Inadimplência por atraso',
        es: 'Vencido por antigüedad',
      },
      definition: {
        en: 'Unpaid at the end of the period',
        pt: 'Em aberto no fim do período',
        es: 'Sin pagar al final del período',
      },
    },
    occupancy: {
      label: {en: 'Agenda filled', pt: 'Agenda ocupada', es: 'Agenda ocupada'},
      definition: {
        en: "Booked time out of the working hours that weren't blocked. Cancellations and no-shows count as free time.",
        pt: 'Tempo agendado em relação ao expediente sem bloqueios. Cancelamentos e faltas contam como tempo livre.',
        es: 'Tiempo reservado sobre el horario de atención sin bloqueos. Las cancelaciones y ausencias cuentan como tiempo libre.',
      },
    },
    noShows: {
      label: {en: 'No-shows', pt: 'Faltas', es: 'Ausencias'},
      definition: {
        en: "Missed visits out of those that were attended or missed. Cancelled visits don't count.",
        pt: 'Faltas em relação à soma de comparecimentos e faltas. Consultas canceladas não contam.',
        es: 'Ausencias sobre la suma de asistencias y ausencias. Las citas canceladas no cuentan.',
      },
    },
    quoteAcceptance: {
      label: {
        en: 'Quotes accepted',
        pt: 'Orçamentos aceitos',
        es: 'Presupuestos aceptados',
      },
      definition: {
        en: 'Of the plans last quoted in the period, the share that has been approved so far.',
        pt: 'Dos planos com o último orçamento no período, a parte já aprovada.',
        es: 'De los planes con su último presupuesto en el período, la parte ya aprobada.',
      },
    },
    averageWait: {
      label: {en: 'Average wait', pt: 'Espera média', es: 'Espera media'},
      definition: {
        en: 'The time from check-in until the patient enters the room.',
        pt: 'O tempo entre o check-in e a entrada do paciente no consultório.',
        es: 'El tiempo desde la llegada hasta que el paciente entra al consultorio.',
      },
    },
    newPatients: {
      label: {
        en: 'New patients',
        pt: 'Novos pacientes',
        es: 'Pacientes nuevos',
      },
      definition: {
        en: 'Patients registered in the period, except imported ones. Each counts for the professional of their first visit.',
        pt: 'Pacientes cadastrados no período, exceto os importados. Cada um conta para o profissional da primeira consulta.',
        es: 'Pacientes registrados en el período, salvo los importados. Cada uno cuenta para el profesional de su primera cita.',
      },
    },
  },
};
