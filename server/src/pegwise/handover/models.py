from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base


class CodeEntryLock(Base):
    """A store's consecutive failed code entries. Its row lock serializes the store's entries."""

    __tablename__ = "code_entry_locks"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    failure_count: Mapped[int] = mapped_column(server_default="0")
    locked_until: Mapped[datetime | None]
