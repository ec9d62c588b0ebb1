"""What a title's stored state means, in Python and in SQL."""

from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, ColumnExpressionArgument, func
from sqlmodel import col

from prontia.billing.models import Payment, Title, TitleStatus

IS_TITLE_OUTSTANDING = col(Title.status) == TitleStatus.OPEN
IS_PAYMENT_EFFECTIVE = col(Payment.reversed_at).is_(None)
RECEIVED_AMOUNT = col(Payment.amount) + col(Payment.interest_amount)


def derive_status(stored_status: TitleStatus, due_date: date, today: date) -> TitleStatus:
    is_overdue = stored_status is TitleStatus.OPEN and due_date < today
    return TitleStatus.OVERDUE if is_overdue else stored_status


def build_status_condition(status: TitleStatus, today: date) -> ColumnElement[bool]:
    """Match the titles for which `derive_status` returns `status`."""
    if status is TitleStatus.OVERDUE:
        return IS_TITLE_OUTSTANDING & (col(Title.due_date) < today)
    if status is TitleStatus.OPEN:
        return IS_TITLE_OUTSTANDING & (col(Title.due_date) >= today)
    return col(Title.status) == status


def build_money_sum(
    amount: ColumnExpressionArgument[Decimal], *conditions: ColumnElement[bool]
) -> ColumnElement[Decimal]:
    """Sum `amount` over the rows that match `conditions`, giving 0.00 for none."""
    return func.coalesce(func.sum(amount).filter(*conditions), Decimal("0.00"))
