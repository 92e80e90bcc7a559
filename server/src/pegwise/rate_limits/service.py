"""Fixed-window limits. They live in PostgreSQL, so they hold while Redis is down."""

from datetime import timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert

from pegwise.core.errors import RateLimitedError
from pegwise.core.hashing import compute_keyed_hash
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.rate_limits.models import RateLimitCounter


async def consume_rate_limit(unit: UnitOfWork, key: str, limit: int, window: timedelta) -> None:
    """Count one use of `key`, or refuse it. A request that is rolled back does not count."""
    key_hash = compute_keyed_hash(unit.resources.settings, "rate_limit", key)
    has_reset = RateLimitCounter.resets_at <= unit.now
    result = await unit.session.execute(
        insert(RateLimitCounter)
        .values(key_hash=key_hash, use_count=1, resets_at=unit.now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "use_count": case((has_reset, 1), else_=RateLimitCounter.use_count + 1),
                "resets_at": case((has_reset, unit.now + window), else_=RateLimitCounter.resets_at),
            },
        )
        .returning(RateLimitCounter.use_count, RateLimitCounter.resets_at)
    )
    use_count, resets_at = result.one()
    if use_count > limit:
        raise RateLimitedError(f"The limit is {limit} per {window}.", retry_at=resets_at)
