export const common = {
  back: {en: 'Back', pt: 'Voltar', es: 'Volver'},
  cancel: {en: 'Cancel', pt: 'Cancelar', es: 'Cancelar'},
  clear: {en: 'Clear', pt: 'Limpar', es: 'Borrar'},
  close: {en: 'Close', pt: 'Fechar', es: 'Cerrar'},
  done: {en: 'Done', pt: 'Concluir', es: 'Listo'},
  save: {en: 'Save', pt: 'Salvar', es: 'Guardar'},
  search: {en: 'Search', pt: 'Buscar', es: 'Buscar'},
  seeAll: {en: 'See all', pt: 'Ver tudo', es: 'Ver todo'},
  loading: {en: 'Loading', pt: 'Carregando', es: 'Cargando'},
  tryAgain: {en: 'Try again', pt: 'Tentar novamente', es: 'Reintentar'},
  openSettings: {en: 'Open settings', pt: 'Abrir ajustes', es: 'Abrir ajustes'},
  needsConnection: {
    en: 'Needs connection',
    pt: 'Precisa de conexão',
    es: 'Necesita conexión',
  },
  linkFailed: {
    en: 'No app on this phone can open that.',
    pt: 'Nenhum app deste celular consegue abrir isso.',
    es: 'Ninguna app de este teléfono puede abrirlo.',
  },
  today: {en: 'Today', pt: 'Hoje', es: 'Hoy'},
  tomorrow: {en: 'Tomorrow', pt: 'Amanhã', es: 'Mañana'},
  yesterday: {en: 'Yesterday', pt: 'Ontem', es: 'Ayer'},
  minutes: {
    en: '{{minutes}}\u00a0min',
    pt: '{{minutes}}\u00a0min',
    es: '{{minutes}}\u00a0min',
  },
  loadFailed: {
    en: "We couldn't load this",
    pt: 'Não foi possível carregar',
    es: 'No se pudo cargar',
  },
  refreshFailed: {
    en: "Couldn't update this screen.",
    pt: 'Não foi possível atualizar esta tela.',
    es: 'No se pudo actualizar esta pantalla.',
  },
  clinicTime: {
    en: "Times are in the clinic's time zone, where it is {{time}} now.",
    pt: 'Os horários seguem o fuso da clínica, onde agora são {{time}}.',
    es: 'Los horarios son los de la clínica, donde ahora son las {{time}}.',
  },
  dependant: {
    en: "You're acting for {{name}}",
    pt: 'Você está cuidando de {{name}}',
    es: 'Estás a cargo de {{name}}',
  },
  switchClinic: {
    en: '{{clinic}}, switch clinic',
    pt: '{{clinic}}, trocar de clínica',
    es: '{{clinic}}, cambiar de clínica',
  },
  greeting: {
    morning: {
      en: 'Good morning, {{name}}',
      pt: 'Bom dia, {{name}}',
      es: 'Buenos días, {{name}}',
    },
    afternoon: {
      en: 'Good afternoon, {{name}}',
      pt: 'Boa tarde, {{name}}',
      es: 'Buenas tardes, {{name}}',
    },
    evening: {
      en: 'Good evening, {{name}}',
      pt: 'Boa noite, {{name}}',
      es: 'Buenas noches, {{name}}',
    },
  },
  dayPeriod: {
    morning: {en: 'Morning', pt: 'Manhã', es: 'Mañana'},
    afternoon: {en: 'Afternoon', pt: 'Tarde', es: 'Tarde'},
    evening: {en: 'Evening', pt: 'Noite', es: 'Noche'},
  },
  role: {
    patient: {en: 'Patient', pt: 'Paciente', es: 'Paciente'},
    staff: {en: 'Staff', pt: 'Equipe', es: 'Equipo'},
    manager: {en: 'Manager', pt: 'Gerente', es: 'Gerente'},
  },
  offline: {
    title: {
      en: "You're offline.",
      pt: 'Você está sem conexão.',
      es: 'Estás sin conexión.',
    },
    savedAt: {
      en: 'Showing what was saved at {{time}}.',
      pt: 'Mostrando o que foi salvo às {{time}}.',
      es: 'Se muestra lo guardado a las {{time}}.',
    },
    savedOn: {
      en: 'Showing what was saved on {{date}}.',
      pt: 'Mostrando o que foi salvo em {{date}}.',
      es: 'Se muestra lo guardado el {{date}}.',
    },
    notSaved: {
      en: "This isn't saved on your phone. It will appear as soon as you're back online.",
      pt: 'Isto não está salvo no seu celular. Vai aparecer assim que a conexão voltar.',
      es: 'Esto no está guardado en tu teléfono. Aparecerá en cuanto vuelva la conexión.',
    },
  },
  form: {
    required: {
      en: 'Fill in this field',
      pt: 'Preencha este campo',
      es: 'Completa este campo',
    },
    choose: {
      en: 'Choose an option',
      pt: 'Escolha uma opção',
      es: 'Elige una opción',
    },
    invalidAmount: {
      en: 'Type the amount with its cents, such as 1,234.50',
      pt: 'Digite o valor com os centavos, como 1.234,50',
      es: 'Escribe el importe con los centavos, como 1.234,50',
    },
    positiveAmount: {
      en: 'The amount must be more than zero',
      pt: 'O valor deve ser maior que zero',
      es: 'El importe debe ser mayor que cero',
    },
    maximumAmount: {
      en: 'The amount can be at most {{amount}}',
      pt: 'O valor pode ser no máximo {{amount}}',
      es: 'El importe puede ser como máximo {{amount}}',
    },
    showPassword: {
      en: 'Show password',
      pt: 'Mostrar senha',
      es: 'Mostrar contraseña',
    },
    hidePassword: {
      en: 'Hide password',
      pt: 'Ocultar senha',
      es: 'Ocultar contraseña',
    },
  },
  discard: {
    title: {
      en: 'Discard your changes?',
      pt: 'Descartar as alterações?',
      es: '¿Descartar los cambios?',
    },
    message: {
      en: "What you entered here hasn't been saved and will be lost.",
      pt: 'O que você preencheu aqui não foi salvo e será perdido.',
      es: 'Lo que escribiste aquí no se guardó y se perderá.',
    },
    confirm: {en: 'Discard', pt: 'Descartar', es: 'Descartar'},
    keep: {en: 'Keep editing', pt: 'Continuar editando', es: 'Seguir editando'},
  },
  location: {
    denied: {
      title: {
        en: 'Location access is off',
        pt: 'Acesso à localização desativado',
        es: 'El acceso a la ubicación está desactivado',
      },
      message: {
        en: 'Allow Prontia to use your location while the app is open.',
        pt: 'Permita que o Prontia use sua localização enquanto o app estiver aberto.',
        es: 'Permite que Prontia use tu ubicación mientras la app esté abierta.',
      },
    },
    approximate: {
      title: {
        en: 'Your location is only approximate',
        pt: 'Sua localização é só aproximada',
        es: 'Tu ubicación es solo aproximada',
      },
      message: {
        en: "Turn on precise location for Prontia in the phone's settings.",
        pt: 'Ative a localização precisa para o Prontia nos ajustes do celular.',
        es: 'Activa la ubicación exacta para Prontia en los ajustes del teléfono.',
      },
    },
    disabled: {
      title: {
        en: "The phone's location is off",
        pt: 'A localização do celular está desligada',
        es: 'La ubicación del teléfono está apagada',
      },
      message: {
        en: 'Turn on Location on your phone, then try again.',
        pt: 'Ligue a Localização no celular e tente novamente.',
        es: 'Activa la Ubicación en el teléfono y vuelve a intentarlo.',
      },
    },
    timeout: {
      title: {
        en: "We couldn't find your location",
        pt: 'Não encontramos sua localização',
        es: 'No encontramos tu ubicación',
      },
      message: {
        en: 'Move closer to a window or turn on Wi-Fi, then try again.',
        pt: 'Aproxime-se de uma janela ou ligue o Wi-Fi e tente novamente.',
        es: 'Acércate a una ventana o activa el wifi y vuelve a intentarlo.',
      },
    },
  },
};

