from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from prontia.tables import ClinicRow, create_enum_type


class NotificationKind(StrEnum):
    # entity_id is an appointment. details: start, professionalName, patientName.
    APPOINTMENT_BOOKED = "appointment_booked"
    APPOINTMENT_RESCHEDULED = "appointment_rescheduled"
    APPOINTMENT_CANCELLED = "appointment_cancelled"
    PATIENT_ARRIVED = "patient_arrived"
    # entity_id is a document.
    SIGNATURE_REQUESTED = "signature_requested"
    # entity_id is an anamnesis response.
    ANAMNESIS_REQUESTED = "anamnesis_requested"
    # entity_id is a treatment plan. details: amount.
    QUOTE_PROPOSED = "quote_proposed"
    # entity_id is a title. details: amount, dueDate.
    TITLE_DUE = "title_due"
    # entity_id is a slot offer. details: start, professionalName.
    SLOT_OFFERED = "slot_offered"
    SLOT_OFFER_CLOSED = "slot_offer_closed"


class Notification(ClinicRow, table=True):
    __table_args__ = (Index(None, "membership_id", "created_at", "id"),)

    membership_id: UUID = Field(foreign_key="membership.id")
    kind: NotificationKind = Field(sa_type=create_enum_type(NotificationKind))
    entity_id: UUID
    details: dict[str, str] = Field(sa_type=JSONB)
    read_at: datetime | None = None
