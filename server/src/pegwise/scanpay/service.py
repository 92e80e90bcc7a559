from uuid import UUID

from pegwise.areas.age import check_age
from pegwise.areas.service import check_area_active, check_no_area_closure
from pegwise.audit.service import record_audit_entry
from pegwise.auth.models import User
from pegwise.auth.sessions import AuthenticatedUser
from pegwise.core.clock import get_local_date
from pegwise.core.codes import generate_code
from pegwise.core.errors import NotFoundError
from pegwise.core.money import format_rupees
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.earnings.models import EarningSource
from pegwise.earnings.recording import record_earning
from pegwise.scanpay.errors import (
    OwnPaymentRefundError,
    PayerDeletedError,
    PaymentAlreadyRefundedError,
    RefundTooLargeError,
    RefundWindowClosedError,
)
from pegwise.scanpay.models import ScanPayment
from pegwise.scanpay.qr import load_store_id_by_qr
from pegwise.scanpay.schemas import ScanPayRequest
from pegwise.stores.locks import lock_store_for_sale
from pegwise.stores.models import Store
from pegwise.stores.service import check_store_affiliated
from pegwise.wallet.ledger import debit_wallet, lock_wallet, refund_wallet
from pegwise.wallet.models import TransactionType

REFERENCE_LENGTH = 6


async def lock_payable_store(unit: UnitOfWork, user: AuthenticatedUser, qr_text: str) -> Store:
    """Lock the store of `qr_text`, or refuse if `user` may not pay there now."""
    store, area = await lock_store_for_sale(unit, await load_store_id_by_qr(unit.session, qr_text))
    check_store_affiliated(store)
    check_area_active(area)
    check_age(user.dob, area.min_age, unit.now)
    await check_no_area_closure(unit, area.id)
    return store


async def pay_store(
    unit: UnitOfWork, payment_id: UUID, user: AuthenticatedUser, request: ScanPayRequest
) -> None:
    store = await lock_payable_store(unit, user, request.qr_text)
    reference = generate_code(REFERENCE_LENGTH)
    unit.session.add(
        ScanPayment(
            id=payment_id,
            user_id=user.id,
            store_id=store.id,
            reference=reference,
            amount_paise=request.amount_paise,
            created_at=unit.now,
        )
    )
    await debit_wallet(
        unit,
        user.id,
        request.amount_paise,
        ref=payment_id,
        ref_type=TransactionType.SCAN_PAY,
        description=store.name,
    )
    await record_earning(
        unit,
        store.id,
        request.amount_paise,
        source=EarningSource.SCAN_PAY,
        source_id=payment_id,
        description=reference,
        staff_id=None,
    )


async def check_refundable(
    unit: UnitOfWork, payment: ScanPayment, staff_id: UUID, amount_paise: int
) -> None:
    if payment.user_id == staff_id:
        raise OwnPaymentRefundError("Staff cannot refund their own payment.")
    if payment.refunded_at:
        raise PaymentAlreadyRefundedError(f"Payment {payment.id} was already refunded.")
    if get_local_date(payment.created_at) != get_local_date(unit.now):
        raise RefundWindowClosedError(f"Payment {payment.id} was not made today.")
    if amount_paise > payment.amount_paise:
        raise RefundTooLargeError(
            f"amountPaise is above the {payment.amount_paise} that was paid.",
            amount_paise=payment.amount_paise,
        )
    # A deletion holds the wallet's lock, so it is either visible below or sees this refund.
    await lock_wallet(unit, payment.user_id)
    if (await unit.session.get_one(User, payment.user_id)).deleted_at:
        raise PayerDeletedError("The payer's account is deleted, so its wallet takes no refund.")


async def refund_payment(
    unit: UnitOfWork, staff_id: UUID, store_id: UUID, payment_id: UUID, amount_paise: int
) -> ScanPayment:
    store, _area = await lock_store_for_sale(unit, store_id)
    payment = await unit.session.get(ScanPayment, payment_id, with_for_update=True)
    if payment is None or payment.store_id != store_id:
        raise NotFoundError(f"Store {store_id} has no payment with id {payment_id}.")
    await check_refundable(unit, payment, staff_id, amount_paise)
    payment.refunded_paise, payment.refunded_at = amount_paise, unit.now
    await refund_wallet(
        unit,
        payment.user_id,
        amount_paise,
        ref=payment_id,
        ref_type=TransactionType.SCAN_PAY,
        description=store.name,
    )
    await record_earning(
        unit,
        store_id,
        -amount_paise,
        source=EarningSource.SCAN_PAY_REFUND,
        source_id=payment_id,
        description=payment.reference,
        staff_id=staff_id,
    )
    summary = (
        f"Refunded {format_rupees(amount_paise)} of payment {payment.reference} at {store.name}."
    )
    record_audit_entry(unit, staff_id, "payment.refund", payment_id, summary)
    return payment
