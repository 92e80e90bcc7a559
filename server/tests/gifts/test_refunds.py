import pytest
from sqlalchemy import update

from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.gifts.erasure import erase_gift_personal_data
from pegwise.gifts.models import Gift
from pegwise.gifts.refunds import decline_received_gifts
from pegwise.gifts.tasks import expire_due_gifts
from pegwise.wallet.models import Wallet
from tests.support.assertions import get_refusal
from tests.support.shop import BALANCE_PAISE


@pytest.fixture
async def gift(shop, recipient):
    return await shop.send_gift(recipient)


async def exclude_account(resources, account):
    async with open_unit_of_work(resources) as unit:
        await unit.session.execute(
            update(Wallet)
            .where(Wallet.user_id == account.id)
            .values(excluded_until=unit.now.replace(year=2028))
        )


async def get_timeline(shop, gift):
    return [event["status"] for event in (await shop.get_gift(gift))["timeline"]]


async def test_declining_twice_refunds_the_sender_once(shop, gift, recipient, factory):
    for _ in range(2):
        response = await shop.post(f"/gifts/{gift['id']}/decline", account=recipient)

    assert get_refusal(response) == (409, "gift_declined")
    assert await factory.get_balance(shop.customer) == BALANCE_PAISE


async def test_sender_cannot_decline(shop, gift):
    assert (await shop.post(f"/gifts/{gift['id']}/decline")).status_code == 404


async def test_gift_expires_and_is_refunded_after_30_days(shop, gift, factory, resources, clock):
    clock.advance(days=30)

    await expire_due_gifts(resources)

    assert await get_timeline(shop, gift) == ["Sent", "Expired", "Refunded"]
    assert await factory.get_balance(shop.customer) == BALANCE_PAISE


async def test_sweep_leaves_a_gift_that_is_not_due(shop, gift, resources, clock):
    clock.advance(days=29, hours=23)

    await expire_due_gifts(resources)

    assert await get_timeline(shop, gift) == ["Sent"]


async def test_declining_all_gifts_skips_a_redeemed_one(shop, gift, recipient, resources):
    await shop.redeem_gift(gift["code"])
    open_gift = await shop.send_gift(recipient)

    async with open_unit_of_work(resources) as unit:
        await decline_received_gifts(unit, recipient.phone)

    assert await get_timeline(shop, gift) == ["Sent", "Redeemed"]
    assert await get_timeline(shop, open_gift) == ["Sent", "Declined", "Refunded"]


async def test_gift_to_an_excluded_number_is_declined(shop, recipient, factory, resources):
    await exclude_account(resources, recipient)

    gift = (await shop.post("/gifts", shop.build_gift_request(recipient.phone))).json()

    assert await get_timeline(shop, gift) == ["Sent", "Declined", "Refunded"]
    assert await factory.get_balance(shop.customer) == BALANCE_PAISE


async def test_excluded_recipient_never_hears_of_the_gift(shop, recipient, resources, sms):
    await exclude_account(resources, recipient)

    (await shop.post("/gifts", shop.build_gift_request(recipient.phone))).raise_for_status()

    received_gifts = (await shop.get("/gifts/received", recipient)).json()["items"]
    assert (received_gifts, sms.messages) == ([], [])


async def test_gift_that_an_exclusion_missed_cannot_be_redeemed(shop, gift, recipient, resources):
    await exclude_account(resources, recipient)

    assert get_refusal(await shop.redeem_gift(gift["code"])) == (409, "gift_declined")


@pytest.mark.usefixtures("gift")
async def test_erasing_the_sender_removes_what_they_wrote(shop, factory, resources):
    async with open_unit_of_work(resources) as unit:
        await erase_gift_personal_data(unit, shop.customer.id, shop.customer.phone)

    [row] = await factory.load_rows(Gift)
    assert (row.sender_name, row.recipient_name, row.message) == ("", "", "")


@pytest.mark.usefixtures("gift")
async def test_erasing_the_recipient_removes_their_number(recipient, factory, resources):
    async with open_unit_of_work(resources) as unit:
        await erase_gift_personal_data(unit, recipient.id, recipient.phone)

    [row] = await factory.load_rows(Gift)
    assert (row.recipient_phone, row.recipient_name, row.status) == ("", "", "Refunded")
