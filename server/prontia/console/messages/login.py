from prontia.i18n import Message

TAGLINE = Message(
    en="Clinic administration", pt="Administração da clínica", es="Administración de la clínica"
)
SIGN_IN = Message(en="Sign in", pt="Entrar", es="Iniciar sesión")
SIGN_IN_HINT = Message(
    en="For managers. Use the same login as in the app.",
    pt="Para gerentes. Use o mesmo login do app.",
    es="Para gerentes. Usa el mismo usuario que en la app.",
)
SIGN_OUT = Message(en="Sign out", pt="Sair", es="Cerrar sesión")
PASSWORD = Message(en="Password", pt="Senha", es="Contraseña")
FORGOT_PASSWORD = Message(
    en="Forgot your password? Recover it in the app, or ask another manager or whoever runs your "
    "server.",
    pt="Esqueceu a senha? Recupere pelo app ou fale com outro gerente ou com quem cuida do "
    "servidor.",
    es="¿Olvidaste tu contraseña? Recupérala en la app o pide ayuda a otro gerente o a quien "
    "administra el servidor.",
)
CHOOSE_PASSWORD = Message(
    en="Choose a new password", pt="Escolha uma nova senha", es="Elige una contraseña nueva"
)
CHOOSE_PASSWORD_HINT = Message(
    en="The password you were given was temporary. Choose one that only you know.",
    pt="A senha que você recebeu era provisória. Escolha uma que só você saiba.",
    es="La contraseña que recibiste era temporal. Elige una que solo tú sepas.",
)
CHANGE_PASSWORD = Message(en="Change password", pt="Alterar senha", es="Cambiar contraseña")
CHANGE_PASSWORD_HINT = Message(
    en="Changing your password signs you out on your other devices.",
    pt="Ao alterar a senha, você sai da conta nos outros aparelhos.",
    es="Al cambiar la contraseña se cierra tu sesión en los demás dispositivos.",
)
CURRENT_PASSWORD = Message(en="Current password", pt="Senha atual", es="Contraseña actual")
NEW_PASSWORD = Message(en="New password", pt="Nova senha", es="Contraseña nueva")
NEW_PASSWORD_HINT = Message(
    en="At least 8 characters.", pt="Pelo menos 8 caracteres.", es="Al menos 8 caracteres."
)
REPEAT_PASSWORD = Message(
    en="Repeat the new password", pt="Repita a nova senha", es="Repite la contraseña"
)
SAVE_PASSWORD = Message(en="Save password", pt="Salvar senha", es="Guardar contraseña")
CHOOSE_CLINIC = Message(en="Choose a clinic", pt="Escolha a clínica", es="Elige una clínica")
CHOOSE_CLINIC_HINT = Message(
    en="To switch later, select the clinic's name at the top of the page.",
    pt="Para trocar depois, clique no nome da clínica no topo da página.",
    es="Para cambiar después, pulsa el nombre de la clínica en la parte superior.",
)
