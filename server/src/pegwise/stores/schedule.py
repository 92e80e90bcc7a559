"""When a store is open: weekly hours minus closures."""

from collections.abc import Iterable, Sequence
from datetime import datetime, time, timedelta
from typing import Annotated, NamedTuple

from pydantic import Field

from pegwise.core.clock import INDIA_TIME_ZONE, get_local_date
from pegwise.core.schemas import ApiModel
from pegwise.stores.models import StoredHours

ONE_DAY = timedelta(days=1)

TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class WeeklyInterval(ApiModel):
    """`day` 0 is Monday. A `closes` at or before `opens` is on the next day."""

    day: int = Field(ge=0, le=6)
    opens: TimeOfDay
    closes: TimeOfDay


class Interval(NamedTuple):
    start: datetime
    end: datetime


def expand_weekly_hours(hours: Sequence[StoredHours], window: Interval) -> list[Interval]:
    intervals = []
    # The day before the window counts because its hours can cross midnight.
    day = get_local_date(window.start) - ONE_DAY
    while day <= get_local_date(window.end):
        for entry in hours:
            if entry["day"] == day.weekday():
                start = datetime.combine(day, time.fromisoformat(entry["opens"]), INDIA_TIME_ZONE)
                end = datetime.combine(day, time.fromisoformat(entry["closes"]), INDIA_TIME_ZONE)
                end = end if end > start else end + ONE_DAY
                intervals.append(Interval(max(start, window.start), min(end, window.end)))
        day += ONE_DAY
    return [interval for interval in intervals if interval.start < interval.end]


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged


def subtract_interval(intervals: Iterable[Interval], removed: Interval) -> list[Interval]:
    return [
        part
        for start, end in intervals
        for part in (
            Interval(start, min(end, removed.start)),
            Interval(max(start, removed.end), end),
        )
        if part.start < part.end
    ]


def compute_open_intervals(
    hours: Sequence[StoredHours], closures: Iterable[Interval], window: Interval
) -> list[Interval]:
    """Return the sorted intervals inside `window` in which the store is open."""
    intervals = merge_intervals(expand_weekly_hours(hours, window))
    for closure in closures:
        intervals = subtract_interval(intervals, closure)
    return intervals
