import secrets
from datetime import datetime
from typing import TypedDict

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, UuidKey


class StoredHours(TypedDict):
    """The JSON form of `stores.schedule.WeeklyInterval`."""

    day: int
    opens: str
    closes: str


def generate_qr_token() -> str:
    return secrets.token_urlsafe(16)


class Store(Base):
    __tablename__ = "stores"
    __table_args__ = (UniqueConstraint("area_id", "licence_number"),)

    id: Mapped[UuidKey]
    area_id: Mapped[str] = mapped_column(ForeignKey("areas.id"))
    name: Mapped[str]
    address: Mapped[str]
    # The licence or shop number.
    licence_number: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    hours: Mapped[list[StoredHours]] = mapped_column(JSONB)
    affiliated: Mapped[bool]
    qr_token: Mapped[str] = mapped_column(unique=True, default=generate_qr_token)
    # Incremented by `catalogue.versions.mark_catalogues_changed`; the catalogue's ETag.
    catalogue_version: Mapped[int] = mapped_column(server_default="0")
    stock_confirmed_at: Mapped[datetime | None]
