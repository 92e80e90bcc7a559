"""The `pegwise` operator command. Each feature adds its own in a `commands` module."""

import json

import typer

from pegwise.core.features import import_feature_modules
from pegwise.core.settings import DatabaseSettings
from pegwise.main import create_openapi_document
from pegwise.migrations import upgrade_database

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

for module in import_feature_modules("commands"):
    app.add_typer(module.commands)


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    upgrade_database(DatabaseSettings())


@app.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_openapi_document(), indent=2))
