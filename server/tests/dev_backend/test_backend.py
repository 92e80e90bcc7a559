"""`python -m dev.server`, which `npm run dev` and the end-to-end tests run."""

import os
import shutil
import sys
from pathlib import Path
from uuid import uuid4

import psutil
import pytest

from tests.support.database import drop_database, get_database_url
from tests.support.servers import connect_to_api, find_free_port, run_process, wait_until

REPOSITORY_ROOT = Path(__file__).parents[3]
DATABASE_NAME = f"pegwise_dev_test_{os.getpid()}"


def run_backend(log_path, port, **variables):
    variables = {"API_PORT": str(port), "DATABASE_URL": get_database_url(DATABASE_NAME)} | variables
    command = (sys.executable, "-m", "dev.server")
    return run_process(*command, log_path=log_path, cwd=REPOSITORY_ROOT, env=os.environ | variables)


@pytest.fixture(scope="module", autouse=True)
async def remove_backend_data():
    yield
    await drop_database(get_database_url(DATABASE_NAME))
    shutil.rmtree(REPOSITORY_ROOT / "dev" / ".data" / DATABASE_NAME, ignore_errors=True)


@pytest.fixture(scope="module")
async def backend(tmp_path_factory):
    port = find_free_port()
    async with (
        run_backend(tmp_path_factory.mktemp("backend") / "log", port) as process,
        connect_to_api(process, port) as client,
    ):
        yield client


@pytest.fixture
async def headers(backend):
    token = (await backend.post("/dev/accounts", json={"balancePaise": 5000})).json()["token"]
    return {"Authorization": f"Bearer {token}", "Idempotency-Key": str(uuid4())}


@pytest.fixture
async def top_up(backend, headers):
    response = await backend.post("/wallet/topups", json={"amountPaise": 10_000}, headers=headers)
    return response.json()


async def get_items(backend, path, headers=None):
    return (await backend.get(path, headers=headers)).json()["items"]


async def test_every_area_has_an_open_store_that_takes_payment(backend, headers):
    for area in await get_items(backend, "/areas"):
        path = f"/stores?areaId={area['id']}&openNow=true&affiliated=true"

        assert await get_items(backend, path, headers), area["id"]


async def test_inbox_finds_a_code_by_any_spelling_of_the_number(backend):
    await backend.post("/auth/request-code", json={"phone": "+919876500001"})

    [sms] = await wait_until(lambda: get_items(backend, "/dev/sms?phone=098765-00001"))

    assert "sign-in code" in sms["text"]


async def test_first_qr_sample_is_a_payable_store(backend, headers):
    body = {"qrText": (await get_items(backend, "/dev/qr-samples"))[0]["text"]}

    response = await backend.post("/scanpay/resolve", json=body, headers=headers)

    assert "Pondy Bazaar Cellars" in response.text


async def test_created_store_stocks_its_items(backend, headers):
    item = {"name": "Old Monk Deluxe", "genre": "rum", "volumeMl": 750, "pricePaise": 12_300}
    store = (await backend.post("/dev/stores", json={"items": [item]})).json()

    path = f"/products/{store['productIds'][0]}/stores?areaId=chennai&sort=price"
    cheapest = (await get_items(backend, path, headers))[0]

    assert (cheapest["id"], cheapest["pricePaise"]) == (store["id"], 12_300)


async def test_worker_credits_a_payment_that_succeeds_on_the_page(backend, headers, top_up):
    async def is_credited():
        return (await backend.get("/wallet", headers=headers)).json()["balancePaise"] == 15_000

    await backend.post(top_up["paymentUrl"], data={"status": "succeeded"})

    assert await wait_until(is_credited)


async def test_worker_fails_a_backdated_top_up(backend, headers, top_up):
    async def has_failed():
        transactions = await get_items(backend, "/wallet/transactions", headers)
        return "failed" in [transaction["status"] for transaction in transactions]

    await backend.post(f"/dev/topups/{top_up['id']}/backdate", json={"hours": 1})

    assert await wait_until(has_failed)


async def test_sigterm_stops_the_worker_too(tmp_path):
    port = find_free_port()
    async with run_backend(tmp_path / "log", port) as process, connect_to_api(process, port):
        children = psutil.Process(process.pid).children(recursive=True)

    _, running_children = psutil.wait_procs(children, timeout=5)

    assert children
    assert running_children == []


@pytest.mark.parametrize(
    ("name", "scheme"), [("REDIS_URL", "redis"), ("DATABASE_URL", "postgresql")]
)
async def test_unreachable_service_is_reported_in_one_line(tmp_path, name, scheme):
    url = f"{scheme}://127.0.0.1:{find_free_port()}/0"
    async with run_backend(tmp_path / "log", find_free_port(), **{name: url}) as process:
        await process.wait()

    [line] = (tmp_path / "log").read_text().splitlines()

    assert name in line
