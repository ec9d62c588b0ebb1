from prontia.i18n import Message

DESCRIPTION = Message(
    en="The companies or self-employed professionals in whose name contracts are issued.",
    pt="As empresas ou profissionais autônomos em nome de quem os contratos são emitidos.",
    es="Las empresas o profesionales autónomos a cuyo nombre se emiten los contratos.",
)
ADD = Message(en="New issuer", pt="Novo emitente", es="Nuevo emisor")
EMPTY = Message(en="No issuers yet", pt="Nenhum emitente ainda", es="Aún no hay emisores")
EMPTY_HINT = Message(
    en="A contract needs an issuer before a patient can sign it.",
    pt="Um contrato precisa de um emitente para o paciente poder assinar.",
    es="Un contrato necesita un emisor para que el paciente pueda firmarlo.",
)
LEGAL_NAME = Message(en="Legal name", pt="Razão social ou nome", es="Razón social o nombre")
TAX_ID = Message(en="CNPJ or CPF", pt="CNPJ ou CPF", es="CNPJ o CPF")
DEACTIVATE_CONSEQUENCE = Message(
    en="New contracts won't offer this issuer. Issued contracts don't change.",
    pt="Este emitente não aparecerá em novos contratos. Os já emitidos não mudam.",
    es="Este emisor no aparecerá en contratos nuevos. Los ya emitidos no cambian.",
)
