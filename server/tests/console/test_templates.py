"""Document templates and anamnesis questionnaires."""

import pytest

from prontia.anamnesis.models import AnamnesisTemplate
from prontia.documents.models import DocumentTemplate
from tests.support.console import get_alert, get_field_errors, get_input_value, get_text

TEMPLATE = {"type": "consent", "title": "Termo", "body": "# Riscos\r\nEu, {{patient_name}}."}


def build_questionnaire(*questions):
    fields = {"name": "Implante", "active": "True"}
    for index, question in enumerate(questions):
        values = {"kind": "yes_no", "position": str(index + 1)} | question
        fields |= {f"questions.{index}.{name}": value for name, value in values.items()}
    return fields


def list_stored_values(database, clinic, name):
    [template] = database.list_rows(AnamnesisTemplate, clinic_id=clinic.id, name="Implante")
    return [question[name] for question in template.questions]


def test_document_template_is_saved(database, console, clinic):
    console.submit_form("templates/new", TEMPLATE | {"active": "True"})

    [template] = database.list_rows(DocumentTemplate, clinic_id=clinic.id, title="Termo")
    assert (template.body, template.active) == ("# Riscos\nEu, {{patient_name}}.", True)


def test_unchecked_document_template_is_deactivated(database, console, clinic):
    console.submit_form("templates/new", TEMPLATE | {"active": "True"})
    [template] = database.list_rows(DocumentTemplate, clinic_id=clinic.id, title="Termo")

    response = console.submit_form(f"templates/{template.id}", TEMPLATE)

    assert "Termo Consent term Deactivated" in get_text(response)


def test_preview_fills_placeholders_and_saves_nothing(database, console, clinic):
    response = console.submit_form("templates/new", TEMPLATE | {"isPreview": "True"})

    assert "Eu, Maria da Silva." in get_text(response)
    assert database.list_rows(DocumentTemplate, clinic_id=clinic.id, title="Termo") == []


def test_unknown_placeholder_is_named(console):
    response = console.submit_form("templates/new", TEMPLATE | {"body": "{{plan_total}}"})

    assert get_field_errors(response) == {
        "body": "{{plan_total}} isn't an automatic field of this type of document."
    }


def test_reworded_question_keeps_its_id(database, console, clinic):
    page = console.submit_form("anamnesis/new", build_questionnaire({"text": "Fuma?"}))
    question_id = get_input_value(page, "questions.0.id")

    console.submit_form(page.url.path, build_questionnaire({"id": question_id, "text": "Fumante?"}))

    assert list_stored_values(database, clinic, "text") == ["Fumante?"]
    assert list_stored_values(database, clinic, "id") == [question_id]


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"questions.2.position": "1"}, ["C", "A", "B"]),
        ({"questions.0.position": "3"}, ["B", "C", "A"]),
        ({"questions.1.isRemoved": "True"}, ["A", "C"]),
        ({"questions.3.text": "D"}, ["A", "B", "C", "D"]),
    ],
)
def test_questions_can_be_moved_removed_and_added(database, console, clinic, changes, expected):
    fields = build_questionnaire({"text": "A"}, {"text": "B"}, {"text": "C"}, {"text": ""})

    console.submit_form("anamnesis/new", fields | changes)

    assert list_stored_values(database, clinic, "text") == expected


@pytest.mark.parametrize(("kind", "expected"), [("choice", ["Sim", "Às vezes"]), ("text", [])])
def test_only_a_choice_keeps_its_options(database, console, clinic, kind, expected):
    question = {"text": "Fuma?", "kind": kind, "options": "Sim\r\n\r\nÀs vezes", "alert": "Fumo"}

    console.submit_form("anamnesis/new", build_questionnaire(question))

    assert list_stored_values(database, clinic, "options") == [expected]


def test_question_error_is_beside_its_field(console):
    fields = build_questionnaire({"text": "A"}, {"text": "B", "kind": "choice", "options": "Sim"})

    response = console.submit_form("anamnesis/new", fields)

    assert list(get_field_errors(response)) == ["questions.1.options"]


@pytest.mark.parametrize("questions", [[], [{"text": "A"}, {"text": "A"}]])
def test_questionnaire_needs_distinct_questions(console, questions):
    response = console.submit_form("anamnesis/new", build_questionnaire(*questions))

    assert get_alert(response) == "A form needs from 1 to 100 questions, none of them repeated."
