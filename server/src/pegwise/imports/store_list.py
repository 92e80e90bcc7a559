"""The parser of store lists. A store's coordinates decide its area."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from shapely import Point
from shapely.geometry import shape

from pegwise.areas.models import Area, RetailerType
from pegwise.imports.casing import format_address, format_name
from pegwise.imports.errors import RejectedRow, RejectionReason, RowError
from pegwise.imports.sheets import Row
from pegwise.imports.tables import FieldSpec, Table, read_table
from pegwise.imports.values import parse_flag

STATE_RETAILERS = {"Tamil Nadu": "TASMAC"}
MAX_CELL_LENGTHS = {"number": 40, "name": 80, "locality": 40, "address": 300}
STORE_FIELDS = {
    "number": FieldSpec((r"(shop|store)(no|number|id)", r"licen[cs]e(no|number)?"), required=True),
    "latitude": FieldSpec((r"lat|latitude",), required=True),
    "longitude": FieldSpec((r"lng|lon|long|longitude",), required=True),
    "address": FieldSpec((r"(shop|store)?address",), required=True),
    "name": FieldSpec((r"(shop|store)?name",)),
    "locality": FieldSpec((r"locality|neighbou?rhood", r"taluka?")),
    "area": FieldSpec((r"area", r"district", r"city")),
    "closed": FieldSpec((r"(is)?closed",)),
}


@dataclass(frozen=True)
class StoreRow:
    line_number: int
    area_id: str
    licence_number: str
    name: str
    is_name_generated: bool
    address: str
    lat: float
    lng: float


def create_store_error(detail: str) -> RowError:
    return RowError(RejectionReason.STORE_INVALID, detail)


class AreaLocator:
    """Builds each boundary once, for the many points of one file."""

    def __init__(self, areas: Sequence[Area]) -> None:
        self.shapes = [(area, shape(area.boundary)) for area in areas]
        self.area_names = {area.name.casefold() for area in areas}

    def locate_store(self, lat: float, lng: float, stated_area: str) -> Area:
        point = Point(lng, lat)
        areas = [area for area, boundary in self.shapes if boundary.intersects(point)]
        if not areas:
            raise create_store_error(f"{lat}, {lng} is outside every area")
        if stated_area.casefold() not in self.area_names:
            return areas[0]
        for area in areas:
            if area.name.casefold() == stated_area.casefold():
                return area
        raise create_store_error(f"{lat}, {lng} is in {areas[0].name}, not in {stated_area}")


def parse_coordinates(lat_cell: str, lng_cell: str) -> tuple[float, float]:
    try:
        return float(lat_cell), float(lng_cell)
    except ValueError as error:
        raise create_store_error(
            f"coordinates {lat_cell[:20]!r}, {lng_cell[:20]!r} are not decimal degrees"
        ) from error


def generate_store_name(area: Area, number: str, locality: str) -> str:
    """Return a name such as "TASMAC 729, Mambalam", which is unique within the area."""
    is_state_run = area.retailer_type == RetailerType.STATE
    retailer = STATE_RETAILERS.get(area.state, "Shop") if is_state_run else "Shop"
    return f"{retailer} {number}, {locality or area.name}"


def parse_store_row(table: Table, row: Row, locator: AreaLocator) -> StoreRow:
    table.check_row_width(row)
    cells = {field: table.get_cell(row, field) for field in STORE_FIELDS}
    if parse_flag(cells["closed"]):
        raise create_store_error("the shop is marked closed")
    for field, max_length in MAX_CELL_LENGTHS.items():
        if len(cells[field]) > max_length:
            raise create_store_error(f"the {field} is longer than {max_length} characters")
    if not cells["number"]:
        raise create_store_error("the shop or licence number is empty")
    lat, lng = parse_coordinates(cells["latitude"], cells["longitude"])
    area = locator.locate_store(lat, lng, cells["area"])
    locality = format_name(cells["locality"])
    return StoreRow(
        line_number=row.line_number,
        area_id=area.id,
        licence_number=cells["number"],
        name=format_name(cells["name"]) or generate_store_name(area, cells["number"], locality),
        is_name_generated=not cells["name"],
        address=format_address(cells["address"] or f"{locality}, {area.name}"),
        lat=lat,
        lng=lng,
    )


def parse_store_list(
    content: bytes, areas: Sequence[Area]
) -> tuple[list[StoreRow], list[RejectedRow]]:
    table = read_table(content, STORE_FIELDS, {})
    table.check_resolved()
    locator = AreaLocator(areas)
    errors: list[tuple[int, str, RowError]] = []
    rows_by_key: dict[tuple[str, str], list[StoreRow]] = defaultdict(list)
    for row in table.rows:
        try:
            store_row = parse_store_row(table, row, locator)
        except RowError as error:
            errors.append((row.line_number, table.get_cell(row, "number"), error))
        else:
            rows_by_key[store_row.area_id, store_row.licence_number].append(store_row)
    for rows in rows_by_key.values():
        if len(rows) > 1:
            conflict = RowError(RejectionReason.CONFLICT, f"{len(rows)} rows have this number")
            errors += [(row.line_number, row.licence_number, conflict) for row in rows]
    rejected_rows = [
        RejectedRow(line_number=line_number, name=number, reason=error.reason, detail=error.detail)
        for line_number, number, error in sorted(errors, key=lambda entry: entry[0])
    ]
    return [rows[0] for rows in rows_by_key.values() if len(rows) == 1], rejected_rows
