"""Loading an order and changing its status. A change requires the order's row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from pegwise.core.errors import NotFoundError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.orders.errors import OrderCancelledError, OrderCollectedError, OrderExpiredError
from pegwise.orders.models import Order, OrderStatus
from pegwise.orders.notifications import publish_order_events


async def load_order(
    unit: UnitOfWork, order_id: UUID, ownership: ColumnElement[bool], *, lock: bool = False
) -> Order:
    """Return the order if it meets `ownership`, the condition on its user or store."""
    statement = select(Order).where(Order.id == order_id, ownership)
    order = await unit.session.scalar(statement.with_for_update() if lock else statement)
    if order is None:
        raise NotFoundError(f"No order has id {order_id}.")
    return order


def check_order_open(order: Order, now: datetime) -> None:
    """Refuse a closed order, and one past `expires_at` that the sweep has not reached."""
    if order.status == OrderStatus.COLLECTED:
        raise OrderCollectedError(f"Order {order.number} was already collected.")
    if order.status == OrderStatus.CANCELLED:
        raise OrderCancelledError(f"Order {order.number} was cancelled.")
    if order.status == OrderStatus.EXPIRED or order.expires_at <= now:
        raise OrderExpiredError(f"Order {order.number} has expired.")


def close_order(unit: UnitOfWork, order: Order, status: OrderStatus) -> None:
    order.status = status
    order.closed_at = unit.now
    publish_order_events(unit, order)
