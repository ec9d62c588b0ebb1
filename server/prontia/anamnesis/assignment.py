"""Assignment of a questionnaire to a patient."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.anamnesis.models import AnamnesisResponse, AnamnesisTemplate
from prontia.anamnesis.schemas import AnamnesisCreate
from prontia.anamnesis.service import record_response_event
from prontia.audit.models import AuditAction
from prontia.errors import NotFoundError
from prontia.idempotency import find_repeated_row, hash_request
from prontia.notifications.delivery import NotificationContent, notify_patient
from prontia.notifications.models import NotificationKind
from prontia.patients.models import Patient
from prontia.queries import lock_row, select_in_scope
from prontia.scope import Actor, create_system_actor

_FIRST_TEMPLATE = select(AnamnesisTemplate).where(
    AnamnesisTemplate.clinic_id == bindparam("clinic_id"),
    AnamnesisTemplate.is_default,
    ~exists().where(col(AnamnesisResponse.patient_id) == bindparam("patient_id")),
)


async def assign_default_anamnesis(session: AsyncSession, patient: Patient) -> None:
    """Assign the clinic's default template if the locked `patient` has no response."""
    params = {"clinic_id": patient.clinic_id, "patient_id": patient.id}
    template = (await session.exec(_FIRST_TEMPLATE, params=params)).one_or_none()
    if template is not None:
        actor = create_system_actor(patient.clinic_id)
        await _assign_response(session, actor, patient, build_response(patient, template))


async def request_anamnesis(
    session: AsyncSession, actor: Actor, request: AnamnesisCreate
) -> AnamnesisResponse:
    request_hash = hash_request(actor, request)
    if response := await find_repeated_row(session, AnamnesisResponse, request, request_hash):
        return response
    patient = await lock_row(session, actor, Patient, request.patient_id)
    template = await _get_active_template(session, actor, request.template_id)
    response = build_response(patient, template)
    response.id = request.id or uuid4()
    response.request_hash = request_hash
    await _assign_response(session, actor, patient, response)
    return response


def build_response(patient: Patient, template: AnamnesisTemplate) -> AnamnesisResponse:
    return AnamnesisResponse(
        clinic_id=patient.clinic_id,
        template_id=template.id,
        patient_id=patient.id,
        name=template.name,
        questions=template.questions,
    )


async def _get_active_template(
    session: AsyncSession, actor: Actor, template_id: UUID | None
) -> AnamnesisTemplate:
    statement = select_in_scope(actor, AnamnesisTemplate).where(
        AnamnesisTemplate.active,
        AnamnesisTemplate.id == template_id if template_id else AnamnesisTemplate.is_default,
    )
    template = (await session.exec(statement)).one_or_none()
    if template is None:
        raise NotFoundError(entity="AnamnesisTemplate")
    return template


async def _assign_response(
    session: AsyncSession, actor: Actor, patient: Patient, response: AnamnesisResponse
) -> None:
    session.add(response)
    patient.has_pending_anamnesis = True
    record_response_event(session, actor, AuditAction.CREATED, response)
    content = NotificationContent(NotificationKind.ANAMNESIS_REQUESTED, response.id)
    await notify_patient(session, actor, patient.id, content)
