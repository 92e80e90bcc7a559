"""Conditions that the gift routes and the counter share."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from pegwise.catalogue.models import StockItem
from pegwise.core.errors import NotFoundError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.gifts.errors import GiftDeclinedError, GiftExpiredError, GiftRedeemedError
from pegwise.gifts.models import Gift, GiftStatus, RefundCause
from pegwise.stores.models import Store


def build_recipient_condition(phone: str) -> ColumnElement[bool]:
    return and_(Gift.recipient_phone == phone, ~Gift.hidden_from_recipient)


def build_redeemable_stock_condition(area_id: str, product_id: UUID) -> ColumnElement[bool]:
    """For `Store` joined to `StockItem`: the stores that can hand over the product as a gift."""
    return and_(
        StockItem.area_id == area_id,
        StockItem.product_id == product_id,
        StockItem.in_stock,
        Store.affiliated,
    )


async def load_gift(
    unit: UnitOfWork, gift_id: UUID, ownership: ColumnElement[bool], *, lock: bool = False
) -> Gift:
    """Return the gift if it meets `ownership`, the condition on its sender or recipient."""
    statement = select(Gift).where(Gift.id == gift_id, ownership)
    gift = await unit.session.scalar(statement.with_for_update() if lock else statement)
    if gift is None:
        raise NotFoundError(f"No gift has id {gift_id}.")
    return gift


def check_gift_open(gift: Gift, now: datetime) -> None:
    """Refuse a closed gift, and one past `expires_at` that the sweep has not reached."""
    if gift.status == GiftStatus.REDEEMED:
        raise GiftRedeemedError(f"Gift {gift.id} was already redeemed.")
    if gift.refund_cause == RefundCause.DECLINED:
        raise GiftDeclinedError(f"Gift {gift.id} was declined.")
    if gift.status == GiftStatus.REFUNDED or gift.expires_at <= now:
        raise GiftExpiredError(f"Gift {gift.id} has expired.")
