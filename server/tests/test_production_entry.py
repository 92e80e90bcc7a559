"""The installed `pegwise` command, from an empty database to a collected order."""

import asyncio
import os
import re
import subprocess
from pathlib import Path
from types import SimpleNamespace
from uuid import uuid4

import pytest

from pegwise.adapters.top_up_provider import PaymentStatus
from tests.support.database import create_database, drop_database, get_database_url
from tests.support.fake_top_up_provider import FakeTopUpProvider
from tests.support.servers import (
    PEGWISE_PATH,
    create_environment,
    run_api_process,
    run_smtp_gateway,
    wait_until,
)
from tests.support.settings import create_test_settings

ADMIN_PHONE = "+919876500003"
CUSTOMER_PHONE = "+919876500001"
PRICE_PAISE = 84_000
STORE = {
    "areaId": "chennai",
    "name": "Pondy Bazaar Cellars",
    "address": "Thyagaraya Road, T. Nagar",
    "licenceNumber": "4101",
    "lat": 13.0418,
    "lng": 80.2341,
    "hours": [{"day": day, "opens": "00:00", "closes": "00:00"} for day in range(7)],
    "affiliated": True,
}


async def run_command(environment, *arguments):
    command = [PEGWISE_PATH, *arguments]
    await asyncio.to_thread(subprocess.run, command, env=environment, check=True)


@pytest.fixture
async def server(tmp_path):
    database_url = get_database_url(f"pegwise_entry_test_{os.getpid()}")
    await create_database(database_url)
    async with run_smtp_gateway() as gateway:
        environment = create_environment(
            create_test_settings(database_url, tmp_path, smtp_port=gateway.port),
            top_up_provider="tests.support.environment_provider:create_provider",
            payment_state_directory=tmp_path,
            pythonpath=Path(__file__).parents[1],
        )
        await run_command(environment, "migrate")
        await run_command(environment, "create-admin", ADMIN_PHONE)
        async with run_api_process(environment, tmp_path / "api.log") as (_, client):
            yield SimpleNamespace(client=client, gateway=gateway, environment=environment)
    await drop_database(database_url)


async def call_api(server, token, method, path, body=None):
    headers = {"Authorization": f"Bearer {token}", "Idempotency-Key": str(uuid4())}
    response = await server.client.request(method, path, json=body, headers=headers)
    assert response.is_success, response.text
    return response.json()


async def receive_code(server):
    async def get_envelopes():
        return server.gateway.envelopes

    envelope = (await wait_until(get_envelopes)).pop()
    return re.search(r"^\d{6}", envelope.content.decode(), re.MULTILINE).group()


async def sign_in(server, phone):
    await server.client.post("/auth/request-code", json={"phone": phone})
    code = await receive_code(server)
    body = {"phone": phone, "code": code, "dob": "1990-08-14", "areaId": "chennai"}
    return (await server.client.post("/auth/verify", json=body)).json()["token"]


async def create_stocked_store(server, admin_token):
    store = await call_api(server, admin_token, "POST", "/admin/stores", STORE)
    drink = {"name": "Old Monk Gold Reserve", "genre": "rum", "volumeMl": 750}
    product = await call_api(server, admin_token, "POST", "/admin/products", drink)
    stock = {"pricePaise": PRICE_PAISE, "inStock": True, "expectedVersion": None}
    path = f"/stores/{store['id']}/stock/{product['id']}"
    await call_api(server, admin_token, "PUT", path, stock)
    return store["id"]


async def test_order_is_paid_and_collected(server, tmp_path):
    admin_token = await sign_in(server, ADMIN_PHONE)
    store_id = await create_stocked_store(server, admin_token)
    token = await sign_in(server, CUSTOMER_PHONE)
    top_up = await call_api(server, token, "POST", "/wallet/topups", {"amountPaise": PRICE_PAISE})
    FakeTopUpProvider(tmp_path).set_status(top_up["id"], PaymentStatus.SUCCEEDED)
    await call_api(server, token, "GET", f"/wallet/topups/{top_up['id']}")

    [drink] = (await call_api(server, token, "GET", "/search?areaId=chennai&q=oldmonk"))["items"]
    line = {"productId": drink["productId"], "qty": 1, "pricePaise": drink["lowestPricePaise"]}
    cart = {"storeId": store_id, "items": [line]}
    await call_api(server, token, "POST", "/orders/request-code", cart)
    request = cart | {"code": await receive_code(server)}
    order = await call_api(server, token, "POST", "/orders", request)
    entry = {"code": order["pickupCode"]}
    await call_api(server, admin_token, "POST", f"/stores/{store_id}/handover/collect", entry)

    assert (await call_api(server, token, "GET", f"/orders/{order['id']}"))["status"] == "Collected"
    await run_command(server.environment, "reconcile")
