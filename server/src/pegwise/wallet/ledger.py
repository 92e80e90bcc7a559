"""The only code that changes a balance.

Row locks are taken in this order: user, idempotency record, one-time code, store, code entry lock,
order or gift or payment or top-up, wallet, statement. A foreign key takes a lock too, so lock the
store before the wallet if a new row will refer to it. Several wallets are locked in user_id order.
"""

from uuid import UUID

from sqlalchemy import bindparam, insert, or_, update

from pegwise.core.errors import ProblemError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.events.publisher import Topic, publish_user_event
from pegwise.limits.service import check_not_excluded, check_spending_limit
from pegwise.wallet.models import TransactionStatus, TransactionType, Wallet, WalletTransaction

NEW_BALANCE = Wallet.balance_paise + bindparam("change_paise")
BALANCE_STATEMENT = (
    update(Wallet)
    .where(Wallet.user_id == bindparam("owner_id"))
    .values(balance_paise=NEW_BALANCE)
    .execution_options(synchronize_session=False)
)
# The usual debit in one round trip: enough balance, no spending limit and no exclusion.
UNRESTRICTED_DEBIT_STATEMENT = BALANCE_STATEMENT.where(
    NEW_BALANCE >= 0,
    Wallet.monthly_limit_paise.is_(None),
    or_(Wallet.excluded_until.is_(None), Wallet.excluded_until <= bindparam("now")),
).returning(Wallet.user_id)
INSERT_TRANSACTION_STATEMENT = insert(WalletTransaction).returning(WalletTransaction.id)


class InsufficientBalanceError(ProblemError):
    """`amountPaise` is the shortfall."""

    status = 402
    code = "insufficient_balance"


async def lock_wallet(unit: UnitOfWork, user_id: UUID) -> Wallet:
    # FOR NO KEY UPDATE is the lock of an UPDATE; it does not conflict with foreign key checks.
    return await unit.session.get_one(
        Wallet, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def change_balance(unit: UnitOfWork, user_id: UUID, amount_paise: int) -> None:
    parameters = {"owner_id": user_id, "change_paise": amount_paise}
    await unit.session.execute(BALANCE_STATEMENT, parameters)
    publish_user_event(unit, user_id, Topic.WALLET)


async def check_can_spend(unit: UnitOfWork, user_id: UUID, amount_paise: int) -> None:
    """Lock the wallet and refuse a debit of `amount_paise` that it does not allow."""
    wallet = await lock_wallet(unit, user_id)
    # The balance is last, because the app answers that refusal by offering a top-up.
    check_not_excluded(wallet, unit.now)
    await check_spending_limit(unit, wallet, amount_paise)
    shortfall_paise = amount_paise - wallet.balance_paise
    if shortfall_paise > 0:
        raise InsufficientBalanceError(
            f"The balance is {shortfall_paise} paise short.", amount_paise=shortfall_paise
        )


async def debit_wallet(
    unit: UnitOfWork,
    user_id: UUID,
    amount_paise: int,
    *,
    ref: UUID,
    ref_type: TransactionType,
    description: str,
) -> None:
    """Debit a purchase, or raise the refusal of `check_can_spend`."""
    parameters = {"owner_id": user_id, "change_paise": -amount_paise, "now": unit.now}
    if await unit.fetch_rows(UNRESTRICTED_DEBIT_STATEMENT, parameters):
        publish_user_event(unit, user_id, Topic.WALLET)
    else:
        await check_can_spend(unit, user_id, amount_paise)
        await change_balance(unit, user_id, -amount_paise)
    await insert_transaction(unit, user_id, ref_type, -amount_paise, ref, ref_type, description)


async def refund_wallet(
    unit: UnitOfWork,
    user_id: UUID,
    amount_paise: int,
    *,
    ref: UUID,
    ref_type: TransactionType,
    description: str,
) -> None:
    """Credit a refund, even above the balance cap."""
    await post_transaction(
        unit, user_id, TransactionType.REFUND, amount_paise, ref, ref_type, description
    )


async def post_transaction(
    unit: UnitOfWork,
    user_id: UUID,
    transaction_type: TransactionType,
    amount_paise: int,
    ref: UUID,
    ref_type: TransactionType,
    description: str,
) -> None:
    await change_balance(unit, user_id, amount_paise)
    await insert_transaction(
        unit, user_id, transaction_type, amount_paise, ref, ref_type, description
    )


async def insert_transaction(
    unit: UnitOfWork,
    user_id: UUID,
    transaction_type: TransactionType,
    amount_paise: int,
    ref: UUID,
    ref_type: TransactionType,
    description: str,
    status: TransactionStatus = TransactionStatus.DONE,
) -> None:
    values = {
        "user_id": user_id,
        "type": transaction_type,
        "amount_paise": amount_paise,
        "status": status,
        "ref": ref,
        "ref_type": ref_type,
        "description": description,
        "created_at": unit.now,
    }
    await unit.fetch_rows(INSERT_TRANSACTION_STATEMENT, values)
