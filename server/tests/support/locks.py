"""Interleaving a request with a transaction of the test."""

import asyncio

from sqlalchemy import select, text

from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.stores.models import Store
from pegwise.wallet.ledger import lock_wallet

BLOCK_TIMEOUT_SECONDS = 30
IS_BLOCKING_STATEMENT = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted"
    " AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


async def start_blocked_request(unit, request):
    """Return the task of the coroutine `request` once it waits for a lock that `unit` holds."""
    task = asyncio.create_task(request)
    async with asyncio.timeout(BLOCK_TIMEOUT_SECONDS):
        while True:
            if await unit.session.scalar(IS_BLOCKING_STATEMENT):
                return task
            await asyncio.sleep(0.01)


async def send_during_store_closure(resources, store, customer, request):
    """Run `request` between the store lock and the wallet lock of a closure that refunds orders."""
    async with open_unit_of_work(resources) as unit:
        await unit.session.execute(select(Store).where(Store.id == store.id).with_for_update())
        task = await start_blocked_request(unit, request)
        await lock_wallet(unit, customer.id)
    return await task
