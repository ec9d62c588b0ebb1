from collections import Counter
from typing import Self

from pydantic import Field, model_validator

from prontia.clinics.schemas import (
    ClinicInput,
    IssuerInput,
    PixInput,
    ProfessionalInput,
    ServiceInput,
)
from prontia.errors import InvalidInputError
from prontia.schemas import ShortText


class ProfessionalDefinition(ProfessionalInput):
    services: list[ShortText]


class ClinicDefinition(ClinicInput):
    """The clinic file. Professionals refer to services by name, in any letter case."""

    services: list[ServiceInput]
    professionals: list[ProfessionalDefinition]
    issuers: list[IssuerInput] = Field(default_factory=list)
    pix: PixInput | None = None

    @model_validator(mode="after")
    def check_service_names(self) -> Self:
        name_counts = Counter(service.name.casefold() for service in self.services)
        for name, count in name_counts.items():
            if count > 1:
                raise InvalidInputError("services", reason=f"name '{name}' is used {count} times")
        for index, professional in enumerate(self.professionals):
            for name in professional.services:
                if name.casefold() not in name_counts:
                    field = f"professionals.{index}.services"
                    raise InvalidInputError(field, reason=f"no service is named '{name}'")
        return self
