from datetime import datetime
from uuid import UUID

from pegwise.areas.models import RetailerType
from pegwise.core.schemas import ApiModel, Latitude, Longitude


class AreaView(ApiModel):
    id: str
    name: str
    state: str
    active: bool
    min_age: int
    retailer_type: RetailerType
    lat: float
    lng: float


class AreaResolution(ApiModel):
    area: AreaView | None
    # False when neither coordinates nor the network city say where the client is.
    located: bool


class ClosureView(ApiModel):
    id: UUID
    starts_at: datetime
    ends_at: datetime
    reason: str


class OptionalCoordinates(ApiModel):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @property
    def point(self) -> tuple[float, float] | None:
        return None if self.lat is None or self.lng is None else (self.lat, self.lng)
