"""Which documents a member can reach, and the audit trail of what they do with one."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.documents.models import Document, DocumentStatus
from prontia.errors import NotFoundError
from prontia.queries import select_in_scope
from prontia.scope import Actor, ClinicScope

IS_NOT_WITHDRAWN = col(Document.withdrawn_at).is_(None)
IS_AWAITING_SIGNATURE = (
    col(Document.status) == DocumentStatus.PENDING_SIGNATURE
) & IS_NOT_WITHDRAWN


def select_documents(scope: ClinicScope) -> SelectOfScalar[Document]:
    """Select the documents of `scope`. A patient has neither drafts nor withdrawn documents."""
    statement = select_in_scope(scope, Document)
    if scope.is_staff:
        return statement
    return statement.where(Document.status != DocumentStatus.DRAFT, IS_NOT_WITHDRAWN)


async def get_visible_document(
    session: AsyncSession, scope: ClinicScope, document_id: UUID
) -> Document:
    statement = select_documents(scope).where(Document.id == document_id)
    document = (await session.exec(statement)).one_or_none()
    if document is None:
        raise NotFoundError(entity="Document")
    return document


def record_document_event(
    session: AsyncSession, actor: Actor, document: Document, action: AuditAction
) -> None:
    record_event(
        session,
        actor,
        action,
        AuditEntity.DOCUMENT,
        document.id,
        patient_id=document.patient_id,
        details={"type": document.type},
    )
