import pytest
import qrcode
from qrcode.image.svg import SvgPathImage

from prontia.checkin.qr_payload import build_qr_payload
from prontia.clinics.models import Clinic, PixAccount
from tests.support.clinic import create_clinic
from tests.support.console import get_field_errors, get_input_value, get_text, open_console

DETAILS = {
    "name": "Clínica Nova",
    "platform": "medical",
    "timezone": "America/Manaus",
    "lat": "-3,1019",
    "lng": "-60.025",
    "phone": "+55 (92) 5555-0100",
    "address": "Rua das Flores, 10",
    "clockRadiusM": "80",
    "cancelCutoffH": "0",
}
PIX = {"keyType": "phone", "key": "(11) 95555-0142", "merchantName": "A", "merchantCity": "B"}


def test_details_reach_the_app(console, clinic, patient):
    console.submit_form("details", DETAILS)

    [membership] = patient.get("/me").json()["memberships"]
    assert membership["clinic"] == DETAILS | {
        "id": clinic.id,
        "lat": -3.1019,
        "lng": -60.025,
        "phone": "9255550100",
        "clockRadiusM": 80,
        "cancelCutoffH": 0,
    }


@pytest.mark.parametrize(
    ("name", "text", "expected"),
    [
        ("name", " ", "Fill in this field."),
        ("name", "a" * 201, "Use at most 200 characters."),
        ("name", "a\0", "This value isn't valid."),
        ("lat", "91", "The maximum is 90."),
        ("lat", "nan", "This value isn't valid."),
        ("lng", '"><b>', "Enter a number, such as -23.5614."),
        ("phone", "5555-0100", "Enter the phone with its area code."),
        ("clockRadiusM", "0", "The minimum is 1."),
        ("cancelCutoffH", "1,5", "Enter a whole number."),
    ],
)
def test_invalid_detail_is_kept_with_its_error(console, name, text, expected):
    response = console.submit_form("details", DETAILS | {name: text})

    assert get_field_errors(response) == {name: expected}
    assert get_input_value(response, name) == text


def test_all_errors_are_shown_in_the_chosen_language(console):
    console.open_page("/admin/language/pt")

    response = console.submit_form("details", DETAILS | {"name": "", "phone": "1"})

    assert get_field_errors(response) == {
        "name": "Preencha este campo.",
        "phone": "Informe o telefone com DDD.",
    }


def test_second_pix_key_replaces_the_first(database, console, clinic):
    console.submit_form("pix", PIX | {"keyType": "email", "key": "pix@example.com"})

    console.submit_form("pix", PIX)

    [account] = database.list_rows(PixAccount, clinic_id=clinic.id)
    assert (account.key_type, account.key) == ("phone", "+5511955550142")


def test_pix_key_must_match_its_type(console):
    response = console.submit_form("pix", PIX | {"keyType": "random"})

    assert get_field_errors(response) == {"key": "This isn't a valid key of the chosen type."}


def test_pix_key_can_be_removed(database, console, clinic):
    console.submit_form("pix", PIX)

    console.submit_form("pix/delete")

    assert database.list_rows(PixAccount, clinic_id=clinic.id) == []


def test_poster_encodes_the_check_in_payload(database, console, clinic):
    [clinic_row] = database.list_rows(Clinic, id=clinic.id)
    expected_image = qrcode.make(build_qr_payload(clinic_row), image_factory=SvgPathImage)

    assert console.open_page("poster/qr.svg").content == expected_image.to_string()


def test_replacing_changes_the_posters_code(console):
    original_image = console.open_page("poster/qr.svg").content

    console.submit_form("poster/replace")

    assert console.open_page("poster/qr.svg").content != original_image


def test_empty_clinic_has_every_step_to_do(database):
    clinic = create_clinic(database, services=[], professionals=[], issuers=[])

    response = open_console(clinic.create_member("manager")).open_page("")

    assert "0 of 8 steps" in get_text(response)


def test_complete_clinic_has_no_step_to_do(console, clinician, patient):
    console.submit_form("details", DETAILS)
    console.submit_form("pix", PIX)

    assert "8 of 8 steps" in get_text(console.open_page(""))
