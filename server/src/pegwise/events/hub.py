"""The one Redis subscription of an API process, fanned out to its WebSockets."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from redis.asyncio import Redis
from redis.exceptions import RedisError

from pegwise.events.publisher import CHANNEL_PREFIX, Topic
from pegwise.events.schemas import CloseCode

logger = logging.getLogger(__name__)

IDLE_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1


@dataclass(eq=False)
class Subscriber:
    channels: list[str] = field(default_factory=list)
    queue: asyncio.Queue[Topic | CloseCode] = field(default_factory=asyncio.Queue)


class EventHub:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis
        self._subscribers_by_channel: dict[str, set[Subscriber]] = {}
        self.is_connected = False

    def set_channels(self, subscriber: Subscriber, channels: list[str]) -> None:
        """Replace the channels of `subscriber`; an empty list removes it from the hub."""
        for channel in subscriber.channels:
            self._subscribers_by_channel[channel].remove(subscriber)
            if not self._subscribers_by_channel[channel]:
                del self._subscribers_by_channel[channel]
        subscriber.channels = channels
        for channel in channels:
            self._subscribers_by_channel.setdefault(channel, set()).add(subscriber)

    async def maintain_subscription(self, first_attempt_done: asyncio.Event) -> None:
        while True:
            try:
                await self._relay_messages(first_attempt_done)
            except (RedisError, OSError) as error:
                if self.is_connected or not first_attempt_done.is_set():
                    logger.warning("Live updates are unavailable: %s", error)
            self.is_connected = False
            self._close_subscribers()
            first_attempt_done.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_messages(self, subscribed: asyncio.Event) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.psubscribe(f"{CHANNEL_PREFIX}*")
            while True:
                message = await pubsub.get_message(timeout=IDLE_TIMEOUT_SECONDS)
                if message is None:
                    await pubsub.ping()
                    message = await pubsub.get_message(timeout=IDLE_TIMEOUT_SECONDS)
                if message is None:
                    raise TimeoutError(f"Redis did not answer PING in {IDLE_TIMEOUT_SECONDS} s.")
                if message["type"] == "pmessage":
                    self._dispatch_event(message["channel"].decode(), message["data"].decode())
                elif message["type"] == "psubscribe":
                    # The client library also resubscribes by itself, after events were missed.
                    self._close_subscribers()
                    self.is_connected = True
                    subscribed.set()

    def _dispatch_event(self, channel: str, topic_name: str) -> None:
        # During a rolling upgrade, a newer process can publish a topic that this one lacks.
        if topic_name in tuple(Topic):
            for subscriber in self._subscribers_by_channel.get(channel, ()):
                subscriber.queue.put_nowait(Topic(topic_name))

    def _close_subscribers(self) -> None:
        for subscribers in self._subscribers_by_channel.values():
            for subscriber in subscribers:
                subscriber.queue.put_nowait(CloseCode.TRY_AGAIN_LATER)


@asynccontextmanager
async def run_event_hub(redis: Redis) -> AsyncIterator[EventHub]:
    """Yield the hub after its first attempt to subscribe, whether or not that succeeded."""
    hub = EventHub(redis)
    first_attempt_done = asyncio.Event()
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(hub.maintain_subscription(first_attempt_done))
        await first_attempt_done.wait()
        yield hub
        task.cancel()
