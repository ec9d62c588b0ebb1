"""Settings, read from the environment."""

from functools import cache
from typing import Literal

from pydantic import Field, SecretStr, ValidationInfo, field_validator, validate_email
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    jwt_secret: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=10, ge=1)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    # An empty smtp_host turns mail off.
    smtp_host: str = ""
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = ""

    @field_validator("mail_from")
    @classmethod
    def check_sender(cls, mail_from: str, info: ValidationInfo) -> str:
        if not info.data.get("smtp_host"):
            return mail_from
        _name, address = validate_email(mail_from)
        return address

    @field_validator("smtp_username", "smtp_password")
    @classmethod
    def check_smtp_credential(cls, value: str | SecretStr) -> str | SecretStr:
        text = value.get_secret_value() if isinstance(value, SecretStr) else value
        # smtplib encodes credentials as ASCII, so every delivery would fail.
        if not text.isascii():
            raise ValueError("must contain only ASCII characters")
        return value


@cache
def get_settings() -> Settings:
    return Settings.model_validate({})
