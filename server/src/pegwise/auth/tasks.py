from sqlalchemy import delete

from pegwise.auth.models import AgeBlock, OneTimeCode, UserSession
from pegwise.auth.one_time_codes import LOCK_DURATION
from pegwise.core.resources import Resources
from pegwise.core.sweeps import Sweep
from pegwise.core.unit_of_work import open_unit_of_work


async def delete_expired_credentials(resources: Resources) -> None:
    async with open_unit_of_work(resources) as unit:
        # A lock starts before its code expires, so it has ended by this time.
        cutoff = unit.now - LOCK_DURATION
        await unit.session.execute(delete(OneTimeCode).where(OneTimeCode.expires_at < cutoff))
        await unit.session.execute(delete(AgeBlock).where(AgeBlock.expires_at < unit.now))
        await unit.session.execute(delete(UserSession).where(UserSession.expires_at < unit.now))


SWEEPS = [Sweep(delete_expired_credentials, interval_seconds=600)]
