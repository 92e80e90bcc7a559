"""The balance cap and the monthly load cap. A pending top-up counts against both."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import literal_column, select
from sqlalchemy.dialects.postgresql import insert

from pegwise.core.unit_of_work import UnitOfWork
from pegwise.topups.errors import BalanceCapExceededError, MonthlyLoadCapExceededError
from pegwise.topups.models import CAPS_ROW_ID, TopUp, WalletCaps
from pegwise.topups.schemas import CapKind, WalletCapAmounts
from pegwise.wallet.models import Wallet
from pegwise.wallet.months import compute_month_load, get_month_end

DEFAULT_CAPS = WalletCapAmounts(balance_cap_paise=1_000_000, monthly_load_cap_paise=1_000_000)

# A literal, because a prepared statement's generic plan cannot use a partial index otherwise.
IS_PENDING = TopUp.status == literal_column("'pending'")


@dataclass(frozen=True)
class Allowance:
    caps: WalletCapAmounts
    pending_top_ups: Sequence[TopUp]
    monthly_load_paise: int
    addable_paise: int
    binding_cap: CapKind


async def load_caps(unit: UnitOfWork) -> WalletCapAmounts:
    row = await unit.session.get(WalletCaps, CAPS_ROW_ID)
    return WalletCapAmounts.model_validate(row) if row else DEFAULT_CAPS


async def save_caps(unit: UnitOfWork, caps: WalletCapAmounts) -> None:
    values = caps.model_dump(by_alias=False)
    await unit.session.execute(
        insert(WalletCaps)
        .values(id=CAPS_ROW_ID, **values)
        .on_conflict_do_update(index_elements=[WalletCaps.id], set_=values)
    )


async def compute_allowance(unit: UnitOfWork, wallet: Wallet) -> Allowance:
    caps = await load_caps(unit)
    statement = select(TopUp).where(TopUp.user_id == wallet.user_id, IS_PENDING)
    pending_top_ups = (await unit.session.scalars(statement.order_by(TopUp.created_at))).all()
    monthly_load_paise = await compute_month_load(unit, wallet)
    pending_paise = sum(top_up.amount_paise for top_up in pending_top_ups)
    headroom_by_cap = {
        CapKind.BALANCE: caps.balance_cap_paise - wallet.balance_paise - pending_paise,
        CapKind.MONTHLY_LOAD: caps.monthly_load_cap_paise - monthly_load_paise,
    }
    binding_cap = min(headroom_by_cap, key=lambda cap: headroom_by_cap[cap])
    addable_paise = max(0, headroom_by_cap[binding_cap])
    return Allowance(caps, pending_top_ups, monthly_load_paise, addable_paise, binding_cap)


def check_within_caps(allowance: Allowance, amount_paise: int, now: datetime) -> None:
    if amount_paise <= allowance.addable_paise:
        return
    detail = f"amountPaise is above the {allowance.addable_paise} that the wallet's caps allow."
    if allowance.binding_cap == CapKind.BALANCE:
        raise BalanceCapExceededError(detail, amount_paise=allowance.addable_paise)
    raise MonthlyLoadCapExceededError(
        detail, amount_paise=allowance.addable_paise, retry_at=get_month_end(now)
    )
