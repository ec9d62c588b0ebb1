"""Validation of answers, and the clinical alerts that they raise."""

from collections.abc import Iterable

from prontia.anamnesis.errors import AnswerRequiredError
from prontia.anamnesis.models import AnamnesisResponse
from prontia.anamnesis.questions import Answers, Question, QuestionKind, parse_questions
from prontia.anamnesis.schemas import AnswersInput
from prontia.errors import InvalidInputError
from prontia.patients.schemas import collapse_whitespace

MAX_ALERT_DETAILS_LENGTH = 200


def validate_answers(questions: list[Question], answers_input: AnswersInput) -> Answers:
    """Return the answers to store, without blank ones or the details of anything but a yes."""
    questions_by_id = {question.id: question for question in questions}
    questions_by_details_id = {question.details_id: question for question in questions}
    answers: Answers = {}
    for key, answer in answers_input.items():
        if answer is None or answer == "":
            continue
        if key in questions_by_id:
            _check_answer(key, answer, questions_by_id[key].kind, questions_by_id[key].options)
            answers[key] = answer
        elif key not in questions_by_details_id:
            raise InvalidInputError("answers", reason=f"{key!a} is not a question id of this form")
        elif answers_input.get(questions_by_details_id[key].id) is True:
            _check_answer(key, answer, QuestionKind.TEXT, [])
            answers[key] = answer
    return answers


def check_required_answers(questions: list[Question], answers: Answers) -> None:
    for question in questions:
        if question.required and question.id not in answers:
            raise AnswerRequiredError(f"answers.{question.id}")


def build_alert(question: Question, answers: Answers) -> str | None:
    """Return the alert of a yes or a text, such as "Allergy: penicillin"."""
    answer = answers.get(question.id)
    if not question.alert or not answer:
        return None
    details = answers.get(question.details_id) if question.details_id else answer
    if not isinstance(details, str):
        return question.alert
    details = collapse_whitespace(details)
    ellipsis = "…" if len(details) > MAX_ALERT_DETAILS_LENGTH else ""
    return f"{question.alert}: {details[:MAX_ALERT_DETAILS_LENGTH]}{ellipsis}"


def list_alerts(submitted_responses: Iterable[AnamnesisResponse]) -> list[str]:
    """Return the alerts of each question's latest answer. `submitted_responses` is oldest first."""
    alerts_by_question_id = {
        question.id: build_alert(question, response.answers)
        for response in submitted_responses
        for question in parse_questions(response.questions)
        if question.id in response.answers
    }
    return list(dict.fromkeys(filter(None, alerts_by_question_id.values())))


def _check_answer(key: str, answer: bool | str, kind: QuestionKind, options: list[str]) -> None:
    field = f"answers.{key}"
    if kind is QuestionKind.YES_NO and not isinstance(answer, bool):
        raise InvalidInputError(field, reason="expected true or false")
    if kind is QuestionKind.TEXT and not isinstance(answer, str):
        raise InvalidInputError(field, reason="expected a string")
    if kind is QuestionKind.CHOICE and answer not in options:
        raise InvalidInputError(field, reason="expected one of the question's options")
