from fastapi import APIRouter

from pegwise.auth.dependencies import CurrentUser
from pegwise.core.unit_of_work import Unit
from pegwise.limits.changes import change_monthly_limit, extend_exclusion
from pegwise.limits.schemas import SelfExclusionRequest, SpendingLimitChange, SpendingLimitsView
from pegwise.limits.views import build_limits_view

router = APIRouter(tags=["limits"])


@router.put("/wallet/spending-limit")
async def set_spending_limit(
    unit: Unit, user: CurrentUser, change: SpendingLimitChange
) -> SpendingLimitsView:
    """Set the monthly limit: lower or equal applies at once, higher or none after 24 hours."""
    wallet = await change_monthly_limit(unit, user.id, change.monthly_limit_paise)
    return await build_limits_view(unit, wallet)


@router.post("/wallet/self-exclusion")
async def start_self_exclusion(
    unit: Unit, user: CurrentUser, request: SelfExclusionRequest
) -> SpendingLimitsView:
    """Stop payments and top-ups and decline gifts for `days`; it can only be extended."""
    wallet = await extend_exclusion(unit, user, request.days)
    return await build_limits_view(unit, wallet)
