"""A store with one product, a customer and a staff member, driven through the API."""

from dataclasses import dataclass

from httpx import AsyncClient
from sqlalchemy import update

from pegwise.catalogue.models import Product, StockItem
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.stores.models import Store
from tests.support.factory import Account
from tests.support.fakes import FakeSmsSender

PRICE_PAISE = 80_000
BALANCE_PAISE = 500_000


@dataclass
class Shop:
    client: AsyncClient
    sms: FakeSmsSender
    store: Store
    product: Product
    customer: Account
    staff: Account

    def build_cart(self, **line):
        defaults = {"productId": str(self.product.id), "qty": 1, "pricePaise": PRICE_PAISE}
        return {"storeId": str(self.store.id), "items": [defaults | line]}

    async def update_stock(self, factory, **values):
        statement = update(StockItem).where(StockItem.store_id == self.store.id).values(**values)
        async with open_unit_of_work(factory.resources) as unit:
            await unit.session.execute(statement)

    async def post(self, path, body=None, account=None):
        headers = (account or self.customer).create_payment_headers()
        return await self.client.post(path, json=body, headers=headers)

    async def get(self, path, account=None, **parameters):
        headers = (account or self.customer).headers
        return await self.client.get(path, params=parameters, headers=headers)

    async def build_order_request(self, account=None, **line):
        """Request a one-time code and return the body of POST /orders."""
        cart = self.build_cart(**line)
        (await self.post("/orders/request-code", cart, account)).raise_for_status()
        return cart | {"code": self.sms.get_last_code((account or self.customer).phone)}

    async def place_order(self, account=None, **line):
        request = await self.build_order_request(account, **line)
        return (await self.post("/orders", request, account)).raise_for_status().json()

    async def get_order(self, order):
        return (await self.get(f"/orders/{order['id']}")).json()

    async def post_as_staff(self, path, body=None):
        return await self.post(f"/stores/{self.store.id}{path}", body, self.staff)

    async def look_up_code(self, code):
        return await self.post_as_staff("/handover/look-up", {"code": code})

    async def collect_order(self, code):
        return await self.post_as_staff("/handover/collect", {"code": code})

    def build_gift_request(self, recipient_phone, **values):
        return {
            "productId": str(self.product.id),
            "areaId": self.store.area_id,
            "pricePaise": PRICE_PAISE,
            "recipientPhone": recipient_phone,
            "recipientName": "Meera",
            "senderName": "Arjun",
            "message": "Congratulations!",
        } | values

    async def send_gift(self, recipient, **values):
        """Send a gift and return it as `recipient` sees it."""
        response = await self.post("/gifts", self.build_gift_request(recipient.phone, **values))
        return await self.get_gift(response.raise_for_status().json(), recipient)

    async def get_gift(self, gift, account=None):
        return (await self.get(f"/gifts/{gift['id']}", account)).json()

    async def redeem_gift(self, code):
        body = {"storeId": str(self.store.id), "code": code}
        return await self.post("/gifts/redeem", body, self.staff)


async def create_shop(client, factory, sms):
    store = await factory.create_store()
    product = await factory.create_product("Harbour Dark Rum")
    await factory.create_stock_item(store, product, PRICE_PAISE)
    customer = await factory.create_customer(balance_paise=BALANCE_PAISE)
    return Shop(client, sms, store, product, customer, await factory.create_staff(store))
