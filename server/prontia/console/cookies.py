"""The session cookie, the CSRF token that derives from it, and the language cookie."""

import hmac
import re
from datetime import timedelta

from starlette.requests import Request
from starlette.responses import Response

from prontia.config import get_settings
from prontia.console.urls import CONSOLE_PATH
from prontia.i18n import Locale

# Holds a console token after login, and before it a random value for the login form's CSRF token.
SESSION_COOKIE = "prontia_session"
LOCALE_COOKIE = "prontia_locale"
LOCALE_COOKIE_LIFETIME = timedelta(days=365)


def set_session_cookie(response: Response, value: str) -> None:
    response.set_cookie(SESSION_COOKIE, value, path=CONSOLE_PATH, secure=True, httponly=True)


def get_session_cookie(request: Request) -> str:
    return request.cookies.get(SESSION_COOKIE, "")


def compute_csrf_token(session_cookie: str) -> str:
    secret = get_settings().jwt_secret.get_secret_value()
    return hmac.new(secret.encode(), f"csrf:{session_cookie}".encode(), "sha256").hexdigest()


def is_csrf_token_valid(request: Request, token: str) -> bool:
    session_cookie = get_session_cookie(request)
    expected_token = compute_csrf_token(session_cookie)
    return bool(session_cookie) and token.isascii() and hmac.compare_digest(token, expected_token)


def set_locale_cookie(response: Response, locale: Locale) -> None:
    max_age = int(LOCALE_COOKIE_LIFETIME.total_seconds())
    response.set_cookie(
        LOCALE_COOKIE, locale, max_age, path=CONSOLE_PATH, secure=True, httponly=True
    )


def get_locale(request: Request) -> Locale:
    """Return the chosen language, or else the first supported one that the browser lists."""
    browser_languages = re.findall(r"(?:^|,) *([a-z]+)", request.headers.get("accept-language", ""))
    for language in [request.cookies.get(LOCALE_COOKIE, ""), *browser_languages]:
        if language in list(Locale):
            return Locale(language)
    return Locale.PT
