import pytest


@pytest.fixture
async def call_as_admin(client, factory):
    admin = await factory.create_admin(name="Meera")

    async def call_as_admin(method, path, body=None, **query):
        url = f"/admin/{path}"
        return await client.request(method, url, json=body, params=query, headers=admin.headers)

    return call_as_admin
