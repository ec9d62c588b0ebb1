"""Proposing a plan's quote, and the patient's decision on it."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction
from prontia.clinics.service import get_clinic
from prontia.clock import get_now
from prontia.documents.models import DocumentType
from prontia.documents.service import (
    create_released_document,
    mark_quote_accepted,
    withdraw_document,
)
from prontia.errors import NotFoundError
from prontia.i18n import Message
from prontia.notifications.delivery import NotificationContent, notify_patient
from prontia.notifications.models import NotificationKind
from prontia.patients.age import check_legal_capacity
from prontia.plans import texts
from prontia.plans.access import list_plan_items, lock_plan, record_plan_event
from prontia.plans.errors import EmptyPlanError, StaleQuoteError
from prontia.plans.models import PlanStatus, TreatmentPlan
from prontia.plans.rules import ACCEPTED_STATUSES, check_plan_status
from prontia.scope import ClinicScope


async def generate_quote(session: AsyncSession, scope: ClinicScope, plan_id: UUID) -> None:
    plan = await lock_plan(session, scope, plan_id)
    if plan.status is PlanStatus.PROPOSED:
        return
    check_plan_status(plan, [PlanStatus.DRAFT])
    items = await list_plan_items(session, plan.id)
    if not items:
        raise EmptyPlanError

    locale = (await get_clinic(session, scope)).locale
    quote = await create_released_document(
        session,
        scope,
        plan.patient_id,
        DocumentType.QUOTE,
        title=texts.QUOTE_TITLE.translate(locale, title=plan.title),
        body=texts.format_quote_body(plan, items, locale),
    )
    plan.status = PlanStatus.PROPOSED
    plan.quote_document_id = quote.id
    plan.quoted_at = get_now()
    plan.declined_at = None
    record_plan_event(session, scope, plan, AuditAction.QUOTED)
    content = NotificationContent(
        NotificationKind.QUOTE_PROPOSED, plan.id, {"amount": str(plan.total)}
    )
    await notify_patient(session, scope, plan.patient_id, content)


async def approve_quote(
    session: AsyncSession, scope: ClinicScope, plan_id: UUID, quote_document_id: UUID
) -> None:
    plan = await _lock_plan_for_decision(session, scope, plan_id)
    if plan.status in ACCEPTED_STATUSES and plan.quote_document_id == quote_document_id:
        return
    _check_open_quote(plan, quote_document_id)
    await mark_quote_accepted(session, scope, quote_document_id)
    plan.status = PlanStatus.APPROVED
    plan.approved_at = get_now()
    record_plan_event(session, scope, plan, AuditAction.APPROVED)


async def decline_quote(
    session: AsyncSession, scope: ClinicScope, plan_id: UUID, quote_document_id: UUID
) -> None:
    plan = await _lock_plan_for_decision(session, scope, plan_id)
    if plan.declined_at is not None:
        return
    _check_open_quote(plan, quote_document_id)
    await withdraw_quote(session, scope, plan, texts.DECLINED_REASON)
    plan.declined_at = get_now()
    record_plan_event(session, scope, plan, AuditAction.DECLINED)


async def withdraw_quote(
    session: AsyncSession, scope: ClinicScope, plan: TreatmentPlan, reason: Message
) -> None:
    """Return a proposed `plan` to draft. A plan in any other status is left as it is."""
    quote_document_id = plan.quote_document_id
    if plan.status is not PlanStatus.PROPOSED or quote_document_id is None:
        return
    plan.status = PlanStatus.DRAFT
    plan.quote_document_id = None
    locale = (await get_clinic(session, scope)).locale
    await withdraw_document(session, scope, quote_document_id, reason.translate(locale))


async def _lock_plan_for_decision(
    session: AsyncSession, scope: ClinicScope, plan_id: UUID
) -> TreatmentPlan:
    plan = await lock_plan(session, scope, plan_id)
    # A patient who saw an earlier quote of a draft gets StaleQuoteError instead.
    if not scope.is_staff and plan.quoted_at is None:
        raise NotFoundError(entity=TreatmentPlan.__name__)
    await check_legal_capacity(session, scope)
    return plan


def _check_open_quote(plan: TreatmentPlan, quote_document_id: UUID) -> None:
    if plan.quote_document_id != quote_document_id:
        raise StaleQuoteError("quoteDocumentId")
    check_plan_status(plan, [PlanStatus.PROPOSED])
