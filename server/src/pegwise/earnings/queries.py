from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from pegwise.auth.models import User
from pegwise.core.clock import get_day_start, get_local_date
from pegwise.core.errors import NotFoundError
from pegwise.core.pagination import PageParameters, fetch_page
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.earnings.models import Earning, Statement, StatementStatus
from pegwise.earnings.schemas import (
    EarningView,
    StatementDetail,
    StatementFilter,
    StatementPage,
    StatementView,
)
from pegwise.stores.models import Store


def build_conditions(query: StatementFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if query.status:
        conditions.append(Statement.status == query.status)
    if query.store_id:
        conditions.append(Statement.store_id == query.store_id)
    if query.from_day:
        conditions.append(Statement.created_at >= get_day_start(query.from_day))
    if query.to_day:
        conditions.append(Statement.created_at <= get_day_start(query.to_day))
    return conditions


async def build_statement_views(
    unit: UnitOfWork, statements: Sequence[Statement]
) -> list[StatementView]:
    store_ids = {statement.store_id for statement in statements}
    stores = await unit.session.scalars(select(Store).where(Store.id.in_(store_ids)))
    store_names = {store.id: store.name for store in stores}
    return [
        StatementView(
            id=statement.id,
            store_id=statement.store_id,
            store_name=store_names[statement.store_id],
            day=get_local_date(statement.created_at),
            status=statement.status,
            total_paise=statement.total_paise,
            row_count=statement.row_count,
            paid_at=statement.paid_at,
            bank_reference=statement.bank_reference,
        )
        for statement in statements
    ]


async def sum_statements(unit: UnitOfWork, query: StatementFilter) -> int:
    statement = select(func.sum(Statement.total_paise)).where(*build_conditions(query))
    return int(await unit.session.scalar(statement) or 0)


async def fetch_statement_page(
    unit: UnitOfWork, query: StatementFilter, page: PageParameters
) -> StatementPage:
    selection = select(Statement).where(*build_conditions(query))
    statements, next_cursor = await fetch_page(unit.session, Statement, selection, page)
    today_filter = StatementFilter(store_id=query.store_id, from_day=get_local_date(unit.now))
    unpaid_filter = StatementFilter(store_id=query.store_id, status=StatementStatus.UNPAID)
    return StatementPage(
        items=await build_statement_views(unit, statements),
        next_cursor=next_cursor,
        today_paise=await sum_statements(unit, today_filter),
        unpaid_paise=await sum_statements(unit, unpaid_filter),
    )


async def fetch_statement_detail(
    unit: UnitOfWork, store_id: UUID, statement_id: UUID, page: PageParameters
) -> StatementDetail:
    statement = await unit.session.get(Statement, statement_id)
    if statement is None or statement.store_id != store_id:
        raise NotFoundError(f"Store {store_id} has no statement with id {statement_id}.")
    selection = select(Earning).where(Earning.statement_id == statement_id)
    earnings, next_cursor = await fetch_page(unit.session, Earning, selection, page)
    staff_ids = {earning.staff_id for earning in earnings}
    staff = await unit.session.scalars(select(User).where(User.id.in_(staff_ids)))
    staff_names = {user.id: user.name for user in staff}
    items = [EarningView.model_validate(earning) for earning in earnings]
    for item in items:
        item.staff_name = staff_names[item.staff_id] if item.staff_id else None
    [view] = await build_statement_views(unit, [statement])
    return StatementDetail(statement=view, items=items, next_cursor=next_cursor)
