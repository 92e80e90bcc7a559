"""A store as customers see it in every list."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, cast, func, or_, select

from pegwise.areas.models import Closure
from pegwise.core.clock import INDIA_TIME_ZONE
from pegwise.core.schemas import ApiModel
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.stores.distance import DISTANCE_METERS, Point, get_point_parameters
from pegwise.stores.models import Store
from pegwise.stores.schedule import Interval, compute_open_intervals

# How long an offline phone can tell whether a store is open.
SCHEDULE_HORIZON = timedelta(days=4)


class OpenInterval(ApiModel):
    opens_at: datetime
    closes_at: datetime


class StoreSummary(ApiModel):
    id: UUID
    area_id: str
    name: str
    address: str
    lat: float
    lng: float
    affiliated: bool
    distance_meters: int | None
    # Sorted, with closures removed, from now until SCHEDULE_HORIZON.
    open_intervals: list[OpenInterval]
    stock_confirmed_at: datetime | None


HOURS_JSON = cast(Store.hours, Text).label("hours_json")
CLOSURES_JSON = (
    select(cast(func.json_agg(func.json_build_array(Closure.starts_at, Closure.ends_at)), Text))
    .where(
        or_(Closure.store_id == Store.id, Closure.area_id == Store.area_id),
        Closure.ends_at > bindparam("now"),
    )
    .scalar_subquery()
    .label("closures_json")
)
# The input of `build_store_document`. A statement with them needs `get_summary_parameters`.
SUMMARY_COLUMNS = (
    Store.id,
    Store.area_id,
    Store.name,
    Store.address,
    Store.lat,
    Store.lng,
    Store.affiliated,
    Store.stock_confirmed_at,
    DISTANCE_METERS,
    HOURS_JSON,
    CLOSURES_JSON,
)
SUMMARIES_STATEMENT = select(*SUMMARY_COLUMNS).where(
    Store.id == any_(bindparam("store_ids", type_=ARRAY(Uuid)))
)


def get_summary_parameters(unit: UnitOfWork, point: Point | None) -> dict[str, object]:
    return {"now": unit.now, **get_point_parameters(point)}


def get_schedule_start(now: datetime) -> datetime:
    return now.replace(second=0, microsecond=0).astimezone(INDIA_TIME_ZONE)


@lru_cache(maxsize=2048)
def list_open_intervals(
    hours_json: str, closures_json: str | None, start: datetime
) -> list[dict[str, str]]:
    """Return OpenInterval documents. Memoized, because stores share hours and closures."""
    closures = [
        Interval(datetime.fromisoformat(starts_at), datetime.fromisoformat(ends_at))
        for starts_at, ends_at in orjson.loads(closures_json or "[]")
    ]
    window = Interval(start, start + SCHEDULE_HORIZON)
    return [
        {"opensAt": interval.start.isoformat(), "closesAt": interval.end.isoformat()}
        for interval in compute_open_intervals(orjson.loads(hours_json), closures, window)
    ]


def build_store_document(row: Sequence[Any], schedule_start: datetime) -> dict[str, Any]:
    """Return the JSON form of StoreSummary for a row that begins with SUMMARY_COLUMNS."""
    store_id, area_id, name, address, lat, lng, affiliated, confirmed_at, distance = row[:9]
    hours_json, closures_json = row[9:11]
    return {
        "id": str(store_id),
        "areaId": area_id,
        "name": name,
        "address": address,
        "lat": lat,
        "lng": lng,
        "affiliated": affiliated,
        "distanceMeters": distance,
        "openIntervals": list_open_intervals(hours_json, closures_json, schedule_start),
        "stockConfirmedAt": confirmed_at,
    }


async def load_store_summaries(
    unit: UnitOfWork, store_ids: Collection[UUID], point: Point | None
) -> dict[UUID, StoreSummary]:
    """Return the summary of each existing store in `store_ids`, with its distance from `point`."""
    parameters = {"store_ids": list(store_ids), **get_summary_parameters(unit, point)}
    rows = await unit.session.execute(SUMMARIES_STATEMENT, parameters)
    start = get_schedule_start(unit.now)
    return {row.id: StoreSummary.model_validate(build_store_document(row, start)) for row in rows}
