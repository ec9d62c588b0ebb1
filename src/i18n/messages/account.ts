export const account = {
  code: {en: 'Code', pt: 'Código', es: 'Código'},
  sendCode: {en: 'Send code', pt: 'Enviar código', es: 'Enviar código'},
  sendAnotherCode: {
    en: 'Send another code',
    pt: 'Enviar outro código',
    es: 'Enviar otro código',
  },
  forgotPassword: {
    title: {
      en: 'Reset password',
      pt: 'Redefinir senha',
      es: 'Restablecer contraseña',
    },
    hint: {
      en: "We'll send a code to the recovery e-mail you confirmed in Settings. If you never confirmed one, your clinic can give you a new password.",
      pt: 'Vamos enviar um código ao e-mail de recuperação que você confirmou em Ajustes. Se você nunca confirmou um, a clínica pode fornecer uma nova senha.',
      es: 'Enviaremos un código al correo de recuperación que confirmaste en Ajustes. Si nunca confirmaste uno, tu clínica puede darte una contraseña nueva.',
    },
    sent: {
      en: 'If {{login}} has a recovery e-mail, a code is on its way.',
      pt: 'Se {{login}} tiver um e-mail de recuperação, o código já está a caminho.',
      es: 'Si {{login}} tiene un correo de recuperación, el código ya va en camino.',
    },
    mailDisabled: {
      en: 'Reception can give you a new temporary password.',
      pt: 'A recepção pode fornecer uma nova senha provisória.',
      es: 'En recepción pueden darte una nueva contraseña temporal.',
    },
  },
  recoveryEmail: {
    email: {en: 'E-mail', pt: 'E-mail', es: 'Correo'},
    hint: {
      en: 'If you forget your password, we send a code to this address.',
      pt: 'Se você esquecer a senha, enviamos um código para este endereço.',
      es: 'Si olvidas tu contraseña, enviamos un código a esta dirección.',
    },
    current: {
      en: 'Confirmed. Password codes go to this address.',
      pt: 'Confirmado. Os códigos de senha vão para este endereço.',
      es: 'Confirmado. Los códigos de contraseña van a esta dirección.',
    },
    sent: {
      en: 'We sent a code to {{email}}.',
      pt: 'Enviamos um código para {{email}}.',
      es: 'Enviamos un código a {{email}}.',
    },
    confirm: {
      en: 'Confirm e-mail',
      pt: 'Confirmar e-mail',
      es: 'Confirmar correo',
    },
    confirmed: {
      en: 'E-mail confirmed',
      pt: 'E-mail confirmado',
      es: 'Correo confirmado',
    },
    mailDisabled: {
      en: "Your clinic doesn't send e-mail",
      pt: 'Sua clínica não envia e-mails',
      es: 'Tu clínica no envía correos',
    },
    mailDisabledHint: {
      en: 'If you forget your password, reception can give you a new one.',
      pt: 'Se você esquecer a senha, a recepção pode fornecer outra.',
      es: 'Si olvidas tu contraseña, en recepción pueden darte otra.',
    },
  },
  addClinic: {
    hint: {
      en: 'Ask the other clinic for a link code, and use this same login in both.',
      pt: 'Peça um código de vínculo à outra clínica e use este mesmo login nas duas.',
      es: 'Pide un código de vinculación a la otra clínica y usa este mismo usuario en ambas.',
    },
    code: {
      en: 'Link code',
      pt: 'Código de vínculo',
      es: 'Código de vinculación',
    },
    submit: {en: 'Add clinic', pt: 'Adicionar clínica', es: 'Agregar clínica'},
    added: {
      en: 'Clinic added',
      pt: 'Clínica adicionada',
      es: 'Clínica agregada',
    },
  },
};

export const accountErrors = {
  mail_disabled: {
    en: 'Contact your clinic',
    pt: 'Entre em contato com sua clínica',
    es: 'Comunícate con tu clínica',
  },
  invalid_account_code: {
    en: 'This code is wrong, has expired or was already used',
    pt: 'Este código está errado, expirou ou já foi usado',
    es: 'Este código es incorrecto, venció o ya se usó',
  },
};
