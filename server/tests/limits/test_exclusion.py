import asyncio
from datetime import datetime, timedelta
from unittest.mock import AsyncMock

import pytest

from pegwise.gifts import refunds
from tests.support.assertions import get_refusal
from tests.support.payments import (
    get_json,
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


async def test_exclusion_is_not_stored_without_declining_the_gifts(
    client, shop, recipient, monkeypatch
):
    await shop.send_gift(recipient)
    monkeypatch.setattr(refunds, "refund_wallet", AsyncMock(side_effect=ConnectionResetError))

    with pytest.raises(ConnectionResetError):
        await post_exclusion(client, recipient, 7)

    assert (await get_json(client, recipient, "/wallet"))["limits"]["excludedUntil"] is None


async def test_mutual_gift_senders_can_exclude_themselves_in_parallel(client, shop, customer):
    await shop.send_gift(customer)
    response = await shop.post("/gifts", shop.build_gift_request(shop.customer.phone), customer)
    response.raise_for_status()

    responses = await asyncio.gather(
        post_exclusion(client, customer, 7), post_exclusion(client, shop.customer, 7)
    )

    assert [response.status_code for response in responses] == [200, 200]
