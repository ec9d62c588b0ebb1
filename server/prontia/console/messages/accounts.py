from prontia.i18n import Message

DESCRIPTION = Message(
    en="Everyone who can sign in to the app at this clinic.",
    pt="Todos que podem entrar no app nesta clínica.",
    es="Todas las personas que pueden entrar en la app en esta clínica.",
)
ADD_STAFF = Message(en="Staff login", pt="Login da equipe", es="Usuario del equipo")
ADD_PATIENT = Message(en="Patient login", pt="Login de paciente", es="Usuario de paciente")
SEARCH = Message(en="Name or login", pt="Nome ou login", es="Nombre o usuario")
ALL = Message(en="All", pt="Todas", es="Todas")
BLOCKED = Message(en="Blocked", pt="Bloqueada", es="Bloqueada")
PASSWORD_EXPIRED = Message(en="Password expired", pt="Senha expirada", es="Contraseña vencida")
MEMBERSHIPS = Message(
    en="Access at this clinic", pt="Acessos nesta clínica", es="Accesos en esta clínica"
)
MEMBERSHIPS_HINT = Message(
    en="One login can be staff, a patient and the guardian of several dependants.",
    pt="Um mesmo login pode ser da equipe, paciente e responsável por vários dependentes.",
    es="Un mismo usuario puede ser del equipo, paciente y responsable de varios dependientes.",
)
LINK_PATIENT = Message(
    en="Patient or dependant", pt="Paciente ou dependente", es="Paciente o dependiente"
)
ADD_TO_STAFF = Message(en="Staff access", pt="Acesso da equipe", es="Acceso del equipo")
CONTACT = Message(en="Name and e-mail", pt="Nome e e-mail", es="Nombre y correo")
EMAIL_HINT = Message(
    en="It can recover the password only after the person confirms it in the app.",
    pt="Só serve para recuperar a senha depois que a pessoa o confirma no app.",
    es="Solo sirve para recuperar la contraseña cuando la persona lo confirma en la app.",
)
EMAIL_CONFIRMED = Message(
    en="Confirmed. A different address must be confirmed again in the app.",
    pt="Confirmado. Outro endereço precisará ser confirmado de novo no app.",
    es="Confirmado. Otra dirección deberá confirmarse de nuevo en la app.",
)
SECURITY = Message(en="Password and blocking", pt="Senha e bloqueio", es="Contraseña y bloqueo")
SECURITY_HINT = Message(
    en="Reset a forgotten password or an expired letter. Block a login to stop all its access.",
    pt="Redefina uma senha esquecida ou de uma carta vencida. "
    "Bloqueie o login para cortar todos os acessos.",
    es="Restablece una contraseña olvidada o de una carta vencida. "
    "Bloquea el usuario para cortar todos sus accesos.",
)
RESET_PASSWORD = Message(en="Reset password", pt="Redefinir senha", es="Restablecer contraseña")
RESET_CONSEQUENCE = Message(
    en="The current password stops working and the person is signed out everywhere. "
    "You get a letter with a temporary one.",
    pt="A senha atual deixa de valer e a pessoa sai de todos os aparelhos. "
    "Você recebe uma carta com uma senha provisória.",
    es="La contraseña actual deja de servir y se cierran todas sus sesiones. "
    "Recibirás una carta con una temporal.",
)
BLOCK = Message(en="Block login", pt="Bloquear login", es="Bloquear usuario")
BLOCK_CONSEQUENCE = Message(
    en="The person loses access at once, and sees “Contact your clinic” until you unblock them.",
    pt="A pessoa perde o acesso na hora e vê “Entre em contato com sua clínica” até ser "
    "desbloqueada.",
    es="La persona pierde el acceso de inmediato y verá “Comunícate con tu clínica” hasta que la "
    "desbloquees.",
)
UNBLOCK = Message(en="Unblock login", pt="Desbloquear login", es="Desbloquear usuario")

GROUPS = {
    "staff": Message(en="Staff", pt="Equipe", es="Equipo"),
    "patients": Message(en="Patients", pt="Pacientes", es="Pacientes"),
}
