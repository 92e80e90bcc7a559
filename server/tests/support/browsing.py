from datetime import timedelta

from pegwise.areas.models import Closure

T_NAGAR = {"lat": 13.0418, "lng": 80.2341}


async def get_in_chennai(client, account, path, **parameters):
    """Return the body of a GET request that must succeed."""
    response = await client.get(
        path, params={"areaId": "chennai", **parameters}, headers=account.headers
    )
    assert response.status_code == 200, response.text
    return response.json()


def get_names(page):
    return [item["name"] for item in page["items"]]


async def create_closure(factory, *, starts_in_hours, duration_hours=24, reason="Dry day", **scope):
    starts_at = factory.resources.clock() + timedelta(hours=starts_in_hours)
    ends_at = starts_at + timedelta(hours=duration_hours)
    return await factory.add_row(
        Closure(starts_at=starts_at, ends_at=ends_at, reason=reason, **scope)
    )
