"""Settings from the environment, validated at start-up. No secret has a default."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import (
    BeforeValidator,
    Field,
    IPvAnyNetwork,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


class DatabaseSettings(BaseSettings):
    """The subset that the operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: int = Field(default=16, ge=1)


class Settings(DatabaseSettings):
    redis_url: RedisDsn
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://\S+[^/]$")

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_start_tls: bool = True
    sms_from_address: str
    sms_address_pattern: str = Field(pattern=r"\{number\}")
    android_app_hash: str = Field(pattern=r"^[A-Za-z0-9+/]{11}$")

    photo_directory: Path
    top_up_provider: str | None = None
    ip_database_path: Path | None = None
    android_install_url: str | None = None
    ios_install_url: str | None = None

    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(split_list)] = []

    # Mobile operators put thousands of subscribers behind one address.
    requests_per_address_per_minute: int = Field(default=12_000, ge=1)
    code_requests_per_phone_per_hour: int = 10
    code_requests_per_address_per_hour: int = 200
    gifts_per_sender_per_day: int = 10


def describe_invalid_settings(error: ValidationError) -> str:
    """Name each setting and its fault, without its value."""
    faults = [
        f"{str(item['loc'][0]).upper()} "
        + ("is not set" if item["type"] == "missing" else f"is not valid ({item['msg']})")
        for item in error.errors()
    ]
    return f"Error: {'; '.join(faults)}."


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names the settings at fault."""
    try:
        return Settings()
    except ValidationError as error:
        raise SystemExit(describe_invalid_settings(error)) from None
