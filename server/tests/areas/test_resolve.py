from types import SimpleNamespace

import pytest


async def test_migration_creates_ten_active_areas(client):
    areas = (await client.get("/areas")).json()["items"]

    assert [area["active"] for area in areas] == [True] * 10


@pytest.mark.parametrize(
    ("lat", "lng", "expected_area_id"),
    [(13.04, 80.23, "chennai"), (15.28, 73.96, "goa"), (11.35, 76.80, "nilgiris")],
)
async def test_coordinates_resolve_to_their_area(client, lat, lng, expected_area_id):
    response = await client.get("/areas/resolve", params={"lat": lat, "lng": lng})

    assert response.json()["area"]["id"] == expected_area_id


async def test_point_outside_all_areas_is_located_without_an_area(client):
    response = await client.get("/areas/resolve", params={"lat": 19.07, "lng": 72.88})

    assert response.json() == {"area": None, "located": True}


async def test_client_is_not_located_without_an_ip_database(client):
    assert (await client.get("/areas/resolve")).json() == {"area": None, "located": False}


async def test_network_city_is_used_without_coordinates(client, resources):
    resources.ip_locator = SimpleNamespace(locate_city=lambda _address: (11.0, 76.96))

    assert (await client.get("/areas/resolve")).json()["area"]["id"] == "coimbatore"
