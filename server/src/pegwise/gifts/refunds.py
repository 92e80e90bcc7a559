"""The ways in which a gift's price returns to its sender. Each needs the gift's row lock."""

from collections.abc import Iterable, Sequence

from sqlalchemy import select

from pegwise.auth.users import find_user_by_phone
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.events.publisher import Topic, publish_user_event
from pegwise.gifts.models import Gift, GiftStatus, RefundCause
from pegwise.wallet.ledger import refund_wallet
from pegwise.wallet.models import TransactionType

REFUND_DESCRIPTIONS = {
    RefundCause.DECLINED: "Gift declined",
    RefundCause.EXPIRED: "Gift not collected",
}


async def publish_gift_events(unit: UnitOfWork, gift: Gift) -> None:
    publish_user_event(unit, gift.sender_id, Topic.GIFTS)
    if recipient := await find_user_by_phone(unit.session, gift.recipient_phone):
        publish_user_event(unit, recipient.id, Topic.GIFTS)


async def close_gift(
    unit: UnitOfWork, gift: Gift, status: GiftStatus, refund_paise: int, description: str
) -> None:
    """Give `gift` its final `status`, and return `refund_paise` to the sender."""
    gift.status = status
    gift.closed_at = unit.now
    gift.refunded_paise = refund_paise
    if refund_paise:
        await refund_wallet(
            unit,
            gift.sender_id,
            refund_paise,
            ref=gift.id,
            ref_type=TransactionType.GIFT,
            description=description,
        )
    await publish_gift_events(unit, gift)


async def refund_gifts(unit: UnitOfWork, gifts: Iterable[Gift], cause: RefundCause) -> None:
    """Refund the Sent `gifts` in full, in wallet lock order."""
    # One flush then writes all the gifts.
    with unit.session.no_autoflush:
        for gift in sorted(gifts, key=lambda gift: gift.sender_id):
            gift.refund_cause = cause
            await close_gift(
                unit, gift, GiftStatus.REFUNDED, gift.price_paise, REFUND_DESCRIPTIONS[cause]
            )


async def lock_received_gifts(unit: UnitOfWork, phone: str) -> Sequence[Gift]:
    """Lock every open gift to the E.164 number `phone`."""
    gifts = await unit.session.scalars(
        select(Gift)
        .where(Gift.recipient_phone == phone, Gift.status == GiftStatus.SENT)
        .order_by(Gift.id)
        .with_for_update()
    )
    return gifts.all()


async def decline_received_gifts(unit: UnitOfWork, phone: str) -> None:
    await refund_gifts(unit, await lock_received_gifts(unit, phone), RefundCause.DECLINED)
