from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, UuidKey


class Feedback(Base):
    __tablename__ = "feedback"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidKey]
    # NULL when it was sent without sign-in.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    rating: Mapped[int | None]
    text: Mapped[str]
    requested_city: Mapped[str | None]
    created_at: Mapped[datetime]
