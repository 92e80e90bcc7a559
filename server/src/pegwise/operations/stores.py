"""Stores as admins search, read and save them."""

from sqlalchemy import func, or_, select, tuple_
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from pegwise.areas.models import Area
from pegwise.areas.service import contains_point
from pegwise.auth.models import User
from pegwise.core.errors import NotFoundError
from pegwise.core.schemas import Page
from pegwise.operations.errors import LicenceNumberTakenError, PinOutsideAreaError
from pegwise.operations.schemas import (
    AdminStoreQuery,
    AdminStoreSummary,
    AdminStoreView,
    StaffMember,
    StoreFields,
)
from pegwise.orders.models import Order
from pegwise.store_settings.service import count_open_orders
from pegwise.stores.models import Store
from pegwise.stores.service import load_store
from pegwise.support.models import Ticket, TicketKind

# By order, so that repeated tickets about one purchase count once.
OVERCHARGE_COUNTS = (
    select(Order.store_id, func.count(Order.id.distinct()).label("order_count"))
    .join(Ticket)
    .where(Ticket.kind == TicketKind.OVERCHARGE)
    .group_by(Order.store_id)
    .subquery()
)
SUMMARY_STATEMENT = select(
    Store.id,
    Store.area_id,
    Store.name,
    Store.address,
    Store.licence_number,
    Store.affiliated,
    func.coalesce(OVERCHARGE_COUNTS.c.order_count, 0).label("overcharge_count"),
).outerjoin(OVERCHARGE_COUNTS, OVERCHARGE_COUNTS.c.store_id == Store.id)


async def search_stores(session: AsyncSession, query: AdminStoreQuery) -> Page[AdminStoreSummary]:
    statement = SUMMARY_STATEMENT.order_by(Store.name, Store.id).limit(query.limit + 1)
    columns = (Store.name, Store.address, Store.licence_number)
    for word in query.q.split():
        matches = (column.icontains(word, autoescape=True) for column in columns)
        statement = statement.where(or_(*matches))
    if query.area_id:
        statement = statement.where(Store.area_id == query.area_id)
    if query.overcharged_only:
        statement = statement.where(OVERCHARGE_COUNTS.c.order_count > 0)
    if query.cursor:
        last_store = await load_store(session, query.cursor)
        statement = statement.where(tuple_(Store.name, Store.id) > (last_store.name, last_store.id))
    rows = (await session.execute(statement)).all()
    items = [AdminStoreSummary.model_validate(row) for row in rows[: query.limit]]
    return Page(items=items, next_cursor=str(items[-1].id) if len(rows) > query.limit else None)


async def build_store_view(session: AsyncSession, store: Store) -> AdminStoreView:
    await session.flush()
    summary = (await session.execute(SUMMARY_STATEMENT.where(Store.id == store.id))).one()
    staff_rows = await session.execute(
        select(User.id, User.phone, User.name, User.dob.is_not(None).label("has_signed_in"))
        .where(User.store_id == store.id)
        .order_by(User.phone)
    )
    return AdminStoreView(
        **summary._asdict(),
        lat=store.lat,
        lng=store.lng,
        hours=store.hours,
        open_order_count=await count_open_orders(session, store.id),
        staff=[StaffMember.model_validate(row) for row in staff_rows],
    )


async def check_pin(session: AsyncSession, area_id: str, fields: StoreFields) -> None:
    area = await session.get(Area, area_id, options=[undefer(Area.boundary)])
    if area is None:
        raise NotFoundError(f"No area has areaId {area_id!r}.")
    if not contains_point(area, fields.lat, fields.lng):
        raise PinOutsideAreaError(f"lat {fields.lat}, lng {fields.lng} is outside {area.name}.")


async def save_store(session: AsyncSession, store: Store, fields: StoreFields) -> None:
    """Write `fields`, except the hours, to a new or a locked `store`."""
    await check_pin(session, store.area_id, fields)
    store.name = fields.name
    store.address = fields.address
    store.licence_number = fields.licence_number
    store.lat = fields.lat
    store.lng = fields.lng
    session.add(store)
    try:
        await session.flush()
    except IntegrityError as error:
        raise LicenceNumberTakenError(
            f"Another store in the area has licenceNumber {fields.licence_number!r}."
        ) from error
