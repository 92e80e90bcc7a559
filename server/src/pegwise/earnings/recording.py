from uuid import UUID

from pegwise.core.unit_of_work import UnitOfWork
from pegwise.earnings.models import Earning, EarningSource
from pegwise.events.publisher import Topic, publish_store_event


async def record_earning(
    unit: UnitOfWork,
    store_id: UUID,
    amount_paise: int,
    *,
    source: EarningSource,
    source_id: UUID,
    description: str,
    staff_id: UUID | None,
) -> None:
    """Add an earning. Call it after the wallet changes of the same transaction."""
    unit.session.add(
        Earning(
            store_id=store_id,
            source=source,
            source_id=source_id,
            description=description,
            amount_paise=amount_paise,
            staff_id=staff_id,
            created_at=unit.now,
        )
    )
    publish_store_event(unit, store_id, Topic.HANDOVER)
