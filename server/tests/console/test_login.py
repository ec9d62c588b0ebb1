from datetime import timedelta

import pytest

from prontia.accounts.models import Membership, User
from tests.support.clock import NOW
from tests.support.console import get_alert, get_field_errors, get_text, list_row_titles
from tests.support.responses import get_error

NEW_PASSWORD_FIELDS = {"newPassword": "a new password", "repeatedPassword": "a new password"}


@pytest.fixture
def new_manager(database, manager):
    database.update_row(User, manager.user_id, password_expires_at=NOW + timedelta(days=1))
    return manager


def test_manager_of_one_clinic_lands_on_its_overview(browser, manager):
    response = browser.submit_login(manager.login, manager.password)

    assert response.url.path == f"/admin/clinics/{manager.clinic_id}/"


def test_session_cookie_is_secure_and_limited_to_the_console(browser, manager):
    response = browser.submit_login(manager.login, manager.password)

    _value, *attributes = response.history[0].headers["Set-Cookie"].split("; ")
    assert attributes == ["HttpOnly", "Path=/admin", "SameSite=lax", "Secure"]


def test_manager_of_two_clinics_chooses_one(browser, other_clinic, manager):
    other_clinic.add_membership(manager, "manager")

    response = browser.submit_login(manager.login, manager.password)

    assert list_row_titles(response) == ["Clínica Aurora", "Clínica Boreal"]


def test_wrong_password_is_rejected_and_not_echoed(browser, manager):
    response = browser.submit_login(manager.login, "wrong password")

    assert get_alert(response) == "Invalid credentials"
    assert "wrong password" not in response.text


@pytest.mark.parametrize("role", ["patient", "staff"])
def test_other_roles_cannot_log_in(browser, clinic, role):
    member = clinic.create_member(role)

    response = browser.submit_login(member.login, member.password)

    assert get_alert(response) == "Only the clinic's managers can use its console."
    assert browser.open_page("/admin/").url.path == "/admin/login"


def test_failed_logins_count_towards_the_api_throttle(browser, manager):
    for _ in range(10):
        browser.submit_login(manager.login, "wrong password")

    response = browser.submit_login(manager.login, manager.password)

    assert get_alert(response) == "Too many attempts. Try again in 15 min."
    assert get_error(manager.send_login()) == (429, "throttled")


def test_temporary_password_allows_only_the_password_page(browser, new_manager):
    browser.submit_login(new_manager.login, new_manager.password)

    assert browser.open_page("accounts").url.path == "/admin/password"


def test_replacing_temporary_password_opens_the_overview(browser, new_manager):
    browser.submit_login(new_manager.login, new_manager.password)

    response = browser.submit_form("/admin/password", NEW_PASSWORD_FIELDS)

    assert "Hello, Helena Dias" in get_text(response)
    assert new_manager.send_login(password="a new password").status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"repeatedPassword": "another"}, {"repeatedPassword": "The passwords don't match."}),
        ({"currentPassword": "wrong"}, {"currentPassword": "This isn't your current password."}),
        (
            {"newPassword": "short", "repeatedPassword": "short"},
            {"newPassword": "Use from 8 to 72 characters."},
        ),
    ],
)
def test_password_error_is_beside_its_field(console, manager, fields, expected):
    valid_fields = NEW_PASSWORD_FIELDS | {"currentPassword": manager.password}

    response = console.submit_form("/admin/password", valid_fields | fields)

    assert get_field_errors(response) == expected


def test_logout_revokes_the_cookie(browser, console):
    browser.client.cookies.update(console.client.cookies)

    console.submit_form("/admin/logout")

    assert browser.open_page("accounts").url.path == "/admin/login"


def test_session_ends_after_eight_hours(clock, console):
    clock.shift(timedelta(hours=8))

    assert console.open_page("accounts").url.path == "/admin/login"


@pytest.mark.parametrize("values", [{"active": False}, {"role": "staff"}])
def test_former_manager_loses_the_console_at_once(database, console, manager, values):
    database.update_row(Membership, manager.membership_id, **values)

    assert console.open_page("accounts").status_code == 403


def test_blocked_manager_loses_the_console_at_once(database, console, manager):
    database.update_row(User, manager.user_id, is_blocked=True)

    assert console.open_page("accounts").status_code == 403


def test_access_token_is_not_a_session_cookie(browser, manager):
    browser.client.cookies.set("prontia_session", manager.access_token)

    assert browser.open_page("accounts").url.path == "/admin/login"


def test_session_cookie_is_not_an_access_token(console, manager):
    manager.access_token = console.client.cookies["prontia_session"]

    assert get_error(manager.get("/services")) == (401, "unauthenticated")


@pytest.mark.parametrize(
    ("header", "expected"),
    [("es-AR,en;q=0.8", "Iniciar sesión"), ("fr, en-GB;q=0.5", "Sign in"), ("fr", "Entrar")],
)
def test_language_follows_the_browser(browser, header, expected):
    browser.client.headers["Accept-Language"] = header

    assert get_text(browser.open_page("/admin")).startswith(expected)


def test_chosen_language_overrides_the_browser(browser):
    response = browser.open_page("/admin/language/es", next="/admin/login")

    assert get_text(response).startswith("Iniciar sesión")


def test_language_link_returns_only_to_the_console(browser):
    response = browser.open_page("/admin/language/es", next="/health")

    assert response.history[0].headers["Location"] == "/admin/"
