"""Resources whose PostgreSQL and Redis a test can disconnect."""

from contextlib import asynccontextmanager
from dataclasses import replace

from sqlalchemy import make_url

from pegwise.core.resources import create_resources
from tests.support.servers import TcpProxy


async def start_proxy(service_url, default_port):
    url = make_url(str(service_url))
    proxy = TcpProxy(url.host, url.port or default_port)
    await proxy.start()
    return proxy, url.set(host="127.0.0.1", port=proxy.port).render_as_string(hide_password=False)


@asynccontextmanager
async def create_proxied_resources(resources):
    """Yield a copy of `resources`, its PostgreSQL proxy and its Redis proxy."""
    database_proxy, database_url = await start_proxy(resources.settings.database_url, 5432)
    redis_proxy, redis_url = await start_proxy(resources.settings.redis_url, 6379)
    urls = {"database_url": database_url, "redis_url": redis_url}
    proxied_resources = replace(
        create_resources(resources.settings.model_copy(update=urls)),
        clock=resources.clock,
        sms_sender=resources.sms_sender,
    )
    try:
        yield proxied_resources, database_proxy, redis_proxy
    finally:
        await proxied_resources.close()
        database_proxy.stop()
        redis_proxy.stop()
