export const unlock = {
  action: {
    en: 'Unlock with biometrics',
    pt: 'Entrar com biometria',
    es: 'Entrar con biometría',
  },
  prompt: {
    en: 'Unlock Prontia',
    pt: 'Desbloquear o Prontia',
    es: 'Desbloquear Prontia',
  },
  usePassword: {en: 'Use password', pt: 'Usar senha', es: 'Usar contraseña'},
  passwordHint: {
    en: 'Sign in with your password instead.',
    pt: 'Entre com sua senha.',
    es: 'Inicia sesión con tu contraseña.',
  },
  failures: {
    failed: {
      en: "We couldn't confirm it's you",
      pt: 'Não foi possível confirmar que é você',
      es: 'No pudimos confirmar que eres tú',
    },
    unavailable: {
      en: "Biometrics aren't available right now",
      pt: 'A biometria não está disponível agora',
      es: 'La biometría no está disponible ahora',
    },
  },
  setting: {
    en: 'Biometric unlock',
    pt: 'Desbloqueio por biometria',
    es: 'Desbloqueo biométrico',
  },
  settingHint: {
    en: 'Locks after 5 minutes away',
    pt: 'Bloqueia após 5 minutos fora do app',
    es: 'Se bloquea tras 5 minutos fuera de la app',
  },
  notEnrolled: {
    en: 'Set up a fingerprint or face on this phone first',
    pt: 'Cadastre antes uma digital ou o rosto neste celular',
    es: 'Primero registra tu huella o rostro en este teléfono',
  },
  enablePrompt: {
    en: "Confirm it's you",
    pt: 'Confirme que é você',
    es: 'Confirma que eres tú',
  },
  enabled: {
    en: 'Biometric unlock is on',
    pt: 'Desbloqueio por biometria ativado',
    es: 'Desbloqueo biométrico activado',
  },
  offer: {
    title: {
      en: 'Protect Prontia with biometrics?',
      pt: 'Proteger o Prontia com biometria?',
      es: '¿Proteger Prontia con biometría?',
    },
    message: {
      en: "The app locks when you're away, and your fingerprint or face opens it. You can change this in Settings.",
      pt: 'O app fica bloqueado quando você sai e abre com sua digital ou seu rosto. Você pode mudar isso em Ajustes.',
      es: 'La app se bloquea cuando sales y se abre con tu huella o tu rostro. Puedes cambiarlo en Ajustes.',
    },
    warning: {
      en: 'Any fingerprint or face saved on this phone will unlock it.',
      pt: 'Qualquer digital ou rosto cadastrado neste celular poderá desbloquear.',
      es: 'Cualquier huella o rostro guardado en este teléfono podrá desbloquearla.',
    },
    accept: {en: 'Use biometrics', pt: 'Usar biometria', es: 'Usar biometría'},
    decline: {en: 'Not now', pt: 'Agora não', es: 'Ahora no'},
  },
};
