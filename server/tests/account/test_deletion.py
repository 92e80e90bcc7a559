import asyncio
from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import text

from pegwise.account.deletion import erase_account
from pegwise.auth.models import Role, User
from pegwise.auth.sessions import authenticate_token
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.feedback.models import Feedback
from pegwise.orders.checkout import pay_for_cart
from pegwise.orders.models import Order
from pegwise.orders.schemas import CheckoutCart
from pegwise.support.models import TicketMessage
from pegwise.wallet.models import WalletTransaction
from tests.support.assertions import get_refusal
from tests.support.payments import get_json, install_fake_provider, post_exclusion, post_top_up
from tests.support.shop import BALANCE_PAISE
from tests.support.tickets import create_image, open_ticket

LOCK_WAIT_QUERY = text(
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_lock_is_awaited(resources):
    engine = resources.engine.execution_options(isolation_level="AUTOCOMMIT")
    async with asyncio.timeout(10), engine.connect() as connection:
        while not await connection.scalar(LOCK_WAIT_QUERY):  # noqa: ASYNC110 (polls PostgreSQL)
            await asyncio.sleep(0.01)


@pytest.fixture
def delete_account(client):
    async def delete_account(account):
        return await client.delete("/me", headers=account.headers)

    return delete_account


async def test_deletion_erases_the_profile(factory, delete_account):
    staff = await factory.create_staff(await factory.create_store(), name="Arun")

    await delete_account(staff)

    [user] = await factory.load_rows(User)
    assert (user.phone, user.name, user.dob, user.store_id) == (None, None, None, None)
    assert user.role == Role.CUSTOMER


async def test_deletion_ends_the_session(shop, delete_account):
    await delete_account(shop.customer)

    assert get_refusal(await shop.get("/me")) == (401, "unauthenticated")


async def test_deletion_keeps_the_ledger(factory, shop, delete_account):
    await delete_account(shop.customer)

    assert [row.amount_paise for row in await factory.load_rows(WalletTransaction)] == [
        BALANCE_PAISE
    ]


async def test_deletion_erases_only_own_messages_photos_and_feedback(
    client, factory, tmp_path, delete_account
):
    leaving, staying = await factory.create_customer(), await factory.create_customer()
    for account, message in [(leaving, "leaving"), (staying, "staying")]:
        await open_ticket(client, account, [create_image()], text=message)
        await client.post("/feedback", json={"rating": 3, "text": message}, headers=account.headers)

    await delete_account(leaving)

    assert [row.text for row in await factory.load_rows(TicketMessage)] == ["staying"]
    assert [row.text for row in await factory.load_rows(Feedback)] == ["staying"]
    assert len(list(tmp_path.iterdir())) == 1


async def test_balance_alone_does_not_block_deletion(shop):
    status = (await shop.get("/me/deletion")).json()

    assert (status["canDelete"], status["balancePaise"]) == (True, BALANCE_PAISE)


async def test_open_order_blocks_deletion(shop, delete_account):
    await shop.place_order()

    assert (await shop.get("/me/deletion")).json()["openOrderCount"] == 1
    assert get_refusal(await delete_account(shop.customer)) == (409, "deletion_blocked")


async def test_open_gift_blocks_deletion_for_both_sides(shop, recipient, delete_account):
    await shop.send_gift(recipient)

    assert get_refusal(await delete_account(shop.customer)) == (409, "deletion_blocked")
    assert get_refusal(await delete_account(recipient)) == (409, "deletion_blocked")


async def test_pending_top_up_blocks_deletion(client, resources, shop, tmp_path, delete_account):
    install_fake_provider(resources, tmp_path)
    await post_top_up(client, shop.customer, 10_000)

    assert get_refusal(await delete_account(shop.customer)) == (409, "deletion_blocked")


async def test_payment_that_waits_for_the_deletion_is_refused(factory, resources, shop):
    request = await shop.build_order_request()

    async with open_unit_of_work(resources) as unit:
        await erase_account(unit, await authenticate_token(unit, shop.customer.token))
        payment = asyncio.create_task(shop.post("/orders", request))
        await wait_until_lock_is_awaited(resources)

    assert (await payment).is_client_error
    assert await factory.load_rows(Order) == []
    assert await factory.get_balance(shop.customer) == BALANCE_PAISE


async def test_deletion_that_waits_for_a_payment_is_refused(resources, shop, delete_account):
    cart = CheckoutCart.model_validate(shop.build_cart())

    async with open_unit_of_work(resources) as unit:
        user = await authenticate_token(unit, shop.customer.token)
        await pay_for_cart(unit, uuid4(), user, cart)
        deletion = asyncio.create_task(delete_account(shop.customer))
        await wait_until_lock_is_awaited(resources)

    assert get_refusal(await deletion) == (409, "deletion_blocked")


@pytest.fixture
def sign_up_again(client, sms):
    async def sign_up_again(account):
        await client.post("/auth/request-code", json={"phone": account.phone})
        code = sms.get_last_code(account.phone)
        body = {"phone": account.phone, "code": code, "dob": "1990-08-14", "areaId": "chennai"}
        result = (await client.post("/auth/verify", json=body)).json()
        return replace(account, id=result["user"]["id"], token=result["token"])

    return sign_up_again


async def test_new_account_of_the_number_starts_empty(client, shop, delete_account, sign_up_again):
    await delete_account(shop.customer)

    wallet = await get_json(client, await sign_up_again(shop.customer), "/wallet")

    assert (wallet["balancePaise"], wallet["limits"]["excludedUntil"]) == (0, None)


async def test_self_exclusion_outlasts_the_deletion(client, shop, delete_account, sign_up_again):
    await post_exclusion(client, shop.customer, 30)
    await delete_account(shop.customer)

    account = await sign_up_again(shop.customer)

    response = await shop.post("/orders/request-code", shop.build_cart(), account)
    assert response.json()["code"] == "self_excluded"


async def test_self_exclusion_passes_to_an_account_that_an_admin_created(
    client, factory, shop, delete_account, sign_up_again
):
    await post_exclusion(client, shop.customer, 30)
    await delete_account(shop.customer)
    await factory.create_staff(shop.store, phone=shop.customer.phone)

    wallet = await get_json(client, await sign_up_again(shop.customer), "/wallet")

    assert wallet["limits"]["excludedUntil"] is not None
