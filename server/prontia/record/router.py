from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from prontia.dependencies import Session, StaffScope
from prontia.pagination import PageQuery
from prontia.record import timeline
from prontia.record.schemas import TimelineEntry
from prontia.schemas import Page

router = APIRouter(tags=["record"])


@router.get("/patients/{patient_id}/timeline")
async def list_patient_timeline(
    session: Session, scope: StaffScope, patient_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[TimelineEntry]:
    return await timeline.list_timeline(session, scope, patient_id, query)
