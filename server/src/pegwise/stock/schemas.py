from datetime import datetime
from uuid import UUID

from pydantic import Field

from pegwise.catalogue.models import Genre
from pegwise.core.schemas import ApiModel, Paise
from pegwise.products.schemas import ProductFilter


class StockFilter(ProductFilter):
    in_stock: bool | None = None


class StockEntry(ApiModel):
    product_id: UUID
    name: str
    genre: Genre
    volume_ml: int
    price_paise: int
    in_stock: bool
    updated_at: datetime
    version: int


class StockPage(ApiModel):
    items: list[StockEntry]
    next_cursor: str | None
    item_count: int = Field(description="Of the whole store, whatever the filter.")
    in_stock_count: int = Field(description="Of the whole store, whatever the filter.")
    stock_confirmed_at: datetime | None


class StockEdit(ApiModel):
    price_paise: Paise
    in_stock: bool
    expected_version: int | None = Field(
        ge=1, description="The entry's `version`, or null to add the product to the store."
    )
    confirm_price_change: bool = Field(
        default=False, description="Needed to change the price by more than 30%."
    )


class StockConfirmation(ApiModel):
    stock_confirmed_at: datetime
