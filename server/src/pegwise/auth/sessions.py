"""Bearer tokens and the revocable sessions that they name."""

from datetime import date, timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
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


def load_token_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


@lru_cache(maxsize=10_000)
def decode_session_id(token: str, secret_key: SecretStr) -> UUID:
    """Memoized: the result never changes, because expiry and revocation are in the database."""
    try:
        claims = jwt.decode(
            token, load_token_key(secret_key), [TOKEN_ALGORITHM], options={"require": ["sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The bearer token is not valid.") from error
    return UUID(claims["sid"])


def create_session_token(unit: UnitOfWork, user_id: UUID) -> str:
    user_session = UserSession(
        id=uuid4(), user_id=user_id, created_at=unit.now, expires_at=unit.now + SESSION_LIFETIME
    )
    unit.session.add(user_session)
    key = load_token_key(unit.resources.settings.secret_key)
    return jwt.encode({"sid": str(user_session.id)}, key, TOKEN_ALGORITHM)


async def authenticate_token(unit: UnitOfWork, token: str) -> AuthenticatedUser:
    """Read the role and store from the database, so that a change applies at once."""
    session_id = decode_session_id(token, unit.resources.settings.secret_key)
    parameters = {"session_id": session_id, "now": unit.now}
    rows = await unit.fetch_rows(SESSION_USER_STATEMENT, parameters)
    if not rows:
        raise UnauthenticatedError("The session has expired or was revoked.")
    return AuthenticatedUser._make(rows[0])


async def revoke_session(unit: UnitOfWork, user: AuthenticatedUser) -> None:
    await unit.session.execute(delete(UserSession).where(UserSession.id == user.session_id))
    publish_user_event(unit, user.id, Topic.ACCOUNT)


async def revoke_all_sessions(unit: UnitOfWork, user_id: UUID) -> None:
    await unit.session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    publish_user_event(unit, user_id, Topic.ACCOUNT)
