"""The stores of an area, as a list and as map pins."""

from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, and_, any_, bindparam, func, select

from pegwise.areas.models import Area, Closure
from pegwise.auth.sessions import AuthenticatedUser
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.stores.browsing import AREA_RULES_STATEMENT, check_area_rules
from pegwise.stores.distance import DISTANCE_METERS
from pegwise.stores.models import Store
from pegwise.stores.schemas import StoreListParameters
from pegwise.stores.summary import (
    CLOSURES_JSON,
    HOURS_JSON,
    SUMMARY_COLUMNS,
    build_store_document,
    get_schedule_start,
    get_summary_parameters,
    list_open_intervals,
)

IN_AREA = Store.area_id == bindparam("area_id")

SCHEDULES = select(Store.id, HOURS_JSON, CLOSURES_JSON).where(IN_AREA).subquery()
SCHEDULES_STATEMENT = select(
    SCHEDULES.c.hours_json, SCHEDULES.c.closures_json, func.array_agg(SCHEDULES.c.id)
).group_by(SCHEDULES.c.hours_json, SCHEDULES.c.closures_json)
PINS_STATEMENT = select(Store.id, Store.lat, Store.lng, Store.affiliated).where(IN_AREA)
RULES_AND_CLOSURES_STATEMENT = (
    AREA_RULES_STATEMENT.add_columns(Closure.id, Closure.starts_at, Closure.ends_at, Closure.reason)
    .outerjoin(Closure, and_(Closure.area_id == Area.id, Closure.ends_at > bindparam("now")))
    .order_by(Closure.starts_at)
)


@cache
def build_page_statement(
    *, by_distance: bool, open_now: bool, affiliated: bool
) -> Select[*tuple[Any, ...]]:
    conditions = [IN_AREA]
    if affiliated:
        conditions.append(Store.affiliated.is_(True))
    if open_now:
        conditions.append(Store.id == any_(bindparam("open_store_ids", type_=ARRAY(Uuid))))
    sort_key = (DISTANCE_METERS if by_distance else func.lower(Store.name)).label("sort_key")
    # Only ids are sorted; the other columns are computed for the rows of the page alone.
    page = (
        select(Store.id, sort_key)
        .where(*conditions)
        .order_by(sort_key, Store.id)
        .offset(bindparam("offset"))
        .limit(bindparam("limit"))
        .subquery()
    )
    total = select(func.count()).select_from(Store).where(*conditions).correlate(None)
    return (
        select(*SUMMARY_COLUMNS, total.scalar_subquery().label("total"))
        .join(page, page.c.id == Store.id)
        .order_by(page.c.sort_key, page.c.id)
    )


async def find_open_store_ids(unit: UnitOfWork, area_id: str) -> list[UUID]:
    rows = await unit.fetch_rows(SCHEDULES_STATEMENT, {"area_id": area_id, "now": unit.now})
    start = get_schedule_start(unit.now)
    open_store_ids = []
    for hours_json, closures_json, store_ids in rows:
        intervals = list_open_intervals(hours_json, closures_json, start)
        # Intervals are clipped to `start`, so an open store's first interval begins there.
        if intervals and datetime.fromisoformat(intervals[0]["opensAt"]) == start:
            open_store_ids += store_ids
    return open_store_ids


async def load_store_page(
    unit: UnitOfWork, user: AuthenticatedUser, query: StoreListParameters
) -> dict[str, Any]:
    """Return the JSON form of StorePage, if `user` may browse the area."""
    parameters = {
        "area_id": query.area_id,
        "offset": query.offset,
        "limit": query.limit,
        **get_summary_parameters(unit, query.point),
    }
    area_rows = await unit.fetch_rows(RULES_AND_CLOSURES_STATEMENT, parameters)
    check_area_rules(area_rows, user, query.area_id, unit.now)
    if query.open_now:
        parameters["open_store_ids"] = await find_open_store_ids(unit, query.area_id)
    statement = build_page_statement(
        by_distance=query.point is not None, open_now=query.open_now, affiliated=query.affiliated
    )
    rows = await unit.fetch_rows(statement, parameters)
    total = rows[0].total if rows else 0
    start = get_schedule_start(unit.now)
    return {
        "items": [build_store_document(row, start) for row in rows],
        "nextCursor": query.get_next_cursor(total),
        "total": total,
        "closures": [
            {"id": str(closure_id), "startsAt": starts_at, "endsAt": ends_at, "reason": reason}
            for *_, closure_id, starts_at, ends_at, reason in area_rows
            if closure_id
        ],
    }


async def load_store_pins(unit: UnitOfWork, area_id: str) -> list[dict[str, Any]]:
    rows = await unit.fetch_rows(PINS_STATEMENT, {"area_id": area_id})
    return [
        {"id": str(store_id), "lat": lat, "lng": lng, "affiliated": affiliated}
        for store_id, lat, lng, affiliated in rows
    ]
