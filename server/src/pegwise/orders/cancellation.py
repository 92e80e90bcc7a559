"""The ways in which an order ends with a full refund."""

from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import select

from pegwise.core.unit_of_work import UnitOfWork
from pegwise.orders.collection_deadline import load_collect_by_times
from pegwise.orders.errors import OrderReadyError
from pegwise.orders.models import OPEN_ORDER_STATUSES, Order, OrderStatus
from pegwise.orders.notifications import send_order_sms
from pegwise.orders.service import check_order_open, close_order
from pegwise.sms.templates import format_order_cancelled_sms
from pegwise.wallet.ledger import refund_wallet
from pegwise.wallet.models import TransactionType

REFUND_DESCRIPTIONS = {
    OrderStatus.CANCELLED: "Order cancelled",
    OrderStatus.EXPIRED: "Order not collected",
}


async def refund_orders(unit: UnitOfWork, orders: Iterable[Order], status: OrderStatus) -> None:
    """Close the locked, open `orders` with `status`, and refund them in wallet lock order."""
    # One flush then writes all the orders.
    with unit.session.no_autoflush:
        for order in sorted(orders, key=lambda order: order.user_id):
            close_order(unit, order, status)
            await refund_wallet(
                unit,
                order.user_id,
                order.total_paise,
                ref=order.id,
                ref_type=TransactionType.ORDER,
                description=REFUND_DESCRIPTIONS[status],
            )


async def cancel_own_order(unit: UnitOfWork, order: Order) -> None:
    check_order_open(order, unit.now)
    if order.status == OrderStatus.READY:
        raise OrderReadyError(f"Order {order.number} is Ready; only the store can cancel it.")
    await refund_orders(unit, [order], OrderStatus.CANCELLED)


async def cancel_orders(unit: UnitOfWork, orders: Collection[Order], reason: str) -> None:
    """Cancel and refund the locked, open `orders`, and tell each customer by SMS."""
    for order in orders:
        order.cancellation_reason = reason
    await refund_orders(unit, orders, OrderStatus.CANCELLED)
    for order in orders:
        text = format_order_cancelled_sms(order.number, order.total_paise)
        await send_order_sms(unit, order, text)


async def lock_open_orders(unit: UnitOfWork, store_ids: Collection[UUID]) -> Sequence[Order]:
    """Orders past `expires_at` are left to the expiry sweep."""
    statement = (
        select(Order)
        .where(
            Order.store_id.in_(store_ids),
            Order.status.in_(OPEN_ORDER_STATUSES),
            Order.expires_at > unit.now,
        )
        .order_by(Order.id)
        .with_for_update()
    )
    return (await unit.session.scalars(statement)).all()


async def cancel_open_orders(unit: UnitOfWork, store_id: UUID, reason: str) -> int:
    """Cancel a store's open orders and return their count. Lock the store exclusively first."""
    orders = await lock_open_orders(unit, [store_id])
    await cancel_orders(unit, orders, reason)
    return len(orders)


async def cancel_uncollectable_orders(
    unit: UnitOfWork, store_ids: Collection[UUID], reason: str
) -> int:
    """Cancel the orders whose store stays closed until they expire, and return their count.

    Lock the stores exclusively and apply the new hours or closure first.
    """
    open_orders = await lock_open_orders(unit, store_ids)
    collect_by_times = await load_collect_by_times(unit, open_orders)
    orders = [order for order in open_orders if collect_by_times[order.id] is None]
    await cancel_orders(unit, orders, reason)
    return len(orders)
