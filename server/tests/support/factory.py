"""Committed rows for tests. Keyword arguments override column values."""

from dataclasses import dataclass
from datetime import date
from itertools import count
from uuid import UUID, uuid4

from sqlalchemy import select, update

from pegwise.auth.models import Role
from pegwise.auth.sessions import create_session_token
from pegwise.auth.users import find_or_create_user
from pegwise.catalogue.models import Genre, Product, StockItem
from pegwise.catalogue.search_text import normalize_search_text
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.stores.models import Store
from pegwise.wallet.ledger import post_transaction
from pegwise.wallet.models import TransactionType, Wallet

sequence = count(1)

DAILY_HOURS = [{"day": day, "opens": "12:00", "closes": "22:00"} for day in range(7)]


@dataclass
class Account:
    id: UUID
    phone: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def create_payment_headers(self, key=None):
        return self.headers | {"Idempotency-Key": key or str(uuid4())}


class Factory:
    def __init__(self, resources):
        self.resources = resources

    async def add_row(self, row):
        async with open_unit_of_work(self.resources) as unit:
            unit.session.add(row)
        return row

    async def update_row(self, model, row_id, **values):
        async with open_unit_of_work(self.resources) as unit:
            await unit.session.execute(update(model).where(model.id == row_id).values(**values))

    async def load_rows(self, model, *conditions):
        async with open_unit_of_work(self.resources) as unit:
            return list(await unit.session.scalars(select(model).where(*conditions)))

    async def get_balance(self, account):
        [wallet] = await self.load_rows(Wallet, Wallet.user_id == account.id)
        return wallet.balance_paise

    async def create_customer(self, *, phone=None, balance_paise=0, **values):
        """A signed-in account whose balance came from one completed top-up."""
        phone = phone or f"+9198765{next(sequence):05d}"
        async with open_unit_of_work(self.resources) as unit:
            user = await find_or_create_user(unit.session, phone, unit.now)
            for name, value in ({"dob": date(1990, 8, 14)} | values).items():
                setattr(user, name, value)
            if balance_paise:
                top_up = TransactionType.TOP_UP
                await post_transaction(unit, user.id, top_up, balance_paise, uuid4(), top_up, "")
            return Account(user.id, phone, create_session_token(unit, user.id))

    async def create_staff(self, store, **values):
        return await self.create_customer(role=Role.STAFF, store_id=store.id, **values)

    async def create_admin(self, **values):
        return await self.create_customer(role=Role.ADMIN, **values)

    async def create_store(self, **values):
        defaults = {
            "area_id": "chennai",
            "name": "Pondy Bazaar Cellars",
            "address": "Thyagaraya Road, T. Nagar",
            "licence_number": str(next(sequence)),
            "lat": 13.0418,
            "lng": 80.2341,
            "hours": DAILY_HOURS,
            "affiliated": True,
        }
        return await self.add_row(Store(**(defaults | values)))

    async def create_product(self, name=None, **values):
        name = name or f"Harbour Rum {next(sequence)}"
        defaults = {
            "genre": Genre.RUM,
            "volume_ml": 750,
            "search_name": normalize_search_text(name),
        }
        return await self.add_row(Product(name=name, **(defaults | values)))

    async def create_stock_item(self, store, product, price_paise=84_000, in_stock=True):
        return await self.add_row(
            StockItem(
                store_id=store.id,
                product_id=product.id,
                area_id=store.area_id,
                price_paise=price_paise,
                in_stock=in_stock,
                updated_at=self.resources.clock(),
            )
        )
