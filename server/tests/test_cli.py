import pytest
from typer.testing import CliRunner

from pegwise.cli import app
from pegwise.core.settings import Settings
from tests.support.database import get_database_url
from tests.support.servers import find_free_port


@pytest.fixture
def run_command(monkeypatch):
    """Run a command with no setting in its environment but the given ones."""
    unset_variables = {name.upper(): None for name in Settings.model_fields}

    def run_command(name, **variables):
        result = CliRunner().invoke(app, [name], env=unset_variables | variables)
        assert result.exit_code == 1
        [line] = result.output.splitlines()
        return line

    return run_command


def test_serve_names_each_missing_setting(run_command):
    line = run_command("serve")

    for name, field in Settings.model_fields.items():
        assert (f"{name.upper()} is not set" in line) == field.is_required()


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "TRUSTED_PROXIES"])
def test_invalid_setting_is_named_without_its_value(run_command, name):
    line = run_command("serve", **{name: "hunter2"})

    assert f"{name} is not valid" in line
    assert "hunter2" not in line


def test_missing_database_url_is_one_line(run_command):
    assert run_command("migrate") == "Error: DATABASE_URL is not set."


def test_unreachable_database_is_one_line(run_command):
    line = run_command("migrate", DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/pegwise")

    assert line.startswith("Error: PostgreSQL at DATABASE_URL cannot be used")


def test_unknown_database_is_one_line(run_command):
    line = run_command("migrate", DATABASE_URL=get_database_url("pegwise_absent"))

    assert line.endswith('database "pegwise_absent" does not exist')
