from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from pegwise.core.pagination import PageParameters
from pegwise.core.schemas import MAX_AMOUNT_PAISE, ApiModel, Paise
from pegwise.wallet.models import TransactionStatus


class CapKind(StrEnum):
    BALANCE = "balance"
    MONTHLY_LOAD = "monthlyLoad"


class WalletCapAmounts(ApiModel):
    balance_cap_paise: Paise
    monthly_load_cap_paise: Paise


class TopUpRequest(ApiModel):
    amount_paise: int = Field(strict=True, ge=100, le=MAX_AMOUNT_PAISE)


class TopUpView(ApiModel):
    """`paymentUrl` is null while the provider does not answer; polling the top-up asks again.

    `lateSuccessAt` is set if the payment arrived after the top-up had failed. It is then not
    credited, and `refundedAt` tells when it was returned to its source.
    """

    id: UUID
    amount_paise: int
    status: TransactionStatus
    payment_url: str | None
    created_at: datetime
    expires_at: datetime
    late_success_at: datetime | None
    refunded_at: datetime | None


class LateTopUpFilter(PageParameters):
    refunded: bool | None = None


class LateTopUpView(ApiModel):
    """`id` is what the provider knows the payment by. `phone` is null for a deleted account."""

    id: UUID
    user_id: UUID
    phone: str | None = None
    amount_paise: int
    created_at: datetime
    late_success_at: datetime
    refunded_at: datetime | None
    refund_reference: str | None
