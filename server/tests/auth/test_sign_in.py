import asyncio

import pytest
from sqlalchemy import update

from pegwise.auth.models import CodePurpose, OneTimeCode
from pegwise.auth.one_time_codes import hash_code
from pegwise.auth.tasks import delete_expired_credentials
from pegwise.core.unit_of_work import open_unit_of_work
from tests.support.assertions import get_refusal
from tests.support.locks import start_blocked_request

PHONE = "+919876543210"


@pytest.fixture
def request_code(client, sms):
    async def request_code():
        response = await client.post("/auth/request-code", json={"phone": PHONE})
        assert response.status_code == 200
        return sms.get_last_code(PHONE)

    return request_code


@pytest.fixture
def verify_code(client):
    async def verify_code(code, dob="1990-08-14", area_id="chennai"):
        body = {"phone": PHONE, "code": code, "dob": dob, "areaId": area_id}
        return await client.post("/auth/verify", json=body)

    return verify_code


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_correct_code_returns_a_working_token(client, request_code, verify_code):
    token = (await verify_code(await request_code())).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["phone"] == PHONE


async def test_code_works_once(request_code, verify_code):
    code = await request_code()
    await verify_code(code)

    assert get_refusal(await verify_code(code)) == (400, "code_expired")


async def test_code_expires_after_ten_minutes(request_code, verify_code, clock):
    code = await request_code()
    clock.advance(minutes=10)

    assert get_refusal(await verify_code(code)) == (400, "code_expired")


async def test_third_wrong_code_says_try_again_later(request_code, verify_code):
    wrong_code = create_wrong_code(await request_code())

    responses = [await verify_code(wrong_code) for _ in range(3)]

    assert [response.status_code for response in responses] == [400, 400, 429]
    assert responses[-1].json()["detail"] == "Try again later"


async def test_parallel_guesses_get_three_attempts(request_code, verify_code):
    wrong_code = create_wrong_code(await request_code())

    responses = await asyncio.gather(*(verify_code(wrong_code) for _ in range(20)))

    assert [response.status_code for response in responses].count(400) == 2


async def test_guess_is_compared_under_the_row_lock(resources, request_code, verify_code):
    """Otherwise parallel guesses are all compared before the third failure is counted."""
    next_code = create_wrong_code(await request_code())

    async with open_unit_of_work(resources) as unit:
        code_hash = hash_code(unit, PHONE, CodePurpose.SIGN_IN, next_code)
        await unit.session.execute(update(OneTimeCode).values(code_hash=code_hash))
        task = await start_blocked_request(unit, verify_code(next_code))

    assert (await task).status_code == 200


async def test_resend_keeps_the_failure_count(request_code, verify_code, clock):
    wrong_code = create_wrong_code(await request_code())
    await verify_code(wrong_code)
    await verify_code(wrong_code)
    clock.advance(seconds=30)

    response = await verify_code(create_wrong_code(await request_code()))

    assert get_refusal(response) == (429, "code_locked")


async def test_lock_ends_after_ten_minutes(request_code, verify_code, clock):
    wrong_code = create_wrong_code(await request_code())
    for _ in range(3):
        await verify_code(wrong_code)
    clock.advance(minutes=10)

    assert (await verify_code(await request_code())).status_code == 200


async def test_cleanup_keeps_a_running_lock(request_code, verify_code, clock, resources):
    code = await request_code()
    clock.advance(minutes=9)
    for _ in range(3):
        await verify_code(create_wrong_code(code))
    clock.advance(minutes=9)

    await delete_expired_credentials(resources)

    assert get_refusal(await verify_code(code)) == (429, "code_locked")


async def test_resend_within_thirty_seconds_is_refused(client, request_code):
    await request_code()

    response = await client.post("/auth/request-code", json={"phone": PHONE})

    assert get_refusal(response) == (429, "resend_too_soon")


async def test_code_requests_are_limited_per_number(client, request_code, clock):
    for _ in range(10):
        await request_code()
        clock.advance(seconds=30)

    response = await client.post("/auth/request-code", json={"phone": PHONE})

    assert get_refusal(response) == (429, "rate_limited")


async def test_code_requests_are_limited_per_client_address(client, request_code, resources):
    resources.settings.code_requests_per_address_per_hour = 1
    await request_code()

    response = await client.post("/auth/request-code", json={"phone": "9876500000"})

    assert get_refusal(response) == (429, "rate_limited")


async def test_under_age_sign_up_blocks_a_retry_with_another_date(request_code, verify_code):
    await verify_code(await request_code(), dob="2008-01-01")

    assert get_refusal(await verify_code(await request_code())) == (403, "age_blocked")


async def test_age_block_ends_after_a_day(request_code, verify_code, clock):
    await verify_code(await request_code(), dob="2008-01-01")
    clock.advance(hours=24)

    assert (await verify_code(await request_code())).status_code == 200


async def test_wrong_code_cannot_place_an_age_block(request_code, verify_code):
    code = await request_code()
    await verify_code(create_wrong_code(code), dob="2008-01-01")

    assert (await verify_code(code)).status_code == 200


async def test_sign_up_age_depends_on_the_area(request_code, verify_code):
    response = await verify_code(await request_code(), dob="2004-01-01", area_id="chandigarh")

    assert response.json()["minAge"] == 25


async def test_stored_date_of_birth_wins(factory, request_code, verify_code):
    await factory.create_customer(phone=PHONE)

    response = await verify_code(await request_code(), dob="1970-01-01")

    assert response.json()["user"]["dob"] == "1990-08-14"


async def test_sign_out_revokes_the_token(client, factory):
    customer = await factory.create_customer()

    await client.post("/auth/sign-out", headers=customer.headers)

    assert (await client.get("/me", headers=customer.headers)).status_code == 401
