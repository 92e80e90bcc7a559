from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.auth.models import User
from pegwise.core.errors import UnauthenticatedError


async def lock_active_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the caller's row, and refuse if the account was deleted since authentication.

    Take this lock before any other. It is FOR UPDATE, as erasing `phone` needs: that mode waits
    for payments in progress, whose idempotency records reference the user.
    """
    user = await session.get_one(User, user_id, with_for_update=True)
    if user.deleted_at:
        raise UnauthenticatedError("The account was deleted.")
    return user
