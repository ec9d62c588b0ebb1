from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from prontia.billing import payments, reading, receipts, titles, totals
from prontia.billing.schemas import (
    PaymentCreate,
    PaymentReversalRequest,
    SlipInput,
    SlipPreviewRead,
    TitleCreate,
    TitleFilter,
    TitleQuery,
    TitleRead,
    TitleTotalsRead,
)
from prontia.dependencies import ManagerScope, MemberScope, Session, StaffScope
from prontia.pdf.rendering import render_pdf
from prontia.pdf.response import PdfResponse
from prontia.schemas import Page

router = APIRouter(tags=["billing"])


@router.get("/titles")
async def list_titles(
    session: Session, scope: MemberScope, query: Annotated[TitleQuery, Query()]
) -> Page[TitleRead]:
    return await reading.list_titles(session, scope, query)


@router.post("/titles", status_code=status.HTTP_201_CREATED)
async def create_title(session: Session, scope: StaffScope, request: TitleCreate) -> TitleRead:
    title = await titles.create_title(session, scope, request)
    return await reading.get_title(session, scope, title.id)


@router.get("/titles/totals")
async def get_title_totals(
    session: Session, scope: MemberScope, query: Annotated[TitleFilter, Query()]
) -> TitleTotalsRead:
    return await totals.get_title_totals(session, scope, query)


@router.get("/titles/{title_id}")
async def get_title(session: Session, scope: MemberScope, title_id: UUID) -> TitleRead:
    return await reading.get_title(session, scope, title_id)


@router.post("/titles/{title_id}/cancel")
async def cancel_title(session: Session, scope: StaffScope, title_id: UUID) -> TitleRead:
    await titles.cancel_title(session, scope, title_id)
    return await reading.get_title(session, scope, title_id)


@router.get("/titles/{title_id}/slip/preview")
async def preview_slip(
    session: Session, scope: StaffScope, title_id: UUID, query: Annotated[SlipInput, Query()]
) -> SlipPreviewRead:
    return await titles.preview_slip(session, scope, title_id, query.slip_line)


@router.put("/titles/{title_id}/slip")
async def register_slip(
    session: Session, scope: StaffScope, title_id: UUID, request: SlipInput
) -> TitleRead:
    await titles.register_slip(session, scope, title_id, request.slip_line)
    return await reading.get_title(session, scope, title_id)


@router.post("/titles/{title_id}/payments", status_code=status.HTTP_201_CREATED)
async def record_payment(
    session: Session, scope: StaffScope, title_id: UUID, request: PaymentCreate
) -> TitleRead:
    await payments.record_payment(session, scope, title_id, request)
    return await reading.get_title(session, scope, title_id)


@router.post("/payments/{payment_id}/reverse")
async def reverse_payment(
    session: Session, scope: ManagerScope, payment_id: UUID, request: PaymentReversalRequest
) -> TitleRead:
    payment = await payments.reverse_payment(session, scope, payment_id, request.reason)
    return await reading.get_title(session, scope, payment.title_id)


@router.get("/payments/{payment_id}/receipt", response_class=PdfResponse)
async def get_payment_receipt(
    session: Session, scope: MemberScope, payment_id: UUID
) -> PdfResponse:
    content = await receipts.load_receipt(session, scope, payment_id)
    return PdfResponse(await render_pdf(content), content.title)
