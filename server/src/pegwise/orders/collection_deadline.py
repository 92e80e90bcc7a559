"""The last time at which an order can be collected."""

from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, or_, select

from pegwise.areas.models import Closure
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.orders.models import Order
from pegwise.stores.models import Store
from pegwise.stores.schedule import Interval, compute_open_intervals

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


async def load_closures(unit: UnitOfWork, stores: Collection[Store]) -> list[Closure]:
    """Return the current and future closures of `stores` and of their areas."""
    parameters = {
        "now": unit.now,
        "store_ids": [store.id for store in stores],
        "area_ids": list({store.area_id for store in stores}),
    }
    return list(await unit.session.scalars(CLOSURES_STATEMENT, parameters))


def compute_collect_by(
    store: Store, closures: Iterable[Closure], window: Interval
) -> datetime | None:
    """Return the last time in `window` at which `store` is open, or None if it stays closed."""
    closed_intervals = [
        Interval(closure.starts_at, closure.ends_at)
        for closure in closures
        if closure.store_id == store.id or closure.area_id == store.area_id
    ]
    open_intervals = compute_open_intervals(store.hours, closed_intervals, window)
    return open_intervals[-1].end if open_intervals else None


async def load_collect_by_times(
    unit: UnitOfWork, orders: Collection[Order]
) -> dict[UUID, datetime | None]:
    """Return `compute_collect_by` for each of the open `orders`, by order id."""
    if not orders:
        return {}
    statement = select(Store).where(Store.id.in_({order.store_id for order in orders}))
    stores = {store.id: store for store in await unit.session.scalars(statement)}
    closures = await load_closures(unit, stores.values())
    return {
        order.id: compute_collect_by(
            stores[order.store_id], closures, Interval(unit.now, order.expires_at)
        )
        for order in orders
    }
