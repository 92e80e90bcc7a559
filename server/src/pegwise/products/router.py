from typing import Annotated

from fastapi import APIRouter, Query

from pegwise.auth.dependencies import Admin
from pegwise.catalogue.schemas import ProductIdPath
from pegwise.catalogue.service import load_product
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.products import service
from pegwise.products.listing import fetch_product_page
from pegwise.products.schemas import ProductFilter, ProductInput, ProductRecord

router = APIRouter(prefix="/admin/products", tags=["products"])


@router.get("")
async def list_admin_products(
    unit: Unit, _: Admin, product_filter: Annotated[ProductFilter, Query()]
) -> Page[ProductRecord]:
    """List or search all products, by name and then size."""
    return await fetch_product_page(unit.session, product_filter)


@router.post("", status_code=201)
async def create_product(unit: Unit, admin: Admin, body: ProductInput) -> ProductRecord:
    """Add a product. Another spelling of an existing name and size is `product_exists`."""
    return ProductRecord.model_validate(await service.create_product(unit, admin.id, body))


@router.get("/{productId}")
async def get_admin_product(unit: Unit, _: Admin, product_id: ProductIdPath) -> ProductRecord:
    """Return one product for editing."""
    return ProductRecord.model_validate(await load_product(unit.session, product_id))


@router.put("/{productId}")
async def update_product(
    unit: Unit, admin: Admin, product_id: ProductIdPath, body: ProductInput
) -> ProductRecord:
    """Change a product's name, genre or size in every store that lists it."""
    product = await service.update_product(unit, admin.id, product_id, body)
    return ProductRecord.model_validate(product)
