from uuid import uuid4

import pytest

from pegwise.comparison.service import MAX_STORES_PER_GROUP
from tests.support.assertions import get_refusal
from tests.support.browsing import T_NAGAR, get_names


@pytest.fixture
async def products(factory):
    return [await factory.create_product() for _ in range(3)]


@pytest.fixture
def create_store(factory, products):
    """Create a store with one price per product; None is out of stock."""

    async def create(name, prices, **values):
        store = await factory.create_store(name=name, **values)
        for product, price_paise in zip(products, prices, strict=True):
            await factory.create_stock_item(store, product, price_paise or 1, bool(price_paise))
        return store

    return create


@pytest.fixture
async def compare(client, factory, products):
    """Compare a cart with the quantities 1, 2 and 3."""
    customer = await factory.create_customer()
    items = [{"productId": str(product.id), "qty": qty} for qty, product in enumerate(products, 1)]
    return lambda **body: client.post(
        "/cart/comparison",
        json={"areaId": "chennai", "items": items, **body},
        headers=customer.headers,
    )


async def test_total_is_prices_times_quantities(create_store, compare):
    await create_store("Complete", [100, 2_000, 30_000])

    [offer] = (await compare()).json()["items"]

    assert offer["totalPaise"] == 94_100
    assert [line["pricePaise"] for line in offer["lines"]] == [100, 2_000, 30_000]


async def test_total_may_exceed_32_bits(create_store, compare):
    await create_store("Rare bottles", [10**9] * 3)

    assert (await compare()).json()["items"][0]["totalPaise"] == 6 * 10**9


async def test_missing_item_is_named_and_not_in_the_total(create_store, compare, products):
    await create_store("Lacks one", [100, None, 300])

    [offer] = (await compare()).json()["items"]

    assert (offer["missingProductIds"], offer["totalPaise"]) == ([str(products[1].id)], 1_000)


async def test_complete_stores_come_first_and_nearest_first(create_store, compare):
    await create_store("Nearest, lacks one", [100, None, 100])
    await create_store("Far", [100, 100, 100], lat=12.9)
    await create_store("Near", [900, 900, 900], lat=13.0)

    assert get_names((await compare(**T_NAGAR)).json()) == ["Near", "Far", "Nearest, lacks one"]


async def test_cheapest_store_comes_first_without_a_point(create_store, compare):
    await create_store("Expensive", [100, 100, 300])
    await create_store("Cheap", [500, 100, 100])

    assert get_names((await compare()).json()) == ["Cheap", "Expensive"]


async def test_stores_that_cannot_take_the_cart_are_left_out(create_store, compare):
    await create_store("Lacks two", [100, None, None])
    await create_store("Counter only", [100, 100, 100], affiliated=False)
    await create_store("Other area", [100, 100, 100], area_id="goa")

    assert (await compare()).json()["items"] == []


async def test_only_the_nearest_stores_are_listed(create_store, compare):
    for index in range(MAX_STORES_PER_GROUP + 1):
        await create_store(str(index), [100, 100, 100], lat=13 - index / 100)

    names = get_names((await compare(**T_NAGAR)).json())

    assert names == [str(index) for index in range(MAX_STORES_PER_GROUP)]


async def test_named_store_is_priced_however_much_it_lacks(create_store, compare):
    await create_store("Complete", [100, 100, 100])
    store = await create_store("Lacks two", [700, None, None])

    [offer] = (await compare(storeId=str(store.id))).json()["items"]

    assert (offer["totalPaise"], len(offer["missingProductIds"])) == (700, 2)


async def test_named_store_must_be_affiliated(create_store, compare):
    store = await create_store("Counter only", [100, 100, 100], affiliated=False)

    assert get_refusal(await compare(storeId=str(store.id))) == (409, "store_not_affiliated")


async def test_named_store_must_be_in_the_area(create_store, compare):
    store = await create_store("Sector 17", [100, 100, 100], area_id="chandigarh")

    assert get_refusal(await compare(storeId=str(store.id))) == (404, "not_found")


@pytest.mark.parametrize(
    "items",
    [
        [],
        [{"productId": str(uuid4()), "qty": 13}],
        [{"productId": str(uuid4()), "qty": 1}] * 2,
        [{"productId": str(uuid4()), "qty": 1} for _ in range(21)],
    ],
    ids=["empty", "quantity", "repeated product", "line count"],
)
async def test_bad_cart_is_refused(compare, items):
    assert get_refusal(await compare(items=items)) == (422, "invalid_request")
