from fastapi import APIRouter

from pegwise.auth.dependencies import CurrentUser
from pegwise.comparison.schemas import ComparisonRequest, StoreOffer
from pegwise.comparison.service import list_offers
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.stores.browsing import check_area_browsable

router = APIRouter(tags=["comparison"])


@router.post("/cart/comparison")
async def compare_cart(
    unit: Unit, user: CurrentUser, request: ComparisonRequest
) -> Page[StoreOffer]:
    """Price a cart at affiliated stores: those with everything, then those that lack one item.

    Each group is nearest first, or cheapest first without a point. With `storeId`, the only
    item is that store, however many lines it lacks.
    """
    await check_area_browsable(unit, user, request.area_id)
    return Page(items=await list_offers(unit, request))
