from datetime import date, timedelta

from pegwise.areas.age import is_of_age
from pegwise.areas.models import Area
from pegwise.areas.service import load_area
from pegwise.auth.errors import AgeBlockedError
from pegwise.auth.models import AgeBlock, CodePurpose
from pegwise.auth.one_time_codes import consume_code
from pegwise.auth.schemas import SignInResult, UserView, VerifyRequest
from pegwise.auth.sessions import create_session_token
from pegwise.auth.users import find_or_create_user, find_user_by_phone
from pegwise.core.hashing import compute_keyed_hash
from pegwise.core.phone import normalize_phone
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.wallet.closing import inherit_wallet_limits

AGE_BLOCK_DURATION = timedelta(hours=24)


async def check_sign_up_age(unit: UnitOfWork, phone: str, dob: date, area: Area) -> None:
    """Refuse an under-age sign-up, and any retry from that number for 24 hours."""
    phone_hash = compute_keyed_hash(unit.resources.settings, "age_block", phone)
    block = await unit.session.get(AgeBlock, phone_hash)
    if block is None or block.expires_at <= unit.now:
        if is_of_age(dob, area.min_age, unit.now):
            return
        expires_at = unit.now + AGE_BLOCK_DURATION
        block = await unit.session.merge(
            AgeBlock(phone_hash=phone_hash, min_age=area.min_age, expires_at=expires_at)
        )
    raise AgeBlockedError(
        f"Sign-up was refused because dob is below the minAge of {block.min_age}.",
        retry_at=block.expires_at,
        min_age=block.min_age,
    )


async def sign_in_user(unit: UnitOfWork, request: VerifyRequest) -> SignInResult:
    phone = normalize_phone(request.phone)
    area = await load_area(unit.session, request.area_id)
    # The code comes first, so that nobody can place an age block on another person's number.
    await consume_code(unit, phone, CodePurpose.SIGN_IN, request.code)

    user = await find_user_by_phone(unit.session, phone)
    if user is None or user.dob is None:
        await check_sign_up_age(unit, phone, request.dob, area)
        user = await find_or_create_user(unit.session, phone, unit.now)
        user.dob = request.dob
    # Not only at sign-up, because an admin can create the account and set its dob.
    await inherit_wallet_limits(unit, user.id, phone)
    token = create_session_token(unit, user.id)
    return SignInResult(token=token, user=UserView.model_validate(user))
