import asyncio
from datetime import date, timedelta

import pytest

from pegwise.areas.models import Area, Closure
from pegwise.audit.models import AuditEntry
from pegwise.auth.models import User
from pegwise.earnings.models import Earning
from tests.support.assertions import get_refusal
from tests.support.shop import BALANCE_PAISE, PRICE_PAISE


@pytest.fixture
async def order(shop):
    return await shop.place_order()


async def test_look_up_shows_items_and_minimum_age_without_collecting(shop, order):
    handover = (await shop.look_up_code(order["pickupCode"])).json()

    assert (handover["items"], handover["minAge"]) == (order["items"], 21)
    assert (await shop.get_order(order))["status"] == "Paid"


async def test_entry_ignores_case_spaces_and_hyphens(shop, order):
    code = order["pickupCode"].lower()

    response = await shop.look_up_code(f" {code[:2]}-{code[2:4]} {code[4:]}")

    assert response.json()["id"] == order["id"]


async def test_paid_order_is_collected_directly(shop, order):
    await shop.collect_order(order["pickupCode"])

    assert (await shop.get_order(order))["status"] == "Collected"


async def test_store_earns_the_total_at_collection(shop, order, factory):
    await shop.collect_order(order["pickupCode"])

    [earning] = await factory.load_rows(Earning)
    assert (earning.amount_paise, earning.staff_id) == (PRICE_PAISE, shop.staff.id)


async def test_collection_is_audited(shop, order, factory):
    await shop.collect_order(order["pickupCode"])

    [entry] = await factory.load_rows(AuditEntry)
    assert (entry.action, entry.target_id) == ("order.collect", order["id"])


async def test_used_code_is_refused_with_its_reason(shop, order):
    await shop.collect_order(order["pickupCode"])

    assert get_refusal(await shop.collect_order(order["pickupCode"])) == (409, "order_collected")


async def test_cancelled_code_is_refused_with_its_reason(shop, order):
    await shop.post(f"/orders/{order['id']}/cancel")

    assert get_refusal(await shop.look_up_code(order["pickupCode"])) == (409, "order_cancelled")


async def test_code_is_refused_at_expiry_before_the_sweep_runs(shop, order, clock):
    clock.advance(hours=48)

    assert get_refusal(await shop.collect_order(order["pickupCode"])) == (409, "order_expired")


async def test_code_of_another_store_is_unknown(shop, order, factory):
    shop.store = await factory.create_store()
    shop.staff = await factory.create_staff(shop.store)

    response = await shop.look_up_code(order["pickupCode"])

    assert get_refusal(response) == (404, "handover_code_unknown")


async def test_code_is_refused_during_an_area_closure(shop, order, factory, clock):
    ends_at = clock.now + timedelta(hours=1)
    await factory.add_row(
        Closure(area_id="chennai", starts_at=clock.now, ends_at=ends_at, reason="Dry day")
    )

    assert get_refusal(await shop.collect_order(order["pickupCode"])) == (409, "area_closed")


async def test_order_stays_collectable_in_an_inactive_area(shop, order, factory):
    await factory.update_row(Area, "chennai", active=False)

    assert (await shop.collect_order(order["pickupCode"])).status_code == 200


async def test_age_is_checked_again_at_handover(shop, order, factory):
    await factory.update_row(User, shop.customer.id, dob=date(2008, 1, 1))

    assert get_refusal(await shop.collect_order(order["pickupCode"])) == (403, "under_age")


async def test_staff_cannot_hand_over_their_own_order(shop, factory):
    shop.staff = await factory.create_staff(shop.store, balance_paise=PRICE_PAISE)
    order = await shop.place_order(shop.staff)

    response = await shop.collect_order(order["pickupCode"])

    assert get_refusal(response) == (403, "handover_own_purchase")


async def test_collection_against_cancellation_has_one_outcome(shop, order, factory):
    responses = await asyncio.gather(
        shop.collect_order(order["pickupCode"]), shop.post(f"/orders/{order['id']}/cancel")
    )

    earned_paise = sum(earning.amount_paise for earning in await factory.load_rows(Earning))
    assert sorted(response.status_code for response in responses) == [200, 409]
    assert await factory.get_balance(shop.customer) + earned_paise == BALANCE_PAISE
