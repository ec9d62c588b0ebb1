from collections.abc import Iterator
from datetime import date, time, timedelta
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
TEST_PATIENT_NAME = FEATURED_NAMES[0]
# The test patient has an appointment on these days from today and on no other.
TEST_PATIENT_DAY_OFFSETS = {-182, -63, -35, -7, 0, 7}
CHECK_IN_LEAD = timedelta(minutes=30)
GAP = timedelta(minutes=30)
FULLY_BOOKED_PERIOD = timedelta(minutes=90)
WALK_IN_PERIOD = timedelta(hours=1)
# A booking is cut short here, so that a load just before midnight still has upcoming ones.
LAST_START_TIME = time(23, 55)


class Booking(NamedTuple):
    professional: ProfessionalRead
    service: ServiceRead
    interval: Interval


async def load_appointments(session: AsyncSession, demo: DemoClinic) -> None:
    for day_offset in range(-HISTORY_DAYS, FUTURE_DAYS + 1):
        local_date = demo.today + timedelta(days=day_offset)
        occupancy = 0.8 if day_offset <= 0 else 0.45 - day_offset / 60
        bookings = [
            booking
            for booking in _generate_bookings(demo, local_date, occupancy)
            if not _is_reserved_for_walk_in(demo, booking)
        ]
        # The featured patients come first, so they get the bookings nearest to now.
        bookings.sort(key=lambda booking: abs(booking.interval.start - demo.now))
        patients = _choose_patients(demo, local_date, len(bookings))
        if day_offset in TEST_PATIENT_DAY_OFFSETS:
            test_patient = demo.patients_by_name[TEST_PATIENT_NAME]
            patients[_find_test_patient_index(demo, bookings)] = test_patient
        for booking, patient in zip(bookings, patients, strict=True):
            demo.appointments.append(_build_appointment(demo, booking, patient))
    demo.appointments.sort(key=lambda appointment: appointment.start)
    session.add_all(demo.appointments)


def find_nearest_appointment(demo: DemoClinic, patient_name: str, days_ago: int) -> Appointment:
    patient_id = demo.patients_by_name[patient_name].id
    target = demo.now - timedelta(days=days_ago)
    return min(
        (appointment for appointment in demo.appointments if appointment.patient_id == patient_id),
        key=lambda appointment: abs(appointment.start - target),
    )


def list_routine_appointments(demo: DemoClinic) -> list[Appointment]:
    """Return the finished appointments of the patients who are not featured."""
    featured_ids = {demo.patients_by_name[name].id for name in FEATURED_NAMES}
    return [
        appointment
        for appointment in demo.appointments
        if appointment.status is AppointmentStatus.FINISHED
        and appointment.patient_id not in featured_ids
    ]


def _generate_bookings(demo: DemoClinic, local_date: date, occupancy: float) -> Iterator[Booking]:
    last_start = get_instant(local_date, LAST_START_TIME, demo.timezone)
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
                if start < last_start:
                    end = min(end, last_start)
                is_near_now = abs(start - demo.now) < FULLY_BOOKED_PERIOD
                if is_near_now or (end <= closing and demo.random.random() < occupancy):
                    yield Booking(professional, service, Interval(start, end))
                    start = end
                else:
                    start += GAP


def _is_reserved_for_walk_in(demo: DemoClinic, booking: Booking) -> bool:
    """A walk-in cannot overlap an appointment, so a third professional is free from now."""
    period = Interval(demo.now, demo.now + WALK_IN_PERIOD)
    return booking.interval.overlaps(period) and booking.professional in demo.professionals[2:]


def _choose_patients(demo: DemoClinic, local_date: date, count: int) -> list[Patient]:
    """Return distinct patients, so that nobody's appointments overlap."""
    day_start = get_day_start(local_date, demo.timezone)
    _test_patient, *patients = demo.patients_by_name.values()
    registered = [patient for patient in patients if patient.created_at < day_start]
    return registered[:count] if local_date == demo.today else demo.random.sample(registered, count)


def _find_test_patient_index(demo: DemoClinic, bookings: list[Booking]) -> int:
    """Prefer the first professional's nearest booking that can still be checked in."""
    last_start = get_instant(demo.today, LAST_START_TIME, demo.timezone)
    earliest_start = min(demo.now + CHECK_IN_LEAD, last_start)

    def rank_booking(index: int) -> tuple[bool, bool]:
        professional, _service, (start, _end) = bookings[index]
        is_upcoming = start >= earliest_start
        return is_upcoming, professional is demo.professionals[0]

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
    if patient.name == TEST_PATIENT_NAME and interval.end > demo.now:
        return AppointmentStatus.SCHEDULED
    if interval.start > demo.now:
        return AppointmentStatus.CHECKED_IN
    if interval.end > demo.now:
        return AppointmentStatus.IN_ROOM
    if patient.name in FEATURED_NAMES:
        return AppointmentStatus.FINISHED
    outcomes = [AppointmentStatus.FINISHED, AppointmentStatus.NO_SHOW, AppointmentStatus.CANCELLED]
    return demo.random.choices(outcomes, weights=[90, 6, 4])[0]
