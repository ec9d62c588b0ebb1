from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from prontia.billing.reading import list_plan_titles
from prontia.billing.schemas import InstallmentRead, InstallmentsCreate, InstallmentTerms, TitleRead
from prontia.dependencies import MemberScope, Session, StaffScope
from prontia.documents.reading import get_document
from prontia.documents.schemas import DocumentRead
from prontia.plans import editing, quotes, reading, service, tooth_history
from prontia.plans.schemas import (
    PlanContent,
    PlanContractCreate,
    PlanCreate,
    PlanQuery,
    PlanRead,
    QuoteDecision,
    ToothProcedureRead,
)
from prontia.schemas import Page

router = APIRouter(tags=["plans"])


@router.get("/plans")
async def list_plans(
    session: Session, scope: MemberScope, query: Annotated[PlanQuery, Query()]
) -> Page[PlanRead]:
    return await reading.list_plans(session, scope, query)


@router.post("/plans", status_code=status.HTTP_201_CREATED)
async def create_plan(session: Session, scope: StaffScope, request: PlanCreate) -> PlanRead:
    plan = await editing.create_plan(session, scope, request)
    return await reading.get_plan(session, scope, plan.id)


@router.get("/plans/{plan_id}")
async def get_plan(session: Session, scope: MemberScope, plan_id: UUID) -> PlanRead:
    return await reading.get_plan(session, scope, plan_id)


@router.put("/plans/{plan_id}")
async def update_plan(
    session: Session, scope: StaffScope, plan_id: UUID, request: PlanContent
) -> PlanRead:
    await editing.update_plan(session, scope, plan_id, request)
    return await reading.get_plan(session, scope, plan_id)


@router.post("/plans/{plan_id}/quote")
async def generate_quote(session: Session, scope: StaffScope, plan_id: UUID) -> PlanRead:
    await quotes.generate_quote(session, scope, plan_id)
    return await reading.get_plan(session, scope, plan_id)


@router.post("/plans/{plan_id}/approve")
async def approve_plan(
    session: Session, scope: MemberScope, plan_id: UUID, request: QuoteDecision
) -> PlanRead:
    await quotes.approve_quote(session, scope, plan_id, request.quote_document_id)
    return await reading.get_plan(session, scope, plan_id)


@router.post("/plans/{plan_id}/decline", status_code=status.HTTP_204_NO_CONTENT)
async def decline_plan(
    session: Session, scope: MemberScope, plan_id: UUID, request: QuoteDecision
) -> None:
    await quotes.decline_quote(session, scope, plan_id, request.quote_document_id)


@router.post("/plans/{plan_id}/items/{item_id}/complete")
async def complete_plan_item(
    session: Session, scope: StaffScope, plan_id: UUID, item_id: UUID
) -> PlanRead:
    await service.complete_item(session, scope, plan_id, item_id)
    return await reading.get_plan(session, scope, plan_id)


@router.post("/plans/{plan_id}/cancel")
async def cancel_plan(session: Session, scope: StaffScope, plan_id: UUID) -> PlanRead:
    await service.cancel_plan(session, scope, plan_id)
    return await reading.get_plan(session, scope, plan_id)


@router.post("/plans/{plan_id}/contract", status_code=status.HTTP_201_CREATED)
async def create_plan_contract(
    session: Session, scope: StaffScope, plan_id: UUID, request: PlanContractCreate
) -> DocumentRead:
    contract = await service.create_contract(session, scope, plan_id, request)
    return await get_document(session, scope, contract.id)


@router.get("/plans/{plan_id}/installments")
async def preview_installments(
    session: Session, scope: StaffScope, plan_id: UUID, terms: Annotated[InstallmentTerms, Query()]
) -> Page[InstallmentRead]:
    installments = await service.preview_installments(session, scope, plan_id, terms)
    return Page(items=installments, next_cursor=None)


@router.post("/plans/{plan_id}/titles", status_code=status.HTTP_201_CREATED)
async def bill_plan(
    session: Session, scope: StaffScope, plan_id: UUID, request: InstallmentsCreate
) -> Page[TitleRead]:
    await service.bill_plan(session, scope, plan_id, request)
    return Page(items=await list_plan_titles(session, scope, plan_id), next_cursor=None)


@router.get("/patients/{patient_id}/teeth")
async def list_tooth_procedures(
    session: Session, scope: StaffScope, patient_id: UUID
) -> Page[ToothProcedureRead]:
    procedures = await tooth_history.list_tooth_procedures(session, scope, patient_id)
    return Page(items=procedures, next_cursor=None)
