from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from prontia.i18n import Locale
from prontia.scope import Role
from prontia.tables import ClinicRow, Row, create_enum_type


class Relationship(StrEnum):
    """What a dependant is to their guardian."""

    CHILD = "child"
    PARENT = "parent"
    SPOUSE = "spouse"
    WARD = "ward"
    OTHER = "other"


class User(Row, table=True):
    __tablename__ = "user_account"

    login: str = Field(unique=True)
    display_name: str
    password_hash: str
    # Set while the password is a temporary one.
    password_expires_at: datetime | None = None
    # None until the first login reports the device's language.
    locale: Locale | None = Field(default=None, sa_type=create_enum_type(Locale))
    biometric_enabled: bool = False
    is_blocked: bool = False
    email: str | None = None
    email_confirmed_at: datetime | None = None


class Membership(ClinicRow, table=True):
    __table_args__ = (
        CheckConstraint("(role = 'patient') = (patient_id IS NOT NULL)", name="patient_role"),
        UniqueConstraint("user_id", "patient_id"),
        Index(
            "uq_membership_staff",
            "user_id",
            "clinic_id",
            unique=True,
            postgresql_where=text("patient_id IS NULL"),
        ),
    )

    user_id: UUID = Field(foreign_key="user_account.id")
    role: Role = Field(sa_type=create_enum_type(Role))
    patient_id: UUID | None = Field(default=None, foreign_key="patient.id", index=True)
    professional_id: UUID | None = Field(default=None, foreign_key="professional.id", index=True)
    active: bool = True
    # Set when the user is the patient's guardian.
    relationship: Relationship | None = Field(default=None, sa_type=create_enum_type(Relationship))
    ends_at_adulthood: bool = False


class AuthSession(Row, table=True):
    """One login on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_session"

    user_id: UUID = Field(foreign_key="user_account.id", index=True)
    generation: int = 0
    expires_at: datetime


class FailedAttempt(Row, table=True):
    __tablename__ = "failed_attempt"

    key_hash: str = Field(index=True)


class CodePurpose(StrEnum):
    EMAIL_CONFIRMATION = "email_confirmation"
    PASSWORD_RESET = "password_reset"


class MailedCode(Row, table=True):
    __tablename__ = "mailed_code"

    user_id: UUID = Field(foreign_key="user_account.id", index=True)
    purpose: CodePurpose = Field(sa_type=create_enum_type(CodePurpose))
    email: str
    code_hash: str
    expires_at: datetime


class LinkCode(ClinicRow, table=True):
    __tablename__ = "link_code"

    code_hash: str = Field(unique=True)
    # The serialized MembershipInput that redeeming the code grants.
    membership_input: dict[str, object] = Field(sa_type=JSONB)
    expires_at: datetime
    redeemed_by: UUID | None = Field(default=None, foreign_key="user_account.id")
