"""Real servers on loopback ports: the API in this process or its own, a proxy, an SMTP gateway."""

import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import httpx
import uvicorn
from aiosmtpd.smtp import SMTP

PEGWISE_PATH = Path(sys.executable).with_name("pegwise")


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


async def wait_until(predicate, timeout_seconds=60):
    """Poll the async `predicate` and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            if result := await predicate():
                return result
            await asyncio.sleep(0.05)


def create_environment(settings, **overrides):
    """The environment of a production process that has `settings`."""
    values = settings.model_dump(mode="json", exclude_defaults=True)
    values["secret_key"] = settings.secret_key.get_secret_value()
    variables = {name.upper(): str(value) for name, value in (values | overrides).items()}
    return os.environ | variables


@asynccontextmanager
async def run_process(*command, log_path, **options):
    with log_path.open("ab") as log_file:
        process = await asyncio.create_subprocess_exec(
            *command, stdout=log_file, stderr=log_file, **options
        )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()


@asynccontextmanager
async def connect_to_api(process, port):
    """Yield a client once the API in `process` is live."""
    async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30) as client:

        async def is_live():
            assert process.returncode is None
            with suppress(httpx.TransportError):
                return (await client.get("/health/live")).is_success

        await wait_until(is_live)
        yield client


@asynccontextmanager
async def run_api_process(environment, log_path):
    """Run `pegwise serve`; yield the process and a client."""
    port = find_free_port()
    command = (PEGWISE_PATH, "serve", "--port", str(port))
    async with (
        run_process(*command, log_path=log_path, env=environment) as process,
        connect_to_api(process, port) as client,
    ):
        yield process, client


@asynccontextmanager
async def serve_app(app, **options):
    """Serve `app` on this event loop and yield its port."""
    server = uvicorn.Server(uvicorn.Config(app, port=0, log_config=None, **options))
    task = asyncio.create_task(server.serve())

    async def has_started():
        return server.started

    await wait_until(has_started)
    try:
        yield server.servers[0].sockets[0].getsockname()[1]
    finally:
        server.should_exit = True
        await task


class TcpProxy:
    """Stopping it is an outage of the service behind it for this test alone."""

    def __init__(self, target_host, target_port):
        self.port = find_free_port()
        self._target = (target_host, target_port)
        self._writers = []

    async def start(self):
        self._server = await asyncio.start_server(self._connect_client, "127.0.0.1", self.port)

    def drop_connections(self):
        for writer in self._writers:
            writer.close()

    def stop(self):
        self._server.close()
        self.drop_connections()

    async def _connect_client(self, client_reader, client_writer):
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        self._writers += [client_writer, target_writer]
        await asyncio.gather(
            self._copy_stream(client_reader, target_writer),
            self._copy_stream(target_reader, client_writer),
        )

    @staticmethod
    async def _copy_stream(reader, writer):
        with suppress(ConnectionError):
            while data := await reader.read(65536):
                writer.write(data)
        writer.close()


class SmtpGateway:
    """Keeps the envelopes that it accepts. `reply` is its answer to each message."""

    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return self.reply


@asynccontextmanager
async def run_smtp_gateway():
    gateway = SmtpGateway()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(gateway, hostname="localhost"), "127.0.0.1", 0)
    gateway.port = server.sockets[0].getsockname()[1]
    async with server:
        yield gateway
