export const timesheetMessages = {
  timesheet: {
    title: {en: 'Timesheet', pt: 'Espelho de ponto', es: 'Registro de horas'},
    own: {en: 'My hours', pt: 'Minhas horas', es: 'Mis horas'},
    team: {en: 'Team', pt: 'Equipe', es: 'Equipo'},
    previousMonth: {
      en: 'Previous month',
      pt: 'Mês anterior',
      es: 'Mes anterior',
    },
    nextMonth: {en: 'Next month', pt: 'Próximo mês', es: 'Mes siguiente'},
    days_zero: {
      en: 'No days worked',
      pt: 'Nenhum dia trabalhado',
      es: 'Ningún día trabajado',
    },
    days_one: {
      en: '{{count}} day worked',
      pt: '{{count}} dia trabalhado',
      es: '{{count}} día trabajado',
    },
    days_other: {
      en: '{{count}} days worked',
      pt: '{{count}} dias trabalhados',
      es: '{{count}} días trabajados',
    },
    flagged_one: {
      en: '{{count}} shift to review',
      pt: '{{count}} turno a revisar',
      es: '{{count}} turno por revisar',
    },
    flagged_other: {
      en: '{{count}} shifts to review',
      pt: '{{count}} turnos a revisar',
      es: '{{count}} turnos por revisar',
    },
    rejected_one: {
      en: '{{count}} refused',
      pt: '{{count}} recusado',
      es: '{{count}} rechazado',
    },
    rejected_other: {
      en: '{{count}} refused',
      pt: '{{count}} recusados',
      es: '{{count}} rechazados',
    },
    flaggedHint: {
      en: 'These hours count once a manager confirms or corrects them.',
      pt: 'Essas horas só contam depois que a gerência confirmar ou corrigir.',
      es: 'Esas horas cuentan cuando la gerencia las confirma o las corrige.',
    },
    countedHours: {
      en: 'Hours counted',
      pt: 'Horas contadas',
      es: 'Horas contadas',
    },
    entries: {en: 'Entries', pt: 'Registros', es: 'Registros'},
    empty: {
      title: {
        en: 'No entries this month',
        pt: 'Nenhum registro neste mês',
        es: 'No hay registros este mes',
      },
      message: {
        en: 'Hours appear here after the first clock-in.',
        pt: 'As horas aparecem aqui depois da primeira entrada.',
        es: 'Las horas aparecen aquí tras la primera entrada.',
      },
    },
  },
  flagHints: {
    too_long: {
      en: 'Confirm it if it was worked. If not, tap the wrong entry to void it, and add the right one.',
      pt: 'Confirme se foi trabalhado. Se não, toque no registro errado para anular e inclua o correto.',
      es: 'Confírmalo si se trabajó. Si no, toca el registro erróneo para anularlo y agrega el correcto.',
    },
    missing_in: {
      en: 'Add the clock-in, or tap the clock-out to void it.',
      pt: 'Inclua a entrada ou toque na saída para anular.',
      es: 'Agrega la entrada o toca la salida para anularla.',
    },
    missing_out: {
      en: 'Add the clock-out, or tap the clock-in to void it.',
      pt: 'Inclua a saída ou toque na entrada para anular.',
      es: 'Agrega la salida o toca la entrada para anularla.',
    },
  },
  confirmation: {
    title: {
      en: 'Count this long shift?',
      pt: 'Contar este turno longo?',
      es: '¿Contar este turno largo?',
    },
    message: {
      en: 'All of {{times}} will count as hours worked.',
      pt: 'Todo o período {{times}} contará como horas trabalhadas.',
      es: 'Todo el período {{times}} contará como horas trabajadas.',
    },
    submit: {en: 'Confirm shift', pt: 'Confirmar turno', es: 'Confirmar turno'},
    saved: {
      en: 'Shift confirmed',
      pt: 'Turno confirmado',
      es: 'Turno confirmado',
    },
  },
  correction: {
    title: {en: 'Add entry', pt: 'Incluir registro', es: 'Agregar registro'},
    message: {
      en: 'The timesheet will show your name and the reason.',
      pt: 'O espelho de ponto mostrará seu nome e o motivo.',
      es: 'El registro mostrará tu nombre y el motivo.',
    },
    kind: {en: 'Type', pt: 'Tipo', es: 'Tipo'},
    date: {en: 'Date', pt: 'Data', es: 'Fecha'},
    time: {en: 'Time', pt: 'Horário', es: 'Hora'},
    reason: {en: 'Reason', pt: 'Motivo', es: 'Motivo'},
    saved: {
      en: 'Entry added',
      pt: 'Registro incluído',
      es: 'Registro agregado',
    },
  },
  void: {
    title: {
      in: {
        en: 'Void the {{time}} clock-in?',
        pt: 'Anular a entrada das {{time}}?',
        es: '¿Anular la entrada de las {{time}}?',
      },
      out: {
        en: 'Void the {{time}} clock-out?',
        pt: 'Anular a saída das {{time}}?',
        es: '¿Anular la salida de las {{time}}?',
      },
    },
    message: {
      en: 'It will stop counting, and stay on the timesheet with your name and the reason.',
      pt: 'Ela deixa de contar e fica no espelho de ponto com seu nome e o motivo.',
      es: 'Dejará de contar y quedará en el registro con tu nombre y el motivo.',
    },
    submit: {en: 'Void entry', pt: 'Anular registro', es: 'Anular registro'},
    saved: {en: 'Entry voided', pt: 'Registro anulado', es: 'Registro anulado'},
  },
};
