from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from prontia.dependencies import MemberScope, Session, StaffScope
from prontia.patients import duplicates, reading, service
from prontia.patients.schemas import PatientCreate, PatientInput, PatientQuery, PatientRead
from prontia.schemas import Page

router = APIRouter(tags=["patients"])


@router.get("/patients")
async def list_patients(
    session: Session, scope: StaffScope, query: Annotated[PatientQuery, Query()]
) -> Page[PatientRead]:
    return await reading.list_patients(session, scope, query)


@router.post("/patients", status_code=status.HTTP_201_CREATED)
async def create_patient(
    session: Session, scope: StaffScope, request: PatientCreate
) -> PatientRead:
    return PatientRead.model_validate(await service.create_patient(session, scope, request))


@router.get("/patients/duplicates")
async def list_duplicate_patients(
    session: Session, scope: StaffScope, candidate: Annotated[PatientInput, Query()]
) -> Page[PatientRead]:
    return Page(items=await duplicates.list_duplicates(session, scope, candidate), next_cursor=None)


@router.get("/patients/{patient_id}")
async def get_patient(session: Session, scope: MemberScope, patient_id: UUID) -> PatientRead:
    return await reading.view_patient(session, scope, patient_id)


@router.put("/patients/{patient_id}")
async def update_patient(
    session: Session, scope: StaffScope, patient_id: UUID, request: PatientInput
) -> PatientRead:
    patient = await service.update_patient(session, scope, patient_id, request)
    return PatientRead.model_validate(patient)


@router.post("/patients/{patient_id}/archive")
async def archive_patient(session: Session, scope: StaffScope, patient_id: UUID) -> PatientRead:
    return PatientRead.model_validate(await service.archive_patient(session, scope, patient_id))


@router.post("/patients/{patient_id}/restore")
async def restore_patient(session: Session, scope: StaffScope, patient_id: UUID) -> PatientRead:
    return PatientRead.model_validate(await service.restore_patient(session, scope, patient_id))
