from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from pegwise.audit.service import record_audit_entry
from pegwise.auth.dependencies import Admin
from pegwise.auth.sessions import revoke_all_sessions
from pegwise.auth.users import find_user_by_phone
from pegwise.core.clock import get_local_date
from pegwise.core.errors import InvalidRequestError, NotFoundError
from pegwise.core.pagination import PageQuery, fetch_page
from pegwise.core.phone import PhoneInput, normalize_phone
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.events.publisher import Topic, publish_user_event
from pegwise.operations.schemas import AdminUserView, DateOfBirthCorrection, UserIdPath
from pegwise.operations.users import build_user_view, load_user
from pegwise.orders.models import Order
from pegwise.orders.schemas import OrderView
from pegwise.orders.views import load_order_views
from pegwise.wallet.history import fetch_transaction_page
from pegwise.wallet.schemas import WalletTransactionView

router = APIRouter(prefix="/users")


@router.get("")
async def find_users(
    unit: Unit, _: Admin, phone: Annotated[PhoneInput, Query()]
) -> Page[AdminUserView]:
    """Return the account of a mobile number in any spelling; the list is empty if it has none."""
    user = await find_user_by_phone(unit.session, normalize_phone(phone))
    return Page(items=[await build_user_view(unit, user)] if user else [])


@router.get("/{userId}")
async def get_admin_user(unit: Unit, _: Admin, user_id: UserIdPath) -> AdminUserView:
    """Return a user's profile and balance, also after the account is deleted."""
    return await build_user_view(unit, await load_user(unit.session, user_id))


@router.get("/{userId}/orders")
async def list_user_orders(
    unit: Unit, _: Admin, user_id: UserIdPath, page: PageQuery
) -> Page[OrderView]:
    """List a user's orders, newest first. `pickupCode` is always null."""
    user = await load_user(unit.session, user_id)
    statement = select(Order).where(Order.user_id == user.id)
    orders, next_cursor = await fetch_page(unit.session, Order, statement, page)
    views = await load_order_views(unit, orders)
    items = [view.model_copy(update={"pickup_code": None}) for view in views]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/{userId}/transactions")
async def list_user_transactions(
    unit: Unit, _: Admin, user_id: UserIdPath, page: PageQuery
) -> Page[WalletTransactionView]:
    """List a user's wallet transactions, newest first."""
    user = await load_user(unit.session, user_id)
    return await fetch_transaction_page(unit, user.id, page)


@router.put("/{userId}/dob")
async def correct_date_of_birth(
    unit: Unit, admin: Admin, user_id: UserIdPath, correction: DateOfBirthCorrection
) -> AdminUserView:
    """Correct a user's date of birth."""
    if correction.dob >= get_local_date(unit.now):
        raise InvalidRequestError("dob must be in the past.")
    user = await load_user(unit.session, user_id, lock=True)
    if user.deleted_at:
        raise NotFoundError(f"The account of user {user_id} was deleted.")
    user.dob = correction.dob
    record_audit_entry(unit, admin.id, "user.correct_dob", user.id, "Corrected a date of birth.")
    publish_user_event(unit, user.id, Topic.ACCOUNT)
    return await build_user_view(unit, user)


@router.delete("/{userId}/sessions")
async def revoke_user_sessions(unit: Unit, admin: Admin, user_id: UserIdPath) -> AdminUserView:
    """Sign a user out on every phone."""
    user = await load_user(unit.session, user_id)
    await revoke_all_sessions(unit, user.id)
    summary = "Signed a user out on every phone."
    record_audit_entry(unit, admin.id, "user.revoke_sessions", user.id, summary)
    return await build_user_view(unit, user)
