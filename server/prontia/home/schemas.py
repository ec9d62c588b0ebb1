from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from prontia.accounts.models import Relationship
from prontia.scheduling.schemas import AppointmentRead
from prontia.schemas import ApiModel
from prontia.waitlist.schemas import RecallRead, SlotOfferRead


class PendingItem(ApiModel):
    id: UUID
    title: str


class PendingDocument(PendingItem):
    released_at: datetime


class PendingAnamnesis(PendingItem):
    answered_count: int
    question_count: int


class PendingQuote(PendingItem):
    total: Decimal


class PendingTitle(PendingItem):
    balance: Decimal
    due_date: date


class PendingItems(ApiModel, json_schema_serialization_defaults_required=True):
    slot_offers: list[SlotOfferRead] = Field(default_factory=list)
    documents: list[PendingDocument] = Field(default_factory=list)
    anamneses: list[PendingAnamnesis] = Field(default_factory=list)
    quotes: list[PendingQuote] = Field(default_factory=list)
    overdue_titles: list[PendingTitle] = Field(default_factory=list)
    recalls: list[RecallRead] = Field(default_factory=list)


class BookingDefaults(ApiModel):
    professional_id: UUID
    service_id: UUID


class PatientHomeRead(ApiModel):
    next_appointment: AppointmentRead | None
    booking_defaults: BookingDefaults | None
    pending_items: PendingItems


class FamilyAppointment(ApiModel):
    start: datetime
    end: datetime
    service: str
    professional_name: str


class FamilyMemberRead(ApiModel):
    membership_id: UUID
    patient_name: str
    relationship: Relationship | None
    next_appointment: FamilyAppointment | None
    pending_items: PendingItems
