"""Permanent teeth in FDI notation: a quadrant from 1 to 4, then a position from 1 to 8."""

from typing import Annotated

from pydantic import AfterValidator, Field

from prontia.errors import InvalidInputError

VALID_TEETH = frozenset(
    quadrant * 10 + position for quadrant in range(1, 5) for position in range(1, 9)
)


class InvalidToothError(InvalidInputError):
    code = "invalid_tooth"
    message = "{field}: {tooth} is not in 11-18, 21-28, 31-38 or 41-48"


def normalize_teeth(teeth: list[int]) -> list[int]:
    for tooth in teeth:
        if tooth not in VALID_TEETH:
            raise InvalidToothError(tooth=tooth)
    return sorted(set(teeth))


Teeth = Annotated[list[int], Field(max_length=64), AfterValidator(normalize_teeth)]
