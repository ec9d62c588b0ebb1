from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from prontia.tables import ClinicRow, IdempotentRow, create_enum_type


class AnamnesisStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"


class AnamnesisTemplate(ClinicRow, table=True):
    __tablename__ = "anamnesis_template"
    __table_args__ = (
        Index("uq_default_template", "clinic_id", unique=True, postgresql_where=text("is_default")),
    )

    name: str
    # Serialized prontia.anamnesis.questions.Question objects.
    questions: list[dict[str, Any]] = Field(sa_type=JSONB)
    is_default: bool = False
    active: bool = True


class AnamnesisResponse(IdempotentRow, table=True):
    __tablename__ = "anamnesis_response"
    __table_args__ = (
        Index(None, "clinic_id", "created_at", "id"),
        Index(None, "clinic_id", "status", "created_at", "id"),
    )

    template_id: UUID = Field(foreign_key="anamnesis_template.id")
    patient_id: UUID = Field(foreign_key="patient.id", index=True)
    # Copied from the template, so that later edits of it change no response.
    name: str
    questions: list[dict[str, Any]] = Field(sa_type=JSONB)
    answers: dict[str, bool | str] = Field(default_factory=dict, sa_type=JSONB)
    status: AnamnesisStatus = Field(
        default=AnamnesisStatus.DRAFT, sa_type=create_enum_type(AnamnesisStatus)
    )
    submitted_at: datetime | None = None
    submitted_by: UUID | None = Field(default=None, foreign_key="user_account.id")
    submitter_name: str | None = None
