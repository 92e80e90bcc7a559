import asyncio
from collections import Counter
from datetime import datetime

import pytest

from pegwise.adapters.top_up_provider import PaymentStatus
from pegwise.audit.models import AuditEntry
from pegwise.core.clock import INDIA_TIME_ZONE
from pegwise.topups.models import TopUp
from pegwise.topups.service import MAX_PENDING_TOP_UPS
from pegwise.topups.tasks import poll_pending_top_ups
from tests.support.assertions import get_refusal
from tests.support.payments import get_json, post_refund, post_scan_payment, post_top_up

pytestmark = pytest.mark.usefixtures("provider")


async def put_caps(client, admin, balance_cap_paise, monthly_load_cap_paise):
    caps = {"balanceCapPaise": balance_cap_paise, "monthlyLoadCapPaise": monthly_load_cap_paise}
    await client.put("/admin/wallet-caps", json=caps, headers=admin.headers)
    return caps


@pytest.fixture
async def fully_loaded_customer(client, factory):
    """Loaded the monthly cap of ₹10,000 and spent ₹4,000 of it."""
    customer = await factory.create_customer(balance_paise=1_000_000)
    await post_scan_payment(client, customer, await factory.create_store(), 400_000)
    return customer


async def test_top_up_above_the_balance_cap_is_refused_before_payment(client, factory):
    customer = await factory.create_customer(balance_paise=950_000)

    response = await post_top_up(client, customer, 100_000)

    assert get_refusal(response) == (409, "balance_cap_exceeded")
    assert response.json()["amountPaise"] == 50_000
    assert await factory.load_rows(TopUp) == []


async def test_top_up_may_reach_the_cap_exactly(client, factory):
    customer = await factory.create_customer(balance_paise=950_000)

    assert (await post_top_up(client, customer, 50_000)).status_code == 201


async def test_monthly_cap_binds_after_spending(client, fully_loaded_customer):
    response = await post_top_up(client, fully_loaded_customer, 100)

    assert get_refusal(response) == (409, "monthly_load_cap_exceeded")


async def test_monthly_load_resets_at_midnight_in_india(client, clock, fully_loaded_customer):
    clock.now = datetime(2027, 2, 1, tzinfo=INDIA_TIME_ZONE)

    wallet = await get_json(client, fully_loaded_customer, "/wallet")

    assert wallet["monthlyLoadPaise"] == 0
    assert (wallet["addablePaise"], wallet["bindingCap"]) == (400_000, "balance")


async def test_pending_top_up_counts_against_both_caps(client, customer):
    top_up = (await post_top_up(client, customer, 300_000)).json()

    wallet = await get_json(client, customer, "/wallet")

    assert (wallet["addablePaise"], wallet["bindingCap"]) == (700_000, "balance")
    assert (wallet["monthlyLoadPaise"], wallet["pendingTopUps"]) == (300_000, [top_up])


async def test_failed_top_up_frees_the_caps(client, resources, provider, customer):
    top_up = (await post_top_up(client, customer, 300_000)).json()
    provider.set_status(top_up["id"], PaymentStatus.FAILED)
    await poll_pending_top_ups(resources)

    assert (await get_json(client, customer, "/wallet"))["addablePaise"] == 1_000_000


async def test_parallel_top_ups_cannot_pass_a_cap(client, customer):
    responses = await asyncio.gather(*(post_top_up(client, customer, 300_000) for _ in range(30)))

    assert Counter(response.status_code for response in responses) == {201: 3, 409: 27}


async def test_number_of_pending_top_ups_is_limited(client, customer):
    for _ in range(MAX_PENDING_TOP_UPS):
        await post_top_up(client, customer, 100)

    response = await post_top_up(client, customer, 100)

    assert get_refusal(response) == (429, "too_many_pending_top_ups")


async def test_refund_is_credited_above_the_cap_and_is_not_a_load(client, factory):
    store = await factory.create_store()
    admin = await factory.create_admin()
    customer = await factory.create_customer(balance_paise=500_000)
    payment = (await post_scan_payment(client, customer, store, 400_000)).json()
    await put_caps(client, admin, 200_000, 1_000_000)

    await post_refund(client, admin, payment, 400_000)

    wallet = await get_json(client, customer, "/wallet")
    assert (wallet["balancePaise"], wallet["monthlyLoadPaise"]) == (500_000, 500_000)


async def test_changed_caps_apply_to_wallets(client, factory, customer):
    admin = await factory.create_admin()
    await put_caps(client, admin, 100_000, 100_000)
    caps = await put_caps(client, admin, 2_000_000, 1_500_000)

    wallet = await get_json(client, customer, "/wallet")

    assert await get_json(client, admin, "/admin/wallet-caps") == caps
    assert (wallet["addablePaise"], wallet["bindingCap"]) == (1_500_000, "monthlyLoad")


async def test_cap_change_is_audited(client, factory):
    await put_caps(client, await factory.create_admin(), 100_000, 100_000)

    assert [entry.action for entry in await factory.load_rows(AuditEntry)] == ["wallet_caps.update"]
