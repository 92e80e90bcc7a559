"""The interface that a payment company's integration implements."""

from enum import StrEnum
from typing import Protocol
from uuid import UUID


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class TopUpProvider(Protocol):
    async def create(self, top_up_id: UUID, amount_paise: int) -> str:
        """Return the payment URL. A repeated call with one `top_up_id` is the same payment."""

    async def status(self, top_up_id: UUID) -> PaymentStatus:
        """Return the state of the payment; PENDING for an unknown `top_up_id`."""
