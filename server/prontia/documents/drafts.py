"""Creating, editing and deleting a draft."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction
from prontia.clinics.models import Issuer, Professional
from prontia.documents import rules
from prontia.documents.access import record_document_event
from prontia.documents.errors import ProfessionalRequiredError
from prontia.documents.models import Document, DocumentTemplate, DocumentType
from prontia.documents.schemas import DocumentCreate, DocumentUpdate
from prontia.errors import InvalidInputError, NotFoundError
from prontia.idempotency import find_repeated_row, hash_request
from prontia.patients.models import Patient
from prontia.queries import get_row, lock_row
from prontia.scope import ClinicScope


async def create_draft(
    session: AsyncSession,
    scope: ClinicScope,
    request: DocumentCreate,
    template_values: Mapping[str, str] | None = None,
) -> Document:
    """`template_values` fills placeholders that only the caller knows: plan_items, plan_total."""
    if request.type is DocumentType.PRESCRIPTION and scope.professional_id is None:
        raise ProfessionalRequiredError
    request_hash = hash_request(scope, request, template_values)
    if repeated := await find_repeated_row(session, Document, request, request_hash):
        return repeated

    patient = await get_row(session, scope, Patient, request.patient_id)
    document = await build_document(session, scope, patient.id, request.type)
    document.id = request.id or uuid4()
    document.request_hash = request_hash
    if request.template_id is not None:
        template = await _get_template(session, scope, request.template_id, request.type)
        document.title, document.body = template.title, template.body
        document.template_values = dict(template_values or {})
    changes = DocumentUpdate(**request.model_dump(exclude_none=True))
    await _apply_changes(session, scope, document, changes)
    session.add(document)
    record_document_event(session, scope, document, AuditAction.CREATED)
    await session.flush()
    return document


async def update_draft(
    session: AsyncSession, scope: ClinicScope, document_id: UUID, changes: DocumentUpdate
) -> None:
    document = await _lock_editable_document(session, scope, document_id)
    await _apply_changes(session, scope, document, changes)
    record_document_event(session, scope, document, AuditAction.UPDATED)


async def delete_draft(session: AsyncSession, scope: ClinicScope, document_id: UUID) -> None:
    document = await _lock_editable_document(session, scope, document_id)
    await session.delete(document)
    record_document_event(session, scope, document, AuditAction.DELETED)


async def build_document(
    session: AsyncSession, scope: ClinicScope, patient_id: UUID, document_type: DocumentType
) -> Document:
    """Return an empty, unsaved draft whose author is `scope`."""
    council_number = None
    if scope.professional_id is not None:
        professional = await session.get_one(Professional, scope.professional_id)
        council_number = professional.council_number
    return Document(
        clinic_id=scope.clinic_id,
        patient_id=patient_id,
        type=document_type,
        title="",
        body="",
        created_by=scope.user_id,
        author_name=scope.user_name,
        author_council_number=council_number,
    )


async def _lock_editable_document(
    session: AsyncSession, scope: ClinicScope, document_id: UUID
) -> Document:
    document = await lock_row(session, scope, Document, document_id)
    if error := rules.find_edit_error(scope, document):
        raise error
    return document


async def _get_template(
    session: AsyncSession, scope: ClinicScope, template_id: UUID, document_type: DocumentType
) -> DocumentTemplate:
    template = await get_row(session, scope, DocumentTemplate, template_id)
    if not template.active:
        raise NotFoundError(entity="DocumentTemplate")
    if template.type is not document_type:
        reason = f"the template's type is '{template.type}', not '{document_type}'"
        raise InvalidInputError("templateId", reason=reason)
    return template


async def _apply_changes(
    session: AsyncSession, scope: ClinicScope, document: Document, changes: DocumentUpdate
) -> None:
    if changes.issuer_id is not None:
        issuer = await get_row(session, scope, Issuer, changes.issuer_id)
        if not issuer.active:
            raise NotFoundError(entity="Issuer")
    document.sqlmodel_update(changes.model_dump(exclude_unset=True, by_alias=False))
    document.body = document.body or ""
    if not document.title:
        raise InvalidInputError("title", reason="required without templateId")
    if not document.body and not document.medicines:
        raise InvalidInputError("body", reason="required without templateId or medicines")
    if document.vital_signs and document.type is not DocumentType.EVALUATION:
        raise InvalidInputError("vitalSigns", reason="allowed only in an evaluation")
    if document.medicines and document.type is not DocumentType.PRESCRIPTION:
        raise InvalidInputError("medicines", reason="allowed only in a prescription")
