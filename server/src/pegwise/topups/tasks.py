import asyncio
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from pegwise.core.resources import Resources
from pegwise.core.sweeps import Sweep
from pegwise.core.unit_of_work import UnitOfWork, open_unit_of_work
from pegwise.topups.models import TopUp
from pegwise.topups.polling import refresh_top_up
from pegwise.wallet.models import TransactionStatus

BATCH_SIZE = 50
MAX_SWEEP_DURATION = timedelta(seconds=30)
CHECK_INTERVALS = {
    TransactionStatus.PENDING: timedelta(seconds=4),
    TransactionStatus.FAILED: timedelta(minutes=15),
}


async def claim_due_top_ups(unit: UnitOfWork, status: TransactionStatus) -> Sequence[TopUp]:
    """Postpone the next check of a batch, so that another worker takes other rows."""
    result = await unit.session.scalars(
        select(TopUp)
        .where(TopUp.status == status, TopUp.next_check_at <= unit.now)
        .order_by(TopUp.next_check_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    top_ups = result.all()
    for top_up in top_ups:
        top_up.next_check_at = unit.now + CHECK_INTERVALS[status]
    return top_ups


async def refresh_due_top_ups(resources: Resources, status: TransactionStatus) -> None:
    # The deadline keeps a provider that only times out from occupying the worker.
    deadline = resources.clock() + MAX_SWEEP_DURATION
    while resources.clock() < deadline:
        async with open_unit_of_work(resources) as unit:
            top_ups = await claim_due_top_ups(unit, status)
        await asyncio.gather(*(refresh_top_up(resources, top_up) for top_up in top_ups))
        if len(top_ups) < BATCH_SIZE:
            return


async def poll_pending_top_ups(resources: Resources) -> None:
    await refresh_due_top_ups(resources, TransactionStatus.PENDING)


async def poll_failed_top_ups(resources: Resources) -> None:
    await refresh_due_top_ups(resources, TransactionStatus.FAILED)


SWEEPS = [
    Sweep(poll_pending_top_ups, interval_seconds=5),
    Sweep(poll_failed_top_ups, interval_seconds=30),
]
