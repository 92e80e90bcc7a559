from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pegwise.auth.models import Role
from pegwise.core.phone import PhoneInput
from pegwise.core.schemas import ApiModel, AreaId

OneTimeCodeInput = Annotated[str, Field(pattern=r"^[0-9]{6}$")]
DateOfBirth = Annotated[date, Field(ge=date(1900, 1, 1))]


class CodeRequest(ApiModel):
    phone: PhoneInput


class CodeDelivery(ApiModel):
    resend_at: datetime
    expires_at: datetime


class VerifyRequest(ApiModel):
    phone: PhoneInput
    code: OneTimeCodeInput
    dob: DateOfBirth
    area_id: AreaId


class UserView(ApiModel):
    id: UUID
    phone: str
    name: str | None
    dob: date
    role: Role
    store_id: UUID | None


class SignInResult(ApiModel):
    token: str
    user: UserView
