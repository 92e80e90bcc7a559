from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, PaiseColumn, UuidKey
from pegwise.wallet.models import TransactionStatus

CAPS_ROW_ID = 1


class TopUp(Base):
    """`status` changes together with that of the wallet transaction whose `ref` is `id`."""

    __tablename__ = "top_ups"
    __table_args__ = (
        Index(None, "user_id", postgresql_where=text("status = 'pending'")),
        Index(None, "status", "next_check_at", postgresql_where=text("next_check_at IS NOT NULL")),
        Index(None, "created_at", "id", postgresql_where=text("late_success_at IS NOT NULL")),
    )

    id: Mapped[UuidKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("wallets.user_id"))
    amount_paise: Mapped[PaiseColumn]
    status: Mapped[TransactionStatus]
    # NULL until the provider has answered `create`.
    payment_url: Mapped[str | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # NULL once the provider need not be asked again.
    next_check_at: Mapped[datetime | None]
    # When the provider reported a success for a failed top-up, which an admin must refund.
    late_success_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]
    refund_reference: Mapped[str | None]


class WalletCaps(Base):
    """The caps that an admin set. Without a row, `topups.caps.DEFAULT_CAPS` apply."""

    __tablename__ = "wallet_caps"
    __table_args__ = (CheckConstraint(f"id = {CAPS_ROW_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    balance_cap_paise: Mapped[PaiseColumn]
    monthly_load_cap_paise: Mapped[PaiseColumn]
