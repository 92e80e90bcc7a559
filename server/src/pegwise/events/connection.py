"""One client's WebSocket. It holds a database connection only while it checks the session."""

import asyncio
from time import monotonic

from fastapi import WebSocket
from pydantic import ValidationError

from pegwise.auth.sessions import authenticate_token
from pegwise.core.errors import UnauthenticatedError
from pegwise.core.outages import is_database_outage
from pegwise.core.resources import Resources
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.events.hub import EventHub, Subscriber
from pegwise.events.publisher import Topic, get_store_channel, get_user_channel
from pegwise.events.schemas import (
    CloseCode,
    EventCredentials,
    PingMessage,
    ReadyMessage,
    TopicMessage,
)

TOKEN_TIMEOUT_SECONDS = 10
PING_INTERVAL_SECONDS = 25


class EventConnection:
    def __init__(self, websocket: WebSocket, resources: Resources, hub: EventHub) -> None:
        self._websocket = websocket
        self._resources = resources
        self._hub = hub
        self._subscriber = Subscriber()

    async def serve_client(self) -> CloseCode:
        """Authenticate the client and send it events; return the reason to close."""
        try:
            message = await asyncio.wait_for(self._websocket.receive(), TOKEN_TIMEOUT_SECONDS)
            credentials = EventCredentials.model_validate_json(message.get("text") or "")
        except TimeoutError:
            return CloseCode.TOKEN_TIMEOUT
        except ValidationError:
            return CloseCode.UNAUTHENTICATED

        disconnect_watcher = asyncio.create_task(self._wait_for_disconnect())
        try:
            return await self._send_events(credentials.token)
        except UnauthenticatedError:
            return CloseCode.UNAUTHENTICATED
        except Exception as error:
            if is_database_outage(error):
                return CloseCode.TRY_AGAIN_LATER
            raise
        finally:
            disconnect_watcher.cancel()
            self._hub.set_channels(self._subscriber, [])

    async def _wait_for_disconnect(self) -> None:
        while (await self._websocket.receive())["type"] != "websocket.disconnect":
            pass
        self._subscriber.queue.put_nowait(CloseCode.NORMAL)

    async def _refresh_channels(self, token: str) -> None:
        async with open_unit_of_work(self._resources, autocommit=True) as unit:
            user = await authenticate_token(unit, token)
        store_channels = [get_store_channel(user.store_id)] if user.store_id else []
        self._hub.set_channels(self._subscriber, [get_user_channel(user.id), *store_channels])

    async def _send_events(self, token: str) -> CloseCode:
        await self._refresh_channels(token)
        if not self._hub.is_connected:
            return CloseCode.TRY_AGAIN_LATER
        await self._websocket.send_text(ReadyMessage().model_dump_json())
        ping_time = monotonic() + PING_INTERVAL_SECONDS
        while True:
            try:
                item = await asyncio.wait_for(self._subscriber.queue.get(), ping_time - monotonic())
            except TimeoutError:
                # A session can expire, and an operator command can change a role, without an event.
                await self._refresh_channels(token)
                await self._websocket.send_text(PingMessage().model_dump_json())
                ping_time = monotonic() + PING_INTERVAL_SECONDS
                continue
            if isinstance(item, CloseCode):
                return item
            if item == Topic.ACCOUNT:
                await self._refresh_channels(token)
            await self._websocket.send_text(TopicMessage(topic=item).model_dump_json())
