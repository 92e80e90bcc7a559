"""Accounts that exist without a sign-up: the test logins and those of end-to-end tests."""

import secrets
from datetime import date
from uuid import UUID, uuid4

from pydantic import Field

from pegwise.auth.models import Role, User
from pegwise.auth.users import find_or_create_user, find_user_by_phone
from pegwise.core.phone import normalize_phone
from pegwise.core.schemas import ApiModel
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.topups.models import TopUp
from pegwise.wallet.ledger import post_transaction
from pegwise.wallet.models import TransactionStatus, TransactionType


class AccountDraft(ApiModel):
    role: Role = Role.CUSTOMER
    store_id: UUID | None = None
    balance_paise: int = Field(default=0, ge=0)
    dob: date = date(1990, 8, 14)
    name: str | None = None
    phone: str | None = None


class TestLogin(ApiModel):
    label: str
    phone: str
    role: Role
    name: str


TEST_LOGINS = [
    TestLogin(label="Customer", phone="+919876500001", role=Role.CUSTOMER, name="Arjun"),
    TestLogin(
        label="Staff of Pondy Bazaar Cellars", phone="+919876500002", role=Role.STAFF, name="Selvam"
    ),
    TestLogin(label="Admin", phone="+919876500003", role=Role.ADMIN, name="Divya"),
]


async def generate_unused_phone(unit: UnitOfWork) -> str:
    while True:
        phone = f"+9198{secrets.randbelow(10**8):08d}"
        if await find_user_by_phone(unit.session, phone) is None:
            return phone


async def add_completed_top_up(unit: UnitOfWork, user_id: UUID, amount_paise: int) -> None:
    """Credit the wallet as a paid top-up does, so that it reconciles, but without the caps."""
    top_up = TopUp(
        id=uuid4(),
        user_id=user_id,
        amount_paise=amount_paise,
        status=TransactionStatus.DONE,
        created_at=unit.now,
        expires_at=unit.now,
    )
    unit.session.add(top_up)
    top_up_type = TransactionType.TOP_UP
    await post_transaction(unit, user_id, top_up_type, amount_paise, top_up.id, top_up_type, "")


async def create_account(unit: UnitOfWork, draft: AccountDraft) -> User:
    phone = normalize_phone(draft.phone) if draft.phone else await generate_unused_phone(unit)
    user = await find_or_create_user(unit.session, phone, unit.now)
    user.role, user.store_id = draft.role, draft.store_id
    user.dob, user.name = draft.dob, draft.name
    await unit.session.flush()
    if draft.balance_paise:
        await add_completed_top_up(unit, user.id, draft.balance_paise)
    return user
