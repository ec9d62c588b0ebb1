"""Splitting a treatment plan's total into monthly titles."""

from decimal import Decimal
from typing import Protocol
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnExpressionArgument, Exists, exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.billing.errors import InstallmentTooSmallError, PlanHasTitlesError
from prontia.billing.models import Title, TitleStatus
from prontia.billing.rules import IS_TITLE_OUTSTANDING
from prontia.billing.schemas import InstallmentRead, InstallmentsCreate, InstallmentTerms
from prontia.billing.titles import add_title, mark_title_cancelled
from prontia.idempotency import find_repeated_row, hash_request
from prontia.queries import select_in_scope
from prontia.schemas import CENT
from prontia.scope import Actor


class BillablePlan(Protocol):
    """The fields of a TreatmentPlan that billing needs, since it cannot import the plans domain."""

    id: UUID
    patient_id: UUID
    professional_id: UUID
    title: str
    total: Decimal


def build_installments(total: Decimal, terms: InstallmentTerms) -> list[InstallmentRead]:
    """The amounts sum to `total`, with the remainder's cents in the first installments."""
    base_cents, remainder_cents = divmod(int(total / CENT), terms.installment_count)
    if base_cents == 0:
        raise InstallmentTooSmallError("installmentCount", total=str(total))
    return [
        InstallmentRead(
            number=index + 1,
            amount=(base_cents + 1 if index < remainder_cents else base_cents) * CENT,
            # Counting from the first date restores the 31st after a shorter month.
            due_date=terms.first_due_date + relativedelta(months=index),
        )
        for index in range(terms.installment_count)
    ]


def build_billed_condition(plan_id: UUID | ColumnExpressionArgument[UUID]) -> Exists:
    """Match a plan that has an uncancelled title."""
    return exists().where(col(Title.plan_id) == plan_id, col(Title.status) != TitleStatus.CANCELLED)


async def create_plan_titles(
    session: AsyncSession, actor: Actor, plan: BillablePlan, request: InstallmentsCreate
) -> list[Title]:
    """Return the new titles, or none for a repeated `request`. The caller must lock `plan`."""
    request_hash = hash_request(actor, request, plan.id)
    if await find_repeated_row(session, Title, request, request_hash):
        return []
    if (await session.exec(select(build_billed_condition(plan.id)))).one():
        raise PlanHasTitlesError
    is_split = request.installment_count > 1
    titles = [
        Title(
            clinic_id=actor.clinic_id,
            patient_id=plan.patient_id,
            plan_id=plan.id,
            professional_id=plan.professional_id,
            installment_number=installment.number if is_split else None,
            installment_count=request.installment_count if is_split else None,
            description=plan.title,
            amount=installment.amount,
            balance=installment.amount,
            due_date=installment.due_date,
        )
        for installment in build_installments(plan.total, request)
    ]
    if request.id is not None:
        titles[0].id, titles[0].request_hash = request.id, request_hash
    for title in titles:
        add_title(session, actor, title)
    return titles


async def cancel_plan_titles(session: AsyncSession, actor: Actor, plan_id: UUID) -> None:
    """Cancel the titles that have no payment. `reading.list_plan_titles` returns the rest."""
    statement = (
        select_in_scope(actor, Title)
        .where(Title.plan_id == plan_id, IS_TITLE_OUTSTANDING, Title.balance == Title.amount)
        .with_for_update(key_share=True)
    )
    for title in await session.exec(statement):
        mark_title_cancelled(session, actor, title)
