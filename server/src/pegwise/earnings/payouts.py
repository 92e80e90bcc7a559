"""Exporting statements for the bank, and recording their payout."""

import csv
import io
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from pegwise.audit.service import record_audit_entry
from pegwise.core.clock import get_local_date
from pegwise.core.errors import NotFoundError, ProblemError
from pegwise.core.spreadsheets import escape_cell
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.earnings.models import Statement, StatementStatus
from pegwise.earnings.queries import build_conditions, build_statement_views
from pegwise.earnings.schemas import StatementFilter, StatementView
from pegwise.events.publisher import Topic, publish_store_event
from pegwise.stores.models import Store

MAX_EXPORT_ROWS = 20_000
EXPORT_HEADER = (
    "Statement",
    "Day",
    "Store",
    "Area",
    "Licence number",
    "Rows",
    "Total (Rs)",
    "Status",
    "Bank reference",
)


class StatementOpenError(ProblemError):
    status = 409
    code = "statement_open"


class StatementAlreadyPaidError(ProblemError):
    status = 409
    code = "statement_already_paid"


class StatementExportTooLargeError(ProblemError):
    status = 422
    code = "statement_export_too_large"


async def build_statement_csv(unit: UnitOfWork, query: StatementFilter) -> str:
    """Open statements are left out, because their totals can still change."""
    result = await unit.session.execute(
        select(Statement, Store.name, Store.area_id, Store.licence_number)
        .join(Store)
        .where(Statement.status != StatementStatus.OPEN, *build_conditions(query))
        .order_by(Statement.created_at, Store.name, Statement.id)
        .limit(MAX_EXPORT_ROWS + 1)
    )
    rows = result.all()
    if len(rows) > MAX_EXPORT_ROWS:
        raise StatementExportTooLargeError(
            f"More than {MAX_EXPORT_ROWS} statements match; narrow fromDay and toDay."
        )
    output = io.StringIO()
    # Quoted, so that a spreadsheet that splits on ";" finds no formula inside a name.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(EXPORT_HEADER)
    writer.writerows(
        (
            statement.id,
            get_local_date(statement.created_at),
            escape_cell(store_name),
            area_id,
            escape_cell(licence_number),
            statement.row_count,
            Decimal(statement.total_paise).scaleb(-2),
            statement.status,
            escape_cell(statement.bank_reference or ""),
        )
        for statement, store_name, area_id, licence_number in rows
    )
    return output.getvalue()


async def record_payout(
    unit: UnitOfWork, admin_id: UUID, statement_id: UUID, bank_reference: str
) -> StatementView:
    statement = await unit.session.get(Statement, statement_id, with_for_update=True)
    if statement is None:
        raise NotFoundError(f"No statement has id {statement_id}.")
    if statement.status == StatementStatus.OPEN:
        raise StatementOpenError(f"Statement {statement_id} is not closed yet.")
    if statement.status == StatementStatus.PAID:
        raise StatementAlreadyPaidError(f"Statement {statement_id} is already paid.")
    statement.status = StatementStatus.PAID
    statement.paid_at, statement.bank_reference = unit.now, bank_reference
    [view] = await build_statement_views(unit, [statement])
    summary = f"Recorded the payout to {view.store_name} for {view.day}."
    record_audit_entry(unit, admin_id, "statement.pay", statement_id, summary)
    publish_store_event(unit, statement.store_id, Topic.HANDOVER)
    return view
