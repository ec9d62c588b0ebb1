from prontia.i18n import Message

DESCRIPTION = Message(
    en="Spreadsheets that open in Excel. Each download is recorded in the audit log.",
    pt="Planilhas que abrem no Excel. Cada download fica no registro de auditoria.",
    es="Hojas de cálculo para Excel. Cada descarga queda en el registro de auditoría.",
)
DOWNLOAD = Message(en="Download", pt="Baixar", es="Descargar")
BY_PERIOD = Message(en="By period", pt="Por período", es="Por período")
APPOINTMENTS = Message(en="Appointments", pt="Consultas", es="Citas")
APPOINTMENTS_HINT = Message(
    en="With patient, professional and status.",
    pt="Com paciente, profissional e situação.",
    es="Con paciente, profesional y estado.",
)
TITLES = Message(en="Charges and payments", pt="Cobranças e pagamentos", es="Cobros y pagos")
TITLES_HINT = Message(
    en="What fell due and what was received.",
    pt="O que venceu e o que foi recebido.",
    es="Lo que venció y lo que se recibió.",
)
TIMESHEETS = Message(en="Timesheets", pt="Espelhos de ponto", es="Registros de horas")
TIMESHEETS_HINT = Message(
    en="The staff's time clock entries and hours.",
    pt="As marcações e as horas da equipe.",
    es="Los fichajes y las horas del equipo.",
)
PATIENTS_HINT = Message(
    en="Every patient, with contact details.",
    pt="Todos os pacientes, com os contatos.",
    es="Todos los pacientes, con sus contactos.",
)
RECORD_HINT = Message(
    en="Choose a patient to download their ZIP file.",
    pt="Escolha um paciente para baixar o arquivo ZIP.",
    es="Elige un paciente para descargar su archivo ZIP.",
)
