import asyncio

from sqlalchemy import select

from pegwise.core.resources import Resources
from pegwise.core.sweeps import Sweep
from pegwise.core.unit_of_work import UnitOfWork, open_unit_of_work
from pegwise.sms.models import SmsMessage, SmsStatus
from pegwise.sms.outbox import RETRY_DELAY, deliver_sms

BATCH_SIZE = 20


async def claim_due_messages(unit: UnitOfWork) -> list[SmsMessage]:
    """Postpone the next attempt of a batch of due messages, and fail the expired ones."""
    messages = list(
        await unit.session.scalars(
            select(SmsMessage)
            .where(SmsMessage.status == SmsStatus.PENDING, SmsMessage.next_attempt_at <= unit.now)
            .order_by(SmsMessage.next_attempt_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
    )
    for message in messages:
        message.next_attempt_at = unit.now + RETRY_DELAY
        if message.expires_at <= unit.now:
            message.status, message.phone, message.body = SmsStatus.FAILED, None, None
    return messages


async def retry_pending_sms(resources: Resources) -> None:
    # The deadline keeps a gateway that only times out from occupying the worker.
    deadline = resources.clock() + RETRY_DELAY
    while resources.clock() < deadline:
        async with open_unit_of_work(resources) as unit:
            messages = await claim_due_messages(unit)
        await asyncio.gather(
            *(
                deliver_sms(resources, message.id, message.phone, message.body)
                for message in messages
                if message.phone and message.body
            )
        )
        if len(messages) < BATCH_SIZE:
            return


SWEEPS = [Sweep(retry_pending_sms, interval_seconds=10)]
