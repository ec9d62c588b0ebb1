import pytest

from tests.support.appointments import book_appointment
from tests.support.console import get_field_errors, get_input_value, get_text, list_row_titles
from tests.support.responses import get_item_values

SERVICE = {"name": "Clareamento", "durationMinutes": "90", "price": "R$ 1.234,56"}
PROFESSIONAL = {"name": "Alice Prado", "specialty": "Endodontia"}


def test_new_service_reaches_the_app(console, patient):
    console.submit_form("services/new", SERVICE)

    assert get_item_values(patient.get("/services"), "price") == ["1234.56", "180.00", None]


def test_emptied_price_is_removed(console, clinic, patient):
    console.submit_form(f"services/{clinic.service_id}", SERVICE | {"name": "Limpeza", "price": ""})

    assert get_item_values(patient.get("/services"), "price") == [None, None]


@pytest.mark.parametrize(
    ("name", "text", "expected"),
    [
        ("name", "LIMPEZA", "Another service has this name."),
        ("price", "1.234", "Enter an amount such as 180.00 or 1,234.56."),
        ("durationMinutes", "721", "The maximum is 720."),
    ],
)
def test_invalid_service_is_rejected(console, name, text, expected):
    response = console.submit_form("services/new", SERVICE | {name: text})

    assert get_field_errors(response) == {name: expected}


def test_markup_in_a_name_stays_text(console):
    response = console.submit_form("services/new", SERVICE | {"name": "<b>{{ 1 }}</b>"})

    assert list_row_titles(response)[0] == "<b>{{ 1 }}</b>"


def test_new_issuer_reaches_the_app(console, staff):
    console.submit_form("issuers/new", {"legalName": "Marina Souza", "taxId": "012.345.678-90"})

    assert get_item_values(staff.get("/issuers"), "taxId") == ["12ABC34501DE35", "01234567890"]


def test_issuer_can_be_renamed(console, staff):
    [issuer] = staff.get("/issuers").json()["items"]

    console.submit_form(f"issuers/{issuer['id']}", {"legalName": "Nova", "taxId": issuer["taxId"]})

    assert get_item_values(staff.get("/issuers"), "legalName") == ["Nova"]


@pytest.mark.parametrize("section", ["issuers", "professionals", "services"])
def test_deactivated_row_stays_only_in_the_console(console, staff, section):
    row_id, *other_ids = get_item_values(staff.get(f"/{section}"), "id")

    response = console.submit_form(f"{section}/{row_id}/active")

    assert "Deactivated" in get_text(response)
    assert get_item_values(staff.get(f"/{section}"), "id") == other_ids


def test_reactivated_service_is_offered_as_before(console, clinic, staff):
    console.submit_form(f"services/{clinic.service_id}/active")
    console.submit_form(f"professionals/{clinic.professional_id}", PROFESSIONAL)

    console.submit_form(f"services/{clinic.service_id}/active", {"active": "True"})

    assert get_item_values(staff.get("/professionals"), "serviceIds")[0] == [clinic.service_id]


def test_new_professional_reaches_the_app(console, clinic, patient):
    fields = {"serviceIds": [clinic.service_id], "hours2": "8h às 12h e 13:30-18"}

    console.submit_form("professionals/new", PROFESSIONAL | fields)

    professional = patient.get("/professionals").json()["items"][0]
    assert professional["serviceIds"] == [clinic.service_id]
    assert professional["workingHours"] == [
        {"weekday": 2, "start": "08:00:00", "end": "12:00:00"},
        {"weekday": 2, "start": "13:30:00", "end": "18:00:00"},
    ]


def test_professional_form_shows_the_stored_hours(console, clinic):
    response = console.open_page(f"professionals/{clinic.professional_id}")

    assert get_input_value(response, "hours7") == "08:00–12:00, 13:00–18:00"


def test_invalid_hours_are_reported_for_their_day(console):
    fields = {"hours1": "8-12", "hours2": "8-12, 11-15"}

    response = console.submit_form("professionals/new", PROFESSIONAL | fields)

    assert list(get_field_errors(response)) == ["hours2"]


def test_professional_cannot_offer_a_service_of_another_clinic(console, other_clinic, staff):
    fields = {"serviceIds": [other_clinic.service_id]}

    response = console.submit_form("professionals/new", PROFESSIONAL | fields)

    assert response.status_code == 422
    assert get_item_values(staff.get("/professionals"), "name") == ["Marina Souza", "Rafael Lima"]


@pytest.mark.parametrize(
    ("suffix", "expected"), [("", ["Ana Ribeiro"]), ("/active", ["Ana Ribeiro", "Bruno Costa"])]
)
def test_change_to_a_professional_lists_affected_appointments_and_cancels_none(
    console, clinic, staff, patient, other_patient, suffix, expected
):
    book_appointment(patient, clinic, "2027-03-03T10:00:00-03:00")
    book_appointment(other_patient, clinic, "2027-03-03T14:00:00-03:00")

    response = console.submit_form(
        f"professionals/{clinic.professional_id}{suffix}", PROFESSIONAL | {"hours3": "10:30-18"}
    )

    assert list_row_titles(response) == expected
    assert get_item_values(staff.get("/appointments"), "status") == ["scheduled", "scheduled"]
