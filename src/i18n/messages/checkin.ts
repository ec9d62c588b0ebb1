export const checkin = {
  title: {en: 'Check-in', pt: 'Check-in', es: 'Registrar llegada'},
  instruction: {
    en: 'Point your camera at the QR code on the reception desk',
    pt: 'Aponte a câmera para o QR code da recepção',
    es: 'Apunta la cámara al código QR de la recepción',
  },
  submitting: {
    en: 'Checking in…',
    pt: 'Fazendo check-in…',
    es: 'Registrando la llegada…',
  },
  success: {
    en: 'Checked in. Please take a seat.',
    pt: 'Check-in feito. É só aguardar.',
    es: 'Llegada registrada. Toma asiento.',
  },
  offline: {
    en: 'Connect to the internet to check in, or ask reception to do it for you.',
    pt: 'Conecte-se à internet para fazer o check-in ou peça à recepção.',
    es: 'Conéctate a internet para registrar tu llegada o pídelo en recepción.',
  },
  torchOn: {
    en: 'Turn on the flashlight',
    pt: 'Ligar a lanterna',
    es: 'Encender la linterna',
  },
  torchOff: {
    en: 'Turn off the flashlight',
    pt: 'Desligar a lanterna',
    es: 'Apagar la linterna',
  },
  choice: {
    title: {
      en: 'Which appointment is it for?',
      pt: 'Para qual consulta?',
      es: '¿Para qué cita?',
    },
    open: {en: 'Choose', pt: 'Escolher', es: 'Elegir'},
  },
  code: {
    open: {
      en: 'Type a code instead',
      pt: 'Digitar o código',
      es: 'Escribir el código',
    },
    title: {
      en: 'Type your code',
      pt: 'Digite seu código',
      es: 'Escribe tu código',
    },
    message: {
      en: "Ask reception for your appointment's 6-character code.",
      pt: 'Peça na recepção o código de 6 caracteres da sua consulta.',
      es: 'Pide en recepción el código de 6 caracteres de tu cita.',
    },
    label: {
      en: 'Check-in code',
      pt: 'Código de check-in',
      es: 'Código de llegada',
    },
  },
  camera: {
    allow: {en: 'Allow camera', pt: 'Permitir câmera', es: 'Permitir cámara'},
    pending: {
      title: {
        en: 'Opening the camera',
        pt: 'Abrindo a câmera',
        es: 'Abriendo la cámara',
      },
      message: {
        en: 'Prontia uses it to read the QR code at reception.',
        pt: 'O Prontia a usa para ler o QR code da recepção.',
        es: 'Prontia la usa para leer el código QR de la recepción.',
      },
    },
    denied: {
      title: {
        en: 'Scanning needs the camera',
        pt: 'A leitura precisa da câmera',
        es: 'Para escanear se necesita la cámara',
      },
      message: {
        en: 'Allow it to read the QR code at reception, or type the code they give you.',
        pt: 'Permita o acesso para ler o QR code ou digite o código que a recepção informar.',
        es: 'Permítela para leer el código QR o escribe el código que te den en recepción.',
      },
    },
    blocked: {
      title: {
        en: 'Camera access is off',
        pt: 'O acesso à câmera está desativado',
        es: 'El acceso a la cámara está desactivado',
      },
      message: {
        en: "Turn it on in your phone's settings to read the QR code, or type the code from reception.",
        pt: 'Ative nos ajustes do celular para ler o QR code ou digite o código da recepção.',
        es: 'Actívalo en los ajustes del teléfono para leer el código QR o escribe el código de recepción.',
      },
    },
    unavailable: {
      title: {
        en: "The camera isn't available",
        pt: 'A câmera não está disponível',
        es: 'La cámara no está disponible',
      },
      message: {
        en: "Ask reception for your appointment's code and type it here.",
        pt: 'Peça na recepção o código da sua consulta e digite aqui.',
        es: 'Pide en recepción el código de tu cita y escríbelo aquí.',
      },
    },
  },
  familyHint: {
    en: 'To check in someone else, choose them under Family.',
    pt: 'Para fazer o check-in de outra pessoa, escolha-a em Família.',
    es: 'Para registrar la llegada de otra persona, elígela en Familia.',
  },
  hints: {
    already_checked_in: {
      en: 'The team has been told of the arrival.',
      pt: 'A equipe já foi avisada da chegada.',
      es: 'El equipo ya sabe de la llegada.',
    },
    appointment_choice_required: {
      en: 'There is more than one today.',
      pt: 'Há mais de uma hoje.',
      es: 'Hoy hay más de una.',
    },
    appointment_not_today: {
      en: 'Check-in opens on the day of the appointment.',
      pt: 'O check-in abre no dia da consulta.',
      es: 'La llegada se registra el día de la cita.',
    },
    check_in_after_cancellation: {
      en: 'Reception can help you book another time.',
      pt: 'A recepção pode ajudar a marcar outro horário.',
      es: 'En recepción pueden darte otro horario.',
    },
    check_in_after_no_show: {
      en: 'Talk to reception: they may still fit you in.',
      pt: 'Fale com a recepção: talvez ainda haja um encaixe.',
      es: 'Habla con recepción: quizá aún puedan atenderte.',
    },
    invalid_check_in_code: {
      en: 'Check it with reception.',
      pt: 'Confira com a recepção.',
      es: 'Confírmalo en recepción.',
    },
    no_appointment_today: {
      en: 'Check the date under Visits, or ask reception.',
      pt: 'Confira a data em Consultas ou fale com a recepção.',
      es: 'Revisa la fecha en Citas o pregunta en recepción.',
    },
    qr_not_recognized: {
      en: 'Look for the Prontia code on the reception desk.',
      pt: 'Procure o código do Prontia no balcão da recepção.',
      es: 'Busca el código de Prontia en la recepción.',
    },
    qr_other_clinic: {
      en: 'The app is set to {{clinic}}. Scan its code, or switch clinic in Settings.',
      pt: 'O app está em {{clinic}}. Leia o código dela ou troque de clínica em Ajustes.',
      es: 'La app está en {{clinic}}. Escanea su código o cambia de clínica en Ajustes.',
    },
    qr_outdated: {
      en: 'Ask reception for the current one.',
      pt: 'Peça o código atual na recepção.',
      es: 'Pide el código actual en recepción.',
    },
  },
  reception: {
    title: {en: 'Reception QR', pt: 'QR da recepção', es: 'QR de recepción'},
    heading: {
      en: 'Scan to check in',
      pt: 'Faça seu check-in',
      es: 'Registra tu llegada',
    },
    message: {
      en: 'Open Prontia, tap Check in, and point your camera here.',
      pt: 'Abra o Prontia, toque em Fazer check-in e aponte a câmera para cá.',
      es: 'Abre Prontia, toca Registrar llegada y apunta la cámara aquí.',
    },
    noPhone: {
      en: 'Patient without a phone?',
      pt: 'Paciente sem celular?',
      es: '¿Paciente sin teléfono?',
    },
    noPhoneHint: {
      en: 'Check them in on the care flow board',
      pt: 'Registre a chegada na aba Fluxo',
      es: 'Registra su llegada en la pestaña Flujo',
    },
  },
};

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
