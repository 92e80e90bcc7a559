from sqlalchemy import select, update

from pegwise.core.clock import get_day_start, get_local_date
from pegwise.core.resources import Resources
from pegwise.core.sweeps import Sweep
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.earnings.models import Statement, StatementStatus


async def close_statements(resources: Resources) -> None:
    """Close the days that have ended. One that is taking a last earning waits for the next run."""
    async with open_unit_of_work(resources) as unit:
        today_start = get_day_start(get_local_date(unit.now))
        due_ids = (
            select(Statement.id)
            .where(Statement.status == StatementStatus.OPEN, Statement.created_at < today_start)
            .with_for_update(skip_locked=True)
        )
        await unit.session.execute(
            update(Statement).where(Statement.id.in_(due_ids)).values(status=StatementStatus.UNPAID)
        )


SWEEPS = [Sweep(close_statements, interval_seconds=30)]
