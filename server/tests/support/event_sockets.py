import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 10


def connect_socket(port):
    return connect(f"ws://127.0.0.1:{port}/events", proxy=None)


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return websocket.close_code


@asynccontextmanager
async def subscribe_to_events(port, account):
    async with connect_socket(port) as websocket:
        await websocket.send(json.dumps({"token": account.token}))
        assert await receive_message(websocket) == {"type": "ready"}
        yield websocket
