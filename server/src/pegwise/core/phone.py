"""Indian mobile numbers, from any common spelling to E.164."""

from typing import Annotated

import phonenumbers
from phonenumbers import PhoneNumberFormat, PhoneNumberType
from pydantic import Field

from pegwise.core.errors import ProblemError
from pegwise.core.schemas import InputText

INDIA_COUNTRY_CODE = 91
MOBILE_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}

PhoneInput = Annotated[InputText, Field(max_length=40)]


class InvalidPhoneError(ProblemError):
    status = 422
    code = "phone_invalid"


class ForeignPhoneError(ProblemError):
    status = 422
    code = "phone_foreign"


class LandlinePhoneError(ProblemError):
    status = 422
    code = "phone_landline"


def normalize_phone(text: str) -> str:
    try:
        number = phonenumbers.parse(text, "IN")
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneError("phone is not a telephone number.") from error
    if number.country_code != INDIA_COUNTRY_CODE:
        raise ForeignPhoneError(f"phone has country code +{number.country_code}, not +91.")
    number_type = phonenumbers.number_type(number)
    if number_type == PhoneNumberType.FIXED_LINE:
        raise LandlinePhoneError("phone is a landline number, not a mobile number.")
    if number_type not in MOBILE_TYPES:
        raise InvalidPhoneError("phone is not a 10-digit Indian mobile number.")
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)
