from datetime import datetime
from uuid import UUID

from pydantic import Field, StrictBool

from prontia.anamnesis.models import AnamnesisStatus
from prontia.anamnesis.questions import Answers, Question
from prontia.pagination import PageQuery
from prontia.schemas import ApiModel, CreateRequest, NoteText

# Null and blank text leave a question unanswered.
AnswersInput = dict[str, StrictBool | NoteText | None]


class AnamnesisQuery(PageQuery):
    patient_id: UUID | None = None
    status: AnamnesisStatus | None = None


class AnamnesisCreate(CreateRequest):
    patient_id: UUID
    template_id: UUID | None = Field(default=None, description="Defaults to the clinic's default.")


class AnamnesisDraft(ApiModel):
    answers: AnswersInput


class AnamnesisSubmission(ApiModel):
    answers: AnswersInput | None = Field(default=None, description="Defaults to the saved draft.")


class AnamnesisRead(ApiModel):
    id: UUID
    template_id: UUID
    patient_id: UUID
    name: str
    questions: list[Question]
    answers: Answers
    status: AnamnesisStatus
    created_at: datetime
    submitted_at: datetime | None
    submitter_name: str | None
    patient_name: str
    alert_question_ids: list[str] = Field(description="The answers that raise a clinical alert.")


class AnamnesisTemplateSummary(ApiModel):
    id: UUID
    name: str
    question_count: int
