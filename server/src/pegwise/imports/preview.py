"""What a price list would change in one store."""

from collections.abc import Sequence

from pegwise.imports.price_list import PriceList, PriceRow, parse_price_list, read_price_table
from pegwise.imports.schemas import (
    PriceListChanges,
    PriceListColumn,
    PriceListField,
    PriceListFieldMapping,
    PriceListPreview,
    PriceListPreviewRow,
)
from pegwise.imports.tables import MAX_TITLE_LENGTH, Table
from pegwise.products.keys import compute_product_key
from pegwise.stock.schemas import StockEntry
from pegwise.stock.service import is_large_price_change

MAX_PREVIEW_ROW_COUNT = 300


def create_preview_row(row: PriceRow, entry: StockEntry | None) -> PriceListPreviewRow:
    default_in_stock = entry.in_stock if entry else True
    return PriceListPreviewRow(
        line_number=row.line_number,
        name=entry.name if entry else row.name,
        genre=entry.genre if entry else row.genre,
        volume_ml=row.key.volume_ml,
        price_paise=row.price_paise,
        in_stock=default_in_stock if row.in_stock is None else row.in_stock,
        previous_price_paise=entry.price_paise if entry else None,
        previous_in_stock=entry.in_stock if entry else None,
        is_large_change=bool(entry and is_large_price_change(entry.price_paise, row.price_paise)),
    )


def compute_changes(price_list: PriceList, entries: Sequence[StockEntry]) -> PriceListChanges:
    entries_by_key = {compute_product_key(entry.name, entry.volume_ml): entry for entry in entries}
    new_rows, changed_rows, unchanged_rows = [], [], []
    for price_row in price_list.rows:
        row = create_preview_row(price_row, entries_by_key.get(price_row.key))
        if row.previous_price_paise is None:
            new_rows.append(row)
        elif (row.price_paise, row.in_stock) == (row.previous_price_paise, row.previous_in_stock):
            unchanged_rows.append(row)
        else:
            changed_rows.append(row)
    changed_rows.sort(key=lambda row: not row.is_large_change)
    return PriceListChanges(
        new_count=len(new_rows),
        changed_count=len(changed_rows),
        unchanged_count=len(unchanged_rows),
        rejected_count=len(price_list.rejected_rows),
        large_change_count=sum(row.is_large_change for row in changed_rows),
        new_rows=new_rows[:MAX_PREVIEW_ROW_COUNT],
        changed_rows=changed_rows[:MAX_PREVIEW_ROW_COUNT],
        unchanged_rows=unchanged_rows[:MAX_PREVIEW_ROW_COUNT],
        rejected_rows=price_list.rejected_rows[:MAX_PREVIEW_ROW_COUNT],
    )


def list_columns(table: Table) -> list[PriceListColumn]:
    samples = dict(enumerate(table.rows[0].cells)) if table.rows else {}
    return [
        PriceListColumn(title=title, sample=samples.get(index, "")[:MAX_TITLE_LENGTH])
        for index, title in enumerate(table.titles)
        if title
    ]


def create_field_mapping(table: Table, field: PriceListField) -> PriceListFieldMapping:
    titles = table.get_candidate_titles(field)
    return PriceListFieldMapping(
        field=field,
        title=titles[0] if len(titles) == 1 else None,
        needs_choice=field in table.unresolved_fields,
        suggested_titles=titles,
    )


def create_preview(
    content: bytes,
    chosen_titles: dict[str, str | None],
    entries: Sequence[StockEntry],
    catalogue_version: int,
) -> PriceListPreview:
    table = read_price_table(content, chosen_titles)
    changes = None if table.unresolved_fields else compute_changes(parse_price_list(table), entries)
    return PriceListPreview(
        columns=list_columns(table),
        mappings=[create_field_mapping(table, field) for field in PriceListField],
        changes=changes,
        catalogue_version=catalogue_version,
    )
