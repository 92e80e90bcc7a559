from datetime import date, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from pegwise.core.clock import get_day_start, get_local_date
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.earnings.models import Earning, EarningSource, Statement, StatementStatus
from pegwise.events.publisher import Topic, publish_store_event


async def add_to_statement(
    unit: UnitOfWork, store_id: UUID, day: date, amount_paise: int
) -> UUID | None:
    """Return the id of the statement of `day`, which stays locked, or None if it is closed."""
    return await unit.session.scalar(
        insert(Statement)
        .values(
            store_id=store_id,
            created_at=get_day_start(day),
            status=StatementStatus.OPEN,
            total_paise=amount_paise,
            row_count=1,
        )
        .on_conflict_do_update(
            index_elements=[Statement.store_id, Statement.created_at],
            set_={
                "total_paise": Statement.total_paise + amount_paise,
                "row_count": Statement.row_count + 1,
            },
            where=Statement.status == StatementStatus.OPEN,
        )
        .returning(Statement.id)
    )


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
    day = get_local_date(unit.now)
    # A transaction that began before midnight can find its day closed; it goes on the next one.
    while (statement_id := await add_to_statement(unit, store_id, day, amount_paise)) is None:
        day += timedelta(days=1)
    unit.session.add(
        Earning(
            store_id=store_id,
            statement_id=statement_id,
            source=source,
            source_id=source_id,
            description=description,
            amount_paise=amount_paise,
            staff_id=staff_id,
            created_at=unit.now,
        )
    )
    publish_store_event(unit, store_id, Topic.HANDOVER)
