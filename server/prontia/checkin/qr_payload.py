"""The content of the reception's QR code: `prontia:checkin:<clinic id>:<token>`."""

from typing import NamedTuple
from uuid import UUID

from prontia.clinics.models import Clinic

PREFIX = "prontia:checkin:"


class QrPayload(NamedTuple):
    clinic_id: UUID
    token: str


def build_qr_payload(clinic: Clinic) -> str:
    return f"{PREFIX}{clinic.id}:{clinic.check_in_token}"


def parse_qr_payload(text: str) -> QrPayload | None:
    """Return None if `text` is not in this format."""
    if not text.startswith(PREFIX):
        return None
    try:
        clinic_id, token = text.removeprefix(PREFIX).split(":")
        return QrPayload(UUID(clinic_id), token)
    except ValueError:
        return None
