"""Replacing the areas' outlines with the features of a GeoJSON file."""

import json
from typing import Any

from pydantic import BaseModel, ValidationError
from shapely import MultiPolygon, Polygon, box, get_parts, make_valid, to_geojson
from shapely.errors import ShapelyError
from shapely.geometry import shape
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.areas.service import load_areas_with_boundaries
from pegwise.imports.errors import ImportFileUnreadableError
from pegwise.imports.price_import import ImportCounts

# Catches swapped coordinates and projected ones.
INDIA_BOUNDS = box(68, 6, 98, 38)


class FeatureProperties(BaseModel):
    name: str


class Feature(BaseModel):
    properties: FeatureProperties
    geometry: dict[str, Any]


class FeatureCollection(BaseModel):
    features: list[Feature]


def parse_boundary(feature: Feature) -> dict[str, Any]:
    name = feature.properties.name
    try:
        geometry = shape(feature.geometry)
    except (ShapelyError, AttributeError, LookupError, TypeError, ValueError) as error:
        raise ImportFileUnreadableError(f"Feature {name!r} has a malformed geometry.") from error
    valid_geometry = make_valid(geometry, method="structure", keep_collapsed=False)
    boundary = MultiPolygon(
        [part for part in get_parts(valid_geometry) if isinstance(part, Polygon)]
    )
    if not INDIA_BOUNDS.contains(boundary):
        raise ImportFileUnreadableError(
            f"Feature {name!r} is not a polygon in India with (longitude, latitude) points."
        )
    geojson: dict[str, Any] = json.loads(to_geojson(boundary))
    return geojson


def parse_features(content: bytes) -> list[Feature]:
    try:
        return FeatureCollection.model_validate(json.loads(content)).features
    except ValidationError as error:
        location = ".".join(map(str, error.errors()[0]["loc"]))
        raise ImportFileUnreadableError(
            f"The file is not a FeatureCollection of named features: check {location!r}."
        ) from error
    except ValueError as error:
        raise ImportFileUnreadableError(f"The file is not JSON: {error}.") from error


async def apply_boundaries(session: AsyncSession, content: bytes) -> tuple[ImportCounts, list[str]]:
    """Return the counts of areas, and the names of the features that match no area."""
    areas = {area.name.casefold(): area for area in await load_areas_with_boundaries(session)}
    counts = ImportCounts()
    unknown_names = []
    imported_area_ids = set()
    for feature in parse_features(content):
        area = areas.get(feature.properties.name.strip().casefold())
        if area is None:
            unknown_names.append(feature.properties.name)
            continue
        if area.id in imported_area_ids:
            raise ImportFileUnreadableError(f"Several features are named {area.name!r}.")
        imported_area_ids.add(area.id)
        boundary = parse_boundary(feature)
        if boundary == area.boundary:
            counts.unchanged_count += 1
        else:
            area.boundary = boundary
            counts.changed_count += 1
    return counts, unknown_names
