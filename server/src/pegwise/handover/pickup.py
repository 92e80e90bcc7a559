"""Looking up a pickup code and handing the order over."""

from sqlalchemy import select

from pegwise.areas.age import check_age
from pegwise.audit.service import record_audit_entry
from pegwise.auth.models import User
from pegwise.auth.sessions import AuthenticatedUser
from pegwise.core.money import format_rupees
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.earnings.models import EarningSource
from pegwise.earnings.recording import record_earning
from pegwise.handover.code_entry import EntryContext, record_valid_entry
from pegwise.handover.errors import OwnHandoverError, UnknownCodeError
from pegwise.handover.schemas import Handover
from pegwise.orders.models import Order, OrderStatus
from pegwise.orders.service import check_order_open, close_order
from pegwise.orders.views import build_order_lines


def check_not_own_order(order: Order, staff: AuthenticatedUser) -> None:
    if order.user_id == staff.id:
        raise OwnHandoverError(f"Order {order.number} is the caller's own; a colleague must act.")


async def look_up_order(
    unit: UnitOfWork, context: EntryContext, code: str
) -> tuple[Order, Handover]:
    """Lock the order that `code` names, if it can be handed over now."""
    order = await unit.session.scalar(
        select(Order)
        .where(Order.pickup_code == code, Order.store_id == context.store.id)
        .with_for_update()
    )
    if order is None:
        raise UnknownCodeError("code is not a pickup code of this store.")
    check_order_open(order, unit.now)
    check_not_own_order(order, context.staff)
    customer = await unit.session.get_one(User, order.user_id)
    check_age(customer.dob, context.area.min_age, unit.now)
    record_valid_entry(unit, context, order)
    return order, Handover(
        kind="order",
        id=order.id,
        order_number=order.number,
        items=build_order_lines(order),
        amount_paise=order.total_paise,
        min_age=context.area.min_age,
    )


async def hand_over_order(unit: UnitOfWork, context: EntryContext, code: str) -> Handover:
    order, handover = await look_up_order(unit, context, code)
    close_order(unit, order, OrderStatus.COLLECTED)
    await record_earning(
        unit,
        order.store_id,
        order.total_paise,
        source=EarningSource.ORDER,
        source_id=order.id,
        description=f"Order {order.number}",
        staff_id=context.staff.id,
    )
    total = format_rupees(order.total_paise)
    summary = f"Handed over order {order.number} ({total}) at {context.store.name}."
    record_audit_entry(unit, context.staff.id, "order.collect", order.id, summary)
    return handover
