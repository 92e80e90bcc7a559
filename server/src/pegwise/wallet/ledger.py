"""The only code that changes a balance.

Row locks are taken in this order: idempotency record, one-time code, store, order or gift or
payment, wallet. A transaction that changes several wallets sorts them by user_id.
"""

from uuid import UUID

from sqlalchemy import select, update

from pegwise.core.errors import ProblemError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.events.publisher import Topic, publish_user_event
from pegwise.wallet.models import TransactionStatus, TransactionType, Wallet, WalletTransaction


class InsufficientBalanceError(ProblemError):
    """`amountPaise` is the shortfall."""

    status = 402
    code = "insufficient_balance"


async def change_balance(unit: UnitOfWork, user_id: UUID, amount_paise: int) -> None:
    await unit.session.execute(
        update(Wallet)
        .where(Wallet.user_id == user_id)
        .values(balance_paise=Wallet.balance_paise + amount_paise)
    )
    publish_user_event(unit, user_id, Topic.WALLET)


async def check_can_spend(unit: UnitOfWork, user_id: UUID, amount_paise: int) -> None:
    """Lock the wallet and refuse a debit of `amount_paise` that it does not allow."""
    result = await unit.session.execute(
        select(Wallet.balance_paise).where(Wallet.user_id == user_id).with_for_update()
    )
    shortfall_paise = amount_paise - result.scalar_one()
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
    await check_can_spend(unit, user_id, amount_paise)
    await post_transaction(unit, user_id, ref_type, -amount_paise, ref, ref_type, description)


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
    unit.session.add(
        WalletTransaction(
            user_id=user_id,
            type=transaction_type,
            amount_paise=amount_paise,
            status=TransactionStatus.DONE,
            ref=ref,
            ref_type=ref_type,
            description=description,
            created_at=unit.now,
        )
    )
