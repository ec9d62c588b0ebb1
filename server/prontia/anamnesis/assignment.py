"""Assignment of a questionnaire to a patient."""

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.anamnesis.models import AnamnesisResponse, AnamnesisTemplate
from prontia.notifications.delivery import NotificationContent, notify_patient
from prontia.notifications.models import NotificationKind
from prontia.patients.models import Patient
from prontia.queries import select_in_scope
from prontia.scope import create_system_actor


async def assign_default_anamnesis(session: AsyncSession, patient: Patient) -> None:
    """Assign the clinic's default template if the locked `patient` has never had a response."""
    actor = create_system_actor(patient.clinic_id)
    responses = select(AnamnesisResponse.id).where(AnamnesisResponse.patient_id == patient.id)
    statement = select_in_scope(actor, AnamnesisTemplate).where(
        AnamnesisTemplate.is_default, ~responses.exists()
    )
    template = (await session.exec(statement)).one_or_none()
    if template is None:
        return
    response = AnamnesisResponse(
        clinic_id=patient.clinic_id,
        template_id=template.id,
        patient_id=patient.id,
        name=template.name,
        questions=template.questions,
    )
    session.add(response)
    patient.has_pending_anamnesis = True
    content = NotificationContent(NotificationKind.ANAMNESIS_REQUESTED, response.id)
    await notify_patient(session, actor, patient.id, content)
