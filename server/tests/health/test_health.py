from types import SimpleNamespace

import pytest

from pegwise.main import create_app
from tests.support.assertions import get_refusal
from tests.support.middleware_client import create_app_client
from tests.support.outages import create_proxied_resources


@pytest.fixture
async def server(resources):
    async with (
        create_proxied_resources(resources) as (proxied, database_proxy, redis_proxy),
        create_app_client(create_app(proxied)) as client,
    ):
        yield SimpleNamespace(client=client, database_proxy=database_proxy, redis_proxy=redis_proxy)


async def test_ready_with_both_services(server):
    assert (await server.client.get("/health/ready")).json() == {"status": "ok"}


async def test_ready_but_degraded_without_redis(server):
    server.redis_proxy.stop()

    response = await server.client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"status": "degraded"})


async def test_not_ready_without_database(server):
    server.database_proxy.stop()

    assert get_refusal(await server.client.get("/health/ready")) == (503, "service_unavailable")


async def test_live_without_database(server):
    server.database_proxy.stop()

    assert (await server.client.get("/health/live")).status_code == 200


async def test_lost_pooled_connection_is_a_503(server):
    await server.client.get("/areas")
    server.database_proxy.stop()

    assert get_refusal(await server.client.get("/areas")) == (503, "service_unavailable")


async def test_requests_succeed_again_after_database_outage(server):
    await server.client.get("/areas")
    server.database_proxy.stop()
    await server.client.get("/areas")

    await server.database_proxy.start()

    assert (await server.client.get("/areas")).status_code == 200
