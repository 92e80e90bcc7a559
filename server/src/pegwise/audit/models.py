from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, UuidKey


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidKey]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    target_id: Mapped[str]
    summary: Mapped[str]
    created_at: Mapped[datetime]
