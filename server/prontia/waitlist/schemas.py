from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from prontia.pagination import PageQuery
from prontia.schemas import ApiModel, CreateRequest
from prontia.waitlist.models import DayPeriod, OfferStatus


class WaitlistEntryCreate(CreateRequest):
    professional_id: UUID
    service_id: UUID
    appointment_id: UUID | None = Field(
        default=None, description="Ask for a time earlier than this appointment."
    )
    weekdays: list[Annotated[int, Field(ge=1, le=7)]] = Field(
        default_factory=list, max_length=7, description="ISO weekdays. Empty accepts all."
    )
    periods: list[DayPeriod] = Field(
        default_factory=list, max_length=3, description="Empty accepts all."
    )


class BookingSubject(ApiModel):
    """Who would be seen, by whom and for what."""

    id: UUID
    patient_id: UUID
    patient_name: str
    professional_id: UUID
    professional_name: str
    service_id: UUID
    service: str


class WaitlistEntryRead(BookingSubject):
    appointment_id: UUID | None
    weekdays: list[int]
    periods: list[DayPeriod]
    created_at: datetime


class SlotOfferRead(BookingSubject):
    start: datetime
    end: datetime
    status: OfferStatus
    can_accept: bool
    appointment_id: UUID | None = Field(description="Set once the offer is accepted.")
    replaced_start: datetime | None = Field(
        description="The start of the appointment that accepting moves."
    )


class RecallInput(ApiModel):
    month_count: int = Field(ge=1, le=60)


class RecallQuery(PageQuery):
    appointment_id: UUID | None = None


class RecallRead(BookingSubject):
    patient_phone: str | None
    due_date: date
    is_due: bool
