from sqlalchemy import select

from pegwise.core.resources import Resources
from pegwise.core.sweeps import Sweep
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.orders.cancellation import refund_orders
from pegwise.orders.models import OPEN_ORDER_STATUSES, Order, OrderStatus

BATCH_SIZE = 100


async def expire_due_orders(resources: Resources) -> None:
    while True:
        async with open_unit_of_work(resources) as unit:
            statement = (
                select(Order)
                .where(Order.status.in_(OPEN_ORDER_STATUSES), Order.expires_at <= unit.now)
                .order_by(Order.expires_at)
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True)
            )
            orders = (await unit.session.scalars(statement)).all()
            await refund_orders(unit, orders, OrderStatus.EXPIRED)
        if len(orders) < BATCH_SIZE:
            return


SWEEPS = [Sweep(expire_due_orders, interval_seconds=30)]
