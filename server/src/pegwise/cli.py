"""The `pegwise` operator command. Each feature adds its own in a `commands` module."""

import json
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError

from pegwise.core.errors import ProblemError
from pegwise.core.features import import_feature_modules
from pegwise.core.json_logging import configure_logging
from pegwise.core.outages import describe_database_error, is_database_outage
from pegwise.core.settings import DatabaseSettings, describe_invalid_settings, load_settings
from pegwise.main import create_openapi_document
from pegwise.migrations import upgrade_database

SHUTDOWN_TIMEOUT_SECONDS = 20
# Above the 60 s idle timeout of common load balancers, which otherwise reuse a closing connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
MAX_WEBSOCKET_MESSAGE_BYTES = 4096

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

for module in import_feature_modules("commands"):
    app.add_typer(module.commands)


@contextmanager
def report_operator_errors() -> Iterator[None]:
    """Turn an error that the operator can correct into one line instead of a traceback."""
    try:
        yield
    except ProblemError as error:
        typer.echo(f"Error: {error.detail}", err=True)
        raise typer.Exit(1) from error
    except Exception as error:
        if isinstance(error, ValidationError) and error.title == DatabaseSettings.__name__:
            sys.exit(describe_invalid_settings(error))
        if is_database_outage(error):
            sys.exit(describe_database_error(error))
        raise


@app.callback()
def prepare_command(context: typer.Context) -> None:
    """Run and operate the Pegwise server."""
    context.with_resource(report_operator_errors())


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of API processes.")] = 1,
) -> None:
    """Serve the API until SIGINT or SIGTERM."""
    settings = load_settings()
    configure_logging(settings.log_level)
    uvicorn.run(
        "pegwise.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        server_header=False,
        proxy_headers=bool(settings.trusted_proxies),
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    upgrade_database(DatabaseSettings())


@app.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_openapi_document(), indent=2))
