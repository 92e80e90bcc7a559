from datetime import UTC, datetime

from sqlalchemy import delete

from pegwise.account.locking import lock_active_user
from pegwise.account.schemas import DeletionStatus
from pegwise.auth.models import Role
from pegwise.auth.sessions import AuthenticatedUser, revoke_all_sessions
from pegwise.core.counting import count_rows
from pegwise.core.errors import ProblemError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.feedback.models import Feedback
from pegwise.gifts.erasure import erase_gift_personal_data
from pegwise.gifts.models import Gift, GiftStatus
from pegwise.orders.models import OPEN_ORDER_STATUSES, Order
from pegwise.saved.service import delete_saved_items
from pegwise.support.closed_wallets import open_payout_ticket
from pegwise.support.erasure import erase_user_tickets
from pegwise.wallet.closing import has_pending_top_up, retain_wallet_limits
from pegwise.wallet.ledger import lock_wallet

PERMANENT_EXCLUSION_END = datetime(9999, 1, 1, tzinfo=UTC)


class DeletionBlockedError(ProblemError):
    status = 409
    code = "deletion_blocked"


async def load_deletion_status(unit: UnitOfWork, user: AuthenticatedUser) -> DeletionStatus:
    """Lock the wallet first, so that no payment commits between this and the transaction's end."""
    wallet = await lock_wallet(unit, user.id)
    session = unit.session
    is_open_order = Order.status.in_(OPEN_ORDER_STATUSES)
    is_open_gift = Gift.status == GiftStatus.SENT
    return DeletionStatus(
        open_order_count=await count_rows(session, is_open_order, Order.user_id == user.id),
        sent_gift_count=await count_rows(session, is_open_gift, Gift.sender_id == user.id),
        received_gift_count=await count_rows(
            session, is_open_gift, Gift.recipient_phone == user.phone
        ),
        has_pending_top_up=await has_pending_top_up(unit, user.id),
        balance_paise=wallet.balance_paise,
    )


async def close_wallet(unit: UnitOfWork, user: AuthenticatedUser) -> None:
    await retain_wallet_limits(unit, user.id, user.phone)
    # A payment or top-up that is already authenticated may be waiting for this transaction.
    # Each checks the exclusion under the wallet's lock, and is refused.
    wallet = await lock_wallet(unit, user.id)
    wallet.excluded_until = PERMANENT_EXCLUSION_END
    if wallet.balance_paise > 0:
        await open_payout_ticket(unit, user.id)


async def erase_account(unit: UnitOfWork, user: AuthenticatedUser) -> None:
    """Erase the personal data. The user row stays, anonymous, as the owner of its ledger rows."""
    profile = await lock_active_user(unit.session, user.id)
    if not (await load_deletion_status(unit, user)).can_delete:
        raise DeletionBlockedError("The account has an open order, gift or top-up.")

    await erase_user_tickets(unit, user.id)
    await erase_gift_personal_data(unit, user.id, user.phone)
    await delete_saved_items(unit, user.id)
    await unit.session.execute(delete(Feedback).where(Feedback.user_id == user.id))
    await close_wallet(unit, user)
    await revoke_all_sessions(unit, user.id)
    profile.phone = profile.name = profile.dob = profile.store_id = None
    profile.role = Role.CUSTOMER
    profile.deleted_at = unit.now
