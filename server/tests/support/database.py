"""Throwaway databases on the PostgreSQL server that DATABASE_URL names."""

import os

import asyncpg
from sqlalchemy import make_url

from pegwise.core.database import Base

DEFAULT_SERVER_URL = "postgresql://127.0.0.1:5432/postgres"


def get_database_url(database_name: str) -> str:
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_SERVER_URL))
    return server_url.set(database=database_name).render_as_string(hide_password=False)


async def execute_on_server(statement: str) -> None:
    connection = await asyncpg.connect(get_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def drop_database(url: str) -> None:
    await execute_on_server(f'DROP DATABASE IF EXISTS "{make_url(url).database}" WITH (FORCE)')


async def create_database(url: str) -> None:
    await drop_database(url)
    await execute_on_server(f'CREATE DATABASE "{make_url(url).database}"')


async def execute_script(engine, statements):
    async with engine.connect() as connection:
        raw_connection = await connection.get_raw_connection()
        await raw_connection.driver_connection.execute(";".join(statements))


async def snapshot_initial_rows(engine):
    """Keep the rows that the migrations inserted, for `reset_database`."""
    copies = [f"CREATE TABLE initial.{name} AS TABLE {name}" for name in Base.metadata.tables]
    await execute_script(engine, ["CREATE SCHEMA initial", *copies])


async def reset_database(engine):
    tables = Base.metadata.sorted_tables
    deletes = [f"DELETE FROM {table.name}" for table in reversed(tables)]
    inserts = []
    for table in tables:
        columns = ", ".join(f'"{column.name}"' for column in table.columns if not column.computed)
        inserts.append(
            f"INSERT INTO {table.name} ({columns}) SELECT {columns} FROM initial.{table.name}"
        )
    await execute_script(engine, deletes + inserts)
