from uuid import uuid4

import pytest

from pegwise.catalogue.models import StockItem
from tests.support.assertions import get_refusal
from tests.support.shop import BALANCE_PAISE, PRICE_PAISE


@pytest.fixture
async def order(shop):
    return await shop.place_order()


async def get_queue(shop, **parameters):
    return await shop.get(f"/stores/{shop.store.id}/orders", shop.staff, **parameters)


async def cancel_as_staff(shop, order, **values):
    body = {"reason": "Bottle broke"} | values
    return await shop.post_as_staff(f"/orders/{order['id']}/cancel", body)


async def test_queue_lists_an_open_order_without_its_code(shop, order):
    response = await get_queue(shop)

    assert [item["id"] for item in response.json()["items"]] == [order["id"]]
    assert order["pickupCode"] not in response.text


async def test_queue_filters_by_status_and_counts_both(shop, order):
    await shop.post_as_staff(f"/orders/{order['id']}/ready")
    await shop.place_order()

    queue = (await get_queue(shop, status="Ready")).json()

    assert [item["id"] for item in queue["items"]] == [order["id"]]
    assert (queue["paidCount"], queue["readyCount"]) == (1, 1)


async def test_marking_ready_twice_sends_one_sms(shop, order, sms):
    sms.messages.clear()
    for _ in range(2):
        await shop.post_as_staff(f"/orders/{order['id']}/ready")

    assert sms.get_texts(shop.customer.phone) == [
        f"Your Pegwise order {order['number']} is ready at Pondy Bazaar Cellars. "
        "Collect it by Wed 13 Jan, 3:00 PM. Bring your photo ID."
    ]


async def test_timeline_shows_paid_ready_and_collected(shop, order):
    await shop.post_as_staff(f"/orders/{order['id']}/ready")
    await shop.collect_order(order["pickupCode"])

    timeline = (await shop.get_order(order))["timeline"]

    assert [event["status"] for event in timeline] == ["Paid", "Ready", "Collected"]


async def test_cancelled_order_cannot_become_ready(shop, order):
    await shop.post(f"/orders/{order['id']}/cancel")

    response = await shop.post_as_staff(f"/orders/{order['id']}/ready")

    assert get_refusal(response) == (409, "order_cancelled")


async def test_staff_cancel_a_ready_order_with_a_full_refund(shop, order, factory):
    await shop.post_as_staff(f"/orders/{order['id']}/ready")

    await cancel_as_staff(shop, order)

    assert await factory.get_balance(shop.customer) == BALANCE_PAISE


async def test_customer_gets_an_sms_and_the_reason(shop, order, sms):
    await cancel_as_staff(shop, order)

    assert "was cancelled" in sms.get_texts(shop.customer.phone)[-1]
    assert (await shop.get_order(order))["cancellationReason"] == "Bottle broke"


async def test_cancellation_marks_named_products_out_of_stock(shop, order, factory):
    await cancel_as_staff(shop, order, outOfStockProductIds=[str(shop.product.id)])

    [stock_item] = await factory.load_rows(StockItem)
    assert not stock_item.in_stock


@pytest.mark.parametrize("values", [{"reason": "  "}, {"outOfStockProductIds": [str(uuid4())]}])
async def test_invalid_cancellation_is_refused(shop, order, values):
    assert (await cancel_as_staff(shop, order, **values)).status_code == 422


async def test_staff_cannot_refund_their_own_order(shop, factory):
    shop.staff = await factory.create_staff(shop.store, balance_paise=PRICE_PAISE)
    order = await shop.place_order(shop.staff)

    assert get_refusal(await cancel_as_staff(shop, order)) == (403, "handover_own_purchase")


async def test_order_of_another_store_is_not_found(shop, order, factory):
    shop.store = await factory.create_store()
    shop.staff = await factory.create_staff(shop.store)

    assert (await cancel_as_staff(shop, order)).status_code == 404
