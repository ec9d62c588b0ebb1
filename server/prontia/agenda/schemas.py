from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from prontia.audit.models import AuditAction
from prontia.clinics.schemas import DurationMinutes
from prontia.scheduling.models import AppointmentStatus
from prontia.scheduling.schemas import SlotRead
from prontia.schemas import ApiModel, CalendarDate, NoteText


class TodayCountsRead(ApiModel):
    pending_signature_count: int
    due_recall_count: int


class SlotSuggestionQuery(ApiModel):
    professional_id: UUID
    date: CalendarDate
    duration_minutes: DurationMinutes
    patient_id: UUID | None = Field(
        default=None, description="Omit the times at which this patient is booked."
    )
    appointment_id: UUID | None = Field(
        default=None, description="The appointment being moved, whose time counts as free."
    )


class SlotSuggestionsRead(ApiModel):
    """`date` is the requested date or, if that has no slot, the next date that has one."""

    date: date
    slots: list[SlotRead]


class AppointmentNotesUpdate(ApiModel):
    notes: NoteText
    expected_notes: NoteText = Field(description="The notes that the author started from.")


class AppointmentEventRead(ApiModel):
    id: UUID
    created_at: datetime
    action: AuditAction
    user_name: str | None = Field(description="Null for a change by a job or a command.")
    previous_status: AppointmentStatus | None = None
    status: AppointmentStatus | None = None
    previous_start: datetime | None = None
    start: datetime | None = None
    professional_name: str | None = None
