from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.auth.models import User, UserSession
from pegwise.core.counting import count_rows
from pegwise.core.errors import NotFoundError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.operations.schemas import AdminUserView
from pegwise.stores.models import Store
from pegwise.wallet.models import Wallet


async def load_user(session: AsyncSession, user_id: UUID, *, lock: bool = False) -> User:
    user = await session.get(User, user_id, with_for_update={"key_share": True} if lock else None)
    if user is None:
        raise NotFoundError(f"No user has id {user_id}.")
    return user


async def build_user_view(unit: UnitOfWork, user: User) -> AdminUserView:
    wallet = await unit.session.get_one(Wallet, user.id)
    store = await unit.session.get(Store, user.store_id) if user.store_id else None
    return AdminUserView(
        id=user.id,
        phone=user.phone,
        name=user.name,
        dob=user.dob,
        role=user.role,
        store_id=user.store_id,
        store_name=store.name if store else None,
        balance_paise=wallet.balance_paise,
        session_count=await count_rows(
            unit.session, UserSession.user_id == user.id, UserSession.expires_at > unit.now
        ),
        created_at=user.created_at,
        deleted_at=user.deleted_at,
    )
