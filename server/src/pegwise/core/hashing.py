import hmac

from pegwise.core.settings import Settings


def compute_keyed_hash(settings: Settings, *parts: str) -> str:
    """Return the HMAC-SHA256 of `parts`; the first part names the use, to separate domains."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, "\x00".join(parts).encode(), "sha256").hex()
