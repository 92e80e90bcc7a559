import pytest

from pegwise.catalogue.schemas import ProductStore
from tests.support.browsing import T_NAGAR, get_in_chennai, get_names


@pytest.fixture
async def product(factory):
    """In stock at two Chennai stores. Its lowest prices are out of stock or in another area."""
    product = await factory.create_product("Old Monk")
    for store_values, price_paise, in_stock in [
        ({"name": "Near", "lat": 13.04}, 91_000, True),
        ({"name": "Cheap", "lat": 13.0}, 84_000, True),
        ({"name": "Sold out"}, 50_000, False),
        ({"name": "Goa", "area_id": "goa"}, 40_000, True),
    ]:
        store = await factory.create_store(**store_values)
        await factory.create_stock_item(store, product, price_paise, in_stock)
    return product


@pytest.fixture
async def get_product(client, factory, product):
    customer = await factory.create_customer()
    return lambda suffix="", **parameters: get_in_chennai(
        client, customer, f"/products/{product.id}{suffix}", **parameters
    )


async def test_price_range_covers_in_stock_items_of_the_area(get_product):
    detail = await get_product()

    assert detail["storeCount"] == 2
    assert (detail["lowestPricePaise"], detail["highestPricePaise"]) == (84_000, 91_000)


async def test_sizes_are_those_that_the_area_stocks(factory, get_product):
    store = await factory.create_store()
    await factory.create_stock_item(store, await factory.create_product("OldMonk", volume_ml=180))
    await factory.create_stock_item(store, await factory.create_product("Old Port", volume_ml=90))
    await factory.create_product("Old Monk", volume_ml=375)

    assert [size["volumeMl"] for size in (await get_product())["sizes"]] == [180, 750]


async def test_product_that_the_area_lacks_has_no_prices(get_product):
    detail = await get_product(areaId="erode")

    assert (detail["storeCount"], detail["lowestPricePaise"]) == (0, None)


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        (T_NAGAR, ["Near", "Cheap"]),
        (T_NAGAR | {"sort": "price"}, ["Cheap", "Near"]),
        ({}, ["Cheap", "Near"]),
    ],
)
async def test_stores_are_sorted_by_distance_or_price(get_product, parameters, expected_names):
    assert get_names(await get_product("/stores", **parameters)) == expected_names


async def test_store_has_its_price_and_distance(get_product):
    store = (await get_product("/stores", **T_NAGAR))["items"][0]

    assert (store["pricePaise"], store["distanceMeters"]) == (91_000, 200)


async def test_store_has_exactly_the_declared_fields(get_product):
    store = (await get_product("/stores"))["items"][0]

    assert store.keys() == ProductStore.model_validate(store).model_dump().keys()


async def test_stores_are_paged(get_product):
    first_page = await get_product("/stores", limit=1)
    last_page = await get_product("/stores", limit=1, cursor=first_page["nextCursor"])

    assert (get_names(last_page), last_page["total"], last_page["nextCursor"]) == (
        ["Near"],
        2,
        None,
    )
