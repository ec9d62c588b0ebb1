export const timeclock = {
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
