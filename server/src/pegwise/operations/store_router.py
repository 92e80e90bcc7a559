from typing import Annotated

from fastapi import APIRouter, Query

from pegwise.audit.service import record_audit_entry
from pegwise.auth.dependencies import Admin, StoreIdPath
from pegwise.auth.models import Role
from pegwise.core.errors import NotFoundError
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.events.publisher import Topic, publish_store_event, publish_user_event
from pegwise.operations.roles import grant_staff_role
from pegwise.operations.schemas import (
    AdminStoreQuery,
    AdminStoreSummary,
    AdminStoreView,
    AffiliationChange,
    NewStore,
    StaffAssignment,
    StoreFields,
    UserIdPath,
)
from pegwise.operations.stores import build_store_view, save_store, search_stores
from pegwise.operations.users import load_user
from pegwise.orders.cancellation import cancel_open_orders
from pegwise.store_settings.service import serialize_hours, set_store_hours
from pegwise.stores.locks import lock_store_exclusively
from pegwise.stores.models import Store, generate_qr_token
from pegwise.stores.service import load_store

AFFILIATION_ENDED_REASON = "The store no longer takes orders through Pegwise"

router = APIRouter(prefix="/stores")


@router.get("")
async def list_admin_stores(
    unit: Unit, _: Admin, query: Annotated[AdminStoreQuery, Query()]
) -> Page[AdminStoreSummary]:
    """Search the stores of all areas, ordered by name."""
    return await search_stores(unit.session, query)


@router.post("", status_code=201)
async def create_store(unit: Unit, admin: Admin, request: NewStore) -> AdminStoreView:
    """Add a store. A pin outside the area is refused."""
    store = Store(
        area_id=request.area_id, affiliated=request.affiliated, hours=serialize_hours(request.hours)
    )
    await save_store(unit.session, store, request)
    record_audit_entry(unit, admin.id, "store.create", store.id, f"Added {store.name}.")
    return await build_store_view(unit.session, store)


@router.get("/{storeId}")
async def get_admin_store(unit: Unit, _: Admin, store_id: StoreIdPath) -> AdminStoreView:
    """Return a store with its staff, open orders and overcharge count."""
    return await build_store_view(unit.session, await load_store(unit.session, store_id))


@router.put("/{storeId}")
async def update_store(
    unit: Unit, admin: Admin, store_id: StoreIdPath, request: StoreFields
) -> AdminStoreView:
    """Edit a store within its area. Orders that new hours make uncollectable are refunded."""
    store = await lock_store_exclusively(unit.session, store_id)
    await save_store(unit.session, store, request)
    summary = f"Edited {store.name}."
    if serialize_hours(request.hours) != store.hours:
        cancelled_count = await set_store_hours(unit, store, request.hours)
        summary = f"Edited {store.name} and its hours. Orders refunded: {cancelled_count}."
    record_audit_entry(unit, admin.id, "store.update", store.id, summary)
    return await build_store_view(unit.session, store)


@router.put("/{storeId}/affiliation")
async def set_store_affiliation(
    unit: Unit, admin: Admin, store_id: StoreIdPath, change: AffiliationChange
) -> AdminStoreView:
    """Start or end an affiliation. Ending it cancels and refunds the store's open orders."""
    store = await lock_store_exclusively(unit.session, store_id)
    store.affiliated = change.affiliated
    summary = f"Affiliated {store.name}."
    if not change.affiliated:
        cancelled_count = await cancel_open_orders(unit, store.id, AFFILIATION_ENDED_REASON)
        summary = f"Ended the affiliation of {store.name}. Orders refunded: {cancelled_count}."
    record_audit_entry(unit, admin.id, "store.set_affiliation", store.id, summary)
    publish_store_event(unit, store.id, Topic.HANDOVER)
    return await build_store_view(unit.session, store)


@router.post("/{storeId}/qr-rotation", status_code=204)
async def rotate_store_qr(unit: Unit, admin: Admin, store_id: StoreIdPath) -> None:
    """Replace the store's payment QR. Printed copies of the old one stop working."""
    store = await lock_store_exclusively(unit.session, store_id)
    store.qr_token = generate_qr_token()
    summary = f"Replaced the payment QR of {store.name}."
    record_audit_entry(unit, admin.id, "store.rotate_qr", store.id, summary)
    publish_store_event(unit, store.id, Topic.HANDOVER)


@router.post("/{storeId}/staff")
async def add_store_staff(
    unit: Unit, admin: Admin, store_id: StoreIdPath, assignment: StaffAssignment
) -> AdminStoreView:
    """Make a phone number staff of this store, and of no other. It needs no account yet."""
    store = await load_store(unit.session, store_id)
    user = await grant_staff_role(unit.session, assignment.phone, store.id, unit.now)
    record_audit_entry(unit, admin.id, "staff.add", user.id, f"Added staff to {store.name}.")
    publish_user_event(unit, user.id, Topic.ACCOUNT)
    return await build_store_view(unit.session, store)


@router.delete("/{storeId}/staff/{userId}")
async def remove_store_staff(
    unit: Unit, admin: Admin, store_id: StoreIdPath, user_id: UserIdPath
) -> AdminStoreView:
    """Make a staff member a customer again, with immediate effect."""
    store = await load_store(unit.session, store_id)
    user = await load_user(unit.session, user_id, lock=True)
    if user.store_id != store.id:
        raise NotFoundError(f"Store {store.id} has no staff member with id {user_id}.")
    user.role = Role.CUSTOMER
    user.store_id = None
    record_audit_entry(unit, admin.id, "staff.remove", user.id, f"Removed staff from {store.name}.")
    publish_user_event(unit, user.id, Topic.ACCOUNT)
    return await build_store_view(unit.session, store)
