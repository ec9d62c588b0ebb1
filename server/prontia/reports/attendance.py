"""Figures from the agenda: occupancy, no-shows and waiting time."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import time, timedelta
from uuid import UUID

from sqlalchemy import exists, func, type_coerce, types
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.models import Professional, WorkingHours
from prontia.reports.filters import ReportFilter
from prontia.scheduling.intervals import Interval, subtract_intervals
from prontia.scheduling.models import Appointment, AppointmentStatus, ScheduleBlock
from prontia.scheduling.schedule import IS_APPOINTMENT_ACTIVE, Schedule

_DURATION = type_coerce(col(Appointment.end) - col(Appointment.start), types.Interval())
_WAIT = col(Appointment.in_room_at) - col(Appointment.checked_in_at)
_OUTCOME_STATUSES = [
    AppointmentStatus.CHECKED_IN,
    AppointmentStatus.IN_ROOM,
    AppointmentStatus.FINISHED,
    AppointmentStatus.NO_SHOW,
]


@dataclass(frozen=True)
class AttendanceFigures:
    occupancy_rate: float | None
    no_show_rate: float | None
    average_wait_minutes: float | None


async def compute_attendance_figures(
    session: AsyncSession, report_filter: ReportFilter
) -> AttendanceFigures:
    statement = select(
        func.sum(_DURATION).filter(IS_APPOINTMENT_ACTIVE),
        func.count().filter(col(Appointment.status) == AppointmentStatus.NO_SHOW),
        func.count().filter(col(Appointment.status).in_(_OUTCOME_STATUSES)),
        func.avg(_WAIT),
    ).where(
        Appointment.clinic_id == report_filter.clinic_id,
        report_filter.match_instant(col(Appointment.start)),
        report_filter.match_professional(col(Appointment.professional_id)),
    )
    booked_time, no_show_count, outcome_count, average_wait = (await session.exec(statement)).one()
    available_time = await _sum_available_time(session, report_filter)
    return AttendanceFigures(
        occupancy_rate=(booked_time or timedelta()) / available_time if available_time else None,
        no_show_rate=no_show_count / outcome_count if outcome_count else None,
        average_wait_minutes=None if average_wait is None else average_wait / timedelta(minutes=1),
    )


async def _sum_available_time(session: AsyncSession, report_filter: ReportFilter) -> timedelta:
    schedules = await _load_schedules(session, report_filter)
    durations = [
        available.end - available.start
        for local_date in report_filter.list_dates()
        for schedule in schedules
        for working_interval in schedule.list_working_intervals(local_date)
        for available in subtract_intervals(working_interval, schedule.blocks)
    ]
    return sum(durations, timedelta())


async def _load_schedules(session: AsyncSession, report_filter: ReportFilter) -> list[Schedule]:
    """Return the working hours and blocks of each professional, without appointments."""
    block_statement = select(ScheduleBlock).where(
        ScheduleBlock.clinic_id == report_filter.clinic_id,
        ScheduleBlock.start < report_filter.interval.end,
        ScheduleBlock.end > report_filter.interval.start,
    )
    blocks = (await session.exec(block_statement)).all()
    hours_by_professional = await _load_working_hours(session, report_filter)
    return [
        Schedule(
            timezone=report_filter.timezone,
            working_hours=working_hours,
            blocks=[
                Interval(block.start, block.end)
                for block in blocks
                if block.professional_id in (None, professional_id)
            ],
            appointments=[],
            patient_appointments=[],
        )
        for professional_id, working_hours in hours_by_professional.items()
    ]


async def _load_working_hours(
    session: AsyncSession, report_filter: ReportFilter
) -> dict[UUID, list[tuple[int, time, time]]]:
    """A deactivated professional counts only in a period in which they had appointments."""
    has_appointments = exists().where(
        col(Appointment.professional_id) == Professional.id,
        report_filter.match_instant(col(Appointment.start)),
        IS_APPOINTMENT_ACTIVE,
    )
    statement = (
        select(
            Professional.id, WorkingHours.weekday, col(WorkingHours.start), col(WorkingHours.end)
        )
        .join_from(Professional, WorkingHours)
        .where(
            Professional.clinic_id == report_filter.clinic_id,
            report_filter.match_professional(col(Professional.id)),
            col(Professional.active) | has_appointments,
        )
    )
    hours_by_professional = defaultdict(list)
    for professional_id, weekday, start, end in await session.exec(statement):
        hours_by_professional[professional_id].append((weekday, start, end))
    return hours_by_professional
