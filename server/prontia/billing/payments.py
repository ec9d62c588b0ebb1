"""Recording and reversing payments. The title's row lock serializes changes of its balance."""

from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.billing.errors import (
    PaymentDateInFutureError,
    PaymentExceedsBalanceError,
    PaymentReversedError,
)
from prontia.billing.models import Payment, Title, TitleStatus
from prontia.billing.rules import IS_PAYMENT_EFFECTIVE
from prontia.billing.schemas import PaymentCreate
from prontia.billing.titles import check_title_is_open
from prontia.clock import get_now, get_today
from prontia.idempotency import find_repeated_row, hash_request
from prontia.queries import lock_row
from prontia.scope import ClinicScope


async def record_payment(
    session: AsyncSession, scope: ClinicScope, title_id: UUID, request: PaymentCreate
) -> None:
    request_hash = hash_request(scope, request, title_id)
    if await find_repeated_row(session, Payment, request, request_hash):
        return
    title = await lock_row(session, scope, Title, title_id)
    check_title_is_open(title)
    if request.amount > title.balance:
        raise PaymentExceedsBalanceError(
            "amount", amount=str(request.amount), balance=str(title.balance)
        )
    today = get_today(scope.timezone)
    paid_at = request.paid_at or today
    if paid_at > today:
        raise PaymentDateInFutureError("paidAt")

    payment = Payment(
        id=request.id or uuid4(),
        request_hash=request_hash,
        clinic_id=scope.clinic_id,
        title_id=title.id,
        patient_id=title.patient_id,
        professional_id=title.professional_id,
        due_date=title.due_date,
        amount=request.amount,
        interest_amount=request.interest_amount,
        payment_method=request.payment_method,
        paid_at=paid_at,
        received_by=scope.user_id,
    )
    session.add(payment)
    _record_payment_event(session, scope, payment, AuditAction.CREATED)
    await _set_balance(session, title, title.balance - payment.amount)


async def reverse_payment(
    session: AsyncSession, scope: ClinicScope, payment_id: UUID, reason: str
) -> Payment:
    payment = await lock_row(session, scope, Payment, payment_id)
    if payment.reversed_by == scope.user_id:
        return payment
    if payment.reversed_at is not None:
        raise PaymentReversedError
    title = await lock_row(session, scope, Title, payment.title_id)
    payment.reversed_at = get_now()
    payment.reversed_by = scope.user_id
    payment.reversal_reason = reason
    _record_payment_event(session, scope, payment, AuditAction.REVERSED)
    await _set_balance(session, title, title.balance + payment.amount)
    return payment


async def _set_balance(session: AsyncSession, title: Title, balance: Decimal) -> None:
    if balance == 0:
        latest_payment_date = select(func.max(Payment.paid_at)).where(
            Payment.title_id == title.id, IS_PAYMENT_EFFECTIVE
        )
        title.paid_at = (await session.exec(latest_payment_date)).one()
        title.status = TitleStatus.PAID
    else:
        title.paid_at = None
        title.status = TitleStatus.OPEN
    title.balance = balance
    # The bank issued the slip for the previous balance.
    if title.slip_line is not None:
        title.slip_line = None
        title.slip_cleared_at = get_now()


def _record_payment_event(
    session: AsyncSession, scope: ClinicScope, payment: Payment, action: AuditAction
) -> None:
    record_event(
        session,
        scope,
        action,
        AuditEntity.PAYMENT,
        payment.id,
        patient_id=payment.patient_id,
        details={"amount": str(payment.amount), "paymentMethod": payment.payment_method},
    )
