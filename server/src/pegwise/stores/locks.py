"""The three row locks on a store. Several stores are locked in id order.

- A sale takes FOR KEY SHARE, so it waits for neither other sales nor catalogue changes.
- A catalogue change takes FOR NO KEY UPDATE, before any product or stock row.
- A change of affiliation, hours, closures or QR token takes FOR UPDATE, so it either precedes a
  sale or sees that sale's order.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.areas.models import Area
from pegwise.core.errors import NotFoundError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.stores.models import Store
from pegwise.stores.service import load_store

SALE_LOCK_STATEMENT = (
    select(Store, Area)
    .join(Area)
    .where(Store.id == bindparam("store_id"))
    .with_for_update(read=True, key_share=True, of=Store)
)


async def lock_store_for_sale(unit: UnitOfWork, store_id: UUID) -> tuple[Store, Area]:
    row = (await unit.session.execute(SALE_LOCK_STATEMENT, {"store_id": store_id})).one_or_none()
    if row is None:
        raise NotFoundError(f"No store has id {store_id}.")
    store, area = row
    return store, area


async def lock_catalogues(session: AsyncSession, condition: ColumnElement[bool]) -> Sequence[Store]:
    statement = select(Store).where(condition).order_by(Store.id).with_for_update(key_share=True)
    return (await session.scalars(statement.execution_options(populate_existing=True))).all()


async def lock_catalogue(session: AsyncSession, store_id: UUID) -> Store:
    await lock_catalogues(session, Store.id == store_id)
    return await load_store(session, store_id)


async def lock_stores_exclusively(
    session: AsyncSession, condition: ColumnElement[bool]
) -> Sequence[UUID]:
    statement = select(Store.id).where(condition).order_by(Store.id).with_for_update()
    return (await session.scalars(statement)).all()


async def lock_store_exclusively(session: AsyncSession, store_id: UUID) -> Store:
    await lock_stores_exclusively(session, Store.id == store_id)
    return await load_store(session, store_id)
