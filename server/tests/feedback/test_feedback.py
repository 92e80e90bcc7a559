import pytest

from pegwise.feedback.router import FEEDBACK_PER_ADDRESS, FEEDBACK_PER_USER
from tests.support.assertions import get_refusal


@pytest.fixture
def read_as_admin(client, factory):
    async def read_as_admin(path):
        return (await client.get(path, headers=(await factory.create_admin()).headers)).json()

    return read_as_admin


async def test_admin_reads_feedback_of_a_signed_in_user(client, factory, read_as_admin):
    customer = await factory.create_customer()
    await client.post("/feedback", json={"rating": 4, "text": "Quick"}, headers=customer.headers)

    [item] = (await read_as_admin("/admin/feedback"))["items"]

    assert (item["userId"], item["rating"], item["text"]) == (str(customer.id), 4, "Quick")


async def test_requested_cities_are_grouped_ignoring_case_and_spacing(client, read_as_admin):
    for city in ["Agra", "new  delhi", " NEW DELHI"]:
        await client.post("/feedback", json={"requestedCity": city})

    summary = await read_as_admin("/admin/feedback/summary")

    assert summary["requestedCities"] == [
        {"name": "New Delhi", "requestCount": 2},
        {"name": "Agra", "requestCount": 1},
    ]


async def test_average_covers_only_feedback_with_a_rating(client, read_as_admin):
    for body in [{"rating": 5}, {"rating": 2}, {"requestedCity": "Agra"}]:
        await client.post("/feedback", json=body)

    summary = await read_as_admin("/admin/feedback/summary")

    assert (summary["ratingCount"], summary["averageRating"]) == (2, 3.5)


@pytest.mark.parametrize("body", [{}, {"rating": 0}, {"rating": 6}, {"requestedCity": " "}])
async def test_feedback_without_a_valid_rating_or_city_is_refused(client, body):
    assert get_refusal(await client.post("/feedback", json=body)) == (422, "invalid_request")


async def test_anonymous_feedback_is_rate_limited(client):
    for _ in range(FEEDBACK_PER_ADDRESS + 1):
        response = await client.post("/feedback", json={"rating": 1})

    assert get_refusal(response) == (429, "rate_limited")


async def test_signed_in_feedback_is_rate_limited(client, factory):
    customer = await factory.create_customer()

    for _ in range(FEEDBACK_PER_USER + 1):
        response = await client.post("/feedback", json={"rating": 1}, headers=customer.headers)

    assert get_refusal(response) == (429, "rate_limited")
