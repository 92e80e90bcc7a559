"""Where in an area a product is in stock, and at what prices."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, func, or_, select, true

from pegwise.catalogue.models import Product, StockItem
from pegwise.catalogue.schemas import ProductAvailability, ProductDetail, ProductStoreParameters
from pegwise.catalogue.service import load_product
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.stores.distance import DISTANCE_METERS
from pegwise.stores.models import Store
from pegwise.stores.summary import (
    SUMMARY_COLUMNS,
    build_store_document,
    get_schedule_start,
    get_summary_parameters,
)

# The condition of the partial index that covers every query of this module.
IN_STOCK_IN_AREA = and_(StockItem.area_id == bindparam("area_id"), StockItem.in_stock)

PRICE_RANGE = (
    select(
        func.count().label("store_count"),
        func.min(StockItem.price_paise).label("lowest_price_paise"),
        func.max(StockItem.price_paise).label("highest_price_paise"),
    )
    .where(IN_STOCK_IN_AREA, StockItem.product_id == Product.id)
    .lateral()
)
# Rows of ProductAvailability. It needs the parameter area_id.
AVAILABILITY_STATEMENT = select(
    Product.id.label("product_id"), Product.name, Product.genre, Product.volume_ml, PRICE_RANGE
).join_from(Product, PRICE_RANGE, true())

COMPACT_NAME = select(Product.compact_name).where(Product.id == bindparam("product_id"))
SIZES_STATEMENT = AVAILABILITY_STATEMENT.where(
    Product.compact_name == COMPACT_NAME.correlate(None).scalar_subquery(),
    or_(PRICE_RANGE.c.store_count > 0, Product.id == bindparam("product_id")),
).order_by(Product.volume_ml)


async def load_product_detail(unit: UnitOfWork, product_id: UUID, area_id: str) -> ProductDetail:
    await load_product(unit.session, product_id)
    rows = await unit.fetch_rows(SIZES_STATEMENT, {"product_id": product_id, "area_id": area_id})
    sizes = {row.product_id: ProductAvailability.model_validate(row) for row in rows}
    return ProductDetail(**dict(sizes[product_id]), sizes=list(sizes.values()))


@cache
def build_stores_statement(sort: str) -> Select[*tuple[Any, ...]]:
    sort_keys = ["distance_meters", "price_paise"]
    if sort == "price":
        sort_keys.reverse()
    page = (
        select(Store.id, StockItem.price_paise, DISTANCE_METERS, func.count().over().label("total"))
        .join(StockItem)
        .where(
            IN_STOCK_IN_AREA,
            StockItem.product_id == bindparam("product_id"),
            Store.area_id == bindparam("area_id"),
        )
        .order_by(*sort_keys, Store.id)
        .offset(bindparam("offset"))
        .limit(bindparam("limit"))
        .subquery()
    )
    return (
        select(*SUMMARY_COLUMNS, page.c.price_paise, page.c.total)
        .join(page, page.c.id == Store.id)
        .order_by(*(page.c[key] for key in sort_keys), page.c.id)
    )


async def load_product_store_page(
    unit: UnitOfWork, product_id: UUID, query: ProductStoreParameters
) -> dict[str, Any]:
    """Return the JSON form of CountedPage[ProductStore]."""
    parameters = {
        "product_id": product_id,
        "area_id": query.area_id,
        "offset": query.offset,
        "limit": query.limit,
        **get_summary_parameters(unit, query.point),
    }
    rows = await unit.fetch_rows(build_stores_statement(query.sort), parameters)
    if not rows:
        await load_product(unit.session, product_id)
    total = rows[0].total if rows else 0
    start = get_schedule_start(unit.now)
    return {
        "items": [
            build_store_document(row, start) | {"pricePaise": row.price_paise} for row in rows
        ],
        "nextCursor": query.get_next_cursor(total),
        "total": total,
    }
