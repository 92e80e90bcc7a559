import asyncio

import pytest
from sqlalchemy import select

from pegwise.adapters.top_up_provider import PaymentStatus
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.topups import polling
from pegwise.topups.tasks import poll_pending_top_ups
from pegwise.wallet.models import Wallet
from tests.support.assertions import get_refusal
from tests.support.payments import get_json, post_top_up


@pytest.fixture
async def top_up(client, provider, customer):
    return (await post_top_up(client, customer, 50_000, key="first")).json()


async def poll_top_up(client, customer, top_up):
    return await get_json(client, customer, f"/wallet/topups/{top_up['id']}")


async def test_new_top_up_is_pending_and_credits_nothing(factory, customer, top_up):
    assert top_up["status"] == "pending"
    assert top_up["paymentUrl"].endswith(top_up["id"])
    assert await factory.get_balance(customer) == 0


async def test_parallel_polls_credit_a_success_once(
    client, resources, factory, provider, customer, top_up
):
    provider.set_status(top_up["id"], PaymentStatus.SUCCEEDED)

    polls = [poll_top_up(client, customer, top_up) for _ in range(20)]
    *results, _ = await asyncio.gather(*polls, poll_pending_top_ups(resources))

    assert {result["status"] for result in results} == {"done"}
    assert await factory.get_balance(customer) == 50_000


async def test_worker_credits_without_the_app(resources, factory, provider, customer, top_up):
    provider.set_status(top_up["id"], PaymentStatus.SUCCEEDED)

    await poll_pending_top_ups(resources)

    assert await factory.get_balance(customer) == 50_000


async def test_failed_payment_credits_nothing(client, factory, provider, customer, top_up):
    provider.set_status(top_up["id"], PaymentStatus.FAILED)

    assert (await poll_top_up(client, customer, top_up))["status"] == "failed"
    assert await factory.get_balance(customer) == 0


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, "pending"), (600, "failed")])
@pytest.mark.usefixtures("top_up")
async def test_top_up_fails_after_ten_minutes_of_an_outage(
    client, resources, clock, provider, customer, seconds, expected_status
):
    provider.set_reachable(False)
    clock.advance(seconds=seconds)

    await poll_pending_top_ups(resources)

    [transaction] = (await get_json(client, customer, "/wallet/transactions"))["items"]
    assert transaction["status"] == expected_status


@pytest.mark.parametrize(("seconds", "expected_balance_paise"), [(605, 50_000), (630, 0)])
async def test_success_is_credited_until_the_final_check(
    resources, factory, clock, provider, customer, top_up, seconds, expected_balance_paise
):
    provider.set_status(top_up["id"], PaymentStatus.SUCCEEDED)
    clock.advance(seconds=seconds)

    await poll_pending_top_ups(resources)

    assert await factory.get_balance(customer) == expected_balance_paise


async def test_replay_gives_the_same_top_up_and_payment_url(client, customer, top_up):
    assert (await post_top_up(client, customer, 50_000, key="first")).json() == top_up


@pytest.mark.usefixtures("top_up")
async def test_key_with_another_amount_is_refused(client, customer):
    response = await post_top_up(client, customer, 60_000, key="first")

    assert get_refusal(response) == (422, "idempotency_key_reused")


async def test_poll_supplies_the_payment_url_after_an_outage(client, provider, customer):
    provider.set_reachable(False)
    top_up = (await post_top_up(client, customer, 50_000)).json()
    provider.set_reachable(True)

    assert (top_up["status"], top_up["paymentUrl"]) == ("pending", None)
    assert (await poll_top_up(client, customer, top_up))["paymentUrl"].endswith(top_up["id"])


async def test_provider_call_times_out(client, provider, customer, monkeypatch):
    monkeypatch.setattr(polling, "PROVIDER_TIMEOUT_SECONDS", 0.05)
    provider.create = lambda *_: asyncio.Event().wait()

    top_up = (await post_top_up(client, customer, 50_000)).json()

    assert (top_up["status"], top_up["paymentUrl"]) == ("pending", None)


async def test_provider_is_called_without_the_wallet_lock(client, resources, provider, customer):
    async def create_after_locking_wallet(*_):
        async with open_unit_of_work(resources) as unit:
            await unit.session.execute(select(Wallet).with_for_update(nowait=True))
        return "https://payments.test/unlocked"

    provider.create = create_after_locking_wallet

    top_up = (await post_top_up(client, customer, 50_000)).json()

    assert top_up["paymentUrl"] == "https://payments.test/unlocked"


async def test_top_ups_are_unavailable_without_a_provider(client, customer):
    response = await post_top_up(client, customer, 50_000)

    assert get_refusal(response) == (503, "top_ups_unavailable")
    assert not (await get_json(client, customer, "/wallet"))["topUpsAvailable"]


async def test_top_up_of_another_user_is_not_found(client, factory, top_up):
    other = await factory.create_customer()

    response = await client.get(f"/wallet/topups/{top_up['id']}", headers=other.headers)

    assert get_refusal(response) == (404, "not_found")
