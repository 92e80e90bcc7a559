"""The last time at which an order can be collected."""

from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from pegwise.areas.models import Closure
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.orders.models import Order
from pegwise.stores.models import Store
from pegwise.stores.schedule import Interval, compute_open_intervals
from pegwise.stores.service import load_closures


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
