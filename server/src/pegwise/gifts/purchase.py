"""Pricing a gift and paying for it."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from pegwise.areas.age import check_age
from pegwise.areas.models import Area
from pegwise.areas.service import check_area_active, load_area
from pegwise.auth.sessions import AuthenticatedUser
from pegwise.catalogue.models import Product, StockItem
from pegwise.catalogue.service import load_product
from pegwise.core.clock import get_day_start, get_local_date
from pegwise.core.codes import generate_code
from pegwise.core.errors import InvalidRequestError, RateLimitedError
from pegwise.core.phone import normalize_phone
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.gifts.errors import (
    GiftLimitError,
    GiftNotStockedError,
    GiftPriceChangedError,
    SelfGiftError,
)
from pegwise.gifts.models import GIFT_CODE_LENGTH, Gift, GiftStatus, RefundCause
from pegwise.gifts.refunds import publish_gift_events, refund_gifts
from pegwise.gifts.schemas import GiftChoice, GiftRequest
from pegwise.gifts.service import build_redeemable_stock_condition
from pegwise.limits.service import is_phone_excluded
from pegwise.rate_limits.service import consume_rate_limit
from pegwise.sms.outbox import enqueue_sms
from pegwise.sms.templates import format_gift_sms
from pegwise.stores.locks import lock_store_for_sale
from pegwise.stores.models import Store
from pegwise.stores.service import check_store_affiliated
from pegwise.wallet.ledger import debit_wallet
from pegwise.wallet.models import TransactionType

GIFT_LIFETIME = timedelta(days=30)


@dataclass(frozen=True)
class GiftOffer:
    product: Product
    area: Area
    store_prices: dict[str, int]

    @property
    def price_paise(self) -> int:
        """The highest price, so that the recipient never pays."""
        return max(self.store_prices.values())


async def load_chosen_area(unit: UnitOfWork, choice: GiftChoice) -> Area:
    if choice.store_id:
        store, area = await lock_store_for_sale(unit, choice.store_id)
        check_store_affiliated(store)
        return area
    if choice.area_id is None:
        raise InvalidRequestError("One of areaId and storeId is required.")
    return await load_area(unit.session, choice.area_id)


async def load_gift_offer(
    unit: UnitOfWork, sender: AuthenticatedUser, choice: GiftChoice
) -> GiftOffer:
    area = await load_chosen_area(unit, choice)
    check_age(sender.dob, area.min_age, unit.now)
    check_area_active(area)
    product = await load_product(unit.session, choice.product_id)
    rows = await unit.session.execute(
        select(Store.id, StockItem.price_paise)
        .join(StockItem)
        .where(build_redeemable_stock_condition(area.id, product.id))
    )
    store_prices = {str(store_id): price_paise for store_id, price_paise in rows}
    if not store_prices:
        raise GiftNotStockedError(f"No affiliated store in {area.id!r} stocks {product.id}.")
    if choice.store_id and str(choice.store_id) not in store_prices:
        raise GiftNotStockedError(f"Store {choice.store_id} does not stock {product.id}.")
    return GiftOffer(product, area, store_prices)


async def consume_daily_gift_limit(unit: UnitOfWork, sender_phone: str) -> None:
    """Counted by phone number, so that deleting the account does not reset it."""
    limit = unit.resources.settings.gifts_per_sender_per_day
    midnight = get_day_start(get_local_date(unit.now) + timedelta(days=1))
    try:
        await consume_rate_limit(unit, f"gift:{sender_phone}", limit, midnight - unit.now)
    except RateLimitedError as error:
        raise GiftLimitError(f"The limit is {limit} gifts a day.", retry_at=midnight) from error


async def insert_gift(unit: UnitOfWork, **values: object) -> Gift:
    """Insert the gift, drawing another code if one is already taken."""
    statement = insert(Gift).on_conflict_do_nothing(index_elements=[Gift.code]).returning(Gift)
    while True:
        code = generate_code(GIFT_CODE_LENGTH)
        if gift := await unit.session.scalar(statement, values | {"code": code}):
            return gift


async def notify_recipient(unit: UnitOfWork, gift: Gift, area: Area) -> None:
    link = f"{unit.resources.settings.public_url}/g/{gift.id}"
    text = format_gift_sms(gift.sender_name, area.name, gift.expires_at, link)
    message_id = enqueue_sms(unit, gift.recipient_phone, text, expires_at=gift.expires_at)
    await unit.session.flush()
    gift.sms_message_id = message_id
    await publish_gift_events(unit, gift)


async def pay_for_gift(
    unit: UnitOfWork, gift_id: UUID, sender: AuthenticatedUser, request: GiftRequest
) -> None:
    recipient_phone = normalize_phone(request.recipient_phone)
    if recipient_phone == sender.phone:
        raise SelfGiftError("recipientPhone is the sender's own number.")
    offer = await load_gift_offer(unit, sender, request)
    if offer.price_paise != request.price_paise:
        raise GiftPriceChangedError(
            f"pricePaise is {request.price_paise}, but the price is now {offer.price_paise}.",
            amount_paise=offer.price_paise,
        )
    await consume_daily_gift_limit(unit, sender.phone)
    await debit_wallet(
        unit,
        sender.id,
        offer.price_paise,
        ref=gift_id,
        ref_type=TransactionType.GIFT,
        description=offer.product.name,
    )
    gift = await insert_gift(
        unit,
        id=gift_id,
        sender_id=sender.id,
        sender_name=request.sender_name,
        recipient_phone=recipient_phone,
        recipient_name=request.recipient_name,
        message=request.message,
        product_id=offer.product.id,
        area_id=offer.area.id,
        chosen_store_id=request.store_id,
        price_paise=offer.price_paise,
        store_prices=offer.store_prices,
        status=GiftStatus.SENT,
        hidden_from_recipient=await is_phone_excluded(unit, recipient_phone),
        created_at=unit.now,
        expires_at=unit.now + GIFT_LIFETIME,
    )
    if gift.hidden_from_recipient:
        await refund_gifts(unit, [gift], RefundCause.DECLINED)
    else:
        await notify_recipient(unit, gift, offer.area)
