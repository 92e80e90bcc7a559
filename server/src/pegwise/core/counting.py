from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def count_rows(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    """Count the rows that meet `conditions`, which name the columns of one table."""
    return (await session.execute(select(func.count()).where(*conditions))).scalar_one()
