from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, PaiseColumn, UuidKey


class EarningSource(StrEnum):
    ORDER = "order"
    GIFT = "gift"
    SCAN_PAY = "scanpay"
    SCAN_PAY_REFUND = "scanpay_refund"


class StatementStatus(StrEnum):
    OPEN = "open"
    UNPAID = "unpaid"
    PAID = "paid"


class Statement(Base):
    """One store's earnings of one day. Its total and rows change only while it is open."""

    __tablename__ = "statements"
    __table_args__ = (
        UniqueConstraint("store_id", "created_at"),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[UuidKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    # The midnight at which the statement's day starts.
    created_at: Mapped[datetime]
    status: Mapped[StatementStatus]
    total_paise: Mapped[PaiseColumn]
    row_count: Mapped[int]
    paid_at: Mapped[datetime | None]
    bank_reference: Mapped[str | None]


class Earning(Base):
    """Immutable. A refund is another row, with a negative amount."""

    __tablename__ = "earnings"
    __table_args__ = (
        UniqueConstraint("source_id", "source"),
        Index(None, "statement_id", "created_at", "id"),
    )

    id: Mapped[UuidKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    statement_id: Mapped[UUID] = mapped_column(ForeignKey("statements.id"))
    source: Mapped[EarningSource]
    source_id: Mapped[UUID]
    # What staff know the source by: the order number, the drink or the payment reference.
    description: Mapped[str]
    amount_paise: Mapped[PaiseColumn]
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
