"""A coarse limit on the requests of one client address.

Each process counts in its own memory, so the limit needs neither Redis nor PostgreSQL. The limits
that protect codes and SMS are exact and live in `pegwise.rate_limits`.
"""

import math
from collections import Counter
from datetime import timedelta

from starlette.types import ASGIApp, Receive, Scope, Send

from pegwise.core.client_address import read_client_address
from pegwise.core.clock import Clock
from pegwise.core.error_handlers import create_problem_response
from pegwise.core.errors import RateLimitedError

WINDOW = timedelta(minutes=1)


class RequestRateLimitMiddleware:
    def __init__(self, app: ASGIApp, limit: int, clock: Clock) -> None:
        self.app = app
        self.limit = limit
        self.clock = clock
        self.request_counts: Counter[str] = Counter()
        self.resets_at = clock()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan" or scope["path"].startswith("/health/"):
            return await self.app(scope, receive, send)
        now = self.clock()
        if now >= self.resets_at:
            self.request_counts.clear()
            self.resets_at = now + WINDOW
        address = read_client_address(scope)
        self.request_counts[address] += 1
        if self.request_counts[address] <= self.limit:
            return await self.app(scope, receive, send)

        detail = f"The limit is {self.limit} requests per minute for one address."
        response = create_problem_response(RateLimitedError(detail, retry_at=self.resets_at))
        response.headers["Retry-After"] = str(math.ceil((self.resets_at - now).total_seconds()))
        return await response(scope, receive, send)
