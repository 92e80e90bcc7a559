import asyncio

from alembic import context
from sqlalchemy import Connection

from pegwise.core.database import Base, create_database_engine
from pegwise.core.features import import_feature_modules
from pegwise.core.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_database_engine(context.config.attributes.get("settings") or DatabaseSettings())
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


import_feature_modules("models")
asyncio.run(connect_and_migrate())
