"""Releasing, withdrawing and accepting a document."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction
from prontia.clock import get_now
from prontia.documents import rules
from prontia.documents.access import record_document_event
from prontia.documents.drafts import build_document
from prontia.documents.errors import DocumentWithdrawnError
from prontia.documents.models import Document, DocumentStatus, DocumentType
from prontia.documents.snapshots import freeze_content
from prontia.notifications.delivery import NotificationContent, notify_patient
from prontia.notifications.models import NotificationKind
from prontia.queries import lock_row
from prontia.scope import ClinicScope


async def create_released_document(
    session: AsyncSession,
    scope: ClinicScope,
    patient_id: UUID,
    document_type: DocumentType,
    *,
    title: str,
    body: str,
) -> Document:
    """Store a document that the server wrote, such as a plan's quote or procedure note."""
    document = await build_document(session, scope, patient_id, document_type)
    document.title, document.body = title, body
    session.add(document)
    await _release(session, scope, document)
    return document


async def release_document(session: AsyncSession, scope: ClinicScope, document_id: UUID) -> None:
    document = await lock_row(session, scope, Document, document_id)
    is_repeated = document.status is _get_released_status(document) and not document.withdrawn_at
    if is_repeated:
        return
    if error := rules.find_release_error(scope, document):
        raise error
    await _release(session, scope, document)


async def withdraw_document(
    session: AsyncSession, scope: ClinicScope, document_id: UUID, reason: str
) -> None:
    """Hide the document from the patient. A repeated call keeps the first time and `reason`."""
    document = await lock_row(session, scope, Document, document_id)
    if document.withdrawn_at is not None:
        return
    if error := rules.find_withdrawal_error(document):
        raise error
    document.withdrawn_at = get_now()
    document.withdrawal_reason = reason
    record_document_event(session, scope, document, AuditAction.WITHDRAWN)


async def mark_quote_accepted(session: AsyncSession, scope: ClinicScope, document_id: UUID) -> None:
    """Record the approval of the quote's plan, after which the quote cannot be withdrawn."""
    document = await lock_row(session, scope, Document, document_id)
    if document.withdrawn_at is not None:
        raise DocumentWithdrawnError
    document.accepted_at = get_now()


def _get_released_status(document: Document) -> DocumentStatus:
    is_signable = document.type in rules.SIGNABLE_TYPES
    return DocumentStatus.PENDING_SIGNATURE if is_signable else DocumentStatus.RELEASED


async def _release(session: AsyncSession, scope: ClinicScope, document: Document) -> None:
    await freeze_content(session, document)
    document.status = _get_released_status(document)
    document.released_at = get_now()
    record_document_event(session, scope, document, AuditAction.RELEASED)
    if document.status is DocumentStatus.PENDING_SIGNATURE:
        content = NotificationContent(NotificationKind.SIGNATURE_REQUESTED, document.id)
        await notify_patient(session, scope, document.patient_id, content)
