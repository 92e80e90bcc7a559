from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.auth.models import User
from pegwise.wallet.models import Wallet


async def find_user_by_phone(session: AsyncSession, phone: str) -> User | None:
    return await session.scalar(select(User).where(User.phone == phone))


async def find_or_create_user(session: AsyncSession, phone: str, now: datetime) -> User:
    """Return the account of the E.164 number `phone`. Every account has a wallet."""
    statement = insert(User).values(phone=phone, created_at=now).on_conflict_do_nothing()
    if user := await session.scalar(statement.returning(User)):
        session.add(Wallet(user_id=user.id))
        return user
    return (await session.scalars(select(User).where(User.phone == phone))).one()
