import pytest

from pegwise.imports.casing import format_address, format_name
from pegwise.imports.errors import RowError
from pegwise.imports.values import detect_genre, parse_price, parse_volume


@pytest.mark.parametrize(
    ("text", "expected_paise"),
    [
        ("840", 84_000),
        ("215.5", 21_550),
        ("Rs. 1,040/-", 104_000),
        ("₹1,20,000.00", 12_000_000),
        ("INR 120,000", 12_000_000),
        ("?840", 84_000),
        ("840 Rs", 84_000),
    ],
)
def test_price_is_read_as_people_write_it(text, expected_paise):
    assert parse_price(text) == expected_paise


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("", "price_missing"),
        ("1.040", "price_ambiguous"),
        ("1040,50", "price_ambiguous"),
        ("0", "price_invalid"),
        ("-840", "price_invalid"),
        ("$840", "price_invalid"),
        ("840/420", "price_invalid"),
        ("99999999", "price_invalid"),
    ],
)
def test_doubtful_price_is_rejected(text, expected_reason):
    with pytest.raises(RowError) as error:
        parse_price(text)

    assert error.value.reason == expected_reason


@pytest.mark.parametrize(
    ("text", "expected_ml"),
    [
        ("750", 750),
        ("750ML", 750),
        ("1 L", 1000),
        ("0.75 Ltr", 750),
        ("70cl", 700),
        ("1,000", 1000),
    ],
)
def test_volume_is_read_as_people_write_it(text, expected_ml):
    assert parse_volume(text) == expected_ml


@pytest.mark.parametrize("text", ["0", "1", "0.75", "12", "750 L", "large"])
def test_doubtful_volume_is_rejected(text):
    with pytest.raises(RowError, match="write it like"):
        parse_volume(text)


@pytest.mark.parametrize(
    ("text", "expected_genre"),
    [
        ("Kentucky Whiskey", "whisky"),
        ("Rum Cask Single Malt", "whisky"),
        ("Rum Finished Vodka", "vodka"),
        ("Grande Champagne Cognac", "brandy"),
        ("Valley Merlot", "wine"),
        ("Whisky Cream Liqueur", "other"),
        ("Original Ginger", None),
    ],
)
def test_genre_is_taken_from_whole_words(text, expected_genre):
    assert detect_genre(text) == expected_genre


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("MCKAY'S NO.1 XO BRANDY", "McKay's No.1 XO Brandy"),
        ("king of the hill xxx rum", "King of the Hill XXX Rum"),
        ("BrewCat Lager(CAN)", "BrewCat Lager (Can)"),
    ],
)
def test_name_gets_readable_case(text, expected_name):
    assert format_name(text) == expected_name


def test_address_loses_empty_parts_and_capitals():
    assert format_address("NO.9,2ND MAIN RD, ,CHENNAI-21.") == "No.9, 2nd Main Rd, Chennai-21"
