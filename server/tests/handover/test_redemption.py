import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from pegwise.earnings.models import Earning
from pegwise.gifts.tasks import expire_due_gifts
from pegwise.stores.models import Store
from pegwise.wallet.models import TransactionType, WalletTransaction
from tests.support.assertions import get_refusal
from tests.support.shop import BALANCE_PAISE, PRICE_PAISE


@pytest.fixture
async def gift(shop, recipient):
    return await shop.send_gift(recipient)


async def create_other_shop(shop, factory, price_paise=PRICE_PAISE, in_stock=True, **values):
    store = await factory.create_store(**values)
    await factory.create_stock_item(store, shop.product, price_paise, in_stock)
    return replace(shop, store=store, staff=await factory.create_staff(store))


async def test_sender_sees_the_gift_as_redeemed(shop, gift):
    await shop.redeem_gift(gift["code"])

    sent_gift = await shop.get_gift(gift)

    assert (sent_gift["status"], sent_gift["redeemedStoreName"]) == ("Redeemed", shop.store.name)


async def test_cheaper_store_earns_its_price_and_the_sender_gets_the_rest(shop, recipient, factory):
    cheaper_shop = await create_other_shop(shop, factory, 70_000)
    gift = await shop.send_gift(recipient)

    await cheaper_shop.redeem_gift(gift["code"])

    [earning] = await factory.load_rows(Earning)
    assert earning.amount_paise == 70_000
    assert await factory.get_balance(shop.customer) == BALANCE_PAISE - 70_000


async def test_look_up_shows_the_price_recorded_at_purchase(shop, recipient, factory):
    cheaper_shop = await create_other_shop(shop, factory, 70_000)
    gift = await shop.send_gift(recipient)
    await cheaper_shop.update_stock(factory, price_paise=79_000)

    handover = (await cheaper_shop.look_up_code(gift["code"])).json()

    assert (handover["kind"], handover["amountPaise"]) == ("gift", 70_000)


@pytest.mark.parametrize(("price_paise", "expected"), [(75_000, 75_000), (99_000, PRICE_PAISE)])
async def test_store_without_a_recorded_price_earns_its_current_one_up_to_the_amount_paid(
    shop, gift, factory, price_paise, expected
):
    new_shop = await create_other_shop(shop, factory, price_paise)

    assert (await new_shop.redeem_gift(gift["code"])).json()["amountPaise"] == expected


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"area_id": "goa"}, "gift_wrong_area"),
        ({"affiliated": False}, "store_not_affiliated"),
        ({"in_stock": False}, "gift_not_stocked"),
    ],
)
async def test_ineligible_store_cannot_redeem(shop, gift, factory, values, expected_code):
    other_shop = await create_other_shop(shop, factory, **values)

    assert get_refusal(await other_shop.redeem_gift(gift["code"])) == (409, expected_code)


async def test_gift_outlives_the_affiliation_of_the_chosen_store(shop, recipient, factory):
    gift = await shop.send_gift(recipient, storeId=str(shop.store.id))
    await factory.update_row(Store, shop.store.id, affiliated=False)
    other_shop = await create_other_shop(shop, factory)

    assert (await other_shop.redeem_gift(gift["code"])).status_code == 200


async def test_code_is_refused_at_expiry_before_the_sweep_runs(shop, gift, clock):
    clock.advance(days=30)

    assert get_refusal(await shop.redeem_gift(gift["code"])) == (409, "gift_expired")


async def test_declined_code_is_refused_with_its_reason(shop, gift, recipient):
    await shop.post(f"/gifts/{gift['id']}/decline", account=recipient)

    assert get_refusal(await shop.look_up_code(gift["code"])) == (409, "gift_declined")


async def test_staff_cannot_redeem_a_gift_that_they_received(shop):
    gift = await shop.send_gift(shop.staff)

    assert get_refusal(await shop.redeem_gift(gift["code"])) == (403, "handover_own_purchase")


async def test_staff_cannot_redeem_a_gift_that_they_sent(shop, recipient, factory):
    shop.customer = shop.staff = await factory.create_staff(shop.store, balance_paise=PRICE_PAISE)
    gift = await shop.send_gift(recipient)

    assert get_refusal(await shop.redeem_gift(gift["code"])) == (403, "handover_own_purchase")


async def test_staff_cannot_redeem_for_another_store(shop, gift, factory):
    shop.staff = (await create_other_shop(shop, factory)).staff

    assert get_refusal(await shop.redeem_gift(gift["code"])) == (403, "forbidden")


async def test_recipient_cannot_redeem_without_staff(shop, gift, recipient):
    shop.staff = recipient

    assert get_refusal(await shop.redeem_gift(gift["code"])) == (403, "forbidden")


async def test_one_of_50_parallel_redemptions_succeeds(shop, gift, factory):
    """Ten stores take part, because one store's entries are already serialized by its lock."""
    shops = [await create_other_shop(shop, factory) for _ in range(10)]

    responses = await asyncio.gather(*(each.redeem_gift(gift["code"]) for each in shops * 5))

    assert sum(response.status_code == 200 for response in responses) == 1
    assert len(await factory.load_rows(Earning)) == 1


@pytest.mark.parametrize("sweep_delay_seconds", [0, 0.005, 0.02, 0.05])
async def test_redemption_decline_and_expiry_have_one_outcome(
    shop, gift, recipient, factory, resources, clock, sweep_delay_seconds
):
    async def expire_gift():
        await asyncio.sleep(sweep_delay_seconds)
        await expire_due_gifts(replace(resources, clock=lambda: clock.now + timedelta(days=30)))

    await asyncio.gather(
        shop.redeem_gift(gift["code"]),
        shop.post(f"/gifts/{gift['id']}/decline", account=recipient),
        expire_gift(),
    )

    is_refund = WalletTransaction.type == TransactionType.REFUND
    refunds = await factory.load_rows(WalletTransaction, is_refund)
    earnings = await factory.load_rows(Earning)
    status = (await shop.get_gift(gift))["status"]
    assert (status, len(earnings), len(refunds)) in {("Redeemed", 1, 0), ("Refunded", 0, 1)}
