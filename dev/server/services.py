"""PostgreSQL and Redis, which the developer runs. A failure is one line."""

import sys

import asyncpg
from redis import Redis, RedisError
from sqlalchemy import make_url

from pegwise.core.database import CONNECT_TIMEOUT_SECONDS
from pegwise.core.settings import Settings


def check_redis(settings: Settings) -> None:
    url = settings.redis_url
    try:
        with Redis.from_url(str(url), socket_connect_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError as error:
        sys.exit(f"Redis is not reachable at {url.host}:{url.port} (REDIS_URL): {error}")


async def prepare_database(settings: Settings, *, reset: bool) -> None:
    """Create the database of DATABASE_URL if it is missing; with `reset`, drop it first."""
    url = make_url(str(settings.database_url))
    server_url = url.set(drivername="postgresql", database="postgres")
    try:
        connection = await asyncpg.connect(
            server_url.render_as_string(hide_password=False), timeout=CONNECT_TIMEOUT_SECONDS
        )
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(f"PostgreSQL is not reachable at {url} (DATABASE_URL): {error}")
    try:
        quoted_name = await connection.fetchval("SELECT quote_ident($1)", url.database)
        if reset:
            await connection.execute(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
        if not await connection.fetch("SELECT FROM pg_database WHERE datname = $1", url.database):
            await connection.execute(f"CREATE DATABASE {quoted_name}")
    except asyncpg.PostgresError as error:
        sys.exit(f"PostgreSQL did not create {url} (DATABASE_URL): {error}")
    finally:
        await connection.close()
