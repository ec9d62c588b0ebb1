export const checkin = {};

export const checkinErrors = {
  qr_not_recognized: {
    en: "This isn't a check-in QR code",
    pt: 'Este QR code não é de check-in',
    es: 'Este código QR no es de registro de llegada',
  },
  qr_other_clinic: {
    en: 'This QR code is from another clinic',
    pt: 'Este QR code é de outra clínica',
    es: 'Este código QR es de otra clínica',
  },
  qr_outdated: {
    en: 'This QR code is no longer in use',
    pt: 'Este QR code não vale mais',
    es: 'Este código QR ya no es válido',
  },
  invalid_check_in_code: {
    en: "This code doesn't match an appointment",
    pt: 'Este código não corresponde a uma consulta',
    es: 'Este código no corresponde a una cita',
  },
  no_appointment_today: {
    en: 'No appointment today',
    pt: 'Nenhuma consulta hoje',
    es: 'No hay ninguna cita hoy',
  },
  appointment_not_today: {
    en: "This appointment isn't today",
    pt: 'Esta consulta não é hoje',
    es: 'Esta cita no es hoy',
  },
  appointment_choice_required: {
    en: 'Choose an appointment',
    pt: 'Escolha uma consulta',
    es: 'Elige una cita',
  },
  already_checked_in: {
    en: 'Already checked in',
    pt: 'Check-in já realizado',
    es: 'Llegada ya registrada',
  },
  check_in_after_no_show: {
    en: 'The time to check in has passed',
    pt: 'O prazo do check-in já passou',
    es: 'Ya pasó la hora de registrar la llegada',
  },
  check_in_after_cancellation: {
    en: 'This appointment was cancelled',
    pt: 'Esta consulta foi cancelada',
    es: 'Esta cita fue cancelada',
  },
};
