"""A store as customers see it in every list."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import ARRAY, Row, Text, Uuid, any_, bindparam, cast, or_, select

from pegwise.areas.models import Closure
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


SUMMARY_COLUMNS = (
    Store.id,
    Store.area_id,
    Store.name,
    Store.address,
    Store.lat,
    Store.lng,
    Store.affiliated,
    Store.stock_confirmed_at,
    cast(Store.hours, Text).label("hours_json"),
    DISTANCE_METERS,
)

STORES_STATEMENT = select(*SUMMARY_COLUMNS).where(
    Store.id == any_(bindparam("store_ids", type_=ARRAY(Uuid)))
)
CLOSURES_STATEMENT = (
    select(Closure)
    .where(
        Closure.ends_at > bindparam("now"),
        or_(
            Closure.area_id == any_(bindparam("area_ids", type_=ARRAY(Text))),
            Closure.store_id == any_(bindparam("store_ids", type_=ARRAY(Uuid))),
        ),
    )
    .order_by(Closure.starts_at)
)


@lru_cache(maxsize=1024)
def list_open_intervals(
    hours_json: str, closures: tuple[Interval, ...], start: datetime
) -> list[OpenInterval]:
    """Memoized, because most stores of an area share their hours and closures."""
    window = Interval(start, start + SCHEDULE_HORIZON)
    intervals = compute_open_intervals(orjson.loads(hours_json), closures, window)
    return [OpenInterval(opens_at=start, closes_at=end) for start, end in intervals]


def summarize_store(
    row: Row[*tuple[Any, ...]], closures: Sequence[Closure], now: datetime
) -> StoreSummary:
    store_closures = tuple(
        Interval(closure.starts_at, closure.ends_at)
        for closure in closures
        if closure.store_id == row.id or closure.area_id == row.area_id
    )
    start = now.replace(second=0, microsecond=0)
    intervals = list_open_intervals(row.hours_json, store_closures, start)
    return StoreSummary(**row._mapping, open_intervals=intervals)


async def load_store_summaries(
    unit: UnitOfWork, store_ids: Collection[UUID], point: Point | None
) -> dict[UUID, StoreSummary]:
    """Return the summary of each existing store in `store_ids`, with its distance from `point`."""
    parameters = {"store_ids": list(store_ids), "now": unit.now, **get_point_parameters(point)}
    rows = (await unit.session.execute(STORES_STATEMENT, parameters)).all()
    area_ids = list({row.area_id for row in rows})
    closures = (
        await unit.session.scalars(CLOSURES_STATEMENT, {**parameters, "area_ids": area_ids})
    ).all()
    return {row.id: summarize_store(row, closures, unit.now) for row in rows}
