import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from pegwise.areas.models import Closure
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.orders import tasks
from pegwise.orders.cancellation import cancel_open_orders, cancel_uncollectable_orders
from pegwise.orders.models import Order, OrderStatus
from pegwise.stores.models import Store
from pegwise.wallet.models import TransactionType, WalletTransaction
from tests.support.assertions import get_refusal
from tests.support.shop import BALANCE_PAISE, PRICE_PAISE

BLOCKED_BACKEND_QUERY = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted"
    " AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


async def wait_until_blocking(unit):
    async with asyncio.timeout(10):
        while not await unit.session.scalar(BLOCKED_BACKEND_QUERY):  # noqa: ASYNC110 (no event exists)
            await asyncio.sleep(0.01)


async def close_store(unit, store_id, hours=72):
    await unit.session.get_one(Store, store_id, with_for_update=True)
    ends_at = unit.now + timedelta(hours=hours)
    unit.session.add(Closure(area_id="chennai", starts_at=unit.now, ends_at=ends_at, reason="Poll"))
    await cancel_uncollectable_orders(unit, [store_id], "Poll")


async def end_affiliation(unit, store_id):
    store = await unit.session.get_one(Store, store_id, with_for_update=True)
    store.affiliated = False
    await cancel_open_orders(unit, store_id, "The store left Pegwise")


async def test_parallel_cancellations_refund_once(shop, factory):
    order = await shop.place_order()

    responses = await asyncio.gather(
        *(shop.post(f"/orders/{order['id']}/cancel") for _ in range(10))
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9
    assert await factory.get_balance(shop.customer) == BALANCE_PAISE


async def test_cancelled_order_has_a_timeline_and_no_code(shop):
    order = await shop.place_order()

    cancelled = (await shop.post(f"/orders/{order['id']}/cancel")).json()

    assert [event["status"] for event in cancelled["timeline"]] == ["Paid", "Cancelled"]
    assert cancelled["pickupCode"] is None


async def test_customer_cannot_cancel_a_ready_order(shop, factory):
    order = await shop.place_order()
    await factory.update_row(Order, order["id"], status=OrderStatus.READY)

    assert get_refusal(await shop.post(f"/orders/{order['id']}/cancel")) == (409, "order_ready")


async def test_customer_cannot_cancel_the_order_of_another(shop, factory):
    order = await shop.place_order()

    response = await shop.post(f"/orders/{order['id']}/cancel", account=shop.staff)

    assert response.status_code == 404


async def test_overlapping_sweeps_refund_a_due_order_once(shop, factory, resources, clock):
    order = await shop.place_order()
    clock.advance(hours=48)

    await asyncio.gather(*(tasks.expire_due_orders(resources) for _ in range(3)))

    is_refund = WalletTransaction.type == TransactionType.REFUND
    refunds = await factory.load_rows(WalletTransaction, is_refund)
    assert [refund.amount_paise for refund in refunds] == [PRICE_PAISE]
    assert (await shop.get_order(order))["status"] == "Expired"


async def test_sweep_continues_past_one_batch(shop, factory, resources, clock, monkeypatch):
    monkeypatch.setattr(tasks, "BATCH_SIZE", 2)
    for _ in range(5):
        await shop.place_order()
    clock.advance(hours=48)

    await tasks.expire_due_orders(resources)

    assert await factory.get_balance(shop.customer) == BALANCE_PAISE


async def test_sweep_leaves_an_order_that_is_not_due(shop, resources, clock):
    order = await shop.place_order()
    clock.advance(hours=47, minutes=59)

    await tasks.expire_due_orders(resources)

    assert (await shop.get_order(order))["status"] == "Paid"


@pytest.mark.parametrize("change_store", [close_store, end_affiliation])
async def test_uncollectable_order_is_refunded_with_an_sms(
    shop, factory, resources, sms, change_store
):
    await shop.place_order()

    async with open_unit_of_work(resources) as unit:
        await change_store(unit, shop.store.id)
    await resources.background_jobs.wait_until_idle()

    assert await factory.get_balance(shop.customer) == BALANCE_PAISE
    assert "Rs 800 is back in your wallet" in sms.get_texts(shop.customer.phone)[-1]


async def test_closure_that_leaves_time_to_collect_keeps_the_order(shop, resources):
    order = await shop.place_order()

    async with open_unit_of_work(resources) as unit:
        await close_store(unit, shop.store.id, hours=24)

    assert (await shop.get_order(order))["status"] == "Paid"


@pytest.mark.parametrize(
    ("change_store", "expected_code"),
    [(close_store, "store_not_opening"), (end_affiliation, "store_not_affiliated")],
)
async def test_checkout_sees_a_concurrent_store_change(
    shop, resources, change_store, expected_code
):
    request = await shop.build_order_request()

    async with open_unit_of_work(resources) as unit:
        await change_store(unit, shop.store.id)
        pending_checkout = asyncio.create_task(shop.post("/orders", request))
        await wait_until_blocking(unit)

    assert get_refusal(await pending_checkout) == (409, expected_code)
