"""A document's body and parties: current values in a draft, stored copies once it is frozen."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from hashlib import sha256
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.models import Clinic, Issuer
from prontia.clock import get_today
from prontia.documents.errors import IssuerRequiredError, MissingValuesError
from prontia.documents.models import Document, DocumentType
from prontia.documents.placeholders import Placeholder, fill_placeholders, list_used_placeholders
from prontia.i18n import format_long_date
from prontia.patients.models import Patient
from prontia.tax_ids import format_tax_id

_SELECT_PARTIES = (
    select(Document, Clinic, Patient, Issuer)
    .join(Clinic, col(Clinic.id) == Document.clinic_id)
    .join(Patient, col(Patient.id) == Document.patient_id)
    .outerjoin(Issuer, (col(Issuer.id) == Document.issuer_id) & col(Issuer.active))
)


@dataclass(frozen=True, kw_only=True)
class Snapshot:
    body: str
    patient_name: str
    patient_tax_id: str | None
    issuer_name: str | None
    issuer_tax_id: str | None
    missing_values: list[Placeholder] = field(default_factory=list)


async def load_snapshots(
    session: AsyncSession, documents: Sequence[Document]
) -> dict[UUID, Snapshot]:
    snapshots = {
        document.id: Snapshot(
            body=document.body,
            patient_name=document.patient_name,
            patient_tax_id=document.patient_tax_id,
            issuer_name=document.issuer_name,
            issuer_tax_id=document.issuer_tax_id,
        )
        for document in documents
        if document.patient_name is not None
    }
    if draft_ids := [document.id for document in documents if document.id not in snapshots]:
        rows = await session.exec(_SELECT_PARTIES.where(col(Document.id).in_(draft_ids)))
        for document, clinic, patient, issuer in rows:
            snapshots[document.id] = _build_draft_snapshot(document, clinic, patient, issuer)
    return snapshots


async def load_snapshot(session: AsyncSession, document: Document) -> Snapshot:
    return (await load_snapshots(session, [document]))[document.id]


async def freeze_content(session: AsyncSession, document: Document) -> None:
    """Store the current snapshot and its hash, unless `document` is already frozen."""
    if document.content_hash is not None:
        return
    snapshot = await load_snapshot(session, document)
    if document.type is DocumentType.CONTRACT and snapshot.issuer_name is None:
        raise IssuerRequiredError
    if snapshot.missing_values:
        raise MissingValuesError(placeholders=", ".join(snapshot.missing_values))
    document.body = snapshot.body
    document.template_values = None
    document.patient_name = snapshot.patient_name
    document.patient_tax_id = snapshot.patient_tax_id
    document.issuer_name = snapshot.issuer_name
    document.issuer_tax_id = snapshot.issuer_tax_id
    lines = [document.title, snapshot.patient_name, snapshot.issuer_name or "", snapshot.body]
    document.content_hash = sha256("\n".join(lines).encode()).hexdigest()


def get_clinic_values(clinic: Clinic) -> dict[str, str]:
    today = get_today(ZoneInfo(clinic.timezone))
    return {
        Placeholder.CLINIC_NAME: clinic.name,
        Placeholder.DATE: format_long_date(today, clinic.locale),
    }


def _build_draft_snapshot(
    document: Document, clinic: Clinic, patient: Patient, issuer: Issuer | None
) -> Snapshot:
    body, missing_values = document.body, []
    if document.template_values is not None:
        values = document.template_values | get_clinic_values(clinic)
        values[Placeholder.PATIENT_NAME] = patient.name
        if patient.tax_id is not None:
            values[Placeholder.PATIENT_CPF] = format_tax_id(patient.tax_id)
        if issuer is not None:
            values[Placeholder.ISSUER_NAME] = issuer.legal_name
            values[Placeholder.ISSUER_TAX_ID] = format_tax_id(issuer.tax_id)
        missing_values = [name for name in list_used_placeholders(body) if not values.get(name)]
        body = fill_placeholders(body, values)
    return Snapshot(
        body=body,
        patient_name=patient.name,
        patient_tax_id=patient.tax_id,
        issuer_name=issuer.legal_name if issuer else None,
        issuer_tax_id=issuer.tax_id if issuer else None,
        missing_values=missing_values,
    )
