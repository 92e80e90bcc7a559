from collections.abc import Awaitable, Callable
from typing import Annotated

import typer
from sqlalchemy import Text, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.core.clock import get_system_time
from pegwise.core.command_line import run_in_transaction
from pegwise.core.errors import InvalidRequestError, NotFoundError, ProblemError
from pegwise.operations.roles import grant_admin_role, grant_staff_role
from pegwise.stores.models import Store

commands = typer.Typer()


async def resolve_store(session: AsyncSession, reference: str) -> Store:
    """Return the one store whose id, licence number or name is `reference`, in any letter case."""
    columns = (cast(Store.id, Text), Store.licence_number, Store.name)
    is_match = or_(*(func.lower(column) == func.lower(reference) for column in columns))
    stores = (await session.scalars(select(Store).where(is_match).order_by(Store.id))).all()
    if not stores:
        raise NotFoundError(f"No store has the id, licence number or name {reference!r}.")
    if len(stores) > 1:
        lines = [f"{store.id}  {store.name}, {store.address} ({store.area_id})" for store in stores]
        heading = f"{reference!r} matches {len(stores)} stores; pass one of these ids:"
        raise InvalidRequestError("\n".join([heading, *lines]))
    return stores[0]


def print_outcome(operation: Callable[[AsyncSession], Awaitable[str]]) -> None:
    try:
        typer.echo(run_in_transaction(operation))
    except ProblemError as error:
        typer.echo(error.detail, err=True)
        raise typer.Exit(1) from error


@commands.command("create-admin")
def create_admin(phone: str) -> None:
    """Give a mobile number the admin role. It needs no account yet."""

    async def grant_role(session: AsyncSession) -> str:
        user = await grant_admin_role(session, phone, get_system_time())
        return f"{user.phone} is an admin."

    print_outcome(grant_role)


@commands.command("assign-staff")
def assign_staff(
    phone: str,
    store: Annotated[str, typer.Argument(help="An id, or an unambiguous licence number or name.")],
) -> None:
    """Make a mobile number staff of one store. It needs no account yet."""

    async def grant_role(session: AsyncSession) -> str:
        resolved_store = await resolve_store(session, store)
        user = await grant_staff_role(session, phone, resolved_store.id, get_system_time())
        return f"{user.phone} is staff of {resolved_store.name} ({resolved_store.id})."

    print_outcome(grant_role)
