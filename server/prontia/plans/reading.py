"""Plans as the API returns them, with a fixed number of queries for any number of plans."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.billing.reading import list_plan_titles
from prontia.billing.schemas import TitleRead
from prontia.clinics.models import Professional
from prontia.documents.access import IS_NOT_WITHDRAWN
from prontia.documents.models import Document, DocumentStatus
from prontia.errors import NotFoundError
from prontia.pagination import SortKey, fetch_page
from prontia.patients.age import is_minor_login
from prontia.patients.models import Patient
from prontia.plans import rules
from prontia.plans.models import PlanItem, PlanStatus, TreatmentPlan
from prontia.plans.schemas import PlanItemRead, PlanQuery, PlanRead
from prontia.queries import bind_any_id, build_scope_condition
from prontia.schemas import Instant, Page
from prontia.scope import ClinicScope

_SORT_KEY = SortKey(TreatmentPlan, "created_at", Instant)

_PROJECTION: Select[Any] = (
    Select(
        col(TreatmentPlan.id),
        col(TreatmentPlan.appointment_id),
        col(TreatmentPlan.patient_id),
        col(Patient.name).label("patient_name"),
        col(Professional.name).label("professional_name"),
        col(TreatmentPlan.title),
        col(TreatmentPlan.status),
        col(TreatmentPlan.total),
        col(TreatmentPlan.quote_document_id),
        col(Document.id).label("contract_document_id"),
        col(Document.status).label("contract_status"),
        col(TreatmentPlan.created_at),
        col(TreatmentPlan.quoted_at),
        col(TreatmentPlan.approved_at),
        col(TreatmentPlan.declined_at),
    )
    .join_from(TreatmentPlan, Patient)
    .join_from(TreatmentPlan, Professional)
)
_IS_CONTRACT = (col(Document.id) == TreatmentPlan.contract_document_id) & IS_NOT_WITHDRAWN
_IS_RELEASED_CONTRACT = _IS_CONTRACT & (col(Document.status) != DocumentStatus.DRAFT)
_IS_PROPOSED = col(TreatmentPlan.status) == PlanStatus.PROPOSED
_WAS_APPROVED = col(TreatmentPlan.approved_at).is_not(None)

_STAFF_PLANS = _PROJECTION.outerjoin(Document, _IS_CONTRACT)
_PATIENT_PLANS = _PROJECTION.outerjoin(Document, _IS_RELEASED_CONTRACT).where(
    _IS_PROPOSED | _WAS_APPROVED
)
_ITEMS: Select[Any] = (
    Select(
        col(PlanItem.id),
        col(PlanItem.plan_id),
        col(PlanItem.procedure),
        col(PlanItem.teeth),
        col(PlanItem.description),
        col(PlanItem.qty),
        col(PlanItem.unit_price),
        (col(PlanItem.unit_price) * col(PlanItem.qty)).label("subtotal"),
        col(PlanItem.completed_at),
    )
    .where(PlanItem.plan_id == bind_any_id("plan_ids"))
    .order_by(col(PlanItem.position))
)


async def get_plan(session: AsyncSession, scope: ClinicScope, plan_id: UUID) -> PlanRead:
    rows = (await session.exec(_select_plans(scope).where(TreatmentPlan.id == plan_id))).all()
    if not rows:
        raise NotFoundError(entity=TreatmentPlan.__name__)
    [plan] = await _load_plan_reads(session, scope, rows)
    return plan


async def list_plans(session: AsyncSession, scope: ClinicScope, query: PlanQuery) -> Page[PlanRead]:
    statement = _select_plans(scope)
    if query.patient_id is not None:
        statement = statement.where(TreatmentPlan.patient_id == query.patient_id)
    if query.status is not None:
        statement = statement.where(TreatmentPlan.status == query.status)
    if query.is_active:
        statement = statement.where(col(TreatmentPlan.status).in_(rules.ACTIVE_STATUSES))
    page = await fetch_page(session, statement, _SORT_KEY, query, descending=True)
    items = await _load_plan_reads(session, scope, page.rows)
    return Page(items=items, next_cursor=page.next_cursor)


def _select_plans(scope: ClinicScope) -> Select[Any]:
    statement = _STAFF_PLANS if scope.is_staff else _PATIENT_PLANS
    return statement.where(build_scope_condition(scope, TreatmentPlan))


async def _load_plan_reads(
    session: AsyncSession, scope: ClinicScope, rows: Sequence[Row[Any]]
) -> list[PlanRead]:
    if not rows:
        return []
    plan_ids = [row.id for row in rows]
    items = defaultdict(list)
    for item in await session.exec(_ITEMS, params={"plan_ids": plan_ids}):
        items[item.plan_id].append(PlanItemRead(**item._asdict()))
    titles = defaultdict(list)
    for title in await list_plan_titles(session, scope, *plan_ids):
        titles[title.plan_id].append(title)
    is_minor = await is_minor_login(session, scope)
    return [
        _build_plan_read(scope, row, items[row.id], titles[row.id], is_minor=is_minor)
        for row in rows
    ]


def _build_plan_read(
    scope: ClinicScope,
    row: Row[Any],
    items: list[PlanItemRead],
    titles: list[TitleRead],
    *,
    is_minor: bool,
) -> PlanRead:
    is_staff = scope.is_staff
    is_accepted = row.status in rules.ACCEPTED_STATUSES
    return PlanRead(
        **row._asdict(),
        items=items,
        completed_item_count=sum(item.completed_at is not None for item in items),
        titles=titles,
        can_edit=is_staff and row.status in rules.EDITABLE_STATUSES,
        can_quote=is_staff and row.status is PlanStatus.DRAFT and bool(items),
        can_approve=row.status is PlanStatus.PROPOSED and not is_minor,
        can_complete_items=is_staff and row.status in rules.ACTIVE_STATUSES,
        can_issue_contract=is_staff and is_accepted,
        can_bill=is_staff and is_accepted and row.total > 0 and not titles,
        can_cancel=is_staff and row.status in rules.CANCELLABLE_STATUSES,
    )
