import asyncio

import pytest
from typer.testing import CliRunner

from pegwise.auth.models import Role, User
from pegwise.cli import app


@pytest.fixture
def run_command(resources, database_url):
    async def run_command(*arguments):
        environment = {"DATABASE_URL": database_url}
        return await asyncio.to_thread(CliRunner().invoke, app, arguments, env=environment)

    return run_command


async def test_create_admin_is_repeatable(factory, run_command):
    results = [await run_command("create-admin", "091609 12345") for _ in range(2)]

    [user] = await factory.load_rows(User)

    assert [result.exit_code for result in results] == [0, 0]
    assert (user.phone, user.role) == ("+919160912345", Role.ADMIN)


async def test_create_admin_explains_a_foreign_number(run_command):
    result = await run_command("create-admin", "+44 7911 123456")

    assert (result.exit_code, result.stderr) == (1, "Error: phone has country code +44, not +91.\n")


@pytest.mark.parametrize("attribute", ["id", "licence_number", "name"])
async def test_assign_staff_resolves_the_store(factory, run_command, attribute):
    await factory.create_store()
    store = await factory.create_store(name="Adyar Cellars")

    await run_command("assign-staff", "9160912345", str(getattr(store, attribute)).upper())

    [user] = await factory.load_rows(User)
    assert (user.role, user.store_id) == (Role.STAFF, store.id)


async def test_assign_staff_lists_the_stores_of_an_ambiguous_name(factory, run_command):
    stores = [await factory.create_store(name="Wine Shop") for _ in range(2)]

    result = await run_command("assign-staff", "9160912345", "Wine Shop")

    assert result.exit_code == 1
    assert all(str(store.id) in result.stderr for store in stores)


async def test_assign_staff_to_an_unknown_store_creates_no_account(factory, run_command):
    result = await run_command("assign-staff", "9160912345", "Nowhere")

    assert result.exit_code == 1
    assert await factory.load_rows(User) == []
