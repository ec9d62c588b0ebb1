"""Typed errors. Each domain subclasses these in its own errors.py."""

from collections.abc import Sequence

from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

# The codes of the published subclasses, which form the OpenAPI file's ErrorCode enum.
ERROR_CODES: set[str] = set()


class ApiError(HTTPException):
    """A rejected operation. `values` fills `message` here and the translation in the app."""

    status: int
    code: str
    message: str
    # False for an error that only the console or a command raises, so the app need not know it.
    is_published = True

    def __init_subclass__(cls) -> None:
        if cls.is_published:
            ERROR_CODES.add(cls.code)

    def __init__(self, field: str | None = None, **values: str | int) -> None:
        super().__init__(self.status, self.message.format(field=field, **values))
        self.field = field
        self.values = values

    def __str__(self) -> str:
        return self.detail


class UnauthenticatedError(ApiError):
    status = 401
    code = "unauthenticated"
    message = "The token is missing, invalid or expired"


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"
    message = "The membership's role does not allow this action"


class NotFoundError(ApiError):
    status = 404
    code = "not_found"
    message = "{entity} not found"


class MethodNotAllowedError(ApiError):
    status = 405
    code = "method_not_allowed"
    message = "Method not allowed"


class ConflictError(ApiError):
    status = 409
    code = "conflict"
    message = "The row's state does not allow this action"


class IdConflictError(ConflictError):
    code = "id_conflict"
    message = "id {id} was already used by a request with different content"


class TooLargeError(ApiError):
    status = 413
    code = "too_large"
    message = "The request exceeds the limit of {limit}"


class InvalidInputError(ApiError, ValueError):
    """Also a ValueError, so that a Pydantic validator can raise it or a subclass."""

    status = 422
    code = "invalid_input"
    message = "{field}: {reason}"


class ThrottledError(ApiError):
    status = 429
    code = "throttled"
    message = "Too many failed attempts; retry in {minutes} minutes"


class InternalError(ApiError):
    status = 500
    code = "internal_error"
    message = "Internal server error"


class DatabaseUnavailableError(ApiError):
    status = 503
    code = "database_unavailable"
    message = "The database is unavailable"


def convert_validation_errors(errors: Sequence[ErrorDetails]) -> ApiError:
    """Return the first of Pydantic's `errors`, with `field` set to its dotted location."""
    first_error = errors[0]
    field = ".".join(str(part) for part in first_error["loc"]) or "body"
    cause = first_error.get("ctx", {}).get("error")
    if not isinstance(cause, ApiError):
        return InvalidInputError(field, reason=first_error["msg"])
    return type(cause)(cause.field or field, **cause.values)
