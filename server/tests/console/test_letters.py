import re
from uuid import uuid4

import pytest

from prontia.accounts.models import Membership
from tests.support.console import get_alert, get_text, list_printed_secrets, list_row_titles
from tests.support.patients import create_patient


def test_batch_lists_only_patients_without_a_login(console, manager, patient):
    create_patient(manager, "João da Silva")

    assert list_row_titles(console.open_page("letters")) == ["João da Silva"]


def test_letter_logs_in_as_its_patient(client, console, manager):
    patient_id = create_patient(manager)["id"]
    letter = console.submit_form("letters", {"patientIds": [patient_id]})
    login, password = list_printed_secrets(letter)

    account = client.post("/auth/login", json={"login": login, "password": password}).json()

    assert [membership["patientId"] for membership in account["memberships"]] == [patient_id]


def test_letter_is_in_the_clinics_language(console, manager):
    patient_id = create_patient(manager)["id"]

    letter = console.submit_form("letters", {"patientIds": [patient_id]})

    assert "Esta senha vale até 08/03/2027, 09:00." in get_text(letter)


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Conceição da Silva D'Ávila", "conceicao.davila"), ("Iara", "iara"), ("王芳", "paciente")],
)
def test_namesakes_get_distinct_logins_from_their_name(console, manager, name, expected):
    patient_ids = [create_patient(manager, name)["id"], create_patient(manager, name)["id"]]

    letters = console.submit_form("letters", {"patientIds": patient_ids})

    first_login, second_login = list_printed_secrets(letters)[::2]
    assert first_login == expected
    assert re.fullmatch(rf"{expected}\d", second_login)


def test_repeated_batch_creates_no_second_login(database, console, patient):
    console.submit_form("letters", {"patientIds": [patient.patient_id]})

    assert len(database.list_rows(Membership, patient_id=patient.patient_id)) == 1


def test_batch_ignores_patients_of_another_clinic(database, console, other_clinic_manager):
    patient_id = create_patient(other_clinic_manager, "João da Silva")["id"]

    console.submit_form("letters", {"patientIds": [patient_id]})

    assert database.list_rows(Membership, patient_id=patient_id) == []


def test_empty_batch_asks_for_a_patient(console):
    assert get_alert(console.submit_form("letters")).startswith("Choose at least one")


def test_batch_above_the_limit_is_rejected(console):
    patient_ids = [str(uuid4()) for _ in range(26)]

    assert console.submit_form("letters", {"patientIds": patient_ids}).status_code == 422


def test_credentials_are_mailed_on_request(console, manager, mailbox):
    patient_id = create_patient(manager, email=mailbox.address)["id"]

    letter = console.submit_form("letters", {"patientIds": [patient_id], "sendsMail": "True"})

    _login, password = list_printed_secrets(letter)
    [mail] = mailbox.list_mail()
    assert f"Senha provisória: {password}" in mail.paragraphs


def test_credentials_are_not_mailed_by_default(console, manager, mailbox):
    patient_id = create_patient(manager, email=mailbox.address)["id"]

    console.submit_form("letters", {"patientIds": [patient_id]})

    assert mailbox.list_mail() == []
