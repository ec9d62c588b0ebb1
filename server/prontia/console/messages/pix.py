from prontia.i18n import Message

DESCRIPTION = Message(
    en="With a key, each open charge shows the patient a Pix code for its amount.",
    pt="Com uma chave, cada cobrança em aberto mostra ao paciente um Pix Copia e Cola com o valor.",
    es="Con una clave, cada cobro pendiente muestra al paciente un código Pix con su importe.",
)
KEY_TYPE = Message(en="Key type", pt="Tipo de chave", es="Tipo de clave")
KEY = Message(en="Key", pt="Chave", es="Clave")
MERCHANT_NAME = Message(en="Recipient's name", pt="Nome do recebedor", es="Nombre del beneficiario")
MERCHANT_CITY = Message(
    en="Recipient's city", pt="Cidade do recebedor", es="Ciudad del beneficiario"
)
MANUAL_RECORDING = Message(
    en="The bank doesn't tell Prontia when a Pix arrives. Staff record the payment in the app.",
    pt="O banco não avisa o Prontia quando um Pix chega. A equipe registra o pagamento no app.",
    es="El banco no avisa a Prontia cuando llega un Pix. El equipo registra el pago en la app.",
)
REMOVE_CONSEQUENCE = Message(
    en="Patients will no longer see a Pix code on their charges.",
    pt="Os pacientes deixarão de ver o código Pix nas cobranças.",
    es="Los pacientes dejarán de ver el código Pix en sus cobros.",
)

KEY_TYPES = {
    "cnpj": Message(en="CNPJ", pt="CNPJ", es="CNPJ"),
    "cpf": Message(en="CPF", pt="CPF", es="CPF"),
    "email": Message(en="E-mail", pt="E-mail", es="Correo"),
    "phone": Message(en="Mobile phone", pt="Celular", es="Celular"),
    "random": Message(en="Random key", pt="Chave aleatória", es="Clave aleatoria"),
}
