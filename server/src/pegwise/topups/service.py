"""The database side of a top-up. Nothing here calls the provider."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from pegwise.adapters.top_up_provider import PaymentStatus
from pegwise.auth.models import User
from pegwise.core.errors import UnauthenticatedError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.events.publisher import Topic, publish_user_event
from pegwise.limits.service import check_not_excluded
from pegwise.topups.caps import check_within_caps, compute_allowance
from pegwise.topups.errors import TooManyPendingTopUpsError, TopUpsUnavailableError
from pegwise.topups.models import TopUp
from pegwise.wallet.ledger import change_balance, insert_transaction, lock_wallet
from pegwise.wallet.models import TransactionStatus, TransactionType, WalletTransaction

PAYMENT_WINDOW = timedelta(minutes=10)
# The check after the window still credits a payment that was made in its last seconds.
FINAL_CHECK_GRACE_PERIOD = timedelta(seconds=30)
LATE_CHECK_WINDOW = timedelta(days=3)
MAX_PENDING_TOP_UPS = 10


async def reserve_top_up(
    unit: UnitOfWork, top_up_id: UUID, user_id: UUID, amount_paise: int
) -> None:
    """Record a pending top-up. The wallet's lock keeps parallel ones from passing a cap."""
    if unit.resources.top_up_provider is None:
        raise TopUpsUnavailableError("The TOP_UP_PROVIDER setting names no provider.")
    wallet = await lock_wallet(unit, user_id)
    if (await unit.session.get_one(User, user_id)).deleted_at:
        raise UnauthenticatedError("The account was deleted during this request.")
    check_not_excluded(wallet, unit.now)
    allowance = await compute_allowance(unit, wallet)
    check_within_caps(allowance, amount_paise, unit.now)
    if len(allowance.pending_top_ups) >= MAX_PENDING_TOP_UPS:
        raise TooManyPendingTopUpsError(
            f"At most {MAX_PENDING_TOP_UPS} top-ups can be pending.",
            retry_at=allowance.pending_top_ups[0].expires_at,
        )
    pending, top_up_type = TransactionStatus.PENDING, TransactionType.TOP_UP
    unit.session.add(
        TopUp(
            id=top_up_id,
            user_id=user_id,
            amount_paise=amount_paise,
            status=pending,
            created_at=unit.now,
            expires_at=unit.now + PAYMENT_WINDOW,
            next_check_at=unit.now,
        )
    )
    await insert_transaction(
        unit, user_id, top_up_type, amount_paise, top_up_id, top_up_type, "", pending
    )
    publish_user_event(unit, user_id, Topic.WALLET)


async def finish_top_up(unit: UnitOfWork, top_up: TopUp, status: TransactionStatus) -> None:
    top_up.status = status
    await unit.session.execute(
        update(WalletTransaction)
        .where(WalletTransaction.ref == top_up.id, WalletTransaction.type == TransactionType.TOP_UP)
        .values(status=status)
    )
    if status == TransactionStatus.DONE:
        top_up.next_check_at = None
        await change_balance(unit, top_up.user_id, top_up.amount_paise)
    else:
        publish_user_event(unit, top_up.user_id, Topic.WALLET)


async def apply_payment_status(
    unit: UnitOfWork, top_up: TopUp, payment_status: PaymentStatus | None
) -> None:
    """Advance the locked `top_up`. `payment_status` is None if the provider did not answer."""
    has_succeeded = payment_status == PaymentStatus.SUCCEEDED
    if top_up.status == TransactionStatus.PENDING:
        if has_succeeded and unit.now < top_up.expires_at + FINAL_CHECK_GRACE_PERIOD:
            await finish_top_up(unit, top_up, TransactionStatus.DONE)
        elif payment_status == PaymentStatus.FAILED or top_up.expires_at <= unit.now:
            await finish_top_up(unit, top_up, TransactionStatus.FAILED)

    if top_up.status == TransactionStatus.FAILED and top_up.late_success_at is None:
        if has_succeeded:
            top_up.late_success_at, top_up.next_check_at = unit.now, None
        # The last check must have an answer, or an outage would hide a payment.
        elif payment_status and top_up.created_at + LATE_CHECK_WINDOW <= unit.now:
            top_up.next_check_at = None
