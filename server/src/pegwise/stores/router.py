from typing import Annotated

from fastapi import APIRouter, Query, Response

from pegwise.areas.age import check_age
from pegwise.areas.schemas import OptionalCoordinates
from pegwise.areas.service import load_area
from pegwise.auth.dependencies import CurrentUser, StoreIdPath
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.stores.browsing import AreaParameters, check_area_browsable, create_json_response
from pegwise.stores.listing import load_store_page, load_store_pins
from pegwise.stores.schemas import StoreDetail, StoreListParameters, StorePage, StorePin
from pegwise.stores.service import load_closures, load_store
from pegwise.stores.summary import load_store_summaries

router = APIRouter(tags=["stores"])


@router.get("/stores", response_model=StorePage)
async def list_stores(
    unit: Unit, user: CurrentUser, query: Annotated[StoreListParameters, Query()]
) -> Response:
    """List an area's stores, nearest first or by name without a point, and its closures."""
    return create_json_response(await load_store_page(unit, user, query))


@router.get("/store-pins", response_model=Page[StorePin])
async def list_store_pins(
    unit: Unit, user: CurrentUser, query: Annotated[AreaParameters, Query()]
) -> Response:
    """List the map pins of all stores in an area, on one page."""
    await check_area_browsable(unit, user, query.area_id)
    pins = await load_store_pins(unit, query.area_id)
    return create_json_response({"items": pins, "nextCursor": None})


@router.get("/stores/{storeId}")
async def get_store(
    unit: Unit,
    user: CurrentUser,
    store_id: StoreIdPath,
    coordinates: Annotated[OptionalCoordinates, Query()],
) -> StoreDetail:
    """Get a store with its hours and closures. Works in an inactive area, for open orders."""
    store = await load_store(unit.session, store_id)
    area = await load_area(unit.session, store.area_id)
    check_age(user.dob, area.min_age, unit.now)
    summaries = await load_store_summaries(unit, [store_id], coordinates.point)
    return StoreDetail(
        **dict(summaries[store_id]),
        area_name=area.name,
        area_active=area.active,
        min_age=area.min_age,
        licence_number=store.licence_number,
        hours=store.hours,
        closures=await load_closures(unit, [store]),
    )
