"""Tickets with their orders, photos and messages, in a fixed number of queries."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.auth.models import User
from pegwise.orders.models import Order
from pegwise.stores.models import Store
from pegwise.support.models import Ticket, TicketMessage, TicketPhoto
from pegwise.support.schemas import (
    AdminTicketView,
    TicketCustomer,
    TicketMessageView,
    TicketOrder,
    TicketView,
)
from pegwise.wallet.models import Wallet


async def build_ticket_views(session: AsyncSession, tickets: Sequence[Ticket]) -> list[TicketView]:
    order_rows = await session.execute(
        select(
            Order.id,
            Order.number,
            Order.store_id,
            Order.total_paise,
            Store.name.label("store_name"),
        )
        .join(Store)
        .where(Order.id.in_([ticket.order_id for ticket in tickets if ticket.order_id]))
    )
    orders = {row.id: TicketOrder.model_validate(row) for row in order_rows}
    views = {
        ticket.id: TicketView(
            id=ticket.id,
            number=ticket.number,
            kind=ticket.kind,
            subject=ticket.subject,
            status=ticket.status,
            order=orders.get(ticket.order_id),
            photo_urls=[],
            messages=[],
            created_at=ticket.created_at,
            updated_at=ticket.updated_at,
        )
        for ticket in tickets
    }
    photo_rows = await session.execute(
        select(Ticket.id, TicketPhoto.id)
        .join(TicketPhoto)
        .where(Ticket.id.in_(views))
        .order_by(TicketPhoto.index)
    )
    for ticket_id, photo_id in photo_rows:
        views[ticket_id].photo_urls.append(f"/tickets/{ticket_id}/photos/{photo_id}")
    messages = await session.scalars(
        select(TicketMessage).where(TicketMessage.ticket_id.in_(views)).order_by(TicketMessage.id)
    )
    for message in messages:
        views[message.ticket_id].messages.append(TicketMessageView.model_validate(message))
    return list(views.values())


async def build_ticket_view(session: AsyncSession, ticket: Ticket) -> TicketView:
    [view] = await build_ticket_views(session, [ticket])
    return view


async def build_admin_ticket_views(
    session: AsyncSession, tickets: Sequence[Ticket]
) -> list[AdminTicketView]:
    customer_rows = await session.execute(
        select(User.id, User.phone, User.name, Wallet.balance_paise)
        .join(Wallet)
        .where(User.id.in_([ticket.user_id for ticket in tickets]))
    )
    customers = {row.id: TicketCustomer.model_validate(row) for row in customer_rows}
    views = await build_ticket_views(session, tickets)
    return [
        AdminTicketView(**dict(view), customer=customers[ticket.user_id])
        for ticket, view in zip(tickets, views, strict=True)
    ]


async def build_admin_ticket_view(session: AsyncSession, ticket: Ticket) -> AdminTicketView:
    [view] = await build_admin_ticket_views(session, [ticket])
    return view
