"""A writer locks stores, in id order, before any product or stock row."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.core.errors import NotFoundError
from pegwise.stores.models import Store


async def lock_stores(session: AsyncSession, condition: ColumnElement[bool]) -> Sequence[Store]:
    # key_share selects FOR NO KEY UPDATE, which lets rows that refer to the store be inserted.
    statement = select(Store).where(condition).order_by(Store.id).with_for_update(key_share=True)
    return (await session.scalars(statement.execution_options(populate_existing=True))).all()


async def lock_store(session: AsyncSession, store_id: UUID) -> Store:
    stores = await lock_stores(session, Store.id == store_id)
    if not stores:
        raise NotFoundError(f"No store has id {store_id}.")
    return stores[0]
