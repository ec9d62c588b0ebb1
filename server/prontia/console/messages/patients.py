from prontia.i18n import Message

DESCRIPTION = Message(
    en="Choose a patient to give them, or their guardian, access to the app.",
    pt="Escolha um paciente para dar acesso ao app a ele ou ao responsável.",
    es="Elige un paciente para darle acceso a la app, o dárselo a su responsable.",
)
CHOOSE = Message(en="Choose the patient", pt="Escolha o paciente", es="Elige al paciente")
CHOOSE_HINT = Message(
    en="The login {login} will get access to this patient's data.",
    pt="O login {login} terá acesso aos dados deste paciente.",
    es="El usuario {login} tendrá acceso a los datos de este paciente.",
)
ADD = Message(en="New patient", pt="Novo paciente", es="Nuevo paciente")
SEARCH = Message(en="Name, phone or CPF", pt="Nome, telefone ou CPF", es="Nombre, teléfono o CPF")
EMPTY = Message(en="No patients yet", pt="Nenhum paciente ainda", es="Aún no hay pacientes")
EMPTY_HINT = Message(
    en="Import a spreadsheet, or register them one by one.",
    pt="Importe uma planilha ou cadastre um por um.",
    es="Importa una hoja de cálculo o regístralos uno por uno.",
)
BIRTH_DATE = Message(en="Date of birth", pt="Data de nascimento", es="Fecha de nacimiento")
HAS_ACCESS = Message(en="Has access", pt="Com acesso", es="Con acceso")
NO_ACCESS = Message(en="No access", pt="Sem acesso", es="Sin acceso")
ACCESS = Message(en="App access", pt="Acesso ao app", es="Acceso a la app")
ACCESS_HINT = Message(
    en="These logins see the patient's appointments, documents and charges.",
    pt="Estes logins veem as consultas, os documentos e as cobranças do paciente.",
    es="Estos usuarios ven las citas, los documentos y los cobros del paciente.",
)
NO_ACCESS_HINT = Message(
    en="Neither the patient nor a guardian can use the app yet.",
    pt="Nem o paciente nem um responsável podem usar o app ainda.",
    es="Ni el paciente ni un responsable pueden usar la app todavía.",
)
GIVE_ACCESS = Message(en="Give access", pt="Dar acesso", es="Dar acceso")
RECORD = Message(en="Complete record", pt="Prontuário completo", es="Historia clínica completa")
RECORD_HINT = Message(
    en="A ZIP file with the patient's data and the PDFs of their documents.",
    pt="Um arquivo ZIP com os dados do paciente e os PDFs dos documentos.",
    es="Un archivo ZIP con los datos del paciente y los PDF de sus documentos.",
)
DOWNLOAD_RECORD = Message(en="Download record", pt="Baixar prontuário", es="Descargar historia")