export const tabs = {
  home: {en: 'Home', pt: 'Início', es: 'Inicio'},
  appointments: {en: 'Visits', pt: 'Consultas', es: 'Citas'},
  documents: {en: 'Documents', pt: 'Documentos', es: 'Documentos'},
  finances: {en: 'Finances', pt: 'Financeiro', es: 'Finanzas'},
  settings: {en: 'Settings', pt: 'Ajustes', es: 'Ajustes'},
  today: {en: 'Today', pt: 'Hoje', es: 'Hoy'},
  agenda: {en: 'Agenda', pt: 'Agenda', es: 'Agenda'},
  flow: {en: 'Flow', pt: 'Fluxo', es: 'Flujo'},
  patients: {en: 'Patients', pt: 'Pacientes', es: 'Pacientes'},
  billing: {en: 'Billing', pt: 'Cobrança', es: 'Cobros'},
};

export const commonErrors = {
  unauthenticated: {
    en: 'Your session has ended. Sign in again to continue.',
    pt: 'Sua sessão terminou. Entre novamente para continuar.',
    es: 'Tu sesión terminó. Vuelve a iniciar sesión para continuar.',
  },
  forbidden: {
    en: "Your role doesn't allow this.",
    pt: 'Seu perfil não permite fazer isso.',
    es: 'Tu perfil no permite hacer esto.',
  },
  not_found: {
    en: 'This is no longer available.',
    pt: 'Isto não está mais disponível.',
    es: 'Esto ya no está disponible.',
  },
  method_not_allowed: {
    en: 'Update the app to do this.',
    pt: 'Atualize o app para fazer isso.',
    es: 'Actualiza la app para hacer esto.',
  },
  conflict: {
    en: 'Someone else just changed this. Check it and try again.',
    pt: 'Outra pessoa acabou de alterar isto. Confira e tente novamente.',
    es: 'Otra persona acaba de cambiar esto. Revísalo y vuelve a intentarlo.',
  },
  id_conflict: {
    en: 'Your earlier attempt was saved after all. Check it before sending another.',
    pt: 'Sua tentativa anterior foi salva. Confira antes de enviar outra.',
    es: 'Tu intento anterior sí se guardó. Revísalo antes de enviar otro.',
  },
  too_large: {
    en: 'This is too large. The limit is {{limit}}.',
    pt: 'Isto é grande demais. O limite é {{limit}}.',
    es: 'Es demasiado grande. El límite es {{limit}}.',
  },
  invalid_input: {
    en: 'Check what you entered and try again.',
    pt: 'Confira o que você preencheu e tente novamente.',
    es: 'Revisa lo que escribiste y vuelve a intentarlo.',
  },
  throttled: {
    en: 'Too many attempts. Try again in {{minutes}} min.',
    pt: 'Muitas tentativas. Tente novamente em {{minutes}} min.',
    es: 'Demasiados intentos. Vuelve a intentarlo en {{minutes}} min.',
  },
  internal_error: {
    en: 'Something went wrong. Try again in a moment.',
    pt: 'Algo deu errado. Tente novamente em instantes.',
    es: 'Algo salió mal. Vuelve a intentarlo en un momento.',
  },
  database_unavailable: {
    en: "The clinic's system is unavailable right now.",
    pt: 'O sistema da clínica está indisponível no momento.',
    es: 'El sistema de la clínica no está disponible ahora.',
  },
  invalid_cpf: {
    en: "This CPF isn't valid. Check its digits.",
    pt: 'Este CPF não é válido. Confira os dígitos.',
    es: 'Este CPF no es válido. Revisa los dígitos.',
  },
  invalid_tax_id: {
    en: "This CPF or CNPJ isn't valid.",
    pt: 'Este CPF ou CNPJ não é válido.',
    es: 'Este CPF o CNPJ no es válido.',
  },
  invalid_phone: {
    en: 'Type the phone with its area code.',
    pt: 'Digite o telefone com DDD.',
    es: 'Escribe el teléfono con su código de área.',
  },
  invalid_tooth: {
    en: 'There is no tooth {{tooth}}.',
    pt: 'O dente {{tooth}} não existe.',
    es: 'El diente {{tooth}} no existe.',
  },
};
