from typing import Annotated

from fastapi import APIRouter, Query

from pegwise.areas.age import check_age
from pegwise.areas.schemas import OptionalCoordinates
from pegwise.areas.service import load_area
from pegwise.auth.dependencies import CurrentUser, StoreIdPath
from pegwise.catalogue.schemas import ProductAvailability, ProductIdPath
from pegwise.catalogue.service import load_product
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.saved import service
from pegwise.saved.models import SavedProduct, SavedStore
from pegwise.stores.browsing import AreaParameters, check_area_browsable
from pegwise.stores.service import load_store
from pegwise.stores.summary import StoreSummary

router = APIRouter(prefix="/saved", tags=["saved"])


@router.get("/products")
async def list_saved_products(
    unit: Unit, user: CurrentUser, query: Annotated[AreaParameters, Query()]
) -> Page[ProductAvailability]:
    """List all saved drinks, newest first, with today's prices in the area."""
    await check_area_browsable(unit, user, query.area_id)
    return Page(items=await service.load_saved_products(unit, user.id, query.area_id))


@router.put("/products/{productId}", status_code=204)
async def save_product(unit: Unit, user: CurrentUser, product_id: ProductIdPath) -> None:
    """Save a drink. Saving it again changes nothing."""
    await load_product(unit.session, product_id)
    await service.save_item(unit, SavedProduct, user.id, product_id=product_id)


@router.delete("/products/{productId}", status_code=204)
async def remove_saved_product(unit: Unit, user: CurrentUser, product_id: ProductIdPath) -> None:
    """Remove a drink from the saved list, if it is there."""
    await service.remove_item(unit, SavedProduct, user.id, product_id=product_id)


@router.get("/stores")
async def list_saved_stores(
    unit: Unit, user: CurrentUser, coordinates: Annotated[OptionalCoordinates, Query()]
) -> Page[StoreSummary]:
    """List all saved stores of every area, newest first."""
    return Page(items=await service.load_saved_stores(unit, user.id, coordinates.point))


@router.put("/stores/{storeId}", status_code=204)
async def save_store(unit: Unit, user: CurrentUser, store_id: StoreIdPath) -> None:
    """Save a store. Saving it again changes nothing."""
    store = await load_store(unit.session, store_id)
    area = await load_area(unit.session, store.area_id)
    check_age(user.dob, area.min_age, unit.now)
    await service.save_item(unit, SavedStore, user.id, store_id=store_id)


@router.delete("/stores/{storeId}", status_code=204)
async def remove_saved_store(unit: Unit, user: CurrentUser, store_id: StoreIdPath) -> None:
    """Remove a store from the saved list, if it is there."""
    await service.remove_item(unit, SavedStore, user.id, store_id=store_id)
