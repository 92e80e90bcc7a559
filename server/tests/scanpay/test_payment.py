import asyncio
from collections import Counter
from datetime import date, timedelta

import pytest

from pegwise.areas.models import Area, Closure
from pegwise.scanpay.qr import format_qr_text
from pegwise.stores.models import Store
from tests.support.assertions import get_refusal
from tests.support.locks import send_during_store_closure
from tests.support.payments import get_json, post_scan_payment


async def resolve_qr(client, account, qr_text):
    return await client.post("/scanpay/resolve", json={"qrText": qr_text}, headers=account.headers)


async def test_store_qr_resolves_to_its_name_and_address(client, store, staff, customer):
    qr = await get_json(client, staff, f"/stores/{store.id}/payment-qr")

    response = await resolve_qr(client, customer, qr["qrText"])

    assert response.json() == {"id": str(store.id), "name": store.name, "address": store.address}


@pytest.mark.parametrize(
    ("qr_text", "expected_code"),
    [
        ("upi://pay?pa=store@bank&pn=Store", "qr_upi"),
        ("UPI://pay?pa=store@bank", "qr_upi"),
        ("000201010211021644", "qr_upi"),
        ("https://example.com/menu", "qr_foreign"),
        ("", "qr_foreign"),
        ("pegwise-pay:unknown", "qr_unknown"),
    ],
)
async def test_other_qr_is_refused_with_its_cause(client, customer, qr_text, expected_code):
    assert get_refusal(await resolve_qr(client, customer, qr_text)) == (422, expected_code)


async def test_rotated_token_cannot_be_paid(client, factory, store, customer):
    await factory.update_row(Store, store.id, qr_token="rotated")

    response = await post_scan_payment(client, customer, store, 100)

    assert get_refusal(response) == (422, "qr_unknown")


async def test_store_without_affiliation_is_refused(client, factory, customer):
    store = await factory.create_store(affiliated=False)

    response = await resolve_qr(client, customer, format_qr_text(store))

    assert get_refusal(response) == (409, "store_not_affiliated")


async def test_payment_debits_the_exact_paise(client, factory, store, customer):
    await post_scan_payment(client, customer, store, 25_050)

    assert await factory.get_balance(customer) == 74_950


async def test_counter_shows_the_reference_of_the_receipt(client, store, staff, customer):
    receipt = (await post_scan_payment(client, customer, store, 25_050)).json()

    [payment] = (await get_json(client, staff, f"/stores/{store.id}/payments"))["items"]

    assert (payment["reference"], payment["amountPaise"]) == (receipt["reference"], 25_050)


async def test_counter_lists_only_today(client, clock, store, staff, customer):
    await post_scan_payment(client, customer, store, 100)
    clock.advance(hours=9)

    assert (await get_json(client, staff, f"/stores/{store.id}/payments"))["items"] == []


@pytest.mark.parametrize(
    ("amount_paise", "expected_refusal"),
    [(99, (422, "invalid_request")), (100_001, (402, "insufficient_balance"))],
)
async def test_amount_is_between_one_rupee_and_the_balance(
    client, store, customer, amount_paise, expected_refusal
):
    response = await post_scan_payment(client, customer, store, amount_paise)

    assert get_refusal(response) == expected_refusal


async def test_retries_debit_once_and_give_one_receipt(client, factory, store, customer):
    retries = [post_scan_payment(client, customer, store, 30_000, key="same") for _ in range(10)]

    responses = await asyncio.gather(*retries)

    assert len({response.json()["reference"] for response in responses}) == 1
    assert await factory.get_balance(customer) == 70_000


async def test_parallel_payments_cannot_overdraw(client, store, customer):
    payments = [post_scan_payment(client, customer, store, 10_000) for _ in range(40)]

    responses = await asyncio.gather(*payments)

    assert Counter(response.status_code for response in responses) == {201: 10, 402: 30}


async def test_receipt_is_readable_only_by_the_payer(client, store, staff, customer):
    receipt = (await post_scan_payment(client, customer, store, 100)).json()
    path = f"/scanpay/{receipt['id']}"

    assert await get_json(client, customer, path) == receipt
    assert get_refusal(await client.get(path, headers=staff.headers)) == (404, "not_found")


async def test_age_is_checked_against_the_area_of_the_store(client, factory):
    customer = await factory.create_customer(balance_paise=100, dob=date(2004, 1, 1))
    store = await factory.create_store(area_id="chandigarh")

    assert get_refusal(await post_scan_payment(client, customer, store, 100)) == (403, "under_age")


async def test_inactive_area_takes_no_payment(client, factory, store, customer):
    await factory.update_row(Area, store.area_id, active=False)

    response = await post_scan_payment(client, customer, store, 100)

    assert get_refusal(response) == (409, "area_inactive")


async def test_area_closure_stops_payments(client, factory, clock, store, customer):
    ends_at = clock.now + timedelta(days=1)
    await factory.add_row(
        Closure(area_id=store.area_id, starts_at=clock.now, ends_at=ends_at, reason="Dry day")
    )

    response = await post_scan_payment(client, customer, store, 100)

    assert get_refusal(response) == (409, "area_closed")


async def test_payment_does_not_deadlock_with_a_store_closure(client, resources, store, customer):
    request = post_scan_payment(client, customer, store, 100)

    response = await send_during_store_closure(resources, store, customer, request)

    assert response.status_code == 201
