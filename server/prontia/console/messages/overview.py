from prontia.i18n import Message

GREETING = Message(en="Hello, {name}", pt="Olá, {name}", es="Hola, {name}")
COMPLETE = Message(
    en="Your clinic is set up.",
    pt="Sua clínica está configurada.",
    es="Tu clínica está configurada.",
)
INCOMPLETE = Message(
    en="The list below shows what your clinic still needs.",
    pt="A lista abaixo mostra o que ainda falta na sua clínica.",
    es="La lista de abajo muestra lo que aún le falta a tu clínica.",
)
WITH_ACCESS = Message(en="With app access", pt="Com acesso ao app", es="Con acceso a la app")
CHECKLIST = Message(en="Set-up", pt="Configuração", es="Configuración")
PROGRESS = Message(
    en="{done} of {total} steps", pt="{done} de {total} etapas", es="{done} de {total} pasos"
)
DONE = Message(en="Done", pt="Concluído", es="Listo")
TO_DO = Message(en="To do", pt="Pendente", es="Pendiente")
CONTACT = Message(
    en="Add your phone and address",
    pt="Informe telefone e endereço",
    es="Indica el teléfono y la dirección",
)
CONTACT_HINT = Message(
    en="Patients see them in the app and on documents.",
    pt="Os pacientes os veem no app e nos documentos.",
    es="Los pacientes los ven en la app y en los documentos.",
)
SERVICES = Message(en="Add your services", pt="Cadastre os serviços", es="Registra los servicios")
SERVICES_HINT = Message(
    en="What patients can book, and how long it takes.",
    pt="O que os pacientes podem agendar e quanto tempo dura.",
    es="Lo que los pacientes pueden reservar y cuánto dura.",
)
PROFESSIONALS = Message(
    en="Add your professionals", pt="Cadastre os profissionais", es="Registra a los profesionales"
)
PROFESSIONALS_HINT = Message(
    en="Their services and hours open the agenda.",
    pt="Os serviços e horários de cada um abrem a agenda.",
    es="Sus servicios y horarios abren la agenda.",
)
ISSUER = Message(
    en="Add a contract issuer",
    pt="Cadastre um emitente de contratos",
    es="Registra un emisor de contratos",
)
ISSUER_HINT = Message(
    en="The company or person that contracts name.",
    pt="A empresa ou pessoa que consta nos contratos.",
    es="La empresa o persona que figura en los contratos.",
)
PIX = Message(en="Add your Pix key", pt="Cadastre a chave Pix", es="Registra la clave Pix")
PIX_HINT = Message(
    en="Patients copy a ready-made code to pay.",
    pt="Os pacientes copiam um código pronto para pagar.",
    es="Los pacientes copian un código listo para pagar.",
)
STAFF = Message(
    en="Create your team's logins", pt="Crie os logins da equipe", es="Crea los usuarios del equipo"
)
STAFF_HINT = Message(
    en="Link a login to each professional, so that they can prescribe.",
    pt="Vincule um login a cada profissional para que possa prescrever.",
    es="Vincula un usuario a cada profesional para que pueda recetar.",
)
PATIENTS = Message(
    en="Import your patients", pt="Importe os pacientes", es="Importa a los pacientes"
)
PATIENTS_HINT = Message(
    en="From a spreadsheet or your previous system's export.",
    pt="De uma planilha ou da exportação do sistema anterior.",
    es="Desde una hoja de cálculo o la exportación del sistema anterior.",
)
LETTERS = Message(
    en="Give patients their logins",
    pt="Entregue os logins aos pacientes",
    es="Entrega los usuarios a los pacientes",
)
LETTERS_HINT = Message(
    en="Print a letter with a temporary password for each one.",
    pt="Imprima uma carta com a senha provisória de cada um.",
    es="Imprime una carta con la contraseña temporal de cada uno.",
)
