import json
from contextlib import AsyncExitStack
from types import SimpleNamespace

import pytest

from pegwise.auth.models import Role, User
from pegwise.events import connection
from pegwise.events.publisher import Topic, get_store_channel, get_user_channel, send_events
from pegwise.main import create_app, create_openapi_document
from tests.support.event_sockets import (
    connect_socket,
    receive_message,
    subscribe_to_events,
    wait_for_close_code,
)
from tests.support.outages import create_proxied_resources
from tests.support.servers import serve_app, wait_until


@pytest.fixture
async def server(resources):
    async with create_proxied_resources(resources) as (proxied, database_proxy, redis_proxy):
        app = create_app(proxied)
        async with serve_app(app) as port:
            yield SimpleNamespace(
                port=port, state=app.state, database_proxy=database_proxy, redis_proxy=redis_proxy
            )


@pytest.fixture
async def customer(factory):
    return await factory.create_customer()


@pytest.fixture
async def websocket(server, customer):
    async with subscribe_to_events(server.port, customer) as websocket:
        yield websocket


@pytest.fixture
def short_ping_interval(monkeypatch):
    monkeypatch.setattr(connection, "PING_INTERVAL_SECONDS", 0.05)


async def test_user_receives_own_event(resources, customer, websocket):
    await send_events(resources.redis, [(get_user_channel(customer.id), Topic.WALLET)])

    assert await receive_message(websocket) == {"type": "event", "topic": "wallet"}


async def test_user_receives_no_event_of_another_user(resources, factory, customer, websocket):
    other_customer = await factory.create_customer()

    await send_events(resources.redis, [(get_user_channel(other_customer.id), Topic.GIFTS)])
    await send_events(resources.redis, [(get_user_channel(customer.id), Topic.WALLET)])

    assert (await receive_message(websocket))["topic"] == "wallet"


async def test_staff_receive_events_of_own_store_only(resources, factory, server):
    store, other_store = await factory.create_store(), await factory.create_store()

    async with subscribe_to_events(server.port, await factory.create_staff(store)) as websocket:
        await send_events(resources.redis, [(get_store_channel(other_store.id), Topic.ORDERS)])
        await send_events(resources.redis, [(get_store_channel(store.id), Topic.HANDOVER)])

        assert (await receive_message(websocket))["topic"] == "handover"


async def test_store_events_stop_after_staff_role_is_removed(resources, factory, server):
    store = await factory.create_store()
    staff = await factory.create_staff(store)

    async with subscribe_to_events(server.port, staff) as websocket:
        await factory.update_row(User, staff.id, role=Role.CUSTOMER, store_id=None)
        await send_events(resources.redis, [(get_user_channel(staff.id), Topic.ACCOUNT)])
        await receive_message(websocket)
        await send_events(resources.redis, [(get_store_channel(store.id), Topic.HANDOVER)])
        await send_events(resources.redis, [(get_user_channel(staff.id), Topic.WALLET)])

        assert (await receive_message(websocket))["topic"] == "wallet"


@pytest.mark.parametrize("message", [json.dumps({"token": "x.y.z"}), "{", "[]", b"\x00"])
async def test_invalid_first_message_closes_with_4401(server, message):
    async with connect_socket(server.port) as websocket:
        await websocket.send(message)

        assert await wait_for_close_code(websocket) == 4401


async def test_missing_token_closes_with_4408(server, monkeypatch):
    monkeypatch.setattr(connection, "TOKEN_TIMEOUT_SECONDS", 0.05)

    async with connect_socket(server.port) as websocket:
        assert await wait_for_close_code(websocket) == 4408


async def test_sign_out_closes_with_4401(client, customer, websocket):
    await client.post("/auth/sign-out", headers=customer.headers)

    assert await wait_for_close_code(websocket) == 4401


async def test_sign_out_leaves_other_session_connected(client, factory, customer, websocket):
    other_session = await factory.create_customer(phone=customer.phone)

    await client.post("/auth/sign-out", headers=other_session.headers)

    assert await receive_message(websocket) == {"type": "event", "topic": "account"}


async def test_idle_socket_receives_ping(short_ping_interval, websocket):
    assert await receive_message(websocket) == {"type": "ping"}


async def test_expired_session_closes_without_an_event(short_ping_interval, clock, websocket):
    clock.advance(days=181)

    assert await wait_for_close_code(websocket) == 4401


async def test_open_sockets_hold_no_database_connection(server, customer):
    pool = server.state.resources.engine.pool

    async with AsyncExitStack() as stack:
        for _ in range(pool.size() + 1):
            await stack.enter_async_context(subscribe_to_events(server.port, customer))

        assert pool.checkedout() == 0


async def test_redis_outage_closes_socket(server, websocket):
    server.redis_proxy.stop()

    assert await wait_for_close_code(websocket) == 1013


async def test_dropped_redis_connection_closes_socket(server, websocket):
    server.redis_proxy.drop_connections()

    assert await wait_for_close_code(websocket) == 1013


async def test_events_resume_after_redis_outage(resources, server, customer, websocket):
    async def is_connected():
        return server.state.event_hub.is_connected

    server.redis_proxy.stop()
    await wait_for_close_code(websocket)
    await server.redis_proxy.start()
    await wait_until(is_connected)

    async with subscribe_to_events(server.port, customer) as new_websocket:
        await send_events(resources.redis, [(get_user_channel(customer.id), Topic.WALLET)])

        assert (await receive_message(new_websocket))["topic"] == "wallet"


async def test_database_outage_does_not_report_a_revoked_session(server, customer):
    server.database_proxy.stop()

    async with connect_socket(server.port) as websocket:
        await websocket.send(json.dumps({"token": customer.token}))

        assert await wait_for_close_code(websocket) == 1013


def test_openapi_document_declares_the_messages():
    schemas = create_openapi_document()["components"]["schemas"]

    assert {"EventCredentials", "EventMessage", "Topic"} <= schemas.keys()
