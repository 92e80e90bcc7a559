"""Payments that succeeded after their top-up had failed. An admin refunds them at the source."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from pegwise.audit.service import record_audit_entry
from pegwise.auth.models import User
from pegwise.core.errors import NotFoundError
from pegwise.core.money import format_rupees
from pegwise.core.pagination import fetch_page
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.topups.errors import TopUpAlreadyRefundedError
from pegwise.topups.models import TopUp
from pegwise.topups.schemas import LateTopUpFilter, LateTopUpView


async def build_late_views(unit: UnitOfWork, top_ups: Sequence[TopUp]) -> list[LateTopUpView]:
    user_ids = {top_up.user_id for top_up in top_ups}
    users = await unit.session.scalars(select(User).where(User.id.in_(user_ids)))
    phones = {user.id: user.phone for user in users}
    return [
        LateTopUpView.model_validate(top_up).model_copy(update={"phone": phones[top_up.user_id]})
        for top_up in top_ups
    ]


async def fetch_late_page(unit: UnitOfWork, query: LateTopUpFilter) -> Page[LateTopUpView]:
    statement = select(TopUp).where(TopUp.late_success_at.is_not(None))
    if query.refunded is not None:
        statement = statement.where(TopUp.refunded_at.is_not(None) == query.refunded)
    top_ups, next_cursor = await fetch_page(unit.session, TopUp, statement, query)
    return Page(items=await build_late_views(unit, top_ups), next_cursor=next_cursor)


async def record_late_refund(
    unit: UnitOfWork, admin_id: UUID, top_up_id: UUID, bank_reference: str
) -> LateTopUpView:
    top_up = await unit.session.get(TopUp, top_up_id, with_for_update=True)
    if top_up is None or top_up.late_success_at is None:
        raise NotFoundError(f"No late top-up has id {top_up_id}.")
    if top_up.refunded_at:
        raise TopUpAlreadyRefundedError(f"The refund of top-up {top_up_id} is already recorded.")
    top_up.refunded_at, top_up.refund_reference = unit.now, bank_reference
    summary = f"Recorded the refund of a late top-up of {format_rupees(top_up.amount_paise)}."
    record_audit_entry(unit, admin_id, "top_up.refund", top_up_id, summary)
    [view] = await build_late_views(unit, [top_up])
    return view
