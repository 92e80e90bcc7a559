"""Who may call a route."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pegwise.auth.models import Role
from pegwise.auth.sessions import AuthenticatedUser, authenticate_token
from pegwise.core.errors import ForbiddenError, UnauthenticatedError
from pegwise.core.unit_of_work import Unit

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]
StoreIdPath = Annotated[UUID, Path(alias="storeId")]


async def get_current_user(unit: Unit, credentials: Credentials) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token.")
    return await authenticate_token(unit, credentials.credentials)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]


async def require_admin(user: CurrentUser) -> AuthenticatedUser:
    if user.role != Role.ADMIN:
        raise ForbiddenError("This route needs the admin role.")
    return user


def check_store_access(user: AuthenticatedUser, store_id: UUID) -> None:
    if user.role != Role.ADMIN and not (user.role == Role.STAFF and user.store_id == store_id):
        raise ForbiddenError(f"This route needs an admin or the staff of store {store_id}.")


async def require_store_operator(user: CurrentUser, store_id: StoreIdPath) -> AuthenticatedUser:
    check_store_access(user, store_id)
    return user


Admin = Annotated[AuthenticatedUser, Depends(require_admin)]
# For routes under /stores/{storeId}: that store's staff, or an admin.
StoreOperator = Annotated[AuthenticatedUser, Depends(require_store_operator)]
