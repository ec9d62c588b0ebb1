from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from prontia.accounts.codes import generate_code
from prontia.tables import IdempotentRow, create_enum_type

# Omits 0, 1, V and every letter that resembles a digit.
CHECK_IN_CODE_ALPHABET = "23456789ACEFHJKMNPRTUWXY"
CHECK_IN_CODE_LENGTH = 6


class AppointmentStatus(StrEnum):
    SCHEDULED = "scheduled"
    CHECKED_IN = "checked_in"
    IN_ROOM = "in_room"
    FINISHED = "finished"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


def generate_check_in_code() -> str:
    return generate_code(CHECK_IN_CODE_ALPHABET, CHECK_IN_CODE_LENGTH)


class Appointment(IdempotentRow, table=True):
    """The migration adds two exclusion constraints against overlaps, and a NOTIFY trigger."""

    __table_args__ = (
        CheckConstraint('start < "end"', name="start_before_end"),
        Index(None, "clinic_id", "start", "id"),
        Index(None, "professional_id", "start"),
        Index(None, "patient_id", "start"),
        Index("ix_appointment_scheduled", "start", postgresql_where=text("status = 'scheduled'")),
    )

    patient_id: UUID = Field(foreign_key="patient.id")
    professional_id: UUID = Field(foreign_key="professional.id")
    service_id: UUID = Field(foreign_key="service.id")
    # The service's name at the time of booking.
    service: str
    start: datetime
    end: datetime
    status: AppointmentStatus = Field(
        default=AppointmentStatus.SCHEDULED, sa_type=create_enum_type(AppointmentStatus)
    )
    check_in_code: str = Field(default_factory=generate_check_in_code)
    notes: str = ""
    confirmed_at: datetime | None = None
    checked_in_at: datetime | None = None
    in_room_at: datetime | None = None
    finished_at: datetime | None = None
    cancelled_by: UUID | None = Field(default=None, foreign_key="user_account.id")
    cancel_reason: str | None = None


class ScheduleBlock(IdempotentRow, table=True):
    __tablename__ = "schedule_block"
    __table_args__ = (
        CheckConstraint('start < "end"', name="start_before_end"),
        Index(None, "clinic_id", "end"),
    )

    # None blocks the whole clinic.
    professional_id: UUID | None = Field(foreign_key="professional.id")
    start: datetime
    end: datetime
    reason: str
