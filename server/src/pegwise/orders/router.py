from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from pegwise.areas.schemas import OptionalCoordinates
from pegwise.auth.dependencies import CurrentUser
from pegwise.auth.models import CodePurpose
from pegwise.auth.one_time_codes import consume_code, send_code
from pegwise.auth.schemas import CodeDelivery
from pegwise.core.pagination import fetch_page
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.idempotency.models import PaymentKind
from pegwise.idempotency.service import IdempotencyKey, create_once
from pegwise.orders.cancellation import cancel_own_order
from pegwise.orders.checkout import pay_for_cart, validate_cart
from pegwise.orders.models import OPEN_ORDER_STATUSES, Order
from pegwise.orders.schemas import (
    CheckoutCart,
    OrderDetail,
    OrderIdPath,
    OrderListParameters,
    OrderQuote,
    OrderRequest,
    OrderView,
)
from pegwise.orders.service import load_order
from pegwise.orders.views import load_order_detail, load_order_views
from pegwise.wallet.ledger import check_can_spend

router = APIRouter(prefix="/orders", tags=["orders"])


@router.post("/quote")
async def quote_order(unit: Unit, user: CurrentUser, cart: CheckoutCart) -> OrderQuote:
    """Check a cart, except against the wallet, and give the last time to collect it."""
    return OrderQuote.model_validate(await validate_cart(unit, user, cart))


@router.post("/request-code")
async def request_order_code(unit: Unit, user: CurrentUser, cart: CheckoutCart) -> CodeDelivery:
    """Send the one-time code for POST /orders, only if the cart and the wallet pass every check."""
    # The SMS leaves after the commit, so a refusal below sends nothing. Locking the code before
    # the store and the wallet keeps the lock order of POST /orders.
    delivery = await send_code(unit, user.phone, CodePurpose.ORDER)
    validated_cart = await validate_cart(unit, user, cart)
    await check_can_spend(unit, user.id, validated_cart.total_paise)
    return delivery


@router.post("", status_code=201)
async def create_order(
    unit: Unit, user: CurrentUser, key: IdempotencyKey, request: OrderRequest
) -> OrderView:
    """Pay for a cart. A changed cart (409) or a short balance (402) does not use up `code`."""
    view: OrderView | None = None

    async def pay(order_id: UUID) -> None:
        nonlocal view
        await consume_code(unit, user.phone, CodePurpose.ORDER, request.code)
        view = await pay_for_cart(unit, order_id, user, request)

    order_id = await create_once(unit, user.id, PaymentKind.ORDER, key, request, pay)
    if view is None:
        [view] = await load_order_views(unit, [await unit.session.get_one(Order, order_id)])
    return view


@router.get("")
async def list_orders(
    unit: Unit, user: CurrentUser, parameters: Annotated[OrderListParameters, Query()]
) -> Page[OrderView]:
    """List the user's orders, newest first: open (Paid or Ready), past, or all without `state`."""
    statement = select(Order).where(Order.user_id == user.id)
    if parameters.state:
        is_open = Order.status.in_(OPEN_ORDER_STATUSES)
        statement = statement.where(is_open if parameters.state == "open" else ~is_open)
    orders, next_cursor = await fetch_page(unit.session, Order, statement, parameters)
    return Page(items=await load_order_views(unit, orders), next_cursor=next_cursor)


@router.get("/{orderId}")
async def get_order(
    unit: Unit,
    user: CurrentUser,
    order_id: OrderIdPath,
    coordinates: Annotated[OptionalCoordinates, Query()],
) -> OrderDetail:
    """Give one of the user's orders with its store, and the distance if coordinates are given."""
    order = await load_order(unit, order_id, Order.user_id == user.id)
    return await load_order_detail(unit, order, coordinates.point)


@router.post("/{orderId}/cancel")
async def cancel_order(unit: Unit, user: CurrentUser, order_id: OrderIdPath) -> OrderDetail:
    """Cancel the user's own order while it is Paid, and refund it in full."""
    order = await load_order(unit, order_id, Order.user_id == user.id, lock=True)
    await cancel_own_order(unit, order)
    return await load_order_detail(unit, order, None)
