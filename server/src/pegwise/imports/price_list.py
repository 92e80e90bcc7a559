"""The one parser of price lists, for the command and the store console."""

import re
from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, field

from pegwise.catalogue.models import Genre
from pegwise.imports.casing import format_name
from pegwise.imports.errors import RejectedRow, RejectionReason, RowError
from pegwise.imports.sheets import Row
from pegwise.imports.tables import FieldSpec, Table, read_table
from pegwise.imports.values import detect_genre, parse_flag, parse_price, parse_volume, split_volume
from pegwise.products.keys import ProductKey, compute_product_key
from pegwise.products.schemas import MAX_NAME_LENGTH

MAX_LISTED_CONFLICT_COUNT = 5
TOTAL_PATTERN = re.compile(r"(grand|sub|net)?[ -]?totals?\W*", re.IGNORECASE)
NOT_RETAIL_WORDS = "warehouse|wholesale|case|cost|purchase|landed|paise|discount|list|date"
PRICE_FIELDS = {
    "name": FieldSpec(
        (
            r"(product|item|drink)?name|nameof(the)?(product|item|drink|brand)",
            r"products?|items?|drinks?|brandname|particulars",
            r"(product|item)?description",
            r"brand",
        ),
        required=True,
    ),
    "volume": FieldSpec(
        (r"(bottle|unit)?(volume|vol|size|capacity)(in)?(ml)?|(qty|quantity)?(in)?ml", r"packsize")
    ),
    "price": FieldSpec(
        (rf"(?!.*({NOT_RETAIL_WORDS}|(tax|gst|vat)rate)).*(price|mrp|rate).*", r"rs|rupees|amount"),
        required=True,
    ),
    "genre": FieldSpec((r"genre", r"category", r"(liquor|drink|product)?type")),
    "stock": FieldSpec((r"instock", r"stock|available|availability")),
}


@dataclass(frozen=True)
class PriceRow:
    line_number: int
    key: ProductKey
    name: str
    genre: Genre
    price_paise: int
    # None when the file says nothing about stock.
    in_stock: bool | None


@dataclass
class PriceList:
    rows: list[PriceRow] = field(default_factory=list)
    rejected_rows: list[RejectedRow] = field(default_factory=list)

    def reject_row(self, line_number: int, name: str, error: RowError) -> None:
        self.rejected_rows.append(
            RejectedRow(
                line_number=line_number,
                name=name[:MAX_NAME_LENGTH],
                reason=error.reason,
                detail=error.detail,
            )
        )


def parse_name_and_volume(name_cell: str, volume_cell: str) -> tuple[str, int]:
    # An export puts an apostrophe before a name that a spreadsheet would run as a formula.
    name = re.sub(r"^'(?=[=+\-@])", "", name_cell)
    if not name:
        raise RowError(RejectionReason.NAME_MISSING, "the name is empty")
    if len(name) > MAX_NAME_LENGTH or not any(character.isalnum() for character in name):
        raise RowError(
            RejectionReason.NAME_INVALID,
            f"the name needs a letter or digit, and at most {MAX_NAME_LENGTH} characters",
        )
    if TOTAL_PATTERN.fullmatch(name):
        raise RowError(RejectionReason.NAME_INVALID, "the row is a total, not a drink")
    name, name_volume = split_volume(name)
    volume_ml = parse_volume(volume_cell or name_volume)
    if name_volume and parse_volume(name_volume) != volume_ml:
        raise RowError(
            RejectionReason.VOLUME_INVALID,
            f"the name says {name_volume} and the volume column says {volume_cell}",
        )
    return format_name(name), volume_ml


def parse_price_row(table: Table, row: Row) -> PriceRow:
    table.check_row_width(row)
    name, volume_ml = parse_name_and_volume(
        table.get_cell(row, "name"), table.get_cell(row, "volume")
    )
    return PriceRow(
        line_number=row.line_number,
        key=compute_product_key(name, volume_ml),
        name=name,
        genre=detect_genre(table.get_cell(row, "genre")) or detect_genre(name) or Genre.OTHER,
        price_paise=parse_price(table.get_cell(row, "price")),
        in_stock=parse_flag(table.get_cell(row, "stock")),
    )


def add_product_rows(price_list: PriceList, rows: list[PriceRow]) -> None:
    """Accept the first of one product's `rows` if they all agree, and none otherwise."""
    if len({(row.price_paise, row.in_stock) for row in rows}) == 1:
        price_list.rows.append(rows[0])
        rejected_rows = rows[1:]
        error = RowError(RejectionReason.DUPLICATE, f"repeats line {rows[0].line_number}")
    else:
        rejected_rows = rows
        prices = ", ".join(
            f"{row.price_paise / 100:.2f} at line {row.line_number}"
            for row in rows[:MAX_LISTED_CONFLICT_COUNT]
        )
        error = RowError(RejectionReason.CONFLICT, f"rows differ in price or stock: {prices}")
    for row in rejected_rows:
        price_list.reject_row(row.line_number, row.name, error)


def read_price_table(content: bytes, chosen_titles: Mapping[str, str | None]) -> Table:
    return read_table(content, PRICE_FIELDS, chosen_titles)


def parse_price_list(table: Table) -> PriceList:
    table.check_resolved()
    price_list = PriceList()
    rows_by_key: dict[ProductKey, list[PriceRow]] = defaultdict(list)
    for row in table.rows:
        try:
            price_row = parse_price_row(table, row)
        except RowError as error:
            price_list.reject_row(row.line_number, table.get_cell(row, "name"), error)
        else:
            rows_by_key[price_row.key].append(price_row)
    for product_rows in rows_by_key.values():
        add_product_rows(price_list, product_rows)
    price_list.rejected_rows.sort(key=lambda row: row.line_number)
    return price_list
