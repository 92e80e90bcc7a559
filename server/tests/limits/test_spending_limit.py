import asyncio
from datetime import datetime
from uuid import uuid4

import pytest

from pegwise.core.clock import INDIA_TIME_ZONE
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.wallet.ledger import debit_wallet, refund_wallet
from pegwise.wallet.models import TransactionType
from tests.support.assertions import get_refusal
from tests.support.payments import get_json, post_refund, post_scan_payment, put_spending_limit

NEXT_MONTH_START = datetime(2027, 2, 1, tzinfo=INDIA_TIME_ZONE)


@pytest.fixture(autouse=True)
async def set_limit(client, customer):
    await put_spending_limit(client, customer, 100_000)


async def get_limits(client, customer):
    return (await get_json(client, customer, "/wallet"))["limits"]


async def test_payment_above_what_the_limit_leaves_is_refused(client, store, customer):
    await post_scan_payment(client, customer, store, 70_000)

    response = await post_scan_payment(client, customer, store, 30_001)

    assert get_refusal(response) == (403, "spending_limit_exceeded")
    assert response.json()["amountPaise"] == 30_000


async def test_payment_may_reach_the_limit_exactly(client, factory, store, customer):
    await post_scan_payment(client, customer, store, 100_000)

    assert await factory.get_balance(customer) == 400_000


@pytest.mark.parametrize("payment_count", [2, 20])
async def test_parallel_payments_cannot_together_pass_the_limit(
    client, factory, store, customer, payment_count
):
    payments = [post_scan_payment(client, customer, store, 60_000) for _ in range(payment_count)]

    await asyncio.gather(*payments)

    assert await factory.get_balance(customer) == 440_000


async def test_limit_is_reported_before_a_short_balance(client, store, customer):
    response = await post_scan_payment(client, customer, store, 600_000)

    assert get_refusal(response) == (403, "spending_limit_exceeded")


async def test_refund_returns_to_the_limit(client, factory, store, customer):
    payment = (await post_scan_payment(client, customer, store, 70_000)).json()

    await post_refund(client, await factory.create_staff(store), payment, 20_000)

    assert (await get_limits(client, customer))["remainingPaise"] == 50_000


async def test_spending_resets_with_the_month(client, clock, store, customer):
    await post_scan_payment(client, customer, store, 70_000)
    clock.now = NEXT_MONTH_START

    assert (await get_limits(client, customer))["remainingPaise"] == 100_000


async def test_refund_from_last_month_adds_nothing_to_the_limit(client, resources, clock, customer):
    purchase = {"ref": uuid4(), "ref_type": TransactionType.GIFT, "description": ""}
    async with open_unit_of_work(resources) as unit:
        await debit_wallet(unit, customer.id, 70_000, **purchase)
    clock.now = NEXT_MONTH_START

    async with open_unit_of_work(resources) as unit:
        await refund_wallet(unit, customer.id, 70_000, **purchase)

    assert (await get_limits(client, customer))["remainingPaise"] == 100_000


async def test_lower_limit_applies_at_once(client, customer):
    limits = (await put_spending_limit(client, customer, 40_000)).json()

    assert (limits["monthlyLimitPaise"], limits["pendingLimit"]) == (40_000, None)


@pytest.mark.parametrize("new_limit_paise", [200_000, None])
@pytest.mark.parametrize(("seconds", "expected_status"), [(86_399, 403), (86_400, 201)])
async def test_raising_or_removing_the_limit_takes_24_hours(
    client, clock, store, customer, new_limit_paise, seconds, expected_status
):
    await put_spending_limit(client, customer, new_limit_paise)
    clock.advance(seconds=seconds)

    response = await post_scan_payment(client, customer, store, 150_000)

    assert response.status_code == expected_status


async def test_setting_the_current_limit_cancels_a_raise(client, clock, customer):
    await put_spending_limit(client, customer, 200_000)
    await put_spending_limit(client, customer, 100_000)
    clock.advance(hours=24)

    assert (await get_limits(client, customer))["monthlyLimitPaise"] == 100_000


@pytest.mark.parametrize(
    ("second_limit_paise", "expected_paise"), [(200_000, 200_000), (300_000, 100_000)]
)
async def test_only_a_different_raise_restarts_the_delay(
    client, clock, customer, second_limit_paise, expected_paise
):
    await put_spending_limit(client, customer, 200_000)
    clock.advance(hours=23)
    await put_spending_limit(client, customer, second_limit_paise)
    clock.advance(hours=1)

    assert (await get_limits(client, customer))["monthlyLimitPaise"] == expected_paise


async def test_second_raise_starts_from_the_first(client, clock, customer):
    await put_spending_limit(client, customer, 200_000)
    clock.advance(hours=24)

    limits = (await put_spending_limit(client, customer, 300_000)).json()

    assert limits["monthlyLimitPaise"] == 200_000
    assert limits["pendingLimit"]["monthlyLimitPaise"] == 300_000
