from fastapi import APIRouter

from prontia.checkin import service
from prontia.checkin.schemas import CheckInRequest, ReceptionQrRead
from prontia.dependencies import PatientScope, Session, StaffScope
from prontia.scheduling.reading import get_appointment
from prontia.scheduling.schemas import AppointmentRead

router = APIRouter(tags=["checkin"])


@router.get("/checkin/qr")
async def get_reception_qr(session: Session, scope: StaffScope) -> ReceptionQrRead:
    return await service.get_reception_qr(session, scope)


@router.post("/checkin")
async def check_in_patient(
    session: Session, scope: PatientScope, request: CheckInRequest
) -> AppointmentRead:
    appointment = await service.check_in_patient(session, scope, request)
    return await get_appointment(session, scope, appointment.id)
