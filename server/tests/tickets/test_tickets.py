import asyncio

import pytest

from pegwise.orders.models import OrderStatus
from pegwise.support.service import TICKETS_PER_DAY
from tests.support.assertions import get_refusal
from tests.support.order_rows import insert_order
from tests.support.tickets import create_image, open_ticket, post_ticket


@pytest.fixture
async def ticket_path(client, customer):
    return f"/tickets/{(await open_ticket(client, customer))['id']}"


@pytest.fixture
def send_message(client):
    async def send_message(account, path, text):
        return await client.post(f"{path}/messages", json={"text": text}, headers=account.headers)

    return send_message


async def test_parallel_retries_create_one_ticket(client, customer, tmp_path):
    tickets = await asyncio.gather(
        *(open_ticket(client, customer, [create_image()], key="same") for _ in range(4))
    )

    assert len({ticket["id"] for ticket in tickets}) == 1
    assert len(list(tmp_path.iterdir())) == 1


async def test_same_key_with_other_text_is_refused(client, customer):
    await open_ticket(client, customer, key="same")

    response = await post_ticket(client, customer, key="same", text="Something else")

    assert get_refusal(response) == (422, "idempotency_key_reused")


async def test_blank_subject_is_refused(client, customer):
    response = await post_ticket(client, customer, subject="  ")

    assert get_refusal(response) == (422, "invalid_request")


async def test_tickets_are_rate_limited(client, customer):
    for _ in range(TICKETS_PER_DAY):
        await open_ticket(client, customer)

    assert get_refusal(await post_ticket(client, customer)) == (429, "rate_limited")


async def test_list_omits_tickets_of_other_users(client, factory, ticket_path):
    other = await factory.create_customer()

    assert (await client.get("/tickets", headers=other.headers)).json()["items"] == []


async def test_linked_order_shows_its_store(client, factory, customer):
    store = await factory.create_store()
    order = await insert_order(factory, customer, store)

    ticket = await open_ticket(client, customer, orderId=str(order.id))

    assert (ticket["order"]["number"], ticket["order"]["storeName"]) == (order.number, store.name)


async def test_order_of_another_user_cannot_be_linked(client, factory, customer, admin):
    order = await insert_order(factory, admin, await factory.create_store())

    response = await post_ticket(client, customer, orderId=str(order.id))

    assert get_refusal(response) == (404, "not_found")


async def test_overcharge_needs_an_order(client, customer):
    response = await post_ticket(client, customer, kind="overcharge")

    assert get_refusal(response) == (422, "invalid_request")


async def test_overcharge_needs_the_order_to_be_collected(client, factory, customer):
    order = await insert_order(factory, customer, await factory.create_store(), OrderStatus.READY)

    response = await post_ticket(client, customer, kind="overcharge", orderId=str(order.id))

    assert get_refusal(response) == (409, "order_not_collected")


async def test_customer_sees_the_answer(client, customer, admin, ticket_path, send_message):
    await send_message(admin, f"/admin{ticket_path}", "We will replace it.")

    ticket = (await client.get(ticket_path, headers=customer.headers)).json()

    assert ticket["status"] == "answered"
    assert [(message["author"], message["text"]) for message in ticket["messages"]] == [
        ("customer", "The cap was loose."),
        ("support", "We will replace it."),
    ]


async def test_reply_reopens_an_answered_ticket(customer, admin, ticket_path, send_message):
    await send_message(admin, f"/admin{ticket_path}", "Which bottle?")

    response = await send_message(customer, ticket_path, "The rum.")

    assert response.json()["status"] == "open"


@pytest.mark.parametrize(("minutes", "expected_count"), [(1, 2), (10, 3)])
async def test_repeated_reply_is_a_retry_for_ten_minutes(
    clock, customer, ticket_path, send_message, minutes, expected_count
):
    await send_message(customer, ticket_path, "Any news?")
    clock.advance(minutes=minutes)

    response = await send_message(customer, ticket_path, "Any news?")

    assert len(response.json()["messages"]) == expected_count


async def test_retried_answer_is_added_once(admin, ticket_path, send_message):
    await send_message(admin, f"/admin{ticket_path}", "Which bottle?")

    response = await send_message(admin, f"/admin{ticket_path}", "Which bottle?")

    assert len(response.json()["messages"]) == 2


async def test_same_reply_to_another_question_is_added(customer, admin, ticket_path, send_message):
    await send_message(customer, ticket_path, "Yes")
    await send_message(admin, f"/admin{ticket_path}", "Was it the rum?")

    response = await send_message(customer, ticket_path, "Yes")

    assert len(response.json()["messages"]) == 4


async def test_closed_ticket_takes_no_reply(client, customer, admin, ticket_path, send_message):
    await client.post(f"/admin{ticket_path}/close", headers=admin.headers)

    response = await send_message(customer, ticket_path, "One more thing")

    assert get_refusal(response) == (409, "ticket_closed")


async def test_admin_list_filters_by_status(client, customer, admin, ticket_path):
    await client.post(f"/admin{ticket_path}/close", headers=admin.headers)
    expected = await open_ticket(client, customer)

    response = await client.get("/admin/tickets?status=open", headers=admin.headers)

    assert [ticket["id"] for ticket in response.json()["items"]] == [expected["id"]]


async def test_admin_list_filters_by_store(client, factory, customer, admin, ticket_path):
    order = await insert_order(factory, customer, await factory.create_store())
    expected = await open_ticket(client, customer, orderId=str(order.id))

    response = await client.get(f"/admin/tickets?storeId={order.store_id}", headers=admin.headers)

    assert [ticket["id"] for ticket in response.json()["items"]] == [expected["id"]]


async def test_active_wallet_cannot_be_paid_out(client, factory, admin):
    customer = await factory.create_customer(balance_paise=500)
    ticket = await open_ticket(client, customer)

    response = await client.post(
        f"/admin/tickets/{ticket['id']}/payout",
        json={"amountPaise": 500, "bankReference": "UTR1"},
        headers=admin.headers,
    )

    assert get_refusal(response) == (404, "not_found")
