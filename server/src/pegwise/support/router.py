from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path
from fastapi.responses import FileResponse
from sqlalchemy import select

from pegwise.adapters.file_storage import FileStorage
from pegwise.auth.dependencies import CurrentUser
from pegwise.auth.models import Role
from pegwise.core.errors import NotFoundError
from pegwise.core.pagination import PageQuery, fetch_page
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.idempotency.service import IdempotencyKey
from pegwise.support import admin_router, service
from pegwise.support.models import Ticket, TicketPhoto
from pegwise.support.photos import convert_uploads
from pegwise.support.schemas import TicketForm, TicketIdPath, TicketReply, TicketView
from pegwise.support.views import build_ticket_view, build_ticket_views

router = APIRouter(tags=["support"])
router.include_router(admin_router.router)


@router.post("/tickets", status_code=201)
async def create_ticket(
    unit: Unit,
    user: CurrentUser,
    key: IdempotencyKey,
    form: Annotated[TicketForm, Form(media_type="multipart/form-data")],
) -> TicketView:
    """Open a ticket. A retry with the same Idempotency-Key and body returns the first one."""
    photos = await convert_uploads(form.photos)
    ticket, files = await service.create_ticket_once(unit, user.id, key, form, photos)
    view = await build_ticket_view(unit.session, ticket)
    # The commit is inside the block so that its failure deletes the files.
    async with FileStorage(unit.resources.settings.photo_directory).write_files(files):
        await unit.commit()
    return view


@router.get("/tickets")
async def list_tickets(unit: Unit, user: CurrentUser, page: PageQuery) -> Page[TicketView]:
    """List the user's tickets, newest first."""
    statement = select(Ticket).where(Ticket.user_id == user.id)
    tickets, next_cursor = await fetch_page(unit.session, Ticket, statement, page)
    return Page(items=await build_ticket_views(unit.session, tickets), next_cursor=next_cursor)


@router.get("/tickets/{ticketId}")
async def get_ticket(unit: Unit, user: CurrentUser, ticket_id: TicketIdPath) -> TicketView:
    """Return one of the user's tickets with its conversation."""
    ticket = await service.load_ticket(unit.session, ticket_id, owner_id=user.id)
    return await build_ticket_view(unit.session, ticket)


@router.post("/tickets/{ticketId}/messages", status_code=201)
async def reply_to_ticket(
    unit: Unit, user: CurrentUser, ticket_id: TicketIdPath, reply: TicketReply
) -> TicketView:
    """Add the customer's message, which makes an answered ticket open again."""
    ticket = await service.add_customer_reply(unit, user.id, ticket_id, reply.text)
    return await build_ticket_view(unit.session, ticket)


@router.get(
    "/tickets/{ticketId}/photos/{photoId}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_ticket_photo(
    unit: Unit,
    user: CurrentUser,
    ticket_id: TicketIdPath,
    photo_id: Annotated[UUID, Path(alias="photoId")],
) -> FileResponse:
    """Return a photo to the ticket's owner or to an admin."""
    owner_id = None if user.role == Role.ADMIN else user.id
    ticket = await service.load_ticket(unit.session, ticket_id, owner_id=owner_id)
    photo = await unit.session.get(TicketPhoto, photo_id)
    if photo is None or photo.ticket_id != ticket.id:
        raise NotFoundError(f"Ticket {ticket.id} has no photo with id {photo_id}.")
    return FileResponse(
        FileStorage(unit.resources.settings.photo_directory).get_path(photo.file_name),
        media_type="image/jpeg",
        headers={"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"},
    )
