from fastapi import APIRouter

from prontia.dependencies import PatientScope, Session
from prontia.home import service
from prontia.home.schemas import PatientHomeRead

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_patient_home(session: Session, scope: PatientScope) -> PatientHomeRead:
    return await service.get_patient_home(session, scope)
