from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from sqlalchemy import select

from pegwise.auth.dependencies import CurrentUser, StoreIdPath, StoreOperator
from pegwise.core.clock import get_day_start, get_local_date
from pegwise.core.errors import NotFoundError
from pegwise.core.pagination import PageQuery, fetch_page
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit, UnitOfWork
from pegwise.idempotency.models import PaymentKind
from pegwise.idempotency.service import IdempotencyKey, create_once
from pegwise.scanpay.models import ScanPayment
from pegwise.scanpay.qr import format_qr_text
from pegwise.scanpay.schemas import (
    PayeeStore,
    ScannedQr,
    ScanPaymentView,
    ScanPayReceipt,
    ScanPayRefundRequest,
    ScanPayRequest,
    StorePaymentQr,
    StorePaymentView,
)
from pegwise.scanpay.service import lock_payable_store, pay_store, refund_payment
from pegwise.stores.service import check_store_affiliated, load_store

router = APIRouter(tags=["scan and pay"])

PaymentIdPath = Annotated[UUID, Path(alias="paymentId")]


async def load_receipt(unit: UnitOfWork, user_id: UUID, payment_id: UUID) -> ScanPayReceipt:
    payment = await unit.session.get(ScanPayment, payment_id)
    if payment is None or payment.user_id != user_id:
        raise NotFoundError(f"The user has no payment with id {payment_id}.")
    store = PayeeStore.model_validate(await load_store(unit.session, payment.store_id))
    return ScanPayReceipt(**dict(ScanPaymentView.model_validate(payment)), store=store)


def build_store_view(payment: ScanPayment, staff_id: UUID) -> StorePaymentView:
    refundable = payment.refunded_at is None and payment.user_id != staff_id
    return StorePaymentView(**dict(ScanPaymentView.model_validate(payment)), refundable=refundable)


@router.post("/scanpay/resolve")
async def resolve_payment_qr(unit: Unit, user: CurrentUser, scanned: ScannedQr) -> PayeeStore:
    """Give the store that a scanned text pays, or the reason why it cannot be paid."""
    return PayeeStore.model_validate(await lock_payable_store(unit, user, scanned.qr_text))


@router.post("/scanpay", status_code=201)
async def create_scan_payment(
    unit: Unit, user: CurrentUser, key: IdempotencyKey, request: ScanPayRequest
) -> ScanPayReceipt:
    """Pay the store of a scanned QR from the wallet: at least ₹1, at most the balance."""
    payment_id = await create_once(
        unit,
        user.id,
        PaymentKind.SCAN_PAY,
        key,
        request,
        lambda new_id: pay_store(unit, new_id, user, request),
    )
    return await load_receipt(unit, user.id, payment_id)


@router.get("/scanpay/{paymentId}")
async def get_scan_payment(
    unit: Unit, user: CurrentUser, payment_id: PaymentIdPath
) -> ScanPayReceipt:
    """Give the receipt of one of the user's payments."""
    return await load_receipt(unit, user.id, payment_id)


@router.get("/stores/{storeId}/payment-qr")
async def get_store_payment_qr(
    unit: Unit, _: StoreOperator, store_id: StoreIdPath
) -> StorePaymentQr:
    """Give the text to draw as an affiliated store's payment QR."""
    store = await load_store(unit.session, store_id)
    check_store_affiliated(store)
    return StorePaymentQr(qr_text=format_qr_text(store), store=PayeeStore.model_validate(store))


@router.get("/stores/{storeId}/payments")
async def list_store_payments(
    unit: Unit, staff: StoreOperator, store_id: StoreIdPath, page: PageQuery
) -> Page[StorePaymentView]:
    """List today's Scan & Pay payments to the store, newest first."""
    statement = select(ScanPayment).where(
        ScanPayment.store_id == store_id,
        ScanPayment.created_at >= get_day_start(get_local_date(unit.now)),
    )
    payments, next_cursor = await fetch_page(unit.session, ScanPayment, statement, page)
    items = [build_store_view(payment, staff.id) for payment in payments]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/stores/{storeId}/payments/{paymentId}/refund")
async def refund_store_payment(
    unit: Unit,
    staff: StoreOperator,
    store_id: StoreIdPath,
    payment_id: PaymentIdPath,
    request: ScanPayRefundRequest,
) -> StorePaymentView:
    """Refund one of today's payments, once, in full or in part."""
    payment = await refund_payment(unit, staff.id, store_id, payment_id, request.amount_paise)
    return build_store_view(payment, staff.id)
