"""Periodic jobs. Deadlines live in PostgreSQL, so a sweep is idempotent and safe to overlap."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from pegwise.core.resources import Resources

SweepFunction = Callable[[Resources], Awaitable[None]]


@dataclass(frozen=True)
class Sweep:
    """A feature lists its sweeps as `SWEEPS` in its `tasks` module."""

    function: SweepFunction
    interval_seconds: int
