from httpx import ASGITransport, AsyncClient


def create_app_client(app, address="127.0.0.1"):
    """A client of `app` whose requests come from `address`."""
    transport = ASGITransport(app, client=(address, 50000))
    return AsyncClient(transport=transport, base_url="http://pegwise.test")
