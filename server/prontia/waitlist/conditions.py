"""SQL conditions for the derived states of entries and offers."""

from typing import Any

from sqlalchemy.orm import aliased
from sqlmodel import and_, col, or_, select
from sqlmodel.sql.expression import Select

from prontia.clinics.models import Professional, Service
from prontia.patients.models import Patient
from prontia.queries import NOW
from prontia.scheduling.models import Appointment, AppointmentStatus, ScheduleBlock
from prontia.scheduling.schedule import IS_APPOINTMENT_ACTIVE, MAX_APPOINTMENT_DURATION
from prontia.waitlist.models import OfferStatus, SlotOffer, WaitlistEntry

ReplacedAppointment = aliased(Appointment, name="replaced_appointment")

_HAS_BOOKED_SINCE_JOINING = (
    select(Appointment.id)
    .where(
        Appointment.patient_id == WaitlistEntry.patient_id,
        Appointment.service_id == WaitlistEntry.service_id,
        Appointment.created_at >= WaitlistEntry.created_at,
    )
    .exists()
)

_IS_TIME_BOOKED = (
    select(Appointment.id)
    .where(
        Appointment.professional_id == WaitlistEntry.professional_id,
        Appointment.start > SlotOffer.start - MAX_APPOINTMENT_DURATION,
        Appointment.start < SlotOffer.end,
        Appointment.end > SlotOffer.start,
        col(Appointment.id).is_distinct_from(WaitlistEntry.appointment_id),
        IS_APPOINTMENT_ACTIVE,
    )
    .exists()
)

_IS_TIME_BLOCKED = (
    select(ScheduleBlock.id)
    .where(
        ScheduleBlock.clinic_id == SlotOffer.clinic_id,
        or_(
            ScheduleBlock.professional_id == WaitlistEntry.professional_id,
            col(ScheduleBlock.professional_id).is_(None),
        ),
        ScheduleBlock.start < SlotOffer.end,
        ScheduleBlock.end > SlotOffer.start,
    )
    .exists()
)

# The conditions below need the joins of `join_entry_details`.
IS_ENTRY_OPEN = and_(
    col(WaitlistEntry.closed_at).is_(None),
    col(WaitlistEntry.expires_at) > NOW,
    col(Patient.archived_at).is_(None),
    Professional.active,
    Service.active,
    or_(
        ReplacedAppointment.status == AppointmentStatus.SCHEDULED,
        col(WaitlistEntry.appointment_id).is_(None) & ~_HAS_BOOKED_SINCE_JOINING,
    ),
)

IS_OFFER_RELEVANT = and_(
    IS_ENTRY_OPEN,
    col(SlotOffer.start) > NOW,
    or_(col(WaitlistEntry.appointment_id).is_(None), SlotOffer.start < ReplacedAppointment.start),
)

IS_OFFER_AVAILABLE = and_(
    SlotOffer.status == OfferStatus.OPEN, IS_OFFER_RELEVANT, ~_IS_TIME_BOOKED, ~_IS_TIME_BLOCKED
)

# The fields of BookingSubject, except its id.
SUBJECT_COLUMNS: tuple[Any, ...] = (
    col(WaitlistEntry.patient_id),
    col(Patient.name).label("patient_name"),
    col(WaitlistEntry.professional_id),
    col(Professional.name).label("professional_name"),
    col(WaitlistEntry.service_id),
    col(Service.name).label("service"),
)


def join_entry_details(statement: Select[Any]) -> Select[Any]:
    return (
        statement.join(Patient, col(Patient.id) == WaitlistEntry.patient_id)
        .join(Professional, col(Professional.id) == WaitlistEntry.professional_id)
        .join(Service, col(Service.id) == WaitlistEntry.service_id)
        .outerjoin(ReplacedAppointment, col(ReplacedAppointment.id) == WaitlistEntry.appointment_id)
    )
