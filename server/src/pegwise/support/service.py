from collections.abc import Sequence
from datetime import timedelta
from hashlib import sha256
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.account.locking import lock_active_user
from pegwise.audit.service import record_audit_entry
from pegwise.core.errors import InvalidRequestError, NotFoundError
from pegwise.core.hashing import compute_keyed_hash
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.events.publisher import Topic, publish_user_event
from pegwise.idempotency.service import IdempotencyKeyReusedError
from pegwise.orders.models import Order, OrderStatus
from pegwise.rate_limits.service import consume_rate_limit
from pegwise.support.errors import OrderNotCollectedError, TicketClosedError
from pegwise.support.models import (
    MessageAuthor,
    Ticket,
    TicketKind,
    TicketMessage,
    TicketPhoto,
    TicketStatus,
)
from pegwise.support.schemas import TicketForm

RATE_LIMIT_WINDOW = timedelta(days=1)
TICKETS_PER_DAY = 10
REPLIES_PER_DAY = 50
REPLY_RETRY_WINDOW = timedelta(minutes=10)


async def load_ticket(
    session: AsyncSession, ticket_id: UUID, *, owner_id: UUID | None = None, lock: bool = False
) -> Ticket:
    """With `owner_id`, another user's ticket is not found."""
    ticket = await session.get(Ticket, ticket_id, with_for_update=lock or None)
    if ticket is None or owner_id not in (None, ticket.user_id):
        raise NotFoundError(f"No ticket has id {ticket_id}.")
    return ticket


async def check_linked_order(session: AsyncSession, user_id: UUID, form: TicketForm) -> None:
    is_overcharge = form.kind == "overcharge"
    if form.order_id is None:
        if is_overcharge:
            raise InvalidRequestError("orderId is required when kind is 'overcharge'.")
        return
    order = await session.get(Order, form.order_id)
    if order is None or order.user_id != user_id:
        raise NotFoundError(f"No order has id {form.order_id}.")
    if is_overcharge and order.status != OrderStatus.COLLECTED:
        raise OrderNotCollectedError(f"Order {order.id} is {order.status}, not Collected.")


async def create_ticket_once(
    unit: UnitOfWork, user_id: UUID, key: str, form: TicketForm, photos: Sequence[bytes]
) -> tuple[Ticket, dict[str, bytes]]:
    """Return the ticket of the Idempotency-Key `key` and the files that it still needs."""
    request_hash = compute_keyed_hash(
        unit.resources.settings,
        "ticket",
        form.model_dump_json(exclude={"photos"}),
        *(sha256(photo).hexdigest() for photo in photos),
    )
    # The lock serializes a retry with its original request.
    await lock_active_user(unit.session, user_id)
    ticket = await unit.session.scalar(
        select(Ticket).where(Ticket.user_id == user_id, Ticket.idempotency_key == key)
    )
    if ticket:
        if ticket.request_hash != request_hash:
            raise IdempotencyKeyReusedError("Idempotency-Key was used with another body.")
        return ticket, {}

    await check_linked_order(unit.session, user_id, form)
    await consume_rate_limit(unit, f"ticket:{user_id}", TICKETS_PER_DAY, RATE_LIMIT_WINDOW)
    ticket = await open_ticket(unit, user_id, TicketKind(form.kind), form.subject)
    ticket.order_id = form.order_id
    ticket.idempotency_key = key
    ticket.request_hash = request_hash
    add_message(unit, ticket, MessageAuthor.CUSTOMER, form.text)
    files = {}
    for index, content in enumerate(photos):
        photo = TicketPhoto(id=uuid4(), ticket_id=ticket.id, index=index)
        unit.session.add(photo)
        files[photo.file_name] = content
    return ticket, files


async def open_ticket(unit: UnitOfWork, user_id: UUID, kind: TicketKind, subject: str) -> Ticket:
    ticket = Ticket(
        user_id=user_id,
        kind=kind,
        subject=subject,
        status=TicketStatus.OPEN,
        created_at=unit.now,
        updated_at=unit.now,
    )
    unit.session.add(ticket)
    await unit.session.flush()
    return ticket


def check_ticket_not_closed(ticket: Ticket) -> None:
    if ticket.status == TicketStatus.CLOSED:
        raise TicketClosedError(f"Ticket {ticket.id} is closed.")


def set_ticket_status(unit: UnitOfWork, ticket: Ticket, status: TicketStatus) -> None:
    check_ticket_not_closed(ticket)
    ticket.status = status
    ticket.updated_at = unit.now
    publish_user_event(unit, ticket.user_id, Topic.TICKETS)


def add_message(unit: UnitOfWork, ticket: Ticket, author: MessageAuthor, text: str) -> None:
    """A message from support answers the ticket, except one that still waits for a payout."""
    is_answer = author == MessageAuthor.SUPPORT and ticket.kind != TicketKind.CLOSED_WALLET
    set_ticket_status(unit, ticket, TicketStatus.ANSWERED if is_answer else TicketStatus.OPEN)
    unit.session.add(
        TicketMessage(ticket_id=ticket.id, author=author, text=text, created_at=unit.now)
    )


async def is_retried_message(
    unit: UnitOfWork, ticket: Ticket, author: MessageAuthor, text: str
) -> bool:
    """Tell whether the locked `ticket` has just received this message, as after a lost response."""
    last_message = await unit.session.scalar(
        select(TicketMessage)
        .where(TicketMessage.ticket_id == ticket.id)
        .order_by(TicketMessage.id.desc())
        .limit(1)
    )
    return (
        last_message is not None
        and (last_message.author, last_message.text) == (author, text)
        and unit.now < last_message.created_at + REPLY_RETRY_WINDOW
    )


async def add_support_answer(
    unit: UnitOfWork, admin_id: UUID, ticket_id: UUID, text: str
) -> Ticket:
    ticket = await load_ticket(unit.session, ticket_id, lock=True)
    if await is_retried_message(unit, ticket, MessageAuthor.SUPPORT, text):
        return ticket
    add_message(unit, ticket, MessageAuthor.SUPPORT, text)
    summary = f"Answered ticket {ticket.number}."
    record_audit_entry(unit, admin_id, "ticket.answer", ticket.id, summary)
    return ticket


async def add_customer_reply(unit: UnitOfWork, user_id: UUID, ticket_id: UUID, text: str) -> Ticket:
    ticket = await load_ticket(unit.session, ticket_id, owner_id=user_id, lock=True)
    if await is_retried_message(unit, ticket, MessageAuthor.CUSTOMER, text):
        return ticket
    await consume_rate_limit(unit, f"ticket_reply:{user_id}", REPLIES_PER_DAY, RATE_LIMIT_WINDOW)
    add_message(unit, ticket, MessageAuthor.CUSTOMER, text)
    return ticket
