"""An HTML form's values and errors. Field names are the schemas' camelCase aliases."""

from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from typing import Self, TypeVar

from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import ErrorDetails
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette import status
from starlette.datastructures import MultiDict

from prontia.console.error_texts import ErrorText, describe_api_error, describe_validation_error
from prontia.errors import ApiError, NotFoundError
from prontia.i18n import Message
from prontia.schemas import ApiModel

SchemaT = TypeVar("SchemaT", bound=ApiModel)

CHECKED_VALUE = "True"


class _InvalidFormError(Exception):
    """Leaves the block of `Form.capture_errors` once the form holds the errors."""


class Form:
    def __init__(self, fields: Iterable[tuple[str, str]] = ()) -> None:
        self._fields = MultiDict(list(fields))
        self.field_errors: dict[str, ErrorText] = {}
        # An error that belongs to no single field.
        self.general_error: ErrorText | None = None
        self.status_code = status.HTTP_200_OK

    @classmethod
    def from_values(cls, **values: object) -> Self:
        form = cls()
        form.set_defaults(**values)
        return form

    def set_defaults(self, prefix: str = "", /, **values: object) -> None:
        """Fill the fields that were not submitted. A list fills a group of checkboxes."""
        for name, value in values.items():
            field_name = prefix + to_camel(name)
            if value is not None and not self.has_field(field_name):
                items = value if isinstance(value, list) else [value]
                self._fields.setlist(field_name, [str(item) for item in items])

    def get_value(self, name: str) -> str:
        return str(self._fields.get(name, ""))

    def list_values(self, name: str) -> list[str]:
        return self._fields.getlist(name)

    def get_filled_values(self, prefix: str = "") -> dict[str, object]:
        """Leave out the empty fields, so that a schema treats them as missing."""
        return {
            name.removeprefix(prefix): text
            for name, text in self._fields.items()
            if name.startswith(prefix) and text.strip()
        }

    def has_field(self, name: str) -> bool:
        return name in self._fields

    def is_checked(self, name: str) -> bool:
        return self.get_value(name) == CHECKED_VALUE

    def add_error(self, name: str, message: Message) -> None:
        """Reject a field that no schema checks. The next `validate_as` then fails."""
        self.field_errors[name] = ErrorText(message)

    def validate_as(self, schema: type[SchemaT], **overrides: object) -> SchemaT:
        """Call this inside `capture_errors`."""
        values = self.get_filled_values()
        values.update({to_camel(name): value for name, value in overrides.items()})
        try:
            model = schema.model_validate(values, by_name=False)
        except ValidationError as error:
            for details in error.errors():
                self._store_error(_get_field_name(details), describe_validation_error(details))
            raise _InvalidFormError from error
        if self.field_errors:
            raise _InvalidFormError
        return model

    @asynccontextmanager
    async def capture_errors(self, session: AsyncSession) -> AsyncIterator[None]:
        """If the block is rejected, roll back, keep the errors and continue after the block."""
        try:
            yield
        except NotFoundError:
            raise
        except _InvalidFormError:
            self.status_code = status.HTTP_422_UNPROCESSABLE_CONTENT
            await session.rollback()
        except ApiError as error:
            self._store_error(error.field or "", describe_api_error(error))
            self.status_code = error.status
            await session.rollback()

    def _store_error(self, name: str, text: ErrorText) -> None:
        if self.has_field(name):
            self.field_errors.setdefault(name, text)
        else:
            self.general_error = text


def _get_field_name(details: ErrorDetails) -> str:
    """A model validator's location ends at the model, and its error names the field."""
    cause_field = getattr(details.get("ctx", {}).get("error"), "field", None)
    return ".".join(str(part) for part in (*details["loc"], cause_field) if part is not None)
