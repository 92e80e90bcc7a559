from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.catalogue.models import Product
from pegwise.core.errors import NotFoundError


async def load_product(session: AsyncSession, product_id: UUID) -> Product:
    product = await session.get(Product, product_id)
    if product is None:
        raise NotFoundError(f"No product has id {product_id}.")
    return product


def describe_product(product: Product) -> str:
    return f"{product.name}, {product.volume_ml} ml"
