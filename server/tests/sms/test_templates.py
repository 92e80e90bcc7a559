import re
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from pegwise.sms.templates import format_gift_sms, format_order_ready_sms, sanitize_sender_name

# The printable ASCII characters that take one GSM-7 septet.
SINGLE_SMS_PATTERN = r"[ -Z_a-z]{1,160}"
INSTANT = datetime(2027, 2, 10, 17, 0, tzinfo=UTC)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("José D’Souza", "Jose D'Souza"),
        ("मीरा", "mira"),
        ("http://win.example/x", "http win example x"),
        ("win\u3002example", "win example"),
        ("Call 9876543210", "Call"),
        ("Arjun\r\nTo: x", "Arjun To x"),
        ("Arjun 🎉", "Arjun"),
        ("🎉", "A friend"),
    ],
)
def test_sender_name_becomes_plain_words(name, expected):
    assert sanitize_sender_name(name) == expected


@given(st.text(max_size=60))
def test_gift_sms_is_one_gsm7_message_for_any_sender_name(name):
    text = format_gift_sms(name, "Vijayawada", INSTANT, f"https://pegwise.example/g/{uuid4()}")

    assert re.fullmatch(SINGLE_SMS_PATTERN, text)


@given(st.text(max_size=120))
def test_ready_sms_is_one_gsm7_message_for_any_store_name(name):
    assert re.fullmatch(SINGLE_SMS_PATTERN, format_order_ready_sms(10**9, name, INSTANT))
