"""Gifts as their sender and their recipient see them. Only the recipient's view has the code."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from pegwise.areas.age import is_of_age
from pegwise.areas.models import Area
from pegwise.auth.sessions import AuthenticatedUser
from pegwise.catalogue.models import Product, StockItem
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.gifts.models import Gift, GiftStatus
from pegwise.gifts.schemas import (
    GiftArea,
    GiftEvent,
    GiftEventKind,
    GiftProduct,
    GiftView,
    ReceivedGift,
    ReceivedGiftDetail,
    SentGift,
)
from pegwise.gifts.service import build_redeemable_stock_condition
from pegwise.sms.models import SmsMessage
from pegwise.stores.distance import DISTANCE_METERS, Point, get_point_parameters
from pegwise.stores.models import Store
from pegwise.stores.summary import load_store_summaries

MAX_LISTED_STORE_COUNT = 50


def build_gift_timeline(gift: Gift) -> list[GiftEvent]:
    events = [GiftEvent(status=GiftEventKind.SENT, at=gift.created_at)]
    if gift.closed_at:
        events += [
            GiftEvent(status=GiftEventKind(status), at=gift.closed_at)
            for status in (gift.refund_cause, gift.status)
            if status
        ]
    return events


async def load_gift_views(unit: UnitOfWork, gifts: Sequence[Gift]) -> dict[UUID, GiftView]:
    rows = await unit.session.execute(
        select(Gift, Product, Area, Store.name)
        .join(Product, Product.id == Gift.product_id)
        .join(Area, Area.id == Gift.area_id)
        .outerjoin(Store, Store.id == Gift.redeemed_store_id)
        .where(Gift.id.in_([gift.id for gift in gifts]))
    )
    return {
        gift.id: GiftView(
            id=gift.id,
            status=gift.status,
            product=GiftProduct.model_validate(product),
            area=GiftArea.model_validate(area),
            sender_name=gift.sender_name,
            message=gift.message,
            redeemed_store_name=store_name,
            created_at=gift.created_at,
            expires_at=gift.expires_at,
            timeline=build_gift_timeline(gift),
        )
        for gift, product, area, store_name in rows
    }


async def load_sent_gifts(unit: UnitOfWork, gifts: Sequence[Gift]) -> list[SentGift]:
    views = await load_gift_views(unit, gifts)
    rows = await unit.session.execute(
        select(Gift.id, SmsMessage.status).join(SmsMessage).where(Gift.id.in_(views))
    )
    sms_statuses = {row.id: row.status for row in rows}
    return [
        SentGift(
            **dict(views[gift.id]),
            recipient_name=gift.recipient_name,
            recipient_phone=gift.recipient_phone,
            price_paise=gift.price_paise,
            refunded_paise=gift.refunded_paise,
            sms_status=sms_statuses.get(gift.id),
        )
        for gift in gifts
    ]


async def load_received_gifts(
    unit: UnitOfWork, recipient: AuthenticatedUser, gifts: Sequence[Gift]
) -> list[ReceivedGift]:
    views = await load_gift_views(unit, gifts)

    def build_received_gift(gift: Gift) -> ReceivedGift:
        view = views[gift.id]
        of_age = is_of_age(recipient.dob, view.area.min_age, unit.now)
        is_open = gift.status == GiftStatus.SENT and gift.expires_at > unit.now
        code = gift.code if of_age and is_open else None
        return ReceivedGift(**dict(view), code=code, of_age=of_age, seen=gift.seen_at is not None)

    return [build_received_gift(gift) for gift in gifts]


async def load_received_gift_detail(
    unit: UnitOfWork, recipient: AuthenticatedUser, gift: Gift, point: Point | None
) -> ReceivedGiftDetail:
    [view] = await load_received_gifts(unit, recipient, [gift])
    if view.code is None:
        return ReceivedGiftDetail(**dict(view), stores=[], store_count=0)
    statement = (
        select(Store.id, func.count().over().label("store_count"))
        .join(StockItem)
        .where(build_redeemable_stock_condition(gift.area_id, gift.product_id))
        .order_by(Store.id != gift.chosen_store_id, DISTANCE_METERS, Store.name)
        .limit(MAX_LISTED_STORE_COUNT)
    )
    rows = (await unit.session.execute(statement, get_point_parameters(point))).all()
    summaries = await load_store_summaries(unit, [row.id for row in rows], point)
    return ReceivedGiftDetail(
        **dict(view),
        stores=[summaries[row.id] for row in rows],
        store_count=rows[0].store_count if rows else 0,
    )
