"""The declarative base and the engine."""

from datetime import datetime
from enum import Enum as PythonEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from pegwise.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
# The lowest score that the `<%` operator of pg_trgm accepts.
MIN_WORD_SIMILARITY = 0.35
SERVER_SETTINGS = {
    "pg_trgm.word_similarity_threshold": str(MIN_WORD_SIMILARITY),
    # Compiling takes longer than any query of a request.
    "jit": "off",
}

UuidKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
PaiseColumn = Annotated[int, mapped_column(BigInteger)]


def get_enum_values(enum_class: type[PythonEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 (SQLAlchemy declares this attribute)
        str: Text,
        datetime: DateTime(timezone=True),
        PythonEnum: Enum(PythonEnum, native_enum=False, length=32, values_callable=get_enum_values),
    }


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        make_url(str(settings.database_url)).set(drivername="postgresql+asyncpg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS, "server_settings": SERVER_SETTINGS},
    )
