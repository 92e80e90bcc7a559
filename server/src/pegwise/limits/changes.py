"""Tightening applies at once, raising a limit takes 24 hours, and an exclusion runs to its end."""

from datetime import timedelta
from uuid import UUID

from pegwise.auth.sessions import AuthenticatedUser
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.events.publisher import Topic, publish_user_event
from pegwise.gifts.models import RefundCause
from pegwise.gifts.refunds import lock_received_gifts, refund_gifts
from pegwise.limits.service import RAISE_DELAY, get_monthly_limit
from pegwise.wallet.ledger import lock_wallet
from pegwise.wallet.models import Wallet


async def change_monthly_limit(unit: UnitOfWork, user_id: UUID, limit_paise: int | None) -> Wallet:
    wallet = await lock_wallet(unit, user_id)
    current_paise = get_monthly_limit(wallet, unit.now)
    is_raise = current_paise is not None and (limit_paise is None or limit_paise > current_paise)
    if not is_raise:
        wallet.monthly_limit_paise = limit_paise
        wallet.next_limit_paise = wallet.next_limit_at = None
    # A repeated request for the pending raise keeps its time.
    elif wallet.next_limit_at is None or wallet.next_limit_paise != limit_paise:
        wallet.monthly_limit_paise = current_paise
        wallet.next_limit_paise = limit_paise
        wallet.next_limit_at = unit.now + RAISE_DELAY
    publish_user_event(unit, user_id, Topic.WALLET)
    return wallet


async def extend_exclusion(unit: UnitOfWork, user: AuthenticatedUser, days: int) -> Wallet:
    """Exclude `user` for at least `days`, and decline the open gifts to their number."""
    gifts = await lock_received_gifts(unit, user.phone)
    user_ids = sorted({user.id, *(gift.sender_id for gift in gifts)})
    wallets = {user_id: await lock_wallet(unit, user_id) for user_id in user_ids}
    await refund_gifts(unit, gifts, RefundCause.DECLINED)

    wallet = wallets[user.id]
    wallet.excluded_until = max(unit.now + timedelta(days=days), wallet.excluded_until or unit.now)
    publish_user_event(unit, user.id, Topic.WALLET)
    return wallet
