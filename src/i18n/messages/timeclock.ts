import {timesheetMessages} from './timesheet';

export const timeclock = {
  ...timesheetMessages,
  summary: {
    in: {
      en: 'Clocked in at {{time}}',
      pt: 'Entrada às {{time}}',
      es: 'Entrada a las {{time}}',
    },
    out: {
      en: 'Clocked out at {{time}}',
      pt: 'Saída às {{time}}',
      es: 'Salida a las {{time}}',
    },
    none: {
      en: 'Not clocked in',
      pt: 'Sem ponto registrado',
      es: 'Sin entrada registrada',
    },
  },
  flags: {
    missing_out: {
      en: 'Clock-out missing',
      pt: 'Falta a saída',
      es: 'Falta la salida',
    },
    missing_in: {
      en: 'Clock-in missing',
      pt: 'Falta a entrada',
      es: 'Falta la entrada',
    },
    too_long: {
      en: 'Shift longer than 13 hours',
      pt: 'Turno com mais de 13 horas',
      es: 'Turno de más de 13 horas',
    },
  },
  title: {en: 'Time clock', pt: 'Bater ponto', es: 'Control horario'},
  duration: {
    en: '{{hours}}h {{minutes}}m',
    pt: '{{hours}}h{{minutes}}',
    es: '{{hours}}h {{minutes}}m',
  },
  workedToday: {
    en: 'worked today',
    pt: 'trabalhadas hoje',
    es: 'trabajadas hoy',
  },
  clockedInSince: {
    en: 'Clocked in since {{time}}',
    pt: 'Em expediente desde {{time}}',
    es: 'En turno desde las {{time}}',
  },
  offTheClock: {
    en: 'Off the clock',
    pt: 'Fora do expediente',
    es: 'Fuera de turno',
  },
  kind: {
    in: {en: 'Clock in', pt: 'Entrada', es: 'Entrada'},
    out: {en: 'Clock out', pt: 'Saída', es: 'Salida'},
  },
  submit: {
    in: {en: 'Clock in', pt: 'Registrar entrada', es: 'Registrar entrada'},
    out: {en: 'Clock out', pt: 'Registrar saída', es: 'Registrar salida'},
  },
  empty: {
    title: {
      en: 'No entries today',
      pt: 'Nenhum registro hoje',
      es: 'No hay registros hoy',
    },
    message: {
      en: 'Each clock-in and clock-out appears here.',
      pt: 'Cada entrada e saída aparece aqui.',
      es: 'Cada entrada y salida aparece aquí.',
    },
  },
  overdue: {
    title: {
      en: 'Still clocked in since {{start}}',
      pt: 'Entrada em aberto desde {{start}}',
      es: 'Entrada abierta desde el {{start}}',
    },
    message: {
      en: 'Clock out to close that shift, then clock in again a minute later. A manager will correct its hours.',
      pt: 'Registre a saída para fechar esse turno e, um minuto depois, a nova entrada. A gerência corrige as horas.',
      es: 'Registra la salida para cerrar ese turno y, un minuto después, la nueva entrada. La gerencia corregirá las horas.',
    },
  },
  location: {
    pending: {
      en: 'Finding your location…',
      pt: 'Buscando sua localização…',
      es: 'Buscando tu ubicación…',
    },
    purpose: {
      en: 'It confirms that you are at the clinic.',
      pt: 'Ela confirma que você está na clínica.',
      es: 'Confirma que estás en la clínica.',
    },
    distance: {
      en: '{{distance}} from the clinic',
      pt: 'A {{distance}} da clínica',
      es: 'A {{distance}} de la clínica',
    },
    inside: {
      en: 'Inside the {{radius}} area · accurate to {{accuracy}}',
      pt: 'Dentro da área de {{radius}} · precisão de {{accuracy}}',
      es: 'Dentro del área de {{radius}} · precisión de {{accuracy}}',
    },
    outside: {
      en: 'Outside the {{radius}} area · accurate to {{accuracy}}',
      pt: 'Fora da área de {{radius}} · precisão de {{accuracy}}',
      es: 'Fuera del área de {{radius}} · precisión de {{accuracy}}',
    },
    inaccurate: {
      en: 'Only accurate to {{accuracy}}. Move near a window or turn on Wi-Fi.',
      pt: 'Precisão de apenas {{accuracy}}. Vá até uma janela ou ligue o Wi-Fi.',
      es: 'Precisión de solo {{accuracy}}. Acércate a una ventana o activa el wifi.',
    },
  },
  rejections: {
    outside_radius: {
      title: {
        en: 'Refused: too far',
        pt: 'Recusado: muito longe',
        es: 'Rechazado: muy lejos',
      },
      message: {
        en: 'Refused: you are {{distance}} from the clinic, and the limit is {{radius}}.',
        pt: 'Recusado: você está a {{distance}} da clínica, e o limite é {{radius}}.',
        es: 'Rechazado: estás a {{distance}} de la clínica y el límite es {{radius}}.',
      },
    },
    low_accuracy: {
      title: {
        en: 'Refused: weak location',
        pt: 'Recusado: local impreciso',
        es: 'Rechazado: ubicación imprecisa',
      },
      message: {
        en: 'Refused: your location is only accurate to {{accuracy}}.',
        pt: 'Recusado: a precisão da localização é de apenas {{accuracy}}.',
        es: 'Rechazado: la precisión de tu ubicación es de solo {{accuracy}}.',
      },
    },
    duplicate: {
      title: {
        en: 'Refused: repeated',
        pt: 'Recusado: repetido',
        es: 'Rechazado: repetido',
      },
      message: {
        en: 'Refused: your last entry was less than a minute ago.',
        pt: 'Recusado: seu último registro foi há menos de um minuto.',
        es: 'Rechazado: tu último registro fue hace menos de un minuto.',
      },
    },
    wrong_kind: {
      title: {
        en: 'Refused: out of order',
        pt: 'Recusado: fora de ordem',
        es: 'Rechazado: fuera de orden',
      },
      message: {
        en: 'Refused: clock-ins and clock-outs must alternate.',
        pt: 'Recusado: entradas e saídas precisam se alternar.',
        es: 'Rechazado: las entradas y salidas deben alternarse.',
      },
    },
  },
  entry: {
    distance: {
      en: '{{distance}} away',
      pt: 'A {{distance}}',
      es: 'A {{distance}}',
    },
    added: {
      en: 'Added by {{name}}: {{reason}}',
      pt: 'Incluída por {{name}}: {{reason}}',
      es: 'Agregada por {{name}}: {{reason}}',
    },
    voided: {
      en: 'Voided by {{name}}: {{reason}}',
      pt: 'Anulada por {{name}}: {{reason}}',
      es: 'Anulada por {{name}}: {{reason}}',
    },
  },
};

export const timeclockErrors = {
  clock_entry_in_future: {
    en: 'Choose a time that has already passed.',
    pt: 'Escolha um horário que já passou.',
    es: 'Elige una hora que ya haya pasado.',
  },
  clock_entry_not_counted: {
    en: 'This entry was refused or has already been voided.',
    pt: 'Este registro foi recusado ou já foi anulado.',
    es: 'Este registro fue rechazado o ya se anuló.',
  },
  clock_entry_too_close: {
    en: 'There is already an entry within a minute of this time.',
    pt: 'Já existe um registro a menos de um minuto deste horário.',
    es: 'Ya hay un registro a menos de un minuto de esta hora.',
  },
  shift_not_confirmable: {
    en: 'This shift has changed and no longer needs confirming.',
    pt: 'Este turno mudou e não precisa mais de confirmação.',
    es: 'Este turno cambió y ya no necesita confirmación.',
  },
};
