from pydantic import Field

from pegwise.catalogue.models import Genre
from pegwise.catalogue.schemas import ProductSummary
from pegwise.core.schemas import InputText
from pegwise.stores.browsing import AreaParameters, CountedPage, OffsetPageParameters


class SearchParameters(AreaParameters, OffsetPageParameters):
    q: InputText = Field(default="", max_length=100)
    # It takes precedence over a genre word in `q`.
    genre: Genre | None = None


class SearchResult(ProductSummary):
    store_count: int
    lowest_price_paise: int


class SearchPage(CountedPage[SearchResult]):
    # The filters that were applied, whether from `genre` or read from `q`.
    genre: Genre | None
    volume_ml: int | None
    # True when nothing matched well, and the items are only the closest drinks.
    close_matches: bool
