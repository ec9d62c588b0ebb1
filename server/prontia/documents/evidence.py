"""The last page of a signed document's PDF."""

from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from prontia.clinics.models import Clinic
from prontia.documents.models import Document, Signature, SignatureParty
from prontia.i18n import Locale, Message, format_date
from prontia.pdf.content import Block, FieldTable, Heading, NewPage, Text

_TITLE = Message(en="Signature evidence", pt="Evidências de assinatura", es="Evidencias de firma")
_INTRODUCTION = Message(
    en="Each signer drew a simple electronic signature while signed in to their own account.",
    pt="Cada signatário desenhou uma assinatura eletrônica simples, conectado à própria conta.",
    es="Cada firmante trazó una firma electrónica simple, con la sesión iniciada en su cuenta.",
)
_PARTY_HEADINGS = {
    SignatureParty.ISSUER: Message(en="For the clinic", pt="Pela clínica", es="Por la clínica"),
    SignatureParty.PATIENT: Message(en="For the patient", pt="Pelo paciente", es="Por el paciente"),
}
_SIGNER = Message(en="Signed by", pt="Assinado por", es="Firmado por")
_ON_BEHALF_OF = Message(en="On behalf of", pt="Em nome de", es="En nombre de")
_ON_OWN_BEHALF = Message(en="Themselves", pt="Si próprio(a)", es="Sí mismo(a)")
_TIME = Message(en="Date and time", pt="Data e hora", es="Fecha y hora")
_DEVICE_TIME = Message(en="Device's clock", pt="Relógio do aparelho", es="Reloj del dispositivo")
_LOCATION = Message(en="Place", pt="Local", es="Lugar")
_AT_CLINIC = Message(en="At the clinic", pt="Na clínica", es="En la clínica")
_NO_LOCATION = Message(
    en="Location not provided", pt="Localização não informada", es="Ubicación no proporcionada"
)
_ACCOUNT_ID = Message(en="Account ID", pt="ID da conta", es="ID de la cuenta")
_DOCUMENT_ID = Message(en="Document ID", pt="ID do documento", es="ID del documento")
_HASH = Message(en="SHA-256 of the content", pt="SHA-256 do conteúdo", es="SHA-256 del contenido")


def build_evidence_page(
    clinic: Clinic, document: Document, signatures: Sequence[Signature]
) -> list[Block]:
    if not signatures or document.content_hash is None:
        return []
    locale = clinic.locale
    blocks: list[Block] = [NewPage(_TITLE.translate(locale)), Text(_INTRODUCTION.translate(locale))]
    for signature in signatures:
        blocks.append(Heading(_PARTY_HEADINGS[signature.party].translate(locale)))
        blocks.append(_build_signature_table(clinic, signature))
    return [
        *blocks,
        Heading(_DOCUMENT_ID.translate(locale)),
        Text(str(document.id)),
        Heading(_HASH.translate(locale)),
        Text(document.content_hash),
    ]


def _build_signature_table(clinic: Clinic, signature: Signature) -> FieldTable:
    rows = [
        (_SIGNER, signature.signer_name),
        (_ON_BEHALF_OF, signature.on_behalf_of or _ON_OWN_BEHALF.translate(clinic.locale)),
        (_TIME, _format_timestamp(clinic, signature.signed_at)),
        (_DEVICE_TIME, _format_timestamp(clinic, signature.device_time)),
        (_LOCATION, _describe_location(signature, clinic.locale)),
        (_ACCOUNT_ID, str(signature.signer_user_id)),
    ]
    return FieldTable([(label.translate(clinic.locale), value) for label, value in rows])


def _format_timestamp(clinic: Clinic, instant: datetime) -> str:
    local_instant = instant.astimezone(ZoneInfo(clinic.timezone))
    return f"{format_date(local_instant.date(), clinic.locale)}, {local_instant:%H:%M:%S (UTC%z)}"


def _describe_location(signature: Signature, locale: Locale) -> str:
    if signature.lat is None or signature.lng is None:
        return _NO_LOCATION.translate(locale)
    position = f"{signature.lat:.5f}, {signature.lng:.5f}"
    if signature.accuracy_m is not None:
        position += f" (±{signature.accuracy_m:.0f} m)"
    return f"{_AT_CLINIC.translate(locale)} · {position}" if signature.is_at_clinic else position
