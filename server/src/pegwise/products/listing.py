"""Filtering and alphabetical paging of the product lists that staff and admins see."""

from collections.abc import Callable, Sequence
from typing import TypeVar, TypeVarTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, cast, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pegwise.catalogue.models import Product
from pegwise.catalogue.search_text import normalize_search_text
from pegwise.core.schemas import Page
from pegwise.products.schemas import ProductFilter, ProductRecord

ColumnTs = TypeVarTuple("ColumnTs")
ItemT = TypeVar("ItemT")


def create_word_condition(word: str) -> ColumnElement[bool]:
    return or_(
        Product.compact_name.contains(word),
        cast(Product.volume_ml, Text) == word,
        cast(Product.genre, Text) == word,
    )


def apply_product_filter(
    statement: Select[*ColumnTs], product_filter: ProductFilter
) -> Select[*ColumnTs]:
    """Select one page and one more row. The cursor is the id of the last product seen."""
    for word in normalize_search_text(product_filter.q).split():
        if word != "ml":
            statement = statement.where(create_word_condition(word))
    if product_filter.genre:
        statement = statement.where(Product.genre == product_filter.genre)
    if product_filter.cursor:
        last_product = aliased(Product)
        last_key = select(last_product.compact_name, last_product.volume_ml).where(
            last_product.id == product_filter.cursor
        )
        statement = statement.where(
            tuple_(Product.compact_name, Product.volume_ml) > last_key.scalar_subquery()
        )
    return statement.order_by(Product.compact_name, Product.volume_ml).limit(
        product_filter.limit + 1
    )


def split_page(
    items: Sequence[ItemT], limit: int, get_product_id: Callable[[ItemT], UUID]
) -> tuple[list[ItemT], str | None]:
    next_cursor = str(get_product_id(items[limit - 1])) if len(items) > limit else None
    return list(items[:limit]), next_cursor


async def fetch_product_page(
    session: AsyncSession, product_filter: ProductFilter, *conditions: ColumnElement[bool]
) -> Page[ProductRecord]:
    statement = apply_product_filter(select(Product).where(*conditions), product_filter)
    records = [ProductRecord.model_validate(row) for row in await session.scalars(statement)]
    items, next_cursor = split_page(records, product_filter.limit, lambda record: record.id)
    return Page(items=items, next_cursor=next_cursor)
