from typing import Annotated

from fastapi import APIRouter, Query, Response

from pegwise.auth.dependencies import CurrentUser
from pegwise.core.unit_of_work import Unit
from pegwise.search.schemas import SearchPage, SearchParameters
from pegwise.search.service import search_products
from pegwise.stores.browsing import check_area_browsable, create_json_response

router = APIRouter(tags=["search"])


@router.get("/search", response_model=SearchPage)
async def search_drinks(
    unit: Unit, user: CurrentUser, query: Annotated[SearchParameters, Query()]
) -> Response:
    """Search the area's in-stock drinks by name, genre and size, best match first."""
    await check_area_browsable(unit, user, query.area_id)
    return create_json_response(await search_products(unit, query))
