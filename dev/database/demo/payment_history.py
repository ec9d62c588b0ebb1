"""A title for each finished appointment. There are thousands, so they bypass the services."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlmodel import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.appointments import list_routine_appointments
from dev.database.demo.context import DemoClinic
from prontia.billing.models import Payment, PaymentMethod, Title, TitleStatus
from prontia.clock import get_local_date
from prontia.plans.models import PlanStatus, TreatmentPlan
from prontia.queries import select_in_scope
from prontia.scheduling.models import Appointment

LATE_PAYMENT_PROBABILITY = 0.015
MAX_DELAY_DAYS = 80
METHOD_WEIGHTS = {
    PaymentMethod.PIX: 50,
    PaymentMethod.CARD: 35,
    PaymentMethod.CASH: 10,
    PaymentMethod.TRANSFER: 5,
}

RowValues = dict[str, Any]


async def load_payment_history(session: AsyncSession, demo: DemoClinic) -> None:
    plans = await _load_done_plans_by_appointment(session, demo)
    titles = [
        _build_title_values(demo, appointment, plans.get(appointment.id))
        for appointment in list_routine_appointments(demo)
    ]
    payments = [_build_payment_values(demo, title) for title in titles if title["paid_at"]]
    # Without render_nulls, each change in which columns are None would start a new batch.
    await session.exec(insert(Title).execution_options(render_nulls=True), params=titles)
    await session.exec(insert(Payment).execution_options(render_nulls=True), params=payments)


async def _load_done_plans_by_appointment(
    session: AsyncSession, demo: DemoClinic
) -> dict[UUID, TreatmentPlan]:
    statement = select_in_scope(demo.actor, TreatmentPlan).filter_by(status=PlanStatus.DONE)
    return {plan.appointment_id: plan for plan in await session.exec(statement)}


def _build_title_values(
    demo: DemoClinic, appointment: Appointment, plan: TreatmentPlan | None
) -> RowValues:
    service = next(service for service in demo.services if service.id == appointment.service_id)
    amount = plan.total if plan else service.price
    due_date = get_local_date(appointment.start, demo.timezone)
    paid_at = _choose_payment_date(demo, due_date)
    return {
        "id": uuid4(),
        "created_at": appointment.end,
        "clinic_id": demo.clinic.id,
        "patient_id": appointment.patient_id,
        "plan_id": plan.id if plan else None,
        "professional_id": plan.professional_id if plan else None,
        "description": plan.title if plan else service.name,
        "amount": amount,
        "balance": 0 if paid_at else amount,
        "due_date": due_date,
        "status": TitleStatus.PAID if paid_at else TitleStatus.OPEN,
        "paid_at": paid_at,
    }


def _choose_payment_date(demo: DemoClinic, due_date: date) -> date | None:
    if demo.random.random() >= LATE_PAYMENT_PROBABILITY:
        return due_date
    payment_date = due_date + timedelta(days=demo.random.randint(1, MAX_DELAY_DAYS))
    return payment_date if payment_date < demo.today else None


def _build_payment_values(demo: DemoClinic, title: RowValues) -> RowValues:
    [method] = demo.random.choices(list(METHOD_WEIGHTS), list(METHOD_WEIGHTS.values()))
    return {
        "id": uuid4(),
        "created_at": title["created_at"] + (title["paid_at"] - title["due_date"]),
        "clinic_id": demo.clinic.id,
        "title_id": title["id"],
        "patient_id": title["patient_id"],
        "professional_id": title["professional_id"],
        "due_date": title["due_date"],
        "amount": title["amount"],
        "payment_method": method,
        "paid_at": title["paid_at"],
        "received_by": demo.scopes_by_login["helena.dias"].user_id,
    }
