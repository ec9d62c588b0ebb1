from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from prontia.tables import ClinicRow, IdempotentRow, create_enum_type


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

    type: DocumentType = Field(sa_type=create_enum_type(DocumentType))
    title: str
    body: str
    active: bool = True


class Document(IdempotentRow, table=True):
    __table_args__ = (
        Index(None, "patient_id", "created_at", "id"),
        Index(None, "clinic_id", "status", "created_at", "id"),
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
    released_at: datetime | None = None
    withdrawn_at: datetime | None = None
    withdrawal_reason: str | None = None


class Signature(ClinicRow, table=True):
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
