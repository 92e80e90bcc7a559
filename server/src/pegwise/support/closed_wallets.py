"""The ticket that returns the balance of a deleted account."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.audit.service import record_audit_entry
from pegwise.core.errors import NotFoundError
from pegwise.core.money import format_rupees
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.support.errors import PayoutAmountChangedError, PayoutPendingError
from pegwise.support.models import MessageAuthor, Ticket, TicketKind, TicketStatus
from pegwise.support.schemas import WalletPayoutRequest
from pegwise.support.service import (
    add_message,
    check_ticket_not_closed,
    open_ticket,
    set_ticket_status,
)
from pegwise.wallet.closing import record_wallet_payout
from pegwise.wallet.models import Wallet

SUBJECT = "Return the balance of a deleted account"
INSTRUCTIONS = "Return the balance to the source of its top-ups, then record the payout."


async def open_payout_ticket(unit: UnitOfWork, user_id: UUID) -> None:
    ticket = await open_ticket(unit, user_id, TicketKind.CLOSED_WALLET, SUBJECT)
    add_message(unit, ticket, MessageAuthor.SUPPORT, INSTRUCTIONS)


async def check_no_payout_pending(session: AsyncSession, ticket: Ticket) -> None:
    if ticket.kind == TicketKind.CLOSED_WALLET and ticket.status != TicketStatus.CLOSED:
        wallet = await session.get_one(Wallet, ticket.user_id)
        raise PayoutPendingError(
            f"Ticket {ticket.id} closes when its payout is recorded.",
            amount_paise=wallet.balance_paise,
        )


async def record_payout(
    unit: UnitOfWork, admin_id: UUID, ticket: Ticket, request: WalletPayoutRequest
) -> None:
    if ticket.kind != TicketKind.CLOSED_WALLET:
        raise NotFoundError(f"Ticket {ticket.id} is not about a closed wallet.")
    check_ticket_not_closed(ticket)
    amount_paise = await record_wallet_payout(unit, ticket.user_id, request.bank_reference)
    if amount_paise != request.amount_paise:
        raise PayoutAmountChangedError(
            f"amountPaise is {request.amount_paise}, but the balance is {amount_paise}.",
            amount_paise=amount_paise,
        )
    summary = f"Returned {format_rupees(amount_paise)}, bank reference {request.bank_reference}."
    add_message(unit, ticket, MessageAuthor.SUPPORT, summary)
    set_ticket_status(unit, ticket, TicketStatus.CLOSED)
    record_audit_entry(unit, admin_id, "wallet.pay_out", ticket.user_id, summary)
