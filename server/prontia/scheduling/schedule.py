"""One professional's working hours and occupied time over a period."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, null, union_all
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.clinics.models import Professional, WorkingHours
from prontia.clinics.schemas import MAX_DURATION_MINUTES
from prontia.clock import get_instant, get_local_date, get_now
from prontia.scheduling.intervals import (
    Interval,
    merge_intervals,
    split_interval,
    subtract_intervals,
)
from prontia.scheduling.models import Appointment, AppointmentStatus, ScheduleBlock

MAX_APPOINTMENT_DURATION = timedelta(minutes=MAX_DURATION_MINUTES)

IS_APPOINTMENT_ACTIVE = (col(Appointment.status) != AppointmentStatus.CANCELLED) & (
    col(Appointment.status) != AppointmentStatus.NO_SHOW
)

_WORKING_HOURS = select(WorkingHours.weekday, col(WorkingHours.start), col(WorkingHours.end)).where(
    WorkingHours.professional_id == bindparam("professional_id")
)
_BLOCKS = select(null(), ScheduleBlock.start, ScheduleBlock.end).where(
    ScheduleBlock.clinic_id == bindparam("clinic_id"),
    or_(
        ScheduleBlock.professional_id == bindparam("professional_id"),
        col(ScheduleBlock.professional_id).is_(None),
    ),
    ScheduleBlock.start < bindparam("period_end"),
    ScheduleBlock.end > bindparam("earliest_start"),
)
_APPOINTMENTS = select(Appointment.professional_id, Appointment.start, Appointment.end).where(
    or_(
        Appointment.professional_id == bindparam("professional_id"),
        Appointment.patient_id == bindparam("patient_id"),
    ),
    Appointment.start > bindparam("earliest_start"),
    Appointment.start < bindparam("period_end"),
    col(Appointment.id).is_distinct_from(bindparam("ignored_appointment_id")),
    IS_APPOINTMENT_ACTIVE,
)
# professional_id is null in the rows of blocks.
_OCCUPIED_TIMES: Select[Any] = Select(union_all(_APPOINTMENTS, _BLOCKS).subquery())


@dataclass(frozen=True)
class Schedule:
    timezone: ZoneInfo
    # ISO weekday, start and end.
    working_hours: Sequence[tuple[int, time, time]]
    blocks: list[Interval]
    appointments: list[Interval]
    # The patient's appointments with other professionals.
    patient_appointments: list[Interval]

    def list_working_intervals(self, local_date: date) -> list[Interval]:
        return merge_intervals(
            Interval(
                get_instant(local_date, start, self.timezone),
                get_instant(local_date, end, self.timezone),
            )
            for weekday, start, end in self.working_hours
            if weekday == local_date.isoweekday()
        )

    def is_working_day(self, local_date: date) -> bool:
        """Return False for a day off, and for a day that is entirely blocked."""
        working_intervals = self.list_working_intervals(local_date)
        return any(subtract_intervals(interval, self.blocks) for interval in working_intervals)

    def is_within_working_hours(self, interval: Interval) -> bool:
        local_date = get_local_date(interval.start, self.timezone)
        return any(hours.contains(interval) for hours in self.list_working_intervals(local_date))

    def list_slots(self, local_date: date, duration: timedelta) -> list[Interval]:
        now = get_now()
        return [
            slot
            for working_interval in self.list_working_intervals(local_date)
            for free in subtract_intervals(working_interval, self.blocks + self.appointments)
            for slot in split_interval(free, duration)
            if slot.start > now and not any(map(slot.overlaps, self.patient_appointments))
        ]


async def load_schedule(
    session: AsyncSession,
    professional: Professional,
    timezone: ZoneInfo,
    period: Interval,
    *,
    patient_id: UUID | None = None,
    ignored_appointment_id: UUID | None = None,
) -> Schedule:
    """`ignored_appointment_id` is an appointment being moved, whose time counts as free."""
    params = {
        "clinic_id": professional.clinic_id,
        "professional_id": professional.id,
        "patient_id": patient_id,
        "ignored_appointment_id": ignored_appointment_id,
        # A lower bound on start keeps the index scan independent of the history's length.
        "earliest_start": period.start - MAX_APPOINTMENT_DURATION,
        "period_end": period.end,
    }
    blocks, appointments, patient_appointments = [], [], []
    for professional_id, start, end in await session.exec(_OCCUPIED_TIMES, params=params):
        if professional_id is None:
            blocks.append(Interval(start, end))
        elif professional_id == professional.id:
            appointments.append(Interval(start, end))
        else:
            patient_appointments.append(Interval(start, end))
    return Schedule(
        timezone=timezone,
        working_hours=(await session.exec(_WORKING_HOURS, params=params)).all(),
        blocks=blocks,
        appointments=appointments,
        patient_appointments=patient_appointments,
    )
