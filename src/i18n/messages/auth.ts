export const auth = {
  tagline: {
    en: 'Your clinic, without the phone call.',
    pt: 'Sua clínica, sem precisar ligar.',
    es: 'Tu clínica, sin tener que llamar.',
  },
  signIn: {en: 'Sign in', pt: 'Entrar', es: 'Iniciar sesión'},
  signInHint: {
    en: 'Use the login your clinic gave you.',
    pt: 'Use o login que a clínica forneceu.',
    es: 'Usa el usuario que te dio tu clínica.',
  },
  login: {en: 'Login', pt: 'Login', es: 'Usuario'},
  password: {en: 'Password', pt: 'Senha', es: 'Contraseña'},
  forgotPassword: {
    en: 'Forgot your password?',
    pt: 'Esqueceu a senha?',
    es: '¿Olvidaste tu contraseña?',
  },
  noLogin: {
    en: "No login yet? Ask at your clinic's reception.",
    pt: 'Ainda não tem login? Peça na recepção da clínica.',
    es: '¿Aún no tienes usuario? Pídelo en la recepción de tu clínica.',
  },
  newPassword: {
    title: {
      en: 'Choose a new password',
      pt: 'Escolha uma nova senha',
      es: 'Elige una contraseña nueva',
    },
    hint: {
      en: 'The password from your clinic was temporary. Choose one that only you know.',
      pt: 'A senha que a clínica forneceu era provisória. Escolha uma que só você saiba.',
      es: 'La contraseña de tu clínica era temporal. Elige una que solo tú sepas.',
    },
    changeTitle: {
      en: 'Change password',
      pt: 'Alterar senha',
      es: 'Cambiar contraseña',
    },
    changeHint: {
      en: 'Changing your password signs you out on your other devices.',
      pt: 'Ao alterar a senha, você sai da conta nos outros aparelhos.',
      es: 'Al cambiar la contraseña se cierra tu sesión en los demás dispositivos.',
    },
    current: {
      en: 'Current password',
      pt: 'Senha atual',
      es: 'Contraseña actual',
    },
    label: {en: 'New password', pt: 'Nova senha', es: 'Contraseña nueva'},
    repeat: {
      en: 'Repeat the new password',
      pt: 'Repita a senha',
      es: 'Repítela',
    },
    minimumLength: {
      en: 'Use at least 8 characters',
      pt: 'Use pelo menos 8 caracteres',
      es: 'Usa al menos 8 caracteres',
    },
    mismatch: {
      en: "The passwords don't match",
      pt: 'As senhas não são iguais',
      es: 'Las contraseñas no coinciden',
    },
    save: {en: 'Save password', pt: 'Salvar senha', es: 'Guardar contraseña'},
    saved: {
      en: 'Password changed',
      pt: 'Senha alterada',
      es: 'Contraseña cambiada',
    },
  },
  clinicPicker: {
    title: {
      en: 'Choose a clinic',
      pt: 'Escolha a clínica',
      es: 'Elige una clínica',
    },
    hint: {
      en: 'You can switch at any time in Settings.',
      pt: 'Você pode trocar quando quiser em Ajustes.',
      es: 'Puedes cambiar cuando quieras en Ajustes.',
    },
    active: {en: 'Current', pt: 'Atual', es: 'Actual'},
  },
};

export const authErrors = {
  invalid_credentials: {
    en: 'Invalid credentials',
    pt: 'Credenciais inválidas',
    es: 'Credenciales no válidas',
  },
  temporary_password_expired: {
    en: 'This temporary password has expired. Ask your clinic for a new one.',
    pt: 'Esta senha provisória expirou. Peça outra à clínica.',
    es: 'Esta contraseña temporal venció. Pide otra a tu clínica.',
  },
  account_blocked: {
    en: 'Contact your clinic',
    pt: 'Entre em contato com sua clínica',
    es: 'Comunícate con tu clínica',
  },
  membership_inactive: {
    en: 'Your access to this clinic has ended.',
    pt: 'Seu acesso a esta clínica foi encerrado.',
    es: 'Tu acceso a esta clínica terminó.',
  },
  password_change_required: {
    en: 'Choose a new password to continue.',
    pt: 'Escolha uma nova senha para continuar.',
    es: 'Elige una contraseña nueva para continuar.',
  },
  login_taken: {
    en: 'This login is already in use.',
    pt: 'Este login já está em uso.',
    es: 'Este usuario ya está en uso.',
  },
  membership_exists: {
    en: 'This account already has that access.',
    pt: 'Esta conta já tem esse acesso.',
    es: 'Esta cuenta ya tiene ese acceso.',
  },
  incorrect_password: {
    en: "This isn't your current password",
    pt: 'Esta não é a sua senha atual',
    es: 'Esta no es tu contraseña actual',
  },
  invalid_password: {
    en: 'Use {{minimum}} to {{maximum}} characters. An accented letter counts as two.',
    pt: 'Use de {{minimum}} a {{maximum}} caracteres. Letra com acento conta como dois.',
    es: 'Usa de {{minimum}} a {{maximum}} caracteres. Una letra con tilde cuenta como dos.',
  },
  password_unchanged: {
    en: 'Choose a password different from the current one',
    pt: 'Escolha uma senha diferente da atual',
    es: 'Elige una contraseña distinta de la actual',
  },
};
