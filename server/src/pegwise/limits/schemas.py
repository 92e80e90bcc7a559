from datetime import datetime

from pydantic import Field

from pegwise.core.schemas import ApiModel, Paise

MAX_EXCLUSION_DAYS = 1826


class SpendingLimitChange(ApiModel):
    """A null `monthlyLimitPaise` removes the limit."""

    monthly_limit_paise: Paise | None


class PendingLimitView(ApiModel):
    """A raised limit that is not in effect yet; a null `monthlyLimitPaise` removes the limit."""

    monthly_limit_paise: int | None
    effective_at: datetime


class SpendingLimitsView(ApiModel):
    """`monthlyLimitPaise` and `remainingPaise` are null without a limit."""

    monthly_limit_paise: int | None
    spent_paise: int
    remaining_paise: int | None
    resets_at: datetime
    pending_limit: PendingLimitView | None
    excluded_until: datetime | None


class SelfExclusionRequest(ApiModel):
    days: int = Field(strict=True, ge=1, le=MAX_EXCLUSION_DAYS)
