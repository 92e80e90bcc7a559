from typing import Annotated

import orjson
from fastapi import APIRouter, Header, Query, Response

from pegwise.auth.dependencies import CurrentUser, StoreIdPath
from pegwise.catalogue.availability import load_product_detail, load_product_store_page
from pegwise.catalogue.schemas import (
    CatalogueItem,
    ProductDetail,
    ProductIdPath,
    ProductStore,
    ProductStoreParameters,
)
from pegwise.catalogue.store_catalogue import (
    load_catalogue_etag,
    load_catalogue_items_json,
    matches_etag,
)
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.stores.browsing import (
    AreaParameters,
    CountedPage,
    check_area_browsable,
    create_json_response,
)

router = APIRouter(tags=["catalogue"])


@router.get(
    "/stores/{storeId}/catalogue",
    response_model=Page[CatalogueItem],
    responses={304: {"description": "The catalogue still has the ETag in If-None-Match."}},
)
async def get_catalogue(
    unit: Unit,
    user: CurrentUser,
    store_id: StoreIdPath,
    if_none_match: Annotated[str, Header(max_length=1000)] = "",
) -> Response:
    """List all in-stock items of a store by name, on one page, with an ETag."""
    # The ETag is read first: a change between the two reads causes a refetch, not a stale price.
    etag = await load_catalogue_etag(unit, user, store_id)
    if matches_etag(if_none_match, etag):
        response = Response(status_code=304)
    else:
        items = orjson.Fragment(await load_catalogue_items_json(unit, store_id))
        response = create_json_response({"items": items, "nextCursor": None})
    response.headers.update({"ETag": etag, "Cache-Control": "private, no-cache"})
    return response


@router.get("/products/{productId}")
async def get_product(
    unit: Unit,
    user: CurrentUser,
    product_id: ProductIdPath,
    query: Annotated[AreaParameters, Query()],
) -> ProductDetail:
    """Get a drink and its sizes, each with its store count and price range in the area."""
    await check_area_browsable(unit, user, query.area_id)
    return await load_product_detail(unit, product_id, query.area_id)


@router.get("/products/{productId}/stores", response_model=CountedPage[ProductStore])
async def list_product_stores(
    unit: Unit,
    user: CurrentUser,
    product_id: ProductIdPath,
    query: Annotated[ProductStoreParameters, Query()],
) -> Response:
    """List the area's stores that have the product in stock, by distance or by price."""
    await check_area_browsable(unit, user, query.area_id)
    return create_json_response(await load_product_store_page(unit, product_id, query))
