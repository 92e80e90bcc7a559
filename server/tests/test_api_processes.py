"""`pegwise serve` in processes of its own."""

import asyncio
import json
from contextlib import suppress

import httpx
import pytest
from sqlalchemy import text

from pegwise.core.clock import get_system_time
from tests.support.event_sockets import receive_message, subscribe_to_events
from tests.support.servers import create_environment, run_api_process, wait_until


@pytest.fixture
def start_api(resources, clock, tmp_path):
    clock.now = get_system_time()

    def start_api(**overrides):
        environment = create_environment(resources.settings, **overrides)
        return run_api_process(environment, tmp_path / "api.log")

    return start_api


async def test_event_from_one_process_reaches_a_socket_on_another(start_api, factory):
    async with start_api() as (_, first_client), start_api() as (_, second_client):
        account = await factory.create_customer()
        other_session = await factory.create_customer(phone=account.phone)

        async with subscribe_to_events(first_client.base_url.port, account) as websocket:
            await second_client.post("/auth/sign-out", headers=other_session.headers)

            assert await receive_message(websocket) == {"type": "event", "topic": "account"}


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_status"), [("", 429), ("10.0.0.0/8, 127.0.0.1", 200)]
)
async def test_forwarding_header_counts_only_behind_a_trusted_proxy(
    start_api, trusted_proxies, expected_status
):
    settings = {"trusted_proxies": trusted_proxies, "requests_per_address_per_minute": 1}
    async with start_api(**settings) as (_, client):
        await client.get("/areas", headers={"X-Forwarded-For": "192.0.2.1"})

        response = await client.get("/areas", headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == expected_status


async def test_sigterm_lets_a_running_request_finish(start_api, resources):
    async with start_api() as (process, client), resources.engine.connect() as connection:

        async def is_request_blocked():
            statement = "SELECT 1 FROM pg_locks WHERE NOT granted AND relation = 'areas'::regclass"
            return await connection.scalar(text(statement))

        async def refuses_requests():
            with suppress(httpx.TransportError):
                return not await client.get("/health/live")
            return True

        await connection.execute(text("LOCK TABLE areas"))
        request = asyncio.create_task(client.get("/areas"))
        await wait_until(is_request_blocked)

        process.terminate()
        await wait_until(refuses_requests)
        await connection.rollback()

        assert (await request).status_code == 200


async def test_every_log_line_is_json_without_the_query_string(start_api, tmp_path):
    async with start_api() as (_, client):
        await client.get("/areas?code=K7M4QX")

    log_text = (tmp_path / "api.log").read_text()

    assert "/areas" in [json.loads(line).get("route") for line in log_text.splitlines()]
    assert "K7M4QX" not in log_text
