"""The questions of a questionnaire."""

from enum import StrEnum
from hashlib import sha256
from typing import Any, Self

from pydantic import Field, model_validator

from prontia.errors import InvalidInputError
from prontia.schemas import ApiModel, ShortText

MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 20

Answers = dict[str, bool | str]


class QuestionKind(StrEnum):
    YES_NO = "yes_no"
    TEXT = "text"
    CHOICE = "choice"


class Question(ApiModel):
    """A question as templates and responses store it."""

    id: str
    text: str
    kind: QuestionKind
    required: bool
    options: list[str]
    alert: str | None = Field(description="The label of the clinical alert that it can raise.")
    details_prompt: str | None = Field(description="An optional text question that follows a yes.")
    details_id: str | None = Field(description="The key in `answers` for `detailsPrompt`.")


class QuestionInput(ApiModel):
    # Alerts follow the id across forms, so an edit must pass the question's current one.
    id: str | None = Field(default=None, pattern=r"^[a-z][A-Za-z0-9]{0,39}$")
    text: ShortText
    kind: QuestionKind
    required: bool = False
    options: list[ShortText] = Field(default=[], max_length=MAX_OPTION_COUNT)
    alert: ShortText | None = None
    details_prompt: ShortText | None = None

    @model_validator(mode="after")
    def check_fields_of_kind(self) -> Self:
        is_choice = self.kind is QuestionKind.CHOICE
        if is_choice and len(set(self.options)) < MIN_OPTION_COUNT:
            raise InvalidInputError("options", reason=f"expected at least {MIN_OPTION_COUNT}")
        if self.options and not is_choice:
            raise InvalidInputError("options", reason="allowed only for kind 'choice'")
        if self.alert and is_choice:
            raise InvalidInputError("alert", reason="not allowed for kind 'choice'")
        if self.details_prompt and self.kind is not QuestionKind.YES_NO:
            raise InvalidInputError("detailsPrompt", reason="allowed only for kind 'yes_no'")
        return self


def build_question(question_input: QuestionInput) -> Question:
    # With an id derived from its text, a question is the same one in every template that asks it.
    text_hash = sha256(question_input.text.casefold().encode()).hexdigest()
    question_id = question_input.id or f"q{text_hash[:12]}"
    return Question(
        **question_input.model_dump(exclude={"id", "options"}),
        id=question_id,
        options=list(dict.fromkeys(question_input.options)),
        details_id=f"{question_id}_details" if question_input.details_prompt else None,
    )


def parse_questions(serialized_questions: list[dict[str, Any]]) -> list[Question]:
    return [Question.model_validate(question) for question in serialized_questions]
