from uuid import UUID

from sqlalchemy import update

from pegwise.core.unit_of_work import UnitOfWork
from pegwise.gifts.models import Gift
from pegwise.gifts.refunds import decline_received_gifts


async def erase_gift_personal_data(unit: UnitOfWork, user_id: UUID, phone: str) -> None:
    """Erase what a deleted account wrote in gifts, and what identifies it as a recipient."""
    # A gift without recipient_phone could never be redeemed.
    await decline_received_gifts(unit, phone)
    await unit.session.execute(
        update(Gift)
        .where(Gift.sender_id == user_id)
        .values(sender_name="", recipient_name="", message="")
    )
    await unit.session.execute(
        update(Gift)
        .where(Gift.recipient_phone == phone)
        .values(recipient_phone="", recipient_name="", message="")
    )
