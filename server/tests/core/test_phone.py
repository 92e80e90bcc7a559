import pytest

from pegwise.core.phone import (
    ForeignPhoneError,
    InvalidPhoneError,
    LandlinePhoneError,
    normalize_phone,
)


@pytest.mark.parametrize(
    "text", ["9876543210", "098765 43210", "+91 0 98765-43210", "919876543210", "(+91) 9876543210"]
)
def test_common_spellings_normalize_to_e164(text):
    assert normalize_phone(text) == "+919876543210"


def test_number_that_starts_with_the_country_code_digits_is_kept_whole():
    assert normalize_phone("9160912345") == "+919160912345"


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [
        ("044 2434 1234", LandlinePhoneError),
        ("+44 7911 123456", ForeignPhoneError),
        ("98765", InvalidPhoneError),
        ("", InvalidPhoneError),
    ],
)
def test_refusal_names_the_cause(text, expected_error):
    with pytest.raises(expected_error):
        normalize_phone(text)
