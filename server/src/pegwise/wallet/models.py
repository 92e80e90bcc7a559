from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, PaiseColumn, UuidKey
from pegwise.limits.models import LimitColumns


class TransactionType(StrEnum):
    TOP_UP = "topup"
    ORDER = "order"
    SCAN_PAY = "scanpay"
    GIFT = "gift"
    REFUND = "refund"
    # The balance of a deleted account, returned to the source of its top-ups.
    PAYOUT = "payout"


class TransactionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class Wallet(LimitColumns, Base):
    __tablename__ = "wallets"
    __table_args__ = (CheckConstraint("balance_paise >= 0", name="balance_not_negative"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    balance_paise: Mapped[PaiseColumn] = mapped_column(server_default="0")


class WalletTransaction(Base):
    __tablename__ = "wallet_transactions"
    __table_args__ = (
        # Each order, gift or payment is debited once and refunded at most once.
        UniqueConstraint("ref", "type"),
        Index(None, "user_id", "created_at", "id"),
        # The month's load and spending.
        Index(None, "user_id", "type", "created_at"),
    )

    id: Mapped[UuidKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("wallets.user_id"))
    type: Mapped[TransactionType]
    # Positive for a credit, negative for a debit.
    amount_paise: Mapped[PaiseColumn]
    status: Mapped[TransactionStatus]
    # The id of the order, gift, payment or top-up, and which of these it is.
    ref: Mapped[UUID]
    ref_type: Mapped[TransactionType]
    # For the user: the store's or drink's name, or the reason for a refund.
    description: Mapped[str]
    created_at: Mapped[datetime]
