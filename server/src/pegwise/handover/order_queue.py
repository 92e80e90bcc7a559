"""A store's open orders, and what staff do with one before its customer arrives."""

from uuid import UUID

from sqlalchemy import func, select

from pegwise.audit.service import record_audit_entry
from pegwise.auth.sessions import AuthenticatedUser
from pegwise.core.errors import InvalidRequestError
from pegwise.core.money import format_rupees
from pegwise.core.pagination import fetch_page
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.handover.code_entry import get_lock_end
from pegwise.handover.models import CodeEntryLock
from pegwise.handover.pickup import check_not_own_order
from pegwise.handover.schemas import (
    OrderQueue,
    OrderQueueParameters,
    QueuedOrder,
    StoreCancellation,
)
from pegwise.orders.cancellation import cancel_orders
from pegwise.orders.collection_deadline import load_collect_by_times
from pegwise.orders.models import OPEN_ORDER_STATUSES, Order, OrderStatus
from pegwise.orders.notifications import publish_order_events, send_order_sms
from pegwise.orders.service import check_order_open, load_order
from pegwise.sms.templates import format_order_ready_sms
from pegwise.stock.service import mark_out_of_stock
from pegwise.stores.locks import lock_store_for_sale
from pegwise.stores.models import Store


async def load_order_queue(
    unit: UnitOfWork, store_id: UUID, parameters: OrderQueueParameters
) -> OrderQueue:
    in_queue = (
        Order.store_id == store_id,
        Order.status.in_(OPEN_ORDER_STATUSES),
        Order.expires_at > unit.now,
    )
    statement = select(Order).where(*in_queue)
    if parameters.status:
        statement = statement.where(Order.status == OrderStatus(parameters.status))
    orders, next_cursor = await fetch_page(unit.session, Order, statement, parameters)
    rows = await unit.session.execute(
        select(Order.status, func.count()).where(*in_queue).group_by(Order.status)
    )
    order_counts = dict(rows.all())
    entry_lock = await unit.session.get(CodeEntryLock, store_id)
    return OrderQueue(
        items=[QueuedOrder.model_validate(order) for order in orders],
        next_cursor=next_cursor,
        paid_count=order_counts.get(OrderStatus.PAID, 0),
        ready_count=order_counts.get(OrderStatus.READY, 0),
        entry_locked_until=get_lock_end(entry_lock, unit.now) if entry_lock else None,
    )


async def lock_open_order(unit: UnitOfWork, store_id: UUID, order_id: UUID) -> tuple[Store, Order]:
    store, _area = await lock_store_for_sale(unit, store_id)
    order = await load_order(unit, order_id, Order.store_id == store_id, lock=True)
    check_order_open(order, unit.now)
    return store, order


async def set_order_ready(
    unit: UnitOfWork, store_id: UUID, order_id: UUID, staff: AuthenticatedUser
) -> Order:
    store, order = await lock_open_order(unit, store_id, order_id)
    if order.status == OrderStatus.READY:
        return order
    order.status = OrderStatus.READY
    order.ready_at = unit.now
    collect_by = (await load_collect_by_times(unit, [order]))[order.id] or order.expires_at
    await send_order_sms(unit, order, format_order_ready_sms(order.number, store.name, collect_by))
    publish_order_events(unit, order)
    summary = f"Marked order {order.number} ready at {store.name}."
    record_audit_entry(unit, staff.id, "order.mark_ready", order.id, summary)
    return order


async def cancel_order_as_staff(
    unit: UnitOfWork,
    store_id: UUID,
    order_id: UUID,
    staff: AuthenticatedUser,
    request: StoreCancellation,
) -> Order:
    store, order = await lock_open_order(unit, store_id, order_id)
    check_not_own_order(order, staff)
    if product_ids := request.out_of_stock_product_ids:
        if not set(product_ids) <= {UUID(line["productId"]) for line in order.items}:
            raise InvalidRequestError("outOfStockProductIds names a product outside the order.")
        await mark_out_of_stock(unit, store_id, product_ids)
    await cancel_orders(unit, [order], request.reason)
    total = format_rupees(order.total_paise)
    summary = f"Cancelled order {order.number} at {store.name} and refunded {total}."
    record_audit_entry(unit, staff.id, "order.cancel", order.id, summary)
    return order
