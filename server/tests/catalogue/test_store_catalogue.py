import pytest

from pegwise.catalogue.versions import mark_catalogues_changed
from pegwise.core.unit_of_work import open_unit_of_work
from tests.support.browsing import get_names


@pytest.fixture
async def store(factory):
    return await factory.create_store()


@pytest.fixture
async def get_catalogue(client, factory, store):
    customer = await factory.create_customer()
    path = f"/stores/{store.id}/catalogue"
    return lambda headers=None: client.get(path, headers=customer.headers | (headers or {}))


async def test_item_has_its_product_and_price(factory, store, get_catalogue):
    product = await factory.create_product('Bacardí "Limón"')
    await factory.create_stock_item(store, product, 108_000)

    assert (await get_catalogue()).json()["items"] == [
        {
            "productId": str(product.id),
            "name": 'Bacardí "Limón"',
            "genre": "rum",
            "volumeMl": 750,
            "pricePaise": 108_000,
        }
    ]


async def test_catalogue_lists_in_stock_items_by_name(factory, store, get_catalogue):
    for name, in_stock in [("Old Monk", True), ("Hercules", False), ("bacardi", True)]:
        product = await factory.create_product(name)
        await factory.create_stock_item(store, product, in_stock=in_stock)

    assert get_names((await get_catalogue()).json()) == ["bacardi", "Old Monk"]


async def test_store_without_stock_has_an_empty_catalogue(get_catalogue):
    assert (await get_catalogue()).json() == {"items": [], "nextCursor": None}


async def test_unchanged_catalogue_is_not_sent_again(get_catalogue):
    etag = (await get_catalogue()).headers["ETag"]

    response = await get_catalogue({"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_changed_catalogue_is_sent_again(resources, store, get_catalogue):
    etag = (await get_catalogue()).headers["ETag"]
    async with open_unit_of_work(resources) as unit:
        await mark_catalogues_changed(unit.session, [store.id])

    assert (await get_catalogue({"If-None-Match": etag})).status_code == 200
