"""Trigram search over the products that an area has in stock."""

from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    CTE,
    ColumnElement,
    Row,
    Select,
    Text,
    bindparam,
    func,
    literal,
    or_,
    select,
    true,
)

from pegwise.catalogue.availability import IN_STOCK_IN_AREA
from pegwise.catalogue.models import Product, StockItem
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.search.schemas import SearchParameters
from pegwise.search.terms import SearchTerms, parse_search_terms

# Lower scores, down to `core.database.MIN_WORD_SIMILARITY`, are only close matches.
GOOD_MATCH_SCORE = 0.5
# Products below this share of the best score are left out: "old monk" does not list "Old Marina".
MIN_SHARE_OF_BEST_SCORE = 0.75

TEXT = bindparam("text", type_=Text)
COMPACT_TEXT = bindparam("compact_text", type_=Text)
NUMBERS = bindparam("numbers", type_=ARRAY(Text))


def build_matches_statement(
    *, has_text: bool, has_genre: bool, has_size: bool
) -> Select[*tuple[Any, ...]]:
    """Select the in-stock products that match, each with its score."""
    # Unlike EXISTS, this cannot be planned as a scan of all the area's stock items.
    any_stock_item = (
        select(StockItem.product_id)
        .where(IN_STOCK_IN_AREA, StockItem.product_id == Product.id)
        .limit(1)
        .lateral()
    )
    conditions: list[ColumnElement[bool]] = []
    score: ColumnElement[float] = literal(1.0)
    if has_text:
        # Subqueries hide the text from the planner. Given the text, it underestimates the cost of
        # `<%`, scans the table instead of the indexes, and plans again for each query.
        conditions.append(
            or_(
                select(TEXT).scalar_subquery().bool_op("<%")(Product.search_name),
                select(COMPACT_TEXT).scalar_subquery().bool_op("<%")(Product.compact_name),
            )
        )
        score = func.greatest(
            func.word_similarity(TEXT, Product.search_name),
            func.word_similarity(COMPACT_TEXT, Product.compact_name),
        )
    if has_genre:
        conditions.append(Product.genre == bindparam("genre"))
    if has_size:
        name_words = func.string_to_array(Product.search_name, " ")
        conditions.append(
            or_(
                Product.volume_ml == bindparam("volume_ml"),
                bindparam("size_word", type_=Text) == func.any(name_words),
            )
        )
    return (
        select(
            Product.id.label("product_id"),
            Product.name,
            Product.genre,
            Product.volume_ml,
            Product.search_name,
            Product.compact_name,
            score.label("score"),
        )
        .join_from(Product, any_stock_item, true())
        .where(*conditions)
    )


def build_text_order(matches: CTE) -> list[ColumnElement[Any]]:
    name_words = func.string_to_array(matches.c.search_name, " ")
    name_prefix = func.left(matches.c.compact_name, func.length(COMPACT_TEXT))
    return [
        # A number such as an age statement counts even if other words separate it from the brand.
        name_words.bool_op("@>")(NUMBERS).desc(),
        matches.c.score.desc(),
        # Among equal scores, names that start with the query's letters, even if two are swapped.
        func.length(func.translate(COMPACT_TEXT, name_prefix, "")),
        func.similarity(COMPACT_TEXT, name_prefix).desc(),
    ]


@cache
def build_search_statement(
    *, has_text: bool, has_genre: bool, has_size: bool
) -> Select[*tuple[Any, ...]]:
    matches = build_matches_statement(
        has_text=has_text, has_genre=has_genre, has_size=has_size
    ).cte("matches")
    best_score = select(func.max(matches.c.score)).correlate(None).scalar_subquery()
    order = [
        *(build_text_order(matches) if has_text else []),
        *matches.c["compact_name", "volume_ml"],
    ]
    page = (
        select(
            matches,
            func.row_number().over(order_by=order).label("rank"),
            func.count().over().label("total"),
        )
        .where(
            matches.c.score >= best_score * MIN_SHARE_OF_BEST_SCORE,
            or_(matches.c.score >= GOOD_MATCH_SCORE, best_score < GOOD_MATCH_SCORE),
        )
        .order_by("rank")
        .offset(bindparam("offset"))
        .limit(bindparam("limit"))
        .subquery()
    )
    # Prices are aggregated after LIMIT, for the rows of the page alone.
    prices = (
        select(func.min(StockItem.price_paise), func.count())
        .where(IN_STOCK_IN_AREA, StockItem.product_id == page.c.product_id)
        .lateral()
    )
    return (
        select(
            *page.c["product_id", "name", "genre", "volume_ml"], prices, *page.c["score", "total"]
        )
        .join_from(page, prices, true())
        .order_by(page.c.rank)
    )


async def fetch_matches(
    unit: UnitOfWork, terms: SearchTerms, query: SearchParameters
) -> Sequence[Row[*tuple[Any, ...]]]:
    statement = build_search_statement(
        has_text=bool(terms.text),
        has_genre=terms.genre is not None,
        has_size=terms.volume_ml is not None,
    )
    parameters = {
        **terms._asdict(),
        "compact_text": terms.text.replace(" ", ""),
        "numbers": [word for word in terms.text.split() if word.isdigit()],
        "area_id": query.area_id,
        "offset": query.offset,
        "limit": query.limit,
    }
    return await unit.fetch_rows(statement, parameters)


def list_attempts(query: SearchParameters) -> list[SearchTerms]:
    """Return the terms as typed, then without the size, then without the genre word as well."""
    terms = parse_search_terms(query.q)
    terms = terms._replace(genre=query.genre or terms.genre)
    if not terms.text:
        return [terms]
    relaxed_terms = [SearchTerms(terms.text, terms.genre), SearchTerms(terms.text, query.genre)]
    return list(dict.fromkeys([terms, *relaxed_terms]))


def build_result_document(row: Sequence[Any]) -> dict[str, Any]:
    product_id, name, genre, volume_ml, lowest_price_paise, store_count = row[:6]
    return {
        "productId": str(product_id),
        "name": name,
        "genre": genre,
        "volumeMl": volume_ml,
        "storeCount": store_count,
        "lowestPricePaise": lowest_price_paise,
    }


async def search_products(unit: UnitOfWork, query: SearchParameters) -> dict[str, Any]:
    """Return the JSON form of SearchPage for the first attempt that finds a product."""
    attempts = list_attempts(query)
    for terms in attempts:
        if rows := await fetch_matches(unit, terms, query):
            total = rows[0].total
            close_matches = terms != attempts[0] or rows[0].score < GOOD_MATCH_SCORE
            break
    else:
        terms, total, close_matches = attempts[0], 0, False
    return {
        "items": [build_result_document(row) for row in rows],
        "nextCursor": query.get_next_cursor(total),
        "total": total,
        "genre": terms.genre,
        "volumeMl": terms.volume_ml,
        "closeMatches": close_matches,
    }
