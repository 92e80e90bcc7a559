from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pegwise.core.pagination import PageParameters
from pegwise.core.schemas import ApiModel, InputText, Page
from pegwise.earnings.models import EarningSource, StatementStatus

StatementDay = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2999, 12, 31))]


class BankTransferRecord(ApiModel):
    bank_reference: Annotated[InputText, Field(min_length=1, max_length=64)]


class StatementFilter(ApiModel):
    """`fromDay` and `toDay` are inclusive."""

    status: StatementStatus | None = None
    store_id: UUID | None = None
    from_day: StatementDay | None = None
    to_day: StatementDay | None = None


class StatementPageFilter(StatementFilter, PageParameters):
    pass


class StatementView(ApiModel):
    id: UUID
    store_id: UUID
    store_name: str
    day: date
    status: StatementStatus
    total_paise: int
    row_count: int
    paid_at: datetime | None
    bank_reference: str | None


class StatementPage(Page[StatementView]):
    """The totals cover all statements of the store, or of all stores, not only this page."""

    today_paise: int
    unpaid_paise: int


class EarningView(ApiModel):
    """`staffId` is null for a Scan & Pay payment; `staffName` also if the account has no name."""

    id: UUID
    source: EarningSource
    source_id: UUID
    description: str
    amount_paise: int
    staff_id: UUID | None
    staff_name: str | None = None
    created_at: datetime


class StatementDetail(Page[EarningView]):
    statement: StatementView
