import pytest

from pegwise.stores.schemas import StorePage
from tests.support.assertions import get_refusal
from tests.support.browsing import T_NAGAR, create_closure, get_in_chennai, get_names

EVENING_HOURS = [{"day": day, "opens": "18:00", "closes": "02:00"} for day in range(7)]


@pytest.fixture
async def get_stores(client, factory):
    customer = await factory.create_customer()
    return lambda path="/stores", **parameters: get_in_chennai(client, customer, path, **parameters)


async def test_stores_are_nearest_first(factory, get_stores):
    await factory.create_store(name="Adyar Wines", lat=13.0)
    await factory.create_store(name="Usman Road Wines", lat=13.04)

    assert get_names(await get_stores(**T_NAGAR)) == ["Usman Road Wines", "Adyar Wines"]


async def test_stores_are_by_name_without_a_point(factory, get_stores):
    await factory.create_store(name="Usman Road Wines")
    await factory.create_store(name="adyar wines")

    assert get_names(await get_stores()) == ["adyar wines", "Usman Road Wines"]


async def test_stores_of_other_areas_are_left_out(factory, get_stores):
    await factory.create_store(area_id="goa")

    assert await get_stores() == {"items": [], "nextCursor": None, "total": 0, "closures": []}


async def test_pages_hold_each_equidistant_store_once(factory, get_stores):
    stores = [await factory.create_store() for _ in range(4)]

    first_page = await get_stores(limit=2, **T_NAGAR)
    last_page = await get_stores(limit=2, cursor=first_page["nextCursor"], **T_NAGAR)

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(str(store.id) for store in stores)
    assert (last_page["total"], last_page["nextCursor"]) == (4, None)


async def test_affiliated_filter_applies_to_items_and_total(factory, get_stores):
    await factory.create_store(name="Affiliated")
    await factory.create_store(name="Counter only", affiliated=False)

    page = await get_stores(affiliated=True)

    assert (get_names(page), page["total"]) == (["Affiliated"], 1)


@pytest.mark.parametrize(
    ("hours_later", "expected_names"),
    [(0, ["Day"]), (4, ["Day", "Evening"]), (7, ["Evening"]), (10, ["Evening"]), (11, [])],
)
async def test_open_now_follows_hours(factory, get_stores, clock, hours_later, expected_names):
    await factory.create_store(name="Day")
    await factory.create_store(name="Evening", hours=EVENING_HOURS)
    clock.advance(hours=hours_later)

    assert get_names(await get_stores(openNow=True)) == expected_names


async def test_open_now_leaves_out_a_paused_store(factory, get_stores):
    await factory.create_store(name="Open")
    paused_store = await factory.create_store(name="Paused")
    await create_closure(factory, starts_in_hours=-1, store_id=paused_store.id)

    assert get_names(await get_stores(openNow=True)) == ["Open"]


async def test_page_has_the_current_and_coming_closures_of_the_area(factory, get_stores):
    store = await factory.create_store()
    await create_closure(factory, starts_in_hours=48, area_id="chennai", reason="Coming")
    await create_closure(factory, starts_in_hours=-1, area_id="chennai", reason="Current")
    await create_closure(factory, starts_in_hours=-48, area_id="chennai", reason="Past")
    await create_closure(factory, starts_in_hours=1, area_id="goa", reason="Other area")
    await create_closure(factory, starts_in_hours=1, store_id=store.id, reason="One store")

    closures = (await get_stores())["closures"]

    assert [closure["reason"] for closure in closures] == ["Current", "Coming"]


async def test_page_has_exactly_the_declared_fields(factory, get_stores, clock):
    await factory.create_store(stock_confirmed_at=clock.now)
    await create_closure(factory, starts_in_hours=48, area_id="chennai")

    page = await get_stores(**T_NAGAR)

    declared_page = StorePage.model_validate(page).model_dump()
    assert page.keys() == declared_page.keys()
    assert page["items"][0].keys() == declared_page["items"][0].keys()
    assert page["closures"][0].keys() == declared_page["closures"][0].keys()


async def test_pins_cover_the_area(factory, get_stores):
    store = await factory.create_store()
    await factory.create_store(area_id="goa")

    pins = (await get_stores("/store-pins"))["items"]

    assert pins == [{"id": str(store.id), **T_NAGAR, "affiliated": True}]


async def test_detail_has_hours_licence_and_minimum_age(factory, get_stores):
    store = await factory.create_store(licence_number="FL-1/42", hours=EVENING_HOURS)

    detail = await get_stores(f"/stores/{store.id}")

    assert (detail["hours"], detail["licenceNumber"]) == (EVENING_HOURS, "FL-1/42")
    assert (detail["areaName"], detail["minAge"]) == ("Chennai", 21)


async def test_detail_has_the_closures_of_the_store_and_its_area(factory, get_stores):
    store = await factory.create_store()
    await create_closure(factory, starts_in_hours=48, area_id="chennai", reason="Pongal")
    await create_closure(factory, starts_in_hours=1, store_id=store.id, reason="Stock audit")

    closures = (await get_stores(f"/stores/{store.id}"))["closures"]

    assert [closure["reason"] for closure in closures] == ["Stock audit", "Pongal"]


async def test_coordinates_next_to_a_store_do_not_underflow(factory, get_stores):
    await factory.create_store(lat=0, lng=0)

    assert (await get_stores(lat=1e-200, lng=0))["items"][0]["distanceMeters"] == 0


@pytest.mark.parametrize("parameters", [{"lat": "nan"}, {"limit": 101}, {"cursor": "-1"}])
async def test_bad_parameters_are_refused(client, factory, parameters):
    customer = await factory.create_customer()

    response = await client.get(
        "/stores", params={"areaId": "chennai", **parameters}, headers=customer.headers
    )

    assert get_refusal(response) == (422, "invalid_request")
