"""Changes to an assigned questionnaire."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.anamnesis.answers import check_required_answers, list_alerts, validate_answers
from prontia.anamnesis.errors import AnamnesisSubmittedError
from prontia.anamnesis.models import AnamnesisResponse, AnamnesisStatus
from prontia.anamnesis.questions import parse_questions
from prontia.anamnesis.schemas import AnswersInput
from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clock import get_now
from prontia.patients.models import Patient
from prontia.queries import lock_row, select_in_scope
from prontia.scope import Actor, ClinicScope


async def save_draft(
    session: AsyncSession, scope: ClinicScope, response_id: UUID, answers_input: AnswersInput
) -> None:
    response = await _lock_draft(session, scope, response_id)
    response.answers = validate_answers(parse_questions(response.questions), answers_input)
    record_response_event(session, scope, AuditAction.UPDATED, response)


async def submit_response(
    session: AsyncSession, scope: ClinicScope, response_id: UUID, answers_input: AnswersInput | None
) -> None:
    """Submit `answers_input`, or the saved draft if it is None."""
    response = await lock_row(session, scope, AnamnesisResponse, response_id)
    questions = parse_questions(response.questions)
    answers = response.answers
    if answers_input is not None:
        answers = validate_answers(questions, answers_input)
    if response.status is AnamnesisStatus.SUBMITTED:
        if response.submitted_by == scope.user_id and answers == response.answers:
            return
        raise AnamnesisSubmittedError
    check_required_answers(questions, answers)
    response.answers = answers
    response.status = AnamnesisStatus.SUBMITTED
    response.submitted_at = get_now()
    response.submitted_by = scope.user_id
    response.submitter_name = scope.user_name
    record_response_event(session, scope, AuditAction.SUBMITTED, response)
    await _update_patient_summary(session, scope, response.patient_id)


async def delete_draft(session: AsyncSession, scope: ClinicScope, response_id: UUID) -> None:
    response = await _lock_draft(session, scope, response_id)
    await session.delete(response)
    record_response_event(session, scope, AuditAction.DELETED, response)
    await _update_patient_summary(session, scope, response.patient_id)


def record_response_event(
    session: AsyncSession, actor: Actor, action: AuditAction, response: AnamnesisResponse
) -> None:
    record_event(
        session, actor, action, AuditEntity.ANAMNESIS, response.id, patient_id=response.patient_id
    )


async def _lock_draft(session: AsyncSession, actor: Actor, response_id: UUID) -> AnamnesisResponse:
    response = await lock_row(session, actor, AnamnesisResponse, response_id)
    if response.status is AnamnesisStatus.SUBMITTED:
        raise AnamnesisSubmittedError
    return response


async def _update_patient_summary(session: AsyncSession, actor: Actor, patient_id: UUID) -> None:
    # The lock comes first, so that the later of two simultaneous submissions reads both.
    patient = await lock_row(session, actor, Patient, patient_id)
    statement = (
        select_in_scope(actor, AnamnesisResponse)
        .where(AnamnesisResponse.patient_id == patient_id)
        .order_by(col(AnamnesisResponse.submitted_at))
    )
    responses = (await session.exec(statement)).all()
    submitted_responses = [response for response in responses if response.submitted_at]
    patient.alerts = list_alerts(submitted_responses)
    patient.has_pending_anamnesis = len(submitted_responses) < len(responses)
