from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.core.database import Base, UuidKey


class Role(StrEnum):
    CUSTOMER = "customer"
    STAFF = "staff"
    ADMIN = "admin"


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    ORDER = "order"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidKey]
    # E.164; NULL once the account is deleted.
    phone: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str | None]
    # NULL until a person who was given a role by phone number first signs in.
    dob: Mapped[date | None]
    role: Mapped[Role] = mapped_column(default=Role.CUSTOMER)
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"), index=True)
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class UserSession(Base):
    """What a bearer token names. Deleting the row revokes the token."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class OneTimeCode(Base):
    __tablename__ = "one_time_codes"

    phone: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    # NULL once the code is used or locked.
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    resend_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(server_default="0")
    locked_until: Mapped[datetime | None]


class AgeBlock(Base):
    __tablename__ = "age_blocks"

    phone_hash: Mapped[str] = mapped_column(primary_key=True)
    min_age: Mapped[int]
    expires_at: Mapped[datetime]
