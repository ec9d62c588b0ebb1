"""The questionnaires that a clinic can assign."""

from typing import Any, Self
from uuid import UUID

from pydantic import Field, model_validator
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.anamnesis.default_questions import DEFAULT_TEMPLATE_NAME, list_default_questions
from prontia.anamnesis.models import AnamnesisTemplate
from prontia.anamnesis.questions import QuestionInput, build_question
from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clinics.models import Clinic
from prontia.database import acquire_lock
from prontia.errors import InvalidInputError
from prontia.queries import build_scope_condition, get_row, select_in_scope
from prontia.schemas import ApiModel, ShortText
from prontia.scope import Actor

MAX_QUESTION_COUNT = 100


class AnamnesisTemplateInput(ApiModel):
    name: ShortText
    questions: list[QuestionInput] = Field(min_length=1, max_length=MAX_QUESTION_COUNT)
    is_default: bool = False
    active: bool = True

    @model_validator(mode="after")
    def check_default_is_active(self) -> Self:
        if self.is_default and not self.active:
            raise InvalidInputError("active", reason="the default template must be active")
        return self


async def create_default_template(session: AsyncSession, clinic: Clinic) -> AnamnesisTemplate:
    """Give a new clinic the initial questionnaire of its platform, in its language."""
    template = AnamnesisTemplate(
        clinic_id=clinic.id,
        name=DEFAULT_TEMPLATE_NAME.translate(clinic.locale),
        questions=_serialize_questions(list_default_questions(clinic.platform, clinic.locale)),
        is_default=True,
    )
    session.add(template)
    await session.flush()
    return template


async def list_templates(
    session: AsyncSession, actor: Actor, *, include_inactive: bool = False
) -> list[AnamnesisTemplate]:
    """List the default template first, then the others by name."""
    statement = select_in_scope(actor, AnamnesisTemplate).order_by(
        col(AnamnesisTemplate.is_default).desc(), col(AnamnesisTemplate.name)
    )
    if not include_inactive:
        statement = statement.where(AnamnesisTemplate.active)
    return list(await session.exec(statement))


async def save_template(
    session: AsyncSession,
    actor: Actor,
    template_input: AnamnesisTemplateInput,
    template_id: UUID | None = None,
) -> AnamnesisTemplate:
    """Replace the template `template_id`, or create one. A new default replaces the old one."""
    values = dict(template_input, questions=_serialize_questions(template_input.questions))
    await acquire_lock(session, f"anamnesis_templates:{actor.clinic_id}")
    if template_id is None:
        template = AnamnesisTemplate(clinic_id=actor.clinic_id, **values)
    else:
        template = await get_row(session, actor, AnamnesisTemplate, template_id)
    if template_input.is_default:
        is_in_clinic = build_scope_condition(actor, AnamnesisTemplate)
        await session.exec(update(AnamnesisTemplate).where(is_in_clinic).values(is_default=False))
    session.add(template.sqlmodel_update(values))
    action = AuditAction.CREATED if template_id is None else AuditAction.UPDATED
    details = {"template": template.name}
    record_event(session, actor, action, AuditEntity.ANAMNESIS, template.id, details=details)
    return template


def _serialize_questions(question_inputs: list[QuestionInput]) -> list[dict[str, Any]]:
    questions_by_id = {}
    for question in map(build_question, question_inputs):
        if question.id in questions_by_id:
            raise InvalidInputError("questions", reason=f"'{question.text}' is repeated")
        questions_by_id[question.id] = question.model_dump(mode="json")
    return list(questions_by_id.values())
