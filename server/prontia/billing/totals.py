"""What a clinic, or one patient, has outstanding and has paid this month."""

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.billing.models import Payment, Title, TitleStatus
from prontia.billing.rules import (
    IS_PAYMENT_EFFECTIVE,
    IS_TITLE_OUTSTANDING,
    RECEIVED_AMOUNT,
    build_money_sum,
    build_status_condition,
)
from prontia.billing.schemas import TitleFilter, TitleTotalsRead
from prontia.clock import get_today
from prontia.queries import build_scope_condition
from prontia.scope import ClinicScope


async def get_title_totals(
    session: AsyncSession, scope: ClinicScope, query: TitleFilter
) -> TitleTotalsRead:
    today = get_today(scope.timezone)
    is_overdue = build_status_condition(TitleStatus.OVERDUE, today)
    balances = select(
        build_money_sum(col(Title.balance)),
        build_money_sum(col(Title.balance), is_overdue),
        func.count().filter(is_overdue),
    ).where(build_scope_condition(scope, Title), IS_TITLE_OUTSTANDING)
    received = select(build_money_sum(RECEIVED_AMOUNT)).where(
        build_scope_condition(scope, Payment),
        IS_PAYMENT_EFFECTIVE,
        col(Payment.paid_at).between(today.replace(day=1), today),
    )
    if query.patient_id is not None:
        balances = balances.where(Title.patient_id == query.patient_id)
        received = received.where(Payment.patient_id == query.patient_id)
    outstanding_amount, overdue_amount, overdue_count = (await session.exec(balances)).one()
    return TitleTotalsRead(
        outstanding_amount=outstanding_amount,
        open_amount=outstanding_amount - overdue_amount,
        overdue_amount=overdue_amount,
        overdue_count=overdue_count,
        month_received_amount=(await session.exec(received)).one(),
    )
