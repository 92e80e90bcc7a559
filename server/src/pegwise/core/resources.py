"""The connections and adapters of one process."""

import pkgutil
from dataclasses import dataclass, field

from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine

from pegwise.adapters.ip_locator import IpLocator
from pegwise.adapters.sms_sender import SmsSender, SmtpSmsSender
from pegwise.adapters.top_up_provider import TopUpProvider
from pegwise.core.background import BackgroundJobs
from pegwise.core.clock import Clock, get_system_time
from pegwise.core.database import create_database_engine
from pegwise.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 2


@dataclass
class Resources:
    settings: Settings
    engine: AsyncEngine
    redis: Redis
    sms_sender: SmsSender
    ip_locator: IpLocator
    top_up_provider: TopUpProvider | None
    clock: Clock = get_system_time
    background_jobs: BackgroundJobs = field(default_factory=BackgroundJobs)

    async def close(self) -> None:
        await self.background_jobs.wait_until_idle()
        await self.redis.aclose()
        await self.engine.dispose()


def create_resources(settings: Settings) -> Resources:
    engine = create_database_engine(settings)
    provider_path = settings.top_up_provider
    return Resources(
        settings=settings,
        engine=engine,
        redis=Redis.from_url(
            str(settings.redis_url),
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        ),
        sms_sender=SmtpSmsSender(settings),
        ip_locator=IpLocator(settings.ip_database_path),
        top_up_provider=pkgutil.resolve_name(provider_path)() if provider_path else None,
    )
