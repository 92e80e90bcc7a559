"""One transaction per request or task. Services receive it and never commit."""

from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated, Any

from fastapi import Depends, Request
from sqlalchemy import Executable, Row
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.core.background import Job
from pegwise.core.errors import ProblemError
from pegwise.core.resources import Resources


@dataclass
class UnitOfWork:
    resources: Resources
    session: AsyncSession
    now: datetime
    after_commit_jobs: list[Job] = field(default_factory=list)
    # (channel, topic) pairs that `events.publisher` sends after the commit.
    pending_events: list[tuple[str, str]] = field(default_factory=list)

    async def fetch_rows(
        self, statement: Executable, parameters: Mapping[str, object]
    ) -> Sequence[Row[*tuple[Any, ...]]]:
        """Run `statement` without the ORM's overhead. Pending objects are not flushed first."""
        connection = await self.session.connection()
        return (await connection.execute(statement, parameters)).all()

    async def commit(self) -> None:
        await self.session.commit()
        for job in self.after_commit_jobs:
            self.resources.background_jobs.start_job(job)
        self.after_commit_jobs, self.pending_events = [], []


@asynccontextmanager
async def open_unit_of_work(
    resources: Resources, *, autocommit: bool = False
) -> AsyncIterator[UnitOfWork]:
    # An option of the session, because a derived engine dispatches events on every statement.
    options = {"isolation_level": "AUTOCOMMIT"} if autocommit else {}
    async with AsyncSession(
        resources.engine, expire_on_commit=False, execution_options=options
    ) as session:
        unit = UnitOfWork(resources, session, resources.clock())
        try:
            yield unit
        except ProblemError as error:
            if error.commits_transaction:
                await unit.commit()
            raise
        await unit.commit()


async def provide_unit_of_work(request: Request) -> AsyncIterator[UnitOfWork]:
    """A GET request only reads, so it skips the BEGIN and COMMIT round trips."""
    resources: Resources = request.app.state.resources
    async with open_unit_of_work(resources, autocommit=request.method == "GET") as unit:
        yield unit


# scope="function" commits before the response is sent.
Unit = Annotated[UnitOfWork, Depends(provide_unit_of_work, scope="function")]
