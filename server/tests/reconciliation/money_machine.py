"""Random sequences of money operations through the API, compared with `money_model`."""

import asyncio
from datetime import timedelta

from hypothesis import strategies
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, precondition, rule

from pegwise.adapters.top_up_provider import PaymentStatus
from pegwise.earnings.models import Statement, StatementStatus
from pegwise.earnings.tasks import close_statements
from pegwise.gifts.tasks import expire_due_gifts
from pegwise.orders.tasks import expire_due_orders
from pegwise.topups.tasks import poll_failed_top_ups, poll_pending_top_ups
from pegwise.wallet.models import Wallet
from tests.reconciliation.money_model import TopUpModel, WalletModel
from tests.support import payments
from tests.support.database import reset_database
from tests.support.fakes import FakeClock
from tests.support.shop import PRICE_PAISE, Shop

INITIAL_BALANCE_PAISE = 600_000
# Another store's higher price, so that each redemption refunds a difference.
GIFT_PRICE_PAISE = 90_001
SWEEP_FUNCTIONS = (
    poll_pending_top_ups,
    poll_failed_top_ups,
    expire_due_orders,
    expire_due_gifts,
    close_statements,
)

wallet_indexes = strategies.integers(0, 1)
item_indexes = strategies.integers(0, 2)
durations = strategies.sampled_from(
    [timedelta(minutes=10), timedelta(hours=9), timedelta(hours=48), timedelta(days=30)]
)


def has_open(purchases):
    return any(purchase.is_open for purchase in purchases)


def select_purchase(purchases, index):
    """Index 0 is the newest open purchase; a higher one can be closed and repeat a transition."""
    ordered = sorted(purchases, key=lambda purchase: purchase.is_open)
    return ordered[-1 - index % len(ordered)]


