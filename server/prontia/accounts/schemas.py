from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from prontia.accounts.models import Relationship
from prontia.accounts.passwords import validate_password
from prontia.clinics.schemas import ClinicRead
from prontia.errors import InvalidInputError
from prontia.i18n import Locale
from prontia.patients.schemas import PatientEmail
from prontia.schemas import ApiModel, ShortText
from prontia.scope import Role

Login = Annotated[ShortText, AfterValidator(str.casefold)]
SecretText = Annotated[str, Field(max_length=2_000)]
NewPassword = Annotated[SecretText, AfterValidator(validate_password)]


class LoginRequest(ApiModel):
    login: Login
    password: SecretText
    locale: Locale | None = Field(default=None, description="A language that the user chose.")
    device_locale: Locale | None = Field(
        default=None, description="The device's language, saved if the user has none."
    )


class RefreshTokenRequest(ApiModel):
    refresh_token: SecretText


class PasswordChangeRequest(ApiModel):
    current_password: SecretText | None = Field(
        default=None, description="Required unless the current password is a temporary one."
    )
    new_password: NewPassword


class ResetCodeRequest(ApiModel):
    login: Login


class CodeRequest(ApiModel):
    code: ShortText


class PasswordResetRequest(CodeRequest):
    login: Login
    new_password: NewPassword


class EmailChangeRequest(ApiModel):
    email: PatientEmail
    password: SecretText


class MailStatusRead(ApiModel):
    is_mail_enabled: bool


class RecoveryEmailRead(MailStatusRead):
    email: str | None
    is_confirmed: bool


class UserUpdate(ApiModel):
    locale: Locale | None = None
    biometric_enabled: bool | None = None


class UserInput(ApiModel):
    login: Login
    name: ShortText
    password: NewPassword | None = None


class MembershipInput(ApiModel):
    role: Role
    patient_id: UUID | None = None
    professional_id: UUID | None = None
    relationship: Relationship | None = None
    ends_at_adulthood: bool = False

    @model_validator(mode="after")
    def check_role(self) -> Self:
        if self.role is Role.PATIENT and self.professional_id is not None:
            raise InvalidInputError("professionalId", reason="not allowed for role 'patient'")
        if self.role is not Role.PATIENT and self.patient_id is not None:
            raise InvalidInputError("patientId", reason=f"not allowed for role '{self.role}'")
        if self.relationship is not None and self.patient_id is None:
            raise InvalidInputError("patientId", reason="required with a relationship")
        return self


class UserRead(ApiModel):
    id: UUID
    login: str
    display_name: str
    locale: Locale
    biometric_enabled: bool
    must_change_password: bool


class MembershipRead(ApiModel):
    id: UUID
    user_id: UUID
    clinic_id: UUID
    clinic_name: str
    clinic: ClinicRead
    role: Role
    active: bool
    patient_id: UUID | None
    patient_name: str | None
    relationship: Relationship | None
    professional_id: UUID | None


class AccountRead(ApiModel):
    user: UserRead
    memberships: list[MembershipRead]


class AuthResponse(AccountRead):
    access_token: str
    refresh_token: str
