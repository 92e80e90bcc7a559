from sqlalchemy import delete

from pegwise.core.resources import Resources
from pegwise.core.sweeps import Sweep
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.limits.models import RetainedLimits


async def delete_lapsed_limits(resources: Resources) -> None:
    async with open_unit_of_work(resources) as unit:
        has_lapsed = RetainedLimits.expires_at <= unit.now
        await unit.session.execute(delete(RetainedLimits).where(has_lapsed))


SWEEPS = [Sweep(delete_lapsed_limits, interval_seconds=3600)]
