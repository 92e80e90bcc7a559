"""A store's price list as a file. Parsing runs in a thread, before any row lock is taken."""

import asyncio
from typing import Annotated

from fastapi import APIRouter, File, Response

from pegwise.audit.service import record_audit_entry
from pegwise.auth.dependencies import StoreIdPath, StoreOperator
from pegwise.core.unit_of_work import Unit
from pegwise.imports.export import write_price_list
from pegwise.imports.preview import create_preview
from pegwise.imports.price_import import apply_price_list
from pegwise.imports.price_list import parse_price_list, read_price_table
from pegwise.imports.schemas import (
    ConfirmedPriceListUpload,
    PriceListCounts,
    PriceListPreview,
    PriceListUpload,
)
from pegwise.imports.sheets import MAX_FILE_BYTES
from pegwise.stock.errors import StockVersionStaleError
from pegwise.stock.queries import load_stock_entries
from pegwise.stores.locks import lock_catalogue
from pegwise.stores.service import load_store

router = APIRouter(prefix="/stores/{storeId}/price-list", tags=["stock"])


class PriceListResponse(Response):
    media_type = "text/csv"


async def read_upload(upload: PriceListUpload) -> bytes:
    # One byte past the limit is enough for the parser to refuse the file.
    return await upload.file.read(MAX_FILE_BYTES + 1)


@router.get("", response_class=PriceListResponse)
async def export_price_list(unit: Unit, _: StoreOperator, store_id: StoreIdPath) -> Response:
    """Download the store's whole list as CSV, ready to edit and import."""
    await load_store(unit.session, store_id)
    return PriceListResponse(
        write_price_list(await load_stock_entries(unit.session, store_id)),
        headers={"Content-Disposition": 'attachment; filename="price-list.csv"'},
    )


@router.post("/preview")
async def preview_price_list(
    unit: Unit, _: StoreOperator, store_id: StoreIdPath, upload: Annotated[PriceListUpload, File()]
) -> PriceListPreview:
    """Show what the file would change, or which columns to choose first. Saves nothing."""
    store = await load_store(unit.session, store_id)
    entries = await load_stock_entries(unit.session, store_id)
    content = await read_upload(upload)
    return await asyncio.to_thread(
        create_preview, content, upload.chosen_titles, entries, store.catalogue_version
    )


@router.post("")
async def import_price_list(
    unit: Unit,
    operator: StoreOperator,
    store_id: StoreIdPath,
    upload: Annotated[ConfirmedPriceListUpload, File()],
) -> PriceListCounts:
    """Apply a previewed file; `stock_version_stale` if the stock changed since the preview."""
    table = await asyncio.to_thread(
        read_price_table, await read_upload(upload), upload.chosen_titles
    )
    price_list = await asyncio.to_thread(parse_price_list, table)
    store = await lock_catalogue(unit.session, store_id)
    if upload.catalogue_version != store.catalogue_version:
        raise StockVersionStaleError(
            f"catalogueVersion is {upload.catalogue_version} and the current version is "
            f"{store.catalogue_version}; request a new preview."
        )
    counts = await apply_price_list(
        unit.session, [store], price_list.rows, unit.now, claims_stock=True
    )
    rejected_count = len(price_list.rejected_rows)
    summary = f"Imported a price list at {store.name}: {counts}, {rejected_count} rejected."
    record_audit_entry(unit, operator.id, "stock.import", store_id, summary)
    return PriceListCounts(**vars(counts), rejected_count=rejected_count)
