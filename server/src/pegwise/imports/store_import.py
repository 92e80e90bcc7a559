"""Writing a parsed store list. A store is identified by its area and its number."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.catalogue.versions import mark_catalogues_changed
from pegwise.imports.price_import import ImportCounts
from pegwise.imports.store_list import StoreRow
from pegwise.stores.locks import lock_catalogues
from pegwise.stores.models import Store, StoredHours


def create_daily_hours(opens: str, closes: str) -> list[StoredHours]:
    return [{"day": day, "opens": opens, "closes": closes} for day in range(7)]


async def apply_store_list(
    session: AsyncSession,
    rows: Sequence[StoreRow],
    *,
    hours: list[StoredHours] | None,
    affiliated: bool,
) -> ImportCounts:
    """Add or update stores. An existing store keeps what the file and the options omit."""
    stores = await lock_catalogues(session, Store.area_id.in_({row.area_id for row in rows}))
    stores_by_key = {(store.area_id, store.licence_number): store for store in stores}
    counts = ImportCounts()
    changed_store_ids = []
    for row in rows:
        store = stores_by_key.get((row.area_id, row.licence_number))
        is_new = store is None
        if store is None:
            store = Store(
                area_id=row.area_id,
                licence_number=row.licence_number,
                name=row.name,
                hours=create_daily_hours("12:00", "22:00"),
                affiliated=False,
            )
            session.add(store)
        store.address, store.lat, store.lng = row.address, row.lat, row.lng
        store.name = store.name if row.is_name_generated else row.name
        store.hours = hours or store.hours
        store.affiliated = affiliated or store.affiliated
        if is_new:
            counts.new_count += 1
        elif session.is_modified(store):
            counts.changed_count += 1
            changed_store_ids.append(store.id)
        else:
            counts.unchanged_count += 1
    await mark_catalogues_changed(session, changed_store_ids)
    return counts
