from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from prontia.documents.models import DocumentStatus, DocumentType, SignatureParty
from prontia.documents.placeholders import Placeholder, check_placeholders
from prontia.documents.rules import SIGNABLE_TYPES
from prontia.errors import InvalidInputError
from prontia.pagination import PageQuery
from prontia.schemas import (
    ApiModel,
    BodyText,
    CreateRequest,
    Instant,
    Latitude,
    Longitude,
    NoteText,
    ShortText,
)

MAX_MEDICINE_COUNT = 30


def _check_template_type(document_type: DocumentType) -> DocumentType:
    if document_type not in SIGNABLE_TYPES:
        raise ValueError("expected 'contract' or 'consent'")
    return document_type


class DocumentTemplateInput(ApiModel):
    type: Annotated[DocumentType, AfterValidator(_check_template_type)]
    title: ShortText
    body: BodyText
    active: bool = True

    @model_validator(mode="after")
    def check_body(self) -> Self:
        check_placeholders(self.body, self.type)
        return self


class DocumentTemplateRead(ApiModel):
    id: UUID
    type: DocumentType
    title: str
    requires_plan: bool


class VitalSigns(ApiModel):
    systolic_mmhg: int | None = Field(default=None, ge=30, le=350)
    diastolic_mmhg: int | None = Field(default=None, ge=10, le=250)
    heart_rate_bpm: int | None = Field(default=None, ge=10, le=350)
    temperature_c: float | None = Field(default=None, ge=25, le=45)
    oxygen_saturation_percent: int | None = Field(default=None, ge=30, le=100)
    weight_kg: float | None = Field(default=None, ge=0.2, le=700)
    height_cm: float | None = Field(default=None, ge=20, le=280)


class Medicine(ApiModel):
    name: ShortText
    dose: ShortText
    directions: NoteText = Field(min_length=1)


class DocumentUpdate(ApiModel):
    """A field that is left out keeps its value."""

    title: ShortText | None = None
    body: BodyText | None = Field(
        default=None,
        description="Plain text. A line that starts with '# ' is a heading, with '- ' a list item.",
    )
    issuer_id: UUID | None = None
    vital_signs: VitalSigns | None = Field(default=None, description="Evaluations only.")
    medicines: list[Medicine] | None = Field(
        default=None, max_length=MAX_MEDICINE_COUNT, description="Prescriptions only."
    )


class DocumentCreate(CreateRequest, DocumentUpdate):
    """Takes templateId, or title with body. A prescription with medicines needs no body."""

    patient_id: UUID
    type: DocumentType
    template_id: UUID | None = None


class DocumentWithdrawal(ApiModel):
    reason: ShortText


class DocumentQuery(PageQuery):
    patient_id: UUID | None = None
    type: list[DocumentType] = Field(default_factory=list, max_length=len(DocumentType))
    status: DocumentStatus | None = Field(
        default=None, description="Also omits withdrawn documents."
    )


class SignatureEvidence(ApiModel):
    time: Instant = Field(description="The device's time, which is stored only as evidence.")
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy: float | None = Field(default=None, ge=0, le=20_000_000, description="In meters.")

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            field = "lat" if self.lat is None else "lng"
            raise InvalidInputError(field, reason="lat and lng must be sent together")
        return self


class SignatureRead(ApiModel):
    id: UUID
    document_id: UUID
    party: SignatureParty
    signer_user_id: UUID
    signer_name: str
    on_behalf_of: str | None
    image_path: str
    signed_at: datetime
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    is_at_clinic: bool


class DocumentRead(ApiModel):
    id: UUID
    clinic_id: UUID
    patient_id: UUID
    patient_name: str
    type: DocumentType
    title: str
    body: str
    vital_signs: VitalSigns | None
    medicines: list[Medicine] | None
    status: DocumentStatus
    issuer_id: UUID | None
    issuer_name: str | None
    created_by: UUID
    author_name: str
    author_council_number: str | None
    created_at: datetime
    released_at: datetime | None
    accepted_at: datetime | None
    withdrawn_at: datetime | None
    withdrawal_reason: str | None
    content_hash: str | None
    missing_values: list[Placeholder] = Field(description="They block release and signing.")
    signatures: list[SignatureRead]
    awaited_parties: list[SignatureParty]
    requires_guardian: bool = Field(description="The caller is a minor, whose guardian must sign.")
    can_edit: bool
    can_release: bool
    can_sign: bool
    can_withdraw: bool
