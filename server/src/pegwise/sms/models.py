from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, UuidKey


class SmsStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class SmsMessage(Base):
    __tablename__ = "sms_messages"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("status = 'pending'")),)

    id: Mapped[UuidKey]
    # Both are erased once the message is sent or has expired.
    phone: Mapped[str | None]
    body: Mapped[str | None]
    status: Mapped[SmsStatus] = mapped_column(default=SmsStatus.PENDING)
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]
