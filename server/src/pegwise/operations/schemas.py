from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from fastapi import Path
from pydantic import Field

from pegwise.areas.schemas import AreaView, ClosureView
from pegwise.auth.models import Role
from pegwise.auth.schemas import DateOfBirth
from pegwise.core.pagination import MAX_PAGE_SIZE
from pegwise.core.phone import PhoneInput
from pegwise.core.schemas import ApiModel, AreaId, InputText, Latitude, Longitude
from pegwise.store_settings.schemas import ClosureReason, ClosureTime, WeeklyHours
from pegwise.stores.schedule import WeeklyInterval

UserIdPath = Annotated[UUID, Path(alias="userId")]


class AdminOverview(ApiModel):
    open_ticket_count: int
    unpaid_statement_count: int
    late_top_up_count: int


class AdminAreaView(AreaView):
    store_count: int
    closures: list[ClosureView] = Field(description="Current and coming, earliest first.")


class AreaChange(ApiModel):
    """A field that is left out keeps its value."""

    active: bool | None = None
    min_age: Annotated[int, Field(strict=True, ge=18, le=30)] | None = None


class ClosureRequest(ApiModel):
    starts_at: ClosureTime
    ends_at: ClosureTime = Field(description="In the future, and at most 90 days after startsAt.")
    reason: ClosureReason = Field(description="Customers see it, such as 'Republic Day'.")


class AddedClosure(ApiModel):
    closure: ClosureView
    cancelled_order_count: int = Field(description="Orders refunded as impossible to collect.")


class StoreFields(ApiModel):
    name: InputText = Field(min_length=1, max_length=120)
    address: InputText = Field(min_length=1, max_length=300)
    licence_number: InputText = Field(min_length=1, max_length=60)
    lat: Latitude
    lng: Longitude
    hours: WeeklyHours


class NewStore(StoreFields):
    area_id: AreaId
    affiliated: bool


class AffiliationChange(ApiModel):
    affiliated: bool


class StaffAssignment(ApiModel):
    phone: PhoneInput


class AdminStoreQuery(ApiModel):
    q: InputText = Field(default="", max_length=100, description="Name, address or licence number.")
    area_id: AreaId | None = None
    overcharged_only: bool = False
    cursor: UUID | None = None
    limit: int = Field(default=30, ge=1, le=MAX_PAGE_SIZE)


class AdminStoreSummary(ApiModel):
    id: UUID
    area_id: str
    name: str
    address: str
    licence_number: str
    affiliated: bool
    overcharge_count: int = Field(description="Orders with an 'asked to pay extra' ticket.")


class StaffMember(ApiModel):
    id: UUID
    phone: str
    name: str | None
    has_signed_in: bool


class AdminStoreView(AdminStoreSummary):
    lat: float
    lng: float
    hours: list[WeeklyInterval]
    open_order_count: int
    staff: list[StaffMember]


class AdminUserView(ApiModel):
    """A deleted account has `deletedAt`, and no `phone`, `name` or `dob`."""

    id: UUID
    phone: str | None
    name: str | None
    dob: date | None
    role: Role
    store_id: UUID | None
    store_name: str | None
    balance_paise: int
    session_count: int
    created_at: datetime
    deleted_at: datetime | None


class DateOfBirthCorrection(ApiModel):
    dob: DateOfBirth
