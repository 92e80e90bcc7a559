from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, PaiseColumn, UuidKey

GIFT_CODE_LENGTH = 8


class GiftStatus(StrEnum):
    """Expiry refunds in the same transaction, so an expired gift is stored as Refunded."""

    SENT = "Sent"
    REDEEMED = "Redeemed"
    REFUNDED = "Refunded"


class RefundCause(StrEnum):
    DECLINED = "Declined"
    EXPIRED = "Expired"


class Gift(Base):
    __tablename__ = "gifts"
    __table_args__ = (
        Index(None, "sender_id", "created_at", "id"),
        Index(None, "recipient_phone", "created_at", "id"),
        Index(None, "recipient_phone", postgresql_where=text("status = 'Sent'")),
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
    # The store that the sender chose, which the recipient's list shows first.
    chosen_store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    # Store id to price in paise at purchase, for the stores that had the product in stock.
    store_prices: Mapped[dict[str, int]] = mapped_column(
        JSONB, server_default="{}", deferred=True, deferred_raiseload=True
    )
    sms_message_id: Mapped[UUID | None] = mapped_column(ForeignKey("sms_messages.id"))
    # Set when the recipient was self-excluded at purchase: they never see the gift.
    hidden_from_recipient: Mapped[bool] = mapped_column(server_default="false")
    seen_at: Mapped[datetime | None]
    # When staff first entered the code.
    presented_at: Mapped[datetime | None]
    # When it became Redeemed or Refunded.
    closed_at: Mapped[datetime | None]
    refund_cause: Mapped[RefundCause | None]
    # The full price if Refunded; the part that the store did not earn if Redeemed.
    refunded_paise: Mapped[PaiseColumn] = mapped_column(server_default="0")
