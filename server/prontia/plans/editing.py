"""Creating a plan and replacing its content."""

from uuid import UUID, uuid4

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction
from prontia.clinics.service import get_clinic
from prontia.idempotency import find_repeated_row, hash_request
from prontia.plans import texts
from prontia.plans.access import list_plan_items, lock_plan, record_plan_event
from prontia.plans.models import PlanItem, TreatmentPlan
from prontia.plans.quotes import withdraw_quote
from prontia.plans.rules import EDITABLE_STATUSES, check_plan_status
from prontia.plans.schemas import PlanContent, PlanCreate
from prontia.queries import get_row
from prontia.scheduling.models import Appointment
from prontia.scope import ClinicScope


async def create_plan(
    session: AsyncSession, scope: ClinicScope, request: PlanCreate
) -> TreatmentPlan:
    request_hash = hash_request(scope, request)
    if repeated := await find_repeated_row(session, TreatmentPlan, request, request_hash):
        return repeated

    appointment = await get_row(session, scope, Appointment, request.appointment_id)
    plan = TreatmentPlan(
        id=request.id or uuid4(),
        request_hash=request_hash,
        clinic_id=scope.clinic_id,
        appointment_id=appointment.id,
        patient_id=appointment.patient_id,
        professional_id=appointment.professional_id,
        title=await _resolve_title(session, scope, request),
        total=request.total,
    )
    session.add(plan)
    await session.flush()
    session.add_all(_build_items(plan, request))
    record_plan_event(session, scope, plan, AuditAction.CREATED)
    return plan


async def update_plan(
    session: AsyncSession, scope: ClinicScope, plan_id: UUID, content: PlanContent
) -> None:
    """Replace the title and items. Unchanged `content` writes nothing, and keeps the quote."""
    plan = await lock_plan(session, scope, plan_id)
    check_plan_status(plan, EDITABLE_STATUSES)
    title = await _resolve_title(session, scope, content)
    items = _build_items(plan, content)
    stored_values = [_get_item_values(item) for item in await list_plan_items(session, plan.id)]
    if title == plan.title and [_get_item_values(item) for item in items] == stored_values:
        return

    await withdraw_quote(session, scope, plan, texts.EDITED_REASON)
    plan.title, plan.total = title, content.total
    await session.exec(delete(PlanItem).where(col(PlanItem.plan_id) == plan.id))
    session.add_all(items)
    record_plan_event(session, scope, plan, AuditAction.UPDATED)


async def _resolve_title(session: AsyncSession, scope: ClinicScope, content: PlanContent) -> str:
    if content.title:
        return content.title
    if content.items:
        return content.items[0].procedure
    return texts.DEFAULT_TITLE.translate((await get_clinic(session, scope)).locale)


def _build_items(plan: TreatmentPlan, content: PlanContent) -> list[PlanItem]:
    return [
        PlanItem(
            clinic_id=plan.clinic_id,
            plan_id=plan.id,
            position=position,
            procedure=item.procedure,
            teeth=item.teeth,
            description=item.description or "",
            qty=item.qty,
            unit_price=item.unit_price,
        )
        for position, item in enumerate(content.items)
    ]


def _get_item_values(item: PlanItem) -> tuple[object, ...]:
    return item.procedure, item.teeth, item.description, item.qty, item.unit_price
