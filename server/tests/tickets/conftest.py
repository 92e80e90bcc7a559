import pytest


@pytest.fixture
async def customer(factory):
    return await factory.create_customer()


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()
