"""Loading a plan in order to change it, and the audit trail of those changes."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.documents.models import Document
from prontia.plans.models import PlanItem, TreatmentPlan
from prontia.queries import get_row, lock_row
from prontia.scope import ClinicScope


async def lock_plan(session: AsyncSession, scope: ClinicScope, plan_id: UUID) -> TreatmentPlan:
    """Lock the quote and then the plan: the order in which a quote's withdrawal locks them."""
    plan = await get_row(session, scope, TreatmentPlan, plan_id)
    if plan.quote_document_id is not None:
        await lock_row(session, scope, Document, plan.quote_document_id)
    return await lock_row(session, scope, TreatmentPlan, plan_id)


async def list_plan_items(session: AsyncSession, plan_id: UUID) -> Sequence[PlanItem]:
    statement = select(PlanItem).where(PlanItem.plan_id == plan_id)
    return (await session.exec(statement.order_by(col(PlanItem.position)))).all()


def record_plan_event(
    session: AsyncSession, scope: ClinicScope, plan: TreatmentPlan, action: AuditAction
) -> None:
    record_event(
        session,
        scope,
        action,
        AuditEntity.PLAN,
        plan.id,
        patient_id=plan.patient_id,
        details={"amount": str(plan.total)},
    )
