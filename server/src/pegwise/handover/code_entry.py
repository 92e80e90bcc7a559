"""Every entry of a pickup or gift code, under the store's five-failure lock."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from pegwise.areas.models import Area
from pegwise.areas.service import check_no_area_closure
from pegwise.auth.sessions import AuthenticatedUser
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.events.publisher import Topic, publish_store_event
from pegwise.gifts.errors import GiftDeclinedError, GiftExpiredError, GiftRedeemedError
from pegwise.gifts.models import Gift
from pegwise.handover.errors import CodeEntryLockedError, UnknownCodeError
from pegwise.handover.models import CodeEntryLock
from pegwise.orders.errors import OrderCancelledError, OrderCollectedError, OrderExpiredError
from pegwise.orders.models import Order
from pegwise.stores.locks import lock_store_for_sale
from pegwise.stores.models import Store

MAX_FAILURE_COUNT = 5
LOCK_DURATION = timedelta(minutes=10)

FAILED_ENTRY_ERRORS = (
    UnknownCodeError,
    OrderCollectedError,
    OrderCancelledError,
    OrderExpiredError,
    GiftRedeemedError,
    GiftDeclinedError,
    GiftExpiredError,
)


@dataclass(frozen=True)
class EntryContext:
    store: Store
    area: Area
    staff: AuthenticatedUser
    entry_lock: CodeEntryLock


def get_lock_end(entry_lock: CodeEntryLock, now: datetime) -> datetime | None:
    locked_until = entry_lock.locked_until
    return locked_until if locked_until and locked_until > now else None


def check_entry_allowed(entry_lock: CodeEntryLock, now: datetime) -> None:
    if locked_until := get_lock_end(entry_lock, now):
        raise CodeEntryLockedError(
            f"Code entry is locked after {MAX_FAILURE_COUNT} failures.", retry_at=locked_until
        )


def record_failed_entry(unit: UnitOfWork, entry_lock: CodeEntryLock) -> None:
    entry_lock.failure_count += 1
    if entry_lock.failure_count >= MAX_FAILURE_COUNT:
        entry_lock.failure_count = 0
        entry_lock.locked_until = unit.now + LOCK_DURATION
        publish_store_event(unit, entry_lock.store_id, Topic.HANDOVER)


def record_valid_entry(unit: UnitOfWork, context: EntryContext, purchase: Order | Gift) -> None:
    """Reset the failure count, once per code: repeating a known code must not buy more guesses."""
    if purchase.presented_at is None:
        purchase.presented_at = unit.now
        context.entry_lock.failure_count = 0


@asynccontextmanager
async def guard_code_entry(
    unit: UnitOfWork, store_id: UUID, staff: AuthenticatedUser
) -> AsyncIterator[EntryContext]:
    """Run one code entry at a time per store, and count it if it raises a failed-entry error."""
    store, area = await lock_store_for_sale(unit, store_id)
    await check_no_area_closure(unit, area.id)
    await unit.session.execute(
        insert(CodeEntryLock).values(store_id=store_id).on_conflict_do_nothing()
    )
    entry_lock = await unit.session.get_one(CodeEntryLock, store_id, with_for_update=True)
    check_entry_allowed(entry_lock, unit.now)
    try:
        yield EntryContext(store, area, staff, entry_lock)
    except FAILED_ENTRY_ERRORS as error:
        record_failed_entry(unit, entry_lock)
        check_entry_allowed(entry_lock, unit.now)
        error.extensions["remaining_attempts"] = MAX_FAILURE_COUNT - entry_lock.failure_count
        raise
