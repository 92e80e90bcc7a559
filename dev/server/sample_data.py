"""Fictional stores in real neighbourhoods. Ids, stock and prices are the same on every load."""

import csv
from collections.abc import Iterator
from datetime import datetime, timedelta
from pathlib import Path
from random import Random
from uuid import NAMESPACE_DNS, UUID, uuid5

from sqlalchemy import insert

from dev.server.accounts import TEST_LOGINS, AccountDraft, create_account
from pegwise.areas.models import Closure
from pegwise.auth.models import Role
from pegwise.catalogue.models import Genre, Product, StockItem
from pegwise.catalogue.search_text import normalize_search_text
from pegwise.core.clock import get_day_start, get_local_date
from pegwise.core.resources import Resources
from pegwise.core.unit_of_work import UnitOfWork, open_unit_of_work
from pegwise.stores.models import Store, StoredHours

CSV_DIRECTORY = Path(__file__).parent / "data"

# These stock every drink. The first charges the listed prices and employs the staff login.
FEATURED_STORE_NAMES = ["Pondy Bazaar Cellars", "Panagal Park Wines", "Teynampet Spirits"]
CUSTOMER_BALANCE_PAISE = 234_000

# Volumes in millilitres. drinks.csv lists the price of the first.
SPIRIT_VOLUMES = (750, 375, 180)
VOLUMES_BY_GENRE = {Genre.BEER: (650, 500, 330), Genre.WINE: (750,), Genre.OTHER: (750,)}
# Dearer spirits come only in the full bottle.
MAX_SMALL_BOTTLE_PRICE_RUPEES = 2600
# State excise makes the same bottle cheaper here than in Tamil Nadu.
PRICE_FACTORS = {"goa": 0.65, "mahe": 0.7, "puducherry": 0.7, "chandigarh": 0.8}


def read_csv_rows(file_name: str) -> list[dict[str, str]]:
    with (CSV_DIRECTORY / file_name).open(encoding="utf-8") as file:
        return list(csv.DictReader(file))


def derive_id(name: str) -> UUID:
    return uuid5(NAMESPACE_DNS, f"{name}.pegwise.test")


def create_daily_hours(opens: str, closes: str) -> list[StoredHours]:
    return [StoredHours(day=day, opens=opens, closes=closes) for day in range(7)]


def generate_stores(now: datetime) -> Iterator[Store]:
    for index, row in enumerate(read_csv_rows("stores.csv")):
        yield Store(
            id=derive_id(row["name"]),
            area_id=row["area_id"],
            name=row["name"],
            address=row["address"],
            licence_number=f"FL-{4101 + index}",
            lat=float(row["lat"]),
            lng=float(row["lng"]),
            hours=create_daily_hours(row["opens"], row["closes"]),
            affiliated=row["affiliated"] == "true",
            stock_confirmed_at=now - timedelta(days=2 if index % 4 == 3 else 0),
        )


def generate_products() -> Iterator[tuple[Product, float]]:
    """Yield each size of each drink with its listed price in rupees."""
    for row in read_csv_rows("drinks.csv"):
        genre, price_rupees = Genre(row["genre"]), int(row["price_rupees"])
        volumes = VOLUMES_BY_GENRE.get(genre, SPIRIT_VOLUMES)
        for volume_ml in volumes if price_rupees <= MAX_SMALL_BOTTLE_PRICE_RUPEES else volumes[:1]:
            product = Product(
                id=derive_id(f"{row['name']} {volume_ml}"),
                name=row["name"],
                genre=genre,
                volume_ml=volume_ml,
                search_name=normalize_search_text(row["name"]),
            )
            yield product, price_rupees * (volume_ml / volumes[0]) ** 0.97


def generate_stock_rows(
    store: Store, products: list[tuple[Product, float]]
) -> Iterator[dict[str, object]]:
    random = Random(store.name)
    is_featured = store.name in FEATURED_STORE_NAMES
    range_share = 1.0 if is_featured else random.uniform(0.35, 0.85)
    markups = [1.0] if store.name == FEATURED_STORE_NAMES[0] else [0.96, 1.0, 1.0, 1.02, 1.05, 1.08]
    for product, listed_price_rupees in products:
        if random.random() < range_share:
            price_factor = PRICE_FACTORS.get(store.area_id, 1.0) * random.choice(markups)
            yield {
                "store_id": store.id,
                "product_id": product.id,
                "area_id": store.area_id,
                "price_paise": int(round(listed_price_rupees * price_factor, -1)) * 100,
                "in_stock": is_featured or random.random() < 0.92,
                "updated_at": store.stock_confirmed_at,
            }


async def create_test_logins(unit: UnitOfWork) -> None:
    for login in TEST_LOGINS:
        draft = AccountDraft(
            phone=login.phone,
            name=login.name,
            role=login.role,
            store_id=derive_id(FEATURED_STORE_NAMES[0]) if login.role == Role.STAFF else None,
            balance_paise=CUSTOMER_BALANCE_PAISE if login.role == Role.CUSTOMER else 0,
        )
        await create_account(unit, draft)


def create_dry_day(now: datetime) -> Closure:
    starts_at = get_day_start(get_local_date(now) + timedelta(days=2))
    return Closure(
        area_id="coimbatore",
        starts_at=starts_at,
        ends_at=starts_at + timedelta(days=1),
        reason="Dry day",
    )


async def load_sample_data(resources: Resources) -> None:
    """Insert the sample data in one transaction, unless the database already has it."""
    async with open_unit_of_work(resources) as unit:
        if await unit.session.get(Store, derive_id(FEATURED_STORE_NAMES[0])):
            return
        stores, products = list(generate_stores(unit.now)), list(generate_products())
        unit.session.add_all([*stores, *(product for product, _ in products)])
        await unit.session.flush()
        stock_rows = [row for store in stores for row in generate_stock_rows(store, products)]
        await unit.session.execute(insert(StockItem), stock_rows)
        unit.session.add(create_dry_day(unit.now))
        await create_test_logins(unit)
