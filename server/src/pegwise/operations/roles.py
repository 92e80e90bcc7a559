"""Roles by phone number. A number without an account gets one, to use at its first sign-in."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.auth.models import Role, User
from pegwise.auth.users import find_or_create_user
from pegwise.core.phone import normalize_phone
from pegwise.operations.errors import UserIsAdminError


async def grant_admin_role(session: AsyncSession, phone: str, now: datetime) -> User:
    user = await find_or_create_user(session, normalize_phone(phone), now)
    user.role = Role.ADMIN
    user.store_id = None
    return user


async def grant_staff_role(
    session: AsyncSession, phone: str, store_id: UUID, now: datetime
) -> User:
    """A person works at one store, so this replaces any earlier assignment."""
    user = await find_or_create_user(session, normalize_phone(phone), now)
    if user.role == Role.ADMIN:
        raise UserIsAdminError("phone belongs to an admin, who already has access to every store.")
    user.role = Role.STAFF
    user.store_id = store_id
    return user
