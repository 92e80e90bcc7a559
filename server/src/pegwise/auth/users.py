from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.auth.models import User
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.wallet.closing import inherit_wallet_limits
from pegwise.wallet.models import Wallet


async def find_user_by_phone(session: AsyncSession, phone: str) -> User | None:
    return await session.scalar(select(User).where(User.phone == phone))


async def find_or_create_user(session: AsyncSession, phone: str, now: datetime) -> User:
    """Return the account of the E.164 number `phone`. Every account has a wallet."""
    user = await find_user_by_phone(session, phone)
    if user is None:
        user = User(phone=phone, created_at=now)
        session.add(user)
        await session.flush()
        session.add(Wallet(user_id=user.id))
    return user


async def sign_up_user(unit: UnitOfWork, phone: str) -> User:
    """Return the account for a first sign-in, with the limits of a deleted one of that number."""
    user = await find_or_create_user(unit.session, phone, unit.now)
    await inherit_wallet_limits(unit, user.id, phone)
    return user
