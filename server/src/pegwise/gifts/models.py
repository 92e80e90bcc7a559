from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, PaiseColumn, UuidKey


class GiftStatus(StrEnum):
    """Expiry refunds in the same transaction, so an expired gift is stored as Refunded."""

    SENT = "Sent"
    REDEEMED = "Redeemed"
    REFUNDED = "Refunded"


class Gift(Base):
    __tablename__ = "gifts"
    __table_args__ = (
        Index(None, "sender_id", "created_at", "id"),
        Index(None, "recipient_phone", "created_at", "id"),
        Index(None, "expires_at", postgresql_where=text("status = 'Sent'")),
    )

    id: Mapped[UuidKey]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The names, the number and the message are emptied when their owner's account is deleted.
    sender_name: Mapped[str]
    recipient_phone: Mapped[str]
    recipient_name: Mapped[str]
    message: Mapped[str]
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    area_id: Mapped[str] = mapped_column(ForeignKey("areas.id"))
    price_paise: Mapped[PaiseColumn]
    code: Mapped[str] = mapped_column(unique=True)
    status: Mapped[GiftStatus]
    redeemed_store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
