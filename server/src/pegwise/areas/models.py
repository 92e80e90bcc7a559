from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, UuidKey


class RetailerType(StrEnum):
    STATE = "state"
    PRIVATE = "private"


class Area(Base):
    __tablename__ = "areas"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(unique=True)
    state: Mapped[str]
    active: Mapped[bool]
    min_age: Mapped[int]
    retailer_type: Mapped[RetailerType]
    # Where the map opens when the user's location is unknown.
    lat: Mapped[float]
    lng: Mapped[float]
    # A GeoJSON MultiPolygon.
    boundary: Mapped[dict[str, Any]] = mapped_column(JSONB, deferred=True, deferred_raiseload=True)


class Closure(Base):
    """A dry day, election or pause. It covers either an area or one store."""

    __tablename__ = "closures"
    __table_args__ = (
        CheckConstraint("(area_id IS NULL) <> (store_id IS NULL)", name="one_scope"),
        CheckConstraint("starts_at < ends_at", name="positive_duration"),
    )

    id: Mapped[UuidKey]
    area_id: Mapped[str | None] = mapped_column(ForeignKey("areas.id"), index=True)
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"), index=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime] = mapped_column(index=True)
    reason: Mapped[str]
