import pytest

from pegwise.audit.models import AuditEntry
from pegwise.imports.sheets import MAX_FILE_BYTES
from tests.support.assertions import get_refusal
from tests.support.price_lists import create_csv, create_workbook
from tests.support.stock_console import StockConsole

PRICE_LIST = create_csv(
    "Name,Size,MRP", "Harbour Rum,750,840", "Anchor Gin,750,1500", "Kite Beer,650,160", "Ale,330,"
)
EXPECTED_COUNTS = {"newCount": 1, "changedCount": 1, "unchangedCount": 1, "rejectedCount": 1}
TWO_PRICE_COLUMNS = create_workbook([["Name", "Size", "MRP", "Rate"], ["Kite Beer", 650, 160, 150]])


@pytest.fixture
async def console(client, factory):
    console = await StockConsole.create(client, factory)
    await console.add_item("Harbour Rum")
    await console.add_item("Anchor Gin", 100_000, in_stock=False)
    return console


async def test_preview_groups_the_rows(console):
    changes = (await console.preview_file(PRICE_LIST)).json()["changes"]

    groups = ("newRows", "changedRows", "unchangedRows", "rejectedRows")
    names = [[row["name"] for row in changes[group]] for group in groups]
    assert names == [["Kite Beer"], ["Anchor Gin"], ["Harbour Rum"], ["Ale"]]


async def test_preview_flags_a_large_price_change(console):
    [row] = (await console.preview_file(PRICE_LIST)).json()["changes"]["changedRows"]

    assert (row["previousPricePaise"], row["isLargeChange"]) == (100_000, True)


async def test_preview_saves_nothing(console):
    await console.preview_file(PRICE_LIST)

    assert sorted(item.price_paise for item in await console.load_items()) == [84_000, 100_000]


async def test_preview_asks_for_a_choice_between_price_columns(console):
    preview = (await console.preview_file(TWO_PRICE_COLUMNS)).json()

    [mapping] = [mapping for mapping in preview["mappings"] if mapping["needsChoice"]]
    assert (mapping["field"], mapping["suggestedTitles"]) == ("price", ["MRP", "Rate"])
    assert preview["changes"] is None


async def test_import_without_a_needed_choice_is_refused(console):
    response = await console.import_file(TWO_PRICE_COLUMNS)

    assert get_refusal(response) == (422, "import_column_unresolved")


async def test_import_uses_the_chosen_column(console):
    await console.import_file(TWO_PRICE_COLUMNS, priceColumn="Rate")

    assert min(item.price_paise for item in await console.load_items()) == 15_000


async def test_import_counts_match_the_preview(console):
    changes = (await console.preview_file(PRICE_LIST)).json()["changes"]

    counts = (await console.import_file(PRICE_LIST)).json()

    assert counts == {key: changes[key] for key in counts} == EXPECTED_COUNTS


async def test_import_stocks_new_items_and_keeps_the_stock_of_others(console):
    await console.import_file(PRICE_LIST)

    assert await console.list_names(inStock=True) == ["Harbour Rum", "Kite Beer"]


async def test_stock_column_sets_the_stock(console):
    await console.import_file(
        create_csv("Name,Size,MRP,Stock", "Harbour Rum,750,840,0", "Anchor Gin,750,1000,12")
    )

    assert await console.list_names(inStock=True) == ["Anchor Gin"]


async def test_import_is_refused_after_an_edit_since_the_preview(console, factory):
    version = (await console.preview_file(PRICE_LIST)).json()["catalogueVersion"]
    await console.edit_item(await factory.create_product(), expectedVersion=None)

    response = await console.import_file(PRICE_LIST, catalogueVersion=version)

    assert get_refusal(response) == (409, "stock_version_stale")


async def test_import_is_audited(console, factory):
    await console.import_file(PRICE_LIST)

    [entry] = await factory.load_rows(AuditEntry)
    assert (entry.action, entry.actor_id) == ("stock.import", console.staff.id)


async def test_oversized_file_is_refused(console):
    response = await console.preview_file(b"a" * (MAX_FILE_BYTES + 1))

    assert get_refusal(response) == (413, "import_file_too_large")


async def test_export_keeps_a_formula_as_text(console):
    await console.add_item("=1+2 Rum")

    response = await console.send_request("GET", "/price-list")

    assert '"\'=1+2 Rum","rum",750,840,"yes"' in response.text


@pytest.mark.parametrize("name", ["=1+2 Rum", 'Café "Noir", Dry; Gin', "पुराना"])
async def test_export_imports_as_unchanged(console, name):
    await console.add_item(name, 12_345, volume_ml=650)
    exported_file = (await console.send_request("GET", "/price-list")).content

    counts = (await console.import_file(exported_file)).json()

    assert counts == {"newCount": 0, "changedCount": 0, "unchangedCount": 3, "rejectedCount": 0}
