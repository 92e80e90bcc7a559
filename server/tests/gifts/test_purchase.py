import asyncio
from collections import Counter
from datetime import date

import pytest

from pegwise.areas.models import Area
from pegwise.gifts.models import Gift
from pegwise.sms.tasks import retry_pending_sms
from tests.support.assertions import get_refusal
from tests.support.shop import BALANCE_PAISE, PRICE_PAISE

PHONE = "+919160912345"


async def post_gift(shop, phone=PHONE, **values):
    return await shop.post("/gifts", shop.build_gift_request(phone, **values))


async def get_quote(shop, **parameters):
    return await shop.get("/gifts/quote", productId=str(shop.product.id), **parameters)


async def test_quote_is_the_highest_in_stock_price_among_affiliated_stores(shop, factory):
    await factory.create_stock_item(await factory.create_store(), shop.product, 90_000)
    await factory.create_stock_item(await factory.create_store(), shop.product, 95_000, False)
    for values in ({"affiliated": False}, {"area_id": "goa"}):
        await factory.create_stock_item(await factory.create_store(**values), shop.product, 99_000)

    quote = (await get_quote(shop, areaId="chennai")).json()

    assert (quote["pricePaise"], quote["lowestPricePaise"]) == (90_000, PRICE_PAISE)
    assert quote["storeCount"] == 2


async def test_chosen_store_sets_the_area(shop):
    quote = (await get_quote(shop, areaId="goa", storeId=str(shop.store.id))).json()

    assert quote["area"]["id"] == "chennai"


async def test_quote_needs_an_area_or_a_store(shop):
    assert get_refusal(await get_quote(shop)) == (422, "invalid_request")


async def test_drink_that_no_store_stocks_is_refused(shop):
    assert get_refusal(await get_quote(shop, areaId="goa")) == (409, "gift_not_stocked")


async def test_retry_with_one_key_debits_and_sends_once(shop, client, factory, sms):
    headers = shop.customer.create_payment_headers()
    for _ in range(2):
        response = await client.post("/gifts", json=shop.build_gift_request(PHONE), headers=headers)

    assert (response.status_code, len(sms.messages)) == (201, 1)
    assert await factory.get_balance(shop.customer) == BALANCE_PAISE - PRICE_PAISE


async def test_other_price_than_the_current_one_is_refused(shop):
    response = await post_gift(shop, pricePaise=PRICE_PAISE + 1)

    assert get_refusal(response) == (409, "gift_price_changed")
    assert response.json()["amountPaise"] == PRICE_PAISE


async def test_short_balance_creates_no_gift(shop, factory, sms):
    shop.customer = await factory.create_customer(balance_paise=100)

    response = await post_gift(shop)

    assert (response.status_code, await factory.load_rows(Gift), sms.messages) == (402, [], [])


async def test_inactive_area_is_refused(shop, factory):
    await factory.update_row(Area, "chennai", active=False)

    assert get_refusal(await post_gift(shop)) == (409, "area_inactive")


async def test_sender_must_be_of_age_in_the_area_of_the_gift(shop, factory):
    shop.customer = await factory.create_customer(dob=date(2003, 6, 1))

    assert get_refusal(await post_gift(shop, areaId="chandigarh")) == (403, "under_age")


@pytest.mark.parametrize(
    "spelling",
    [
        "9160912345",
        "091609 12345",
        "+91 0 91609-12345",
        "919160912345",
        "0091 9160912345",
        "(+91) 91609.12345",
        "९१६०९१२३४५",
        "+919160912345 ext. 1",
    ],
)
async def test_gift_to_the_own_number_is_refused(shop, factory, spelling):
    shop.customer = await factory.create_customer(phone=PHONE, balance_paise=PRICE_PAISE)

    assert get_refusal(await post_gift(shop, spelling)) == (422, "gift_to_self")


async def test_message_over_140_characters_is_refused(shop):
    assert (await post_gift(shop, message="a" * 141)).status_code == 422


async def test_daily_limit_holds_under_parallel_gifts(shop, resources):
    resources.settings.gifts_per_sender_per_day = 2

    responses = await asyncio.gather(*(post_gift(shop) for _ in range(5)))

    codes = Counter(response.json().get("code") for response in responses)
    assert codes == {None: 2, "gift_daily_limit": 3}


async def test_daily_limit_resets_at_midnight_in_india(shop, resources, clock):
    resources.settings.gifts_per_sender_per_day = 1
    await post_gift(shop)
    clock.advance(hours=9)

    assert (await post_gift(shop)).status_code == 201


async def test_sms_has_the_sender_area_expiry_and_link_only(shop, sms):
    gift = (await post_gift(shop)).json()

    assert sms.get_texts(PHONE) == [
        "Arjun sent you a Pegwise gift. Collect in Chennai by 10 Feb 2027: "
        f"https://pegwise.test/g/{gift['id']}"
    ]


async def test_sender_sees_the_sms_go_once_the_gateway_recovers(shop, sms, resources, clock):
    sms.is_available = False
    gift = (await post_gift(shop)).json()
    status_during_outage = (await shop.get_gift(gift))["smsStatus"]
    sms.is_available = True
    clock.advance(minutes=1)

    await retry_pending_sms(resources)

    assert (status_during_outage, (await shop.get_gift(gift))["smsStatus"]) == ("pending", "sent")
