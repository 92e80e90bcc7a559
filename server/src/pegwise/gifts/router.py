from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from sqlalchemy import ColumnElement, and_, or_, select, update

from pegwise.areas.schemas import OptionalCoordinates
from pegwise.auth.dependencies import CurrentUser
from pegwise.core.counting import count_rows
from pegwise.core.pagination import PageQuery, fetch_page
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.events.publisher import Topic, publish_user_event
from pegwise.gifts import landing_page
from pegwise.gifts.models import Gift, GiftStatus, RefundCause
from pegwise.gifts.purchase import GIFT_LIFETIME, load_gift_offer, pay_for_gift
from pegwise.gifts.refunds import refund_gifts
from pegwise.gifts.schemas import (
    GiftArea,
    GiftChoice,
    GiftProduct,
    GiftQuote,
    GiftRequest,
    ReceivedGift,
    ReceivedGiftDetail,
    SeenGifts,
    SentGift,
    UnseenGiftCount,
)
from pegwise.gifts.service import build_recipient_condition, check_gift_open, load_gift
from pegwise.gifts.views import load_received_gift_detail, load_received_gifts, load_sent_gifts
from pegwise.idempotency.models import PaymentKind
from pegwise.idempotency.service import IdempotencyKey, create_once

router = APIRouter(tags=["gifts"])
router.include_router(landing_page.router)

GiftIdPath = Annotated[UUID, Path(alias="giftId")]


def build_unseen_condition(phone: str) -> ColumnElement[bool]:
    return and_(
        build_recipient_condition(phone), Gift.status == GiftStatus.SENT, Gift.seen_at.is_(None)
    )


@router.get("/gifts/quote")
async def quote_gift(
    unit: Unit, user: CurrentUser, choice: Annotated[GiftChoice, Query()]
) -> GiftQuote:
    """Give the price of a drink as a gift in an area, or in the area of a store."""
    offer = await load_gift_offer(unit, user, choice)
    return GiftQuote(
        product=GiftProduct.model_validate(offer.product),
        area=GiftArea.model_validate(offer.area),
        price_paise=offer.price_paise,
        lowest_price_paise=min(offer.store_prices.values()),
        store_count=len(offer.store_prices),
        expires_at=unit.now + GIFT_LIFETIME,
    )


@router.post("/gifts", status_code=201)
async def create_gift(
    unit: Unit, user: CurrentUser, key: IdempotencyKey, request: GiftRequest
) -> SentGift:
    """Pay for a gift and send its SMS. A price other than the current quote gives a 409."""
    gift_id = await create_once(
        unit,
        user.id,
        PaymentKind.GIFT,
        key,
        request,
        lambda new_id: pay_for_gift(unit, new_id, user, request),
    )
    [view] = await load_sent_gifts(unit, [await unit.session.get_one(Gift, gift_id)])
    return view


@router.get("/gifts/sent")
async def list_sent_gifts(unit: Unit, user: CurrentUser, page: PageQuery) -> Page[SentGift]:
    """List the gifts that the user sent, newest first."""
    statement = select(Gift).where(Gift.sender_id == user.id)
    gifts, next_cursor = await fetch_page(unit.session, Gift, statement, page)
    return Page(items=await load_sent_gifts(unit, gifts), next_cursor=next_cursor)


@router.get("/gifts/received")
async def list_received_gifts(unit: Unit, user: CurrentUser, page: PageQuery) -> Page[ReceivedGift]:
    """List the gifts to the user's number, newest first."""
    statement = select(Gift).where(build_recipient_condition(user.phone))
    gifts, next_cursor = await fetch_page(unit.session, Gift, statement, page)
    return Page(items=await load_received_gifts(unit, user, gifts), next_cursor=next_cursor)


@router.get("/gifts/unseen-count")
async def count_unseen_gifts(unit: Unit, user: CurrentUser) -> UnseenGiftCount:
    """Count the open received gifts that are not marked seen, for the tab's badge."""
    return UnseenGiftCount(count=await count_rows(unit.session, build_unseen_condition(user.phone)))


@router.post("/gifts/mark-seen", status_code=204)
async def mark_gifts_seen(unit: Unit, user: CurrentUser, request: SeenGifts) -> None:
    """Mark received gifts as seen. Any other id is ignored."""
    # A gift that another transaction has locked is being presented or closed.
    unlocked_ids = (
        select(Gift.id)
        .where(Gift.id.in_(request.gift_ids), build_recipient_condition(user.phone))
        .where(Gift.seen_at.is_(None))
        .with_for_update(skip_locked=True)
    )
    await unit.session.execute(
        update(Gift).where(Gift.id.in_(unlocked_ids)).values(seen_at=unit.now)
    )
    publish_user_event(unit, user.id, Topic.GIFTS)


@router.get("/gifts/{giftId}")
async def get_gift(
    unit: Unit,
    user: CurrentUser,
    gift_id: GiftIdPath,
    coordinates: Annotated[OptionalCoordinates, Query()],
) -> SentGift | ReceivedGiftDetail:
    """Give a gift to its sender or its recipient; `direction` tells which view it is."""
    is_party = or_(Gift.sender_id == user.id, build_recipient_condition(user.phone))
    gift = await load_gift(unit, gift_id, is_party)
    if gift.sender_id == user.id:
        [view] = await load_sent_gifts(unit, [gift])
        return view
    return await load_received_gift_detail(unit, user, gift, coordinates.point)


@router.post("/gifts/{giftId}/decline")
async def decline_gift(unit: Unit, user: CurrentUser, gift_id: GiftIdPath) -> ReceivedGiftDetail:
    """Decline a received gift, which refunds its sender."""
    gift = await load_gift(unit, gift_id, build_recipient_condition(user.phone), lock=True)
    check_gift_open(gift, unit.now)
    await refund_gifts(unit, [gift], RefundCause.DECLINED)
    return await load_received_gift_detail(unit, user, gift, None)
