import json
import logging

import pytest

from pegwise.core.json_logging import JsonFormatter, redact_text
from pegwise.main import create_app
from tests.support.assertions import get_refusal
from tests.support.middleware_client import create_app_client


@pytest.fixture
async def client(resources, caplog):
    caplog.set_level(logging.INFO, "pegwise")
    caplog.handler.setFormatter(JsonFormatter())
    app = create_app(resources)

    @app.get("/failures/{code}")
    async def raise_error(code: str):
        try:
            raise KeyError(code)
        except KeyError as error:
            raise ValueError(f"Pickup code {code} is unknown.") from error

    async with create_app_client(app) as client:
        yield client


def parse_log(caplog):
    return [json.loads(line) for line in caplog.text.splitlines()]


async def test_request_is_logged_with_route_and_status(client, caplog):
    await client.get("/areas/resolve?lat=13.0418&lng=80.2341")

    [entry] = parse_log(caplog)

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/areas/resolve", 200)


async def test_every_line_of_a_request_has_the_id_of_its_response(client, caplog):
    response = await client.get("/failures/K7M4QX")

    request_ids = [entry["requestId"] for entry in parse_log(caplog)]

    assert request_ids == [response.headers["X-Request-Id"]] * 2


async def test_unexpected_error_is_a_500_problem(client):
    response = await client.get("/failures/K7M4QX")

    assert get_refusal(response) == (500, "internal_error")
    assert response.headers["Content-Type"] == "application/problem+json"


async def test_exception_is_logged_with_its_stack_and_cause(client, caplog):
    await client.get("/failures/K7M4QX")

    exception = parse_log(caplog)[0]["exception"]

    assert exception["stack"][-1].endswith("in raise_error")
    assert exception["cause"]["type"] == "builtins.KeyError"


async def test_log_omits_path_query_and_exception_message(client, caplog):
    await client.get("/failures/K7M4QX?code=K7M4QX")

    assert "K7M4QX" not in caplog.text


@pytest.mark.parametrize(
    "secret", ["+919876543210", "098765 43210", "004217", "eyJhbGci.eyJzaWQi.c2ln", "?token=abc"]
)
def test_secret_in_a_message_is_redacted(secret):
    assert redact_text(f"Refused {secret} today.") == "Refused [redacted] today."


def test_uuid_in_a_message_is_kept():
    message = "SMS 12345678-1234-4234-8234-123456789012 was not delivered."

    assert redact_text(message) == message
