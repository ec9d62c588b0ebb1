"""Properties of every route of the console."""

import re

import pytest
import time_machine

from prontia.accounts.link_codes import issue_link_code
from prontia.accounts.models import LinkCode
from prontia.accounts.schemas import MembershipInput
from prontia.anamnesis.models import AnamnesisTemplate
from prontia.audit.models import AuditEvent
from prontia.clinics.models import Issuer
from prontia.console.app import create_console
from prontia.documents.models import DocumentTemplate
from tests.support.appointments import create_block
from tests.support.clinic import create_clinic
from tests.support.clock import NOW
from tests.support.console import get_alert, open_console

CLINIC_PREFIX = "/admin/clinics/{clinic_id}"
ROUTES = [
    (method.upper(), f"/admin{path}")
    for path, operations in create_console().openapi()["paths"].items()
    for method in operations
]
CLINIC_ROUTES = [route for route in ROUTES if route[1].startswith(CLINIC_PREFIX)]
ROW_ROUTES = [route for route in CLINIC_ROUTES if route[1].count("_id}") > 1]
POST_PATHS = [path for method, path in ROUTES if method == "POST"]
PAGE_PATHS = [path for method, path in ROUTES if method == "GET" and not path.endswith(".svg")]

# Enough for every form that edits a row, so that only the row's clinic can reject it.
VALID_FIELDS = {
    "name": "Changed",
    "durationMinutes": "30",
    "legalName": "Changed",
    "taxId": "12.ABC.345/01DE-35",
    "specialty": "Changed",
    "role": "manager",
    "type": "consent",
    "title": "Changed",
    "body": "Changed",
    "questions.0.text": "Changed",
    "questions.0.kind": "text",
    "questions.0.position": "1",
}


@pytest.fixture(scope="module")
def clinic(database):
    """No test here changes the clinic, so they share it and its logins."""
    with time_machine.travel(NOW, tick=False):
        yield create_clinic(database)


@pytest.fixture(scope="module")
def console(clinic):
    return open_console(clinic.create_member("manager"))


@pytest.fixture(scope="module")
def other_manager(database, clinic):
    """The manager of another clinic, who is only staff in this one."""
    member = create_clinic(database).create_member("manager")
    clinic.add_membership(member, "staff")
    return member


@pytest.fixture(scope="module")
def other_console(other_manager):
    return open_console(other_manager)


@pytest.fixture(scope="module")
def path_values(database, clinic):
    staff, patient = clinic.create_member("staff"), clinic.create_member("patient")
    owner = {"clinic_id": clinic.actor.clinic_id}
    template = database.insert_row(DocumentTemplate(**owner, type="consent", title="T", body="B"))
    database.insert_row(AnamnesisTemplate(**owner, id=template.id, name="Form", questions=[]))
    database.run_operation(issue_link_code, clinic.actor, MembershipInput(role="staff"))
    return {
        "block_id": create_block(staff, "2027-03-02T08:00:00Z", "2027-03-02T09:00:00Z")["id"],
        "clinic_id": clinic.id,
        "issuer_id": database.list_rows(Issuer, **owner)[0].id,
        "kind": "titles",
        "link_code_id": database.list_rows(LinkCode, **owner)[0].id,
        "locale": "en",
        "membership_id": staff.membership_id,
        "method": "account",
        "patient_id": patient.patient_id,
        "professional_id": clinic.professional_id,
        "service_id": clinic.service_id,
        "template_id": template.id,
        "user_id": staff.user_id,
    }


def send_request(browser, method, path):
    return browser.open_page(path) if method == "GET" else browser.submit_form(path, VALID_FIELDS)


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_is_private_and_loads_nothing_from_another_host(console, path_values, path):
    response = console.open_page(path.format(**path_values))

    assert response.status_code == 200
    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["Content-Security-Policy"].startswith("default-src 'self';")
    assert re.findall(r'(?:href|src|action)="(?:\w+:|//)', response.text) == []


@pytest.mark.parametrize(("method", "path"), CLINIC_ROUTES)
def test_route_requires_login(browser, path_values, method, path):
    assert send_request(browser, method, path.format(**path_values)).url.path == "/admin/login"


@pytest.mark.parametrize(("method", "path"), CLINIC_ROUTES)
def test_route_rejects_staff_who_manage_another_clinic(other_console, path_values, method, path):
    response = send_request(other_console, method, path.format(**path_values))

    assert get_alert(response) == "Only the clinic's managers can use its console."


@pytest.mark.parametrize(("method", "path"), ROW_ROUTES)
def test_row_of_another_clinic_is_not_found(
    database, path_values, other_manager, other_console, method, path
):
    other_path = path.format(**path_values | {"clinic_id": other_manager.clinic_id})

    response = send_request(other_console, method, other_path)

    assert response.status_code == 404
    assert database.list_rows(AuditEvent, user_id=other_manager.user_id) == []


@pytest.mark.parametrize("path", POST_PATHS)
def test_form_requires_csrf_token(console, path_values, path):
    response = console.submit_form(path.format(**path_values), {"csrfToken": ""})

    assert get_alert(response).startswith("This form has expired.")


def test_csrf_token_of_another_session_is_rejected(console, manager):
    fields = VALID_FIELDS | {"csrfToken": open_console(manager).get_csrf_token()}

    assert console.submit_form("services/new", fields).status_code == 403


def test_login_without_its_cookie_is_rejected(browser, manager):
    fields = {"login": manager.login, "password": manager.password}
    fields["csrfToken"] = browser.get_csrf_token()
    browser.client.cookies.clear()

    assert browser.client.post("/admin/login", data=fields).status_code == 403


def test_console_is_not_in_the_openapi_file(client):
    document = client.get("/openapi.json").json()

    assert [path for path in document["paths"] if path.startswith("/admin")] == []
    assert "last_manager" not in document["components"]["schemas"]["ErrorCode"]["enum"]


@pytest.mark.parametrize("name", ["theme.css", "icons.svg", "fonts/Inter-Regular.ttf"])
def test_static_file_needs_no_login(browser, name):
    response = browser.open_page(f"/admin/static/{name}")

    assert (response.status_code, response.history) == (200, [])
