"""Anamnesis responses as the API returns them."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.anamnesis.answers import build_alert
from prontia.anamnesis.models import AnamnesisResponse
from prontia.anamnesis.questions import parse_questions
from prontia.anamnesis.schemas import AnamnesisQuery, AnamnesisRead
from prontia.errors import NotFoundError
from prontia.pagination import SortKey, fetch_page
from prontia.patients.models import Patient
from prontia.queries import build_scope_condition
from prontia.schemas import Instant, Page
from prontia.scope import Actor

_SORT_KEY = SortKey(AnamnesisResponse, "created_at", Instant)

_PROJECTION: Select[Any] = Select(
    col(AnamnesisResponse.id),
    col(AnamnesisResponse.template_id),
    col(AnamnesisResponse.patient_id),
    col(Patient.name).label("patient_name"),
    col(AnamnesisResponse.name),
    col(AnamnesisResponse.questions),
    col(AnamnesisResponse.answers),
    col(AnamnesisResponse.status),
    col(AnamnesisResponse.created_at),
    col(AnamnesisResponse.submitted_at),
    col(AnamnesisResponse.submitter_name),
).join_from(AnamnesisResponse, Patient)


async def get_response(session: AsyncSession, actor: Actor, response_id: UUID) -> AnamnesisRead:
    statement = _select_responses(actor).where(AnamnesisResponse.id == response_id)
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        raise NotFoundError(entity="AnamnesisResponse")
    return _build_response_read(row)


async def list_responses(
    session: AsyncSession, actor: Actor, query: AnamnesisQuery
) -> Page[AnamnesisRead]:
    statement = _select_responses(actor)
    if query.patient_id is not None:
        statement = statement.where(AnamnesisResponse.patient_id == query.patient_id)
    if query.status is not None:
        statement = statement.where(AnamnesisResponse.status == query.status)
    page = await fetch_page(session, statement, _SORT_KEY, query, descending=True)
    items = [_build_response_read(row) for row in page.rows]
    return Page(items=items, next_cursor=page.next_cursor)


def _select_responses(actor: Actor) -> Select[Any]:
    return _PROJECTION.where(build_scope_condition(actor, AnamnesisResponse))


def _build_response_read(row: Row[Any]) -> AnamnesisRead:
    values = row._asdict()
    questions = parse_questions(values.pop("questions"))
    alert_ids = [question.id for question in questions if build_alert(question, row.answers)]
    return AnamnesisRead(**values, questions=questions, alert_question_ids=alert_ids)
