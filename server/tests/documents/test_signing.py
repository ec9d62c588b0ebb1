from datetime import date
from functools import partial

import pytest

from prontia.documents.models import Signature
from prontia.patients.models import Patient
from tests.support.documents import (
    AT_CLINIC,
    create_draft,
    draw_signature,
    fetch_document,
    issue_document,
    send_release,
    send_signature,
    send_withdrawal,
)
from tests.support.responses import get_error, send_concurrently

MINOR_BIRTH_DATE = date(2009, 3, 2)


def test_patient_signature_completes_the_document(signed_contract):
    assert (signed_contract["status"], signed_contract["awaitedParties"]) == ("signed", [])


def test_signature_has_the_time_of_the_server(signed_contract):
    assert signed_contract["signatures"][0]["signedAt"] == "2027-03-01T12:00:00Z"


def test_image_path_serves_the_uploaded_image(patient, signed_contract):
    response = patient.get(signed_contract["signatures"][0]["imagePath"])

    assert (response.headers["content-type"], response.content) == ("image/png", draw_signature())


@pytest.mark.parametrize(
    ("location", "expected"),
    [
        (AT_CLINIC, (-23.5614, 12, True)),
        ({"lat": -23.5650, "lng": -46.6559}, (-23.5650, None, False)),
        ({"lat": 0, "lng": 0}, (0, None, False)),
        ({}, (None, None, False)),
    ],
)
def test_location_of_signing_is_recorded(patient, contract, location, expected):
    [signature] = send_signature(patient, contract, **location).json()["signatures"]

    assert (signature["lat"], signature["accuracyM"], signature["isAtClinic"]) == expected


@pytest.mark.parametrize(
    ("fields", "field"),
    [
        ({"lat": -23.5}, "lng"),
        ({"lat": 91, "lng": 0}, "lat"),
        ({"lat": "nan", "lng": 0}, "lat"),
        ({"accuracy": -1}, "accuracy"),
        ({"time": "2027-03-01T09:00:00"}, "time"),
    ],
)
def test_invalid_evidence_names_the_field(patient, contract, fields, field):
    response = send_signature(patient, contract, **fields)

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_staff_signature_requires_a_location(staff, contract):
    assert get_error(send_signature(staff, contract)) == (422, "signature_location_required")


def test_staff_sign_on_behalf_of_the_issuer(staff, contract):
    document = send_signature(staff, contract, **AT_CLINIC).json()

    assert (document["status"], document["awaitedParties"]) == ("pending_signature", ["patient"])
    assert document["signatures"][0]["onBehalfOf"] == "Aurora Odontologia Ltda."


def test_draft_signed_for_the_issuer_can_be_released(staff, draft):
    send_signature(staff, draft, **AT_CLINIC)

    assert send_release(staff, draft).json()["awaitedParties"] == ["patient"]


def test_contract_without_issuer_is_not_signed(staff, patient):
    draft = create_draft(staff, patient, issuerId=None)

    assert get_error(send_signature(staff, draft, **AT_CLINIC)) == (409, "issuer_required")


def test_staff_cannot_sign_after_the_patient(staff, signed_contract):
    response = send_signature(staff, signed_contract, **AT_CLINIC)

    assert get_error(response) == (409, "document_not_signable")


def test_issuer_is_signed_for_only_once(staff, manager, contract):
    send_signature(staff, contract, **AT_CLINIC)

    response = send_signature(manager, contract, **AT_CLINIC)

    assert get_error(response) == (409, "document_not_signable")


def test_staff_cannot_sign_a_consent(staff, patient):
    consent = issue_document(staff, patient, "consent")

    assert get_error(send_signature(staff, consent, **AT_CLINIC)) == (409, "document_not_signable")


def test_patient_cannot_sign_an_evaluation(staff, patient):
    evaluation = issue_document(staff, patient, "evaluation")

    assert get_error(send_signature(patient, evaluation)) == (409, "document_not_signable")


def test_repeated_signing_returns_the_current_document(patient, signed_contract):
    assert send_signature(patient, signed_contract, **AT_CLINIC).json() == signed_contract


def test_simultaneous_signings_store_one_signature(database, patient, contract):
    responses = send_concurrently([partial(send_signature, patient, contract)] * 4)

    assert [response.status_code for response in responses] == [200, 200, 200, 200]
    assert len(database.list_rows(Signature, document_id=contract["id"])) == 1


def test_one_of_simultaneous_signing_and_withdrawal_succeeds(staff, patient, contract):
    responses = send_concurrently(
        [partial(send_signature, patient, contract), partial(send_withdrawal, staff, contract)]
    )

    assert sorted(response.is_success for response in responses) == [False, True]


@pytest.mark.parametrize(
    ("birth_date", "document_type", "expected"),
    [
        (MINOR_BIRTH_DATE, "contract", (403, "guardian_required")),
        (MINOR_BIRTH_DATE, "consent", (200, None)),
        (date(2009, 3, 1), "contract", (200, None)),
    ],
)
def test_own_login_signs_contracts_from_age_18(
    database, staff, patient, birth_date, document_type, expected
):
    database.update_row(Patient, patient.patient_id, birth_date=birth_date)
    document = issue_document(staff, patient, document_type)

    assert get_error(send_signature(patient, document)) == expected


def test_minor_is_told_that_a_guardian_signs(database, patient, contract):
    database.update_row(Patient, patient.patient_id, birth_date=MINOR_BIRTH_DATE)

    document = fetch_document(patient, contract)

    assert (document["canSign"], document["requiresGuardian"]) == (False, True)


def test_guardian_signs_on_behalf_of_a_minor(database, patient, guardian, contract):
    database.update_row(Patient, patient.patient_id, birth_date=MINOR_BIRTH_DATE)

    [signature] = send_signature(guardian, contract).json()["signatures"]

    assert (signature["signerName"], signature["onBehalfOf"]) == ("Clara Ribeiro", "Ana Ribeiro")


def test_guardian_cannot_sign_after_the_patient(guardian, signed_contract):
    assert get_error(send_signature(guardian, signed_contract)) == (409, "document_not_signable")
