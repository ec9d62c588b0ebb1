from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Index, SmallInteger
from sqlmodel import Field

from prontia.tables import ClinicRow, IdempotentRow, create_enum_type


class DayPeriod(StrEnum):
    MORNING = "morning"
    AFTERNOON = "afternoon"
    EVENING = "evening"


class OfferStatus(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CLOSED = "closed"


class WaitlistEntry(IdempotentRow, table=True):
    __tablename__ = "waitlist_entry"
    __table_args__ = (Index(None, "clinic_id", "expires_at"),)

    patient_id: UUID = Field(foreign_key="patient.id", index=True)
    professional_id: UUID = Field(foreign_key="professional.id", index=True)
    service_id: UUID = Field(foreign_key="service.id")
    # Set if the patient wants a time earlier than this appointment.
    appointment_id: UUID | None = Field(foreign_key="appointment.id")
    # An empty list of ISO weekdays or of periods accepts all of them.
    weekdays: list[int] = Field(sa_type=ARRAY(SmallInteger))
    periods: list[DayPeriod] = Field(sa_type=ARRAY(create_enum_type(DayPeriod)))
    expires_at: datetime
    closed_at: datetime | None = None


class FreedInterval(ClinicRow, table=True):
    """Written by triggers when an appointment is cancelled or moved, or a block is deleted."""

    __tablename__ = "freed_interval"

    # None for a block of the whole clinic.
    professional_id: UUID | None
    # None for a block.
    patient_id: UUID | None
    start: datetime
    end: datetime


class SlotOffer(ClinicRow, table=True):
    __tablename__ = "slot_offer"

    entry_id: UUID = Field(foreign_key="waitlist_entry.id", index=True)
    patient_id: UUID = Field(foreign_key="patient.id")
    start: datetime
    end: datetime
    status: OfferStatus = Field(
        default=OfferStatus.OPEN, sa_type=create_enum_type(OfferStatus), index=True
    )
    # The appointment that accepting the offer booked or moved.
    appointment_id: UUID | None = Field(default=None, foreign_key="appointment.id")


class Recall(ClinicRow, table=True):
    __table_args__ = (Index(None, "clinic_id", "due_date", "id"),)

    appointment_id: UUID = Field(foreign_key="appointment.id", unique=True)
    patient_id: UUID = Field(foreign_key="patient.id", index=True)
    due_date: date
    # An appointment that starts at or after this instant is the patient's return.
    earliest_return_start: datetime
