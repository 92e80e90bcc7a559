from uuid import uuid4

from tests.support.assertions import get_refusal
from tests.support.order_rows import insert_order


async def test_lookup_accepts_a_number_as_typed(factory, call_as_admin):
    await factory.create_customer(phone="+919160912345", balance_paise=12_300)

    response = await call_as_admin("GET", "users", phone="091609 12345")

    assert [user["balancePaise"] for user in response.json()["items"]] == [12_300]


async def test_lookup_of_an_unknown_number_is_empty(call_as_admin):
    assert (await call_as_admin("GET", "users", phone="9160912345")).json()["items"] == []


async def test_orders_are_listed_without_pickup_codes(factory, call_as_admin):
    customer = await factory.create_customer()
    order = await insert_order(factory, customer, await factory.create_store())

    response = await call_as_admin("GET", f"users/{customer.id}/orders")

    assert [item["number"] for item in response.json()["items"]] == [order.number]
    assert order.pickup_code not in response.text


async def test_transactions_are_those_of_the_user(factory, call_as_admin):
    customer = await factory.create_customer(balance_paise=500)
    await factory.create_customer(balance_paise=700)

    response = await call_as_admin("GET", f"users/{customer.id}/transactions")

    assert [item["amountPaise"] for item in response.json()["items"]] == [500]


async def test_corrected_date_of_birth_applies_at_once(client, factory, call_as_admin):
    customer = await factory.create_customer()

    await call_as_admin("PUT", f"users/{customer.id}/dob", {"dob": "1985-02-03"})

    assert (await client.get("/me", headers=customer.headers)).json()["dob"] == "1985-02-03"


async def test_future_date_of_birth_is_refused(factory, call_as_admin):
    customer = await factory.create_customer()

    response = await call_as_admin("PUT", f"users/{customer.id}/dob", {"dob": "2085-02-03"})

    assert get_refusal(response) == (422, "invalid_request")


async def test_deleted_account_gets_no_date_of_birth(client, factory, call_as_admin):
    customer = await factory.create_customer()
    await client.delete("/me", headers=customer.headers)

    response = await call_as_admin("PUT", f"users/{customer.id}/dob", {"dob": "1985-02-03"})

    assert get_refusal(response) == (404, "not_found")


async def test_revoked_session_is_signed_out(client, factory, call_as_admin):
    customer = await factory.create_customer()

    await call_as_admin("DELETE", f"users/{customer.id}/sessions")

    assert (await client.get("/me", headers=customer.headers)).status_code == 401


async def test_unknown_user_is_not_found(call_as_admin):
    assert get_refusal(await call_as_admin("GET", f"users/{uuid4()}")) == (404, "not_found")
