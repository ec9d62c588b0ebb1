from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from prontia.anamnesis import assignment, reading, service, templates
from prontia.anamnesis.schemas import (
    AnamnesisCreate,
    AnamnesisDraft,
    AnamnesisQuery,
    AnamnesisRead,
    AnamnesisSubmission,
    AnamnesisTemplateSummary,
)
from prontia.dependencies import MemberScope, Session, StaffScope
from prontia.schemas import Page

router = APIRouter(tags=["anamnesis"])


@router.get("/anamnesis")
async def list_anamneses(
    session: Session, scope: MemberScope, query: Annotated[AnamnesisQuery, Query()]
) -> Page[AnamnesisRead]:
    return await reading.list_responses(session, scope, query)


@router.post("/anamnesis", status_code=status.HTTP_201_CREATED)
async def request_anamnesis(
    session: Session, scope: StaffScope, request: AnamnesisCreate
) -> AnamnesisRead:
    response = await assignment.request_anamnesis(session, scope, request)
    return await reading.get_response(session, scope, response.id)


@router.get("/anamnesis/templates")
async def list_anamnesis_templates(
    session: Session, scope: StaffScope
) -> Page[AnamnesisTemplateSummary]:
    items = [
        AnamnesisTemplateSummary(
            id=template.id, name=template.name, question_count=len(template.questions)
        )
        for template in await templates.list_templates(session, scope)
    ]
    return Page(items=items, next_cursor=None)


@router.get("/anamnesis/{response_id}")
async def get_anamnesis(session: Session, scope: MemberScope, response_id: UUID) -> AnamnesisRead:
    return await reading.get_response(session, scope, response_id)


@router.put("/anamnesis/{response_id}")
async def save_anamnesis_draft(
    session: Session, scope: MemberScope, response_id: UUID, request: AnamnesisDraft
) -> AnamnesisRead:
    await service.save_draft(session, scope, response_id, request.answers)
    return await reading.get_response(session, scope, response_id)


@router.post("/anamnesis/{response_id}/submit")
async def submit_anamnesis(
    session: Session,
    scope: MemberScope,
    response_id: UUID,
    request: AnamnesisSubmission | None = None,
) -> AnamnesisRead:
    await service.submit_response(session, scope, response_id, request.answers if request else None)
    return await reading.get_response(session, scope, response_id)


@router.delete("/anamnesis/{response_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_anamnesis(session: Session, scope: StaffScope, response_id: UUID) -> None:
    await service.delete_draft(session, scope, response_id)
