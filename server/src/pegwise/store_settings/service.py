"""Changes to when a store is open. Each refunds the orders that it makes uncollectable."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.areas.models import Closure
from pegwise.areas.schemas import ClosureView
from pegwise.core.clock import INDIA_TIME_ZONE
from pegwise.core.counting import count_rows
from pegwise.core.errors import ProblemError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.events.publisher import Topic, publish_store_event
from pegwise.orders.cancellation import cancel_uncollectable_orders
from pegwise.orders.models import OPEN_ORDER_STATUSES, Order
from pegwise.store_settings.schemas import PauseRequest, StoreSettings
from pegwise.stores.models import Store, StoredHours
from pegwise.stores.schedule import WeeklyInterval
from pegwise.stores.service import load_closures

MAX_PAUSE_DURATION = timedelta(days=30)
HOURS_CHANGED_REASON = "The store changed its opening hours"


class ClosurePeriodError(ProblemError):
    status = 422
    code = "closure_period_invalid"


def check_closure_period(starts_at: datetime, ends_at: datetime, max_duration: timedelta) -> None:
    if not starts_at < ends_at <= starts_at + max_duration:
        raise ClosurePeriodError(
            f"endsAt must be after {starts_at.isoformat()} by at most {max_duration.days} days."
        )


def format_local_time(instant: datetime) -> str:
    return instant.astimezone(INDIA_TIME_ZONE).strftime("%d %b %Y, %H:%M")


def serialize_hours(hours: Sequence[WeeklyInterval]) -> list[StoredHours]:
    ordered = sorted(hours, key=lambda interval: (interval.day, interval.opens))
    return [StoredHours(day=item.day, opens=item.opens, closes=item.closes) for item in ordered]


async def set_store_hours(unit: UnitOfWork, store: Store, hours: Sequence[WeeklyInterval]) -> int:
    """Change the hours of the locked `store` and return the number of cancelled orders."""
    store.hours = serialize_hours(hours)
    publish_store_event(unit, store.id, Topic.HANDOVER)
    return await cancel_uncollectable_orders(unit, [store.id], HOURS_CHANGED_REASON)


async def remove_pause(unit: UnitOfWork, store: Store) -> None:
    await unit.session.execute(delete(Closure).where(Closure.store_id == store.id))
    publish_store_event(unit, store.id, Topic.HANDOVER)


async def replace_pause(unit: UnitOfWork, store: Store, request: PauseRequest) -> int:
    """Pause the locked `store` from now and return the number of cancelled orders."""
    check_closure_period(unit.now, request.ends_at, MAX_PAUSE_DURATION)
    await remove_pause(unit, store)
    unit.session.add(Closure(store_id=store.id, starts_at=unit.now, **dict(request)))
    return await cancel_uncollectable_orders(unit, [store.id], request.reason)


async def count_open_orders(session: AsyncSession, store_id: UUID) -> int:
    return await count_rows(
        session, Order.store_id == store_id, Order.status.in_(OPEN_ORDER_STATUSES)
    )


async def build_store_settings(unit: UnitOfWork, store: Store) -> StoreSettings:
    closures = await load_closures(unit, [store])
    pauses = (ClosureView.model_validate(closure) for closure in closures if closure.store_id)
    return StoreSettings(
        id=store.id,
        area_id=store.area_id,
        name=store.name,
        address=store.address,
        licence_number=store.licence_number,
        affiliated=store.affiliated,
        hours=store.hours,
        pause=next(pauses, None),
        area_closures=[closure for closure in closures if closure.area_id],
        open_order_count=await count_open_orders(unit.session, store.id),
    )
