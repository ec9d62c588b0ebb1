from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Query, Response, status

from prontia.attachments import reading, service
from prontia.attachments.images import MEDIA_TYPE
from prontia.attachments.schemas import (
    AttachmentQuery,
    AttachmentRead,
    AttachmentUpdate,
    AttachmentUpload,
)
from prontia.dependencies import MemberScope, Session, StaffScope
from prontia.schemas import Page

router = APIRouter(tags=["attachments"])


@router.get("/attachments")
async def list_attachments(
    session: Session, scope: MemberScope, query: Annotated[AttachmentQuery, Query()]
) -> Page[AttachmentRead]:
    return await reading.list_attachments(session, scope, query)


@router.post("/attachments", status_code=status.HTTP_201_CREATED)
async def upload_attachment(
    session: Session, scope: StaffScope, request: Annotated[AttachmentUpload, File()]
) -> AttachmentRead:
    attachment = await service.upload_attachment(session, scope, request)
    return await reading.get_attachment(session, scope, attachment.id)


@router.get("/attachments/{attachment_id}")
async def get_attachment(
    session: Session, scope: MemberScope, attachment_id: UUID
) -> AttachmentRead:
    return await reading.get_attachment(session, scope, attachment_id)


@router.patch("/attachments/{attachment_id}")
async def update_attachment(
    session: Session, scope: StaffScope, attachment_id: UUID, request: AttachmentUpdate
) -> AttachmentRead:
    await service.update_attachment(session, scope, attachment_id, request)
    return await reading.get_attachment(session, scope, attachment_id)


@router.delete("/attachments/{attachment_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_attachment(session: Session, scope: StaffScope, attachment_id: UUID) -> None:
    await service.delete_attachment(session, scope, attachment_id)


@router.get("/attachments/{attachment_id}/image", response_class=Response)
async def get_attachment_image(
    session: Session, scope: MemberScope, attachment_id: UUID
) -> Response:
    return _build_image_response(await reading.get_image(session, scope, attachment_id))


@router.get("/attachments/{attachment_id}/thumbnail", response_class=Response)
async def get_attachment_thumbnail(
    session: Session, scope: MemberScope, attachment_id: UUID
) -> Response:
    return _build_image_response(await reading.get_thumbnail(session, scope, attachment_id))


def _build_image_response(content: bytes) -> Response:
    # An HTTP cache would outlive a sign-out, which erases the app's own copies.
    return Response(content, media_type=MEDIA_TYPE)
