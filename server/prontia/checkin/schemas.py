from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from prontia.errors import InvalidInputError
from prontia.schemas import ApiModel, ShortText

# The capacity of the largest QR code.
MAX_QR_PAYLOAD_LENGTH = 7_089


def _normalize_code(code: str) -> str:
    return "".join(code.split()).upper()


class CheckInRequest(ApiModel):
    qr_payload: str | None = Field(default=None, max_length=MAX_QR_PAYLOAD_LENGTH)
    check_in_code: Annotated[ShortText, AfterValidator(_normalize_code)] | None = None
    appointment_id: UUID | None = None

    @model_validator(mode="after")
    def check_one_method(self) -> Self:
        if (self.qr_payload is None) == (self.check_in_code is None):
            raise InvalidInputError("qrPayload", reason="expected either qrPayload or checkInCode")
        return self


class ReceptionQrRead(ApiModel):
    qr_payload: str
