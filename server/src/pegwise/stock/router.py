from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from pegwise.auth.dependencies import StoreIdPath, StoreOperator
from pegwise.catalogue.models import Product, StockItem
from pegwise.catalogue.schemas import ProductIdPath
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.products.listing import fetch_product_page
from pegwise.products.schemas import ProductFilter, ProductRecord
from pegwise.stock import service
from pegwise.stock.queries import fetch_stock_page
from pegwise.stock.schemas import StockConfirmation, StockEdit, StockEntry, StockFilter, StockPage
from pegwise.stores.service import load_store

router = APIRouter(prefix="/stores/{storeId}", tags=["stock"])


@router.get("/stock")
async def list_stock(
    unit: Unit,
    _: StoreOperator,
    store_id: StoreIdPath,
    stock_filter: Annotated[StockFilter, Query()],
) -> StockPage:
    """List or search the store's products by name and size, out-of-stock ones included."""
    return await fetch_stock_page(unit.session, store_id, stock_filter)


@router.put("/stock/{productId}")
async def set_stock_item(
    unit: Unit,
    operator: StoreOperator,
    store_id: StoreIdPath,
    product_id: ProductIdPath,
    body: StockEdit,
) -> StockEntry:
    """Add or edit an entry; 409 is `stock_version_stale` or `price_change_unconfirmed`."""
    return await service.set_stock_item(unit, operator.id, store_id, product_id, body)


@router.post("/stock-confirmation")
async def confirm_stock(
    unit: Unit, operator: StoreOperator, store_id: StoreIdPath
) -> StockConfirmation:
    """Record "all still correct", which refreshes the time that customers see."""
    await service.confirm_stock(unit, operator.id, store_id)
    return StockConfirmation(stock_confirmed_at=unit.now)


@router.get("/unlisted-products")
async def list_unlisted_products(
    unit: Unit,
    _: StoreOperator,
    store_id: StoreIdPath,
    product_filter: Annotated[ProductFilter, Query()],
) -> Page[ProductRecord]:
    """List or search the products that the store can add to its stock."""
    await load_store(unit.session, store_id)
    listed_ids = select(StockItem.product_id).where(StockItem.store_id == store_id)
    return await fetch_product_page(unit.session, product_filter, Product.id.not_in(listed_ids))
