from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, PaiseColumn


class LimitColumns:
    """Part of the wallet's row, so that the lock of a debit also covers them."""

    # NULL means no limit. Read it through `limits.service.get_monthly_limit`.
    monthly_limit_paise: Mapped[PaiseColumn | None]
    # A raised or removed limit, which replaces `monthly_limit_paise` at `next_limit_at`.
    next_limit_paise: Mapped[PaiseColumn | None]
    next_limit_at: Mapped[datetime | None]
    excluded_until: Mapped[datetime | None]
    # What deleted accounts with the same number loaded and spent in the month that starts here.
    inherited_month: Mapped[datetime | None]
    inherited_load_paise: Mapped[PaiseColumn] = mapped_column(server_default="0")
    inherited_spent_paise: Mapped[PaiseColumn] = mapped_column(server_default="0")


class RetainedLimits(LimitColumns, Base):
    """The limits of a deleted account, until they lapse or a new account inherits them."""

    __tablename__ = "retained_limits"

    phone_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
