"""The audit log, with the names of the patient and the account that each event is about."""

from typing import Any

from sqlalchemy import ColumnElement, any_, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.accounts.administration.reading import select_users
from prontia.accounts.administration.schemas import AccountQuery
from prontia.accounts.models import User
from prontia.audit.models import AuditAction, AuditEntity, AuditEvent
from prontia.clock import get_day_end, get_day_start
from prontia.pagination import PageQuery, RowPage, SortKey, fetch_page
from prontia.patients.models import Patient
from prontia.patients.search import build_search_condition
from prontia.queries import build_scope_condition
from prontia.schemas import CalendarDate, Instant, SearchText
from prontia.scope import ClinicScope

_SORT_KEY = SortKey(AuditEvent, "created_at", Instant)
_PROJECTION: Select[Any] = (
    Select(
        col(AuditEvent.id),
        col(AuditEvent.created_at),
        col(AuditEvent.user_name),
        col(AuditEvent.entity),
        col(AuditEvent.action),
        col(AuditEvent.details),
        col(Patient.name).label("patient_name"),
        col(User.login).label("account_login"),
    )
    .outerjoin(Patient, col(Patient.id) == AuditEvent.patient_id)
    .outerjoin(User, col(User.id) == AuditEvent.entity_id)
)


class AuditQuery(PageQuery):
    query: SearchText = ""
    entity: AuditEntity | None = None
    action: AuditAction | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None


async def search_events(
    session: AsyncSession, scope: ClinicScope, query: AuditQuery
) -> RowPage[Any]:
    """Return the latest events first."""
    statement = _PROJECTION.where(build_scope_condition(scope, AuditEvent))
    if query.query:
        statement = statement.where(_build_person_condition(scope, query.query))
    if query.entity is not None:
        statement = statement.where(AuditEvent.entity == query.entity)
    if query.action is not None:
        statement = statement.where(AuditEvent.action == query.action)
    if query.start_date is not None:
        period_start = get_day_start(query.start_date, scope.timezone)
        statement = statement.where(AuditEvent.created_at >= period_start)
    if query.end_date is not None:
        period_end = get_day_end(query.end_date, scope.timezone)
        statement = statement.where(AuditEvent.created_at < period_end)
    return await fetch_page(session, statement, _SORT_KEY, query, descending=True)


def _build_person_condition(scope: ClinicScope, text: str) -> ColumnElement[bool]:
    """Match the events by or about the people whom `text` finds."""
    users = select_users(scope, AccountQuery(query=text)).with_only_columns(col(User.id))
    patients = select(Patient.id).where(
        build_scope_condition(scope, Patient), build_search_condition(text)
    )
    # Unlike IN (subquery), = ANY(ARRAY(subquery)) can use an index inside an OR.
    user_ids = func.array(users.correlate(None).scalar_subquery())
    patient_ids = func.array(patients.correlate(None).scalar_subquery())
    return (
        (col(AuditEvent.user_id) == any_(user_ids))
        | (col(AuditEvent.entity_id) == any_(user_ids))
        | (col(AuditEvent.patient_id) == any_(patient_ids))
    )
