from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from prontia.geo import EARTH_RADIUS_M
from prontia.schemas import ApiModel, CreateRequest, Instant, Latitude, Longitude, ShortText
from prontia.timeclock.models import ClockKind, RejectionReason
from prontia.timeclock.shifts import ShiftFlag


class ClockEntryCreate(CreateRequest):
    kind: ClockKind
    lat: Latitude
    lng: Longitude
    accuracy_m: float = Field(ge=0, le=EARTH_RADIUS_M)


class ClockCorrectionCreate(CreateRequest):
    user_id: UUID
    kind: ClockKind
    at: Instant
    reason: ShortText


class ClockEntryVoidRequest(ApiModel):
    reason: ShortText


class ClockEntryRead(ApiModel):
    id: UUID
    clinic_id: UUID
    user_id: UUID
    kind: ClockKind
    at: datetime
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    distance_m: float | None
    accepted: bool
    rejection_reason: RejectionReason | None
    is_counted: bool = Field(description="Accepted and not voided. A manager can void the entry.")
    added_by_name: str | None
    add_reason: str | None
    voided_at: datetime | None
    voided_by_name: str | None
    void_reason: str | None


class ClockAreaRead(ApiModel):
    lat: float
    lng: float
    radius_m: int
    max_accuracy_m: int


class ClockStatusRead(ApiModel):
    next_kind: ClockKind
    last_counted_at: datetime | None
    is_clock_out_overdue: bool
    completed_minutes: int = Field(description="Of the shifts that started today and have ended.")
    area: ClockAreaRead
    entries: list[ClockEntryRead] = Field(description="The first page of GET /clock.")


class TimesheetQuery(ApiModel):
    month: str = Field(pattern=r"^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$", description="YYYY-MM")

    @property
    def first_date(self) -> date:
        return date.fromisoformat(f"{self.month}-01")


class ShiftRead(ApiModel):
    start: datetime | None
    end: datetime | None
    worked_minutes: int
    flag: ShiftFlag | None
    last_entry_id: UUID


class TimesheetDay(ApiModel):
    date: date
    worked_minutes: int
    shifts: list[ShiftRead]
    entries: list[ClockEntryRead]


class TimesheetSummary(ApiModel):
    user_id: UUID
    user_name: str
    worked_minutes: int
    worked_day_count: int
    flagged_shift_count: int
    rejected_entry_count: int


class TimesheetRead(TimesheetSummary):
    days: list[TimesheetDay]
    can_correct: bool
