"""The development backend: database, sample data, SMS inbox, API and worker.

Run `server/.venv/bin/python -m dev.server` from the repository root. Backends with different
API_PORT and DATABASE_URL values can share one PostgreSQL and one Redis.
"""

import asyncio
import logging
import os
import shutil
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
import uvicorn

from dev.server.app import create_dev_app
from dev.server.inbox import SmsInbox
from dev.server.sample_data import load_sample_data
from dev.server.services import check_redis, prepare_database
from dev.server.settings import DevSettings, create_dev_resources
from pegwise.migrations import upgrade_database

SHUTDOWN_TIMEOUT_SECONDS = 5


def open_api_socket(settings: DevSettings) -> socket.socket:
    try:
        api_socket = socket.create_server((settings.api_host, settings.api_port))
    except OSError as error:
        sys.exit(f"Cannot listen on API_PORT {settings.api_port}: {error.strerror}")
    # asyncio does not set this on a socket that it is given, and each response would wait 40 ms.
    api_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return api_socket


@contextmanager
def run_worker(settings: DevSettings) -> Iterator[None]:
    command = [
        *(sys.executable, "-m", "celery", "--quiet", "--app", "dev.server.worker"),
        *("worker", "--pool", "solo", "--without-gossip", "--without-mingle"),
        *("--without-heartbeat", "--beat", "--scheduler", "celery.beat.Scheduler"),
    ]
    environment = os.environ | {"SMTP_PORT": str(settings.smtp_port), "C_FORCE_ROOT": "1"}
    with subprocess.Popen(command, env=environment) as worker:
        try:
            yield
        finally:
            worker.terminate()
            worker.wait()


async def serve_backend(
    settings: DevSettings, api_socket: socket.socket, smtp_socket: socket.socket
) -> None:
    resources = create_dev_resources(settings)
    await load_sample_data(resources)
    inbox = SmsInbox()
    config = uvicorn.Config(
        create_dev_app(resources, inbox),
        log_config=None,
        timeout_keep_alive=75,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    async with await inbox.start_server(smtp_socket):
        print(f"API: {settings.public_url}  SMS inbox: {settings.public_url}/dev/sms", flush=True)
        await uvicorn.Server(config).serve([api_socket])


def start_backend(
    reset: Annotated[bool, typer.Option(help="Drop the database and its files first.")] = False,
) -> None:
    """Create and migrate the database, load sample data once, and serve until interrupted."""
    # SIGTERM unwinds the stack as Ctrl-C does, which stops the worker.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    smtp_socket = socket.create_server(("127.0.0.1", 0))
    settings = DevSettings(smtp_port=smtp_socket.getsockname()[1])
    logging.basicConfig(level=settings.log_level)
    api_socket = open_api_socket(settings)
    check_redis(settings)
    asyncio.run(prepare_database(settings, reset=reset))
    if reset:
        shutil.rmtree(settings.data_directory, ignore_errors=True)
    upgrade_database(settings)
    with run_worker(settings):
        asyncio.run(serve_backend(settings, api_socket, smtp_socket))


typer.run(start_backend)
