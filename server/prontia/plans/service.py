"""Following an approved plan: completing items, its contract, billing and cancellation."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction
from prontia.billing.installments import build_installments, cancel_plan_titles, create_plan_titles
from prontia.billing.schemas import InstallmentRead, InstallmentsCreate, InstallmentTerms
from prontia.clinics.service import get_clinic
from prontia.clock import get_now, get_today
from prontia.documents.drafts import create_draft
from prontia.documents.models import Document, DocumentType
from prontia.documents.placeholders import Placeholder
from prontia.documents.schemas import DocumentCreate
from prontia.documents.service import create_released_document
from prontia.errors import NotFoundError
from prontia.i18n import format_money
from prontia.plans import rules, texts
from prontia.plans.access import list_plan_items, lock_plan, record_plan_event
from prontia.plans.models import PlanItem, PlanStatus, TreatmentPlan
from prontia.plans.quotes import withdraw_quote
from prontia.plans.schemas import PlanContractCreate
from prontia.queries import get_row
from prontia.scope import ClinicScope


async def complete_item(
    session: AsyncSession, scope: ClinicScope, plan_id: UUID, item_id: UUID
) -> None:
    plan = await lock_plan(session, scope, plan_id)
    items = await list_plan_items(session, plan.id)
    item = next((item for item in items if item.id == item_id), None)
    if item is None:
        raise NotFoundError(entity=PlanItem.__name__)
    if item.completed_at is not None:
        return
    rules.check_plan_status(plan, rules.ACTIVE_STATUSES)

    item.completed_at = get_now()
    is_done = all(item.completed_at for item in items)
    plan.status = PlanStatus.DONE if is_done else PlanStatus.IN_PROGRESS
    locale = (await get_clinic(session, scope)).locale
    await create_released_document(
        session,
        scope,
        plan.patient_id,
        DocumentType.PROCEDURE,
        title=item.procedure,
        body=texts.format_procedure_body(plan, item, get_today(scope.timezone), locale),
    )
    record_plan_event(session, scope, plan, AuditAction.ITEM_COMPLETED)


async def cancel_plan(session: AsyncSession, scope: ClinicScope, plan_id: UUID) -> None:
    plan = await lock_plan(session, scope, plan_id)
    if plan.status is PlanStatus.CANCELLED:
        return
    rules.check_plan_status(plan, rules.CANCELLABLE_STATUSES)
    await withdraw_quote(session, scope, plan, texts.CANCELLED_REASON)
    await cancel_plan_titles(session, scope, plan.id)
    plan.status = PlanStatus.CANCELLED
    record_plan_event(session, scope, plan, AuditAction.CANCELLED)


async def create_contract(
    session: AsyncSession, scope: ClinicScope, plan_id: UUID, request: PlanContractCreate
) -> Document:
    plan = await lock_plan(session, scope, plan_id)
    rules.check_plan_status(plan, rules.ACCEPTED_STATUSES)
    items = await list_plan_items(session, plan.id)
    locale = (await get_clinic(session, scope)).locale
    contract = await create_draft(
        session,
        scope,
        DocumentCreate(
            id=request.id,
            patient_id=plan.patient_id,
            type=DocumentType.CONTRACT,
            template_id=request.template_id,
            issuer_id=request.issuer_id,
        ),
        {
            Placeholder.PLAN_ITEMS: texts.format_item_list(items, locale),
            Placeholder.PLAN_TOTAL: format_money(plan.total, locale),
        },
    )
    plan.contract_document_id = contract.id
    return contract


async def preview_installments(
    session: AsyncSession, scope: ClinicScope, plan_id: UUID, terms: InstallmentTerms
) -> list[InstallmentRead]:
    plan = await get_row(session, scope, TreatmentPlan, plan_id)
    return build_installments(plan.total, terms)


async def bill_plan(
    session: AsyncSession, scope: ClinicScope, plan_id: UUID, request: InstallmentsCreate
) -> None:
    plan = await lock_plan(session, scope, plan_id)
    rules.check_plan_status(plan, rules.ACCEPTED_STATUSES)
    if await create_plan_titles(session, scope, plan, request):
        record_plan_event(session, scope, plan, AuditAction.BILLED)
