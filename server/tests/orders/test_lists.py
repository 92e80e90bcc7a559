from datetime import datetime, timedelta

import pytest


@pytest.mark.parametrize(("state", "status"), [("open", "Paid"), ("past", "Cancelled")])
async def test_state_selects_open_or_past_orders(shop, state, status):
    cancelled_order = await shop.place_order()
    await shop.post(f"/orders/{cancelled_order['id']}/cancel")
    await shop.place_order()

    response = await shop.get("/orders", state=state)

    assert [order["status"] for order in response.json()["items"]] == [status]


async def test_cursor_continues_with_older_orders(shop, clock):
    older_order = await shop.place_order()
    clock.advance(minutes=1)
    await shop.place_order()
    cursor = (await shop.get("/orders", limit=1)).json()["nextCursor"]

    response = await shop.get("/orders", limit=1, cursor=cursor)

    assert [order["id"] for order in response.json()["items"]] == [older_order["id"]]


async def test_detail_has_the_store_and_its_distance(shop):
    order = await shop.place_order()

    response = await shop.get(f"/orders/{order['id']}", lat=shop.store.lat, lng=shop.store.lng)

    store = response.json()["store"]
    assert (store["name"], store["distanceMeters"]) == (shop.store.name, 0)


async def test_order_expiring_in_opening_hours_can_be_collected_until_it_expires(shop, clock):
    order = await shop.get_order(await shop.place_order())

    assert datetime.fromisoformat(order["collectBy"]) == clock.now + timedelta(hours=48)


async def test_order_of_another_customer_is_not_found(shop, factory):
    order = await shop.place_order()

    response = await shop.get(f"/orders/{order['id']}", await factory.create_customer())

    assert response.status_code == 404
