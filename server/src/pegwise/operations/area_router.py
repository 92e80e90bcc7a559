from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from sqlalchemy import select

from pegwise.areas.models import Area, Closure
from pegwise.areas.schemas import AreaView, ClosureView
from pegwise.areas.service import load_area
from pegwise.audit.service import record_audit_entry
from pegwise.auth.dependencies import Admin
from pegwise.core.counting import count_rows
from pegwise.core.errors import NotFoundError
from pegwise.core.schemas import AreaId, Page
from pegwise.core.unit_of_work import Unit, UnitOfWork
from pegwise.operations.schemas import AddedClosure, AdminAreaView, AreaChange, ClosureRequest
from pegwise.orders.cancellation import cancel_uncollectable_orders
from pegwise.store_settings.service import (
    ClosurePeriodError,
    check_closure_period,
    format_local_time,
)
from pegwise.stores.locks import lock_stores_exclusively
from pegwise.stores.models import Store

MAX_CLOSURE_DURATION = timedelta(days=90)

AreaIdPath = Annotated[AreaId, Path(alias="areaId")]

router = APIRouter(prefix="/areas")


async def build_area_view(unit: UnitOfWork, area: Area) -> AdminAreaView:
    closures = await unit.session.scalars(
        select(Closure)
        .where(Closure.area_id == area.id, Closure.ends_at > unit.now)
        .order_by(Closure.starts_at)
    )
    return AdminAreaView(
        **dict(AreaView.model_validate(area)),
        closures=[ClosureView.model_validate(closure) for closure in closures],
        store_count=await count_rows(unit.session, Store.area_id == area.id),
    )


@router.get("")
async def list_admin_areas(unit: Unit, _: Admin) -> Page[AdminAreaView]:
    """List every area with its current and coming closures."""
    areas = await unit.session.scalars(select(Area).order_by(Area.name))
    return Page(items=[await build_area_view(unit, area) for area in areas.all()])


@router.patch("/{areaId}")
async def update_area(
    unit: Unit, admin: Admin, area_id: AreaIdPath, change: AreaChange
) -> AdminAreaView:
    """Turn an area on or off, or set its minimum age. Open orders and gifts stay collectable."""
    area = await load_area(unit.session, area_id)
    if change.active is not None:
        area.active = change.active
    if change.min_age is not None:
        area.min_age = change.min_age
    summary = f"Set {area.name} to {'on' if area.active else 'off'}, minimum age {area.min_age}."
    record_audit_entry(unit, admin.id, "area.update", area.id, summary)
    return await build_area_view(unit, area)


@router.post("/{areaId}/closures", status_code=201)
async def add_area_closure(
    unit: Unit, admin: Admin, area_id: AreaIdPath, request: ClosureRequest
) -> AddedClosure:
    """Add a dry day or other closure. Orders that can no longer be collected are refunded."""
    area = await load_area(unit.session, area_id)
    check_closure_period(request.starts_at, request.ends_at, MAX_CLOSURE_DURATION)
    if request.ends_at <= unit.now:
        raise ClosurePeriodError("endsAt is in the past.")
    store_ids = await lock_stores_exclusively(unit.session, Store.area_id == area.id)
    values = {"area_id": area.id, **dict(request)}
    # An identical closure means that this request is a retry after a lost response.
    if closure := await unit.session.scalar(select(Closure).filter_by(**values)):
        return AddedClosure(closure=ClosureView.model_validate(closure), cancelled_order_count=0)

    closure = Closure(**values)
    unit.session.add(closure)
    await unit.session.flush()
    cancelled_count = await cancel_uncollectable_orders(unit, store_ids, request.reason)
    summary = (
        f"Closed {area.name} from {format_local_time(closure.starts_at)} to "
        f"{format_local_time(closure.ends_at)} ({closure.reason}). "
        f"Orders refunded: {cancelled_count}."
    )
    record_audit_entry(unit, admin.id, "closure.add", area.id, summary)
    return AddedClosure(
        closure=ClosureView.model_validate(closure), cancelled_order_count=cancelled_count
    )


@router.delete("/{areaId}/closures/{closureId}")
async def end_area_closure(
    unit: Unit,
    admin: Admin,
    area_id: AreaIdPath,
    closure_id: Annotated[UUID, Path(alias="closureId")],
) -> AdminAreaView:
    """End a current closure now, or withdraw a coming one."""
    area = await load_area(unit.session, area_id)
    closure = await unit.session.get(Closure, closure_id, with_for_update=True)
    if closure is None or closure.area_id != area.id or closure.ends_at <= unit.now:
        raise NotFoundError(f"Area {area.id!r} has no current or coming closure {closure_id}.")
    if closure.starts_at < unit.now:
        closure.ends_at = unit.now
    else:
        await unit.session.delete(closure)
    summary = f"Ended the closure of {area.name} ({closure.reason})."
    record_audit_entry(unit, admin.id, "closure.end", area.id, summary)
    return await build_area_view(unit, area)
