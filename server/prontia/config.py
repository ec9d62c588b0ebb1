"""Settings, read from the environment."""

from functools import cache
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    jwt_secret: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=10, ge=1)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"


@cache
def get_settings() -> Settings:
    return Settings.model_validate({})
