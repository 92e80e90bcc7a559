import pytest

from pegwise.stores.models import Store
from tests.support.price_lists import create_csv

HEADER = "district,shop_no,taluk,address,latitude,longitude,is_closed"
STORE_LINE = 'Chennai,729,MAMBALAM,"NO.4,TEMPLE STREET,\nCHENNAI-83",13.03,80.21,0'
STORES = create_csv(HEADER, STORE_LINE)


async def test_store_without_a_name_is_named_by_number_and_locality(run_import, factory):
    await run_import("import-stores", STORES)

    [store] = await factory.load_rows(Store)
    assert (store.name, store.address) == (
        "TASMAC 729, Mambalam",
        "No.4, Temple Street, Chennai-83",
    )


async def test_coordinates_decide_the_area(run_import, factory):
    content = create_csv("Name,Licence No,Address,Lat,Lng", "PALM WINES,G/12,Panaji,15.49,73.83")

    await run_import("import-stores", content)

    [store] = await factory.load_rows(Store)
    assert (store.name, store.area_id) == ("Palm Wines", "goa")


async def test_new_store_takes_no_payments_by_default(run_import, factory):
    await run_import("import-stores", STORES)

    assert [store.affiliated for store in await factory.load_rows(Store)] == [False]


async def test_options_supply_hours_and_affiliation(run_import, factory):
    await run_import("import-stores", STORES, "--hours", "10:00-01:00", "--affiliated")

    [store] = await factory.load_rows(Store)
    assert store.affiliated
    assert store.hours[6] == {"day": 6, "opens": "10:00", "closes": "01:00"}


async def test_existing_store_keeps_what_the_file_omits(run_import, factory):
    await factory.create_store(licence_number="729", name="Temple Cellars", hours=[])

    await run_import("import-stores", STORES)

    [store] = await factory.load_rows(Store)
    assert (store.name, store.hours, store.affiliated) == ("Temple Cellars", [], True)
    assert store.lat == 13.03


async def test_second_import_changes_nothing(run_import):
    await run_import("import-stores", STORES)

    result = await run_import("import-stores", STORES)

    assert result.stdout == "Stores: 0 new, 0 changed, 1 unchanged.\n"


@pytest.mark.parametrize(
    ("line", "expected_detail"),
    [
        ("Chennai,8,Egmore,Road,13.07,80.26,1", "the shop is marked closed"),
        ("Chennai,8,Egmore,Road,,,0", "coordinates '', '' are not decimal degrees"),
        ("Chennai,8,Egmore,Road,0,0,0", "0.0, 0.0 is outside every area"),
        ("Erode,8,Egmore,Road,13.07,80.26,0", "13.07, 80.26 is in Chennai, not in Erode"),
    ],
)
async def test_bad_row_is_reported_and_skipped(run_import, line, expected_detail):
    result = await run_import("import-stores", create_csv(HEADER, STORE_LINE, line))

    assert f"line 4: '8': {expected_detail}" in result.stderr
    assert result.stdout == "Stores: 1 new, 0 changed, 0 unchanged.\n"


async def test_rows_with_one_number_are_all_rejected(run_import, factory):
    content = create_csv(HEADER, STORE_LINE, STORE_LINE.replace("13.03", "13.04"))

    result = await run_import("import-stores", content)

    assert (result.exit_code, await factory.load_rows(Store)) == (1, [])
