"""Titles as the API returns them: one query for the titles, and one for their payments."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.accounts.models import User
from prontia.billing.models import Payment, Title, TitleStatus
from prontia.billing.pix import build_pix_payload
from prontia.billing.rules import build_status_condition, derive_status
from prontia.billing.schemas import PaymentRead, SortPosition, TitleQuery, TitleRead
from prontia.clinics.models import PixAccount
from prontia.clock import get_today
from prontia.errors import NotFoundError
from prontia.pagination import SortKey, fetch_page
from prontia.patients.models import Patient
from prontia.queries import bind_any_id, build_scope_condition
from prontia.schemas import Page
from prontia.scope import ClinicScope

_SORT_KEY = SortKey(Title, "sort_position", SortPosition)

_TITLES: Select[Any] = (
    Select(
        col(Title.id),
        col(Title.clinic_id),
        col(Title.patient_id),
        col(Patient.name).label("patient_name"),
        col(Title.plan_id),
        col(Title.installment_number),
        col(Title.installment_count),
        col(Title.description),
        col(Title.amount),
        col(Title.balance),
        col(Title.due_date),
        col(Title.status).label("stored_status"),
        col(Title.slip_line),
        col(Title.slip_cleared_at),
        col(Title.paid_at),
        col(Title.sort_position),
        col(PixAccount.key).label("pix_key"),
        col(PixAccount.merchant_name),
        col(PixAccount.merchant_city),
    )
    .join_from(Title, Patient)
    .outerjoin(PixAccount, col(PixAccount.clinic_id) == Title.clinic_id)
)
_PAYMENTS: Select[Any] = (
    Select(
        col(Payment.id),
        col(Payment.title_id),
        col(Payment.amount),
        col(Payment.interest_amount),
        col(Payment.payment_method),
        col(Payment.paid_at),
        col(User.display_name).label("received_by_name"),
        col(Payment.reversed_at),
        col(Payment.reversal_reason).label("stored_reason"),
    )
    .join_from(Payment, User, col(User.id) == Payment.received_by)
    .where(Payment.title_id == bind_any_id("title_ids"))
    .order_by(col(Payment.paid_at), col(Payment.created_at))
)


async def get_title(session: AsyncSession, scope: ClinicScope, title_id: UUID) -> TitleRead:
    rows = (await session.exec(_select_titles(scope).where(Title.id == title_id))).all()
    if not rows:
        raise NotFoundError(entity="Title")
    [title] = await _load_title_reads(session, scope, rows)
    return title


async def list_titles(
    session: AsyncSession, scope: ClinicScope, query: TitleQuery
) -> Page[TitleRead]:
    statement = _select_titles(scope)
    if query.patient_id is not None:
        statement = statement.where(Title.patient_id == query.patient_id)
    if query.status is not None:
        statement = statement.where(build_status_condition(query.status, get_today(scope.timezone)))
    page = await fetch_page(session, statement, _SORT_KEY, query)
    items = await _load_title_reads(session, scope, page.rows)
    return Page(items=items, next_cursor=page.next_cursor)


async def list_plan_titles(
    session: AsyncSession, scope: ClinicScope, *plan_ids: UUID
) -> list[TitleRead]:
    """Return the plans' uncancelled titles, by due date."""
    statement = (
        _select_titles(scope)
        .where(Title.plan_id == bind_any_id("plan_ids"), Title.status != TitleStatus.CANCELLED)
        .order_by(col(Title.due_date))
    )
    rows = (await session.exec(statement, params={"plan_ids": plan_ids})).all()
    return await _load_title_reads(session, scope, rows)


def _select_titles(scope: ClinicScope) -> Select[Any]:
    return _TITLES.where(build_scope_condition(scope, Title))


async def _load_title_reads(
    session: AsyncSession, scope: ClinicScope, rows: Sequence[Row[Any]]
) -> list[TitleRead]:
    if not rows:
        return []
    payments: dict[UUID, list[PaymentRead]] = defaultdict(list)
    title_ids = [row.id for row in rows]
    for payment_row in await session.exec(_PAYMENTS, params={"title_ids": title_ids}):
        payments[payment_row.title_id].append(_build_payment_read(scope, payment_row))
    return [_build_title_read(scope, row, payments[row.id]) for row in rows]


def _build_title_read(scope: ClinicScope, row: Row[Any], payments: list[PaymentRead]) -> TitleRead:
    today = get_today(scope.timezone)
    status = derive_status(row.stored_status, row.due_date, today)
    is_outstanding = row.stored_status is TitleStatus.OPEN
    can_change = scope.is_staff and is_outstanding
    return TitleRead(
        **row._asdict(),
        status=status,
        overdue_day_count=(today - row.due_date).days if status is TitleStatus.OVERDUE else 0,
        pix_payload=_build_title_pix_payload(row) if is_outstanding and row.pix_key else None,
        payments=payments,
        needs_new_slip=is_outstanding and row.slip_cleared_at is not None,
        can_record_payment=can_change,
        can_register_slip=can_change,
        can_cancel=can_change and row.balance == row.amount,
    )


def _build_title_pix_payload(row: Row[Any]) -> str:
    return build_pix_payload(
        key=row.pix_key,
        merchant_name=row.merchant_name,
        merchant_city=row.merchant_city,
        amount=row.balance,
        transaction_id=row.id.hex,
    )


def _build_payment_read(scope: ClinicScope, row: Row[Any]) -> PaymentRead:
    is_effective = row.reversed_at is None
    return PaymentRead(
        **row._asdict(),
        receipt_path=f"/payments/{row.id}/receipt" if is_effective else None,
        can_reverse=scope.is_manager and is_effective,
        reversal_reason=row.stored_reason if scope.is_staff else None,
    )
