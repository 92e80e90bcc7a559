"""The import commands. Each is one transaction, so an interruption changes nothing."""

import json
import sys
from collections.abc import Sequence
from dataclasses import replace
from pathlib import Path
from typing import Annotated

import typer
from pydantic import TypeAdapter
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.areas.service import load_area, load_areas_with_boundaries
from pegwise.core.clock import get_system_time
from pegwise.core.command_line import run_in_transaction, vacuum_tables
from pegwise.core.errors import InvalidRequestError, NotFoundError
from pegwise.imports.boundaries import apply_boundaries
from pegwise.imports.errors import ImportColumnUnresolvedError, RejectedRow
from pegwise.imports.price_import import ImportCounts, apply_price_list
from pegwise.imports.price_list import PriceRow, parse_price_list, read_price_table
from pegwise.imports.store_import import apply_store_list, create_daily_hours
from pegwise.imports.store_list import parse_store_list
from pegwise.stores.locks import lock_catalogue, lock_catalogues
from pegwise.stores.models import Store, StoredHours
from pegwise.stores.schedule import TimeOfDay
from pegwise.stores.service import resolve_store

commands = typer.Typer()

InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False, metavar="FILE")]
ColumnTitle = Annotated[str | None, typer.Option(metavar="TITLE", help="The column to use.")]


def report_rejected_rows(rejected_rows: Sequence[RejectedRow], accepted_count: int) -> None:
    for row in rejected_rows:
        typer.echo(f"line {row.line_number}: {row.name!r}: {row.detail}", err=True)
    typer.echo(f"Rows: {accepted_count} accepted, {len(rejected_rows)} rejected.", err=True)
    if accepted_count == 0:
        raise InvalidRequestError("The file has no usable row.")


@commands.command("import-boundaries")
def import_boundaries(file: InputFile) -> None:
    """Replace each area's outline with the GeoJSON feature that has its name."""
    content = file.read_bytes()
    counts, unknown_names = run_in_transaction(lambda session: apply_boundaries(session, content))
    for name in unknown_names:
        typer.echo(f"feature {name!r}: no area has this name", err=True)
    if counts == ImportCounts():
        raise InvalidRequestError("No feature has the name of an area.")
    typer.echo(f"Boundaries: {counts.changed_count} changed, {counts.unchanged_count} unchanged.")


def parse_hours(hours: str) -> list[StoredHours]:
    try:
        opens, closes = TypeAdapter(list[TimeOfDay]).validate_python(hours.split("-"))
    except ValueError as error:
        raise typer.BadParameter(f"--hours {hours!r} is not like 12:00-22:00.") from error
    return create_daily_hours(opens, closes)


@commands.command("import-stores")
def import_stores(
    file: InputFile,
    hours: Annotated[
        str | None,
        typer.Option(help="Daily hours of each listed store. Default for new stores: 12:00-22:00."),
    ] = None,
    affiliated: Annotated[
        bool, typer.Option("--affiliated", help="Each listed store takes wallet payments.")
    ] = False,
) -> None:
    """Add and update stores from a CSV or XLSX file."""
    content = file.read_bytes()
    weekly_hours = parse_hours(hours) if hours else None

    async def write_stores(session: AsyncSession) -> ImportCounts:
        rows, rejected_rows = parse_store_list(content, await load_areas_with_boundaries(session))
        report_rejected_rows(rejected_rows, len(rows))
        return await apply_store_list(session, rows, hours=weekly_hours, affiliated=affiliated)

    typer.echo(f"Stores: {run_in_transaction(write_stores)}.")


async def lock_target_stores(
    session: AsyncSession, store: str | None, area_names: Sequence[str]
) -> Sequence[Store]:
    if store:
        return [await lock_catalogue(session, (await resolve_store(session, store)).id)]
    area_ids = [(await load_area(session, name.lower())).id for name in area_names]
    stores = await lock_catalogues(session, Store.area_id.in_(area_ids))
    if not stores:
        raise NotFoundError(f"No store is in {area_ids}; run import-stores first.")
    return stores


def read_price_rows(file: Path, chosen_titles: dict[str, str | None]) -> list[PriceRow]:
    try:
        price_list = parse_price_list(read_price_table(file.read_bytes(), chosen_titles))
    except ImportColumnUnresolvedError as error:
        option = f"--{error.extensions['reason']}-column"
        raise InvalidRequestError(f"{error.detail} Choose one with {option}.") from error
    report_rejected_rows(price_list.rejected_rows, len(price_list.rows))
    return price_list.rows


def print_price_rows(rows: Sequence[PriceRow]) -> None:
    for row in rows:
        record = {
            "name": row.name,
            "genre": row.genre,
            "volumeMl": row.key.volume_ml,
            "pricePaise": row.price_paise,
        }
        typer.echo(json.dumps(record))


async def write_prices(
    session: AsyncSession,
    rows: Sequence[PriceRow],
    store: str | None,
    area_names: Sequence[str],
    in_stock: bool,
) -> ImportCounts:
    if in_stock:
        rows = [replace(row, in_stock=row.in_stock is not False) for row in rows]
    elif area_names:
        rows = [replace(row, in_stock=None) for row in rows]
    stores = await lock_target_stores(session, store, area_names)
    label = f"Writing to {len(stores)} stores"
    with typer.progressbar(stores, label=label, show_pos=True, file=sys.stderr) as progress:
        counts = await apply_price_list(
            session, progress, rows, get_system_time(), claims_stock=in_stock or not area_names
        )
    # Searches would otherwise be planned for the old table size until autovacuum runs.
    await session.execute(text("ANALYZE stores, products, stock_items"))
    return counts


@commands.command("import-prices")
def import_prices(
    file: InputFile,
    store: Annotated[str | None, typer.Option(help="One store: its id, number or name.")] = None,
    area: Annotated[
        list[str] | None, typer.Option(help="Write to every store of this area. Repeatable.")
    ] = None,
    in_stock: Annotated[
        bool, typer.Option("--in-stock", help="Mark the listed drinks as in stock.")
    ] = False,
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Print the accepted rows as JSON lines.")
    ] = False,
    name_column: ColumnTitle = None,
    volume_column: ColumnTitle = None,
    price_column: ColumnTitle = None,
    genre_column: ColumnTitle = None,
    stock_column: ColumnTitle = None,
) -> None:
    """Set prices from a CSV or XLSX file, for one store or for whole areas."""
    if not dry_run and bool(store) == bool(area):
        raise typer.BadParameter("Give either --store or --area.")
    chosen_titles = {
        "name": name_column,
        "volume": volume_column,
        "price": price_column,
        "genre": genre_column,
        "stock": stock_column,
    }
    rows = read_price_rows(file, chosen_titles)
    if dry_run:
        print_price_rows(rows)
        return
    counts = run_in_transaction(
        lambda session: write_prices(session, rows, store, area or [], in_stock)
    )
    if counts.new_count or counts.changed_count:
        # Searches read one covering index, which is fast only on a vacuumed table.
        vacuum_tables("products", "stock_items")
    typer.echo(f"Stock items: {counts}.")
