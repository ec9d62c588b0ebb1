from datetime import date, datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from prontia.clinics.schemas import DurationMinutes
from prontia.errors import InvalidInputError
from prontia.pagination import PageQuery
from prontia.scheduling.models import AppointmentStatus
from prontia.schemas import (
    ApiModel,
    CalendarDate,
    CreateRequest,
    Instant,
    NoteText,
    ShortText,
    StaffOnly,
)


class SlotCriteria(ApiModel):
    professional_id: UUID
    service_id: UUID
    patient_id: UUID | None = Field(
        default=None, description="For staff: omit the times at which this patient is booked."
    )
    appointment_id: UUID | None = Field(
        default=None, description="The appointment being moved, whose time counts as free."
    )


class SlotQuery(SlotCriteria):
    date: CalendarDate


class AvailabilityQuery(SlotCriteria):
    start_date: CalendarDate | None = Field(
        default=None, description="Defaults to the first page of days that has a slot."
    )
    day_count: int = Field(default=5, ge=1, le=31)


class SlotRead(ApiModel):
    start: datetime
    end: datetime


class DayAvailability(ApiModel):
    date: date
    is_working_day: bool
    slots: list[SlotRead]


class AvailabilityRead(ApiModel):
    days: list[DayAvailability]
    previous_start_date: date | None
    next_start_date: date | None


class AppointmentPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class AppointmentQuery(PageQuery):
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    professional_id: UUID | None = None
    patient_id: UUID | None = None
    period: AppointmentPeriod | None = Field(
        default=None, description="'past' is every appointment that is not upcoming, latest first."
    )


class AppointmentCreate(CreateRequest):
    professional_id: UUID
    service_id: UUID
    start: Instant | None = Field(default=None, description="Required unless isWalkIn is set.")
    patient_id: UUID | None = None
    duration_minutes: DurationMinutes | None = Field(default=None, description="Staff only.")
    notes: NoteText = Field(default="", description="Staff only.")
    is_walk_in: bool = Field(default=False, description="Staff only: starts now, checked in.")
    allow_outside_hours: bool = Field(default=False, description="Staff only.")

    @model_validator(mode="after")
    def check_start(self) -> Self:
        if self.start is None and not self.is_walk_in:
            raise InvalidInputError("start", reason="required unless isWalkIn is set")
        return self


class RescheduleRequest(ApiModel):
    start: Instant
    professional_id: UUID | None = None
    duration_minutes: DurationMinutes | None = Field(default=None, description="Staff only.")
    allow_outside_hours: bool = Field(default=False, description="Staff only.")


class CancelRequest(ApiModel):
    reason: ShortText | None = None


class AppointmentRead(ApiModel):
    id: UUID
    clinic_id: UUID
    patient_id: UUID
    patient_name: str
    professional_id: UUID
    professional_name: str
    service_id: UUID
    service: str
    start: datetime
    end: datetime
    status: AppointmentStatus
    confirmed_at: datetime | None
    checked_in_at: datetime | None
    in_room_at: datetime | None
    finished_at: datetime | None
    can_cancel: bool
    can_reschedule: bool
    can_confirm: bool
    can_check_in: bool
    allowed_statuses: list[AppointmentStatus]
    check_in_code: StaffOnly[str] = None
    notes: StaffOnly[str] = None
    cancel_reason: StaffOnly[str] = None
    alerts: StaffOnly[list[str]] = None
    has_pending_anamnesis: StaffOnly[bool] = None


class BlockQuery(ApiModel):
    start_date: CalendarDate
    end_date: CalendarDate


class BlockCreate(CreateRequest):
    professional_id: UUID | None = Field(default=None, description="Null blocks the whole clinic.")
    start: Instant
    end: Instant
    reason: ShortText

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.start >= self.end:
            raise InvalidInputError("end", reason="must be after start")
        return self


class BlockRead(ApiModel):
    id: UUID
    professional_id: UUID | None
    start: datetime
    end: datetime
    reason: str


class CreatedBlockRead(BlockRead):
    affected_appointments: list[AppointmentRead]
