from sqlalchemy import select

from pegwise.core.resources import Resources
from pegwise.core.sweeps import Sweep
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.gifts.models import Gift, GiftStatus, RefundCause
from pegwise.gifts.refunds import refund_gifts

BATCH_SIZE = 100


async def expire_due_gifts(resources: Resources) -> None:
    while True:
        async with open_unit_of_work(resources) as unit:
            statement = (
                select(Gift)
                .where(Gift.status == GiftStatus.SENT, Gift.expires_at <= unit.now)
                .order_by(Gift.expires_at)
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True)
            )
            gifts = (await unit.session.scalars(statement)).all()
            await refund_gifts(unit, gifts, RefundCause.EXPIRED)
        if len(gifts) < BATCH_SIZE:
            return


SWEEPS = [Sweep(expire_due_gifts, interval_seconds=60)]
