from pegwise.core.unit_of_work import UnitOfWork
from pegwise.limits.schemas import PendingLimitView, SpendingLimitsView
from pegwise.limits.service import get_exclusion_end, get_monthly_limit
from pegwise.wallet.models import Wallet
from pegwise.wallet.months import compute_month_spending, get_month_end


async def build_limits_view(unit: UnitOfWork, wallet: Wallet) -> SpendingLimitsView:
    limit_paise = get_monthly_limit(wallet, unit.now)
    spent_paise = await compute_month_spending(unit, wallet)
    pending_limit = None
    if wallet.next_limit_at and wallet.next_limit_at > unit.now:
        pending_limit = PendingLimitView(
            monthly_limit_paise=wallet.next_limit_paise, effective_at=wallet.next_limit_at
        )
    return SpendingLimitsView(
        monthly_limit_paise=limit_paise,
        spent_paise=spent_paise,
        remaining_paise=None if limit_paise is None else max(0, limit_paise - spent_paise),
        resets_at=get_month_end(unit.now),
        pending_limit=pending_limit,
        excluded_until=get_exclusion_end(wallet, unit.now),
    )
