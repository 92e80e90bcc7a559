"""The wallet's part in deleting an account, and in signing up again with the same number."""

from uuid import UUID, uuid4

from sqlalchemy import exists, select

from pegwise.core.errors import ProblemError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.limits.models import RetainedLimits
from pegwise.limits.service import RAISE_DELAY, compute_phone_hash, find_retained_limits
from pegwise.topups.caps import IS_PENDING
from pegwise.topups.models import TopUp
from pegwise.wallet.ledger import lock_wallet, post_transaction
from pegwise.wallet.models import TransactionType
from pegwise.wallet.months import (
    compute_month_load,
    compute_month_spending,
    get_month_end,
    get_month_start,
)

# The columns that Wallet and RetainedLimits share, through LimitColumns.
LIMIT_COLUMN_NAMES = (
    "monthly_limit_paise",
    "next_limit_paise",
    "next_limit_at",
    "excluded_until",
    "inherited_month",
    "inherited_load_paise",
    "inherited_spent_paise",
)


class WalletEmptyError(ProblemError):
    status = 409
    code = "wallet_empty"


async def has_pending_top_up(unit: UnitOfWork, user_id: UUID) -> bool:
    """Lock the wallet first, so that no top-up starts before this transaction ends."""
    await lock_wallet(unit, user_id)
    is_pending = exists().where(TopUp.user_id == user_id, IS_PENDING)
    return bool(await unit.session.scalar(select(is_pending)))


async def retain_wallet_limits(unit: UnitOfWork, user_id: UUID, phone: str) -> None:
    """Keep the month's totals, the spending limit and the exclusion against a hash of `phone`."""
    wallet = await lock_wallet(unit, user_id)
    retained = RetainedLimits(**{name: getattr(wallet, name) for name in LIMIT_COLUMN_NAMES})
    retained.phone_hash = compute_phone_hash(unit, phone)
    retained.inherited_month = get_month_start(unit.now)
    retained.inherited_load_paise = await compute_month_load(unit, wallet)
    retained.inherited_spent_paise = await compute_month_spending(unit, wallet)
    # RAISE_DELAY keeps a deletion on the month's last day from lifting the limit early.
    retained.expires_at = max(
        get_month_end(unit.now), unit.now + RAISE_DELAY, wallet.excluded_until or unit.now
    )
    await unit.session.merge(retained)


async def inherit_wallet_limits(unit: UnitOfWork, user_id: UUID, phone: str) -> None:
    """Move what a deleted account with the number `phone` left to the wallet of `user_id`."""
    retained = await find_retained_limits(unit, phone)
    if retained:
        wallet = await lock_wallet(unit, user_id)
        for name in LIMIT_COLUMN_NAMES:
            setattr(wallet, name, getattr(retained, name))
        await unit.session.delete(retained)


async def record_wallet_payout(unit: UnitOfWork, user_id: UUID, bank_reference: str) -> int:
    """Debit the whole balance, which an admin returned to its source, and return the amount."""
    amount_paise = (await lock_wallet(unit, user_id)).balance_paise
    if amount_paise == 0:
        raise WalletEmptyError(f"The wallet of user {user_id} has no balance to pay out.")
    payout = TransactionType.PAYOUT
    await post_transaction(unit, user_id, payout, -amount_paise, uuid4(), payout, bank_reference)
    return amount_paise
