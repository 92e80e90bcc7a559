"""Six-digit codes sent by SMS, each bound to a phone number and a purpose."""

import secrets
from datetime import datetime, timedelta

from sqlalchemy import bindparam, case, update
from sqlalchemy.dialects.postgresql import insert

from pegwise.auth.errors import (
    CodeExpiredError,
    CodeLockedError,
    ResendTooSoonError,
    WrongCodeError,
)
from pegwise.auth.models import CodePurpose, OneTimeCode
from pegwise.auth.schemas import CodeDelivery
from pegwise.core.hashing import compute_keyed_hash
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.rate_limits.service import consume_rate_limit
from pegwise.sms.outbox import enqueue_sms
from pegwise.sms.templates import format_order_code_sms, format_sign_in_code_sms

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=30)
LOCK_DURATION = timedelta(minutes=10)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_FAILURE_COUNT = 3

SMS_FORMATTERS = {
    CodePurpose.SIGN_IN: format_sign_in_code_sms,
    CodePurpose.ORDER: format_order_code_sms,
}

IS_MATCH = OneTimeCode.code_hash == bindparam("entered_hash")
# Right or wrong, a guess waits for the row lock before it is compared, so parallel guesses get no
# more attempts than consecutive ones. A used or locked record has no code_hash.
GUESS_STATEMENT = (
    update(OneTimeCode)
    .where(
        OneTimeCode.phone == bindparam("owner_phone"),
        OneTimeCode.purpose == bindparam("code_purpose"),
        OneTimeCode.code_hash.is_not(None),
        OneTimeCode.expires_at > bindparam("now"),
    )
    .values(
        code_hash=case((IS_MATCH, None), else_=OneTimeCode.code_hash),
        failure_count=case((IS_MATCH, 0), else_=OneTimeCode.failure_count + 1),
    )
    .returning(OneTimeCode.failure_count)
)


def hash_code(unit: UnitOfWork, phone: str, purpose: CodePurpose, code: str) -> str:
    return compute_keyed_hash(unit.resources.settings, "one_time_code", phone, purpose, code)


def check_not_locked(record: OneTimeCode, now: datetime) -> None:
    if record.locked_until and record.locked_until > now:
        raise CodeLockedError("Try again later", retry_at=record.locked_until)


async def send_code(unit: UnitOfWork, phone: str, purpose: CodePurpose) -> CodeDelivery:
    """Replace the current code of `phone` and `purpose`; the failure count carries over."""
    await unit.session.execute(
        insert(OneTimeCode)
        .values(phone=phone, purpose=purpose, expires_at=unit.now, resend_at=unit.now)
        .on_conflict_do_nothing()
    )
    record = await unit.session.get_one(OneTimeCode, (phone, purpose), with_for_update=True)
    check_not_locked(record, unit.now)
    if record.code_hash and record.resend_at > unit.now:
        raise ResendTooSoonError("A code was sent less than 30 s ago.", retry_at=record.resend_at)

    settings = unit.resources.settings
    await consume_rate_limit(
        unit,
        f"code:{purpose}:{phone}",
        settings.code_requests_per_phone_per_hour,
        RATE_LIMIT_WINDOW,
    )
    code = f"{secrets.randbelow(1_000_000):06d}"
    record.code_hash = hash_code(unit, phone, purpose, code)
    record.expires_at = unit.now + CODE_LIFETIME
    record.resend_at = unit.now + RESEND_DELAY
    text = SMS_FORMATTERS[purpose](code, settings.android_app_hash)
    enqueue_sms(unit, phone, text, expires_at=record.expires_at)
    return CodeDelivery.model_validate(record)


async def consume_code(unit: UnitOfWork, phone: str, purpose: CodePurpose, code: str) -> None:
    """Use up `code`. A later refusal rolls that back, so the code stays valid.

    A wrong code commits the transaction to keep the failure count: call this before any write.
    """
    parameters = {
        "owner_phone": phone,
        "code_purpose": purpose,
        "entered_hash": hash_code(unit, phone, purpose, code),
        "now": unit.now,
    }
    rows = await unit.fetch_rows(GUESS_STATEMENT, parameters)
    if rows and rows[0].failure_count == 0:
        return

    record = await unit.session.get(OneTimeCode, (phone, purpose))
    if record:
        check_not_locked(record, unit.now)
    if record is None or not rows:
        raise CodeExpiredError("No valid code exists for this phone; request a new one.")
    if record.failure_count >= MAX_FAILURE_COUNT:
        record.code_hash = None
        record.failure_count = 0
        record.locked_until = unit.now + LOCK_DURATION
        check_not_locked(record, unit.now)
    raise WrongCodeError(
        "code does not match.", remaining_attempts=MAX_FAILURE_COUNT - record.failure_count
    )