class MoneyMachine(RuleBasedStateMachine):
    """Runs in a thread, because Hypothesis is synchronous; requests go to `event_loop`."""

    def __init__(self, event_loop, client, factory):
        super().__init__()
        self.event_loop, self.client, self.factory = event_loop, client, factory
        self.resources = factory.resources
        self.clock = self.resources.clock = FakeClock()
        self.time_limit = self.clock.now + timedelta(days=140)
        self.top_ups, self.orders, self.gifts, self.payments = [], [], [], []
        self.closed_totals = {}
        self.failed_entry_count = 0
        self.run_async(self.create_rows())

    def run_async(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.event_loop).result()

    async def create_rows(self):
        factory = self.factory
        await reset_database(self.resources.engine)
        store, product = await factory.create_store(), await factory.create_product()
        await factory.create_stock_item(store, product, PRICE_PAISE)
        await factory.create_stock_item(await factory.create_store(), product, GIFT_PRICE_PAISE)
        self.wallets = [
            WalletModel(
                await factory.create_customer(balance_paise=INITIAL_BALANCE_PAISE),
                self.clock,
                [TopUpModel(None, INITIAL_BALANCE_PAISE, self.clock.now, "done")],
            )
            for _ in range(2)
        ]
        staff = await factory.create_staff(store)
        sms = self.resources.sms_sender
        self.shop = Shop(self.client, sms, store, product, self.wallets[0].account, staff)

    def check_request(self, request, expected_refusal):
        """Return the response's body, or None after the expected refusal."""
        response = self.run_async(request)
        refusal = None if response.is_success else response.json()["code"]
        assert refusal == expected_refusal, response.text
        return None if refusal else response.json()

    def check_transition(self, request, is_allowed):
        response = self.run_async(request)
        assert response.is_success if is_allowed else response.is_client_error, response.text
        return is_allowed

    def check_handover(self, request, purchase, earned_paise):
        if self.check_transition(request, purchase.is_open):
            purchase.close(earned_paise)
            self.failed_entry_count = 0
        else:
            self.failed_entry_count += 1
            if self.failed_entry_count >= 5:
                # Outlast the lock on code entry.
                self.advance_clock(timedelta(minutes=10))

    def advance_clock(self, duration):
        self.clock.now += duration
        for sweep_function in SWEEP_FUNCTIONS:
            self.run_async(sweep_function(self.resources))
        for wallet in self.wallets:
            wallet.apply_deadlines()

    @initialize()
    def create_one_of_each(self):
        self.start_top_up(index=0, amount_paise=200_000)
        self.place_order(index=0, qty=1)
        self.send_gift(index=1)
        self.pay_store(index=1, amount_paise=25_050)
        self.set_spending_limit(index=1, limit_paise=200_000)

    # Sessions last 180 days.
    @precondition(lambda self: self.clock.now < self.time_limit)
    @rule(duration=durations)
    def pass_time(self, duration):
        self.advance_clock(duration)

    @rule(index=wallet_indexes, amount_paise=strategies.sampled_from([50_001, 200_000, 400_000]))
    def start_top_up(self, index, amount_paise):
        wallet = self.wallets[index]
        request = payments.post_top_up(self.client, wallet.account, amount_paise)
        if top_up := self.check_request(request, wallet.predict_top_up_refusal(amount_paise)):
            wallet.top_ups.append(TopUpModel(top_up["id"], amount_paise, self.clock.now))
            self.top_ups.append((wallet, wallet.top_ups[-1]))

    @rule(index=item_indexes, has_failed=strategies.booleans())
    def finish_top_up(self, index, has_failed):
        wallet, top_up = self.top_ups[-1 - index % len(self.top_ups)]
        status = PaymentStatus.FAILED if has_failed else PaymentStatus.SUCCEEDED
        self.resources.top_up_provider.set_status(top_up.id, status)
        if top_up.status == "pending":
            top_up.status = "failed" if has_failed else "done"
        request = self.shop.get(f"/wallet/topups/{top_up.id}", wallet.account)
        assert self.check_request(request, None)["status"] == top_up.status

    @rule(index=wallet_indexes, qty=strategies.integers(1, 3))
    def place_order(self, index, qty):
        # Outlast the delay between two one-time codes.
        self.advance_clock(timedelta(seconds=30))
        wallet, cart = self.wallets[index], self.shop.build_cart(qty=qty)
        request = self.shop.post("/orders/request-code", cart, wallet.account)
        if self.check_request(request, wallet.predict_debit_refusal(qty * PRICE_PAISE)):
            body = cart | {"code": self.shop.sms.get_last_code(wallet.account.phone)}
            order = self.check_request(self.shop.post("/orders", body, wallet.account), None)
            expires_at = self.clock.now + timedelta(hours=48)
            self.orders.append(wallet.add_purchase(order, qty * PRICE_PAISE, expires_at=expires_at))

    @precondition(lambda self: has_open(self.orders))
    @rule(index=item_indexes)
    def mark_ready(self, index):
        order = select_purchase(self.orders, index)
        request = self.shop.post_as_staff(f"/orders/{order.resource['id']}/ready")
        order.is_ready = self.check_transition(request, order.is_open)

    @precondition(lambda self: has_open(self.orders))
    @rule(index=item_indexes, by_staff=strategies.booleans())
    def cancel_order(self, index, by_staff):
        order = select_purchase(self.orders, index)
        path = f"/orders/{order.resource['id']}/cancel"
        if by_staff:
            request = self.shop.post_as_staff(path, {"reason": "Out of stock"})
        else:
            request = self.shop.post(path, account=order.buyer.account)
        if self.check_transition(request, order.is_open and (by_staff or not order.is_ready)):
            order.close(earned_paise=0)

    @precondition(lambda self: has_open(self.orders))
    @rule(index=item_indexes)
    def collect_order(self, index):
        order = select_purchase(self.orders, index)
        request = self.shop.collect_order(order.resource["pickupCode"])
        self.check_handover(request, order, order.amount_paise)

    @rule(index=wallet_indexes)
    def send_gift(self, index):
        sender, recipient = self.wallets[index], self.wallets[1 - index]
        body = self.shop.build_gift_request(recipient.account.phone, pricePaise=GIFT_PRICE_PAISE)
        request = self.shop.post("/gifts", body, sender.account)
        if sent := self.check_request(request, sender.predict_debit_refusal(GIFT_PRICE_PAISE)):
            expires_at = self.clock.now + timedelta(days=30)
            gift = sender.add_purchase(
                sent, GIFT_PRICE_PAISE, expires_at=expires_at, recipient=recipient
            )
            if recipient.is_excluded():
                gift.close(earned_paise=0)
            else:
                gift.resource = self.run_async(self.shop.get_gift(sent, recipient.account))
                self.gifts.append(gift)

    @precondition(lambda self: has_open(self.gifts))
    @rule(index=item_indexes)
    def decline_gift(self, index):
        gift = select_purchase(self.gifts, index)
        path = f"/gifts/{gift.resource['id']}/decline"
        request = self.shop.post(path, account=gift.recipient.account)
        if self.check_transition(request, gift.is_open):
            gift.close(earned_paise=0)

    @precondition(lambda self: has_open(self.gifts))
    @rule(index=item_indexes)
    def redeem_gift(self, index):
        gift = select_purchase(self.gifts, index)
        self.check_handover(self.shop.redeem_gift(gift.resource["code"]), gift, PRICE_PAISE)

    @rule(index=wallet_indexes, amount_paise=strategies.sampled_from([250_001, 99_999, 100]))
    def pay_store(self, index, amount_paise):
        wallet, store = self.wallets[index], self.shop.store
        request = payments.post_scan_payment(self.client, wallet.account, store, amount_paise)
        if receipt := self.check_request(request, wallet.predict_debit_refusal(amount_paise)):
            self.payments.append(wallet.add_purchase(receipt, amount_paise))
            self.payments[-1].earned_paise = amount_paise

    @precondition(lambda self: has_open(self.payments))
    @rule(index=item_indexes, percentage=strategies.sampled_from([100, 33, 101]))
    def refund_payment(self, index, percentage):
        payment = select_purchase(self.payments, index)
        refund_paise = payment.amount_paise * percentage // 100
        request = payments.post_refund(self.client, self.shop.staff, payment.resource, refund_paise)
        is_same_day = payment.created_at.date() == self.clock.now.date()
        if self.check_transition(request, payment.is_open and is_same_day and percentage <= 100):
            payment.close(earned_paise=payment.amount_paise - refund_paise)

    @rule(index=wallet_indexes, limit_paise=strategies.sampled_from([400_000, 200_000, None]))
    def set_spending_limit(self, index, limit_paise):
        wallet = self.wallets[index]
        wallet.set_limit(limit_paise)
        request = payments.put_spending_limit(self.client, wallet.account, limit_paise)
        assert self.check_request(request, None)["monthlyLimitPaise"] == wallet.limit_paise

    # Two exclusions would turn most of a sequence into refusals.
    @precondition(lambda self: not any(wallet.is_excluded() for wallet in self.wallets))
    @rule(index=wallet_indexes)
    def start_exclusion(self, index):
        wallet = self.wallets[index]
        self.check_request(payments.post_exclusion(self.client, wallet.account, 1), None)
        wallet.excluded_until = self.clock.now + timedelta(days=1)
        for gift in self.gifts:
            if gift.is_open and gift.recipient is wallet:
                gift.close(earned_paise=0)

    @invariant()
    def check_money_is_conserved(self):
        report = self.run_async(payments.run_reconciliation(self.resources))
        purchases = [purchase for wallet in self.wallets for purchase in wallet.purchases]
        assert report.mismatches == []
        assert report.holdings["Store earnings"] == sum(item.earned_paise for item in purchases)

    @invariant()
    def check_balances_match_the_model(self):
        rows = self.run_async(self.factory.load_rows(Wallet))
        balances = {row.user_id: row.balance_paise for row in rows}
        for wallet in self.wallets:
            assert balances[wallet.account.id] == wallet.compute_balance()

    @invariant()
    def check_closed_statements_never_change(self):
        is_closed = Statement.status != StatementStatus.OPEN
        for row in self.run_async(self.factory.load_rows(Statement, is_closed)):
            assert self.closed_totals.setdefault(row.id, row.total_paise) == row.total_paise
