"""Development defaults for the server's settings. The environment overrides each of them."""

from dataclasses import replace
from pathlib import Path
from typing import Any

from pydantic import model_validator
from sqlalchemy import make_url

from pegwise.core.resources import Resources, create_resources
from pegwise.core.settings import Settings
from server.tests.support.fake_top_up_provider import FakeTopUpProvider

DATA_ROOT = Path(__file__).parents[1] / ".data"

DEFAULTS: dict[str, Any] = {
    "api_host": "127.0.0.1",
    "api_port": 8000,
    "database_url": "postgresql://127.0.0.1:5432/pegwise_dev",
    "database_pool_size": 4,
    "redis_url": "redis://127.0.0.1:6379/0",
    "secret_key": "development-only-secret-key-of-pegwise",
    "smtp_host": "127.0.0.1",
    "smtp_start_tls": False,
    "sms_from_address": "sms@pegwise.test",
    "sms_address_pattern": "{number}@gateway.test",
    "android_app_hash": "FA+9qCX9VSu",
    "log_level": "WARNING",
    # Every browser and test comes from one address.
    "requests_per_address_per_minute": 1_000_000,
    "code_requests_per_address_per_hour": 1_000_000,
    "code_requests_per_phone_per_hour": 1_000,
}


class DevSettings(Settings):
    # This computer's address on the local network opens the API to a phone.
    api_host: str
    api_port: int
    data_directory: Path

    @model_validator(mode="before")
    @classmethod
    def apply_defaults(cls, values: dict[str, Any]) -> dict[str, Any]:
        values = DEFAULTS | values
        data_directory = DATA_ROOT / str(make_url(values["database_url"]).database)
        return {
            "public_url": f"http://{values['api_host']}:{values['api_port']}",
            "data_directory": data_directory,
            "photo_directory": data_directory / "photos",
        } | values


def create_dev_resources(settings: DevSettings) -> Resources:
    provider = FakeTopUpProvider(settings.data_directory / "payments", settings.public_url)
    return replace(create_resources(settings), top_up_provider=provider)
