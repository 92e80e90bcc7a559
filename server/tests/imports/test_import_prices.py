import json

import pytest
from typer.testing import CliRunner

from pegwise.catalogue.models import Product, StockItem
from pegwise.cli import app
from pegwise.imports import price_import
from pegwise.stores.models import Store
from tests.support.price_lists import create_csv

PRICES = create_csv("name,volume_ml,mrp", "HARBOUR RUM,750,900", "KITE BEER,650,")


def test_dry_run_needs_no_database(tmp_path):
    path = tmp_path / "prices.csv"
    path.write_bytes(PRICES)

    result = CliRunner(env={"DATABASE_URL": None}).invoke(
        app, ["import-prices", str(path), "--dry-run"]
    )

    expected = {"name": "Harbour Rum", "genre": "rum", "volumeMl": 750, "pricePaise": 90_000}
    assert json.loads(result.stdout) == expected


async def test_rejected_row_is_reported_on_stderr(run_import):
    result = await run_import("import-prices", PRICES, "--dry-run")

    assert "line 3: 'KITE BEER': the price is empty" in result.stderr


async def test_ambiguous_column_names_the_option(run_import):
    content = create_csv("name,ml,MRP,Rate", "Kite Beer,650,160,150")

    result = await run_import("import-prices", content, "--dry-run")

    assert result.exit_code == 1
    assert "['MRP', 'Rate']. Choose one with --price-column." in result.stderr


async def test_area_list_reaches_every_store_of_the_named_areas(run_import, factory):
    for area_id in ("chennai", "chennai", "erode", "goa"):
        await factory.create_store(area_id=area_id)

    await run_import("import-prices", PRICES, "--area", "Chennai", "--area", "erode")

    area_ids = sorted(item.area_id for item in await factory.load_rows(StockItem))
    assert area_ids == ["chennai", "chennai", "erode"]


@pytest.mark.parametrize(
    ("options", "expected_in_stock"),
    [
        (["--area", "chennai"], False),
        (["--area", "chennai", "--in-stock"], True),
        (["--store", "729"], True),
    ],
)
async def test_area_list_claims_no_stock_by_default(
    run_import, factory, options, expected_in_stock
):
    await factory.create_store(licence_number="729")

    await run_import("import-prices", PRICES, *options)

    [item], [store] = await factory.load_rows(StockItem), await factory.load_rows(Store)
    assert item.in_stock == (store.stock_confirmed_at is not None) == expected_in_stock


async def test_area_list_changes_the_price_and_keeps_the_stock(run_import, factory):
    store, product = await factory.create_store(), await factory.create_product("Harbour Rum")
    await factory.create_stock_item(store, product)

    await run_import("import-prices", PRICES, "--area", "chennai")

    [item] = await factory.load_rows(StockItem)
    assert (item.price_paise, item.in_stock, item.version) == (90_000, True, 2)


async def test_second_import_changes_nothing(run_import, factory):
    store = await factory.create_store()
    await run_import("import-prices", PRICES, "--store", str(store.id), "--in-stock")

    result = await run_import("import-prices", PRICES, "--store", str(store.id), "--in-stock")

    [item], [store] = await factory.load_rows(StockItem), await factory.load_rows(Store)
    assert result.stdout == "Stock items: 0 new, 0 changed, 1 unchanged.\n"
    assert (item.version, store.catalogue_version) == (1, 1)


async def test_shop_number_of_two_stores_is_refused(run_import, factory):
    for area_id in ("chennai", "erode"):
        await factory.create_store(area_id=area_id, licence_number="7")

    result = await run_import("import-prices", PRICES, "--store", "7")

    assert (result.exit_code, await factory.load_rows(StockItem)) == (1, [])


async def test_interrupted_import_leaves_the_database_as_it_was(run_import, factory, monkeypatch):
    async def interrupt_import(*_):
        raise KeyboardInterrupt

    await factory.create_store()
    monkeypatch.setattr(price_import, "mark_catalogues_changed", interrupt_import)

    result = await run_import("import-prices", PRICES, "--area", "chennai")

    assert result.exit_code == 130
    assert await factory.load_rows(StockItem) == await factory.load_rows(Product) == []
