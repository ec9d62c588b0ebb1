from prontia.i18n import Message

TITLE = Message(en="Login letters", pt="Cartas de acesso", es="Cartas de acceso")
ONE_LETTER = Message(en="Login letter", pt="Carta de acesso", es="Carta de acceso")
DESCRIPTION = Message(
    en="Create logins for up to {count} patients at a time. "
    "A letter's password lasts 7 days, so start with those you will see soon.",
    pt="Crie logins para até {count} pacientes por vez. "
    "A senha da carta vale 7 dias, então comece por quem virá em breve.",
    es="Crea usuarios para hasta {count} pacientes a la vez. "
    "La contraseña de la carta dura 7 días, así que empieza por quienes vendrán pronto.",
)
EMPTY = Message(
    en="Nobody is waiting for a login", pt="Ninguém está sem login", es="Nadie está sin usuario"
)
EMPTY_HINT = Message(
    en="Patients appear here when you import or register them.",
    pt="Os pacientes aparecem aqui quando são importados ou cadastrados.",
    es="Los pacientes aparecen aquí cuando los importas o registras.",
)
SELECT_ALL = Message(
    en="Select everyone on this page",
    pt="Selecionar todos desta página",
    es="Seleccionar a todos en esta página",
)
CREATE = Message(
    en="Create logins and letters", pt="Criar logins e cartas", es="Crear usuarios y cartas"
)
SEND_MAIL = Message(
    en="Also send by e-mail", pt="Enviar também por e-mail", es="Enviar también por correo"
)
SEND_MAIL_HINT = Message(
    en="Only if there is an e-mail address.",
    pt="Apenas se houver um endereço de e-mail.",
    es="Solo si hay una dirección de correo.",
)
MAILED = Message(
    en="An e-mail is on its way to {email}.",
    pt="Um e-mail está a caminho de {email}.",
    es="Se está enviando un correo a {email}.",
)
SHOWN_ONCE = Message(
    en="Print before you leave this page: a password is shown only once.",
    pt="Imprima antes de sair desta página: a senha só aparece uma vez.",
    es="Imprime antes de salir de esta página: la contraseña solo se muestra una vez.",
)
KEEP_PRIVATE = Message(
    en="These details are for you only. The clinic will never ask for your password.",
    pt="Estes dados são só seus. A clínica nunca vai pedir a sua senha.",
    es="Estos datos son solo para ti. La clínica nunca te pedirá tu contraseña.",
)
