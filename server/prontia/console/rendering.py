"""The Jinja environments, one for each language, and the values that every template receives."""

from functools import cache, partial
from importlib.metadata import version

from babel.numbers import format_decimal
from jinja2 import Environment, PackageLoader, StrictUndefined
from starlette.requests import Request
from starlette.responses import HTMLResponse

from prontia.clock import get_now
from prontia.console import messages, urls
from prontia.console.cookies import compute_csrf_token, get_locale, get_session_cookie
from prontia.console.formatting import format_initials, format_period, format_weekday
from prontia.console.forms import Form
from prontia.i18n import Locale, Message, format_date, format_instant, format_money
from prontia.mail.queue import is_mail_enabled
from prontia.phones import format_phone
from prontia.tax_ids import format_tax_id

LANGUAGE_NAMES = {Locale.PT: "Português", Locale.EN: "English", Locale.ES: "Español"}


def render_page(
    request: Request, template: str, form: Form | None = None, **values: object
) -> HTMLResponse:
    form = form or Form()
    csrf_token = compute_csrf_token(get_session_cookie(request))
    defaults = {"request": request, "form": form, "csrf_token": csrf_token}
    environment = _create_environment(get_locale(request))
    html = environment.get_template(template).render(defaults | values)
    return HTMLResponse(html, form.status_code)


@cache
def _create_environment(locale: Locale) -> Environment:
    def translate_message(message: Message, /, **values: object) -> str:
        return message.translate(locale, **values)

    environment = Environment(
        loader=PackageLoader("prontia.console"),
        autoescape=True,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.globals.update(
        t=translate_message,
        messages=messages,
        locale=locale,
        urls=urls,
        version=version("prontia"),
        language_names=LANGUAGE_NAMES,
        format_period=partial(format_period, locale=locale),
        get_now=get_now,
        is_mail_enabled=is_mail_enabled,
    )
    environment.filters.update(
        date=partial(format_date, locale=locale),
        instant=partial(format_instant, locale=locale),
        money=partial(format_money, locale=locale),
        number=partial(format_decimal, locale=locale),
        phone=format_phone,
        tax_id=format_tax_id,
        weekday=partial(format_weekday, locale=locale),
        initials=format_initials,
    )
    return environment
