"""Live updates. An event only names what the app should refetch; it carries no data."""

import logging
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


async def send_event(redis: Redis, channel: str, topic: Topic) -> None:
    try:
        await redis.publish(channel, topic.value)
    except RedisError as error:
        logger.warning("Event %s was not published: %s", topic, error)


def publish_user_event(unit: UnitOfWork, user_id: UUID, topic: Topic) -> None:
    channel = get_user_channel(user_id)
    unit.after_commit_jobs.append(partial(send_event, unit.resources.redis, channel, topic))


def publish_store_event(unit: UnitOfWork, store_id: UUID, topic: Topic) -> None:
    channel = get_store_channel(store_id)
    unit.after_commit_jobs.append(partial(send_event, unit.resources.redis, channel, topic))
