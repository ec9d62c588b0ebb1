"""Appointments as the API returns them: one projected query, without ORM objects."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.clinics.models import Professional
from prontia.clock import get_day_end, get_day_start, get_today
from prontia.errors import NotFoundError
from prontia.pagination import SortKey, fetch_page
from prontia.patients.models import Patient
from prontia.queries import build_scope_condition
from prontia.scheduling import rules
from prontia.scheduling.models import Appointment, AppointmentStatus
from prontia.scheduling.schemas import AppointmentPeriod, AppointmentQuery, AppointmentRead
from prontia.schemas import Instant, Page
from prontia.scope import ClinicScope

UPCOMING_STATUSES = [
    AppointmentStatus.SCHEDULED,
    AppointmentStatus.CHECKED_IN,
    AppointmentStatus.IN_ROOM,
]

_SORT_KEY = SortKey(Appointment, "start", Instant)

_PATIENT_PROJECTION: Select[Any] = (
    Select(
        col(Appointment.id),
        col(Appointment.clinic_id),
        col(Appointment.patient_id),
        col(Patient.name).label("patient_name"),
        col(Appointment.professional_id),
        col(Professional.name).label("professional_name"),
        col(Appointment.service_id),
        col(Appointment.service),
        col(Appointment.start),
        col(Appointment.end),
        col(Appointment.status),
        col(Appointment.confirmed_at),
        col(Appointment.checked_in_at),
        col(Appointment.in_room_at),
        col(Appointment.finished_at),
    )
    .join_from(Appointment, Patient)
    .join_from(Appointment, Professional)
)
_STAFF_PROJECTION: Any = _PATIENT_PROJECTION.add_columns(
    col(Appointment.check_in_code),
    col(Appointment.notes),
    col(Appointment.cancel_reason),
    col(Patient.alerts),
    col(Patient.has_pending_anamnesis),
)


def select_appointments(scope: ClinicScope) -> Select[Any]:
    """Select the rows that `build_appointment_read` takes."""
    projection: Select[Any] = _STAFF_PROJECTION if scope.is_staff else _PATIENT_PROJECTION
    return projection.where(build_scope_condition(scope, Appointment))


def build_appointment_read(scope: ClinicScope, row: Row[Any]) -> AppointmentRead:
    return _build_from_values(scope, row._asdict())


def build_appointment_reads(scope: ClinicScope, rows: Sequence[Row[Any]]) -> list[AppointmentRead]:
    # Row._asdict would collect the column names again for each row.
    column_names = rows[0]._fields if rows else ()
    return [_build_from_values(scope, dict(zip(column_names, row, strict=True))) for row in rows]


def _build_from_values(scope: ClinicScope, values: dict[str, Any]) -> AppointmentRead:
    status, start = values["status"], values["start"]
    values.update(
        can_cancel=rules.can_cancel(scope, status, start),
        can_reschedule=rules.can_reschedule(scope, status, start),
        can_confirm=rules.can_confirm(status, values["confirmed_at"]),
        can_check_in=rules.can_check_in(scope, status, start),
        allowed_statuses=rules.list_allowed_statuses(scope, status),
    )
    return AppointmentRead.from_row(values)


def build_upcoming_condition(scope: ClinicScope) -> ColumnElement[bool]:
    """Match unfinished appointments from today on, so that a late patient still sees theirs."""
    today_start = get_day_start(get_today(scope.timezone), scope.timezone)
    return (col(Appointment.start) >= today_start) & col(Appointment.status).in_(UPCOMING_STATUSES)


async def get_appointment(
    session: AsyncSession, scope: ClinicScope, appointment_id: UUID
) -> AppointmentRead:
    statement = select_appointments(scope).where(Appointment.id == appointment_id)
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        raise NotFoundError(entity="Appointment")
    return build_appointment_read(scope, row)


async def list_appointments(
    session: AsyncSession, scope: ClinicScope, query: AppointmentQuery
) -> Page[AppointmentRead]:
    statement = select_appointments(scope)
    if query.start_date is not None:
        period_start = get_day_start(query.start_date, scope.timezone)
        statement = statement.where(Appointment.start >= period_start)
    if query.end_date is not None:
        statement = statement.where(Appointment.start < get_day_end(query.end_date, scope.timezone))
    if query.professional_id is not None:
        statement = statement.where(Appointment.professional_id == query.professional_id)
    if query.patient_id is not None:
        statement = statement.where(Appointment.patient_id == query.patient_id)
    is_past = query.period is AppointmentPeriod.PAST
    if query.period is not None:
        is_upcoming = build_upcoming_condition(scope)
        statement = statement.where(~is_upcoming if is_past else is_upcoming)
    page = await fetch_page(session, statement, _SORT_KEY, query, descending=is_past)
    return Page(items=build_appointment_reads(scope, page.rows), next_cursor=page.next_cursor)
