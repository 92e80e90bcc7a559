from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from pegwise.areas.schemas import ClosureView
from pegwise.core.schemas import ApiModel, InputText
from pegwise.stores.schedule import WeeklyInterval

WeeklyHours = Annotated[list[WeeklyInterval], Field(min_length=1, max_length=28)]
ClosureReason = Annotated[InputText, Field(min_length=1, max_length=80)]
ClosureTime = Annotated[
    AwareDatetime, Field(ge=datetime(2020, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC))
]


class HoursChange(ApiModel):
    hours: WeeklyHours


class PauseRequest(ApiModel):
    ends_at: ClosureTime = Field(description="At most 30 days from now.")
    reason: ClosureReason = Field(description="Customers see it.")


class StoreSettings(ApiModel):
    id: UUID
    area_id: str
    name: str
    address: str
    licence_number: str
    affiliated: bool
    hours: list[WeeklyInterval]
    pause: ClosureView | None
    area_closures: list[ClosureView] = Field(description="Current and coming, earliest first.")
    open_order_count: int


class StoreSettingsChange(ApiModel):
    settings: StoreSettings
    cancelled_order_count: int = Field(description="Orders refunded as impossible to collect.")
