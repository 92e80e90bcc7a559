"""Limits on the size of a request body, applied before the body is buffered."""

import re

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_LIMIT_BYTES = 64 * 1024
FILE_LIMIT_BYTES = 5 * 1024 * 1024

# The default limit is added to each as room for the other form fields.
UPLOAD_LIMITS = [
    (re.compile(r"/tickets"), 3 * FILE_LIMIT_BYTES),
    (re.compile(r"/stores/[^/]+/price-list(/preview)?"), FILE_LIMIT_BYTES),
]


def get_body_limit(path: str) -> int:
    upload_limits = (limit for pattern, limit in UPLOAD_LIMITS if pattern.fullmatch(path))
    return DEFAULT_LIMIT_BYTES + next(upload_limits, 0)


class BodyLimitMiddleware:
    """Starlette's own limit answers in plain text, where clients expect a problem document."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # No GET route reads a body.
        if scope["type"] != "http" or scope["method"] == "GET":
            return await self.app(scope, receive, send)
        limit_bytes = get_body_limit(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > limit_bytes:
                # FastAPI turns any other exception from reading a body into a parsing error.
                raise HTTPException(413, f"The request body is over {limit_bytes} bytes.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        return await self.app(scope, receive_within_limit, send)
