"""From a cart to a paid order."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from pegwise.areas.age import check_age
from pegwise.areas.service import check_area_active
from pegwise.auth.sessions import AuthenticatedUser
from pegwise.catalogue.models import Product, StockItem
from pegwise.core.codes import generate_code
from pegwise.core.errors import ChangedLine
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.orders.collection_deadline import compute_collect_by
from pegwise.orders.errors import CartChangedError, StoreNotOpeningError
from pegwise.orders.models import PICKUP_CODE_LENGTH, Order, OrderStatus, StoredOrderLine
from pegwise.orders.notifications import publish_order_events
from pegwise.orders.schemas import CheckoutCart, OrderView
from pegwise.orders.views import build_order_view
from pegwise.stores.locks import lock_store_for_sale
from pegwise.stores.models import Store
from pegwise.stores.schedule import Interval
from pegwise.stores.service import check_store_affiliated, load_closures
from pegwise.wallet.ledger import debit_wallet
from pegwise.wallet.models import TransactionType

ORDER_LIFETIME = timedelta(hours=48)

STOCK_STATEMENT = (
    select(
        Product.id,
        Product.name,
        Product.genre,
        Product.volume_ml,
        StockItem.price_paise,
        StockItem.in_stock,
    )
    .join(StockItem)
    .where(
        StockItem.store_id == bindparam("store_id"),
        StockItem.product_id == any_(bindparam("product_ids", type_=ARRAY(Uuid))),
    )
)
INSERT_ORDER_STATEMENT = (
    insert(Order).on_conflict_do_nothing(index_elements=[Order.pickup_code]).returning(Order.number)
)


@dataclass(frozen=True)
class ValidatedCart:
    store: Store
    lines: list[StoredOrderLine]
    collect_by: datetime

    @property
    def total_paise(self) -> int:
        return sum(line["qty"] * line["pricePaise"] for line in self.lines)


async def load_order_lines(unit: UnitOfWork, cart: CheckoutCart) -> list[StoredOrderLine]:
    """Return the lines of `cart`, or refuse it with every line whose price or stock changed."""
    parameters = {
        "store_id": cart.store_id,
        "product_ids": [line.product_id for line in cart.items],
    }
    rows = {row.id: row for row in await unit.fetch_rows(STOCK_STATEMENT, parameters)}
    lines: list[StoredOrderLine] = []
    changed_lines = []
    for line in cart.items:
        row = rows.get(line.product_id)
        if row is None:
            changed_lines.append(
                ChangedLine(product_id=line.product_id, price_paise=None, in_stock=False)
            )
        elif not row.in_stock or row.price_paise != line.price_paise:
            changed_lines.append(
                ChangedLine(product_id=row.id, price_paise=row.price_paise, in_stock=row.in_stock)
            )
        else:
            lines.append(
                StoredOrderLine(
                    productId=str(row.id),
                    name=row.name,
                    genre=row.genre,
                    volumeMl=row.volume_ml,
                    qty=line.qty,
                    pricePaise=row.price_paise,
                )
            )
    if changed_lines:
        raise CartChangedError(
            "The price or stock of each of changedLines differs from items.",
            changed_lines=changed_lines,
        )
    return lines


async def validate_cart(
    unit: UnitOfWork, user: AuthenticatedUser, cart: CheckoutCart
) -> ValidatedCart:
    """Run every checkout check except those of the wallet and the one-time code."""
    store, area = await lock_store_for_sale(unit, cart.store_id)
    check_age(user.dob, area.min_age, unit.now)
    check_area_active(area)
    check_store_affiliated(store)
    # A statement after the lock, so that it sees a closure that the lock waited for.
    closures = await load_closures(unit, [store])
    collect_by = compute_collect_by(store, closures, Interval(unit.now, unit.now + ORDER_LIFETIME))
    if collect_by is None:
        raise StoreNotOpeningError(f"Store {store.id} does not open in the next 48 hours.")
    return ValidatedCart(store, await load_order_lines(unit, cart), collect_by)


async def insert_order(
    unit: UnitOfWork, order_id: UUID, user_id: UUID, cart: ValidatedCart
) -> Order:
    """Insert the order, drawing another pickup code if one is already taken."""
    while True:
        values = {
            "id": order_id,
            "user_id": user_id,
            "store_id": cart.store.id,
            "items": cart.lines,
            "total_paise": cart.total_paise,
            "status": OrderStatus.PAID,
            "pickup_code": generate_code(PICKUP_CODE_LENGTH),
            "created_at": unit.now,
            "expires_at": unit.now + ORDER_LIFETIME,
        }
        if rows := await unit.fetch_rows(INSERT_ORDER_STATEMENT, values):
            return Order(number=rows[0].number, **values)


async def pay_for_cart(
    unit: UnitOfWork, order_id: UUID, user: AuthenticatedUser, cart: CheckoutCart
) -> OrderView:
    """Debit the wallet and create the order. The caller has verified the one-time code."""
    validated_cart = await validate_cart(unit, user, cart)
    store_name = validated_cart.store.name
    await debit_wallet(
        unit,
        user.id,
        validated_cart.total_paise,
        ref=order_id,
        ref_type=TransactionType.ORDER,
        description=store_name,
    )
    order = await insert_order(unit, order_id, user.id, validated_cart)
    publish_order_events(unit, order)
    return build_order_view(order, store_name, validated_cart.collect_by, unit.now)
