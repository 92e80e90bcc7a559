from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Text, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.areas.models import Closure
from pegwise.core.errors import InvalidRequestError, NotFoundError, ProblemError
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


async def resolve_store(session: AsyncSession, reference: str) -> Store:
    """Return the one store whose id, licence number or name is `reference`, in any letter case."""
    columns = (cast(Store.id, Text), Store.licence_number, Store.name)
    is_match = or_(*(func.lower(column) == func.lower(reference) for column in columns))
    stores = (await session.scalars(select(Store).where(is_match).order_by(Store.id))).all()
    if not stores:
        raise NotFoundError(f"No store has the id, licence number or name {reference!r}.")
    if len(stores) > 1:
        lines = [f"{store.id}  {store.name}, {store.address} ({store.area_id})" for store in stores]
        heading = f"{reference!r} matches {len(stores)} stores; pass one of these ids:"
        raise InvalidRequestError("\n".join([heading, *lines]))
    return stores[0]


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
