"""What the operator commands share."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.core.database import create_database_engine
from pegwise.core.settings import DatabaseSettings

ResultT = TypeVar("ResultT")


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` against DATABASE_URL; an exception or interrupt rolls it back."""

    async def run_operation() -> ResultT:
        engine = create_database_engine(DatabaseSettings())
        try:
            async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
                return await operation(session)
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())
