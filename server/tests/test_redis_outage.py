"""Redis carries only live updates and the worker's queue, so everything else works without it."""

import pytest
from redis.asyncio import Redis

from tests.support.assertions import get_refusal
from tests.support.servers import find_free_port


@pytest.fixture(autouse=True)
def unreachable_redis(resources):
    resources.redis = Redis(host="127.0.0.1", port=find_free_port(), retry=None)


async def test_browsing_works(shop):
    response = await shop.get("/search", areaId="chennai", q="harbour")

    assert [item["name"] for item in response.json()["items"]] == [shop.product.name]


async def test_paid_order_is_handed_over(shop):
    order = await shop.place_order()

    await shop.collect_order(order["pickupCode"])

    assert (await shop.get_order(order))["status"] == "Collected"


async def test_wrong_pickup_codes_lock_entry(shop):
    responses = [await shop.look_up_code("AAAAAA") for _ in range(6)]

    assert get_refusal(responses[-1]) == (429, "handover_locked")


async def test_wrong_one_time_codes_lock_the_number(shop):
    request = await shop.build_order_request()
    request["code"] = f"{(int(request['code']) + 1) % 1_000_000:06d}"

    responses = [await shop.post("/orders", request) for _ in range(3)]

    assert get_refusal(responses[-1]) == (429, "code_locked")
