from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from pegwise.audit.service import record_audit_entry
from pegwise.auth.dependencies import Admin
from pegwise.core.pagination import fetch_page
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.orders.models import Order
from pegwise.support import closed_wallets
from pegwise.support.models import Ticket, TicketStatus
from pegwise.support.schemas import (
    AdminTicketQuery,
    AdminTicketView,
    TicketIdPath,
    TicketReply,
    WalletPayoutRequest,
)
from pegwise.support.service import add_support_answer, load_ticket, set_ticket_status
from pegwise.support.views import build_admin_ticket_view, build_admin_ticket_views

router = APIRouter(prefix="/admin/tickets")


@router.get("")
async def list_admin_tickets(
    unit: Unit, _: Admin, query: Annotated[AdminTicketQuery, Query()]
) -> Page[AdminTicketView]:
    """List all users' tickets, newest first, by status, kind or the linked order's store."""
    statement = select(Ticket)
    if query.status:
        statement = statement.where(Ticket.status == query.status)
    if query.kind:
        statement = statement.where(Ticket.kind == query.kind)
    if query.store_id:
        statement = statement.join(Order).where(Order.store_id == query.store_id)
    tickets, next_cursor = await fetch_page(unit.session, Ticket, statement, query)
    views = await build_admin_ticket_views(unit.session, tickets)
    return Page(items=views, next_cursor=next_cursor)


@router.get("/{ticketId}")
async def get_admin_ticket(unit: Unit, _: Admin, ticket_id: TicketIdPath) -> AdminTicketView:
    """Return any ticket with its conversation and customer."""
    return await build_admin_ticket_view(unit.session, await load_ticket(unit.session, ticket_id))


@router.post("/{ticketId}/messages", status_code=201)
async def answer_ticket(
    unit: Unit, admin: Admin, ticket_id: TicketIdPath, reply: TicketReply
) -> AdminTicketView:
    """Add a message from support and mark the ticket answered."""
    ticket = await add_support_answer(unit, admin.id, ticket_id, reply.text)
    return await build_admin_ticket_view(unit.session, ticket)


@router.post("/{ticketId}/close")
async def close_ticket(unit: Unit, admin: Admin, ticket_id: TicketIdPath) -> AdminTicketView:
    """Close a ticket. A `closed_wallet` ticket needs its payout instead."""
    ticket = await load_ticket(unit.session, ticket_id, lock=True)
    await closed_wallets.check_no_payout_pending(unit.session, ticket)
    set_ticket_status(unit, ticket, TicketStatus.CLOSED)
    record_audit_entry(unit, admin.id, "ticket.close", ticket.id, f"Closed ticket {ticket.number}.")
    return await build_admin_ticket_view(unit.session, ticket)


@router.post("/{ticketId}/payout")
async def record_closed_wallet_payout(
    unit: Unit, admin: Admin, ticket_id: TicketIdPath, request: WalletPayoutRequest
) -> AdminTicketView:
    """Record that a deleted account's balance was returned, and close its ticket."""
    ticket = await load_ticket(unit.session, ticket_id, lock=True)
    await closed_wallets.record_payout(unit, admin.id, ticket, request)
    return await build_admin_ticket_view(unit.session, ticket)
