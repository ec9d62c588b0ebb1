"""Attachments as the API returns them. A patient reads only the shared ones."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row
from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.attachments.models import Attachment, AttachmentContent
from prontia.attachments.schemas import AttachmentQuery, AttachmentRead
from prontia.attachments.service import can_delete_attachment
from prontia.errors import NotFoundError
from prontia.pagination import SortKey, fetch_page
from prontia.patients.access import resolve_patient_id
from prontia.queries import build_scope_condition
from prontia.scheduling.models import Appointment
from prontia.schemas import Instant, Page
from prontia.scope import ClinicScope

_SORT_KEY = SortKey(Attachment, "created_at", Instant)
_IS_SHARED = col(Attachment.shared_at).is_not(None)

_PROJECTION: Select[Any] = Select(
    col(Attachment.id),
    col(Attachment.patient_id),
    col(Attachment.appointment_id),
    col(Appointment.start).label("appointment_start"),
    col(Appointment.service).label("appointment_service"),
    col(Attachment.label),
    col(Attachment.teeth),
    col(Attachment.width),
    col(Attachment.height),
    col(Attachment.created_by),
    col(Attachment.author_name),
    col(Attachment.created_at),
    _IS_SHARED.label("is_shared"),
).outerjoin_from(Attachment, Appointment)


async def list_attachments(
    session: AsyncSession, scope: ClinicScope, query: AttachmentQuery
) -> Page[AttachmentRead]:
    patient_id = resolve_patient_id(scope, query.patient_id)
    statement = _PROJECTION.where(_build_read_condition(scope), Attachment.patient_id == patient_id)
    if query.appointment_id is not None:
        statement = statement.where(Attachment.appointment_id == query.appointment_id)
    page = await fetch_page(session, statement, _SORT_KEY, query, descending=True)
    items = [_build_attachment_read(scope, row) for row in page.rows]
    return Page(items=items, next_cursor=page.next_cursor)


async def get_attachment(
    session: AsyncSession, scope: ClinicScope, attachment_id: UUID
) -> AttachmentRead:
    statement = _PROJECTION.where(_build_read_condition(scope), Attachment.id == attachment_id)
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        raise NotFoundError(entity="Attachment")
    return _build_attachment_read(scope, row)


async def get_image(session: AsyncSession, scope: ClinicScope, attachment_id: UUID) -> bytes:
    return await _get_content(session, scope, attachment_id, col(AttachmentContent.image))


async def get_thumbnail(session: AsyncSession, scope: ClinicScope, attachment_id: UUID) -> bytes:
    return await _get_content(session, scope, attachment_id, col(AttachmentContent.thumbnail))


async def _get_content(
    session: AsyncSession, scope: ClinicScope, attachment_id: UUID, column: Mapped[bytes]
) -> bytes:
    statement = (
        select(column)
        .join(Attachment)
        .where(_build_read_condition(scope), Attachment.id == attachment_id)
    )
    content = (await session.exec(statement)).one_or_none()
    if content is None:
        raise NotFoundError(entity="Attachment")
    return content


def _build_read_condition(scope: ClinicScope) -> ColumnElement[bool]:
    is_in_scope = build_scope_condition(scope, Attachment)
    return is_in_scope if scope.is_staff else is_in_scope & _IS_SHARED


def _build_attachment_read(scope: ClinicScope, row: Row[Any]) -> AttachmentRead:
    return AttachmentRead(
        **row._asdict(),
        image_path=f"/attachments/{row.id}/image",
        thumbnail_path=f"/attachments/{row.id}/thumbnail",
        can_edit=scope.is_staff,
        can_delete=can_delete_attachment(scope, row.created_by),
    )
