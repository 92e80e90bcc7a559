from datetime import datetime
from typing import Annotated, Literal, TypeVar
from uuid import UUID

from fastapi import Path
from pydantic import AfterValidator, Field

from pegwise.auth.schemas import OneTimeCodeInput
from pegwise.catalogue.models import Genre
from pegwise.core.pagination import PageParameters
from pegwise.core.schemas import ApiModel, Paise
from pegwise.orders.models import OrderStatus
from pegwise.stores.summary import StoreSummary

MAX_LINE_QUANTITY = 12
MAX_LINE_COUNT = 20

OrderIdPath = Annotated[UUID, Path(alias="orderId")]


class CartLine(ApiModel):
    product_id: UUID
    qty: int = Field(strict=True, ge=1, le=MAX_LINE_QUANTITY)


LineT = TypeVar("LineT", bound=CartLine)


def check_unique_products(items: list[LineT]) -> list[LineT]:
    if len({line.product_id for line in items}) < len(items):
        raise ValueError("items names a productId more than once")
    return items


CartLines = Annotated[
    list[LineT],
    Field(min_length=1, max_length=MAX_LINE_COUNT),
    AfterValidator(check_unique_products),
]


class CheckoutLine(CartLine):
    price_paise: Paise = Field(description="The unit price that the customer saw.")


class CheckoutCart(ApiModel):
    store_id: UUID
    items: CartLines[CheckoutLine]


class OrderRequest(CheckoutCart):
    code: OneTimeCodeInput


class OrderQuote(ApiModel):
    total_paise: int
    collect_by: datetime


class OrderListParameters(PageParameters):
    state: Literal["open", "past"] | None = None


class OrderLine(ApiModel):
    product_id: UUID
    name: str
    genre: Genre
    volume_ml: int
    qty: int
    price_paise: int


class OrderEvent(ApiModel):
    status: OrderStatus
    at: datetime


class OrderView(ApiModel):
    id: UUID
    number: int
    status: OrderStatus
    store_id: UUID
    store_name: str
    items: list[OrderLine]
    total_paise: int
    pickup_code: str | None = Field(description="Null once the order cannot be collected.")
    created_at: datetime
    expires_at: datetime
    collect_by: datetime | None = Field(
        description="The last time before expiresAt at which the store is open, if any is left."
    )
    cancellation_reason: str | None = Field(description="Null if the customer cancelled.")
    timeline: list[OrderEvent]


class OrderDetail(OrderView):
    store: StoreSummary
