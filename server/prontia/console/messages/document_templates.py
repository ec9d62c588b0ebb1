from prontia.i18n import Message

DESCRIPTION = Message(
    en="The wording of contracts and consent terms. "
    "Editing one changes no document already issued.",
    pt="Os textos de contratos e termos de consentimento. "
    "Editar um modelo não altera documentos já emitidos.",
    es="Los textos de contratos y consentimientos. "
    "Editar una plantilla no cambia los documentos ya emitidos.",
)
ADD = Message(en="New template", pt="Novo modelo", es="Nueva plantilla")
EMPTY = Message(en="No templates yet", pt="Nenhum modelo ainda", es="Aún no hay plantillas")
EMPTY_HINT = Message(
    en="Paste in the contract or consent term that you use on paper.",
    pt="Cole o contrato ou termo que você usa em papel.",
    es="Pega el contrato o consentimiento que usas en papel.",
)
TITLE = Message(en="Title", pt="Título", es="Título")
TYPE = Message(en="Type", pt="Tipo", es="Tipo")
BODY = Message(en="Text", pt="Texto", es="Texto")
BODY_HINT = Message(
    en="Start a line with # and a space for a heading, or with - and a space for a list item.",
    pt="Comece a linha com # e um espaço para um título, ou com - e um espaço para um item de "
    "lista.",
    es="Empieza la línea con # y un espacio para un título, o con - y un espacio para un elemento "
    "de lista.",
)
PLACEHOLDERS = Message(en="Automatic fields", pt="Campos automáticos", es="Campos automáticos")
PLACEHOLDERS_HINT = Message(
    en="Copy them into the text. The issuer and plan fields work only in contracts.",
    pt="Copie para o texto. Os campos de emitente e de plano só valem em contratos.",
    es="Cópialos en el texto. Los campos de emisor y de plan solo sirven en contratos.",
)
UPDATE_PREVIEW = Message(en="Show preview", pt="Ver prévia", es="Ver vista previa")
PREVIEW = Message(en="Preview", pt="Prévia", es="Vista previa")
PREVIEW_HINT = Message(
    en="Filled in with an invented patient.",
    pt="Preenchida com um paciente fictício.",
    es="Completada con un paciente ficticio.",
)
UNSAVED_PREVIEW = Message(
    en="Filled in with an invented patient. Your changes aren't saved yet.",
    pt="Preenchida com um paciente fictício. Suas alterações ainda não foram salvas.",
    es="Completada con un paciente ficticio. Tus cambios aún no se guardaron.",
)

TYPES = {
    "contract": Message(en="Contract", pt="Contrato", es="Contrato"),
    "consent": Message(en="Consent term", pt="Termo de consentimento", es="Consentimiento"),
}

PLACEHOLDER_NAMES = {
    "patient_name": Message(en="Patient's name", pt="Nome do paciente", es="Nombre del paciente"),
    "patient_cpf": Message(en="Patient's CPF", pt="CPF do paciente", es="CPF del paciente"),
    "clinic_name": Message(en="Clinic's name", pt="Nome da clínica", es="Nombre de la clínica"),
    "date": Message(en="Date of issue", pt="Data de emissão", es="Fecha de emisión"),
    "issuer_name": Message(en="Issuer's name", pt="Nome do emitente", es="Nombre del emisor"),
    "issuer_tax_id": Message(
        en="Issuer's CNPJ or CPF", pt="CNPJ ou CPF do emitente", es="CNPJ o CPF del emisor"
    ),
    "plan_items": Message(
        en="Plan's procedures", pt="Procedimentos do plano", es="Procedimientos del plan"
    ),
    "plan_total": Message(en="Plan's total", pt="Total do plano", es="Total del plan"),
}
