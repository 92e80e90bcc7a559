from uuid import UUID

from pydantic import Field, field_validator

from pegwise.areas.schemas import OptionalCoordinates
from pegwise.core.schemas import ApiModel
from pegwise.orders.schemas import MAX_LINE_COUNT, MAX_LINE_QUANTITY
from pegwise.stores.browsing import AreaParameters
from pegwise.stores.summary import StoreSummary


class ComparisonLine(ApiModel):
    product_id: UUID
    qty: int = Field(strict=True, ge=1, le=MAX_LINE_QUANTITY)


class ComparisonRequest(AreaParameters, OptionalCoordinates):
    items: list[ComparisonLine] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    # Prices the lines at this store alone, however many of them it lacks.
    store_id: UUID | None = None

    @field_validator("items")
    @classmethod
    def check_products_distinct(cls, items: list[ComparisonLine]) -> list[ComparisonLine]:
        if len({item.product_id for item in items}) < len(items):
            raise ValueError("each productId may appear on only one line")
        return items


class PricedLine(ComparisonLine):
    # The store's price for one unit.
    price_paise: int


class StoreOffer(StoreSummary):
    # The lines that the store has in stock, in the order of the request, and their total.
    lines: list[PricedLine]
    total_paise: int
    missing_product_ids: list[UUID]
