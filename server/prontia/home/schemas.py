from uuid import UUID

from prontia.scheduling.schemas import AppointmentRead
from prontia.schemas import ApiModel


class BookingDefaults(ApiModel):
    professional_id: UUID
    service_id: UUID


class PatientHomeRead(ApiModel):
    next_appointment: AppointmentRead | None
    booking_defaults: BookingDefaults | None
