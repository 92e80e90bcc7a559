"""The rows of a CSV or XLSX file as text, within the size limits."""

import csv
import io
import re
import unicodedata
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from typing import NamedTuple
from zipfile import ZipFile

import charset_normalizer
import openpyxl

from pegwise.core.errors import ProblemError
from pegwise.imports.errors import (
    ImportFileTooLargeError,
    ImportFileUnreadableError,
    ImportTooManyRowsError,
)

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_EXPANDED_BYTES = 25 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 64
# The header is one of this many first non-empty rows.
HEADER_SEARCH_ROW_COUNT = 30
EXCEL_ROW_COUNT = 1_048_576
ZIP_SIGNATURE = b"PK\x03\x04"
CELL_VALUE_PATTERN = re.compile(rb"<v>[^<]|<is>")
DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


class Row(NamedTuple):
    line_number: int
    cells: list[str]


Sheet = list[Row]


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ImportTooManyRowsError(f"The file has more than {MAX_ROW_COUNT} rows.")


def format_cell(value: object) -> str:
    if isinstance(value, float):
        # 12 significant digits drop the rounding error of a formula's result.
        return f"{value:.12g}"
    text = " ".join(unicodedata.normalize("NFKC", str(value)).split())
    # Pasted text brings zero-width and control characters.
    return text if text.isprintable() else "".join(filter(str.isprintable, text)).strip()


def collect_rows(records: Iterable[tuple[int, Sequence[object]]]) -> Iterator[Row]:
    for line_number, values in records:
        if not any(values):
            continue
        cells = ["" if value is None else format_cell(value) for value in values[:MAX_COLUMN_COUNT]]
        if any(cells):
            yield Row(line_number, cells)


def limit_rows(rows: Iterable[Row], previous_row_count: int = 0) -> Sheet:
    sheet: Sheet = []
    for row in rows:
        sheet.append(row)
        check_row_count(previous_row_count + len(sheet) - HEADER_SEARCH_ROW_COUNT)
    return sheet


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Return how many of the first rows share one width above 1, and that width."""
    records = csv.reader(io.StringIO(text[:20_000], newline=""), delimiter=delimiter)
    width_counts = Counter(len(record) for record in records if len(record) > 1)
    return max(((count, width) for width, count in width_counts.items()), default=(0, 0))


def read_csv_records(text: str) -> Iterator[tuple[int, list[str]]]:
    # csv.Sniffer fails on a title above the header and on "1,040" in a semicolon file.
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(text, candidate))
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    line_number = 1
    try:
        for record in reader:
            yield line_number, record
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise ImportFileUnreadableError(
            f"The row at line {line_number} is not valid CSV ({error}); check its quotes."
        ) from error


def read_csv(content: bytes) -> Sheet:
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if match is None or "\x00" in str(match):
        raise ImportFileUnreadableError("The file is neither CSV text nor an XLSX workbook.")
    return limit_rows(collect_rows(read_csv_records(str(match))))


def count_filled_rows(archive: ZipFile) -> int:
    """Scan the sheets' XML for rows with a value, which is far faster than parsing them."""
    return sum(
        bool(CELL_VALUE_PATTERN.search(row_xml))
        for member in archive.infolist()
        if member.filename.startswith("xl/worksheets/")
        for row_xml in archive.read(member).split(b"</row>")
    )


def declares_entities(archive: ZipFile) -> bool:
    """XML entities expand without bound, and no spreadsheet program writes any."""
    # Removing NUL bytes makes the search cover UTF-16 as well.
    return any(
        b"<!ENTITY" in archive.read(member).replace(b"\0", b"") for member in archive.infolist()
    )


def read_workbook(content: bytes) -> list[Sheet]:
    with ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_EXPANDED_BYTES:
            raise ImportFileTooLargeError(f"The workbook expands past {MAX_EXPANDED_BYTES} bytes.")
        if declares_entities(archive):
            raise ImportFileTooLargeError("The workbook declares XML entities, which expand.")
        check_row_count(count_filled_rows(archive) - HEADER_SEARCH_ROW_COUNT)
    sheets: list[Sheet] = []
    with closing(
        openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    ) as workbook:
        for worksheet in workbook.worksheets:
            if worksheet.sheet_state == "visible":
                # Explicit bounds, because some programs write a wrong dimension into the sheet.
                records = worksheet.iter_rows(
                    max_row=EXCEL_ROW_COUNT, max_col=MAX_COLUMN_COUNT, values_only=True
                )
                rows = collect_rows(enumerate(records, start=1))
                sheets.append(limit_rows(rows, sum(map(len, sheets))))
    return sheets


def read_sheets(content: bytes) -> list[Sheet]:
    """Return the non-empty rows of each visible sheet. A CSV file is one sheet."""
    if len(content) > MAX_FILE_BYTES:
        raise ImportFileTooLargeError(f"The file is larger than {MAX_FILE_BYTES} bytes.")
    if not content.startswith(ZIP_SIGNATURE):
        return [read_csv(content)]
    try:
        return read_workbook(content)
    except ProblemError:
        raise
    except Exception as error:
        # openpyxl has no error type of its own: a damaged workbook raises almost any.
        raise ImportFileUnreadableError("The file is not a readable XLSX workbook.") from error
