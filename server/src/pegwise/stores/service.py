from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.areas.models import Closure
from pegwise.core.errors import NotFoundError, ProblemError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.stores.models import Store


class StoreNotAffiliatedError(ProblemError):
    status = 409
    code = "store_not_affiliated"


async def load_store(session: AsyncSession, store_id: UUID) -> Store:
    store = await session.get(Store, store_id)
    if store is None:
        raise NotFoundError(f"No store has id {store_id}.")
    return store


def check_store_affiliated(store: Store) -> None:
    if not store.affiliated:
        raise StoreNotAffiliatedError(f"Store {store.id} takes no wallet payments.")


async def load_store_closures(unit: UnitOfWork, store: Store) -> Sequence[Closure]:
    """Return the current and future closures of `store` and of its area."""
    statement = (
        select(Closure)
        .where(or_(Closure.store_id == store.id, Closure.area_id == store.area_id))
        .where(Closure.ends_at > unit.now)
        .order_by(Closure.starts_at)
    )
    return (await unit.session.scalars(statement)).all()
