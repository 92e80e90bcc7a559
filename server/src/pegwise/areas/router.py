from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from pegwise.areas import service
from pegwise.areas.models import Area
from pegwise.areas.schemas import AreaResolution, AreaView, OptionalCoordinates
from pegwise.core.client_address import ClientAddress
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit

router = APIRouter(tags=["areas"])


@router.get("/areas")
async def list_areas(unit: Unit) -> Page[AreaView]:
    """List every area by name, active or not."""
    areas = await unit.session.scalars(select(Area).order_by(Area.name))
    return Page(items=[AreaView.model_validate(area) for area in areas])


@router.get("/areas/resolve")
async def resolve_area(
    unit: Unit, coordinates: Annotated[OptionalCoordinates, Query()], address: ClientAddress
) -> AreaResolution:
    """Find the area at the coordinates or, without them, at the client's network city."""
    point = coordinates.point or unit.resources.ip_locator.locate_city(address)
    area = await service.find_area_at(unit.session, *point) if point else None
    return AreaResolution(
        area=AreaView.model_validate(area) if area else None, located=point is not None
    )
