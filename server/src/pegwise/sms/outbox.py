"""An SMS is a row written with its cause, sent right after the commit and retried by a sweep."""

import logging
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import update

from pegwise.adapters.sms_sender import SmsDeliveryError
from pegwise.core.resources import Resources
from pegwise.core.unit_of_work import UnitOfWork, open_unit_of_work
from pegwise.sms.models import SmsMessage, SmsStatus

logger = logging.getLogger(__name__)

# Longer than the SMTP timeout, so that a retry does not overlap the attempt before it.
RETRY_DELAY = timedelta(seconds=30)


def enqueue_sms(unit: UnitOfWork, phone: str, body: str, *, expires_at: datetime) -> UUID:
    """Queue `body` for the E.164 number `phone`, with retries until `expires_at`."""
    message_id = uuid4()
    unit.session.add(
        SmsMessage(
            id=message_id,
            phone=phone,
            body=body,
            next_attempt_at=unit.now + RETRY_DELAY,
            expires_at=expires_at,
        )
    )
    unit.after_commit_jobs.append(partial(deliver_sms, unit.resources, message_id, phone, body))
    return message_id


async def deliver_sms(resources: Resources, message_id: UUID, phone: str, body: str) -> None:
    try:
        await resources.sms_sender.send(phone, body)
    except SmsDeliveryError as error:
        logger.warning("SMS %s was not delivered: %s.", message_id, error)
        return
    async with open_unit_of_work(resources, autocommit=True) as unit:
        await unit.session.execute(
            update(SmsMessage)
            .where(SmsMessage.id == message_id)
            .values(status=SmsStatus.SENT, phone=None, body=None)
        )
