from uuid import UUID

from pegwise.areas.schemas import ClosureView, OptionalCoordinates
from pegwise.core.schemas import ApiModel
from pegwise.stores.browsing import AreaParameters, CountedPage, OffsetPageParameters
from pegwise.stores.schedule import WeeklyInterval
from pegwise.stores.summary import StoreSummary


class StoreListParameters(AreaParameters, OptionalCoordinates, OffsetPageParameters):
    # Each filter keeps only the matching stores when true, and all stores when false.
    open_now: bool = False
    affiliated: bool = False


class StorePage(CountedPage[StoreSummary]):
    # The current and coming closures of the whole area, earliest first.
    closures: list[ClosureView]


class StorePin(ApiModel):
    id: UUID
    lat: float
    lng: float
    affiliated: bool


class StoreDetail(StoreSummary):
    area_name: str
    # False when the area is turned off: the store takes no new sales.
    area_active: bool
    min_age: int
    licence_number: str
    hours: list[WeeklyInterval]
    # The current and coming closures of the store and of its area, earliest first.
    closures: list[ClosureView]
