from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Index, SmallInteger
from sqlmodel import Field, SQLModel

from prontia.tables import IdempotentRow, create_enum_type


class AttachmentLabel(StrEnum):
    BEFORE = "before"
    AFTER = "after"
    XRAY = "xray"
    EXAM = "exam"


class Attachment(IdempotentRow, table=True):
    __table_args__ = (Index(None, "patient_id", "created_at", "id"),)

    patient_id: UUID = Field(foreign_key="patient.id")
    # None for an attachment that was added to the record, outside an appointment.
    appointment_id: UUID | None = Field(default=None, foreign_key="appointment.id")
    label: AttachmentLabel = Field(sa_type=create_enum_type(AttachmentLabel))
    teeth: list[int] = Field(default_factory=list, sa_type=ARRAY(SmallInteger))
    width: int
    height: int
    created_by: UUID = Field(foreign_key="user_account.id")
    author_name: str
    # The patient can read the attachment while this is set.
    shared_at: datetime | None = None


class AttachmentContent(SQLModel, table=True):
    """An attachment's JPEG files, in a table of their own so that no list query loads them."""

    __tablename__ = "attachment_content"

    attachment_id: UUID = Field(foreign_key="attachment.id", primary_key=True, ondelete="CASCADE")
    image: bytes
    thumbnail: bytes
