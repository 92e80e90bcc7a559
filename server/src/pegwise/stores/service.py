from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.areas.models import Closure
from pegwise.core.errors import InvalidRequestError, NotFoundError, ProblemError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.stores.models import Store

CLOSURES_STATEMENT = (
    select(Closure)
    .where(
        Closure.ends_at > bindparam("now"),
        or_(
            Closure.area_id == any_(bindparam("area_ids", type_=ARRAY(Text))),
            Closure.store_id == any_(bindparam("store_ids", type_=ARRAY(Uuid))),
        ),
    )
    .order_by(Closure.starts_at)
)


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


async def load_closures(unit: UnitOfWork, stores: Collection[Store]) -> list[Closure]:
    """Return the current and future closures of `stores` and of their areas."""
    parameters = {
        "now": unit.now,
        "store_ids": [store.id for store in stores],
        "area_ids": list({store.area_id for store in stores}),
    }
    return list(await unit.session.scalars(CLOSURES_STATEMENT, parameters))
