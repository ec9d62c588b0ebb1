from prontia.i18n import Message

DESCRIPTION = Message(
    en="How the clinic appears to patients, and the rules that the app follows.",
    pt="Como a clínica aparece para os pacientes e as regras que o app segue.",
    es="Cómo ven la clínica los pacientes y las reglas que sigue la app.",
)
PLATFORM = Message(en="Type of clinic", pt="Tipo de clínica", es="Tipo de clínica")
PHONE = Message(en="Phone", pt="Telefone", es="Teléfono")
ADDRESS = Message(en="Address", pt="Endereço", es="Dirección")
LOCALE = Message(
    en="Language of documents", pt="Idioma dos documentos", es="Idioma de los documentos"
)
LOCALE_HINT = Message(
    en="Also used on letters and the reception poster.",
    pt="Também usado nas cartas e no cartaz da recepção.",
    es="También se usa en las cartas y el cartel de recepción.",
)
TIMEZONE = Message(en="Time zone", pt="Fuso horário", es="Zona horaria")
TIMEZONE_HINT = Message(
    en="Changing it shifts the times shown for existing appointments.",
    pt="Mudar o fuso altera a hora exibida das consultas já marcadas.",
    es="Cambiarla altera la hora que muestran las citas existentes.",
)
POSITION = Message(en="Location", pt="Localização", es="Ubicación")
POSITION_HINT = Message(
    en="The time clock measures distance from this point. "
    "To find it, press and hold the clinic in a map app.",
    pt="O ponto mede a distância a partir deste local. "
    "Para encontrá-lo, toque e segure a clínica em um app de mapas.",
    es="El fichaje mide la distancia desde este punto. "
    "Para obtenerlo, mantén pulsada la clínica en una app de mapas.",
)
LATITUDE = Message(en="Latitude", pt="Latitude", es="Latitud")
LONGITUDE = Message(en="Longitude", pt="Longitude", es="Longitud")
RADIUS = Message(en="Radius in meters", pt="Raio em metros", es="Radio en metros")
RADIUS_HINT = Message(
    en="Staff can clock in and out within this distance.",
    pt="A equipe pode bater o ponto dentro desta distância.",
    es="El equipo puede fichar dentro de esta distancia.",
)
CANCELLATION = Message(en="Cancellations", pt="Cancelamentos", es="Cancelaciones")
CUTOFF = Message(
    en="Minimum notice in hours", pt="Antecedência mínima em horas", es="Antelación mínima en horas"
)
CUTOFF_HINT = Message(
    en="With less notice, patients must call to cancel or reschedule.",
    pt="Com menos antecedência, o paciente precisa ligar para cancelar ou remarcar.",
    es="Con menos antelación, el paciente debe llamar para cancelar o reprogramar.",
)

PLATFORMS = {
    "dental": Message(en="Dental clinic", pt="Clínica odontológica", es="Clínica dental"),
    "medical": Message(en="Medical clinic", pt="Clínica médica", es="Clínica médica"),
}
