from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from pegwise.audit.service import record_audit_entry
from pegwise.auth.dependencies import Admin, CurrentUser
from pegwise.core.errors import NotFoundError
from pegwise.core.money import format_rupees
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit, UnitOfWork
from pegwise.earnings.schemas import BankTransferRecord
from pegwise.idempotency.models import PaymentKind
from pegwise.idempotency.service import IdempotencyKey, create_once
from pegwise.topups.caps import load_caps, save_caps
from pegwise.topups.late_payments import fetch_late_page, record_late_refund
from pegwise.topups.models import TopUp
from pegwise.topups.polling import refresh_top_up
from pegwise.topups.schemas import (
    LateTopUpFilter,
    LateTopUpView,
    TopUpRequest,
    TopUpView,
    WalletCapAmounts,
)
from pegwise.topups.service import reserve_top_up
from pegwise.wallet.models import TransactionStatus

router = APIRouter(tags=["top-ups"])

TopUpIdPath = Annotated[UUID, Path(alias="topUpId")]


async def poll_own_top_up(unit: UnitOfWork, user_id: UUID, top_up_id: UUID) -> TopUpView:
    top_up = await unit.session.get(TopUp, top_up_id)
    if top_up is None or top_up.user_id != user_id:
        raise NotFoundError(f"The user has no top-up with id {top_up_id}.")
    if top_up.status == TransactionStatus.PENDING:
        # The provider must only hear of a committed top-up, and is called without any lock.
        await unit.commit()
        top_up = await refresh_top_up(unit.resources, top_up)
    return TopUpView.model_validate(top_up)


@router.post("/wallet/topups", status_code=201)
async def create_top_up(
    unit: Unit, user: CurrentUser, key: IdempotencyKey, request: TopUpRequest
) -> TopUpView:
    """Start a top-up of at least ₹1 within both caps, and give the payment URL to open."""
    top_up_id = await create_once(
        unit,
        user.id,
        PaymentKind.TOP_UP,
        key,
        request,
        lambda new_id: reserve_top_up(unit, new_id, user.id, request.amount_paise),
    )
    return await poll_own_top_up(unit, user.id, top_up_id)


@router.get("/wallet/topups/{topUpId}")
async def get_top_up(unit: Unit, user: CurrentUser, top_up_id: TopUpIdPath) -> TopUpView:
    """Give a top-up's state; a pending one is checked with the provider first."""
    return await poll_own_top_up(unit, user.id, top_up_id)


@router.get("/admin/wallet-caps")
async def get_wallet_caps(unit: Unit, _: Admin) -> WalletCapAmounts:
    """Give the balance cap and the monthly load cap."""
    return await load_caps(unit)


@router.put("/admin/wallet-caps")
async def set_wallet_caps(unit: Unit, admin: Admin, caps: WalletCapAmounts) -> WalletCapAmounts:
    """Set both caps for new top-ups; balances and pending top-ups stay as they are."""
    await save_caps(unit, caps)
    summary = (
        f"Set the balance cap to {format_rupees(caps.balance_cap_paise)} "
        f"and the monthly load cap to {format_rupees(caps.monthly_load_cap_paise)}."
    )
    record_audit_entry(unit, admin.id, "wallet_caps.update", "wallet_caps", summary)
    return caps


@router.get("/admin/late-topups")
async def list_late_top_ups(
    unit: Unit, _: Admin, query: Annotated[LateTopUpFilter, Query()]
) -> Page[LateTopUpView]:
    """List payments that arrived after their top-up had failed, newest first."""
    return await fetch_late_page(unit, query)


@router.post("/admin/late-topups/{topUpId}/refund")
async def record_late_top_up_refund(
    unit: Unit, admin: Admin, top_up_id: TopUpIdPath, transfer: BankTransferRecord
) -> LateTopUpView:
    """Record that a late payment was returned to its source."""
    return await record_late_refund(unit, admin.id, top_up_id, transfer.bank_reference)
