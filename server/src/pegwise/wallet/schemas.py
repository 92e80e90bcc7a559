from datetime import datetime
from uuid import UUID

from pegwise.core.schemas import ApiModel
from pegwise.limits.schemas import SpendingLimitsView
from pegwise.topups.schemas import CapKind, TopUpView
from pegwise.wallet.models import TransactionStatus, TransactionType


class WalletView(ApiModel):
    """`addablePaise` is the largest top-up that the caps allow now; `bindingCap` sets it."""

    balance_paise: int
    balance_cap_paise: int
    monthly_load_cap_paise: int
    monthly_load_paise: int
    addable_paise: int
    binding_cap: CapKind
    top_ups_available: bool
    pending_top_ups: list[TopUpView]
    limits: SpendingLimitsView


class WalletTransactionView(ApiModel):
    """`ref` is the id of the order, gift, payment or top-up that `refType` names."""

    id: UUID
    type: TransactionType
    amount_paise: int
    status: TransactionStatus
    ref: UUID
    ref_type: TransactionType
    description: str
    created_at: datetime
