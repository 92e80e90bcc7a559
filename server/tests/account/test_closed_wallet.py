import pytest

from tests.support.assertions import get_refusal
from tests.support.payments import get_json, run_reconciliation
from tests.support.shop import BALANCE_PAISE


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()


@pytest.fixture
def list_open_tickets(client, admin):
    async def list_open_tickets():
        return (await get_json(client, admin, "/admin/tickets", status="open"))["items"]

    return list_open_tickets


@pytest.fixture
async def ticket(client, shop, list_open_tickets):
    await client.delete("/me", headers=shop.customer.headers)
    [ticket] = await list_open_tickets()
    return ticket


@pytest.fixture
def record_payout(shop, admin, ticket):
    async def record_payout(amount_paise=BALANCE_PAISE):
        body = {"amountPaise": amount_paise, "bankReference": "UTR0001"}
        return await shop.post(f"/admin/tickets/{ticket['id']}/payout", body, admin)

    return record_payout


async def test_remaining_balance_opens_a_ticket(ticket):
    assert (ticket["kind"], ticket["customer"]["balancePaise"]) == ("closed_wallet", BALANCE_PAISE)


async def test_empty_wallet_opens_no_ticket(client, recipient, list_open_tickets):
    await client.delete("/me", headers=recipient.headers)

    assert await list_open_tickets() == []


async def test_payout_empties_the_wallet_and_closes_the_ticket(record_payout):
    ticket = (await record_payout()).json()

    assert (ticket["status"], ticket["customer"]["balancePaise"]) == ("closed", 0)


async def test_ledger_reconciles_after_a_payout(resources, record_payout):
    await record_payout()

    assert (await run_reconciliation(resources)).mismatches == []


async def test_payout_is_recorded_once(record_payout):
    await record_payout()

    assert get_refusal(await record_payout()) == (409, "ticket_closed")


async def test_payout_of_another_amount_changes_nothing(factory, shop, record_payout):
    assert get_refusal(await record_payout(100)) == (409, "payout_amount_changed")
    assert await factory.get_balance(shop.customer) == BALANCE_PAISE


async def test_ticket_cannot_be_closed_without_the_payout(shop, admin, ticket):
    response = await shop.post(f"/admin/tickets/{ticket['id']}/close", account=admin)

    assert get_refusal(response) == (409, "payout_pending")
