from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base


class PaymentKind(StrEnum):
    """The routes that require an Idempotency-Key."""

    ORDER = "order"
    GIFT = "gift"
    SCAN_PAY = "scanpay"
    TOP_UP = "topup"


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    kind: Mapped[PaymentKind] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    # Both are NULL when the client settled the key before any payment used it.
    request_hash: Mapped[str | None]
    resource_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
