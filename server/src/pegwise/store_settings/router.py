from fastapi import APIRouter

from pegwise.audit.service import record_audit_entry
from pegwise.auth.dependencies import StoreIdPath, StoreOperator
from pegwise.core.unit_of_work import Unit
from pegwise.store_settings import service
from pegwise.store_settings.schemas import (
    HoursChange,
    PauseRequest,
    StoreSettings,
    StoreSettingsChange,
)
from pegwise.stores.locks import lock_store_exclusively
from pegwise.stores.service import load_store

router = APIRouter(prefix="/stores/{storeId}", tags=["store settings"])


@router.get("/settings")
async def get_store_settings(unit: Unit, _: StoreOperator, store_id: StoreIdPath) -> StoreSettings:
    """Return the store's details, weekly hours, pause and area closures."""
    return await service.build_store_settings(unit, await load_store(unit.session, store_id))


@router.put("/hours")
async def update_store_hours(
    unit: Unit, operator: StoreOperator, store_id: StoreIdPath, change: HoursChange
) -> StoreSettingsChange:
    """Replace the weekly hours. Orders that can no longer be collected are refunded."""
    store = await lock_store_exclusively(unit.session, store_id)
    cancelled_count = await service.set_store_hours(unit, store, change.hours)
    summary = f"Changed the opening hours of {store.name}. Orders refunded: {cancelled_count}."
    record_audit_entry(unit, operator.id, "store.set_hours", store.id, summary)
    settings = await service.build_store_settings(unit, store)
    return StoreSettingsChange(settings=settings, cancelled_order_count=cancelled_count)


@router.put("/pause")
async def pause_store(
    unit: Unit, operator: StoreOperator, store_id: StoreIdPath, request: PauseRequest
) -> StoreSettingsChange:
    """Close the store until `endsAt`. Orders that can no longer be collected are refunded."""
    store = await lock_store_exclusively(unit.session, store_id)
    cancelled_count = await service.replace_pause(unit, store, request)
    end_time = service.format_local_time(request.ends_at)
    summary = f"Paused {store.name} until {end_time}. Orders refunded: {cancelled_count}."
    record_audit_entry(unit, operator.id, "store.pause", store.id, summary)
    settings = await service.build_store_settings(unit, store)
    return StoreSettingsChange(settings=settings, cancelled_order_count=cancelled_count)


@router.delete("/pause")
async def resume_store(unit: Unit, operator: StoreOperator, store_id: StoreIdPath) -> StoreSettings:
    """End the store's pause. A closure of the whole area stays."""
    store = await lock_store_exclusively(unit.session, store_id)
    await service.remove_pause(unit, store)
    record_audit_entry(unit, operator.id, "store.resume", store.id, f"Resumed {store.name}.")
    return await service.build_store_settings(unit, store)
