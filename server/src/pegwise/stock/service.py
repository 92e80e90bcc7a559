"""Changes to a store's stock. Each takes the store's row lock before any stock row."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update

from pegwise.audit.service import record_audit_entry
from pegwise.catalogue.models import Product, StockItem
from pegwise.catalogue.service import describe_product, load_product
from pegwise.catalogue.versions import mark_catalogues_changed
from pegwise.core.money import format_rupees
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.stock.errors import PriceChangeUnconfirmedError, StockVersionStaleError
from pegwise.stock.schemas import StockEdit, StockEntry
from pegwise.stores.locks import lock_catalogue
from pegwise.stores.models import Store

LARGE_PRICE_CHANGE_PERCENT = 30


def is_large_price_change(previous_paise: int, price_paise: int) -> bool:
    return abs(price_paise - previous_paise) * 100 > previous_paise * LARGE_PRICE_CHANGE_PERCENT


def describe_stock_item(item: StockItem) -> str:
    return f"{format_rupees(item.price_paise)}, {'in stock' if item.in_stock else 'out of stock'}"


def create_stock_entry(item: StockItem, product: Product) -> StockEntry:
    return StockEntry(
        product_id=product.id,
        name=product.name,
        genre=product.genre,
        volume_ml=product.volume_ml,
        price_paise=item.price_paise,
        in_stock=item.in_stock,
        updated_at=item.updated_at,
        version=item.version,
    )


def check_stock_edit(item: StockItem | None, edit: StockEdit) -> None:
    version = item.version if item else None
    if edit.expected_version != version:
        raise StockVersionStaleError(
            f"expectedVersion is {edit.expected_version} and the current version is {version}."
        )
    if item is None or edit.confirm_price_change:
        return
    if is_large_price_change(item.price_paise, edit.price_paise):
        raise PriceChangeUnconfirmedError(
            f"pricePaise differs from {item.price_paise} by more than "
            f"{LARGE_PRICE_CHANGE_PERCENT}%; set confirmPriceChange.",
            amount_paise=item.price_paise,
        )


async def mark_stock_confirmed(unit: UnitOfWork, store: Store) -> None:
    store.stock_confirmed_at = unit.now
    await mark_catalogues_changed(unit.session, [store.id])


async def set_stock_item(
    unit: UnitOfWork, actor_id: UUID, store_id: UUID, product_id: UUID, edit: StockEdit
) -> StockEntry:
    store = await lock_catalogue(unit.session, store_id)
    product = await load_product(unit.session, product_id)
    item = await unit.session.get(StockItem, (store_id, product_id))
    check_stock_edit(item, edit)
    previous_description = describe_stock_item(item) if item else "not listed"
    if item is None:
        item = StockItem(store_id=store_id, product_id=product_id, area_id=store.area_id, version=0)
        unit.session.add(item)
    elif (item.price_paise, item.in_stock) == (edit.price_paise, edit.in_stock):
        return create_stock_entry(item, product)
    item.price_paise = edit.price_paise
    item.in_stock = edit.in_stock
    item.updated_at = unit.now
    item.version += 1
    await mark_stock_confirmed(unit, store)
    summary = (
        f"Set {describe_product(product)} at {store.name} to {describe_stock_item(item)} "
        f"(was {previous_description})."
    )
    record_audit_entry(unit, actor_id, "stock.update", store_id, summary)
    return create_stock_entry(item, product)


async def confirm_stock(unit: UnitOfWork, actor_id: UUID, store_id: UUID) -> None:
    store = await lock_catalogue(unit.session, store_id)
    await mark_stock_confirmed(unit, store)
    summary = f"Confirmed the stock and prices of {store.name}."
    record_audit_entry(unit, actor_id, "stock.confirm", store_id, summary)


async def mark_out_of_stock(
    unit: UnitOfWork, store_id: UUID, product_ids: Collection[UUID]
) -> None:
    """Leave `stock_confirmed_at` as it is: staff have not checked the other items."""
    await mark_catalogues_changed(unit.session, [store_id])
    await unit.session.execute(
        update(StockItem)
        .where(
            StockItem.store_id == store_id,
            StockItem.product_id.in_(product_ids),
            StockItem.in_stock,
        )
        .values(in_stock=False, updated_at=unit.now, version=StockItem.version + 1)
    )
