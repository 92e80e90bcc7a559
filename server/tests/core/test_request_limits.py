import gzip
from uuid import uuid4

import pytest
from fastapi import Response

from pegwise.core.body_limit import DEFAULT_LIMIT_BYTES, FILE_LIMIT_BYTES
from pegwise.main import create_app
from tests.support.assertions import get_refusal
from tests.support.middleware_client import create_app_client

REQUEST_LIMIT = 3
CHUNK = b" " * 16_384


@pytest.fixture
def app(resources):
    resources.settings.requests_per_address_per_minute = REQUEST_LIMIT
    return create_app(resources)


@pytest.fixture
async def client(app):
    async with create_app_client(app) as client:
        yield client


class EndlessBody:
    def __init__(self):
        self.sent_bytes = 0

    async def __aiter__(self):
        while True:
            self.sent_bytes += len(CHUNK)
            yield CHUNK


async def exhaust_request_limit(client):
    for _ in range(REQUEST_LIMIT):
        assert (await client.get("/areas")).status_code == 200


async def test_declared_oversize_body_is_refused_unread(client):
    body = EndlessBody()
    headers = {"Content-Length": str(DEFAULT_LIMIT_BYTES + 1)}

    response = await client.post("/auth/request-code", content=body, headers=headers)

    assert get_refusal(response) == (413, "body_too_large")
    assert body.sent_bytes == 0


async def test_chunked_body_is_refused_at_the_limit(client):
    body = EndlessBody()

    response = await client.post("/auth/request-code", content=body)

    assert get_refusal(response) == (413, "body_too_large")
    assert body.sent_bytes == DEFAULT_LIMIT_BYTES + len(CHUNK)


UPLOAD_ROUTES = [
    ("/tickets", 3),
    (f"/stores/{uuid4()}/price-list/preview", 1),
    (f"/stores/{uuid4()}/price-list", 1),
]


@pytest.mark.parametrize(("path", "file_count"), UPLOAD_ROUTES, ids=["ticket", "preview", "prices"])
async def test_upload_at_the_limit_reaches_its_route(client, path, file_count):
    files = [("file", ("file", bytes(FILE_LIMIT_BYTES)))] * file_count

    assert get_refusal(await client.post(path, files=files)) == (401, "unauthenticated")


@pytest.mark.parametrize(("path", "file_count"), UPLOAD_ROUTES, ids=["ticket", "preview", "prices"])
async def test_upload_over_the_limit_is_refused(client, path, file_count):
    files = [("file", ("file", bytes(FILE_LIMIT_BYTES + DEFAULT_LIMIT_BYTES)))] * file_count

    assert get_refusal(await client.post(path, files=files)) == (413, "body_too_large")


async def test_request_over_the_rate_limit_is_refused(client):
    await exhaust_request_limit(client)

    response = await client.get("/areas")

    assert get_refusal(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "60"


async def test_rate_limit_resets_after_a_minute(client, clock):
    await exhaust_request_limit(client)

    clock.advance(minutes=1)

    assert (await client.get("/areas")).status_code == 200


async def test_health_routes_are_not_rate_limited(client):
    await exhaust_request_limit(client)

    assert (await client.get("/health/live")).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
async def test_rate_limit_is_per_subscriber(app, first_address, second_address, expected_status):
    await exhaust_request_limit(create_app_client(app, first_address))

    response = await create_app_client(app, second_address).get("/areas")

    assert response.status_code == expected_status


async def test_large_response_is_compressed(client):
    assert (await client.get("/areas")).headers["Content-Encoding"] == "gzip"


async def test_encoded_response_is_not_compressed_again(app, client):
    content = b"".join(uuid4().bytes for _ in range(500))

    @app.get("/encoded")
    async def get_encoded_content():
        return Response(gzip.compress(content), headers={"Content-Encoding": "gzip"})

    assert (await client.get("/encoded")).content == content
