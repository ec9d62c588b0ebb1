from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from prontia.tables import ClinicRow, IdempotentRow, create_enum_type

_OPTIONAL_JSON_TYPE = JSONB(none_as_null=True)


class DocumentType(StrEnum):
    PROCEDURE = "procedure"
    PRESCRIPTION = "prescription"
    EVALUATION = "evaluation"
    CONTRACT = "contract"
    CONSENT = "consent"
    QUOTE = "quote"


class DocumentStatus(StrEnum):
    DRAFT = "draft"
    RELEASED = "released"
    PENDING_SIGNATURE = "pending_signature"
    SIGNED = "signed"


class SignatureParty(StrEnum):
    ISSUER = "issuer"
    PATIENT = "patient"


class DocumentTemplate(ClinicRow, table=True):
    __tablename__ = "document_template"
    __table_args__ = (Index(None, "clinic_id"),)

    type: DocumentType = Field(sa_type=create_enum_type(DocumentType))
    title: str
    body: str
    active: bool = True


class Document(IdempotentRow, table=True):
    """Triggers reject a change to frozen content or to a signed row, and deletion after release."""

    __table_args__ = (
        Index(None, "patient_id", "created_at", "id"),
        Index(None, "clinic_id", "created_at", "id"),
        Index(None, "clinic_id", "status", "created_at", "id"),
        Index(None, "clinic_id", "type", "created_at", "id"),
    )

    patient_id: UUID = Field(foreign_key="patient.id")
    type: DocumentType = Field(sa_type=create_enum_type(DocumentType))
    title: str
    body: str
    status: DocumentStatus = Field(
        default=DocumentStatus.DRAFT, sa_type=create_enum_type(DocumentStatus)
    )
    issuer_id: UUID | None = Field(default=None, foreign_key="issuer.id")
    created_by: UUID = Field(foreign_key="user_account.id")
    author_name: str
    author_council_number: str | None = None
    vital_signs: dict[str, float | None] | None = Field(default=None, sa_type=_OPTIONAL_JSON_TYPE)
    medicines: list[dict[str, str]] | None = Field(default=None, sa_type=_OPTIONAL_JSON_TYPE)
    # Set while `body` holds a template's placeholders: the values that a plan supplied, if any.
    template_values: dict[str, str] | None = Field(default=None, sa_type=_OPTIONAL_JSON_TYPE)
    # The hash and these copies are set when the release or a first signature freezes the content.
    content_hash: str | None = None
    patient_name: str | None = None
    patient_tax_id: str | None = None
    issuer_name: str | None = None
    issuer_tax_id: str | None = None
    released_at: datetime | None = None
    # Set on a quote when its plan is approved.
    accepted_at: datetime | None = None
    withdrawn_at: datetime | None = None
    withdrawal_reason: str | None = None


class Signature(ClinicRow, table=True):
    """A trigger rejects every UPDATE and DELETE on this table."""

    __table_args__ = (UniqueConstraint("document_id", "party"),)

    document_id: UUID = Field(foreign_key="document.id")
    party: SignatureParty = Field(sa_type=create_enum_type(SignatureParty))
    signer_user_id: UUID = Field(foreign_key="user_account.id")
    signer_name: str
    on_behalf_of: str | None
    image: bytes
    signed_at: datetime
    device_time: datetime
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    is_at_clinic: bool = False
