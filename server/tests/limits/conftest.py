import pytest


@pytest.fixture
async def store(factory):
    return await factory.create_store()


@pytest.fixture
async def customer(factory):
    return await factory.create_customer(balance_paise=500_000)
