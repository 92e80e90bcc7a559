from datetime import timedelta

import pytest

from pegwise.areas.models import Closure
from tests.support.assertions import get_refusal
from tests.support.order_rows import ORDER_TOTAL_PAISE, insert_order

SUNDAY_HOURS = [{"day": 6, "opens": "18:00", "closes": "01:00"}]


@pytest.fixture
async def store(factory):
    return await factory.create_store()


@pytest.fixture
async def call_as_staff(client, factory, store):
    staff = await factory.create_staff(store)

    async def call_as_staff(method, path, body=None):
        url = f"/stores/{store.id}/{path}"
        return await client.request(method, url, json=body, headers=staff.headers)

    return call_as_staff


@pytest.fixture
def pause_store(call_as_staff, clock):
    async def pause_store(**duration):
        ends_at = (clock.now + timedelta(**duration)).isoformat()
        return await call_as_staff("PUT", "pause", {"endsAt": ends_at, "reason": "Stocktaking"})

    return pause_store


@pytest.fixture
async def customer_with_order(factory, store):
    customer = await factory.create_customer()
    await insert_order(factory, customer, store)
    return customer


async def test_new_hours_are_saved(call_as_staff):
    await call_as_staff("PUT", "hours", {"hours": SUNDAY_HOURS})

    assert (await call_as_staff("GET", "settings")).json()["hours"] == SUNDAY_HOURS


async def test_hours_that_prevent_collection_refund_the_order(
    factory, call_as_staff, customer_with_order
):
    response = await call_as_staff("PUT", "hours", {"hours": SUNDAY_HOURS})

    assert response.json()["cancelledOrderCount"] == 1
    assert await factory.get_balance(customer_with_order) == ORDER_TOTAL_PAISE


async def test_week_without_hours_is_refused(call_as_staff):
    response = await call_as_staff("PUT", "hours", {"hours": []})

    assert get_refusal(response) == (422, "invalid_request")


async def test_short_pause_keeps_open_orders(pause_store, customer_with_order):
    response = await pause_store(hours=2)

    assert response.json()["settings"]["openOrderCount"] == 1


async def test_pause_past_the_expiry_refunds_the_order(factory, pause_store, customer_with_order):
    await pause_store(days=3)

    assert await factory.get_balance(customer_with_order) == ORDER_TOTAL_PAISE


@pytest.mark.parametrize("day_count", [-1, 0, 31])
async def test_pause_must_end_within_30_days(pause_store, day_count):
    assert get_refusal(await pause_store(days=day_count)) == (422, "closure_period_invalid")


async def test_new_pause_replaces_the_current_one(call_as_staff, pause_store, clock):
    await pause_store(hours=5)
    await pause_store(hours=1)
    clock.advance(hours=1)

    assert (await call_as_staff("GET", "settings")).json()["pause"] is None


async def test_resuming_ends_the_pause_but_not_an_area_closure(
    factory, call_as_staff, pause_store, clock
):
    ends_at = clock.now + timedelta(days=1)
    await factory.add_row(
        Closure(area_id="chennai", starts_at=clock.now, ends_at=ends_at, reason="Dry day")
    )
    await pause_store(hours=2)

    settings = (await call_as_staff("DELETE", "pause")).json()

    assert settings["pause"] is None
    assert [closure["reason"] for closure in settings["areaClosures"]] == ["Dry day"]
