"""Returns that staff ask for when an appointment finishes."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import Row, bindparam, func
from sqlalchemy.orm import aliased
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.clinics.models import Professional
from prontia.clock import get_day_start, get_local_date, get_today
from prontia.pagination import SortKey, fetch_page
from prontia.patients.models import Patient
from prontia.queries import bind_any_id, build_scope_condition, lock_row
from prontia.scheduling.errors import AppointmentStatusError
from prontia.scheduling.models import Appointment, AppointmentStatus
from prontia.scheduling.schedule import IS_APPOINTMENT_ACTIVE
from prontia.schemas import CalendarDate, Page
from prontia.scope import ClinicScope
from prontia.waitlist.models import Recall
from prontia.waitlist.schemas import RecallQuery, RecallRead

# An appointment up to this long before the due date still counts as the return.
EARLY_RETURN_MARGIN = timedelta(days=30)

_SORT_KEY = SortKey(Recall, "due_date", CalendarDate)
_FinishedAppointment = aliased(Appointment, name="finished_appointment")

_RETURNS = select(Appointment.id).where(
    Appointment.patient_id == Recall.patient_id, Appointment.start >= Recall.earliest_return_start
)
_RECALLS: Select[Any] = (
    Select(
        col(Recall.id),
        col(Recall.due_date),
        col(Recall.patient_id),
        col(Patient.name).label("patient_name"),
        col(Patient.phone).label("patient_phone"),
        col(_FinishedAppointment.professional_id),
        col(Professional.name).label("professional_name"),
        col(_FinishedAppointment.service_id),
        col(_FinishedAppointment.service),
    )
    .join_from(Recall, Patient)
    .join(_FinishedAppointment, col(_FinishedAppointment.id) == Recall.appointment_id)
    .join(Professional, col(Professional.id) == _FinishedAppointment.professional_id)
)
_IS_OPEN = col(Patient.archived_at).is_(None) & ~_RETURNS.where(IS_APPOINTMENT_ACTIVE).exists()
_IS_DUE = _IS_OPEN & (col(Recall.due_date) <= bindparam("today"))
_PATIENTS_DUE_RECALLS = _RECALLS.where(_IS_DUE, Recall.patient_id == bind_any_id("patient_ids"))
_DUE_RECALL_COUNT = (
    select(func.count())
    .join_from(Recall, Patient)
    .where(_IS_DUE, Recall.clinic_id == bindparam("clinic_id"))
)


async def set_recall(
    session: AsyncSession, scope: ClinicScope, appointment_id: UUID, month_count: int
) -> RecallRead:
    appointment = await lock_row(session, scope, Appointment, appointment_id)
    if appointment.status is not AppointmentStatus.FINISHED:
        raise AppointmentStatusError(status=appointment.status)
    due_date = get_local_date(appointment.start, scope.timezone) + relativedelta(months=month_count)
    margin_start = get_day_start(due_date - EARLY_RETURN_MARGIN, scope.timezone)
    await session.exec(delete(Recall).where(col(Recall.appointment_id) == appointment.id))
    recall = Recall(
        clinic_id=scope.clinic_id,
        appointment_id=appointment.id,
        patient_id=appointment.patient_id,
        due_date=due_date,
        earliest_return_start=max(margin_start, appointment.end),
    )
    session.add(recall)
    row = (await session.exec(_RECALLS.where(Recall.id == recall.id))).one()
    return _build_recall_read(row, get_today(scope.timezone))


async def delete_recall(session: AsyncSession, scope: ClinicScope, recall_id: UUID) -> None:
    await session.delete(await lock_row(session, scope, Recall, recall_id))


async def list_recalls(
    session: AsyncSession, scope: ClinicScope, query: RecallQuery
) -> Page[RecallRead]:
    statement = _RECALLS.where(build_scope_condition(scope, Recall), _IS_OPEN)
    if query.appointment_id is not None:
        statement = statement.where(Recall.appointment_id == query.appointment_id)
    page = await fetch_page(session, statement, _SORT_KEY, query)
    today = get_today(scope.timezone)
    items = [_build_recall_read(row, today) for row in page.rows]
    return Page(items=items, next_cursor=page.next_cursor)


async def list_due_recalls(
    session: AsyncSession, patient_ids: list[UUID], today: date
) -> list[RecallRead]:
    params = {"patient_ids": patient_ids, "today": today}
    rows = await session.exec(_PATIENTS_DUE_RECALLS, params=params)
    return [_build_recall_read(row, today) for row in rows]


async def count_due_recalls(session: AsyncSession, scope: ClinicScope) -> int:
    params = {"clinic_id": scope.clinic_id, "today": get_today(scope.timezone)}
    return (await session.exec(_DUE_RECALL_COUNT, params=params)).one()


async def delete_fulfilled_recalls(session: AsyncSession) -> None:
    """Keep the open list's cost independent of history. A cancelled return reopens its recall."""
    has_returned = _RETURNS.where(Appointment.status == AppointmentStatus.FINISHED).exists()
    await session.exec(delete(Recall).where(has_returned))


def _build_recall_read(row: Row[Any], today: date) -> RecallRead:
    return RecallRead(**row._asdict(), is_due=row.due_date <= today)
