from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from pegwise.auth.dependencies import CurrentUser
from pegwise.core.schemas import ApiModel
from pegwise.core.unit_of_work import Unit
from pegwise.idempotency.models import PaymentKind
from pegwise.idempotency.service import KEY_PATTERN, settle_key

router = APIRouter(tags=["payment attempts"])


class PaymentAttempt(ApiModel):
    kind: PaymentKind
    key: str = Field(pattern=KEY_PATTERN)


class PaymentOutcome(ApiModel):
    resource_id: UUID | None


@router.post("/payment-attempts/settle")
async def settle_payment_attempt(
    unit: Unit, user: CurrentUser, attempt: PaymentAttempt
) -> PaymentOutcome:
    """Give the final outcome of a payment whose response was lost.

    `resourceId` is null if no money moved; the key is then closed to any delayed request.
    """
    return PaymentOutcome(resource_id=await settle_key(unit, user.id, attempt.kind, attempt.key))
