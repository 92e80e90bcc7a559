"""Work that starts after a commit and that the response does not wait for."""

import asyncio
import logging
from collections.abc import Awaitable, Callable

logger = logging.getLogger(__name__)

Job = Callable[[], Awaitable[object]]


class BackgroundJobs:
    """Runs best-effort jobs. Anything that must happen also has a row and a sweep."""

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    def start_job(self, job: Job) -> None:
        task = asyncio.create_task(self._run_job(job))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def wait_until_idle(self) -> None:
        while self._tasks:
            await asyncio.wait(self._tasks)

    @staticmethod
    async def _run_job(job: Job) -> None:
        try:
            await job()
        except Exception:
            logger.exception("Background job failed.")
