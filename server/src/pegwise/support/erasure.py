"""What happens to tickets when their owner's account is deleted."""

from functools import partial
from uuid import UUID

from sqlalchemy import delete, update

from pegwise.adapters.file_storage import FileStorage
from pegwise.core.resources import Resources
from pegwise.core.unit_of_work import UnitOfWork, open_unit_of_work
from pegwise.support.models import Ticket, TicketMessage, TicketPhoto, TicketStatus

ERASED_SUBJECT = "Erased with the account"


async def erase_user_tickets(unit: UnitOfWork, user_id: UUID) -> None:
    """Erase the text and photos. The closed rows stay, so a store keeps its overcharge count."""
    result = await unit.session.scalars(
        update(Ticket)
        .where(Ticket.user_id == user_id)
        .values(subject=ERASED_SUBJECT, status=TicketStatus.CLOSED, updated_at=unit.now)
        .returning(Ticket.id)
    )
    ticket_ids = result.all()
    await unit.session.execute(delete(TicketMessage).where(TicketMessage.ticket_id.in_(ticket_ids)))
    await unit.session.execute(
        update(TicketPhoto).where(TicketPhoto.ticket_id.in_(ticket_ids)).values(ticket_id=None)
    )
    unit.after_commit_jobs.append(partial(delete_detached_photos, unit.resources))


async def delete_detached_photos(resources: Resources) -> None:
    """A failure to delete a file keeps the rows, so the next sweep tries again."""
    async with open_unit_of_work(resources) as unit:
        photos = await unit.session.scalars(
            delete(TicketPhoto).where(TicketPhoto.ticket_id.is_(None)).returning(TicketPhoto)
        )
        storage = FileStorage(resources.settings.photo_directory)
        await storage.delete_files([photo.file_name for photo in photos])
