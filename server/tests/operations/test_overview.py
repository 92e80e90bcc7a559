from tests.support.scenario import create_late_top_up, create_scenario
from tests.support.tickets import open_ticket


async def test_audit_log_names_the_admin_and_the_action(factory, call_as_admin):
    customer = await factory.create_customer()
    await call_as_admin("PATCH", "areas/goa", {"active": False})
    await call_as_admin("DELETE", f"users/{customer.id}/sessions")

    [entry] = (await call_as_admin("GET", "audit-entries", targetId="goa")).json()["items"]

    assert entry["actor"]["name"] == "Meera"
    assert entry["summary"] == "Set Goa to off, minimum age 21."


async def test_overview_counts_tickets_that_wait_for_an_answer(client, factory, call_as_admin):
    customer = await factory.create_customer()
    await open_ticket(client, customer)
    answered = await open_ticket(client, customer)
    await call_as_admin("POST", f"tickets/{answered['id']}/messages", {"text": "Done."})

    assert (await call_as_admin("GET", "overview")).json()["openTicketCount"] == 1


async def test_overview_counts_unpaid_statements_but_not_open_ones(factory, shop, call_as_admin):
    await create_scenario(factory, shop)

    assert (await call_as_admin("GET", "overview")).json()["unpaidStatementCount"] == 1


async def test_overview_counts_late_top_ups_until_they_are_refunded(factory, shop, call_as_admin):
    now = factory.resources.clock()
    refunded, _ = [await create_late_top_up(factory, shop.customer, now) for _ in range(2)]
    await call_as_admin("POST", f"late-topups/{refunded.id}/refund", {"bankReference": "UTR1"})

    assert (await call_as_admin("GET", "overview")).json()["lateTopUpCount"] == 1
