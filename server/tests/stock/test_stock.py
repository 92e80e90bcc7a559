import asyncio

import pytest

from pegwise.audit.models import AuditEntry
from pegwise.catalogue.models import Genre
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.stock.service import mark_out_of_stock
from tests.support.assertions import get_refusal
from tests.support.stock_console import StockConsole


@pytest.fixture
async def console(client, factory):
    return await StockConsole.create(client, factory)


async def test_list_includes_and_counts_out_of_stock_items(console):
    await console.add_item("Harbour Rum")
    await console.add_item("Anchor Gin", in_stock=False)

    page = (await console.send_request("GET", "/stock")).json()

    assert [item["name"] for item in page["items"]] == ["Anchor Gin", "Harbour Rum"]
    assert (page["itemCount"], page["inStockCount"]) == (2, 1)


@pytest.mark.parametrize(
    "params",
    [{"q": "ANCHORBAY"}, {"q": "bay 375ml"}, {"q": "gin"}, {"genre": "gin"}, {"inStock": False}],
)
async def test_list_is_filtered(console, params):
    await console.add_item("Harbour Bay Rum")
    await console.add_item("Anchor Bay", in_stock=False, genre=Genre.GIN, volume_ml=375)

    assert await console.list_names(**params) == ["Anchor Bay"]


async def test_cursor_continues_between_the_sizes_of_one_drink(console):
    for volume_ml in (750, 180, 375):
        await console.add_item("Harbour Rum", volume_ml=volume_ml)
    first_page = (await console.send_request("GET", "/stock?limit=2")).json()

    response = await console.send_request("GET", f"/stock?cursor={first_page['nextCursor']}")

    assert [item["volumeMl"] for item in response.json()["items"]] == [750]
    assert response.json()["nextCursor"] is None


async def test_unlisted_products_omit_what_the_store_lists(console, factory):
    await console.add_item("Harbour Rum", in_stock=False)
    await factory.create_product("Lighthouse Rum")

    assert await console.list_names("/unlisted-products", q="rum") == ["Lighthouse Rum"]


async def test_null_version_adds_a_product(console, factory):
    response = await console.edit_item(await factory.create_product(), expectedVersion=None)

    [item] = await console.load_items()
    assert (response.json()["version"], item.price_paise, item.area_id) == (1, 84_000, "chennai")


async def test_edit_saves_the_values_under_a_new_version(console):
    await console.edit_item(await console.add_item(), pricePaise=90_000, inStock=False)

    [item] = await console.load_items()
    assert (item.price_paise, item.in_stock, item.version) == (90_000, False, 2)


async def test_edit_refreshes_the_catalogue(console, clock):
    await console.edit_item(await console.add_item(), inStock=False)

    store = await console.load_store()
    assert (store.catalogue_version, store.stock_confirmed_at) == (1, clock.now)


async def test_edit_is_audited_with_both_prices(console, factory):
    await console.edit_item(await console.add_item("Harbour Rum"), pricePaise=90_000)

    [entry] = await factory.load_rows(AuditEntry)
    assert entry.summary == (
        "Set Harbour Rum, 750 ml at Pondy Bazaar Cellars to ₹900, in stock (was ₹840, in stock)."
    )


@pytest.mark.parametrize("expected_version", [None, 1])
async def test_stale_edit_is_refused(console, expected_version):
    product = await console.add_item()
    await console.edit_item(product, pricePaise=90_000)

    response = await console.edit_item(product, expectedVersion=expected_version)

    assert get_refusal(response) == (409, "stock_version_stale")


async def test_one_of_several_parallel_edits_is_accepted(console):
    product = await console.add_item()

    responses = await asyncio.gather(
        *(console.edit_item(product, pricePaise=85_000 + index) for index in range(5))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


@pytest.mark.parametrize(
    ("price_paise", "expected"),
    [
        (130_000, (200, None)),
        (70_000, (200, None)),
        (130_001, (409, "price_change_unconfirmed")),
        (69_999, (409, "price_change_unconfirmed")),
    ],
)
async def test_price_change_above_30_percent_needs_confirmation(console, price_paise, expected):
    product = await console.add_item(price_paise=100_000)

    assert get_refusal(await console.edit_item(product, pricePaise=price_paise)) == expected


async def test_confirmed_large_price_change_is_saved(console):
    response = await console.edit_item(
        await console.add_item(), pricePaise=8_400, confirmPriceChange=True
    )

    assert response.json()["pricePaise"] == 8_400


async def test_confirmation_refreshes_the_time_that_customers_see(console, clock):
    await console.send_request("POST", "/stock-confirmation")

    store = await console.load_store()
    assert (store.catalogue_version, store.stock_confirmed_at) == (1, clock.now)


async def test_staff_of_another_store_cannot_edit(console, factory):
    console.staff = await factory.create_staff(await factory.create_store())

    assert get_refusal(await console.edit_item(await console.add_item())) == (403, "forbidden")


async def test_marking_out_of_stock_changes_only_the_named_product(console, resources):
    missing_product, other_product = await console.add_item(), await console.add_item()

    async with open_unit_of_work(resources) as unit:
        await mark_out_of_stock(unit, console.store.id, [missing_product.id])

    items = {item.product_id: (item.in_stock, item.version) for item in await console.load_items()}
    assert items == {missing_product.id: (False, 2), other_product.id: (True, 1)}
