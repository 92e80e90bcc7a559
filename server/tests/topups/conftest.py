import pytest

from tests.support.payments import install_fake_provider


@pytest.fixture
def provider(resources, tmp_path):
    return install_fake_provider(resources, tmp_path / "payments")


@pytest.fixture
async def customer(factory):
    return await factory.create_customer()
