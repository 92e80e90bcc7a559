import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pegwise.core.errors import ProblemError
from pegwise.imports.price_list import parse_price_list, read_price_table
from pegwise.imports.sheets import MAX_EXPANDED_BYTES, MAX_ROW_COUNT
from tests.support.price_lists import create_csv, create_workbook

HEADER = "name,volume_ml,price"
CLEAN_TEXT = f"{HEADER}\nCafé Noir Rum,750,1040\nKite Beer,1000,160\n"
CLEAN_ROWS = [["Name", "Size", "MRP"], ["Café Noir Rum", 750, 1040.0], ["Kite Beer", 1000, 160]]
EXPECTED_ROWS = [("Café Noir Rum", "rum", 750, 104_000), ("Kite Beer", "beer", 1000, 16_000)]
VARIATIONS = {
    "clean": CLEAN_TEXT.encode(),
    "semicolons": CLEAN_TEXT.replace(",", ";").replace("1040", "Rs. 1,040/-").encode(),
    "tabs": CLEAN_TEXT.replace(",", "\t").encode(),
    "title": f"Price list, January\nSri Wines\n\n{CLEAN_TEXT}".encode(),
    "empty rows": CLEAN_TEXT.replace("\n", "\r\n,,\r\n\r\n").encode(),
    "byte-order mark": CLEAN_TEXT.encode("utf-8-sig"),
    "windows-1252": CLEAN_TEXT.encode("cp1252"),
    "utf-16": CLEAN_TEXT.encode("utf-16"),
    "decomposed accents": CLEAN_TEXT.replace("é", "e\u0301").encode(),
    "zero-width spaces": CLEAN_TEXT.replace(",", "\u200b,").encode(),
    "upper case": CLEAN_TEXT.upper().encode(),
    "lower case": CLEAN_TEXT.lower().encode(),
    "synonyms": CLEAN_TEXT.replace(HEADER, "Item Name,Size,Rate (Rs.)").encode(),
    "units": CLEAN_TEXT.replace("750", "750ML").replace("1000", "1 L").encode(),
    "repeated header": CLEAN_TEXT.replace("Kite", f"{HEADER}\nKite").encode(),
    "size in name": create_csv("Item,MRP", "Café Noir Rum 750ml,1040", "Kite Beer (1 L),160"),
    "workbook": create_workbook([["Sri Wines"], [], *CLEAN_ROWS]),
    "workbook after a cover sheet": create_workbook([["Sri Wines"]], CLEAN_ROWS),
}


def parse_file(content):
    return parse_price_list(read_price_table(content, {}))


def get_rejections(price_list):
    return [(row.line_number, row.reason) for row in price_list.rejected_rows]


def create_archive(content):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", content)
    return output.getvalue()


@pytest.mark.parametrize("variation", VARIATIONS)
def test_variation_gives_the_same_rows(variation):
    price_list = parse_file(VARIATIONS[variation])

    rows = [(row.name, row.genre, row.key.volume_ml, row.price_paise) for row in price_list.rows]
    assert (rows, price_list.rejected_rows) == (EXPECTED_ROWS, [])


def test_retail_price_is_preferred_to_the_case_price():
    content = create_csv("Description,Volume,Warehouse Price,Shop Price", "Kite Beer,650,1400,130")

    assert [row.price_paise for row in parse_file(content).rows] == [13_000]


def test_genre_column_wins_over_the_name():
    content = create_csv("name,ml,price,category", "Ginger Beer Mule,330,200,VODKA")

    assert [row.genre for row in parse_file(content).rows] == ["vodka"]


def test_two_prices_for_one_drink_are_both_rejected():
    price_list = parse_file(create_csv(HEADER, "Kite Beer,650,160", "KITE-BEER,650,170"))

    assert (price_list.rows, get_rejections(price_list)) == ([], [(2, "conflict"), (3, "conflict")])


def test_repeated_row_is_accepted_once():
    price_list = parse_file(create_csv(HEADER, "Kite Beer,650,160", "KITE BEER,650,160"))

    assert (len(price_list.rows), get_rejections(price_list)) == (1, [(3, "duplicate")])


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        ("Kite Beer,650,1,040", "extra_cells"),
        (",650,160", "name_missing"),
        ("---,650,160", "name_invalid"),
        ("Grand Total,750,840", "name_invalid"),
        ("Kite Beer,,160", "volume_missing"),
        ("Kite Beer 330ml,650,160", "volume_invalid"),
        ("Kite Beer,650", "price_missing"),
    ],
)
def test_bad_row_is_rejected_with_its_line_number(line, expected_reason):
    price_list = parse_file(create_csv(HEADER, '"Harbour\nRum",750,840', "", line))

    assert get_rejections(price_list) == [(5, expected_reason)]


REFUSED_FILES = {
    "empty": (b"", "import_header_missing"),
    "no header": (b"Kite Beer,650,160", "import_header_missing"),
    "no price column": (b"name,size\nKite Beer,650", "import_column_unresolved"),
    "open quote": (create_csv(HEADER, '"Kite Beer,650,160'), "import_file_unreadable"),
    "image": (b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "import_file_unreadable"),
    "other archive": (create_archive("text"), "import_file_unreadable"),
    "two lists": (create_workbook(CLEAN_ROWS, CLEAN_ROWS), "import_sheet_ambiguous"),
    "expands hugely": (create_archive(" " * (MAX_EXPANDED_BYTES + 1)), "import_file_too_large"),
    "declares entities": (
        create_archive('<!DOCTYPE a [<!ENTITY b "c">]>'),
        "import_file_too_large",
    ),
    "too many rows": (
        create_csv(HEADER, *["a,50,1"] * (MAX_ROW_COUNT + 1)),
        "import_too_many_rows",
    ),
    # This archive is not a whole workbook, so only a count before parsing gives this code.
    "too many workbook rows": (
        create_archive("<row><c><v>1</v></c></row>" * 2 * MAX_ROW_COUNT),
        "import_too_many_rows",
    ),
}


@pytest.mark.parametrize("case", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(case):
    content, expected_code = REFUSED_FILES[case]

    with pytest.raises(ProblemError) as error:
        parse_file(content)

    assert error.value.code == expected_code


@settings(deadline=None, database=None)
@given(st.lists(st.text(max_size=20), min_size=3, max_size=3))
def test_any_row_is_accepted_or_rejected_without_an_exception(cells):
    printable_cells = ["".join(filter(str.isprintable, cell)).replace('"', "") for cell in cells]
    line = ",".join(f'"{cell}"' for cell in [f"Rum {printable_cells[0]}", *printable_cells[1:]])

    price_list = parse_file(create_csv(HEADER, line))

    assert len(price_list.rows) + len(price_list.rejected_rows) == 1
