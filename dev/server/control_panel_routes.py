"""What the preview's control panel shows."""

from fastapi import APIRouter, Request
from sqlalchemy import select

from dev.server.accounts import TEST_LOGINS, TestLogin
from dev.server.inbox import ReceivedSms
from dev.server.sample_data import FEATURED_STORE_NAMES
from pegwise.core.phone import normalize_phone
from pegwise.core.schemas import ApiModel, Page
from pegwise.core.unit_of_work import Unit
from pegwise.gifts.models import Gift, GiftStatus
from pegwise.orders.models import OPEN_ORDER_STATUSES, Order
from pegwise.scanpay.qr import format_qr_text
from pegwise.stores.models import Store

MAX_CODE_COUNT = 5

router = APIRouter()


class QrSample(ApiModel):
    label: str
    text: str


@router.get("/sms")
async def list_sms(request: Request, phone: str | None = None) -> Page[ReceivedSms]:
    """List the messages to `phone`, or to all numbers, newest first."""
    recipient = normalize_phone(phone) if phone else None
    messages = request.app.state.inbox.messages
    return Page(items=[message for message in messages if recipient in (None, message.phone)])


@router.get("/test-logins")
async def list_test_logins() -> Page[TestLogin]:
    return Page(items=TEST_LOGINS)


@router.get("/qr-samples")
async def list_qr_samples(unit: Unit) -> Page[QrSample]:
    """List texts for the camera's stand-in: payment QRs and the newest open codes."""
    stores = await unit.session.scalars(
        select(Store).where(Store.name.in_(FEATURED_STORE_NAMES)).order_by(Store.licence_number)
    )
    orders = await unit.session.scalars(
        select(Order)
        .where(Order.status.in_(OPEN_ORDER_STATUSES))
        .order_by(Order.created_at.desc())
        .limit(MAX_CODE_COUNT)
    )
    gifts = await unit.session.scalars(
        select(Gift)
        .where(Gift.status == GiftStatus.SENT)
        .order_by(Gift.created_at.desc())
        .limit(MAX_CODE_COUNT)
    )
    samples = [
        *((f"Pay {store.name}", format_qr_text(store)) for store in stores),
        ("A UPI QR", "upi://pay?pa=teastall@example&pn=Tea%20Stall"),
        *((f"Pickup code of order {order.number}", order.pickup_code) for order in orders),
        *((f"Gift code from {gift.sender_name}", gift.code) for gift in gifts),
    ]
    return Page(items=[QrSample(label=label, text=text) for label, text in samples])
