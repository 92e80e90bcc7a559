"""Requests that the tests of top-ups, Scan & Pay, limits and earnings share."""

from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.reconciliation.service import reconcile_ledger
from pegwise.scanpay.qr import format_qr_text
from tests.support.fake_top_up_provider import FakeTopUpProvider


def install_fake_provider(resources, state_directory):
    resources.top_up_provider = FakeTopUpProvider(state_directory)
    return resources.top_up_provider


async def post_top_up(client, account, amount_paise, key=None):
    headers = account.create_payment_headers(key)
    return await client.post("/wallet/topups", json={"amountPaise": amount_paise}, headers=headers)


async def post_scan_payment(client, account, store, amount_paise, key=None):
    body = {"qrText": format_qr_text(store), "amountPaise": amount_paise}
    return await client.post("/scanpay", json=body, headers=account.create_payment_headers(key))


async def post_refund(client, staff, payment, amount_paise):
    path = f"/stores/{payment['store']['id']}/payments/{payment['id']}/refund"
    return await client.post(path, json={"amountPaise": amount_paise}, headers=staff.headers)


async def put_spending_limit(client, account, limit_paise):
    body = {"monthlyLimitPaise": limit_paise}
    return await client.put("/wallet/spending-limit", json=body, headers=account.headers)


async def post_exclusion(client, account, days):
    return await client.post("/wallet/self-exclusion", json={"days": days}, headers=account.headers)


async def get_json(client, account, path, **parameters):
    response = await client.get(path, params=parameters, headers=account.headers)
    return response.raise_for_status().json()


async def run_reconciliation(resources):
    async with open_unit_of_work(resources) as unit:
        return await reconcile_ledger(unit.session)
