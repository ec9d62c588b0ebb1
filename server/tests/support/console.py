import html
import re

from fastapi.testclient import TestClient


class Browser:
    """A visitor of the console, with cookies of its own. A relative path is inside the clinic."""

    def __init__(self, client, clinic_id):
        self.clinic_path = f"/admin/clinics/{clinic_id}/"
        self.client = TestClient(
            client.app, "https://testserver", headers={"Accept-Language": "en"}
        )
        # Shares the running application's event loop and connection pool.
        self.client.portal = client.portal
        self.client.app_state.update(client.app_state)

    def open_page(self, path, **params):
        return self.client.get(self.resolve_path(path), params=params or None)

    def submit_form(self, path, fields=None, files=None):
        data = {"csrfToken": self.get_csrf_token()} | (fields or {})
        return self.client.post(self.resolve_path(path), data=data, files=files)

    def get_csrf_token(self):
        return get_input_value(self.open_page("/admin/login"), "csrfToken")

    def submit_login(self, login, password):
        return self.submit_form("/admin/login", {"login": login, "password": password})

    def resolve_path(self, path):
        return path if path.startswith("/") else self.clinic_path + path


def open_console(member):
    browser = Browser(member.client, member.clinic_id)
    response = browser.submit_login(member.login, member.password)
    assert response.status_code == 200, get_text(response)
    return browser


def get_text(response):
    return _remove_markup(response.text.partition("<main")[2].partition(">")[2])


def get_input_value(response, name):
    [tag, *_] = re.findall(rf'<input[^>]* name="{re.escape(name)}"[^>]*>', response.text)
    return html.unescape(re.search(r'value="([^"]*)"', tag)[1])


def get_field_errors(response):
    errors = re.findall(r'<small id="([^"]+)-note" class="error">(.*?)</small>', response.text)
    return {name: html.unescape(text) for name, text in errors}


def get_alert(response):
    return _remove_markup(re.search(r'role="alert">(.*?)</p>', response.text, re.DOTALL)[1])


def list_row_titles(response):
    titles = re.findall(r"<strong>([^<]*)</strong>\s*<small>", response.text)
    return [html.unescape(title) for title in titles]


def list_printed_secrets(response):
    """Return a link code, or each letter's login followed by its password."""
    return re.findall(r"<dd>([^<]*)</dd>", response.text)


def open_next_page(browser, response):
    query = html.unescape(re.search(r'rel="next" href="([^"]*)"', response.text)[1])
    return browser.open_page(response.url.path + query)


def _remove_markup(markup):
    return " ".join(html.unescape(re.sub(r"<[^>]*>", " ", markup)).split())
