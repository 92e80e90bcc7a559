"""Finding the header row of a sheet and the column of each field."""

import re
from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cached_property

from pegwise.catalogue.search_text import normalize_search_text
from pegwise.imports.errors import (
    ImportColumnUnresolvedError,
    ImportHeaderMissingError,
    ImportSheetAmbiguousError,
    RejectionReason,
    RowError,
)
from pegwise.imports.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    Row,
    Sheet,
    check_row_count,
    read_sheets,
)

MAX_TITLE_LENGTH = 100


@dataclass(frozen=True)
class FieldSpec:
    """`patterns` match a whole title, normalized and without spaces. An earlier pattern wins."""

    patterns: tuple[str, ...]
    required: bool = False


@dataclass
class Table:
    titles: list[str]
    rows: list[Row]
    # The indexes of the columns that match each field.
    candidates: dict[str, list[int]]
    # The fields with several matching columns, and the required fields with none.
    unresolved_fields: list[str]

    @cached_property
    def column_count(self) -> int:
        """The header's width, or the usual width of a row if rows end with empty cells."""
        widths = Counter(len(row.cells) for row in self.rows).most_common(1)
        return max([len(self.titles), *(width for width, _ in widths)])

    def get_candidate_titles(self, field: str) -> list[str]:
        return [self.titles[index] for index in self.candidates[field]]

    def get_cell(self, row: Row, field: str) -> str:
        indexes = self.candidates[field]
        return row.cells[indexes[0]] if indexes and indexes[0] < len(row.cells) else ""

    def check_row_width(self, row: Row) -> None:
        if len(row.cells) > self.column_count or any(row.cells[len(self.titles) :]):
            raise RowError(
                RejectionReason.EXTRA_CELLS,
                "the row has more cells than the header; quote values that contain a comma",
            )

    def check_resolved(self) -> None:
        for field in self.unresolved_fields:
            if titles := self.get_candidate_titles(field):
                cause = f"Several columns could be the {field}: {titles}."
            else:
                cause = f"No {field} column is among {list(filter(None, self.titles))}."
            raise ImportColumnUnresolvedError(cause, reason=field)


def get_titles(row: Row) -> list[str]:
    """Return the cells of a header row, with a number after each repeated title."""
    counts: Counter[str] = Counter()
    titles = []
    for cell in row.cells:
        title = cell[:MAX_TITLE_LENGTH]
        counts[title] += 1
        titles.append(f"{title} ({counts[title]})" if title and counts[title] > 1 else title)
    return titles


def normalize_title(title: str) -> str:
    return normalize_search_text(title[:MAX_TITLE_LENGTH]).replace(" ", "")


def match_columns(row: Row, spec: FieldSpec, chosen_title: str | None) -> list[int]:
    if chosen_title:
        return [
            index
            for index, title in enumerate(get_titles(row))
            if title.casefold() == chosen_title.casefold()
        ]
    titles = [normalize_title(cell) if cell else "" for cell in row.cells]
    for pattern in spec.patterns:
        if indexes := [index for index, title in enumerate(titles) if re.fullmatch(pattern, title)]:
            return indexes
    return []


def find_table(
    sheet: Sheet, specs: Mapping[str, FieldSpec], chosen_titles: Mapping[str, str | None]
) -> Table | None:
    """Take as the header the first row that names the most fields, required fields first."""

    def score_header(row: Row) -> tuple[int, int]:
        if sum(map(bool, row.cells)) < 2:
            return 0, 0
        matched_specs = [
            spec
            for field, spec in specs.items()
            if match_columns(row, spec, None) or match_columns(row, spec, chosen_titles.get(field))
        ]
        return sum(spec.required for spec in matched_specs), len(matched_specs)

    header = max(sheet[:HEADER_SEARCH_ROW_COUNT], key=score_header, default=None)
    if header is None or score_header(header)[0] == 0:
        return None
    candidates = {
        field: match_columns(header, spec, chosen_titles.get(field))
        for field, spec in specs.items()
    }
    unresolved_fields = [
        field
        for field, indexes in candidates.items()
        if len(indexes) > 1 or (not indexes and (specs[field].required or chosen_titles.get(field)))
    ]
    # A printed list repeats its header on each page.
    rows = [
        row for row in sheet if row.line_number > header.line_number and row.cells != header.cells
    ]
    return Table(get_titles(header), rows, candidates, unresolved_fields)


def read_table(
    content: bytes, specs: Mapping[str, FieldSpec], chosen_titles: Mapping[str, str | None]
) -> Table:
    tables = [
        table
        for sheet in read_sheets(content)
        if (table := find_table(sheet, specs, chosen_titles))
    ]
    if not tables:
        required_fields = [field for field, spec in specs.items() if spec.required]
        raise ImportHeaderMissingError(f"No header row names the columns {required_fields}.")
    if len(tables) > 1:
        raise ImportSheetAmbiguousError(f"{len(tables)} sheets hold a list; keep one in the file.")
    check_row_count(len(tables[0].rows))
    return tables[0]
