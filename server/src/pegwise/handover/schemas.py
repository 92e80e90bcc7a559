import re
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from pegwise.core.pagination import PageParameters
from pegwise.core.schemas import ApiModel, InputText, Page
from pegwise.orders.models import OrderStatus
from pegwise.orders.schemas import MAX_LINE_COUNT, OrderLine


def normalize_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).upper()


class CodeEntry(ApiModel):
    code: Annotated[InputText, Field(min_length=1, max_length=40), AfterValidator(normalize_code)]


class GiftRedemptionRequest(CodeEntry):
    store_id: UUID


class Handover(ApiModel):
    """What staff give to the person who showed a code."""

    kind: Literal["order", "gift"]
    id: UUID
    order_number: int | None
    items: list[OrderLine]
    amount_paise: int = Field(description="What the store earns.")
    min_age: int


class QueuedOrder(ApiModel):
    """An order as staff see it, which is without its pickup code."""

    id: UUID
    number: int
    status: OrderStatus
    items: list[OrderLine]
    total_paise: int
    created_at: datetime
    ready_at: datetime | None
    expires_at: datetime


class OrderQueueParameters(PageParameters):
    status: Literal["Paid", "Ready"] | None = None


class OrderQueue(Page[QueuedOrder]):
    paid_count: int
    ready_count: int
    entry_locked_until: datetime | None = Field(description="Set while code entry is locked.")


class StoreCancellation(ApiModel):
    reason: Annotated[InputText, Field(min_length=1, max_length=200)]
    out_of_stock_product_ids: list[UUID] | None = Field(default=None, max_length=MAX_LINE_COUNT)
