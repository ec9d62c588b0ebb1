"""The pages outside any clinic: login, password, language and the choice of a clinic."""

import secrets
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from prontia.accounts import password_changes
from prontia.accounts.schemas import LoginRequest, PasswordChangeRequest
from prontia.console import cookies
from prontia.console.authentication import log_in_manager, log_out_manager
from prontia.console.dependencies import (
    ConsoleSessionId,
    ConsoleUser,
    ManagerMemberships,
    SubmittedForm,
)
from prontia.console.messages import validation
from prontia.console.messages.notices import Notice
from prontia.console.rendering import render_page
from prontia.console.urls import HOME_PATH, LOGIN_PATH, build_clinic_path, redirect_to
from prontia.dependencies import Session
from prontia.i18n import Locale

router = APIRouter()


@router.get("/")
async def show_clinics(request: Request, memberships: ManagerMemberships) -> Response:
    if len(memberships) > 1:
        return render_page(request, "clinics.html", memberships=memberships)
    query = f"?{request.url.query}" if request.url.query else ""
    return redirect_to(f"{build_clinic_path(memberships[0].clinic_id)}/{query}")


@router.get("/login")
async def show_login_form(request: Request) -> Response:
    session_cookie = cookies.get_session_cookie(request) or secrets.token_urlsafe()
    csrf_token = cookies.compute_csrf_token(session_cookie)
    response = render_page(request, "login.html", csrf_token=csrf_token)
    cookies.set_session_cookie(response, session_cookie)
    return response


@router.post("/login")
async def log_in(request: Request, session: Session, form: SubmittedForm) -> Response:
    async with form.capture_errors(session):
        token = await log_in_manager(session, form.validate_as(LoginRequest))
        response = redirect_to(HOME_PATH)
        cookies.set_session_cookie(response, token)
        return response
    return render_page(request, "login.html", form)


@router.post("/logout")
async def log_out(auth_session_id: ConsoleSessionId, session: Session) -> Response:
    await log_out_manager(session, auth_session_id)
    response = redirect_to(LOGIN_PATH)
    cookies.set_session_cookie(response, secrets.token_urlsafe())
    return response


@router.get("/password")
async def show_password_form(request: Request, user: ConsoleUser) -> Response:
    return render_page(request, "password.html", is_temporary=user.password_expires_at is not None)


@router.post("/password")
async def change_password(
    request: Request,
    auth_session_id: ConsoleSessionId,
    session: Session,
    user: ConsoleUser,
    form: SubmittedForm,
) -> Response:
    is_temporary = user.password_expires_at is not None
    if form.get_value("repeatedPassword") != form.get_value("newPassword"):
        form.add_error("repeatedPassword", validation.PASSWORD_MISMATCH)
    async with form.capture_errors(session):
        change = form.validate_as(PasswordChangeRequest)
        await password_changes.change_password(session, user, auth_session_id, change)
        return redirect_to(f"{HOME_PATH}?notice={Notice.PASSWORD_CHANGED}")
    return render_page(request, "password.html", form, is_temporary=is_temporary)


@router.get("/language/{locale}")
async def change_language(
    locale: Locale, return_url: Annotated[str, Query(alias="next")] = HOME_PATH
) -> Response:
    response = redirect_to(return_url if return_url.startswith(HOME_PATH) else HOME_PATH)
    cookies.set_locale_cookie(response, locale)
    return response
