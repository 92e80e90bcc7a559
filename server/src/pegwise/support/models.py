from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, UuidKey


class TicketKind(StrEnum):
    GENERAL = "general"
    # "I was asked to pay extra" for a collected order.
    OVERCHARGE = "overcharge"
    # Opened by the server for the balance of a deleted account.
    CLOSED_WALLET = "closed_wallet"


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class MessageAuthor(StrEnum):
    CUSTOMER = "customer"
    SUPPORT = "support"


class Ticket(Base):
    __tablename__ = "tickets"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "status", "created_at", "id"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[UuidKey]
    number: Mapped[int] = mapped_column(BigInteger, Identity(start=101))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    kind: Mapped[TicketKind]
    subject: Mapped[str]
    status: Mapped[TicketStatus]
    # Both are NULL on a ticket that the server opened.
    idempotency_key: Mapped[str | None]
    request_hash: Mapped[str | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class TicketMessage(Base):
    __tablename__ = "ticket_messages"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"), index=True)
    author: Mapped[MessageAuthor]
    text: Mapped[str]
    created_at: Mapped[datetime]


class TicketPhoto(Base):
    __tablename__ = "ticket_photos"

    id: Mapped[UuidKey]
    # NULL from the deletion of the owner's account until the file is deleted.
    ticket_id: Mapped[UUID | None] = mapped_column(ForeignKey("tickets.id"), index=True)
    index: Mapped[int]

    @property
    def file_name(self) -> str:
        return f"{self.id}.jpg"
