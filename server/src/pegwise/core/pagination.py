"""Keyset pagination, newest first, for tables with `created_at` and `id`."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any, Protocol, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.core.clock import INDIA_TIME_ZONE
from pegwise.core.errors import InvalidRequestError
from pegwise.core.schemas import ApiModel

MAX_PAGE_SIZE = 100

cursor_adapter = TypeAdapter(tuple[AwareDatetime, UUID])


class PageParameters(ApiModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=30, ge=1, le=MAX_PAGE_SIZE)


PageQuery = Annotated[PageParameters, Query()]


class Timestamped(Protocol):
    # Any, because mypy matches no model against the Mapped descriptors of a Protocol.
    id: Any
    created_at: Any


ModelT = TypeVar("ModelT", bound=Timestamped)


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        created_at, row_id = cursor_adapter.validate_json(urlsafe_b64decode(cursor))
        # A time at the edge of the calendar overflows here rather than in the driver.
        return created_at.astimezone(INDIA_TIME_ZONE), row_id
    except (ValueError, OverflowError) as error:
        raise InvalidRequestError("cursor is not a nextCursor value of this list.") from error


async def fetch_page(
    session: AsyncSession, model: type[ModelT], statement: Select[ModelT], page: PageParameters
) -> tuple[Sequence[ModelT], str | None]:
    """Return one page of the rows of `statement` and the cursor of the next page."""
    if page.cursor:
        statement = statement.where(tuple_(model.created_at, model.id) < decode_cursor(page.cursor))
    statement = statement.order_by(model.created_at.desc(), model.id.desc()).limit(page.limit + 1)
    rows = (await session.scalars(statement)).all()
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    cursor = cursor_adapter.dump_json((last_row.created_at, last_row.id))
    return rows[: page.limit], urlsafe_b64encode(cursor).decode()
