import asyncio
from typing import Literal

from fastapi import APIRouter
from redis.asyncio import Redis
from redis.exceptions import RedisError
from sqlalchemy import literal, select

from pegwise.core.schemas import ApiModel
from pegwise.core.unit_of_work import Unit

DATABASE_TIMEOUT_SECONDS = 3

router = APIRouter(tags=["health"])


class HealthReport(ApiModel):
    status: Literal["ok", "degraded"]


async def is_redis_reachable(redis: Redis) -> bool:
    try:
        return await redis.ping()
    except RedisError:
        return False


@router.get("/health/live")
async def get_liveness() -> HealthReport:
    """Succeed while the process runs, whatever the state of PostgreSQL and Redis."""
    return HealthReport(status="ok")


@router.get("/health/ready")
async def get_readiness(unit: Unit) -> HealthReport:
    """Answer 503 without PostgreSQL. Without Redis the API still serves, and is `degraded`."""
    async with asyncio.timeout(DATABASE_TIMEOUT_SECONDS):
        await unit.session.execute(select(literal(1)))
    return HealthReport(
        status="ok" if await is_redis_reachable(unit.resources.redis) else "degraded"
    )
