from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pegwise.catalogue.models import Genre
from pegwise.core.phone import PhoneInput
from pegwise.core.schemas import ApiModel, AreaId, InputText, Paise
from pegwise.gifts.models import GiftStatus
from pegwise.sms.models import SmsStatus
from pegwise.stores.summary import StoreSummary

MAX_NAME_LENGTH = 60
MAX_MESSAGE_LENGTH = 140
MAX_SEEN_GIFT_COUNT = 100


class GiftChoice(ApiModel):
    product_id: UUID
    area_id: AreaId | None = Field(default=None, description="Required without storeId.")
    store_id: UUID | None = Field(
        default=None, description="Sets the area, and is listed first to the recipient."
    )


class GiftRequest(GiftChoice):
    price_paise: Paise = Field(description="The quoted price that the sender saw.")
    recipient_phone: PhoneInput
    recipient_name: Annotated[InputText, Field(max_length=MAX_NAME_LENGTH)] = ""
    sender_name: Annotated[InputText, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
    message: Annotated[InputText, Field(max_length=MAX_MESSAGE_LENGTH)] = ""


class GiftProduct(ApiModel):
    id: UUID
    name: str
    genre: Genre
    volume_ml: int


class GiftArea(ApiModel):
    id: str
    name: str
    min_age: int


class GiftQuote(ApiModel):
    product: GiftProduct
    area: GiftArea
    price_paise: int = Field(description="The highest price among the stores that can hand over.")
    lowest_price_paise: int
    store_count: int
    expires_at: datetime


class GiftEventKind(StrEnum):
    SENT = "Sent"
    REDEEMED = "Redeemed"
    DECLINED = "Declined"
    EXPIRED = "Expired"
    REFUNDED = "Refunded"


class GiftEvent(ApiModel):
    status: GiftEventKind
    at: datetime


class GiftView(ApiModel):
    """What both parties see."""

    id: UUID
    status: GiftStatus
    product: GiftProduct
    area: GiftArea
    sender_name: str
    message: str
    redeemed_store_name: str | None
    created_at: datetime
    expires_at: datetime
    timeline: list[GiftEvent]


class SentGift(GiftView):
    direction: Literal["sent"] = "sent"
    recipient_name: str
    recipient_phone: str
    price_paise: int
    refunded_paise: int = Field(description="The full price, or the difference after redemption.")
    sms_status: SmsStatus | None = Field(description="Null if no SMS was queued.")


class ReceivedGift(GiftView):
    direction: Literal["received"] = "received"
    code: str | None = Field(description="Null unless the gift is open and ofAge is true.")
    of_age: bool = Field(description="Whether the recipient has reached the area's minAge.")
    seen: bool


class ReceivedGiftDetail(ReceivedGift):
    stores: list[StoreSummary] = Field(
        description="Up to 50: the sender's choice, then the nearest. Empty while code is null."
    )
    store_count: int


class UnseenGiftCount(ApiModel):
    count: int


class SeenGifts(ApiModel):
    gift_ids: list[UUID] = Field(max_length=MAX_SEEN_GIFT_COUNT)
