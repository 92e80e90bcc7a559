"""The drinks and stores that a user has saved."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from pegwise.catalogue.availability import AVAILABILITY_STATEMENT
from pegwise.catalogue.models import Product
from pegwise.catalogue.schemas import ProductAvailability
from pegwise.core.counting import count_rows
from pegwise.core.errors import ProblemError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.saved.models import SavedProduct, SavedStore
from pegwise.stores.distance import Point
from pegwise.stores.summary import StoreSummary, load_store_summaries

# Per user, for drinks and for stores. It keeps each list on one page.
MAX_SAVED_COUNT = 100


class SavedLimitReachedError(ProblemError):
    status = 409
    code = "saved_limit_reached"


async def save_item(
    unit: UnitOfWork, model: type[SavedProduct | SavedStore], user_id: UUID, **item_key: UUID
) -> None:
    """Insert the row unless it exists. The error for one row too many rolls it back."""
    await unit.session.execute(
        insert(model)
        .values(user_id=user_id, created_at=unit.now, **item_key)
        .on_conflict_do_nothing()
    )
    if await count_rows(unit.session, model.user_id == user_id) > MAX_SAVED_COUNT:
        raise SavedLimitReachedError(f"A saved list holds at most {MAX_SAVED_COUNT} items.")


async def remove_item(
    unit: UnitOfWork, model: type[SavedProduct | SavedStore], user_id: UUID, **item_key: UUID
) -> None:
    await unit.session.execute(delete(model).filter_by(user_id=user_id, **item_key))


async def load_saved_products(
    unit: UnitOfWork, user_id: UUID, area_id: str
) -> list[ProductAvailability]:
    statement = (
        AVAILABILITY_STATEMENT.join(SavedProduct, SavedProduct.product_id == Product.id)
        .where(SavedProduct.user_id == user_id)
        .order_by(SavedProduct.created_at.desc(), Product.id)
    )
    rows = await unit.fetch_rows(statement, {"area_id": area_id})
    return [ProductAvailability.model_validate(row) for row in rows]


async def load_saved_stores(
    unit: UnitOfWork, user_id: UUID, point: Point | None
) -> list[StoreSummary]:
    statement = (
        select(SavedStore.store_id)
        .where(SavedStore.user_id == user_id)
        .order_by(SavedStore.created_at.desc(), SavedStore.store_id)
    )
    store_ids = (await unit.session.scalars(statement)).all()
    summaries = await load_store_summaries(unit, store_ids, point)
    return [summaries[store_id] for store_id in store_ids]


async def delete_saved_items(unit: UnitOfWork, user_id: UUID) -> None:
    await remove_item(unit, SavedProduct, user_id)
    await remove_item(unit, SavedStore, user_id)
