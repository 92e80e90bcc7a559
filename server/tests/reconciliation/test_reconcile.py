import asyncio

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from pegwise.cli import app
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.earnings.models import Statement
from pegwise.reconciliation import service
from pegwise.wallet.models import Wallet
from tests.support.payments import post_scan_payment, run_reconciliation


@pytest.fixture
async def customer(client, factory):
    customer = await factory.create_customer(balance_paise=100_000)
    await post_scan_payment(client, customer, await factory.create_store(), 30_000)
    return customer


async def execute_statement(resources, statement):
    async with open_unit_of_work(resources) as unit:
        await unit.session.execute(statement)


async def shift_balance(resources, account, change_paise):
    statement = update(Wallet).where(Wallet.user_id == account.id)
    await execute_statement(
        resources, statement.values(balance_paise=Wallet.balance_paise + change_paise)
    )


async def run_command(database_url):
    environment = {"DATABASE_URL": database_url}
    return await asyncio.to_thread(CliRunner().invoke, app, ["reconcile"], env=environment)


@pytest.mark.usefixtures("customer")
async def test_command_passes_on_a_consistent_ledger(database_url):
    assert (await run_command(database_url)).exit_code == 0


async def test_command_fails_on_a_tampered_balance(resources, database_url, customer):
    await shift_balance(resources, customer, 1)

    result = await run_command(database_url)

    assert result.exit_code == 1
    assert f"Wallet {customer.id} has a balance of 70001 paise" in result.stderr
    assert "Top-ups sum to 100000 paise; holdings sum to 100001." in result.stderr


async def test_money_moved_between_wallets_is_found(resources, factory, customer):
    await shift_balance(resources, customer, -500)
    await shift_balance(resources, await factory.create_customer(), 500)

    assert len((await run_reconciliation(resources)).mismatches) == 2


@pytest.mark.usefixtures("customer")
async def test_tampered_statement_is_found(resources):
    await execute_statement(resources, update(Statement).values(total_paise=1))

    [mismatch] = (await run_reconciliation(resources)).mismatches

    assert "total of 1 paise; its rows sum to 30000" in mismatch


async def test_top_up_during_the_run_causes_no_mismatch(resources, factory, monkeypatch):
    compute_holdings = service.compute_holdings

    async def compute_holdings_after_top_up(session):
        await factory.create_customer(balance_paise=100)
        return await compute_holdings(session)

    monkeypatch.setattr(service, "compute_holdings", compute_holdings_after_top_up)

    assert (await run_reconciliation(resources)).mismatches == []
