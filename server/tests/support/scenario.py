"""One real resource of each kind, and a valid request for each operation of the OpenAPI file."""

from dataclasses import dataclass
from datetime import timedelta

from pegwise.areas.models import Closure
from pegwise.auth.models import User
from pegwise.earnings.models import Statement, StatementStatus
from pegwise.main import create_openapi_document
from pegwise.stores.models import Store
from pegwise.support.models import Ticket, TicketKind, TicketStatus
from pegwise.topups.models import TopUp
from pegwise.wallet.models import TransactionStatus
from tests.support.factory import DAILY_HOURS, Account
from tests.support.payments import post_scan_payment
from tests.support.shop import PRICE_PAISE, Shop
from tests.support.tickets import create_image, open_ticket

CLOSED_BALANCE_PAISE = 5_000
PRICE_LIST = b"Name,Genre,Size,Price\nHarbour Dark Rum,rum,750 ml,820"


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str


def list_operations():
    return [
        Operation(operation["operationId"], method.upper(), path)
        for path, path_item in create_openapi_document()["paths"].items()
        for method, operation in path_item.items()
    ]


OPERATIONS = list_operations()


@dataclass
class Scenario:
    """The resources belong to `shop.customer` and `shop.store`."""

    shop: Shop
    admin: Account
    path_values: dict
    path_overrides: dict
    request_options: dict

    async def send_request(self, operation, account, **path_values):
        """Without an entry in `request_options`, the request has no body and no query."""
        values = self.path_values | self.path_overrides.get(operation.id, {}) | path_values
        return await self.shop.client.request(
            operation.method,
            operation.path.format(**values),
            headers=account.create_payment_headers() if account else {},
            **self.request_options.get(operation.id, {}),
        )


def build_request_options(shop, now, order, gift, catalogue_version):
    ends_at = (now + timedelta(hours=2)).isoformat()
    transfer = {"bankReference": "UTR0001"}
    product = {"name": "Coral Gin", "genre": "gin", "volumeMl": 750}
    store = {
        "areaId": "chennai",
        "name": "Adyar Cellars",
        "address": "LB Road, Adyar",
        "licenceNumber": "FL1-204",
        "lat": 13.0012,
        "lng": 80.2565,
        "hours": DAILY_HOURS,
        "affiliated": True,
    }
    bodies = {
        "addAreaClosure": {"startsAt": now.isoformat(), "endsAt": ends_at, "reason": "Election"},
        "addStoreStaff": {"phone": "9160912345"},
        "answerTicket": {"text": "We will replace it."},
        "cancelStoreOrder": {"reason": "Out of stock"},
        "collectOrder": {"code": order["pickupCode"]},
        "correctDateOfBirth": {"dob": "1985-02-03"},
        "createProduct": product,
        "createStore": store,
        "lookUpCode": {"code": order["pickupCode"]},
        "pauseStore": {"endsAt": ends_at, "reason": "Stocktaking"},
        "recordClosedWalletPayout": transfer | {"amountPaise": CLOSED_BALANCE_PAISE},
        "recordLateTopUpRefund": transfer,
        "recordStatementPayout": transfer,
        "redeemGift": {"storeId": str(shop.store.id), "code": gift["code"]},
        "refundStorePayment": {"amountPaise": 100},
        "replyToTicket": {"text": "Any news?"},
        "setStockItem": {"pricePaise": PRICE_PAISE + 100, "inStock": True, "expectedVersion": 1},
        "setStoreAffiliation": {"affiliated": False},
        "setWalletCaps": {"balanceCapPaise": 900_000, "monthlyLoadCapPaise": 900_000},
        "updateArea": {"minAge": 23},
        "updateProduct": product,
        "updateStore": store,
        "updateStoreHours": {"hours": DAILY_HOURS},
    }
    upload = {"files": {"file": ("prices.csv", PRICE_LIST)}}
    return {operation_id: {"json": body} for operation_id, body in bodies.items()} | {
        "findUsers": {"params": {"phone": shop.customer.phone}},
        "importPriceList": upload | {"data": {"catalogueVersion": catalogue_version}},
        "previewPriceList": upload,
    }


async def create_payout_ticket(factory, now):
    account = await factory.create_customer(balance_paise=CLOSED_BALANCE_PAISE)
    await factory.update_row(User, account.id, phone=None, deleted_at=now)
    return await factory.add_row(
        Ticket(
            user_id=account.id,
            kind=TicketKind.CLOSED_WALLET,
            subject="Return the balance",
            status=TicketStatus.OPEN,
            created_at=now,
            updated_at=now,
        )
    )


async def create_late_top_up(factory, account, now):
    return await factory.add_row(
        TopUp(
            user_id=account.id,
            amount_paise=10_000,
            status=TransactionStatus.FAILED,
            created_at=now,
            expires_at=now,
            late_success_at=now,
        )
    )


async def create_scenario(factory, shop):
    client, customer, store = shop.client, shop.customer, shop.store
    now = factory.resources.clock()
    order = await shop.place_order()
    sender = await factory.create_customer(balance_paise=PRICE_PAISE)
    sent_gift = await shop.post("/gifts", shop.build_gift_request(customer.phone), sender)
    gift = await shop.get_gift(sent_gift.json())
    payment = (await post_scan_payment(client, customer, store, 10_000)).json()
    [statement] = await factory.load_rows(Statement)
    ticket = await open_ticket(client, customer, [create_image()])
    next_week = now + timedelta(days=7)
    closure = await factory.add_row(
        Closure(
            area_id=store.area_id,
            starts_at=next_week,
            ends_at=next_week + timedelta(days=1),
            reason="Dry day",
        )
    )
    unpaid_statement = await factory.add_row(
        Statement(
            store_id=store.id,
            created_at=statement.created_at - timedelta(days=1),
            status=StatementStatus.UNPAID,
            total_paise=0,
            row_count=0,
        )
    )
    [current_store] = await factory.load_rows(Store, Store.id == store.id)
    return Scenario(
        shop=shop,
        admin=await factory.create_admin(),
        path_values={
            "areaId": store.area_id,
            "closureId": closure.id,
            "giftId": gift["id"],
            "orderId": order["id"],
            "paymentId": payment["id"],
            "photoId": ticket["photoUrls"][0].rsplit("/")[-1],
            "productId": shop.product.id,
            "statementId": unpaid_statement.id,
            "storeId": store.id,
            "ticketId": ticket["id"],
            "topUpId": (await create_late_top_up(factory, customer, now)).id,
            "userId": customer.id,
        },
        path_overrides={
            "recordClosedWalletPayout": {"ticketId": (await create_payout_ticket(factory, now)).id},
            "removeStoreStaff": {"userId": shop.staff.id},
        },
        request_options=build_request_options(
            shop, now, order, gift, current_store.catalogue_version
        ),
    )
