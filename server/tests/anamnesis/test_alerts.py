from datetime import timedelta

import pytest

from tests.support.anamnesis import REQUIRED_ANSWERS, request_anamnesis, store_template
from tests.support.appointments import book_appointment
from tests.support.responses import send_concurrently

IMPLANT_QUESTION = {"id": "implant", "text": "Tem implante?", "kind": "text", "alert": "Implante"}


@pytest.fixture
def submit_form(clock, staff, patient):
    def request_and_submit(template, answers):
        clock.shift(timedelta(seconds=1))
        path = request_anamnesis(staff, patient, template)
        assert patient.post(f"{path}/submit", {"answers": answers}).status_code == 200

    return request_and_submit


def get_alerts(staff, patient):
    return staff.get(f"/patients/{patient.patient_id}").json()["alerts"]


@pytest.mark.parametrize(
    ("answers", "expected_alerts"),
    [
        ({"allergy": False}, []),
        ({"allergy": True, "pregnancy": True}, ["Alergia", "Gestante"]),
        ({"allergy": True, "allergy_details": "látex,\niodo"}, ["Alergia: látex, iodo"]),
    ],
)
def test_submitted_answers_raise_alerts(
    staff, patient, template, submit_form, answers, expected_alerts
):
    submit_form(template, REQUIRED_ANSWERS | answers)

    assert get_alerts(staff, patient) == expected_alerts


def test_draft_raises_no_alert(staff, patient, template, response_path, submit_form):
    patient.put(response_path, {"answers": {"pregnancy": True}})

    submit_form(template, REQUIRED_ANSWERS)

    assert get_alerts(staff, patient) == []


@pytest.mark.parametrize(("later_answer", "expected_alerts"), [(False, []), (None, ["Gestante"])])
def test_alert_follows_the_latest_answer(
    staff, patient, template, submit_form, later_answer, expected_alerts
):
    submit_form(template, REQUIRED_ANSWERS | {"pregnancy": True})

    submit_form(template, REQUIRED_ANSWERS | {"pregnancy": later_answer})

    assert get_alerts(staff, patient) == expected_alerts


def test_same_wording_in_another_template_is_the_same_question(clinic, staff, patient, submit_form):
    questions = [{"text": "Usa marca-passo?", "kind": "yes_no", "alert": "Marca-passo"}]
    first_template = store_template(clinic, questions=questions)
    second_template = store_template(clinic, questions=questions)
    submit_form(first_template, {first_template.questions[0]["id"]: True})

    submit_form(second_template, {second_template.questions[0]["id"]: False})

    assert get_alerts(staff, patient) == []


def test_simultaneous_submissions_keep_both_alerts(clinic, staff, patient, response_path):
    implant_template = store_template(clinic, questions=[IMPLANT_QUESTION])
    implant_path = request_anamnesis(staff, patient, implant_template)
    patient.put(response_path, {"answers": REQUIRED_ANSWERS | {"allergy": True}})
    patient.put(implant_path, {"answers": {"implant": "joelho"}})

    send_concurrently(
        [
            lambda: patient.post(f"{response_path}/submit"),
            lambda: patient.post(f"{implant_path}/submit"),
        ]
    )

    assert sorted(get_alerts(staff, patient)) == ["Alergia", "Implante: joelho"]


def test_alert_shows_on_the_appointment(clinic, staff, patient, template, submit_form):
    submit_form(template, REQUIRED_ANSWERS | {"allergy": True})

    appointment = book_appointment(staff, clinic, patientId=patient.patient_id)

    assert appointment["alerts"] == ["Alergia"]
