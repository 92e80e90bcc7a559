"""Clients that move money and retry every request until the server gives a definite answer."""

import asyncio
from collections import Counter
from contextlib import suppress
from dataclasses import dataclass, field
from random import Random

import httpx

from fault_run.services import SmsGateway
from pegwise.adapters.top_up_provider import PaymentStatus
from pegwise.catalogue.models import Product
from pegwise.scanpay.qr import format_qr_text
from pegwise.stores.models import Store
from tests.support.factory import Account
from tests.support.fake_top_up_provider import FakeTopUpProvider
from tests.support.servers import wait_until

PRICE_PAISE = 8_000
FIRST_TOP_UP_PAISE = 500_000
RETRY_DELAY_SECONDS = 1
SMS_TIMEOUT_SECONDS = 600


@dataclass
class Record:
    """What the clients were told."""

    operation_count: int = 0
    retry_count: int = 0
    refusals: Counter[str] = field(default_factory=Counter)
    # The signed amount of each acknowledged payment, by its id.
    payments: dict[str, int] = field(default_factory=dict)
    gift_phones: dict[str, str] = field(default_factory=dict)


@dataclass
class Client:
    http_clients: list[httpx.AsyncClient]
    gateway: SmsGateway
    provider: FakeTopUpProvider
    record: Record
    random: Random
    store: Store
    product: Product
    customer: Account
    recipient: Account
    staff: Account

    async def send_request(self, method: str, path: str, account: Account, body=None) -> dict:
        """Retry with one Idempotency-Key, on either API process, until the status is below 500."""
        headers = account.create_payment_headers()
        while True:
            with suppress(httpx.TransportError):
                http_client = self.random.choice(self.http_clients)
                response = await http_client.request(method, path, json=body, headers=headers)
                if not response.is_server_error:
                    return {"isRefused": response.is_error} | response.json()
            self.record.retry_count += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def move_money(self, path: str, account: Account, body=None) -> dict | None:
        result = await self.send_request("POST", path, account, body)
        self.record.operation_count += 1
        if result["isRefused"]:
            self.record.refusals[result["code"]] += 1
            return None
        return result

    async def create_payment(self, path: str, body: dict, amount_paise: int) -> dict | None:
        payment = await self.move_money(path, self.customer, body)
        if payment:
            self.record.payments[payment["id"]] = amount_paise
        return payment

    async def top_up_wallet(self, amount_paise: int = 10_000) -> dict | None:
        """Pay at the provider and leave the crediting to the workers."""
        top_up = await self.create_payment(
            "/wallet/topups", {"amountPaise": amount_paise}, amount_paise
        )
        if top_up:
            self.provider.set_status(top_up["id"], PaymentStatus.SUCCEEDED)
        return top_up

    async def pay_by_scan(self) -> None:
        amount_paise = self.random.randint(100, PRICE_PAISE)
        body = {"qrText": format_qr_text(self.store), "amountPaise": amount_paise}
        payment = await self.create_payment("/scanpay", body, -amount_paise)
        if payment and self.random.random() < 0.4:
            path = f"/stores/{self.store.id}/payments/{payment['id']}/refund"
            await self.move_money(path, self.staff, {"amountPaise": 100})

    async def send_gift(self) -> None:
        body = {
            "productId": str(self.product.id),
            "areaId": self.store.area_id,
            "pricePaise": PRICE_PAISE,
            "recipientPhone": self.recipient.phone,
            "senderName": "Arjun",
        }
        gift = await self.create_payment("/gifts", body, -PRICE_PAISE)
        if gift is None:
            return
        self.record.gift_phones[gift["id"]] = self.recipient.phone
        received_gift = await self.send_request("GET", f"/gifts/{gift['id']}", self.recipient)
        redemption = {"storeId": str(self.store.id), "code": received_gift["code"]}
        await self.race_operations(
            ("/gifts/redeem", self.staff, redemption),
            (f"/gifts/{gift['id']}/decline", self.recipient),
        )

    async def place_order(self) -> None:
        line = {"productId": str(self.product.id), "qty": 1, "pricePaise": PRICE_PAISE}
        cart = {"storeId": str(self.store.id), "items": [line]}
        texts = self.gateway.texts[self.customer.phone]
        known_texts = set(texts)
        delivery = await self.send_request("POST", "/orders/request-code", self.customer, cart)
        if delivery["isRefused"] and delivery["code"] != "resend_too_soon":
            return

        async def find_code() -> str | None:
            return next((text[:6] for text in reversed(texts) if text not in known_texts), None)

        code = await wait_until(find_code, SMS_TIMEOUT_SECONDS)
        order = await self.create_payment("/orders", cart | {"code": code}, -PRICE_PAISE)
        if order:
            await self.race_operations(
                (
                    f"/stores/{self.store.id}/handover/collect",
                    self.staff,
                    {"code": order["pickupCode"]},
                ),
                (f"/orders/{order['id']}/cancel", self.customer),
            )

    async def race_operations(self, *operations: tuple) -> None:
        """Run none, one or both of two operations that exclude each other, at the same time."""
        chosen = self.random.sample(operations, self.random.choice([0, 1, 1, 1, 2]))
        await asyncio.gather(*(self.move_money(*operation) for operation in chosen))

    async def run_until(self, operation_count: int) -> None:
        top_up = await self.top_up_wallet(FIRST_TOP_UP_PAISE)
        await self.send_request("GET", f"/wallet/topups/{top_up['id']}", self.customer)
        actions = [self.top_up_wallet, self.pay_by_scan, self.send_gift, self.place_order]
        while self.record.operation_count < operation_count:
            await self.random.choice(actions)()
