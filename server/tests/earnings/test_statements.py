import csv
import io
from uuid import uuid4

import pytest

from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.earnings import payouts
from pegwise.earnings.models import EarningSource
from pegwise.earnings.recording import record_earning
from pegwise.earnings.tasks import close_statements
from pegwise.stores.models import Store
from tests.support.assertions import get_refusal
from tests.support.payments import get_json, post_refund, post_scan_payment


@pytest.fixture
async def store(factory):
    return await factory.create_store()


@pytest.fixture
async def admin(factory):
    return await factory.create_admin(name="Meera")


@pytest.fixture
async def statement(client, factory, store, admin):
    """An open statement: ₹600.50 paid and ₹100 of it refunded."""
    customer = await factory.create_customer(balance_paise=100_000)
    payment = (await post_scan_payment(client, customer, store, 60_050)).json()
    await post_refund(client, admin, payment, 10_000)
    return (await get_json(client, admin, f"/stores/{store.id}/statements"))["items"][0]


@pytest.fixture
async def closed_statement(resources, clock, statement):
    clock.advance(hours=9)
    await close_statements(resources)
    return statement


async def list_days(client, admin, **filters):
    page = await get_json(client, admin, "/admin/statements", **filters)
    return [(item["day"], item["status"], item["totalPaise"]) for item in page["items"]]


async def post_payout(client, admin, statement, bank_reference="UTR1"):
    path = f"/admin/statements/{statement['id']}/payout"
    return await client.post(path, json={"bankReference": bank_reference}, headers=admin.headers)


async def export_rows(client, admin):
    response = await client.get("/admin/statements/export", headers=admin.headers)
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


async def record_order_earning(unit, store, amount_paise):
    await record_earning(
        unit,
        store.id,
        amount_paise,
        source=EarningSource.ORDER,
        source_id=uuid4(),
        description="1001",
        staff_id=None,
    )


async def test_statement_lists_its_rows(client, store, admin, statement):
    detail = await get_json(client, admin, f"/stores/{store.id}/statements/{statement['id']}")

    rows = {(row["source"], row["amountPaise"], row["staffName"]) for row in detail["items"]}
    assert rows == {("scanpay", 60_050, None), ("scanpay_refund", -10_000, "Meera")}


@pytest.mark.usefixtures("statement")
async def test_statement_stays_open_until_midnight(client, resources, clock, admin):
    clock.advance(hours=8, minutes=59)

    await close_statements(resources)

    assert await list_days(client, admin) == [("2027-01-11", "open", 50_050)]


@pytest.mark.usefixtures("closed_statement")
async def test_list_totals_today_and_the_unpaid_days(client, resources, store, admin):
    async with open_unit_of_work(resources) as unit:
        await record_order_earning(unit, store, 700)

    page = await get_json(client, admin, f"/stores/{store.id}/statements")

    assert (page["todayPaise"], page["unpaidPaise"]) == (700, 50_050)


@pytest.mark.usefixtures("statement")
async def test_earning_that_arrives_after_closing_goes_on_the_next_day(
    client, resources, clock, store, admin
):
    async with open_unit_of_work(resources) as unit_from_before_midnight:
        clock.advance(hours=9)
        await close_statements(resources)
        await record_order_earning(unit_from_before_midnight, store, 700)

    expected_days = [("2027-01-12", "open", 700), ("2027-01-11", "unpaid", 50_050)]
    assert await list_days(client, admin) == expected_days


@pytest.mark.usefixtures("statement")
async def test_statement_does_not_close_under_an_uncommitted_earning(
    client, resources, clock, store, admin
):
    async with open_unit_of_work(resources) as unit_from_before_midnight:
        await record_order_earning(unit_from_before_midnight, store, 700)
        clock.advance(hours=9)
        await close_statements(resources)

    assert await list_days(client, admin) == [("2027-01-11", "open", 50_750)]


async def test_statement_of_another_store_is_not_found(client, factory, statement):
    other_store = await factory.create_store()
    staff = await factory.create_staff(other_store)

    path = f"/stores/{other_store.id}/statements/{statement['id']}"
    assert get_refusal(await client.get(path, headers=staff.headers)) == (404, "not_found")


async def test_payout_moves_the_statement_to_paid(client, admin, closed_statement):
    await post_payout(client, admin, closed_statement)

    assert await list_days(client, admin, status="unpaid") == []
    assert await list_days(client, admin, status="paid") == [("2027-01-11", "paid", 50_050)]


async def test_open_statement_cannot_be_paid(client, admin, statement):
    assert get_refusal(await post_payout(client, admin, statement)) == (409, "statement_open")


async def test_statement_is_paid_once(client, admin, closed_statement):
    await post_payout(client, admin, closed_statement)

    response = await post_payout(client, admin, closed_statement, "UTR2")

    assert get_refusal(response) == (409, "statement_already_paid")


@pytest.mark.usefixtures("closed_statement")
async def test_day_filter_is_inclusive(client, admin):
    assert len(await list_days(client, admin, fromDay="2027-01-11", toDay="2027-01-11")) == 1
    assert await list_days(client, admin, fromDay="2027-01-12") == []


@pytest.mark.usefixtures("closed_statement")
async def test_export_gives_exact_rupees(client, admin):
    [row] = await export_rows(client, admin)

    assert (row["Day"], row["Total (Rs)"], row["Status"]) == ("2027-01-11", "500.50", "unpaid")


async def test_export_keeps_text_as_text(client, factory, store, admin, closed_statement):
    await factory.update_row(Store, store.id, name='=SUM(1,2) "Wines"')
    await post_payout(client, admin, closed_statement, "@UTR")

    [row] = await export_rows(client, admin)

    assert (row["Store"], row["Bank reference"]) == ('\'=SUM(1,2) "Wines"', "'@UTR")


@pytest.mark.usefixtures("statement")
async def test_export_leaves_out_open_statements(client, admin):
    assert await export_rows(client, admin) == []


@pytest.mark.usefixtures("closed_statement")
async def test_export_above_the_row_limit_is_refused(client, admin, monkeypatch):
    monkeypatch.setattr(payouts, "MAX_EXPORT_ROWS", 0)

    response = await client.get("/admin/statements/export", headers=admin.headers)

    assert get_refusal(response) == (422, "statement_export_too_large")
