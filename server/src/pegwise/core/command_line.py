"""What the operator commands share."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy import text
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


def vacuum_tables(*table_names: str) -> None:
    async def run_vacuum(session: AsyncSession) -> None:
        # VACUUM cannot run inside a transaction block.
        connection = await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        await connection.execute(text(f"VACUUM ANALYZE {', '.join(table_names)}"))

    run_in_transaction(run_vacuum)
