import pytest
from pydantic import ValidationError

from prontia.anamnesis.default_questions import list_default_questions
from prontia.anamnesis.questions import QuestionInput
from prontia.anamnesis.templates import list_templates
from prontia.clinics.models import Platform
from prontia.errors import InvalidInputError, NotFoundError
from prontia.i18n import Locale
from tests.support.anamnesis import store_template


@pytest.mark.parametrize("platform", Platform)
@pytest.mark.parametrize(
    ("locale", "expected_alerts"),
    [
        (Locale.EN, {"Allergy", "Anticoagulant", "Pregnancy"}),
        (Locale.PT, {"Alergia", "Anticoagulante", "Gestante"}),
        (Locale.ES, {"Alergia", "Anticoagulante", "Embarazo"}),
    ],
)
def test_default_questions_raise_the_main_alerts(platform, locale, expected_alerts):
    questions = list_default_questions(platform, locale)

    assert {question.alert for question in questions} >= expected_alerts


@pytest.mark.parametrize("word", ["dental", "teeth", "gums"])
def test_medical_questions_have_no_dental_wording(word):
    questions = list_default_questions(Platform.MEDICAL, Locale.EN)

    assert word not in " ".join(question.text for question in questions)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"kind": "choice", "options": ["Sim", "Sim"]}, "options"),
        ({"kind": "text", "options": ["Sim", "Não"]}, "options"),
        ({"kind": "choice", "options": ["Sim", "Não"], "alert": "Fumante"}, "alert"),
        ({"kind": "text", "detailsPrompt": "Quanto?"}, "detailsPrompt"),
    ],
)
def test_field_of_another_question_kind_is_rejected(fields, expected_field):
    with pytest.raises(ValidationError, match=f"{expected_field}: "):
        QuestionInput(text="Fuma?", **fields)


def test_repeated_question_is_rejected(clinic):
    with pytest.raises(InvalidInputError, match="is repeated"):
        store_template(clinic, questions=[{"text": "Fuma?", "kind": "yes_no"}] * 2)


def test_new_default_replaces_the_previous_one(database, clinic):
    store_template(clinic, name="Adulto", isDefault=True)

    store_template(clinic, name="Infantil", isDefault=True)

    templates = database.run_operation(list_templates, clinic.actor)
    assert [template.name for template in templates if template.is_default] == ["Infantil"]


def test_edited_default_stays_the_default(database, clinic):
    template = store_template(clinic, isDefault=True)

    store_template(clinic, template.id, name="Adulto", isDefault=True)

    templates = database.run_operation(list_templates, clinic.actor)
    assert [template.name for template in templates if template.is_default] == ["Adulto"]


def test_other_clinic_cannot_edit_a_template(clinic, other_clinic):
    template = store_template(clinic)

    with pytest.raises(NotFoundError):
        store_template(other_clinic, template.id)
