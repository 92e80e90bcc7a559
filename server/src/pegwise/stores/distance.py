"""The distance from a point to a store, in SQL."""

from sqlalchemy import ColumnElement, Double, Integer, bindparam, cast, func

from pegwise.stores.models import Store

EARTH_DIAMETER_METERS = 12_742_000

# Latitude and longitude in degrees.
Point = tuple[float, float]


def build_distance_expression(
    lat: ColumnElement[float] | float, lng: ColumnElement[float] | float
) -> ColumnElement[int]:
    """Return the haversine distance from (`lat`, `lng`) to `Store`, in whole meters."""
    lat_term = func.power(func.sin(func.radians(Store.lat - lat) * 0.5), 2)
    lng_term = func.power(func.sin(func.radians(Store.lng - lng) * 0.5), 2)
    haversine = (
        lat_term + func.cos(func.radians(lat)) * func.cos(func.radians(Store.lat)) * lng_term
    )
    # Rounding can take the haversine of antipodal points just above 1, where asin is undefined.
    half_angle = func.atan2(func.sqrt(haversine), func.sqrt(func.abs(1 - haversine)))
    return cast(half_angle * EARTH_DIAMETER_METERS, Integer)


# For statements that are built once. It is NULL when `get_point_parameters` is given no point.
DISTANCE_METERS = build_distance_expression(
    bindparam("lat", type_=Double), bindparam("lng", type_=Double)
).label("distance_meters")


def get_point_parameters(point: Point | None) -> dict[str, float | None]:
    # Seven decimals are about 1 cm; PostgreSQL raises an underflow error on far smaller angles.
    lat, lng = (round(point[0], 7), round(point[1], 7)) if point else (None, None)
    return {"lat": lat, "lng": lng}
