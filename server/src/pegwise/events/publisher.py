"""Live updates. An event only names what the app should refetch; it carries no data."""

import logging
from collections.abc import Sequence
from enum import StrEnum
from functools import partial
from uuid import UUID

from redis.asyncio import Redis
from redis.exceptions import RedisError

from pegwise.core.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)

CHANNEL_PREFIX = "pegwise:"


class Topic(StrEnum):
    ACCOUNT = "account"
    WALLET = "wallet"
    ORDERS = "orders"
    GIFTS = "gifts"
    TICKETS = "tickets"
    # A store's order queue, payments and earnings.
    HANDOVER = "handover"


def get_user_channel(user_id: UUID) -> str:
    return f"{CHANNEL_PREFIX}user:{user_id}"


def get_store_channel(store_id: UUID) -> str:
    return f"{CHANNEL_PREFIX}store:{store_id}"


async def send_events(redis: Redis, events: Sequence[tuple[str, str]]) -> None:
    """Publish each (channel, topic) pair, all in one round trip."""
    pipeline = redis.pipeline(transaction=False)
    for channel, topic in events:
        pipeline.publish(channel, topic)
    try:
        await pipeline.execute()
    except RedisError as error:
        logger.warning("%d events were not published: %s", len(events), error)


def publish_event(unit: UnitOfWork, channel: str, topic: Topic) -> None:
    if not unit.pending_events:
        unit.after_commit_jobs.append(
            partial(send_events, unit.resources.redis, unit.pending_events)
        )
    unit.pending_events.append((channel, topic.value))


def publish_user_event(unit: UnitOfWork, user_id: UUID, topic: Topic) -> None:
    publish_event(unit, get_user_channel(user_id), topic)


def publish_store_event(unit: UnitOfWork, store_id: UUID, topic: Topic) -> None:
    publish_event(unit, get_store_channel(store_id), topic)
