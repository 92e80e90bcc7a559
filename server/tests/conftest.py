"""Each test process migrates a database of its own. Tests commit, and rows are deleted between."""

import asyncio
import os
from dataclasses import replace

import pytest
from httpx import ASGITransport, AsyncClient

from pegwise.core.resources import create_resources
from pegwise.main import create_api
from pegwise.migrations import upgrade_database
from tests.support.database import (
    create_database,
    drop_database,
    get_database_url,
    reset_database,
    snapshot_initial_rows,
)
from tests.support.factory import Factory
from tests.support.fakes import FakeClock, FakeSmsSender
from tests.support.settings import create_test_settings
from tests.support.shop import create_shop


@pytest.fixture(scope="session")
async def database_url():
    url = get_database_url(f"pegwise_test_{os.getpid()}")
    await create_database(url)
    yield url
    await drop_database(url)


@pytest.fixture(scope="session")
async def process_resources(database_url, tmp_path_factory):
    settings = create_test_settings(database_url, tmp_path_factory.mktemp("photos"))
    await asyncio.to_thread(upgrade_database, settings)
    resources = create_resources(settings)
    await snapshot_initial_rows(resources.engine)
    yield resources
    await resources.close()


@pytest.fixture(scope="session")
def api():
    return create_api()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def sms():
    return FakeSmsSender()


@pytest.fixture
async def resources(process_resources, clock, sms, tmp_path):
    """Resources of one test: it may replace any adapter or setting."""
    await reset_database(process_resources.engine)
    settings = process_resources.settings.model_copy(update={"photo_directory": tmp_path})
    resources = replace(process_resources, settings=settings, clock=clock, sms_sender=sms)
    yield resources
    await resources.background_jobs.wait_until_idle()


@pytest.fixture
async def client(api, resources):
    """An anonymous client. A call returns once the jobs that follow its commit are done."""

    async def wait_for_background_jobs(_response):
        await resources.background_jobs.wait_until_idle()

    api.state.resources = resources
    async with AsyncClient(
        transport=ASGITransport(api),
        base_url="http://pegwise.test",
        event_hooks={"response": [wait_for_background_jobs]},
    ) as client:
        yield client


@pytest.fixture
def factory(resources):
    return Factory(resources)


@pytest.fixture
async def shop(client, factory, sms):
    return await create_shop(client, factory, sms)


@pytest.fixture
async def recipient(factory):
    return await factory.create_customer()
