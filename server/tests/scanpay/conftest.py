import pytest


@pytest.fixture
async def store(factory):
    return await factory.create_store()


@pytest.fixture
async def staff(factory, store):
    return await factory.create_staff(store)


@pytest.fixture
async def customer(factory):
    return await factory.create_customer(balance_paise=100_000)
