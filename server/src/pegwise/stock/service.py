"""Changes to a store's stock. Each takes the store's row lock before any stock row."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update

from pegwise.catalogue.models import StockItem
from pegwise.catalogue.versions import mark_catalogues_changed
from pegwise.core.unit_of_work import UnitOfWork


async def mark_out_of_stock(
    unit: UnitOfWork, store_id: UUID, product_ids: Collection[UUID]
) -> None:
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
