from uuid import UUID

from sqlalchemy import bindparam, select

from pegwise.areas.models import Area
from pegwise.core.errors import NotFoundError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.stores.models import Store

STORE_LOCK_STATEMENT = (
    select(Store, Area)
    .join(Area)
    .where(Store.id == bindparam("store_id"))
    .with_for_update(read=True, key_share=True, of=Store)
)


async def lock_store_for_sale(unit: UnitOfWork, store_id: UUID) -> tuple[Store, Area]:
    """Load a store and its area, with a FOR KEY SHARE lock on the store.

    A change of affiliation, hours or closures locks the store FOR UPDATE, so it either precedes
    this transaction or sees its orders. Other sales and stock edits do not wait for this lock.
    """
    row = (await unit.session.execute(STORE_LOCK_STATEMENT, {"store_id": store_id})).one_or_none()
    if row is None:
        raise NotFoundError(f"No store has id {store_id}.")
    store, area = row
    return store, area
