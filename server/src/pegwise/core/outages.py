"""Telling a database that cannot be used from a defect in the code."""

import sqlalchemy.exc
from asyncpg import PostgresError

from pegwise.core.errors import ProblemError

# Prefixes of SQLSTATE codes: connection, authorisation, unknown database, resources, operator
# intervention, and a table that the migrations have not created.
OUTAGE_SQLSTATES = ("08", "28", "3D", "53", "57", "42P01")


class ServiceUnavailableError(ProblemError):
    """The outcome of a write is unknown: the connection may have failed during the commit."""

    status = 503
    code = "service_unavailable"


def get_driver_error(error: BaseException) -> BaseException:
    return error.orig if isinstance(error, sqlalchemy.exc.DBAPIError) and error.orig else error


def get_sqlstate(error: BaseException) -> str | None:
    return getattr(get_driver_error(error), "sqlstate", None)


def is_database_outage(error: BaseException) -> bool:
    if isinstance(error, sqlalchemy.exc.DBAPIError) and error.connection_invalidated:
        return True
    if isinstance(error, sqlalchemy.exc.DBAPIError | PostgresError):
        return (get_sqlstate(error) or "").startswith(OUTAGE_SQLSTATES)
    # asyncpg lets socket errors through; an OSError with a filename is from the file system.
    is_socket_error = isinstance(error, OSError) and error.filename is None
    return is_socket_error or isinstance(error, sqlalchemy.exc.TimeoutError)


def describe_database_error(error: BaseException) -> str:
    reason = str(get_driver_error(error)).partition("\n")[0] or type(error).__name__
    return f"Error: PostgreSQL at DATABASE_URL cannot be used: {reason}"
