"""Moves money through two API processes and two workers while each service is killed in turn."""

import asyncio
import tempfile
from contextlib import AsyncExitStack, suppress
from functools import partial
from pathlib import Path
from random import Random
from time import monotonic
from typing import Annotated

import httpx
import typer

from fault_run import checks
from fault_run.clients import PRICE_PAISE, Client, Record
from fault_run.services import HOST, PostgresService, Service, SmsGateway, get_program_path
from pegwise.core.resources import create_resources
from pegwise.migrations import upgrade_database
from tests.support.factory import Factory
from tests.support.fake_top_up_provider import FakeTopUpProvider
from tests.support.servers import create_environment, find_free_port, wait_until
from tests.support.settings import create_test_settings

OUTAGE_SECONDS = 5
REQUEST_TIMEOUT_SECONDS = 10
RUN_TIMEOUT_SECONDS = 1_800
CLIENTS_PER_STORE = 5
ALL_DAY_HOURS = [{"day": day, "opens": "00:00", "closes": "00:00"} for day in range(7)]
UNLIMITED = 10**6


async def is_ready(http_client: httpx.AsyncClient) -> bool:
    with suppress(httpx.TransportError):
        return (await http_client.get("/health/ready")).is_success
    return False


async def create_clients(factory: Factory, client_count: int, **shared: object) -> list[Client]:
    product = await factory.create_product()
    clients = []
    for index in range(client_count):
        if index % CLIENTS_PER_STORE == 0:
            store = await factory.create_store(hours=ALL_DAY_HOURS)
            await factory.create_stock_item(store, product, PRICE_PAISE)
            staff = await factory.create_staff(store)
        customer, recipient = await factory.create_customer(), await factory.create_customer()
        accounts = {"customer": customer, "recipient": recipient, "staff": staff}
        clients.append(
            Client(random=Random(index), store=store, product=product, **accounts, **shared)
        )
    return clients


async def inject_faults(targets: list[Service | SmsGateway], record: Record, total: int) -> None:
    """Kill each target at an even share of the operations, and start it again."""
    for index, target in enumerate(targets, start=1):
        while record.operation_count < total * index / (len(targets) + 1):  # noqa: ASYNC110 (polls)
            await asyncio.sleep(0.1)
        print(f"Killing {target.name} after {record.operation_count:,} operations.", flush=True)
        await target.kill()
        await asyncio.sleep(OUTAGE_SECONDS)
        await target.start()


async def run_with_faults(stack: AsyncExitStack, operation_count: int, client_count: int) -> bool:
    directory = Path(stack.enter_context(tempfile.TemporaryDirectory()))

    async def start_services(*services: Service | SmsGateway) -> None:
        for service in services:
            await service.start()
            stack.push_async_callback(service.kill)

    redis_port, api_ports = find_free_port(), [find_free_port(), find_free_port()]
    postgres, gateway = PostgresService(directory), SmsGateway()
    redis_command = ["redis-server", "--bind", HOST, "--port", redis_port, "--save", ""]
    redis = Service("redis", redis_command, directory)
    settings = create_test_settings(
        postgres.url,
        directory,
        database_pool_size=16,
        redis_url=f"redis://{HOST}:{redis_port}/0",
        smtp_port=gateway.port,
        requests_per_address_per_minute=UNLIMITED,
        code_requests_per_phone_per_hour=UNLIMITED,
        gifts_per_sender_per_day=UNLIMITED,
    )
    environment = create_environment(
        settings,
        top_up_provider="tests.support.environment_provider:create_provider",
        payment_state_directory=directory / "payments",
        pythonpath=Path.cwd(),
    )
    create_service = partial(Service, directory=directory, env=environment)
    celery = [get_program_path("celery"), "-A", "pegwise.worker"]
    apis = [
        create_service(f"api-{port}", [get_program_path("pegwise"), "serve", "--port", port])
        for port in api_ports
    ]
    workers = [
        create_service(name, [*celery, "worker", "--concurrency=2", f"--hostname={name}"])
        for name in ("worker-1", "worker-2")
    ]
    beat = create_service("beat", [*celery, "beat", "--schedule", directory / "schedule"])
    http_clients = [
        await stack.enter_async_context(
            httpx.AsyncClient(
                base_url=f"http://{HOST}:{port}",
                timeout=REQUEST_TIMEOUT_SECONDS,
                limits=httpx.Limits(max_connections=None, max_keepalive_connections=0),
                trust_env=False,
            )
        )
        for port in api_ports
    ]

    await start_services(postgres, redis, gateway, *apis)
    for http_client in http_clients:
        await wait_until(partial(is_ready, http_client), timeout_seconds=180)
    await asyncio.to_thread(upgrade_database, settings)
    await start_services(*workers, beat)
    factory = Factory(create_resources(settings))
    stack.push_async_callback(factory.resources.close)
    record = Record()
    clients = await create_clients(
        factory,
        client_count,
        http_clients=http_clients,
        gateway=gateway,
        provider=FakeTopUpProvider(directory / "payments"),
        record=record,
    )

    started_at = monotonic()
    # The processes are killed first, so that all of them then live through the other outages.
    targets = [apis[0], workers[0], redis, postgres, gateway]
    await asyncio.gather(
        inject_faults(targets, record, operation_count),
        *(client.run_until(operation_count) for client in clients),
    )
    print(
        f"{record.operation_count:,} operations in {monotonic() - started_at:.0f} s: "
        f"{len(record.payments):,} payments, of which {len(record.gift_phones):,} gifts; "
        f"{record.retry_count:,} retries; refusals {dict(record.refusals)}."
    )
    # This process's own connections did not survive PostgreSQL's restart.
    await factory.resources.engine.dispose()
    await wait_until(partial(checks.has_no_pending_work, factory), timeout_seconds=600)

    results = {
        "Every process is running": all(item.is_running for item in [*apis, *workers, beat]),
        "Both API processes are ready": all([await is_ready(item) for item in http_clients]),
        "Each acknowledged payment exists once, and no other": (
            await checks.matches_acknowledged_payments(factory, record)
        ),
        "Every gift SMS was sent": checks.has_sent_every_gift_sms(gateway, record),
        "Reconcile passes": checks.passes_reconciliation(environment),
    }
    await checks.add_one_paisa(factory, clients[0].customer)
    results["Reconcile fails after tampering"] = not checks.passes_reconciliation(environment)
    for name, has_passed in results.items():
        print(f"{'PASS' if has_passed else 'FAIL'}  {name}")
    return all(results.values())


def start_fault_run(
    operations: Annotated[int, typer.Option(min=100, max=100_000)] = 10_000,
    clients: Annotated[int, typer.Option(min=1, max=500)] = 200,
) -> None:
    async def run_bounded() -> bool:
        async with AsyncExitStack() as stack, asyncio.timeout(RUN_TIMEOUT_SECONDS):
            return await run_with_faults(stack, operations, clients)

    raise typer.Exit(0 if asyncio.run(run_bounded()) else 1)


if __name__ == "__main__":
    app = typer.Typer(pretty_exceptions_enable=False, add_completion=False)
    app.command()(start_fault_run)
    app()
