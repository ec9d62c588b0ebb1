export const settings = {
  title: {en: 'Settings', pt: 'Ajustes', es: 'Ajustes'},
  preferences: {en: 'Preferences', pt: 'Preferências', es: 'Preferencias'},
  security: {en: 'Security', pt: 'Segurança', es: 'Seguridad'},
  clinic: {en: 'Clinic', pt: 'Clínica', es: 'Clínica'},
  language: {en: 'Language', pt: 'Idioma', es: 'Idioma'},
  theme: {en: 'Theme', pt: 'Tema', es: 'Tema'},
  themes: {
    system: {
      en: 'Same as the phone',
      pt: 'Igual ao celular',
      es: 'Igual que el teléfono',
    },
    light: {en: 'Light', pt: 'Claro', es: 'Claro'},
    dark: {en: 'Dark', pt: 'Escuro', es: 'Oscuro'},
  },
  recoveryEmail: {
    en: 'Recovery e-mail',
    pt: 'E-mail de recuperação',
    es: 'Correo de recuperación',
  },
  switchClinic: {
    en: 'Switch clinic',
    pt: 'Trocar de clínica',
    es: 'Cambiar de clínica',
  },
  addClinic: {
    en: 'Add a clinic',
    pt: 'Adicionar clínica',
    es: 'Agregar una clínica',
  },
  signOut: {en: 'Sign out', pt: 'Sair', es: 'Cerrar sesión'},
  signOutTitle: {
    en: 'Sign out of this phone?',
    pt: 'Sair da conta neste celular?',
    es: '¿Cerrar sesión en este teléfono?',
  },
  signOutMessage: {
    en: 'What is saved on this phone for offline use will be erased.',
    pt: 'O que está salvo neste celular para uso sem conexão será apagado.',
    es: 'Se borrará lo guardado en este teléfono para usar sin conexión.',
  },
  unsentDrafts_one: {
    en: 'You have {{count}} unsent draft. It will be erased too.',
    pt: 'Você tem {{count}} rascunho não enviado. Ele também será apagado.',
    es: 'Tienes {{count}} borrador sin enviar. También se borrará.',
  },
  unsentDrafts_other: {
    en: 'You have {{count}} unsent drafts. They will be erased too.',
    pt: 'Você tem {{count}} rascunhos não enviados. Eles também serão apagados.',
    es: 'Tienes {{count}} borradores sin enviar. También se borrarán.',
  },
};
