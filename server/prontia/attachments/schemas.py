from datetime import datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from prontia.attachments.models import AttachmentLabel
from prontia.pagination import PageQuery
from prontia.schemas import ApiModel, CreateRequest
from prontia.teeth import Teeth


class AttachmentQuery(PageQuery):
    patient_id: UUID | None = Field(default=None, description="Required for staff.")
    appointment_id: UUID | None = None


class AttachmentUpload(CreateRequest):
    file: UploadFile = Field(exclude=True)
    patient_id: UUID
    appointment_id: UUID | None = None
    label: AttachmentLabel
    teeth: Teeth = Field(default_factory=list)
    is_shared: bool = False


class AttachmentUpdate(ApiModel):
    """An omitted field keeps its value."""

    label: AttachmentLabel | None = None
    teeth: Teeth | None = None
    is_shared: bool | None = None


class AttachmentRead(ApiModel):
    id: UUID
    patient_id: UUID
    appointment_id: UUID | None
    appointment_start: datetime | None
    appointment_service: str | None
    label: AttachmentLabel
    teeth: list[int]
    width: int
    height: int
    author_name: str
    created_at: datetime
    is_shared: bool
    image_path: str
    thumbnail_path: str
    can_edit: bool
    can_delete: bool
