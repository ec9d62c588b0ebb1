"""A title for each finished appointment. There are thousands, so they bypass the services."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from sqlmodel import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from dev.database.demo.patients import FEATURED_NAMES
from prontia.billing.models import Payment, PaymentMethod, Title, TitleStatus
from prontia.clock import get_local_date
from prontia.scheduling.models import Appointment, AppointmentStatus

UNPAID_PROBABILITY = 0.012
MAX_UNPAID_AGE = timedelta(days=45)
METHOD_WEIGHTS = {
    PaymentMethod.PIX: 50,
    PaymentMethod.CARD: 35,
    PaymentMethod.CASH: 10,
    PaymentMethod.TRANSFER: 5,
}

RowValues = dict[str, Any]


async def load_payment_history(session: AsyncSession, demo: DemoClinic) -> None:
    featured_ids = {demo.patients_by_name[name].id for name in FEATURED_NAMES}
    unpaid_titles, paid_titles = [], []
    for appointment in demo.appointments:
        if appointment.status is not AppointmentStatus.FINISHED:
            continue
        title = _build_title_values(demo, appointment)
        is_recent = demo.now - appointment.end < MAX_UNPAID_AGE
        can_be_unpaid = is_recent and appointment.patient_id not in featured_ids
        if can_be_unpaid and demo.random.random() < UNPAID_PROBABILITY:
            unpaid_titles.append(title)
        else:
            paid_values = {"status": TitleStatus.PAID, "balance": 0, "paid_at": title["due_date"]}
            paid_titles.append(title | paid_values)
    payments = [_build_payment_values(demo, title) for title in paid_titles]
    await session.exec(insert(Title), params=unpaid_titles + paid_titles)
    await session.exec(insert(Payment), params=payments)


def _build_title_values(demo: DemoClinic, appointment: Appointment) -> RowValues:
    price = next(service.price for service in demo.services if service.id == appointment.service_id)
    return {
        "id": uuid4(),
        "created_at": appointment.end,
        "clinic_id": demo.clinic.id,
        "patient_id": appointment.patient_id,
        "description": appointment.service,
        "amount": price,
        "balance": price,
        "due_date": get_local_date(appointment.start, demo.timezone),
        "status": TitleStatus.OPEN,
    }


def _build_payment_values(demo: DemoClinic, title: RowValues) -> RowValues:
    [method] = demo.random.choices(list(METHOD_WEIGHTS), list(METHOD_WEIGHTS.values()))
    return {
        "id": uuid4(),
        "created_at": title["created_at"],
        "clinic_id": demo.clinic.id,
        "title_id": title["id"],
        "patient_id": title["patient_id"],
        "amount": title["amount"],
        "payment_method": method,
        "paid_at": title["paid_at"],
        "received_by": demo.scopes_by_login["helena.dias"].user_id,
    }
