"""The monthly spending limit and the self-exclusion that a customer sets."""

from datetime import datetime, timedelta

from sqlalchemy import select

from pegwise.auth.models import User
from pegwise.core.errors import ProblemError
from pegwise.core.hashing import compute_keyed_hash
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.limits.models import LimitColumns, RetainedLimits
from pegwise.wallet.models import Wallet
from pegwise.wallet.months import compute_month_spending, get_month_end

RAISE_DELAY = timedelta(hours=24)


class SelfExcludedError(ProblemError):
    """`retryAt` is the end of the exclusion."""

    status = 403
    code = "self_excluded"


class SpendingLimitExceededError(ProblemError):
    """`amountPaise` is what the limit still allows, and `retryAt` the start of the next month."""

    status = 403
    code = "spending_limit_exceeded"


def get_monthly_limit(limits: LimitColumns, now: datetime) -> int | None:
    if limits.next_limit_at and limits.next_limit_at <= now:
        return limits.next_limit_paise
    return limits.monthly_limit_paise


def get_exclusion_end(limits: LimitColumns, now: datetime) -> datetime | None:
    return limits.excluded_until if limits.excluded_until and limits.excluded_until > now else None


def check_not_excluded(wallet: Wallet, now: datetime) -> None:
    if exclusion_end := get_exclusion_end(wallet, now):
        raise SelfExcludedError(
            f"The user's self-exclusion ends at {exclusion_end.isoformat()}.",
            retry_at=exclusion_end,
        )


async def check_spending_limit(unit: UnitOfWork, wallet: Wallet, amount_paise: int) -> None:
    """The caller holds the lock on `wallet`, so the sum includes every earlier debit."""
    limit_paise = get_monthly_limit(wallet, unit.now)
    if limit_paise is None:
        return
    remaining_paise = max(0, limit_paise - await compute_month_spending(unit, wallet))
    if amount_paise > remaining_paise:
        raise SpendingLimitExceededError(
            f"The monthly spending limit leaves {remaining_paise} paise.",
            amount_paise=remaining_paise,
            retry_at=get_month_end(unit.now),
        )


def compute_phone_hash(unit: UnitOfWork, phone: str) -> str:
    return compute_keyed_hash(unit.resources.settings, "retained_limits", phone)


async def find_retained_limits(unit: UnitOfWork, phone: str) -> RetainedLimits | None:
    retained = await unit.session.get(RetainedLimits, compute_phone_hash(unit, phone))
    return retained if retained and retained.expires_at > unit.now else None


async def is_phone_excluded(unit: UnitOfWork, phone: str) -> bool:
    """Tell whether the E.164 number `phone` is self-excluded, also after an account deletion."""
    wallet = await unit.session.scalar(select(Wallet).join(User).where(User.phone == phone))
    retained = await find_retained_limits(unit, phone)
    return any(get_exclusion_end(limits, unit.now) for limits in (wallet, retained) if limits)
