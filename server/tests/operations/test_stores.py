import pytest

from pegwise.auth.users import find_or_create_user
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.orders.models import OrderStatus
from pegwise.stores.models import Store
from tests.support.assertions import get_refusal
from tests.support.factory import DAILY_HOURS
from tests.support.locks import start_blocked_request
from tests.support.order_rows import ORDER_TOTAL_PAISE, insert_order
from tests.support.tickets import open_ticket

STORE_FIELDS = {
    "areaId": "chennai",
    "name": "Adyar Cellars",
    "address": "LB Road, Adyar",
    "licenceNumber": "FL1-204",
    "lat": 13.0012,
    "lng": 80.2565,
    "hours": DAILY_HOURS,
    "affiliated": True,
}
MUMBAI_PIN = {"lat": 19.076, "lng": 72.8777}


@pytest.fixture
async def store(factory):
    return await factory.create_store()


def get_names(response):
    return [item["name"] for item in response.json()["items"]]


async def test_added_store_is_found_by_licence_number(call_as_admin, store):
    await call_as_admin("POST", "stores", STORE_FIELDS)

    assert get_names(await call_as_admin("GET", "stores", q="fl1-204")) == ["Adyar Cellars"]


async def test_search_treats_wildcards_as_text(call_as_admin, store):
    assert get_names(await call_as_admin("GET", "stores", q="%")) == []


async def test_pages_cover_stores_with_equal_names_once(factory, call_as_admin):
    stores = [await factory.create_store() for _ in range(3)]

    first = (await call_as_admin("GET", "stores", limit=2)).json()
    second = (await call_as_admin("GET", "stores", limit=2, cursor=first["nextCursor"])).json()

    listed_ids = [item["id"] for item in first["items"] + second["items"]]
    assert listed_ids == sorted(str(store.id) for store in stores)
    assert second["nextCursor"] is None


async def test_new_store_outside_its_area_is_refused(call_as_admin):
    response = await call_as_admin("POST", "stores", STORE_FIELDS | MUMBAI_PIN)

    assert get_refusal(response) == (422, "pin_outside_area")


async def test_moving_a_pin_outside_the_area_is_refused(call_as_admin, store):
    response = await call_as_admin("PUT", f"stores/{store.id}", STORE_FIELDS | MUMBAI_PIN)

    assert get_refusal(response) == (422, "pin_outside_area")


async def test_duplicate_licence_number_is_refused(call_as_admin, store):
    body = STORE_FIELDS | {"licenceNumber": store.licence_number}

    assert get_refusal(await call_as_admin("POST", "stores", body)) == (409, "licence_number_taken")


async def test_edit_is_saved(call_as_admin, store):
    fields = STORE_FIELDS | {"hours": DAILY_HOURS[:5]}
    await call_as_admin("PUT", f"stores/{store.id}", fields)

    saved = (await call_as_admin("GET", f"stores/{store.id}")).json()

    assert {name: saved[name] for name in fields} == fields


async def test_ending_the_affiliation_refunds_open_orders(factory, call_as_admin, store):
    customer = await factory.create_customer()
    await insert_order(factory, customer, store, OrderStatus.READY)
    await insert_order(factory, customer, store, OrderStatus.COLLECTED)

    await call_as_admin("PUT", f"stores/{store.id}/affiliation", {"affiliated": False})

    assert await factory.get_balance(customer) == ORDER_TOTAL_PAISE


async def test_rotation_replaces_the_qr_token(factory, call_as_admin, store):
    await call_as_admin("POST", f"stores/{store.id}/qr-rotation")

    [rotated] = await factory.load_rows(Store)

    assert rotated.qr_token != store.qr_token


async def test_overcharge_count_is_per_store_and_order(client, factory, call_as_admin, store):
    await factory.create_store(name="Without complaints")
    customer = await factory.create_customer()
    for kinds in [["overcharge", "overcharge"], ["overcharge"], ["general"]]:
        order = await insert_order(factory, customer, store, OrderStatus.COLLECTED)
        for kind in kinds:
            await open_ticket(client, customer, kind=kind, orderId=str(order.id))

    items = (await call_as_admin("GET", "stores", overchargedOnly=True)).json()["items"]

    assert [(item["name"], item["overchargeCount"]) for item in items] == [(store.name, 2)]


async def test_number_without_an_account_can_be_staff(call_as_admin, store):
    response = await call_as_admin("POST", f"stores/{store.id}/staff", {"phone": "091609 12345"})

    [member] = response.json()["staff"]

    assert (member["phone"], member["hasSignedIn"]) == ("+919160912345", False)


async def test_number_can_be_made_staff_while_it_signs_up(resources, call_as_admin, store):
    phone = "+919160912345"

    async with open_unit_of_work(resources) as unit:
        user = await find_or_create_user(unit.session, phone, unit.now)
        request = call_as_admin("POST", f"stores/{store.id}/staff", {"phone": phone})
        task = await start_blocked_request(unit, request)

    assert [member["id"] for member in (await task).json()["staff"]] == [str(user.id)]


async def test_assigned_staff_has_access_at_once(client, factory, call_as_admin, store):
    customer = await factory.create_customer()
    await call_as_admin("POST", f"stores/{store.id}/staff", {"phone": customer.phone})

    response = await client.get(f"/stores/{store.id}/settings", headers=customer.headers)

    assert response.status_code == 200


async def test_removed_staff_loses_access_at_once(client, factory, call_as_admin, store):
    staff = await factory.create_staff(store)
    await call_as_admin("DELETE", f"stores/{store.id}/staff/{staff.id}")

    response = await client.get(f"/stores/{store.id}/settings", headers=staff.headers)

    assert get_refusal(response) == (403, "forbidden")


async def test_admin_is_not_demoted_to_staff(factory, call_as_admin, store):
    admin = await factory.create_admin()

    response = await call_as_admin("POST", f"stores/{store.id}/staff", {"phone": admin.phone})

    assert get_refusal(response) == (409, "user_is_admin")
