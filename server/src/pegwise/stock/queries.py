from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.catalogue.models import Product, StockItem
from pegwise.products.listing import apply_product_filter, split_page
from pegwise.stock.schemas import StockEntry, StockFilter, StockPage
from pegwise.stores.service import load_store


def select_store_stock(store_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select columns, not entities, which for a whole list are several times slower."""
    columns = (StockItem.__table__, Product.name, Product.genre, Product.volume_ml)
    return select(*columns).join(Product).where(StockItem.store_id == store_id)


async def load_stock_entries(session: AsyncSession, store_id: UUID) -> list[StockEntry]:
    statement = select_store_stock(store_id).order_by(Product.compact_name, Product.volume_ml)
    return [StockEntry.model_validate(row) for row in await session.execute(statement)]


async def fetch_stock_page(
    session: AsyncSession, store_id: UUID, stock_filter: StockFilter
) -> StockPage:
    store = await load_store(session, store_id)
    statement = select_store_stock(store_id)
    if stock_filter.in_stock is not None:
        statement = statement.where(StockItem.in_stock == stock_filter.in_stock)
    rows = await session.execute(apply_product_filter(statement, stock_filter))
    entries = [StockEntry.model_validate(row) for row in rows]
    items, next_cursor = split_page(entries, stock_filter.limit, lambda entry: entry.product_id)
    counts = await session.execute(
        select(func.count(), func.count().filter(StockItem.in_stock)).where(
            StockItem.store_id == store_id
        )
    )
    item_count, in_stock_count = counts.one()
    return StockPage(
        items=items,
        next_cursor=next_cursor,
        item_count=item_count,
        in_stock_count=in_stock_count,
        stock_confirmed_at=store.stock_confirmed_at,
    )
