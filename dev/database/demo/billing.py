from datetime import date, time, timedelta
from decimal import Decimal
from typing import NamedTuple

from dateutil.relativedelta import relativedelta
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from prontia.billing.installments import build_installments
from prontia.billing.models import PaymentMethod, Title
from prontia.billing.payments import record_payment
from prontia.billing.schemas import InstallmentTerms, PaymentCreate
from prontia.billing.slips import (
    DUE_FACTOR_CYCLE_DAYS,
    DUE_FACTOR_EPOCH,
    MIN_DUE_FACTOR,
    encode_slip_line,
)
from prontia.clock import get_instant


class DemoDebt(NamedTuple):
    patient_name: str
    description: str
    total: str
    # Days from today to the due date of the first unpaid installment.
    due_day_offset: int
    installment_count: int = 1
    paid_count: int = 0
    partial_payment: str | None = None


DENTAL_DEBTS = [
    DemoDebt("Ana Ribeiro", "Coroa", "1002.00", -6, installment_count=4, paid_count=1),
    DemoDebt("Hugo Teles", "Aparelho fixo", "4320.00", -22, installment_count=24, paid_count=6),
    DemoDebt("Karina Lopes", "Clareamento", "690.00", -40),
    DemoDebt("Diego Alves", "Tratamento de canal", "850.00", -75, partial_payment="400.00"),
    DemoDebt("João Viana", "Implante", "3600.00", 2, installment_count=6, paid_count=2),
    DemoDebt("Elisa Prado", "Placa de bruxismo", "480.00", 0),
]
MEDICAL_DEBTS = [
    DemoDebt("Ana Ribeiro", "Check-up", "520.00", 12, installment_count=2, paid_count=1),
    DemoDebt("Hugo Teles", "Holter 24 horas", "310.00", -18),
    DemoDebt("Karina Lopes", "Teste ergométrico", "380.00", -44),
    DemoDebt("Diego Alves", "Ecocardiograma", "450.00", -70, partial_payment="200.00"),
]


async def load_titles(session: AsyncSession, demo: DemoClinic) -> None:
    for debt in DENTAL_DEBTS if demo.is_dental else MEDICAL_DEBTS:
        titles = _build_titles(demo, debt)
        session.add_all(titles)
        for title in titles[: debt.paid_count]:
            await _pay_title(session, demo, title, title.amount)
        next_title = titles[debt.paid_count]
        next_title.slip_line = _build_slip_line(demo, next_title)
        if debt.partial_payment:
            await _pay_title(session, demo, next_title, Decimal(debt.partial_payment))


def _build_titles(demo: DemoClinic, debt: DemoDebt) -> list[Title]:
    next_due_date = demo.today + timedelta(days=debt.due_day_offset)
    first_due_date: date = next_due_date - relativedelta(months=debt.paid_count)
    terms = InstallmentTerms(
        installment_count=debt.installment_count, first_due_date=first_due_date
    )
    creation_date = min(first_due_date, demo.today) - timedelta(days=5)
    is_split = debt.installment_count > 1
    return [
        Title(
            clinic_id=demo.clinic.id,
            created_at=get_instant(creation_date, time(11), demo.timezone),
            patient_id=demo.patients_by_name[debt.patient_name].id,
            installment_number=installment.number if is_split else None,
            installment_count=debt.installment_count if is_split else None,
            description=debt.description,
            amount=installment.amount,
            balance=installment.amount,
            due_date=installment.due_date,
        )
        for installment in build_installments(Decimal(debt.total), terms)
    ]


async def _pay_title(
    session: AsyncSession, demo: DemoClinic, title: Title, amount: Decimal
) -> None:
    paid_at = title.due_date - timedelta(days=1)
    request = PaymentCreate(amount=amount, payment_method=PaymentMethod.PIX, paid_at=paid_at)
    await record_payment(session, demo.scopes_by_login["helena.dias"], title.id, request)


def _build_slip_line(demo: DemoClinic, title: Title) -> str:
    day_count = (title.due_date - DUE_FACTOR_EPOCH).days
    due_factor = (day_count - MIN_DUE_FACTOR) % DUE_FACTOR_CYCLE_DAYS + MIN_DUE_FACTOR
    free_field = f"0000001234567{demo.random.randrange(10_000):010}17"
    return encode_slip_line("0019", free_field, due_factor, int(title.balance * 100))
