from datetime import timedelta

from pegwise.core.codes import generate_code
from pegwise.orders.models import Order, OrderStatus

ORDER_TOTAL_PAISE = 84_000


async def insert_order(factory, account, store, status=OrderStatus.PAID):
    """An order row without a debit, so the wallet's balance shows only its refund."""
    now = factory.resources.clock()
    return await factory.add_row(
        Order(
            user_id=account.id,
            store_id=store.id,
            items=[],
            total_paise=ORDER_TOTAL_PAISE,
            status=status,
            pickup_code=generate_code(6),
            created_at=now,
            expires_at=now + timedelta(hours=48),
        )
    )
