"""The price of one cart at several stores."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Integer, Uuid, and_, any_, bindparam, func, select

from pegwise.catalogue.availability import IN_STOCK_IN_AREA
from pegwise.catalogue.models import StockItem
from pegwise.comparison.schemas import ComparisonLine, ComparisonRequest, PricedLine, StoreOffer
from pegwise.core.errors import NotFoundError
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.stores.distance import DISTANCE_METERS, get_point_parameters
from pegwise.stores.models import Store
from pegwise.stores.service import check_store_affiliated, load_store
from pegwise.stores.summary import StoreSummary, load_store_summaries

# Applies separately to the stores that have everything and to those that lack one item.
MAX_STORES_PER_GROUP = 15

PRODUCT_IDS = bindparam("product_ids", type_=ARRAY(Uuid))
QUANTITIES = bindparam("quantities", type_=ARRAY(Integer))
IN_CART = and_(IN_STOCK_IN_AREA, StockItem.product_id == any_(PRODUCT_IDS))

CART_LINES = (
    func.unnest(PRODUCT_IDS, QUANTITIES).table_valued("product_id", "qty").render_derived("lines")
)
STORE_TOTALS = (
    select(
        StockItem.store_id,
        func.count().label("line_count"),
        func.sum(CART_LINES.c.qty.cast(BigInteger) * StockItem.price_paise).label("total_paise"),
    )
    .join(CART_LINES, CART_LINES.c.product_id == StockItem.product_id)
    .where(IN_STOCK_IN_AREA)
    .group_by(StockItem.store_id)
    .having(func.count() >= func.cardinality(PRODUCT_IDS) - 1)
    .subquery()
)
RANK = func.row_number().over(
    partition_by=STORE_TOTALS.c.line_count,
    order_by=(DISTANCE_METERS, STORE_TOTALS.c.total_paise, Store.id),
)
RANKED_STORES = (
    select(Store.id, STORE_TOTALS.c.line_count, RANK.label("rank"))
    .join(STORE_TOTALS, STORE_TOTALS.c.store_id == Store.id)
    .where(Store.area_id == bindparam("area_id"), Store.affiliated)
    .subquery()
)
CANDIDATES_STATEMENT = (
    select(RANKED_STORES.c.id)
    .where(RANKED_STORES.c.rank <= MAX_STORES_PER_GROUP)
    .order_by(RANKED_STORES.c.line_count.desc(), RANKED_STORES.c.rank)
)
PRICES_STATEMENT = select(StockItem.store_id, StockItem.product_id, StockItem.price_paise).where(
    IN_CART, StockItem.store_id == any_(bindparam("store_ids", type_=ARRAY(Uuid)))
)


async def find_candidate_store_ids(unit: UnitOfWork, request: ComparisonRequest) -> list[UUID]:
    if request.store_id:
        store = await load_store(unit.session, request.store_id)
        if store.area_id != request.area_id:
            raise NotFoundError(f"Store {store.id} is not in area {request.area_id!r}.")
        check_store_affiliated(store)
        return [store.id]
    parameters = {
        "area_id": request.area_id,
        "product_ids": [line.product_id for line in request.items],
        "quantities": [line.qty for line in request.items],
        **get_point_parameters(request.point),
    }
    return [row.id for row in await unit.fetch_rows(CANDIDATES_STATEMENT, parameters)]


def build_offer(
    store: StoreSummary, cart_lines: list[ComparisonLine], prices: dict[UUID, int]
) -> StoreOffer:
    lines = [
        PricedLine(product_id=line.product_id, qty=line.qty, price_paise=prices[line.product_id])
        for line in cart_lines
        if line.product_id in prices
    ]
    return StoreOffer(
        **dict(store),
        lines=lines,
        total_paise=sum(line.qty * line.price_paise for line in lines),
        missing_product_ids=[
            line.product_id for line in cart_lines if line.product_id not in prices
        ],
    )


async def list_offers(unit: UnitOfWork, request: ComparisonRequest) -> list[StoreOffer]:
    store_ids = await find_candidate_store_ids(unit, request)
    stores = await load_store_summaries(unit, store_ids, request.point)
    parameters = {
        "area_id": request.area_id,
        "product_ids": [line.product_id for line in request.items],
        "store_ids": store_ids,
    }
    prices: defaultdict[UUID, dict[UUID, int]] = defaultdict(dict)
    for store_id, product_id, price_paise in await unit.fetch_rows(PRICES_STATEMENT, parameters):
        prices[store_id][product_id] = price_paise
    return [
        build_offer(stores[store_id], request.items, prices[store_id]) for store_id in store_ids
    ]
