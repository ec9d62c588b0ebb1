"""The text that a manager reads for each error of the services and the schemas."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from pydantic_core import ErrorDetails

from prontia.console.messages import errors, validation
from prontia.errors import ApiError, InvalidInputError
from prontia.i18n import Message


@dataclass(frozen=True)
class ErrorText:
    message: Message
    parameters: Mapping[str, object] = field(default_factory=dict)


def describe_api_error(error: ApiError) -> ErrorText:
    """Use the text of the error's code, or else that of its nearest base class."""
    if type(error) is InvalidInputError:
        return _describe_invalid_field(error.field or "")
    for error_class in type(error).__mro__:
        if message := errors.BY_CODE.get(getattr(error_class, "code", "")):
            return ErrorText(message, error.values)
    return ErrorText(errors.UNEXPECTED)


def describe_validation_error(details: ErrorDetails) -> ErrorText:
    parameters = details.get("ctx", {})
    if isinstance(cause := parameters.get("error"), ApiError):
        return describe_api_error(cause)
    if message := validation.BY_ERROR_TYPE.get(details["type"]):
        # The bounds of a float field arrive as 90.0.
        texts = {name: str(value).removesuffix(".0") for name, value in parameters.items()}
        return ErrorText(message, texts)
    return _describe_invalid_field(str(details["loc"][-1]) if details["loc"] else "")


def _describe_invalid_field(field_name: str) -> ErrorText:
    return ErrorText(validation.BY_FIELD_NAME.get(field_name, validation.INVALID))
