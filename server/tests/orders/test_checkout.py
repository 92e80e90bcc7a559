import asyncio
import re
from collections import Counter
from datetime import date, datetime, timedelta
from uuid import uuid4

import pytest

from pegwise.areas.models import Area, Closure
from pegwise.auth.sessions import authenticate_token
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.orders import checkout
from pegwise.orders.models import Order
from pegwise.orders.schemas import CheckoutCart
from pegwise.stores.models import Store
from pegwise.wallet.ledger import InsufficientBalanceError
from tests.support.assertions import get_refusal
from tests.support.shop import BALANCE_PAISE, PRICE_PAISE


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_checkout_debits_quantity_times_price(shop, factory):
    order = await shop.place_order(qty=3)

    assert order["totalPaise"] == 3 * PRICE_PAISE
    assert await factory.get_balance(shop.customer) == BALANCE_PAISE - 3 * PRICE_PAISE


async def test_new_order_is_paid_with_a_six_character_code(shop):
    order = await shop.place_order()

    assert order["status"] == "Paid"
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{6}", order["pickupCode"])


async def test_taken_pickup_code_is_drawn_again(shop, monkeypatch):
    codes = iter(["AAAAAA", "AAAAAA", "BBBBBB"])
    monkeypatch.setattr(checkout, "generate_code", lambda _length: next(codes))
    await shop.place_order()

    assert (await shop.place_order())["pickupCode"] == "BBBBBB"


async def test_quote_sends_nothing_and_ignores_the_balance(shop, sms):
    response = await shop.post("/orders/quote", shop.build_cart(qty=12))

    assert (response.json()["totalPaise"], sms.messages) == (12 * PRICE_PAISE, [])


async def test_quote_ends_at_the_last_closing_time_before_a_dry_day(shop, factory, clock):
    starts_at = clock.now + timedelta(hours=9)
    ends_at = starts_at + timedelta(days=2)
    await factory.add_row(
        Closure(area_id="chennai", starts_at=starts_at, ends_at=ends_at, reason="Election")
    )

    response = await shop.post("/orders/quote", shop.build_cart())

    assert datetime.fromisoformat(response.json()["collectBy"]) == clock.now.replace(hour=22)


async def test_closed_store_that_opens_later_takes_orders(shop, clock):
    clock.advance(hours=10)

    assert (await shop.place_order())["status"] == "Paid"


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [({"hours": []}, "store_not_opening"), ({"affiliated": False}, "store_not_affiliated")],
)
async def test_store_that_cannot_hand_over_is_refused(shop, factory, values, expected_code):
    await factory.update_row(Store, shop.store.id, **values)

    assert get_refusal(await shop.post("/orders/quote", shop.build_cart())) == (409, expected_code)


async def test_inactive_area_is_refused(shop, factory):
    await factory.update_row(Area, "chennai", active=False)

    response = await shop.post("/orders/quote", shop.build_cart())

    assert get_refusal(response) == (409, "area_inactive")


async def test_age_is_checked_against_the_area_of_the_store(shop, factory):
    shop.store = await factory.create_store(area_id="chandigarh")
    customer = await factory.create_customer(dob=date(2003, 6, 1))

    response = await shop.post("/orders/quote", shop.build_cart(), customer)

    assert get_refusal(response) == (403, "under_age")


async def test_short_balance_gives_the_shortfall_and_sends_no_code(shop, factory, sms):
    customer = await factory.create_customer(balance_paise=50_000)

    response = await shop.post("/orders/request-code", shop.build_cart(), customer)

    assert (response.status_code, response.json()["amountPaise"], sms.messages) == (402, 30_000, [])


async def test_conflict_lists_every_changed_line(shop, factory):
    sold_out, unlisted = await factory.create_product(), await factory.create_product()
    await factory.create_stock_item(shop.store, sold_out, 100, in_stock=False)
    cart = shop.build_cart(pricePaise=100)
    cart["items"] += [cart["items"][0] | {"productId": str(p.id)} for p in (sold_out, unlisted)]

    response = await shop.post("/orders/quote", cart)

    assert get_refusal(response) == (409, "cart_changed")
    assert response.json()["changedLines"] == [
        {"productId": str(shop.product.id), "pricePaise": PRICE_PAISE, "inStock": True},
        {"productId": str(sold_out.id), "pricePaise": 100, "inStock": False},
        {"productId": str(unlisted.id), "pricePaise": None, "inStock": False},
    ]


@pytest.mark.parametrize(("line", "status"), [({"pricePaise": 1}, 409), ({"qty": 12}, 402)])
async def test_refused_checkout_does_not_use_up_the_code(shop, line, status):
    request = await shop.build_order_request()

    refused = await shop.post("/orders", request | shop.build_cart(**line))
    accepted = await shop.post("/orders", request)

    assert (refused.status_code, accepted.status_code) == (status, 201)


async def test_third_wrong_code_locks_checkout(shop):
    request = await shop.build_order_request()
    for _ in range(3):
        await shop.post("/orders", request | {"code": get_wrong_code(request["code"])})

    assert get_refusal(await shop.post("/orders", request)) == (429, "code_locked")


@pytest.mark.parametrize("qty", [0, 13, 1.5, "2"])
async def test_quantity_outside_1_to_12_is_refused(shop, qty):
    assert (await shop.post("/orders/quote", shop.build_cart(qty=qty))).status_code == 422


@pytest.mark.parametrize("line_count", [0, 21])
async def test_line_count_outside_1_to_20_is_refused(shop, line_count):
    items = [{"productId": str(uuid4()), "qty": 1, "pricePaise": 1} for _ in range(line_count)]

    response = await shop.post("/orders/quote", shop.build_cart() | {"items": items})

    assert response.status_code == 422


async def test_product_on_two_lines_is_refused(shop):
    cart = shop.build_cart(qty=12)
    cart["items"] *= 2

    assert (await shop.post("/orders/quote", cart)).status_code == 422


async def test_parallel_retries_with_one_key_return_one_order(shop, client, factory):
    request = await shop.build_order_request()
    headers = shop.customer.create_payment_headers()

    responses = await asyncio.gather(
        *(client.post("/orders", json=request, headers=headers) for _ in range(10))
    )

    assert len({response.json()["pickupCode"] for response in responses}) == 1
    assert await factory.get_balance(shop.customer) == BALANCE_PAISE - PRICE_PAISE


async def test_one_code_pays_for_one_of_parallel_checkouts(shop):
    request = await shop.build_order_request()

    responses = await asyncio.gather(*(shop.post("/orders", request) for _ in range(10)))

    assert Counter(response.status_code for response in responses) == {201: 1, 400: 9}


async def test_200_parallel_checkouts_on_a_wallet_that_covers_10(shop, factory, resources):
    """Starts after the code check, whose row lock would otherwise serialize the checkouts."""
    customer = await factory.create_customer(balance_paise=10 * PRICE_PAISE)
    cart = CheckoutCart.model_validate(shop.build_cart())

    async def pay():
        async with open_unit_of_work(resources) as unit:
            user = await authenticate_token(unit, customer.token)
            await checkout.pay_for_cart(unit, uuid4(), user, cart)

    results = await asyncio.gather(*(pay() for _ in range(200)), return_exceptions=True)

    assert sum(isinstance(result, InsufficientBalanceError) for result in results) == 190
    assert len(await factory.load_rows(Order)) == 10
    assert await factory.get_balance(customer) == 0
