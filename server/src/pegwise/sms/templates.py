"""One fixed text per message: Indian operators deliver only registered (DLT) templates.

Every text is GSM-7. A code message is at most 140 bytes and ends with the Android app hash.
"""

import re
import unicodedata
from datetime import datetime

from anyascii import anyascii

from pegwise.core.clock import INDIA_TIME_ZONE, get_local_date
from pegwise.core.money import format_rupees

MAX_SENDER_NAME_LENGTH = 20
MAX_STORE_NAME_LENGTH = 30


def sanitize_text(text: str, word_pattern: str, max_length: int) -> str:
    """Transliterate `text` to ASCII and keep only its matches of `word_pattern`."""
    # Symbols go first, because an emoji would be transliterated to its English name.
    without_symbols = "".join(
        " " if unicodedata.category(character).startswith("S") else character for character in text
    )
    return " ".join(re.findall(word_pattern, anyascii(without_symbols)))[:max_length].strip()


def sanitize_sender_name(name: str) -> str:
    """Keep only letters, so that `name` can hold neither a link nor a number to call."""
    return sanitize_text(name, r"[A-Za-z]+(?:'[A-Za-z]+)?", MAX_SENDER_NAME_LENGTH) or "A friend"


def sanitize_store_name(name: str) -> str:
    return sanitize_text(name, r"[A-Za-z0-9&']+", MAX_STORE_NAME_LENGTH)


def format_sign_in_code_sms(code: str, app_hash: str) -> str:
    return f"{code} is your Pegwise sign-in code. Valid for 10 minutes. Do not share it. {app_hash}"


def format_order_code_sms(code: str, app_hash: str) -> str:
    return f"{code} confirms your Pegwise order. Valid for 10 minutes. Do not share it. {app_hash}"


def format_order_ready_sms(order_number: int, store_name: str, collect_by: datetime) -> str:
    return (
        f"Your Pegwise order {order_number} is ready at {sanitize_store_name(store_name)}. "
        f"Collect it by {collect_by.astimezone(INDIA_TIME_ZONE):%a %-d %b, %-I:%M %p}. "
        "Bring your photo ID."
    )


def format_order_cancelled_sms(order_number: int, refund_paise: int) -> str:
    return (
        f"Your Pegwise order {order_number} was cancelled. "
        f"{format_rupees(refund_paise, 'Rs ')} is back in your wallet. "
        "Open the app to see why."
    )


def format_gift_sms(sender_name: str, area_name: str, expires_at: datetime, link: str) -> str:
    return (
        f"{sanitize_sender_name(sender_name)} sent you a Pegwise gift. "
        f"Collect in {area_name} by {get_local_date(expires_at):%-d %b %Y}: {link}"
    )
