from typing import Annotated, Literal
from uuid import UUID

from fastapi import Path

from pegwise.areas.schemas import OptionalCoordinates
from pegwise.catalogue.models import Genre
from pegwise.core.schemas import ApiModel
from pegwise.stores.browsing import AreaParameters, OffsetPageParameters
from pegwise.stores.summary import StoreSummary

ProductIdPath = Annotated[UUID, Path(alias="productId")]


class ProductSummary(ApiModel):
    product_id: UUID
    name: str
    genre: Genre
    volume_ml: int


class CatalogueItem(ProductSummary):
    price_paise: int


class ProductAvailability(ProductSummary):
    """A product's in-stock prices in one area. They are null when `storeCount` is 0."""

    store_count: int
    lowest_price_paise: int | None
    highest_price_paise: int | None


class ProductDetail(ProductAvailability):
    # This size and the drink's other sizes that the area stocks, smallest first.
    sizes: list[ProductAvailability]


class ProductStoreParameters(AreaParameters, OptionalCoordinates, OffsetPageParameters):
    # Without a point, both orders are by price.
    sort: Literal["distance", "price"] = "distance"


class ProductStore(StoreSummary):
    price_paise: int
