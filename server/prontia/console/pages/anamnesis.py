"""One form edits a whole questionnaire. A question's fields are named `questions.INDEX.FIELD`."""

from uuid import UUID

from fastapi import APIRouter, Response

from prontia.anamnesis import templates
from prontia.anamnesis.models import AnamnesisTemplate
from prontia.anamnesis.questions import QuestionInput, QuestionKind, parse_questions
from prontia.anamnesis.templates import MAX_QUESTION_COUNT, AnamnesisTemplateInput
from prontia.console.dependencies import ClinicContext, Context, SubmittedForm
from prontia.console.forms import Form
from prontia.queries import get_row
from prontia.schemas import ApiModel

router = APIRouter(prefix="/anamnesis")

# The page hides these for each kind, but the browser still submits them.
HIDDEN_FIELD_NAMES: dict[str, set[str]] = {
    QuestionKind.YES_NO: {"options"},
    QuestionKind.TEXT: {"options", "detailsPrompt"},
    QuestionKind.CHOICE: {"alert", "detailsPrompt"},
}


class QuestionForm(QuestionInput):
    position: int


class QuestionListForm(ApiModel):
    questions: dict[int, QuestionForm]


@router.get("")
async def show_questionnaires(context: Context) -> Response:
    rows = await templates.list_templates(context.session, context.scope, include_inactive=True)
    return context.render_page("questionnaires.html", questionnaires=rows)


@router.get("/new")
async def show_new_questionnaire(context: Context) -> Response:
    return await _render_form(context, Form.from_values(active=True), template_id=None)


@router.get("/{template_id}")
async def show_questionnaire(context: Context, template_id: UUID) -> Response:
    template = await get_row(context.session, context.scope, AnamnesisTemplate, template_id)
    form = Form.from_values(**template.model_dump(exclude={"questions"}))
    for index, question in enumerate(parse_questions(template.questions)):
        values = dict(question, options="\n".join(question.options))
        form.set_defaults(f"questions.{index}.", **values)
    return await _render_form(context, form, template_id)


@router.post("/new")
@router.post("/{template_id:uuid}")
async def save_questionnaire(
    context: Context, form: SubmittedForm, template_id: UUID | None = None
) -> Response:
    async with form.capture_errors(context.session):
        values = form.validate_as(
            AnamnesisTemplateInput,
            questions=_read_questions(form),
            active=form.is_checked("active"),
        )
        saved = await templates.save_template(context.session, context.scope, values, template_id)
        return context.redirect_to(f"/anamnesis/{saved.id}")
    return await _render_form(context, form, template_id)


def _count_questions(form: Form) -> int:
    """Count the stored questions, and the new one that follows them if it has a text."""
    return sum(
        bool(form.get_value(f"questions.{index}.id") or form.get_value(f"questions.{index}.text"))
        for index in range(MAX_QUESTION_COUNT + 1)
    )


def _read_questions(form: Form) -> list[QuestionForm]:
    values_by_index = {
        index: _read_question_values(form, f"questions.{index}.")
        for index in range(_count_questions(form))
        if not form.is_checked(f"questions.{index}.isRemoved")
    }
    questions = form.validate_as(QuestionListForm, questions=values_by_index).questions
    # On a tie the two swap their order, which gives the position to the question that moved.
    indexes = sorted(questions, key=lambda index: (questions[index].position, -index))
    return [questions[index] for index in indexes]


def _read_question_values(form: Form, prefix: str) -> dict[str, object]:
    values = form.get_filled_values(prefix)
    values["options"] = list(filter(str.strip, form.get_value(f"{prefix}options").splitlines()))
    hidden_names = HIDDEN_FIELD_NAMES.get(form.get_value(f"{prefix}kind"), set())
    return {name: value for name, value in values.items() if name not in hidden_names}


async def _render_form(context: ClinicContext, form: Form, template_id: UUID | None) -> Response:
    # The last prefix is that of an empty question, which the manager can fill in.
    prefixes = [f"questions.{index}." for index in range(_count_questions(form) + 1)]
    for position, prefix in enumerate(prefixes, start=1):
        form.set_defaults(prefix, position=position)
    return context.render_page(
        "questionnaire.html",
        form,
        questionnaire=await context.get_optional_row(AnamnesisTemplate, template_id),
        question_prefixes=prefixes,
    )
