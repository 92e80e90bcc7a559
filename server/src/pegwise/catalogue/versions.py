from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.stores.models import Store


async def mark_catalogues_changed(session: AsyncSession, store_ids: Collection[UUID]) -> None:
    """Invalidate cached catalogues. Call it with every change to stock or to a stocked product."""
    await session.execute(
        update(Store)
        .where(Store.id.in_(store_ids))
        .values(catalogue_version=Store.catalogue_version + 1)
    )
