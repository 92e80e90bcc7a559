from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from fastapi import Path, UploadFile
from pydantic import Field

from pegwise.core.pagination import PageParameters
from pegwise.core.schemas import ApiModel, InputText, Paise
from pegwise.earnings.schemas import BankTransferRecord
from pegwise.support.models import MessageAuthor, TicketKind, TicketStatus

MessageText = Annotated[InputText, Field(min_length=1, max_length=4000)]

TicketIdPath = Annotated[UUID, Path(alias="ticketId")]


class TicketForm(ApiModel):
    subject: InputText = Field(min_length=1, max_length=120)
    text: MessageText
    kind: Literal["general", "overcharge"] = "general"
    order_id: UUID | None = None
    photos: list[UploadFile] = Field(
        default=[], description="Up to 3 JPEG, PNG or WebP files of at most 5 MB each."
    )


class TicketReply(ApiModel):
    text: MessageText


class TicketOrder(ApiModel):
    id: UUID
    number: int
    store_id: UUID
    store_name: str
    total_paise: int


class TicketMessageView(ApiModel):
    id: int
    author: MessageAuthor
    text: str
    created_at: datetime


class TicketView(ApiModel):
    id: UUID
    number: int
    kind: TicketKind
    subject: str
    status: TicketStatus
    order: TicketOrder | None
    photo_urls: list[str] = Field(description="Paths on the API; they need the bearer token.")
    messages: list[TicketMessageView] = Field(description="Oldest first.")
    created_at: datetime
    updated_at: datetime


class TicketCustomer(ApiModel):
    """`phone` is null once the account is deleted."""

    id: UUID
    phone: str | None
    name: str | None
    balance_paise: int


class AdminTicketView(TicketView):
    customer: TicketCustomer


class AdminTicketQuery(PageParameters):
    status: TicketStatus | None = None
    kind: TicketKind | None = None
    store_id: UUID | None = None


class WalletPayoutRequest(BankTransferRecord):
    amount_paise: Paise = Field(description="The amount returned; it must equal the balance.")
