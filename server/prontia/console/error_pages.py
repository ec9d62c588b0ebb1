"""Conversion of exceptions to a redirect or an error page."""

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from prontia.accounts.errors import PasswordChangeRequiredError
from prontia.console.error_texts import describe_api_error
from prontia.console.rendering import render_page
from prontia.console.urls import LOGIN_PATH, PASSWORD_PATH, redirect_to
from prontia.error_handlers import CONNECTION_ERRORS, convert_error
from prontia.errors import UnauthenticatedError


def register_error_pages(console: FastAPI) -> None:
    error_classes = (HTTPException, RequestValidationError, DBAPIError, Exception)
    for error_class in (*error_classes, *CONNECTION_ERRORS):
        console.add_exception_handler(error_class, _handle_error)


async def _handle_error(request: Request, error: Exception) -> Response:
    api_error = convert_error(error)
    if isinstance(api_error, UnauthenticatedError):
        return redirect_to(LOGIN_PATH)
    if isinstance(api_error, PasswordChangeRequiredError):
        return redirect_to(PASSWORD_PATH)
    response = render_page(request, "error.html", error=describe_api_error(api_error))
    response.status_code = api_error.status
    return response
