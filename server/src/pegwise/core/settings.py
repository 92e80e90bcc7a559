"""Settings from the environment, validated at start-up. No secret has a default."""

from pathlib import Path

from pydantic import Field, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The subset that the operator commands need."""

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

    code_requests_per_phone_per_hour: int = 10
    code_requests_per_address_per_hour: int = 200
    gifts_per_sender_per_day: int = 10
