from sqlalchemy import delete

from pegwise.core.resources import Resources
from pegwise.core.sweeps import Sweep
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.rate_limits.models import RateLimitCounter


async def delete_expired_counters(resources: Resources) -> None:
    async with open_unit_of_work(resources) as unit:
        await unit.session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.resets_at < unit.now)
        )


SWEEPS = [Sweep(delete_expired_counters, interval_seconds=600)]
