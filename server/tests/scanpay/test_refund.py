import asyncio
from collections import Counter

import pytest

from pegwise.audit.models import AuditEntry
from pegwise.auth.models import User
from pegwise.earnings.models import Earning, EarningSource
from tests.support.assertions import get_refusal
from tests.support.locks import send_during_store_closure
from tests.support.payments import post_refund, post_scan_payment


@pytest.fixture
async def payment(client, store, customer):
    return (await post_scan_payment(client, customer, store, 60_000)).json()


@pytest.mark.parametrize("amount_paise", [1, 25_000, 60_000])
async def test_refund_credits_the_payer(client, factory, staff, customer, payment, amount_paise):
    await post_refund(client, staff, payment, amount_paise)

    assert await factory.get_balance(customer) == 40_000 + amount_paise


async def test_refund_is_a_negative_earning_that_names_the_staff(client, factory, staff, payment):
    await post_refund(client, staff, payment, 25_000)

    [earning] = await factory.load_rows(Earning, Earning.source == EarningSource.SCAN_PAY_REFUND)
    assert (earning.amount_paise, earning.staff_id) == (-25_000, staff.id)


async def test_refund_is_audited(client, factory, staff, payment):
    await post_refund(client, staff, payment, 25_000)

    [entry] = await factory.load_rows(AuditEntry)
    assert (entry.action, entry.actor_id) == ("payment.refund", staff.id)


async def test_only_one_of_parallel_refunds_succeeds(client, staff, payment):
    responses = await asyncio.gather(*(post_refund(client, staff, payment, 100) for _ in range(10)))

    outcomes = Counter(get_refusal(response) for response in responses)
    assert outcomes == {(200, None): 1, (409, "payment_already_refunded"): 9}


async def test_refund_above_the_payment_is_refused(client, staff, payment):
    response = await post_refund(client, staff, payment, 60_001)

    assert get_refusal(response) == (422, "refund_exceeds_payment")


async def test_refund_is_refused_from_midnight_in_india(client, clock, staff, payment):
    clock.advance(hours=9)

    response = await post_refund(client, staff, payment, 100)

    assert get_refusal(response) == (409, "refund_window_closed")


async def test_staff_cannot_refund_their_own_payment(client, factory, store):
    staff = await factory.create_staff(store, balance_paise=100)
    payment = (await post_scan_payment(client, staff, store, 100)).json()

    response = await post_refund(client, staff, payment, 100)

    assert get_refusal(response) == (403, "own_payment_refund")


async def test_payment_to_another_store_is_not_found(client, factory, payment):
    other_store = await factory.create_store()
    other_staff = await factory.create_staff(other_store)

    response = await post_refund(
        client, other_staff, payment | {"store": {"id": other_store.id}}, 1
    )

    assert get_refusal(response) == (404, "not_found")


async def test_deleted_account_takes_no_refund(client, factory, clock, staff, customer, payment):
    await factory.update_row(User, customer.id, phone=None, deleted_at=clock.now)

    response = await post_refund(client, staff, payment, 100)

    assert get_refusal(response) == (409, "payer_account_deleted")


async def test_refund_does_not_deadlock_with_a_store_closure(
    client, resources, store, staff, customer, payment
):
    request = post_refund(client, staff, payment, 100)

    response = await send_during_store_closure(resources, store, customer, request)

    assert response.status_code == 200
