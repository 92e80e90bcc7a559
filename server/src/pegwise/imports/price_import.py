"""Writing a parsed price list to stores."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, literal, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.catalogue.models import Product
from pegwise.catalogue.search_text import normalize_search_text
from pegwise.catalogue.versions import mark_catalogues_changed
from pegwise.imports.price_list import PriceRow
from pegwise.products.keys import ProductKey
from pegwise.stores.models import Store

# One statement for a store's whole list: an area's import writes millions of rows.
UPSERT_STOCK_ITEMS = text("""
    WITH written AS (
        INSERT INTO stock_items AS item
            (store_id, area_id, updated_at, product_id, price_paise, in_stock)
        SELECT :store_id, :area_id, :now, listed.*
        FROM unnest(
            CAST(:product_ids AS uuid[]), CAST(:prices AS int[]), CAST(:stock_flags AS bool[])
        ) AS listed
        ON CONFLICT (store_id, product_id) DO UPDATE SET
            price_paise = excluded.price_paise,
            in_stock = CASE WHEN :sets_stock THEN excluded.in_stock ELSE item.in_stock END,
            updated_at = excluded.updated_at,
            version = item.version + 1
        WHERE item.price_paise <> excluded.price_paise
            OR (:sets_stock AND item.in_stock <> excluded.in_stock)
        RETURNING version
    )
    SELECT count(*) FILTER (WHERE version = 1), count(*) FILTER (WHERE version > 1) FROM written
""")


@dataclass
class ImportCounts:
    new_count: int = 0
    changed_count: int = 0
    unchanged_count: int = 0

    def __str__(self) -> str:
        return (
            f"{self.new_count} new, {self.changed_count} changed, {self.unchanged_count} unchanged"
        )


async def load_product_ids(
    session: AsyncSession, rows: Sequence[PriceRow]
) -> dict[ProductKey, UUID]:
    names = literal([row.key.compact_name for row in rows], ARRAY(Text))
    products = await session.execute(
        select(Product.compact_name, Product.volume_ml, Product.id).where(
            Product.compact_name == any_(names)
        )
    )
    return {ProductKey(name, volume_ml): product_id for name, volume_ml, product_id in products}


async def create_missing_products(
    session: AsyncSession, rows: Sequence[PriceRow]
) -> dict[ProductKey, UUID]:
    """Return the product id of each row. An existing product keeps its name and genre."""
    product_ids = await load_product_ids(session, rows)
    # Sorted, so that two imports that add the same products cannot deadlock.
    values = [
        {
            "name": row.name,
            "genre": row.genre,
            "volume_ml": row.key.volume_ml,
            "search_name": normalize_search_text(row.name),
        }
        for row in sorted(rows, key=lambda row: row.key)
        if row.key not in product_ids
    ]
    if not values:
        return product_ids
    await session.execute(insert(Product).on_conflict_do_nothing(), values)
    return await load_product_ids(session, rows)


def create_upsert_batches(
    rows: Sequence[PriceRow], product_ids: dict[ProductKey, UUID], default_in_stock: bool
) -> list[dict[str, object]]:
    """Return the parameters for the rows that state their stock and for those that do not."""
    batches: list[dict[str, object]] = []
    for sets_stock in (True, False):
        items = sorted(
            (
                product_ids[row.key],
                row.price_paise,
                row.in_stock if sets_stock else default_in_stock,
            )
            for row in rows
            if (row.in_stock is not None) == sets_stock
        )
        if items:
            columns = zip(*items, strict=True)
            batch = dict(zip(("product_ids", "prices", "stock_flags"), columns, strict=True))
            batches.append({**batch, "sets_stock": sets_stock})
    return batches


async def apply_price_list(
    session: AsyncSession,
    stores: Iterable[Store],
    rows: Sequence[PriceRow],
    now: datetime,
    *,
    claims_stock: bool,
) -> ImportCounts:
    """Write `rows` to each of the locked `stores`. Items that `rows` omits stay as they are.

    With `claims_stock`, a new item is in stock unless its row says otherwise, and a store that
    changed counts as confirmed at `now`.
    """
    product_ids = await create_missing_products(session, rows)
    batches = create_upsert_batches(rows, product_ids, claims_stock)
    counts = ImportCounts()
    for store in stores:
        written_count = 0
        for batch in batches:
            parameters = batch | {"store_id": store.id, "area_id": store.area_id, "now": now}
            new_count, changed_count = (await session.execute(UPSERT_STOCK_ITEMS, parameters)).one()
            counts.new_count += new_count
            counts.changed_count += changed_count
            written_count += new_count + changed_count
        counts.unchanged_count += len(rows) - written_count
        if written_count:
            if claims_stock:
                store.stock_confirmed_at = now
            await mark_catalogues_changed(session, [store.id])
    return counts
