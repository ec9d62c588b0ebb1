import pytest

from prontia.audit.models import AuditEvent
from tests.support.anamnesis import REQUIRED_ANSWERS
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def submitted_path(patient, response_path):
    patient.post(f"{response_path}/submit", {"answers": REQUIRED_ANSWERS})
    return response_path


def test_draft_may_omit_required_answers(patient, response_path):
    patient.put(response_path, {"answers": {"smoking": "Às vezes"}})

    response = patient.get(response_path).json()
    assert (response["status"], response["answers"]) == ("draft", {"smoking": "Às vezes"})


@pytest.mark.parametrize(
    "answers",
    [
        {"allergy": "yes"},
        {"allergy": 1},
        {"reason": True},
        {"reason": "a" * 4_001},
        {"reason": "a\x00"},
        {"smoking": "Sempre"},
        {"allergy": True, "allergy_details": True},
        {"unknown": "Sim"},
    ],
)
def test_answer_that_does_not_fit_its_question_is_rejected(patient, response_path, answers):
    assert get_error(patient.put(response_path, {"answers": answers})) == (422, "invalid_input")


def test_details_of_a_no_are_discarded(patient, response_path):
    answers = {"allergy": False, "allergy_details": "penicilina"}

    assert patient.put(response_path, {"answers": answers}).json()["answers"] == {"allergy": False}


def test_no_answers_a_required_question(patient, response_path):
    response = patient.post(f"{response_path}/submit", {"answers": REQUIRED_ANSWERS}).json()

    assert (response["status"], response["submittedAt"]) == ("submitted", "2027-03-01T12:00:00Z")


@pytest.mark.parametrize("reason", [{}, {"reason": None}, {"reason": " \n"}])
def test_missing_required_answer_is_named(patient, response_path, reason):
    response = patient.post(f"{response_path}/submit", {"answers": {"allergy": True} | reason})

    assert get_error(response) == (422, "answer_required")
    assert response.json()["field"] == "answers.reason"


@pytest.mark.parametrize("body", [None, {}])
def test_submission_without_answers_uses_the_saved_draft(patient, response_path, body):
    patient.put(response_path, {"answers": REQUIRED_ANSWERS})

    response = patient.post(f"{response_path}/submit", body).json()

    assert (response["status"], response["answers"]) == ("submitted", REQUIRED_ANSWERS)


def test_submission_by_staff_names_them(staff, response_path):
    response = staff.post(f"{response_path}/submit", {"answers": REQUIRED_ANSWERS})

    assert response.json()["submitterName"] == "Paula Nunes"


@pytest.mark.parametrize(("method", "suffix"), [("PUT", ""), ("POST", "/submit")])
def test_submitted_answers_cannot_be_changed(patient, submitted_path, method, suffix):
    request = {"answers": {"allergy": True, "reason": "Dor"}}

    response = patient.send_request(method, submitted_path + suffix, request)

    assert get_error(response) == (409, "anamnesis_submitted")
    assert patient.get(submitted_path).json()["answers"] == REQUIRED_ANSWERS


def test_submitted_response_cannot_be_deleted(staff, submitted_path):
    assert get_error(staff.delete(submitted_path)) == (409, "anamnesis_submitted")


def test_repeated_submission_succeeds_and_is_audited_once(database, patient, submitted_path):
    response = patient.post(f"{submitted_path}/submit", {"answers": REQUIRED_ANSWERS})

    events = database.list_rows(AuditEvent, entity_id=response.json()["id"], action="submitted")
    assert (response.status_code, len(events)) == (200, 1)


def test_submission_repeated_by_another_user_is_rejected(staff, submitted_path):
    assert get_error(staff.post(f"{submitted_path}/submit")) == (409, "anamnesis_submitted")


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PUT", ""), ("POST", "/submit")])
def test_unrelated_member_cannot_reach_a_response(
    patient, unrelated_member, response_path, method, suffix
):
    request = {"answers": REQUIRED_ANSWERS}

    response = unrelated_member.send_request(method, response_path + suffix, request)

    assert (response.status_code, patient.get(response_path).json()["answers"]) == (404, {})


@pytest.mark.usefixtures("response_path")
def test_unrelated_member_lists_no_response(patient, unrelated_member):
    response = unrelated_member.get("/anamnesis", params={"patientId": patient.patient_id})

    assert get_item_values(response, "id") == []
