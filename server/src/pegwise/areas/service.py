from collections.abc import Sequence
from functools import lru_cache

from shapely import Point, from_geojson
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry
from sqlalchemy import Text, cast, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from pegwise.areas.errors import AreaClosedError, AreaInactiveError
from pegwise.areas.models import Area, Closure
from pegwise.core.errors import NotFoundError
from pegwise.core.unit_of_work import UnitOfWork


async def load_area(session: AsyncSession, area_id: str) -> Area:
    area = await session.get(Area, area_id)
    if area is None:
        raise NotFoundError(f"No area has areaId {area_id!r}.")
    return area


async def load_areas_with_boundaries(session: AsyncSession) -> Sequence[Area]:
    statement = select(Area).options(undefer(Area.boundary)).order_by(Area.id)
    return (await session.scalars(statement)).all()


def contains_point(area: Area, lat: float, lng: float) -> bool:
    return bool(shape(area.boundary).intersects(Point(lng, lat)))


@lru_cache(maxsize=32)
def parse_boundary(geojson: str) -> BaseGeometry:
    """Memoized, because an exact outline has thousands of points."""
    return from_geojson(geojson)


async def find_area_at(session: AsyncSession, lat: float, lng: float) -> Area | None:
    rows = await session.execute(select(Area, cast(Area.boundary, Text)).order_by(Area.id))
    point = Point(lng, lat)
    return next((area for area, geojson in rows if parse_boundary(geojson).intersects(point)), None)


def check_area_active(area: Area) -> None:
    if not area.active:
        raise AreaInactiveError(f"Area {area.id!r} is turned off and takes no new sales.")


async def check_no_area_closure(unit: UnitOfWork, area_id: str) -> None:
    """Refuse a handover or payment at the counter during a closure of the whole area."""
    closure = await unit.session.scalar(
        select(Closure)
        .where(
            Closure.area_id == area_id, Closure.starts_at <= unit.now, Closure.ends_at > unit.now
        )
        .order_by(Closure.ends_at.desc())
        .limit(1)
    )
    if closure:
        raise AreaClosedError(
            f"Area {area_id!r} is closed until {closure.ends_at.isoformat()}.",
            retry_at=closure.ends_at,
            reason=closure.reason,
        )
