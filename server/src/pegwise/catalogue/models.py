from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, UuidKey


class Genre(StrEnum):
    WHISKY = "whisky"
    BEER = "beer"
    RUM = "rum"
    VODKA = "vodka"
    GIN = "gin"
    WINE = "wine"
    BRANDY = "brandy"
    OTHER = "other"


def create_trigram_index(column_name: str) -> Index:
    # With fastupdate, imported names wait in a pending list that makes the planner avoid the index.
    return Index(
        None,
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (
        UniqueConstraint("compact_name", "volume_ml"),
        create_trigram_index("search_name"),
        create_trigram_index("compact_name"),
    )

    id: Mapped[UuidKey]
    name: Mapped[str]
    genre: Mapped[Genre]
    volume_ml: Mapped[int]
    # `normalize_search_text(name)`.
    search_name: Mapped[str]
    # Products with one compact_name are the sizes of one drink.
    compact_name: Mapped[str] = mapped_column(
        Computed("replace(search_name, ' ', '')", persisted=True)
    )


class StockItem(Base):
    __tablename__ = "stock_items"
    __table_args__ = (
        Index(
            None,
            "area_id",
            "product_id",
            "price_paise",
            postgresql_include=["store_id"],
            postgresql_where=text("in_stock"),
        ),
        # Whether an area stocks a product. Its equal keys are stored once, which the index above
        # cannot do, so a search that asks this of every product is about three times faster.
        Index(None, "area_id", "product_id", postgresql_where=text("in_stock")),
    )

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    # A copy of the store's area_id, which never changes, so that one index answers a search.
    area_id: Mapped[str]
    price_paise: Mapped[int]
    in_stock: Mapped[bool]
    updated_at: Mapped[datetime]
    # Incremented by each change; an edit that names an older version is refused.
    version: Mapped[int] = mapped_column(server_default="1")
