import asyncio

import pytest
from typer.testing import CliRunner

from pegwise.cli import app


@pytest.fixture
def run_import(resources, database_url, tmp_path):
    """Run an import command on a file with the given content."""

    async def run_command(command, content, *options):
        path = tmp_path / "input"
        path.write_bytes(content)
        arguments = [command, str(path), *options]
        runner = CliRunner(env={"DATABASE_URL": database_url})
        return await asyncio.to_thread(runner.invoke, app, arguments)

    return run_command
