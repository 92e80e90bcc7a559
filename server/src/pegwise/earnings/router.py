from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from pegwise.auth.dependencies import Admin, StoreIdPath, StoreOperator
from pegwise.core.pagination import PageQuery
from pegwise.core.unit_of_work import Unit
from pegwise.earnings.payouts import build_statement_csv, record_payout
from pegwise.earnings.queries import fetch_statement_detail, fetch_statement_page
from pegwise.earnings.schemas import (
    BankTransferRecord,
    StatementDetail,
    StatementFilter,
    StatementPage,
    StatementPageFilter,
    StatementView,
)

router = APIRouter(tags=["earnings"])

StatementIdPath = Annotated[UUID, Path(alias="statementId")]


@router.get("/stores/{storeId}/statements")
async def list_store_statements(
    unit: Unit, _: StoreOperator, store_id: StoreIdPath, page: PageQuery
) -> StatementPage:
    """List the store's earnings by day, newest first; a day without earnings has no statement."""
    return await fetch_statement_page(unit, StatementFilter(store_id=store_id), page)


@router.get("/stores/{storeId}/statements/{statementId}")
async def get_store_statement(
    unit: Unit,
    _: StoreOperator,
    store_id: StoreIdPath,
    statement_id: StatementIdPath,
    page: PageQuery,
) -> StatementDetail:
    """Give one day's statement with a page of its rows, newest first."""
    return await fetch_statement_detail(unit, store_id, statement_id, page)


@router.get("/admin/statements")
async def list_statements(
    unit: Unit, _: Admin, query: Annotated[StatementPageFilter, Query()]
) -> StatementPage:
    """List the statements of all stores, newest first."""
    return await fetch_statement_page(unit, query, query)


@router.get(
    "/admin/statements/export",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_statements(
    unit: Unit, _: Admin, query: Annotated[StatementFilter, Query()]
) -> Response:
    """Give the matching closed statements as CSV, at most 20,000."""
    # Excel needs the byte-order mark to read the file as UTF-8.
    content = (await build_statement_csv(unit, query)).encode("utf-8-sig")
    headers = {"Content-Disposition": 'attachment; filename="statements.csv"'}
    return Response(content, media_type="text/csv", headers=headers)


@router.post("/admin/statements/{statementId}/payout")
async def record_statement_payout(
    unit: Unit, admin: Admin, statement_id: StatementIdPath, transfer: BankTransferRecord
) -> StatementView:
    """Mark an unpaid statement as paid, with the bank's reference."""
    return await record_payout(unit, admin.id, statement_id, transfer.bank_reference)
