from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.core.clock import get_system_time
from pegwise.core.command_line import run_in_transaction
from pegwise.operations.roles import grant_admin_role, grant_staff_role
from pegwise.stores.service import resolve_store

commands = typer.Typer()


@commands.command("create-admin")
def create_admin(phone: str) -> None:
    """Give a mobile number the admin role. It needs no account yet."""

    async def grant_role(session: AsyncSession) -> str:
        user = await grant_admin_role(session, phone, get_system_time())
        return f"{user.phone} is an admin."

    typer.echo(run_in_transaction(grant_role))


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

    typer.echo(run_in_transaction(grant_role))
