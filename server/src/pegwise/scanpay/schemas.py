from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pegwise.core.schemas import MAX_AMOUNT_PAISE, ApiModel, InputText, Paise

# The capacity of the largest QR code.
MAX_QR_TEXT_LENGTH = 7089


class ScannedQr(ApiModel):
    """`qrText` is the text that the camera read, unchanged."""

    qr_text: Annotated[InputText, Field(max_length=MAX_QR_TEXT_LENGTH)]


class ScanPayRequest(ScannedQr):
    amount_paise: int = Field(strict=True, ge=100, le=MAX_AMOUNT_PAISE)


class ScanPayRefundRequest(ApiModel):
    amount_paise: Paise


class PayeeStore(ApiModel):
    id: UUID
    name: str
    address: str


class StorePaymentQr(ApiModel):
    qr_text: str
    store: PayeeStore


class ScanPaymentView(ApiModel):
    id: UUID
    reference: str
    amount_paise: int
    refunded_paise: int
    refunded_at: datetime | None
    created_at: datetime


class ScanPayReceipt(ScanPaymentView):
    store: PayeeStore


class StorePaymentView(ScanPaymentView):
    """`refundable` is false once it is refunded, and for the caller's own payment."""

    refundable: bool
