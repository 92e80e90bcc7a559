from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.audit.service import record_audit_entry
from pegwise.catalogue.models import Product, StockItem
from pegwise.catalogue.search_text import normalize_search_text
from pegwise.catalogue.service import describe_product, load_product
from pegwise.catalogue.versions import mark_catalogues_changed
from pegwise.core.errors import ProblemError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.imports.values import split_volume
from pegwise.products.schemas import ProductInput
from pegwise.stores.locks import lock_catalogues
from pegwise.stores.models import Store


class ProductExistsError(ProblemError):
    status = 409
    code = "product_exists"


class ProductNameHasSizeError(ProblemError):
    status = 422
    code = "product_name_has_size"


async def save_product(session: AsyncSession, product: Product, values: ProductInput) -> None:
    # An import removes such a size from the name, so it would never match this product.
    if name_volume := split_volume(values.name)[1]:
        raise ProductNameHasSizeError(f"name ends with {name_volume!r}; give it as volumeMl only.")
    product.name = values.name
    product.search_name = normalize_search_text(values.name)
    product.genre = values.genre
    product.volume_ml = values.volume_ml
    session.add(product)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ProductExistsError(
            f"Another product has name {values.name!r} and volumeMl {values.volume_ml}."
        ) from error


async def create_product(unit: UnitOfWork, actor_id: UUID, values: ProductInput) -> Product:
    product = Product()
    await save_product(unit.session, product, values)
    summary = f"Added {describe_product(product)} ({product.genre})."
    record_audit_entry(unit, actor_id, "product.create", product.id, summary)
    return product


async def update_product(
    unit: UnitOfWork, actor_id: UUID, product_id: UUID, values: ProductInput
) -> Product:
    product = await load_product(unit.session, product_id)
    previous_description = f"{describe_product(product)} ({product.genre})"
    lists_product = select(StockItem).where(
        StockItem.store_id == Store.id, StockItem.product_id == product_id
    )
    stores = await lock_catalogues(unit.session, lists_product.exists())
    await save_product(unit.session, product, values)
    await mark_catalogues_changed(unit.session, [store.id for store in stores])
    summary = f"Changed {previous_description} to {describe_product(product)} ({product.genre})."
    record_audit_entry(unit, actor_id, "product.update", product.id, summary)
    return product
