from fastapi import APIRouter

from pegwise.auth.dependencies import CurrentUser
from pegwise.auth.models import CodePurpose
from pegwise.auth.one_time_codes import RATE_LIMIT_WINDOW, send_code
from pegwise.auth.schemas import CodeDelivery, CodeRequest, SignInResult, UserView, VerifyRequest
from pegwise.auth.sessions import revoke_session
from pegwise.auth.sign_in import sign_in_user
from pegwise.core.client_address import ClientAddress
from pegwise.core.phone import normalize_phone
from pegwise.core.unit_of_work import Unit
from pegwise.rate_limits.service import consume_rate_limit

router = APIRouter(tags=["auth"])


@router.post("/auth/request-code")
async def request_sign_in_code(
    unit: Unit, request: CodeRequest, address: ClientAddress
) -> CodeDelivery:
    """Send a sign-in code. The reply is the same whether or not an account exists."""
    phone = normalize_phone(request.phone)
    limit = unit.resources.settings.code_requests_per_address_per_hour
    await consume_rate_limit(unit, f"code:{address}", limit, RATE_LIMIT_WINDOW)
    return await send_code(unit, phone, CodePurpose.SIGN_IN)


@router.post("/auth/verify")
async def verify_sign_in_code(unit: Unit, request: VerifyRequest) -> SignInResult:
    """Sign in, creating the account if needed. A stored date of birth wins over `dob`."""
    return await sign_in_user(unit, request)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(unit: Unit, user: CurrentUser) -> None:
    """Revoke the session that the bearer token names."""
    await revoke_session(unit, user)


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserView:
    """Give the signed-in user with their current role and store."""
    return UserView.model_validate(user)
