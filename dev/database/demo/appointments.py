from collections.abc import Iterator
from datetime import date, timedelta
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from dev.database.demo.patients import FEATURED_NAMES
from prontia.clinics.schemas import ProfessionalRead, ServiceRead
from prontia.clock import get_day_start, get_instant
from prontia.patients.models import Patient
from prontia.scheduling.intervals import Interval
from prontia.scheduling.models import Appointment, AppointmentStatus

HISTORY_DAYS = 210
FUTURE_DAYS = 21
# Ana Ribeiro, the test login, has an appointment on these days from today and on no other.
TEST_PATIENT_DAY_OFFSETS = {-182, -63, -35, -7, 0, 7}
CHECK_IN_LEAD = timedelta(minutes=30)
GAP = timedelta(minutes=30)


class Booking(NamedTuple):
    professional: ProfessionalRead
    service: ServiceRead
    interval: Interval


async def load_appointments(session: AsyncSession, demo: DemoClinic) -> None:
    for day_offset in range(-HISTORY_DAYS, FUTURE_DAYS + 1):
        local_date = demo.today + timedelta(days=day_offset)
        occupancy = 0.8 if day_offset <= 0 else 0.45 - day_offset / 60
        bookings = list(_generate_bookings(demo, local_date, occupancy))
        # The featured patients come first, so they get the bookings nearest to now.
        bookings.sort(key=lambda booking: abs(booking.interval.start - demo.now))
        patients = _choose_patients(demo, local_date, len(bookings))
        if day_offset in TEST_PATIENT_DAY_OFFSETS:
            patients[_find_test_patient_index(demo, bookings)] = demo.patients_by_name[
                "Ana Ribeiro"
            ]
        for booking, patient in zip(bookings, patients, strict=True):
            demo.appointments.append(_build_appointment(demo, booking, patient))
    demo.appointments.sort(key=lambda appointment: appointment.start)
    session.add_all(demo.appointments)


def _generate_bookings(demo: DemoClinic, local_date: date, occupancy: float) -> Iterator[Booking]:
    for professional in demo.professionals:
        services = [service for service in demo.services if service.id in professional.service_ids]
        for hours in professional.working_hours:
            if hours.weekday != local_date.isoweekday():
                continue
            start = get_instant(local_date, hours.start, demo.timezone)
            closing = get_instant(local_date, hours.end, demo.timezone)
            while start < closing:
                service = demo.random.choice(services)
                end = start + timedelta(minutes=service.duration_minutes)
                is_near_now = abs(start - demo.now) < timedelta(hours=1)
                if is_near_now or (end <= closing and demo.random.random() < occupancy):
                    yield Booking(professional, service, Interval(start, end))
                    start = end
                else:
                    start += GAP


def _choose_patients(demo: DemoClinic, local_date: date, count: int) -> list[Patient]:
    """Return distinct patients, so that nobody's appointments overlap."""
    day_start = get_day_start(local_date, demo.timezone)
    _test_patient, *patients = demo.patients_by_name.values()
    registered = [patient for patient in patients if patient.created_at < day_start]
    return registered[:count] if local_date == demo.today else demo.random.sample(registered, count)


def _find_test_patient_index(demo: DemoClinic, bookings: list[Booking]) -> int:
    """Prefer the first professional's nearest booking that can still be checked in."""

    def rank_booking(index: int) -> tuple[bool, bool]:
        booking = bookings[index]
        is_upcoming = booking.interval.start > demo.now + CHECK_IN_LEAD
        return is_upcoming, booking.professional is demo.professionals[0]

    return max(range(len(bookings)), key=rank_booking)


def _build_appointment(demo: DemoClinic, booking: Booking, patient: Patient) -> Appointment:
    start, end = booking.interval
    appointment = Appointment(
        clinic_id=demo.clinic.id,
        created_at=min(start, demo.now) - timedelta(days=demo.random.randint(2, 14)),
        patient_id=patient.id,
        professional_id=booking.professional.id,
        service_id=booking.service.id,
        service=booking.service.name,
        start=start,
        end=end,
        status=_choose_status(demo, booking.interval, patient),
    )
    wait = timedelta(minutes=demo.random.randint(3, 14))
    match appointment.status:
        case AppointmentStatus.FINISHED:
            appointment.checked_in_at, appointment.in_room_at = start - wait, start
            appointment.finished_at = end
        case AppointmentStatus.IN_ROOM:
            appointment.checked_in_at, appointment.in_room_at = start - wait, start
        case AppointmentStatus.CHECKED_IN:
            appointment.checked_in_at = demo.now - wait
        case AppointmentStatus.SCHEDULED if patient.name not in FEATURED_NAMES:
            appointment.confirmed_at = demo.random.choice([None, demo.now - timedelta(hours=5)])
    return appointment


def _choose_status(demo: DemoClinic, interval: Interval, patient: Patient) -> AppointmentStatus:
    if interval.start > demo.now + CHECK_IN_LEAD:
        return AppointmentStatus.SCHEDULED
    if interval.start > demo.now:
        return AppointmentStatus.CHECKED_IN
    if interval.end > demo.now:
        return AppointmentStatus.IN_ROOM
    if patient.name in FEATURED_NAMES:
        return AppointmentStatus.FINISHED
    outcomes = [AppointmentStatus.FINISHED, AppointmentStatus.NO_SHOW, AppointmentStatus.CANCELLED]
    return demo.random.choices(outcomes, weights=[90, 6, 4])[0]
