from fastapi import APIRouter

from prontia.dependencies import PatientScope, Session
from prontia.home import family, service
from prontia.home.schemas import FamilyMemberRead, PatientHomeRead
from prontia.schemas import Page

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_patient_home(session: Session, scope: PatientScope) -> PatientHomeRead:
    return await service.get_patient_home(session, scope)


@router.get("/family")
async def list_family_members(session: Session, scope: PatientScope) -> Page[FamilyMemberRead]:
    return Page(items=await family.list_family_members(session, scope), next_cursor=None)
