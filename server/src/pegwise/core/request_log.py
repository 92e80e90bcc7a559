"""The outermost middleware: a request id, one log line, and a problem document for any failure."""

import logging
import secrets
from time import perf_counter

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pegwise.core.error_handlers import create_problem_response
from pegwise.core.errors import ProblemError
from pegwise.core.json_logging import request_id_variable
from pegwise.core.outages import ServiceUnavailableError, is_database_outage

logger = logging.getLogger(__name__)


class InternalError(ProblemError):
    status = 500
    code = "internal_error"


def convert_to_problem(error: Exception, request_id: str) -> ProblemError:
    if is_database_outage(error):
        return ServiceUnavailableError(f"The database is unavailable (request {request_id}).")
    return InternalError(f"The server failed unexpectedly (request {request_id}).")


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            return await self.app(scope, receive, send)
        request_id = secrets.token_hex(8)
        request_id_variable.set(request_id)
        if scope["type"] == "websocket":
            return await self.app(scope, receive, send)

        started_at = perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append("X-Request-Id", request_id)
                # A phone's HTTP cache outlives sign-out.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as error:
            if status is not None:
                # The response has started, so the server has to abort the connection.
                raise
            logger.exception("Request failed.")
            response = create_problem_response(convert_to_problem(error, request_id))
            await response(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                # The template, not the path or query string, which hold users' input.
                "route": scope["route"].path if "route" in scope else None,
                "status": status,
                "durationMs": round((perf_counter() - started_at) * 1000, 1),
            }
            logger.info("Request finished.", extra={"fields": fields})
