"""Routes with which end-to-end tests arrange their own accounts, stores and deadlines."""

import secrets
from datetime import timedelta
from functools import partial
from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import DateTime, select, update
from sqlalchemy.dialects.postgresql import insert

from dev.server.accounts import AccountDraft, create_account
from dev.server.worker import request_sweep
from pegwise.areas.service import load_area
from pegwise.auth.schemas import SignInResult, UserView
from pegwise.auth.sessions import create_session_token
from pegwise.catalogue.models import Genre, Product, StockItem
from pegwise.catalogue.search_text import normalize_search_text
from pegwise.core.database import Base
from pegwise.core.errors import NotFoundError
from pegwise.core.schemas import ApiModel
from pegwise.core.unit_of_work import Unit, UnitOfWork
from pegwise.gifts.models import Gift
from pegwise.gifts.tasks import expire_due_gifts
from pegwise.orders.models import Order
from pegwise.orders.tasks import expire_due_orders
from pegwise.scanpay.qr import format_qr_text
from pegwise.stores.models import Store
from pegwise.stores.schedule import WeeklyInterval
from pegwise.topups.models import TopUp
from pegwise.topups.tasks import poll_pending_top_ups
from pegwise.wallet.models import WalletTransaction

MODELS: dict[str, type[Base]] = {"orders": Order, "gifts": Gift, "topups": TopUp}
SWEEPS = {"orders": expire_due_orders, "gifts": expire_due_gifts, "topups": poll_pending_top_ups}

router = APIRouter()


class StockDraft(ApiModel):
    name: str
    genre: Genre
    volume_ml: int
    price_paise: int
    in_stock: bool = True


class StoreDraft(ApiModel):
    name: str | None = None
    area_id: str = "chennai"
    address: str = "Venkatanarayana Road, T. Nagar"
    lat: float = 13.0418
    lng: float = 80.2341
    affiliated: bool = True
    hours: list[WeeklyInterval] = Field(
        default_factory=lambda: [
            WeeklyInterval(day=day, opens="00:00", closes="00:00") for day in range(7)
        ]
    )
    items: list[StockDraft] = Field(default_factory=list)


class CreatedStore(ApiModel):
    id: UUID
    name: str
    qr_text: str
    # In the order of `items`.
    product_ids: list[UUID]


class Backdating(ApiModel):
    hours: float


async def find_or_create_product(unit: UnitOfWork, item: StockDraft) -> UUID:
    search_name = normalize_search_text(item.name)
    await unit.session.execute(
        insert(Product)
        .values(name=item.name, genre=item.genre, volume_ml=item.volume_ml, search_name=search_name)
        .on_conflict_do_nothing()
    )
    result = await unit.session.execute(
        select(Product.id).filter_by(
            compact_name=search_name.replace(" ", ""), volume_ml=item.volume_ml
        )
    )
    return result.scalar_one()


@router.post("/accounts")
async def create_signed_in_account(unit: Unit, draft: AccountDraft) -> SignInResult:
    user = await create_account(unit, draft)
    token = create_session_token(unit, user.id)
    return SignInResult(token=token, user=UserView.model_validate(user))


@router.post("/stores")
async def create_stocked_store(unit: Unit, draft: StoreDraft) -> CreatedStore:
    await load_area(unit.session, draft.area_id)
    licence_number = secrets.token_hex(4).upper()
    store = Store(
        **draft.model_dump(by_alias=False, exclude={"name", "items"}),
        name=draft.name or f"Wine Shop {licence_number}",
        licence_number=licence_number,
        stock_confirmed_at=unit.now,
    )
    unit.session.add(store)
    await unit.session.flush()
    product_ids = [await find_or_create_product(unit, item) for item in draft.items]
    unit.session.add_all(
        StockItem(
            store_id=store.id,
            product_id=product_id,
            area_id=store.area_id,
            price_paise=item.price_paise,
            in_stock=item.in_stock,
            updated_at=unit.now,
        )
        for item, product_id in zip(draft.items, product_ids, strict=True)
    )
    return CreatedStore(
        id=store.id, name=store.name, qr_text=format_qr_text(store), product_ids=product_ids
    )


@router.post("/{collection}/{row_id}/backdate", status_code=204)
async def backdate_row(
    unit: Unit, collection: Literal["orders", "gifts", "topups"], row_id: UUID, request: Backdating
) -> None:
    """Move every timestamp of the row into the past, and have the worker run its sweep now."""
    offset = timedelta(hours=request.hours)
    table = Base.metadata.tables[MODELS[collection].__tablename__]
    timestamps = [column for column in table.columns if isinstance(column.type, DateTime)]
    updated_id = await unit.session.scalar(
        update(table)
        .where(table.c.id == row_id)
        .values({column: column - offset for column in timestamps})
        .returning(table.c.id)
    )
    if updated_id is None:
        raise NotFoundError(f"No row of {table.name} has id {row_id}.")
    await unit.session.execute(
        update(WalletTransaction)
        .where(WalletTransaction.ref == row_id)
        .values(created_at=WalletTransaction.created_at - offset)
    )
    unit.after_commit_jobs.append(partial(request_sweep, SWEEPS[collection]))
