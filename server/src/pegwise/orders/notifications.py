from datetime import timedelta

from pegwise.auth.models import User
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.events.publisher import Topic, publish_store_event, publish_user_event
from pegwise.orders.models import Order
from pegwise.sms.outbox import enqueue_sms

SMS_RETRY_PERIOD = timedelta(hours=24)


def publish_order_events(unit: UnitOfWork, order: Order) -> None:
    publish_user_event(unit, order.user_id, Topic.ORDERS)
    publish_store_event(unit, order.store_id, Topic.HANDOVER)


async def send_order_sms(unit: UnitOfWork, order: Order, text: str) -> None:
    customer = await unit.session.get_one(User, order.user_id)
    if customer.phone:
        enqueue_sms(unit, customer.phone, text, expires_at=unit.now + SMS_RETRY_PERIOD)
