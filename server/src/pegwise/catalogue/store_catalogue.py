"""The in-stock items of one store."""

from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select

from pegwise.areas.age import check_age
from pegwise.areas.models import Area
from pegwise.auth.sessions import AuthenticatedUser
from pegwise.catalogue.models import Product, StockItem
from pegwise.core.errors import NotFoundError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.stores.models import Store

VERSION_STATEMENT = (
    select(Store.catalogue_version, Area.min_age)
    .join(Area)
    .where(Store.id == bindparam("store_id"))
)

ITEMS = (
    select(
        Product.id.label("productId"),
        Product.name,
        Product.genre,
        Product.volume_ml.label("volumeMl"),
        StockItem.price_paise.label("pricePaise"),
    )
    .join(StockItem)
    .where(StockItem.store_id == bindparam("store_id"), StockItem.in_stock)
    .order_by(Product.search_name, Product.volume_ml)
    .subquery("items")
)
# PostgreSQL writes the JSON, so that the API process does no work per item.
ITEMS_JSON_STATEMENT = select(cast(func.array_to_json(func.array_agg(ITEMS.table_valued())), Text))


async def load_catalogue_etag(unit: UnitOfWork, user: AuthenticatedUser, store_id: UUID) -> str:
    """Return the ETag of the store's catalogue, if `user` is old enough for its area."""
    rows = await unit.fetch_rows(VERSION_STATEMENT, {"store_id": store_id})
    if not rows:
        raise NotFoundError(f"No store has id {store_id}.")
    version, min_age = rows[0]
    check_age(user.dob, min_age, unit.now)
    # Weak, because the compressed and uncompressed bodies share it.
    return f'W/"{version}"'


def matches_etag(if_none_match: str, etag: str) -> bool:
    client_etags = [value.strip().removeprefix("W/") for value in if_none_match.split(",")]
    return etag.removeprefix("W/") in client_etags


async def load_catalogue_items_json(unit: UnitOfWork, store_id: UUID) -> str:
    """Return a JSON array of CatalogueItem, by name and size."""
    [(items_json,)] = await unit.fetch_rows(ITEMS_JSON_STATEMENT, {"store_id": store_id})
    return items_json or "[]"
