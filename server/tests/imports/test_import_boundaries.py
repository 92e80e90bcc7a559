import json

import pytest

OUTER_RING = [[77, 12], [78, 12], [78, 13], [77, 13], [77, 12]]
HOLE = [[77.4, 12.4], [77.6, 12.4], [77.6, 12.6], [77.4, 12.6], [77.4, 12.4]]


def create_geojson(**rings_by_name):
    features = [
        {"properties": {"name": name}, "geometry": {"type": "Polygon", "coordinates": rings}}
        for name, rings in rings_by_name.items()
    ]
    return json.dumps({"type": "FeatureCollection", "features": features}).encode()


async def resolve_area_id(client, lat, lng):
    area = (await client.get("/areas/resolve", params={"lat": lat, "lng": lng})).json()["area"]
    return area and area["id"]


@pytest.mark.parametrize(
    ("lat", "lng", "expected_area_id"),
    [(12.2, 77.2, "goa"), (12.5, 77.5, None), (15.5, 73.8, None)],
)
async def test_boundary_replaces_the_outline(run_import, client, lat, lng, expected_area_id):
    await run_import("import-boundaries", create_geojson(Goa=[OUTER_RING, HOLE]))

    assert await resolve_area_id(client, lat, lng) == expected_area_id


async def test_second_import_changes_nothing(run_import):
    await run_import("import-boundaries", create_geojson(Goa=[OUTER_RING]))

    result = await run_import("import-boundaries", create_geojson(Goa=[OUTER_RING]))

    assert result.stdout == "Boundaries: 0 changed, 1 unchanged.\n"


async def test_unknown_feature_is_reported(run_import):
    result = await run_import("import-boundaries", create_geojson(Mysuru=[OUTER_RING]))

    assert "feature 'Mysuru': no area has this name" in result.stderr


async def test_swapped_coordinates_refuse_the_whole_file(run_import, client):
    swapped_ring = [point[::-1] for point in OUTER_RING]

    result = await run_import(
        "import-boundaries", create_geojson(Goa=[OUTER_RING], Mahe=[swapped_ring])
    )

    assert (result.exit_code, await resolve_area_id(client, 12.2, 77.2)) == (1, None)


@pytest.mark.parametrize("content", [b"name,lat", b"[]", create_geojson(Goa=[[[77, 12]]])])
async def test_malformed_file_gets_a_message(run_import, content):
    result = await run_import("import-boundaries", content)

    assert (result.exit_code, result.stderr[:7]) == (1, "Error: ")
