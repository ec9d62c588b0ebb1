from prontia.i18n import Message

DESCRIPTION = Message(
    en="Print this poster for the front desk. Patients scan it to check in.",
    pt="Imprima este cartaz para a recepção. Os pacientes o escaneiam para fazer check-in.",
    es="Imprime este cartel para la recepción. "
    "Los pacientes lo escanean para registrar su llegada.",
)
REPLACE = Message(en="Replace code", pt="Substituir código", es="Reemplazar código")
REPLACE_CONSEQUENCE = Message(
    en="Every poster already printed, and any photo of one, stops working at once.",
    pt="Todos os cartazes já impressos, e qualquer foto deles, deixam de funcionar na hora.",
    es="Todos los carteles ya impresos, y cualquier foto de ellos, dejan de funcionar de "
    "inmediato.",
)
HEADLINE = Message(en="Check in here", pt="Faça seu check-in aqui", es="Registra tu llegada aquí")
OPEN_APP = Message(
    en="Open the Prontia app", pt="Abra o aplicativo Prontia", es="Abre la aplicación Prontia"
)
TAP_CHECK_IN = Message(
    en="Tap “Check in”", pt="Toque em “Fazer check-in”", es="Toca “Registrar llegada”"
)
SCAN_CODE = Message(
    en="Point the camera at this code",
    pt="Aponte a câmera para este código",
    es="Apunta la cámara a este código",
)
NO_CAMERA = Message(
    en="No camera? Ask reception for your 6-character code.",
    pt="Sem câmera? Peça seu código de 6 caracteres na recepção.",
    es="¿Sin cámara? Pide tu código de 6 caracteres en recepción.",
)
