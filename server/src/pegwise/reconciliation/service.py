"""Checks that no money was lost or created."""

from dataclasses import dataclass

from sqlalchemy import BigInteger, ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pegwise.earnings.models import Earning, Statement
from pegwise.gifts.models import Gift, GiftStatus
from pegwise.orders.models import OPEN_ORDER_STATUSES, Order
from pegwise.wallet.models import TransactionStatus, TransactionType, Wallet, WalletTransaction

IS_DONE = WalletTransaction.status == TransactionStatus.DONE


@dataclass(frozen=True)
class ReconciliationReport:
    top_up_paise: int
    # Where the topped-up money is now, in paise, by label.
    holdings: dict[str, int]
    mismatches: list[str]


def build_sum(column: InstrumentedAttribute[int]) -> ColumnElement[int]:
    """PostgreSQL's sum of bigint is numeric, and NULL without rows; this is always an integer."""
    return func.coalesce(func.sum(column), 0).cast(BigInteger)


async def sum_column(
    session: AsyncSession, column: InstrumentedAttribute[int], *conditions: ColumnElement[bool]
) -> int:
    return (await session.scalars(select(build_sum(column)).where(*conditions))).one()


async def sum_transactions(session: AsyncSession, transaction_type: TransactionType) -> int:
    has_type = WalletTransaction.type == transaction_type
    return await sum_column(session, WalletTransaction.amount_paise, IS_DONE, has_type)


async def compute_holdings(session: AsyncSession) -> dict[str, int]:
    is_open_order = Order.status.in_(OPEN_ORDER_STATUSES)
    return {
        "Wallet balances": await sum_column(session, Wallet.balance_paise),
        "Open orders": await sum_column(session, Order.total_paise, is_open_order),
        "Open gifts": await sum_column(session, Gift.price_paise, Gift.status == GiftStatus.SENT),
        "Store earnings": await sum_column(session, Earning.amount_paise),
        "Closed-wallet payouts": -await sum_transactions(session, TransactionType.PAYOUT),
    }


async def find_wallet_mismatches(session: AsyncSession) -> list[str]:
    ledger_sum = build_sum(WalletTransaction.amount_paise)
    rows = await session.execute(
        select(Wallet.user_id, Wallet.balance_paise, ledger_sum)
        .outerjoin(WalletTransaction, (WalletTransaction.user_id == Wallet.user_id) & IS_DONE)
        .group_by(Wallet.user_id)
        .having(Wallet.balance_paise != ledger_sum)
    )
    return [
        f"Wallet {user_id} has a balance of {balance_paise} paise; its ledger sums to {sum_paise}."
        for user_id, balance_paise, sum_paise in rows
    ]


async def find_statement_mismatches(session: AsyncSession) -> list[str]:
    row_sum = build_sum(Earning.amount_paise)
    rows = await session.execute(
        select(Statement.id, Statement.total_paise, row_sum)
        .outerjoin(Earning, Earning.statement_id == Statement.id)
        .group_by(Statement.id)
        .having(Statement.total_paise != row_sum)
    )
    return [
        f"Statement {statement_id} has a total of {total_paise} paise; its rows sum to {sum_paise}."
        for statement_id, total_paise, sum_paise in rows
    ]


async def reconcile_ledger(session: AsyncSession) -> ReconciliationReport:
    """Check one snapshot, so that payments may continue. `session` has run no statement yet."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    top_up_paise = await sum_transactions(session, TransactionType.TOP_UP)
    holdings = await compute_holdings(session)
    mismatches = await find_wallet_mismatches(session) + await find_statement_mismatches(session)
    held_paise = sum(holdings.values())
    if held_paise != top_up_paise:
        mismatches.append(f"Top-ups sum to {top_up_paise} paise; holdings sum to {held_paise}.")
    return ReconciliationReport(top_up_paise, holdings, mismatches)
