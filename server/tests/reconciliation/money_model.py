"""What each wallet and the store should hold, computed without the server's rules."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta

from tests.support.factory import Account
from tests.support.fakes import FakeClock

CAP_PAISE = 1_000_000


@dataclass
class Purchase:
    """An order, gift or payment. `resource` is the API's view of it, with its code."""

    buyer: "WalletModel"
    resource: dict
    amount_paise: int
    created_at: datetime
    expires_at: datetime | None = None
    recipient: "WalletModel | None" = None
    is_open: bool = True
    is_ready: bool = False
    refunded_paise: int = 0
    earned_paise: int = 0

    def close(self, earned_paise):
        """The store earns `earned_paise` and the rest returns to the buyer."""
        self.is_open = False
        self.earned_paise = earned_paise
        self.refunded_paise = self.amount_paise - earned_paise


@dataclass
class TopUpModel:
    id: str | None
    amount_paise: int
    created_at: datetime
    status: str = "pending"


@dataclass
class WalletModel:
    account: Account
    clock: FakeClock
    top_ups: list[TopUpModel]
    purchases: list[Purchase] = field(default_factory=list)
    limit_paise: int | None = None
    # The raised limit and the time at which it applies.
    pending_raise: tuple[int | None, datetime] | None = None
    excluded_until: datetime | None = None

    def is_this_month(self, instant):
        return (instant.year, instant.month) == (self.clock.now.year, self.clock.now.month)

    def is_excluded(self):
        return self.excluded_until is not None and self.clock.now < self.excluded_until

    def sum_top_ups(self, status):
        return sum(top_up.amount_paise for top_up in self.top_ups if top_up.status == status)

    def compute_balance(self):
        spent_paise = sum(item.amount_paise - item.refunded_paise for item in self.purchases)
        return self.sum_top_ups("done") - spent_paise

    def predict_top_up_refusal(self, amount_paise):
        if self.is_excluded():
            return "self_excluded"
        held_paise = self.compute_balance() + self.sum_top_ups("pending")
        load_paise = sum(
            top_up.amount_paise
            for top_up in self.top_ups
            if top_up.status != "failed" and self.is_this_month(top_up.created_at)
        )
        if max(held_paise, load_paise) + amount_paise <= CAP_PAISE:
            return None
        return "balance_cap_exceeded" if held_paise >= load_paise else "monthly_load_cap_exceeded"

    def predict_debit_refusal(self, amount_paise):
        if self.is_excluded():
            return "self_excluded"
        spent_paise = sum(
            item.amount_paise - item.refunded_paise
            for item in self.purchases
            if self.is_this_month(item.created_at)
        )
        if self.limit_paise is not None and spent_paise + amount_paise > self.limit_paise:
            return "spending_limit_exceeded"
        return "insufficient_balance" if amount_paise > self.compute_balance() else None

    def add_purchase(self, resource, amount_paise, **values):
        self.purchases.append(Purchase(self, resource, amount_paise, self.clock.now, **values))
        return self.purchases[-1]

    def set_limit(self, limit_paise):
        if self.limit_paise is None or (limit_paise and limit_paise <= self.limit_paise):
            self.limit_paise, self.pending_raise = limit_paise, None
        elif not self.pending_raise or self.pending_raise[0] != limit_paise:
            self.pending_raise = (limit_paise, self.clock.now + timedelta(hours=24))

    def apply_deadlines(self):
        now = self.clock.now
        if self.pending_raise and self.pending_raise[1] <= now:
            self.limit_paise, self.pending_raise = self.pending_raise[0], None
        for top_up in self.top_ups:
            if top_up.status == "pending" and top_up.created_at + timedelta(minutes=10) <= now:
                top_up.status = "failed"
        for purchase in self.purchases:
            if purchase.is_open and purchase.expires_at and purchase.expires_at <= now:
                purchase.close(earned_paise=0)
