"""Money received and money overdue. A title belongs to the professional of its plan."""

from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import ColumnElement, case, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.billing.models import Payment, Title
from prontia.billing.rules import (
    IS_PAYMENT_EFFECTIVE,
    IS_TITLE_OUTSTANDING,
    RECEIVED_AMOUNT,
    build_money_sum,
)
from prontia.plans.models import TreatmentPlan
from prontia.reports.filters import ReportFilter
from prontia.reports.schemas import OverdueAging


async def sum_received_by_date(
    session: AsyncSession, report_filter: ReportFilter
) -> dict[date, Decimal]:
    statement = (
        select(col(Payment.paid_at), build_money_sum(RECEIVED_AMOUNT))
        .where(
            Payment.clinic_id == report_filter.clinic_id,
            col(Payment.paid_at).between(report_filter.start_date, report_filter.end_date),
            IS_PAYMENT_EFFECTIVE,
        )
        .group_by(col(Payment.paid_at))
    )
    if report_filter.professional_id is not None:
        statement = statement.join(Title).where(_match_title_professional(report_filter))
    return dict((await session.exec(statement)).all())


async def compute_overdue_aging(session: AsyncSession, report_filter: ReportFilter) -> OverdueAging:
    """Return the overdue balances as they were at the end of `report_filter.end_date`."""
    end_date = report_filter.end_date
    due_date, paid_at = col(Title.due_date), col(Title.paid_at)
    balance = _build_past_balance(end_date)
    is_over_30_days = due_date < end_date - timedelta(days=30)
    is_over_60_days = due_date < end_date - timedelta(days=60)
    # The second comparison is implied, but lets PostgreSQL use the partial index.
    was_paid_later = (paid_at > end_date) & (paid_at > due_date)
    statement = select(
        build_money_sum(balance, ~is_over_30_days),
        build_money_sum(balance, is_over_30_days, ~is_over_60_days),
        build_money_sum(balance, is_over_60_days),
    ).where(
        Title.clinic_id == report_filter.clinic_id,
        due_date < end_date,
        IS_TITLE_OUTSTANDING | was_paid_later,
        _match_title_professional(report_filter),
    )
    up_to_30_days, up_to_60_days, over_60_days = (await session.exec(statement)).one()
    return OverdueAging(
        total_amount=up_to_30_days + up_to_60_days + over_60_days,
        up_to_30_days=up_to_30_days,
        up_to_60_days=up_to_60_days,
        over_60_days=over_60_days,
    )


def _build_past_balance(end_date: date) -> ColumnElement[Decimal]:
    later_payments = select(build_money_sum(col(Payment.amount))).where(
        Payment.title_id == Title.id, Payment.paid_at > end_date, IS_PAYMENT_EFFECTIVE
    )
    # Most overdue titles have no payment, and skip the subquery.
    return case(
        (col(Title.balance) == Title.amount, col(Title.balance)),
        else_=col(Title.balance) + later_payments.scalar_subquery(),
    )


def _match_title_professional(report_filter: ReportFilter) -> ColumnElement[bool]:
    if report_filter.professional_id is None:
        return true()
    plan_ids = select(TreatmentPlan.id).where(
        TreatmentPlan.clinic_id == report_filter.clinic_id,
        TreatmentPlan.professional_id == report_filter.professional_id,
    )
    return col(Title.plan_id).in_(plan_ids)
