from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, PaiseColumn, UuidKey


class ScanPayment(Base):
    __tablename__ = "scan_payments"
    __table_args__ = (
        CheckConstraint("refunded_paise BETWEEN 0 AND amount_paise", name="refund_within_amount"),
        Index(None, "store_id", "created_at", "id"),
    )

    id: Mapped[UuidKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    # Shown to the customer and to staff, who compare the two. It authorises nothing.
    reference: Mapped[str]
    amount_paise: Mapped[PaiseColumn]
    refunded_paise: Mapped[PaiseColumn] = mapped_column(default=0)
    refunded_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
