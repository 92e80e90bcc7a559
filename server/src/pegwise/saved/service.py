from uuid import UUID

from sqlalchemy import delete

from pegwise.core.unit_of_work import UnitOfWork
from pegwise.saved.models import SavedProduct, SavedStore


async def delete_saved_items(unit: UnitOfWork, user_id: UUID) -> None:
    await unit.session.execute(delete(SavedProduct).where(SavedProduct.user_id == user_id))
    await unit.session.execute(delete(SavedStore).where(SavedStore.user_id == user_id))
