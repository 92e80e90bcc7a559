"""A store's list as a CSV file that the import reads back unchanged."""

import csv
import io
from collections.abc import Sequence
from decimal import Decimal

from pegwise.core.spreadsheets import escape_cell
from pegwise.stock.schemas import StockEntry


def write_price_list(entries: Sequence[StockEntry]) -> bytes:
    output = io.StringIO()
    # Quoted, so that a spreadsheet that splits on ";" finds no formula inside a name.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(["Name", "Genre", "Volume (ml)", "Price (Rs)", "In stock"])
    writer.writerows(
        [
            escape_cell(entry.name),
            entry.genre,
            entry.volume_ml,
            Decimal(entry.price_paise) / 100,
            "yes" if entry.in_stock else "no",
        ]
        for entry in entries
    )
    # Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
    return output.getvalue().encode("utf-8-sig")
