from fastapi import APIRouter

from pegwise.auth.dependencies import CurrentUser
from pegwise.core.pagination import PageQuery
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.limits.views import build_limits_view
from pegwise.topups.caps import compute_allowance
from pegwise.topups.schemas import TopUpView
from pegwise.wallet.history import fetch_transaction_page
from pegwise.wallet.models import Wallet
from pegwise.wallet.schemas import WalletTransactionView, WalletView

router = APIRouter(tags=["wallet"])


@router.get("/wallet")
async def get_wallet(unit: Unit, user: CurrentUser) -> WalletView:
    """Give the balance, what can be added, pending top-ups and the customer's own limits."""
    wallet = await unit.session.get_one(Wallet, user.id)
    allowance = await compute_allowance(unit, wallet)
    return WalletView(
        balance_paise=wallet.balance_paise,
        balance_cap_paise=allowance.caps.balance_cap_paise,
        monthly_load_cap_paise=allowance.caps.monthly_load_cap_paise,
        monthly_load_paise=allowance.monthly_load_paise,
        addable_paise=allowance.addable_paise,
        binding_cap=allowance.binding_cap,
        top_ups_available=unit.resources.top_up_provider is not None,
        pending_top_ups=[TopUpView.model_validate(row) for row in allowance.pending_top_ups],
        limits=await build_limits_view(unit, wallet),
    )


@router.get("/wallet/transactions")
async def list_wallet_transactions(
    unit: Unit, user: CurrentUser, page: PageQuery
) -> Page[WalletTransactionView]:
    """List transactions, newest first, with pending and failed top-ups."""
    return await fetch_transaction_page(unit, user.id, page)
