import os

from pegwise.core.settings import Settings


def create_test_settings(database_url, photo_directory, **overrides):
    values = {
        "database_url": database_url,
        "database_pool_size": 6,
        "redis_url": os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"),
        "secret_key": "test-secret-key-of-at-least-32-characters",
        "public_url": "https://pegwise.test",
        "smtp_host": "127.0.0.1",
        "smtp_start_tls": False,
        "sms_from_address": "sms@pegwise.test",
        "sms_address_pattern": "{number}@gateway.test",
        "android_app_hash": "FA+9qCX9VSu",
        "photo_directory": photo_directory,
    }
    return Settings(**(values | overrides))
