"""Changes to the patient registry."""

from datetime import date
from uuid import UUID, uuid4

from pydantic.alias_generators import to_camel
from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clock import get_now, get_today
from prontia.idempotency import find_repeated_row, hash_request
from prontia.patients.errors import BirthDateInFutureError, CpfInUseError
from prontia.patients.models import Patient
from prontia.patients.schemas import PatientCreate, PatientInput
from prontia.queries import lock_row
from prontia.scope import ClinicScope

_CPF_CONSTRAINT = "uq_patient_clinic_id_tax_id"


def check_birth_date(birth_date: date | None, today: date) -> None:
    if birth_date is not None and birth_date > today:
        raise BirthDateInFutureError("birthDate")


async def create_patient(
    session: AsyncSession, scope: ClinicScope, request: PatientCreate
) -> Patient:
    request_hash = hash_request(scope, request)
    if repeated_patient := await find_repeated_row(session, Patient, request, request_hash):
        return repeated_patient
    check_birth_date(request.birth_date, get_today(scope.timezone))
    patient = Patient(
        id=request.id or uuid4(),
        clinic_id=scope.clinic_id,
        request_hash=request_hash,
        **request.model_dump(by_alias=False, exclude={"id"}),
    )
    session.add(patient)
    await _flush_patient(session)
    _record_change(session, scope, AuditAction.CREATED, patient)
    return patient


async def update_patient(
    session: AsyncSession, scope: ClinicScope, patient_id: UUID, request: PatientInput
) -> Patient:
    patient = await lock_row(session, scope, Patient, patient_id)
    check_birth_date(request.birth_date, get_today(scope.timezone))
    changes = {name: value for name, value in request if getattr(patient, name) != value}
    if changes:
        patient.sqlmodel_update(changes)
        await _flush_patient(session)
        details = {"fields": ", ".join(to_camel(name) for name in changes)}
        _record_change(session, scope, AuditAction.UPDATED, patient, details)
    return patient


async def archive_patient(session: AsyncSession, scope: ClinicScope, patient_id: UUID) -> Patient:
    patient = await lock_row(session, scope, Patient, patient_id)
    if patient.archived_at is None:
        patient.archived_at = get_now()
        _record_change(session, scope, AuditAction.ARCHIVED, patient)
    return patient


async def restore_patient(session: AsyncSession, scope: ClinicScope, patient_id: UUID) -> Patient:
    patient = await lock_row(session, scope, Patient, patient_id)
    if patient.archived_at is not None:
        patient.archived_at = None
        _record_change(session, scope, AuditAction.RESTORED, patient)
    return patient


async def _flush_patient(session: AsyncSession) -> None:
    try:
        await session.flush()
    except IntegrityError as error:
        if _CPF_CONSTRAINT in str(error.orig):
            raise CpfInUseError("taxId") from error
        raise


def _record_change(
    session: AsyncSession,
    scope: ClinicScope,
    action: AuditAction,
    patient: Patient,
    details: dict[str, str] | None = None,
) -> None:
    record_event(
        session,
        scope,
        action,
        AuditEntity.PATIENT,
        patient.id,
        patient_id=patient.id,
        details=details,
    )
