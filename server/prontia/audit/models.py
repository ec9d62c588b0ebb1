from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from prontia.tables import ClinicRow, create_enum_type


class AuditEntity(StrEnum):
    ACCOUNT = "account"
    ANAMNESIS = "anamnesis"
    APPOINTMENT = "appointment"
    ATTACHMENT = "attachment"
    CHECK_IN_TOKEN = "check_in_token"
    CLINIC = "clinic"
    CLOCK_ENTRY = "clock_entry"
    DOCUMENT = "document"
    ISSUER = "issuer"
    LINK_CODE = "link_code"
    PATIENT = "patient"
    PAYMENT = "payment"
    PIX_ACCOUNT = "pix_account"
    PLAN = "plan"
    PROFESSIONAL = "professional"
    SCHEDULE_BLOCK = "schedule_block"
    SERVICE = "service"
    TITLE = "title"


class AuditAction(StrEnum):
    VIEWED = "viewed"
    CREATED = "created"
    UPDATED = "updated"
    DELETED = "deleted"
    ARCHIVED = "archived"
    RESTORED = "restored"
    IMPORTED = "imported"
    EXPORTED = "exported"
    RESCHEDULED = "rescheduled"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    STATUS_CHANGED = "status_changed"
    SUBMITTED = "submitted"
    RELEASED = "released"
    SIGNED = "signed"
    WITHDRAWN = "withdrawn"
    QUOTED = "quoted"
    APPROVED = "approved"
    DECLINED = "declined"
    ITEM_COMPLETED = "item_completed"
    BILLED = "billed"
    REVERSED = "reversed"
    VOIDED = "voided"
    BLOCKED = "blocked"
    UNBLOCKED = "unblocked"
    DEACTIVATED = "deactivated"
    REACTIVATED = "reactivated"
    MEMBERSHIP_ADDED = "membership_added"
    PASSWORD_CHANGED = "password_changed"
    PASSWORD_RESET = "password_reset"


class AuditEvent(ClinicRow, table=True):
    """A trigger rejects every UPDATE and DELETE on this table."""

    __tablename__ = "audit_event"
    __table_args__ = (Index(None, "clinic_id", "created_at", "id"),)

    user_id: UUID | None = Field(index=True)
    user_name: str | None
    entity: AuditEntity = Field(sa_type=create_enum_type(AuditEntity))
    entity_id: UUID = Field(index=True)
    action: AuditAction = Field(sa_type=create_enum_type(AuditAction))
    patient_id: UUID | None = Field(index=True)
    details: dict[str, str] = Field(sa_type=JSONB)
