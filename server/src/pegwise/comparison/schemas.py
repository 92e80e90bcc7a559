from uuid import UUID

from pegwise.areas.schemas import OptionalCoordinates
from pegwise.orders.schemas import CartLine, CartLines
from pegwise.stores.browsing import AreaParameters
from pegwise.stores.summary import StoreSummary


class ComparisonLine(CartLine):
    pass


class ComparisonRequest(AreaParameters, OptionalCoordinates):
    items: CartLines[ComparisonLine]
    # Prices the lines at this store alone, however many of them it lacks.
    store_id: UUID | None = None


class PricedLine(ComparisonLine):
    # The store's price for one unit.
    price_paise: int


class StoreOffer(StoreSummary):
    # The lines that the store has in stock, in the order of the request, and their total.
    lines: list[PricedLine]
    total_paise: int
    missing_product_ids: list[UUID]
