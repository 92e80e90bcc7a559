from datetime import datetime

import pytest

from pegwise.auth.models import User
from pegwise.core.clock import INDIA_TIME_ZONE
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.limits.models import RetainedLimits
from pegwise.limits.service import is_phone_excluded
from pegwise.limits.tasks import delete_lapsed_limits
from pegwise.wallet.closing import (
    WalletEmptyError,
    has_pending_top_up,
    record_wallet_payout,
    retain_wallet_limits,
)
from tests.support.factory import Account
from tests.support.payments import (
    get_json,
    install_fake_provider,
    post_exclusion,
    post_scan_payment,
    post_top_up,
    put_spending_limit,
    run_reconciliation,
)


@pytest.fixture
async def customer(factory):
    return await factory.create_customer(balance_paise=300_000)


async def delete_account(factory, account):
    async with open_unit_of_work(factory.resources) as unit:
        await retain_wallet_limits(unit, account.id, account.phone)
    await factory.update_row(User, account.id, phone=None, deleted_at=unit.now)


@pytest.fixture
def recreate_account(client, factory, clock, sms):
    async def recreate_account(account):
        await delete_account(factory, account)
        clock.advance(minutes=1)
        await client.post("/auth/request-code", json={"phone": account.phone})
        code = sms.get_last_code(account.phone)
        body = {"phone": account.phone, "code": code, "dob": "1990-08-14", "areaId": "chennai"}
        result = (await client.post("/auth/verify", json=body)).json()
        return Account(result["user"]["id"], account.phone, result["token"])

    return recreate_account


async def test_monthly_load_survives_repeated_deletions(client, customer, recreate_account):
    account = await recreate_account(await recreate_account(customer))

    wallet = await get_json(client, account, "/wallet")

    assert (wallet["balancePaise"], wallet["addablePaise"]) == (0, 700_000)


async def test_inherited_load_lapses_with_the_month(client, clock, customer, recreate_account):
    account = await recreate_account(customer)
    clock.now = datetime(2027, 2, 1, tzinfo=INDIA_TIME_ZONE)

    assert (await get_json(client, account, "/wallet"))["monthlyLoadPaise"] == 0


async def test_new_account_inherits_the_limits(client, factory, customer, recreate_account):
    await put_spending_limit(client, customer, 100_000)
    await post_scan_payment(client, customer, await factory.create_store(), 40_000)
    await post_exclusion(client, customer, 90)
    expected_limits = (await get_json(client, customer, "/wallet"))["limits"]

    account = await recreate_account(customer)

    assert (await get_json(client, account, "/wallet"))["limits"] == expected_limits


@pytest.mark.parametrize(("days", "is_excluded"), [(89, True), (90, False)])
async def test_number_stays_excluded_after_deletion(
    client, resources, factory, clock, customer, days, is_excluded
):
    await post_exclusion(client, customer, 90)
    await delete_account(factory, customer)
    clock.advance(days=days)

    async with open_unit_of_work(resources) as unit:
        assert await is_phone_excluded(unit, customer.phone) is is_excluded


@pytest.mark.parametrize(("days", "expected_row_count"), [(20, 1), (21, 0)])
async def test_retained_limits_are_erased_once_they_lapse(
    resources, factory, clock, customer, days, expected_row_count
):
    await delete_account(factory, customer)
    clock.advance(days=days)

    await delete_lapsed_limits(resources)

    assert len(await factory.load_rows(RetainedLimits)) == expected_row_count


async def test_pending_top_up_is_reported_for_its_owner(
    client, resources, factory, tmp_path, customer
):
    install_fake_provider(resources, tmp_path)
    other = await factory.create_customer()
    await post_top_up(client, customer, 100)

    async with open_unit_of_work(resources) as unit:
        assert await has_pending_top_up(unit, customer.id)
        assert not await has_pending_top_up(unit, other.id)


async def test_payout_moves_the_whole_balance(resources, customer):
    async with open_unit_of_work(resources) as unit:
        await record_wallet_payout(unit, customer.id, "UTR1")

    report = await run_reconciliation(resources)
    assert (report.holdings["Closed-wallet payouts"], report.mismatches) == (300_000, [])


async def test_empty_wallet_has_no_payout(resources, factory):
    customer = await factory.create_customer()

    with pytest.raises(WalletEmptyError):
        async with open_unit_of_work(resources) as unit:
            await record_wallet_payout(unit, customer.id, "UTR1")
