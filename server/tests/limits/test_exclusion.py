from datetime import datetime, timedelta

from tests.support.assertions import get_refusal
from tests.support.payments import (
    install_fake_provider,
    post_exclusion,
    post_scan_payment,
    post_top_up,
)
from tests.support.shop import BALANCE_PAISE


async def test_exclusion_stops_payments(client, store, customer):
    await post_exclusion(client, customer, 7)

    response = await post_scan_payment(client, customer, store, 100)

    assert get_refusal(response) == (403, "self_excluded")


async def test_exclusion_stops_top_ups(client, resources, tmp_path, customer):
    install_fake_provider(resources, tmp_path)
    await post_exclusion(client, customer, 7)

    assert get_refusal(await post_top_up(client, customer, 100)) == (403, "self_excluded")


async def test_exclusion_cannot_be_shortened(client, clock, customer):
    await post_exclusion(client, customer, 30)

    limits = (await post_exclusion(client, customer, 1)).json()

    assert datetime.fromisoformat(limits["excludedUntil"]) == clock.now + timedelta(days=30)


async def test_payments_resume_when_the_exclusion_ends(client, clock, store, customer):
    await post_exclusion(client, customer, 7)
    clock.advance(days=7)

    assert (await post_scan_payment(client, customer, store, 100)).status_code == 201


async def test_exclusion_declines_open_gifts(client, factory, shop, recipient):
    await shop.send_gift(recipient)

    await post_exclusion(client, recipient, 7)

    assert await factory.get_balance(shop.customer) == BALANCE_PAISE


async def test_exclusion_stops_an_order_whose_code_was_sent_before(client, shop):
    request = await shop.build_order_request()
    await post_exclusion(client, shop.customer, 7)

    assert get_refusal(await shop.post("/orders", request)) == (403, "self_excluded")
