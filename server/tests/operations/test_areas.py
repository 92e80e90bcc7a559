from datetime import timedelta

import pytest

from pegwise.orders.models import Order, OrderStatus
from tests.support.assertions import get_refusal
from tests.support.order_rows import ORDER_TOTAL_PAISE, insert_order


@pytest.fixture
def add_closure(call_as_admin, clock):
    async def add_closure(start_hours, end_hours, area_id="chennai"):
        body = {
            "startsAt": (clock.now + timedelta(hours=start_hours)).isoformat(),
            "endsAt": (clock.now + timedelta(hours=end_hours)).isoformat(),
            "reason": "Election",
        }
        return await call_as_admin("POST", f"areas/{area_id}/closures", body)

    return add_closure


@pytest.fixture
async def customer(factory):
    customer = await factory.create_customer()
    await insert_order(factory, customer, await factory.create_store())
    return customer


def find_area(response, area_id):
    return next(area for area in response.json()["items"] if area["id"] == area_id)


@pytest.mark.parametrize(
    ("change", "expected"), [({"active": False}, (False, 21)), ({"minAge": 25}, (True, 25))]
)
async def test_area_change_keeps_the_other_field(client, call_as_admin, change, expected):
    await call_as_admin("PATCH", "areas/goa", change)

    area = find_area(await client.get("/areas"), "goa")

    assert (area["active"], area["minAge"]) == expected


async def test_minimum_age_below_18_is_refused(call_as_admin):
    response = await call_as_admin("PATCH", "areas/goa", {"minAge": 2})

    assert get_refusal(response) == (422, "invalid_request")


async def test_turning_an_area_off_keeps_open_orders(factory, call_as_admin, customer):
    await call_as_admin("PATCH", "areas/chennai", {"active": False})

    assert [order.status for order in await factory.load_rows(Order)] == [OrderStatus.PAID]


async def test_added_closure_is_listed(call_as_admin, add_closure):
    closure = (await add_closure(24, 48)).json()["closure"]

    area = find_area(await call_as_admin("GET", "areas"), "chennai")

    assert [listed["id"] for listed in area["closures"]] == [closure["id"]]


async def test_retried_closure_is_added_once(add_closure):
    first_closure = (await add_closure(24, 48)).json()["closure"]

    assert (await add_closure(24, 48)).json()["closure"]["id"] == first_closure["id"]


async def test_closure_that_prevents_collection_refunds_the_order(factory, add_closure, customer):
    response = await add_closure(0, 72)

    assert response.json()["cancelledOrderCount"] == 1
    assert await factory.get_balance(customer) == ORDER_TOTAL_PAISE


async def test_closure_that_prevents_collection_tells_the_customer(sms, add_closure, customer):
    await add_closure(0, 72)

    assert len(sms.get_texts(customer.phone)) == 1


@pytest.mark.parametrize("closure", [(1, 72, "chennai"), (0, 72, "goa")])
async def test_closure_that_allows_collection_keeps_the_order(add_closure, customer, closure):
    assert (await add_closure(*closure)).json()["cancelledOrderCount"] == 0


@pytest.mark.parametrize("hours", [(5, 5), (5, 4), (-5, -1), (0, 91 * 24)])
async def test_invalid_closure_period_is_refused(add_closure, hours):
    assert get_refusal(await add_closure(*hours)) == (422, "closure_period_invalid")


@pytest.mark.parametrize("start_hours", [-1, 0, 1])
async def test_ended_closure_no_longer_applies(call_as_admin, add_closure, start_hours):
    closure = (await add_closure(start_hours, 24)).json()["closure"]

    response = await call_as_admin("DELETE", f"areas/chennai/closures/{closure['id']}")

    assert response.json()["closures"] == []
