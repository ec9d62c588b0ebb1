"""Conversion of exceptions to the API's error response."""

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from prontia.errors import (
    ApiError,
    DatabaseUnavailableError,
    InternalError,
    InvalidInputError,
    MethodNotAllowedError,
    NotFoundError,
    convert_validation_errors,
)
from prontia.schemas import ApiModel

# What opening or checking out a connection raises while PostgreSQL is down or saturated.
CONNECTION_ERRORS: tuple[type[Exception], ...] = (
    OSError,
    exc.TimeoutError,
    asyncpg.PostgresConnectionError,
    asyncpg.OperatorInterventionError,
    asyncpg.TooManyConnectionsError,
)

logger = structlog.get_logger()


class ErrorResponse(ApiModel):
    code: str
    detail: str
    field: str | None = None
    values: dict[str, str | int] | None = None


def register_error_handlers(app: FastAPI) -> None:
    error_classes = (HTTPException, RequestValidationError, exc.DBAPIError, Exception)
    for error_class in (*error_classes, *CONNECTION_ERRORS):
        app.add_exception_handler(error_class, _handle_error)


def convert_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return convert_validation_errors([_remove_source(details) for details in error.errors()])
    if isinstance(error, HTTPException):
        return _convert_framework_error(error)
    if isinstance(error, CONNECTION_ERRORS):
        return DatabaseUnavailableError()
    if isinstance(error, exc.DBAPIError) and error.connection_invalidated:
        return DatabaseUnavailableError()
    return InternalError()


def _remove_source(details: ErrorDetails) -> ErrorDetails:
    """Drop FastAPI's "body" or "query" prefix, and the byte offset of a JSON syntax error."""
    location = () if details["type"] == "json_invalid" else details["loc"][1:]
    return {**details, "loc": location}


def _convert_framework_error(error: HTTPException) -> ApiError:
    if error.status_code == NotFoundError.status:
        return NotFoundError(entity="Route")
    if error.status_code == MethodNotAllowedError.status:
        return MethodNotAllowedError()
    return InvalidInputError("body", reason=error.detail)


async def _handle_error(_request: Request, error: Exception) -> JSONResponse:
    api_error = convert_error(error)
    # Starlette re-raises, for uvicorn to log, only what the handler of Exception receives.
    if isinstance(error, exc.DBAPIError) and isinstance(api_error, InternalError):
        logger.error("statement_failed", exc_info=error)
    body = ErrorResponse(
        code=api_error.code,
        detail=api_error.detail,
        field=api_error.field,
        values=api_error.values or None,
    )
    return JSONResponse(body.model_dump(exclude_none=True), api_error.status)
