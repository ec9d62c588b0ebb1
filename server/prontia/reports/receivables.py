"""Money received and money overdue. A title belongs to the professional of its plan."""

from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import ColumnElement, union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.billing.models import Payment, Title
from prontia.billing.rules import (
    IS_PAYMENT_EFFECTIVE,
    IS_TITLE_OUTSTANDING,
    RECEIVED_AMOUNT,
    build_money_sum,
)
from prontia.reports.filters import ReportFilter
from prontia.reports.schemas import OverdueAging


async def sum_received_by_date(
    session: AsyncSession, report_filter: ReportFilter
) -> dict[date, Decimal]:
    statement = (
        select(col(Payment.paid_at), build_money_sum(RECEIVED_AMOUNT))
        .where(
            _build_owner_condition(report_filter, Payment),
            col(Payment.paid_at).between(report_filter.start_date, report_filter.end_date),
            IS_PAYMENT_EFFECTIVE,
        )
        .group_by(col(Payment.paid_at))
    )
    return dict((await session.exec(statement)).all())


async def compute_overdue_aging(session: AsyncSession, report_filter: ReportFilter) -> OverdueAging:
    """What was overdue on the period's last day is what still is, plus what has been paid since."""
    end_date = report_filter.end_date
    current_balances = select(col(Title.due_date), col(Title.balance)).where(
        _build_owner_condition(report_filter, Title), IS_TITLE_OUTSTANDING
    )
    later_payments = select(col(Payment.due_date), col(Payment.amount)).where(
        _build_owner_condition(report_filter, Payment),
        IS_PAYMENT_EFFECTIVE,
        Payment.paid_at > end_date,
        # Implied by the other conditions, but it lets PostgreSQL use the partial index.
        Payment.paid_at > Payment.due_date,
    )
    debts = union_all(current_balances, later_payments).subquery().columns
    is_over_30_days = debts.due_date < end_date - timedelta(days=30)
    is_over_60_days = debts.due_date < end_date - timedelta(days=60)
    statement = select(
        build_money_sum(debts.balance, ~is_over_30_days),
        build_money_sum(debts.balance, is_over_30_days, ~is_over_60_days),
        build_money_sum(debts.balance, is_over_60_days),
    ).where(debts.due_date < end_date)
    up_to_30_days, up_to_60_days, over_60_days = (await session.exec(statement)).one()
    return OverdueAging(
        total_amount=up_to_30_days + up_to_60_days + over_60_days,
        up_to_30_days=up_to_30_days,
        up_to_60_days=up_to_60_days,
        over_60_days=over_60_days,
    )


def _build_owner_condition(
    report_filter: ReportFilter, table: type[Title | Payment]
) -> ColumnElement[bool]:
    is_in_clinic = col(table.clinic_id) == report_filter.clinic_id
    return is_in_clinic & report_filter.match_professional(col(table.professional_id))
