"""The injected clock and the calendar, which is always that of Asia/Kolkata."""

from collections.abc import Callable
from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

INDIA_TIME_ZONE = ZoneInfo("Asia/Kolkata")

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime) -> date:
    return instant.astimezone(INDIA_TIME_ZONE).date()


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, INDIA_TIME_ZONE)
