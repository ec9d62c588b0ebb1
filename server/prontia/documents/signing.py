"""Signing a contract or a consent. The image, the signature and the status commit together."""

import asyncio
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction
from prontia.clinics.models import Clinic
from prontia.clinics.service import get_clinic
from prontia.clock import get_now
from prontia.documents import rules
from prontia.documents.access import get_visible_document, record_document_event
from prontia.documents.errors import DocumentNotSignableError, SignatureLocationRequiredError
from prontia.documents.models import (
    Document,
    DocumentStatus,
    DocumentType,
    Signature,
    SignatureParty,
)
from prontia.documents.schemas import SignatureEvidence
from prontia.documents.signature_images import check_signature_image
from prontia.documents.snapshots import freeze_content
from prontia.geo import compute_distance_m
from prontia.patients.age import check_legal_capacity
from prontia.queries import lock_row
from prontia.scope import ClinicScope


async def sign_document(
    session: AsyncSession,
    scope: ClinicScope,
    document_id: UUID,
    image: bytes,
    evidence: SignatureEvidence,
) -> None:
    # The lock comes first, so that a concurrent withdrawal or signature is visible below.
    await lock_row(session, scope, Document, document_id)
    document = await get_visible_document(session, scope, document_id)
    party = rules.get_signing_party(scope)
    signer_ids = await _get_signer_ids(session, document)
    if signer_ids.get(party) == scope.user_id:
        return
    if party not in rules.list_awaited_parties(document, signer_ids):
        raise DocumentNotSignableError
    if document.type is DocumentType.CONTRACT:
        await check_legal_capacity(session, scope)
    if scope.is_staff and evidence.lat is None:
        raise SignatureLocationRequiredError("lat")
    await asyncio.to_thread(check_signature_image, image)

    await freeze_content(session, document)
    session.add(
        Signature(
            clinic_id=scope.clinic_id,
            document_id=document.id,
            party=party,
            signer_user_id=scope.user_id,
            signer_name=scope.user_name,
            on_behalf_of=_get_represented_name(scope, document),
            image=image,
            signed_at=get_now(),
            device_time=evidence.time,
            lat=evidence.lat,
            lng=evidence.lng,
            accuracy_m=None if evidence.lat is None else evidence.accuracy,
            is_at_clinic=_is_at_clinic(await get_clinic(session, scope), evidence),
        )
    )
    if party is SignatureParty.PATIENT:
        document.status = DocumentStatus.SIGNED
    record_document_event(session, scope, document, AuditAction.SIGNED)


async def _get_signer_ids(session: AsyncSession, document: Document) -> dict[SignatureParty, UUID]:
    statement = select(Signature.party, Signature.signer_user_id).where(
        Signature.document_id == document.id
    )
    return {SignatureParty(party): user_id for party, user_id in await session.exec(statement)}


def _get_represented_name(scope: ClinicScope, document: Document) -> str | None:
    if scope.is_staff:
        return document.issuer_name
    return document.patient_name if scope.is_guardian else None


def _is_at_clinic(clinic: Clinic, evidence: SignatureEvidence) -> bool:
    if evidence.lat is None or evidence.lng is None:
        return False
    distance_m = compute_distance_m(clinic.lat, clinic.lng, evidence.lat, evidence.lng)
    return distance_m <= clinic.clock_radius_m
