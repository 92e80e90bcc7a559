"""Looking up a gift code and handing the gift over."""

from sqlalchemy import select
from sqlalchemy.orm import undefer

from pegwise.areas.age import check_age
from pegwise.areas.service import load_area
from pegwise.audit.service import record_audit_entry
from pegwise.auth.users import find_user_by_phone
from pegwise.catalogue.models import Product, StockItem
from pegwise.catalogue.service import describe_product
from pegwise.core.money import format_rupees
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.earnings.models import EarningSource
from pegwise.earnings.recording import record_earning
from pegwise.gifts.errors import GiftDeclinedError, GiftNotStockedError, GiftWrongAreaError
from pegwise.gifts.models import Gift, GiftStatus
from pegwise.gifts.refunds import close_gift
from pegwise.gifts.service import check_gift_open
from pegwise.handover.code_entry import EntryContext, record_valid_entry
from pegwise.handover.errors import OwnHandoverError, UnknownCodeError
from pegwise.handover.schemas import Handover
from pegwise.limits.service import is_phone_excluded
from pegwise.orders.schemas import OrderLine
from pegwise.stores.service import check_store_affiliated


async def check_gift_parties(unit: UnitOfWork, context: EntryContext, gift: Gift) -> None:
    if context.staff.id == gift.sender_id or context.staff.phone == gift.recipient_phone:
        raise OwnHandoverError("The caller sent or received this gift; a colleague must act.")
    recipient = await find_user_by_phone(unit.session, gift.recipient_phone)
    check_age(recipient.dob if recipient else None, context.area.min_age, unit.now)
    # An exclusion declines the open gifts, but cannot see one whose purchase is in progress.
    if await is_phone_excluded(unit, gift.recipient_phone):
        raise GiftDeclinedError(f"Gift {gift.id} was declined.")


async def load_gift_line(unit: UnitOfWork, context: EntryContext, gift: Gift) -> OrderLine:
    """Return the gift's product at the price that the store earns for it."""
    if gift.area_id != context.area.id:
        gift_area = await load_area(unit.session, gift.area_id)
        raise GiftWrongAreaError(f"The gift is for area {gift_area.id!r}.", reason=gift_area.name)
    product = await unit.session.get_one(Product, gift.product_id)
    stock_item = await unit.session.get(StockItem, (context.store.id, product.id))
    if stock_item is None or not stock_item.in_stock:
        raise GiftNotStockedError(
            f"Store {context.store.id} does not stock {product.id}.",
            reason=describe_product(product),
        )
    store_price_paise = gift.store_prices.get(str(context.store.id), stock_item.price_paise)
    return OrderLine(
        product_id=product.id,
        name=product.name,
        genre=product.genre,
        volume_ml=product.volume_ml,
        qty=1,
        price_paise=min(store_price_paise, gift.price_paise),
    )


async def look_up_gift(unit: UnitOfWork, context: EntryContext, code: str) -> tuple[Gift, Handover]:
    """Lock the gift that `code` names, if this store can hand it over now."""
    check_store_affiliated(context.store)
    gift = await unit.session.scalar(
        select(Gift).where(Gift.code == code).options(undefer(Gift.store_prices)).with_for_update()
    )
    if gift is None:
        raise UnknownCodeError("code is not a gift code.")
    check_gift_open(gift, unit.now)
    line = await load_gift_line(unit, context, gift)
    await check_gift_parties(unit, context, gift)
    record_valid_entry(unit, context, gift)
    return gift, Handover(
        kind="gift",
        id=gift.id,
        order_number=None,
        items=[line],
        amount_paise=line.price_paise,
        min_age=context.area.min_age,
    )


async def hand_over_gift(unit: UnitOfWork, context: EntryContext, code: str) -> Handover:
    gift, handover = await look_up_gift(unit, context, code)
    [line] = handover.items
    gift.redeemed_store_id = context.store.id
    difference_paise = gift.price_paise - handover.amount_paise
    await close_gift(unit, gift, GiftStatus.REDEEMED, difference_paise, "Gift price difference")
    await record_earning(
        unit,
        context.store.id,
        handover.amount_paise,
        source=EarningSource.GIFT,
        source_id=gift.id,
        description=line.name,
        staff_id=context.staff.id,
    )
    amount = format_rupees(handover.amount_paise)
    summary = f"Handed over a gift of {line.name} ({amount}) at {context.store.name}."
    record_audit_entry(unit, context.staff.id, "gift.redeem", gift.id, summary)
    return handover
