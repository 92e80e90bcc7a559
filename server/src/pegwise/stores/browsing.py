"""What the routes that browse an area share: the access check, paging and the response."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, Generic

import orjson
from fastapi import Response
from pydantic import Field
from sqlalchemy import bindparam, select

from pegwise.areas.age import check_age
from pegwise.areas.errors import AreaInactiveError
from pegwise.areas.models import Area
from pegwise.auth.sessions import AuthenticatedUser
from pegwise.core.errors import NotFoundError
from pegwise.core.pagination import MAX_PAGE_SIZE
from pegwise.core.schemas import ApiModel, AreaId, ItemT, Page
from pegwise.core.unit_of_work import UnitOfWork

AREA_RULES_STATEMENT = select(Area.active, Area.min_age).where(Area.id == bindparam("area_id"))


class AreaParameters(ApiModel):
    area_id: AreaId


class OffsetPageParameters(ApiModel):
    """Paging of a list whose order is computed per request. The cursor is a row offset."""

    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,6}$")
    limit: int = Field(default=30, ge=1, le=MAX_PAGE_SIZE)

    @property
    def offset(self) -> int:
        return int(self.cursor or 0)

    def get_next_cursor(self, total: int) -> str | None:
        next_offset = self.offset + self.limit
        return str(next_offset) if next_offset < total else None


class CountedPage(Page[ItemT], Generic[ItemT]):
    # The number of items on all pages; 0 on a page past the last.
    total: int


def check_area_rules(
    rows: Sequence[Sequence[Any]], user: AuthenticatedUser, area_id: str, now: datetime
) -> None:
    """Check the result of a statement that begins with the columns of AREA_RULES_STATEMENT."""
    if not rows:
        raise NotFoundError(f"No area has areaId {area_id!r}.")
    active, min_age = rows[0][:2]
    check_age(user.dob, min_age, now)
    if not active:
        raise AreaInactiveError(f"Area {area_id!r} is turned off and cannot be browsed.")


async def check_area_browsable(unit: UnitOfWork, user: AuthenticatedUser, area_id: str) -> None:
    """Refuse an unknown or inactive area, and a user below its minimum age."""
    rows = await unit.fetch_rows(AREA_RULES_STATEMENT, {"area_id": area_id})
    check_area_rules(rows, user, area_id, unit.now)


def create_json_response(document: dict[str, Any]) -> Response:
    """Serialize a long list without a Pydantic model per row. The route declares the schema."""
    return Response(orjson.dumps(document), media_type="application/json")
