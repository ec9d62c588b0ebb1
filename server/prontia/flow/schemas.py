from uuid import UUID

from pydantic import Field

from prontia.scheduling.models import AppointmentStatus
from prontia.scheduling.schemas import AppointmentRead
from prontia.schemas import ApiModel


class StatusChangeRequest(ApiModel):
    status: AppointmentStatus
    expected_status: AppointmentStatus = Field(description="The status that the caller last saw.")


class SocketCredentials(ApiModel):
    access_token: str
    clinic_id: UUID
    membership_id: UUID | None = None


class SocketMessage(ApiModel):
    type: str


class AppointmentChangedMessage(SocketMessage):
    type: str = "appointment_changed"
    appointment: AppointmentRead
