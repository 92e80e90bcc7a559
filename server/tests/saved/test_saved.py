import pytest

from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.saved import service
from tests.support.assertions import get_refusal
from tests.support.browsing import T_NAGAR, get_in_chennai, get_names


@pytest.fixture
async def customer(factory):
    return await factory.create_customer()


@pytest.fixture(params=["products", "stores"])
def path(request):
    return f"/saved/{request.param}"


@pytest.fixture
def save_new_item(client, factory, customer, clock, path):
    async def save(name):
        create = factory.create_store if path == "/saved/stores" else factory.create_product
        item = await create(name=name)
        clock.advance(seconds=1)
        return await client.put(f"{path}/{item.id}", headers=customer.headers)

    return save


async def test_list_is_newest_first(client, customer, path, save_new_item):
    await save_new_item("First")
    await save_new_item("Second")

    assert get_names(await get_in_chennai(client, customer, path)) == ["Second", "First"]


async def test_saving_twice_keeps_one_item(client, customer, path, save_new_item):
    url = (await save_new_item("First")).url

    assert (await client.put(url, headers=customer.headers)).status_code == 204
    assert get_names(await get_in_chennai(client, customer, path)) == ["First"]


async def test_removed_item_leaves_the_list(client, customer, path, save_new_item):
    await save_new_item("Kept")
    url = (await save_new_item("Removed")).url

    await client.delete(url, headers=customer.headers)

    assert get_names(await get_in_chennai(client, customer, path)) == ["Kept"]


async def test_list_is_private(client, factory, path, save_new_item):
    await save_new_item("First")

    assert get_names(await get_in_chennai(client, await factory.create_customer(), path)) == []


async def test_item_past_the_limit_is_refused(client, customer, path, save_new_item, monkeypatch):
    monkeypatch.setattr(service, "MAX_SAVED_COUNT", 1)
    await save_new_item("First")

    assert get_refusal(await save_new_item("Second")) == (409, "saved_limit_reached")
    assert get_names(await get_in_chennai(client, customer, path)) == ["First"]


async def test_deleting_saved_items_empties_lists(client, resources, customer, path, save_new_item):
    await save_new_item("First")

    async with open_unit_of_work(resources) as unit:
        await service.delete_saved_items(unit, customer.id)

    assert get_names(await get_in_chennai(client, customer, path)) == []


async def test_saved_drink_has_the_current_price(client, factory, customer):
    product = await factory.create_product()
    await client.put(f"/saved/products/{product.id}", headers=customer.headers)
    await factory.create_stock_item(await factory.create_store(), product, 84_000)

    [item] = (await get_in_chennai(client, customer, "/saved/products"))["items"]

    assert (item["storeCount"], item["lowestPricePaise"]) == (1, 84_000)


async def test_saved_store_has_its_distance(client, factory, customer):
    store = await factory.create_store(lat=13.04)
    await client.put(f"/saved/stores/{store.id}", headers=customer.headers)

    [item] = (await get_in_chennai(client, customer, "/saved/stores", **T_NAGAR))["items"]

    assert item["distanceMeters"] == 200
