"""What must hold after the run."""

import subprocess

from sqlalchemy import update

from fault_run.clients import Record
from fault_run.services import SmsGateway, get_program_path
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.sms.models import SmsMessage, SmsStatus
from pegwise.wallet.models import TransactionStatus, TransactionType, Wallet, WalletTransaction
from tests.support.factory import Account, Factory


async def has_no_pending_work(factory: Factory) -> bool:
    pending_top_up = WalletTransaction.status == TransactionStatus.PENDING
    return not (
        await factory.load_rows(WalletTransaction, pending_top_up)
        or await factory.load_rows(SmsMessage, SmsMessage.status == SmsStatus.PENDING)
    )


async def matches_acknowledged_payments(factory: Factory, record: Record) -> bool:
    """The ledger holds each acknowledged payment once, completed, and no other payment."""
    rows = await factory.load_rows(
        WalletTransaction, WalletTransaction.type != TransactionType.REFUND
    )
    stored_payments = sorted((str(row.ref), row.amount_paise, row.status) for row in rows)
    return stored_payments == sorted(
        (payment_id, amount_paise, TransactionStatus.DONE)
        for payment_id, amount_paise in record.payments.items()
    )


def has_sent_every_gift_sms(gateway: SmsGateway, record: Record) -> bool:
    return all(
        any(gift_id in text for text in gateway.texts[phone])
        for gift_id, phone in record.gift_phones.items()
    )


def passes_reconciliation(environment: dict[str, str]) -> bool:
    return subprocess.call([get_program_path("pegwise"), "reconcile"], env=environment) == 0


async def add_one_paisa(factory: Factory, account: Account) -> None:
    async with open_unit_of_work(factory.resources) as unit:
        await unit.session.execute(
            update(Wallet)
            .where(Wallet.user_id == account.id)
            .values(balance_paise=Wallet.balance_paise + 1)
        )
