from uuid import UUID

from sqlalchemy import select

from pegwise.core.pagination import PageParameters, fetch_page
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.wallet.models import WalletTransaction
from pegwise.wallet.schemas import WalletTransactionView


async def fetch_transaction_page(
    unit: UnitOfWork, user_id: UUID, page: PageParameters
) -> Page[WalletTransactionView]:
    statement = select(WalletTransaction).where(WalletTransaction.user_id == user_id)
    rows, next_cursor = await fetch_page(unit.session, WalletTransaction, statement, page)
    items = [WalletTransactionView.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
