import asyncio
from collections import Counter
from datetime import datetime, timedelta

import pytest

from tests.support.assertions import get_refusal

# 0 is outside the code alphabet, so neither can be a real code.
UNKNOWN_PICKUP_CODE = "000000"
UNKNOWN_GIFT_CODE = "00000000"


async def enter_unknown_codes(shop, entry_count):
    return [await shop.look_up_code(UNKNOWN_PICKUP_CODE) for _ in range(entry_count)]


async def test_failed_entries_count_down_to_the_lock(shop):
    responses = await enter_unknown_codes(shop, 5)

    assert [response.json()["remainingAttempts"] for response in responses[:4]] == [4, 3, 2, 1]
    assert get_refusal(responses[4]) == (429, "handover_locked")


@pytest.mark.parametrize("method_name", ["look_up_code", "collect_order", "redeem_gift"])
async def test_failures_on_any_route_lock_a_valid_code_out(shop, method_name):
    order = await shop.place_order()
    for _ in range(5):
        await getattr(shop, method_name)(UNKNOWN_GIFT_CODE)

    assert get_refusal(await shop.collect_order(order["pickupCode"])) == (429, "handover_locked")


async def test_lock_ends_after_ten_minutes(shop, clock):
    order = await shop.place_order()
    await enter_unknown_codes(shop, 5)
    clock.advance(minutes=10)

    assert (await shop.collect_order(order["pickupCode"])).status_code == 200


async def test_queue_shows_the_end_of_the_lock(shop, clock):
    await enter_unknown_codes(shop, 5)

    queue = (await shop.get(f"/stores/{shop.store.id}/orders", shop.staff)).json()

    assert datetime.fromisoformat(queue["entryLockedUntil"]) == clock.now + timedelta(minutes=10)


async def test_valid_code_resets_the_failure_count(shop):
    order = await shop.place_order()
    await enter_unknown_codes(shop, 4)
    await shop.look_up_code(order["pickupCode"])

    [response] = await enter_unknown_codes(shop, 1)

    assert response.json()["remainingAttempts"] == 4


async def test_repeating_a_valid_code_buys_no_more_guesses(shop):
    order = await shop.place_order()
    await shop.look_up_code(order["pickupCode"])
    await enter_unknown_codes(shop, 4)
    await shop.look_up_code(order["pickupCode"])

    [response] = await enter_unknown_codes(shop, 1)

    assert response.status_code == 429


async def test_lock_holds_under_parallel_guesses(shop):
    responses = await asyncio.gather(*(shop.redeem_gift(UNKNOWN_GIFT_CODE) for _ in range(50)))

    assert Counter(response.status_code for response in responses) == {404: 4, 429: 46}


async def test_lock_covers_only_its_store(shop, factory):
    await enter_unknown_codes(shop, 5)
    shop.store = await factory.create_store()
    shop.staff = await factory.create_staff(shop.store)

    assert (await shop.look_up_code(UNKNOWN_PICKUP_CODE)).status_code == 404
