"""The calendar month's load and spending of a wallet."""

from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from pegwise.core.clock import get_day_start, get_local_date
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.wallet.models import TransactionStatus, TransactionType, Wallet, WalletTransaction

PURCHASE_TYPES = (TransactionType.ORDER, TransactionType.GIFT, TransactionType.SCAN_PAY)


def get_month_start(instant: datetime) -> datetime:
    return get_day_start(get_local_date(instant).replace(day=1))


def get_month_end(instant: datetime) -> datetime:
    return get_month_start(get_month_start(instant) + timedelta(days=31))


async def compute_month_load(unit: UnitOfWork, wallet: Wallet) -> int:
    """Sum the pending and completed top-ups that started in this month."""
    month_start = get_month_start(unit.now)
    load_paise = await unit.session.scalar(
        select(func.sum(WalletTransaction.amount_paise)).where(
            WalletTransaction.user_id == wallet.user_id,
            WalletTransaction.created_at >= month_start,
            WalletTransaction.type == TransactionType.TOP_UP,
            WalletTransaction.status != TransactionStatus.FAILED,
        )
    )
    inherited_paise = wallet.inherited_load_paise if wallet.inherited_month == month_start else 0
    return int(load_paise or 0) + inherited_paise


async def compute_month_spending(unit: UnitOfWork, wallet: Wallet) -> int:
    """Sum this month's purchases less their refunds. An older purchase's refund does not count."""
    month_start = get_month_start(unit.now)
    purchase, refund = WalletTransaction, aliased(WalletTransaction)
    net_paise = await unit.session.scalar(
        select(func.sum(purchase.amount_paise + func.coalesce(refund.amount_paise, 0)))
        .select_from(purchase)
        .outerjoin(refund, (refund.ref == purchase.ref) & (refund.type == TransactionType.REFUND))
        .where(
            purchase.user_id == wallet.user_id,
            purchase.created_at >= month_start,
            purchase.type.in_(PURCHASE_TYPES),
        )
    )
    inherited_paise = wallet.inherited_spent_paise if wallet.inherited_month == month_start else 0
    return -int(net_paise or 0) + inherited_paise
