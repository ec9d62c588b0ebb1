"""Uploading, labelling, sharing and deleting an attachment."""

import asyncio
from hashlib import sha256
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.attachments.images import convert_upload
from prontia.attachments.models import Attachment, AttachmentContent
from prontia.attachments.schemas import AttachmentUpdate, AttachmentUpload
from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clock import get_now
from prontia.errors import ForbiddenError, InvalidInputError
from prontia.idempotency import find_repeated_row, hash_request
from prontia.patients.models import Patient
from prontia.queries import get_row, lock_row
from prontia.scheduling.models import Appointment
from prontia.scope import ClinicScope


def can_delete_attachment(scope: ClinicScope, author_id: UUID) -> bool:
    return scope.is_manager or (scope.is_staff and scope.user_id == author_id)


async def upload_attachment(
    session: AsyncSession, scope: ClinicScope, request: AttachmentUpload
) -> Attachment:
    content = await request.file.read()
    content_hash = await asyncio.to_thread(sha256, content)
    request_hash = hash_request(scope, request, content_hash.hexdigest())
    if repeated := await find_repeated_row(session, Attachment, request, request_hash):
        return repeated

    patient = await get_row(session, scope, Patient, request.patient_id)
    if request.appointment_id is not None:
        appointment = await get_row(session, scope, Appointment, request.appointment_id)
        if appointment.patient_id != patient.id:
            raise InvalidInputError("appointmentId", reason="not an appointment of patientId")
    converted = await convert_upload(content)

    attachment = Attachment(
        id=request.id or uuid4(),
        request_hash=request_hash,
        clinic_id=scope.clinic_id,
        patient_id=patient.id,
        appointment_id=request.appointment_id,
        label=request.label,
        teeth=request.teeth,
        width=converted.width,
        height=converted.height,
        created_by=scope.user_id,
        author_name=scope.user_name,
    )
    session.add(attachment)
    _record_attachment_event(session, scope, attachment, AuditAction.CREATED)
    _set_sharing(session, scope, attachment, is_shared=request.is_shared)
    await session.flush()
    session.add(
        AttachmentContent(
            attachment_id=attachment.id, image=converted.image, thumbnail=converted.thumbnail
        )
    )
    return attachment


async def update_attachment(
    session: AsyncSession, scope: ClinicScope, attachment_id: UUID, request: AttachmentUpdate
) -> None:
    attachment = await lock_row(session, scope, Attachment, attachment_id)
    attachment.sqlmodel_update(request.model_dump(include={"label", "teeth"}, exclude_none=True))
    if session.is_modified(attachment):
        _record_attachment_event(session, scope, attachment, AuditAction.UPDATED)
    if request.is_shared is not None:
        _set_sharing(session, scope, attachment, is_shared=request.is_shared)


async def delete_attachment(session: AsyncSession, scope: ClinicScope, attachment_id: UUID) -> None:
    attachment = await lock_row(session, scope, Attachment, attachment_id)
    if not can_delete_attachment(scope, attachment.created_by):
        raise ForbiddenError
    _record_attachment_event(session, scope, attachment, AuditAction.DELETED)
    await session.delete(attachment)


def _set_sharing(
    session: AsyncSession, scope: ClinicScope, attachment: Attachment, *, is_shared: bool
) -> None:
    if is_shared == (attachment.shared_at is not None):
        return
    attachment.shared_at = get_now() if is_shared else None
    action = AuditAction.RELEASED if is_shared else AuditAction.WITHDRAWN
    _record_attachment_event(session, scope, attachment, action)


def _record_attachment_event(
    session: AsyncSession, scope: ClinicScope, attachment: Attachment, action: AuditAction
) -> None:
    record_event(
        session,
        scope,
        action,
        AuditEntity.ATTACHMENT,
        attachment.id,
        patient_id=attachment.patient_id,
    )
