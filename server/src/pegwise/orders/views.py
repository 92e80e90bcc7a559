"""Orders as their customer sees them."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select

from pegwise.core.unit_of_work import UnitOfWork
from pegwise.orders.collection_deadline import load_collect_by_times
from pegwise.orders.models import OPEN_ORDER_STATUSES, Order, OrderStatus
from pegwise.orders.schemas import OrderDetail, OrderEvent, OrderLine, OrderView
from pegwise.stores.distance import Point
from pegwise.stores.models import Store
from pegwise.stores.summary import load_store_summaries


def is_order_open(order: Order, now: datetime) -> bool:
    return order.status in OPEN_ORDER_STATUSES and order.expires_at > now


def build_order_lines(order: Order) -> list[OrderLine]:
    return [OrderLine.model_validate(line) for line in order.items]


def build_order_timeline(order: Order) -> list[OrderEvent]:
    events = [
        (OrderStatus.PAID, order.created_at),
        (OrderStatus.READY, order.ready_at),
        (order.status, order.closed_at),
    ]
    return [OrderEvent(status=status, at=at) for status, at in events if at]


def build_order_view(
    order: Order, store_name: str, collect_by: datetime | None, now: datetime
) -> OrderView:
    return OrderView(
        id=order.id,
        number=order.number,
        status=order.status,
        store_id=order.store_id,
        store_name=store_name,
        items=build_order_lines(order),
        total_paise=order.total_paise,
        pickup_code=order.pickup_code if is_order_open(order, now) else None,
        created_at=order.created_at,
        expires_at=order.expires_at,
        collect_by=collect_by,
        cancellation_reason=order.cancellation_reason,
        timeline=build_order_timeline(order),
    )


async def load_order_views(unit: UnitOfWork, orders: Sequence[Order]) -> list[OrderView]:
    store_ids = {order.store_id for order in orders}
    rows = await unit.session.execute(select(Store.id, Store.name).where(Store.id.in_(store_ids)))
    store_names = {row.id: row.name for row in rows}
    open_orders = [order for order in orders if is_order_open(order, unit.now)]
    collect_by_times = await load_collect_by_times(unit, open_orders)
    return [
        build_order_view(
            order, store_names[order.store_id], collect_by_times.get(order.id), unit.now
        )
        for order in orders
    ]


async def load_order_detail(unit: UnitOfWork, order: Order, point: Point | None) -> OrderDetail:
    [view] = await load_order_views(unit, [order])
    summaries = await load_store_summaries(unit, [order.store_id], point)
    return OrderDetail(**dict(view), store=summaries[order.store_id])
