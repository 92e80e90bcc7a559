from typing import Annotated

from fastapi import APIRouter, Depends, Query

from pegwise.auth.dependencies import CurrentUser, StoreIdPath, StoreOperator, check_store_access
from pegwise.auth.models import Role
from pegwise.core.errors import ForbiddenError
from pegwise.core.unit_of_work import Unit
from pegwise.gifts.models import GIFT_CODE_LENGTH
from pegwise.handover.code_entry import guard_code_entry
from pegwise.handover.order_queue import cancel_order_as_staff, load_order_queue, set_order_ready
from pegwise.handover.pickup import hand_over_order, look_up_order
from pegwise.handover.redemption import hand_over_gift, look_up_gift
from pegwise.handover.schemas import (
    CodeEntry,
    GiftRedemptionRequest,
    Handover,
    OrderQueue,
    OrderQueueParameters,
    QueuedOrder,
    StoreCancellation,
)
from pegwise.orders.schemas import OrderIdPath

router = APIRouter(tags=["handover"])


async def refuse_customer(user: CurrentUser) -> None:
    if user.role == Role.CUSTOMER:
        raise ForbiddenError("This route needs the staff or admin role.")


@router.get("/stores/{storeId}/orders")
async def get_order_queue(
    unit: Unit,
    _staff: StoreOperator,
    store_id: StoreIdPath,
    parameters: Annotated[OrderQueueParameters, Query()],
) -> OrderQueue:
    """List the store's Paid and Ready orders, newest first and without their codes."""
    return await load_order_queue(unit, store_id, parameters)


@router.post("/stores/{storeId}/orders/{orderId}/ready")
async def mark_order_ready(
    unit: Unit, staff: StoreOperator, store_id: StoreIdPath, order_id: OrderIdPath
) -> QueuedOrder:
    """Mark an order Ready and tell its customer by SMS. Repeating it changes nothing."""
    return QueuedOrder.model_validate(await set_order_ready(unit, store_id, order_id, staff))


@router.post("/stores/{storeId}/orders/{orderId}/cancel")
async def cancel_store_order(
    unit: Unit,
    staff: StoreOperator,
    store_id: StoreIdPath,
    order_id: OrderIdPath,
    request: StoreCancellation,
) -> QueuedOrder:
    """Cancel and refund a Paid or Ready order, optionally marking its products out of stock."""
    order = await cancel_order_as_staff(unit, store_id, order_id, staff, request)
    return QueuedOrder.model_validate(order)


@router.post("/stores/{storeId}/handover/look-up")
async def look_up_code(
    unit: Unit, staff: StoreOperator, store_id: StoreIdPath, entry: CodeEntry
) -> Handover:
    """Show what a pickup or gift code is for. Five failed entries in a row lock entry (429)."""
    look_up = look_up_gift if len(entry.code) == GIFT_CODE_LENGTH else look_up_order
    async with guard_code_entry(unit, store_id, staff) as context:
        _purchase, handover = await look_up(unit, context, entry.code)
        return handover


@router.post("/stores/{storeId}/handover/collect")
async def collect_order(
    unit: Unit, staff: StoreOperator, store_id: StoreIdPath, entry: CodeEntry
) -> Handover:
    """Confirm the handover of a Paid or Ready order by its pickup code."""
    async with guard_code_entry(unit, store_id, staff) as context:
        return await hand_over_order(unit, context, entry.code)


@router.post("/gifts/redeem", dependencies=[Depends(refuse_customer)])
async def redeem_gift(unit: Unit, user: CurrentUser, request: GiftRedemptionRequest) -> Handover:
    """Confirm the handover of a gift by its code, as staff of `storeId` or an admin."""
    check_store_access(user, request.store_id)
    async with guard_code_entry(unit, request.store_id, user) as context:
        return await hand_over_gift(unit, context, request.code)
