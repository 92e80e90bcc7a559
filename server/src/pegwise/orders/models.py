from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, PaiseColumn, UuidKey


class OrderStatus(StrEnum):
    PAID = "Paid"
    READY = "Ready"
    COLLECTED = "Collected"
    CANCELLED = "Cancelled"
    EXPIRED = "Expired"


PICKUP_CODE_LENGTH = 6
OPEN_ORDER_STATUSES = (OrderStatus.PAID, OrderStatus.READY)


class StoredOrderLine(TypedDict):
    """A line as it was at checkout; later product edits do not change it."""

    productId: str
    name: str
    genre: str
    volumeMl: int
    qty: int
    pricePaise: int


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", postgresql_where=text("status IN ('Paid', 'Ready')")),
        Index(None, "store_id", "status", "created_at"),
        Index(None, "expires_at", postgresql_where=text("status IN ('Paid', 'Ready')")),
    )

    id: Mapped[UuidKey]
    number: Mapped[int] = mapped_column(BigInteger, Identity(start=1001))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    items: Mapped[list[StoredOrderLine]] = mapped_column(JSONB)
    total_paise: Mapped[PaiseColumn]
    status: Mapped[OrderStatus]
    pickup_code: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    ready_at: Mapped[datetime | None]
    # When it became Collected, Cancelled or Expired.
    closed_at: Mapped[datetime | None]
    # NULL when the customer cancelled.
    cancellation_reason: Mapped[str | None]
    # When staff first entered pickup_code.
    presented_at: Mapped[datetime | None]
