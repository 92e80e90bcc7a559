import pytest

from pegwise.earnings.tasks import close_statements
from tests.support.payments import get_json, post_refund, post_scan_payment, run_reconciliation
from tests.support.shop import BALANCE_PAISE, PRICE_PAISE

GIFT_PRICE_PAISE = 85_000
SHOP_EARNINGS_PAISE = 2 * PRICE_PAISE + 25_050 - 5_000
OTHER_STORE_EARNINGS_PAISE = 12_000


@pytest.fixture(autouse=True)
async def run_business_day(client, resources, factory, clock, shop, recipient):
    """An order and a gift in each outcome, two payments and a refund; then midnight."""
    other_store = await factory.create_store()
    await factory.create_stock_item(other_store, shop.product, GIFT_PRICE_PAISE)
    orders, gifts = [], []
    for _ in range(3):
        clock.advance(minutes=1)
        orders.append(await shop.place_order())
    await shop.collect_order(orders[0]["pickupCode"])
    await shop.post(f"/orders/{orders[1]['id']}/cancel")
    for _ in range(3):
        gifts.append(await shop.send_gift(recipient, pricePaise=GIFT_PRICE_PAISE))
    await shop.redeem_gift(gifts[0]["code"])
    await shop.post(f"/gifts/{gifts[1]['id']}/decline", account=recipient)
    payment = (await post_scan_payment(client, shop.customer, shop.store, 25_050)).json()
    await post_refund(client, shop.staff, payment, 5_000)
    await post_scan_payment(client, shop.customer, other_store, OTHER_STORE_EARNINGS_PAISE)
    clock.advance(hours=9)
    await close_statements(resources)


async def test_each_statement_equals_the_sum_of_its_rows(client, factory):
    admin = await factory.create_admin()
    statements = (await get_json(client, admin, "/admin/statements", status="unpaid"))["items"]

    totals = set()
    for statement in statements:
        path = f"/stores/{statement['storeId']}/statements/{statement['id']}"
        rows = (await get_json(client, admin, path))["items"]
        totals.add((statement["totalPaise"], sum(row["amountPaise"] for row in rows)))

    assert totals == {(SHOP_EARNINGS_PAISE,) * 2, (OTHER_STORE_EARNINGS_PAISE,) * 2}


async def test_reconciliation_accounts_for_every_paisa(resources):
    report = await run_reconciliation(resources)

    earnings_paise = SHOP_EARNINGS_PAISE + OTHER_STORE_EARNINGS_PAISE
    assert report.mismatches == []
    assert report.holdings == {
        "Wallet balances": BALANCE_PAISE - PRICE_PAISE - GIFT_PRICE_PAISE - earnings_paise,
        "Open orders": PRICE_PAISE,
        "Open gifts": GIFT_PRICE_PAISE,
        "Store earnings": earnings_paise,
        "Closed-wallet payouts": 0,
    }
