"""What patients still have to sign, answer, decide or pay."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.anamnesis.models import AnamnesisResponse, AnamnesisStatus
from prontia.billing.models import Title, TitleStatus
from prontia.documents.access import IS_AWAITING_SIGNATURE
from prontia.documents.models import Document
from prontia.home.schemas import (
    PendingAnamnesis,
    PendingDocument,
    PendingItems,
    PendingQuote,
    PendingTitle,
)
from prontia.plans.models import PlanStatus, TreatmentPlan
from prontia.queries import bind_any_id
from prontia.waitlist.offers import list_available_offers
from prontia.waitlist.recalls import list_due_recalls

_DOCUMENTS: Select[Any] = (
    Select(
        col(Document.patient_id), col(Document.id), col(Document.title), col(Document.released_at)
    )
    .where(Document.patient_id == bind_any_id("patient_ids"), IS_AWAITING_SIGNATURE)
    .order_by(col(Document.released_at))
)
_ANAMNESES = (
    select(AnamnesisResponse)
    .where(
        AnamnesisResponse.patient_id == bind_any_id("patient_ids"),
        AnamnesisResponse.status == AnamnesisStatus.DRAFT,
    )
    .order_by(col(AnamnesisResponse.created_at))
)
_QUOTES: Select[Any] = (
    Select(
        col(TreatmentPlan.patient_id),
        col(TreatmentPlan.id),
        col(TreatmentPlan.title),
        col(TreatmentPlan.total),
    )
    .where(
        TreatmentPlan.patient_id == bind_any_id("patient_ids"),
        TreatmentPlan.status == PlanStatus.PROPOSED,
    )
    .order_by(col(TreatmentPlan.quoted_at))
)
_OVERDUE_TITLES: Select[Any] = (
    Select(
        col(Title.patient_id),
        col(Title.id),
        col(Title.description).label("title"),
        col(Title.balance),
        col(Title.due_date),
    )
    .where(
        Title.patient_id == bind_any_id("patient_ids"),
        Title.status == TitleStatus.OPEN,
        Title.due_date < bindparam("today"),
    )
    .order_by(col(Title.due_date))
)


async def load_pending_items(
    session: AsyncSession, patient_ids: list[UUID], today: date
) -> dict[UUID, PendingItems]:
    """`patient_ids` must come from the caller's own memberships."""
    items = {patient_id: PendingItems() for patient_id in patient_ids}
    params = {"patient_ids": patient_ids, "today": today}
    for offer in await list_available_offers(session, patient_ids):
        items[offer.patient_id].slot_offers.append(offer)
    for row in await session.exec(_DOCUMENTS, params=params):
        items[row.patient_id].documents.append(PendingDocument.from_row(row))
    for response in await session.exec(_ANAMNESES, params=params):
        items[response.patient_id].anamneses.append(_build_pending_anamnesis(response))
    for row in await session.exec(_QUOTES, params=params):
        items[row.patient_id].quotes.append(PendingQuote.from_row(row))
    for row in await session.exec(_OVERDUE_TITLES, params=params):
        items[row.patient_id].overdue_titles.append(PendingTitle.from_row(row))
    for recall in await list_due_recalls(session, patient_ids, today):
        items[recall.patient_id].recalls.append(recall)
    return items


def _build_pending_anamnesis(response: AnamnesisResponse) -> PendingAnamnesis:
    return PendingAnamnesis(
        id=response.id,
        title=response.name,
        answered_count=sum(question["id"] in response.answers for question in response.questions),
        question_count=len(response.questions),
    )
