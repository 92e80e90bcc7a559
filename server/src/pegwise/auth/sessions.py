"""Bearer tokens and the revocable sessions that they name."""

from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select

from pegwise.auth.models import Role, User, UserSession
from pegwise.core.errors import UnauthenticatedError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.events.publisher import Topic, publish_user_event

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"


class AuthenticatedUser(NamedTuple):
    id: UUID
    phone: str
    name: str | None
    dob: date
    role: Role
    store_id: UUID | None
    session_id: UUID


SESSION_USER_STATEMENT = (
    select(User.id, User.phone, User.name, User.dob, User.role, User.store_id, UserSession.id)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


def load_token_key(unit: UnitOfWork) -> jwt.Key:
    return jwt.Key.load(unit.resources.settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def create_session_token(unit: UnitOfWork, user_id: UUID) -> str:
    user_session = UserSession(
        id=uuid4(), user_id=user_id, created_at=unit.now, expires_at=unit.now + SESSION_LIFETIME
    )
    unit.session.add(user_session)
    return jwt.encode({"sid": str(user_session.id)}, load_token_key(unit), TOKEN_ALGORITHM)


async def authenticate_token(unit: UnitOfWork, token: str) -> AuthenticatedUser:
    """Read the role and store from the database, so that a change applies at once."""
    try:
        claims = jwt.decode(
            token, load_token_key(unit), [TOKEN_ALGORITHM], options={"require": ["sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The bearer token is not valid.") from error
    parameters = {"session_id": UUID(claims["sid"]), "now": unit.now}
    row = (await unit.session.execute(SESSION_USER_STATEMENT, parameters)).first()
    if row is None:
        raise UnauthenticatedError("The session has expired or was revoked.")
    return AuthenticatedUser._make(row)


async def revoke_session(unit: UnitOfWork, user: AuthenticatedUser) -> None:
    await unit.session.execute(delete(UserSession).where(UserSession.id == user.session_id))
    publish_user_event(unit, user.id, Topic.ACCOUNT)


async def revoke_all_sessions(unit: UnitOfWork, user_id: UUID) -> None:
    await unit.session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    publish_user_event(unit, user_id, Topic.ACCOUNT)
