import pytest

from pegwise.adapters.top_up_provider import PaymentStatus
from pegwise.topups.tasks import poll_failed_top_ups, poll_pending_top_ups
from tests.support.assertions import get_refusal
from tests.support.payments import get_json, post_top_up


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()


@pytest.fixture
async def failed_id(client, resources, clock, provider, customer):
    top_up = (await post_top_up(client, customer, 50_000)).json()
    clock.advance(minutes=10)
    await poll_pending_top_ups(resources)
    return top_up["id"]


@pytest.fixture
def report_success(resources, clock, provider, failed_id):
    async def report_success():
        provider.set_status(failed_id, PaymentStatus.SUCCEEDED)
        clock.advance(hours=1)
        await poll_failed_top_ups(resources)

    return report_success


async def list_late(client, admin, **filters):
    return (await get_json(client, admin, "/admin/late-topups", **filters))["items"]


async def post_late_refund(client, admin, top_up_id):
    path = f"/admin/late-topups/{top_up_id}/refund"
    return await client.post(path, json={"bankReference": "UTR1"}, headers=admin.headers)


async def test_late_success_is_listed_and_not_credited(
    client, factory, admin, customer, failed_id, report_success
):
    await report_success()

    [late] = await list_late(client, admin, refunded=False)
    assert (late["id"], late["phone"], late["amountPaise"]) == (failed_id, customer.phone, 50_000)
    assert await factory.get_balance(customer) == 0


@pytest.mark.parametrize(("hours", "expected_count"), [(71, 1), (72, 0)])
async def test_checks_end_after_three_days(
    client, resources, clock, admin, report_success, hours, expected_count
):
    clock.advance(hours=hours)
    await poll_failed_top_ups(resources)

    await report_success()

    assert len(await list_late(client, admin)) == expected_count


async def test_outage_does_not_end_the_checks(
    client, resources, clock, provider, admin, report_success
):
    provider.set_reachable(False)
    clock.advance(days=3)
    await poll_failed_top_ups(resources)
    provider.set_reachable(True)

    await report_success()

    assert len(await list_late(client, admin)) == 1


async def test_recorded_refund_leaves_the_open_list(client, admin, failed_id, report_success):
    await report_success()

    await post_late_refund(client, admin, failed_id)

    [refunded] = await list_late(client, admin, refunded=True)
    assert refunded["refundReference"] == "UTR1"
    assert await list_late(client, admin, refunded=False) == []


async def test_refund_is_recorded_once(client, admin, failed_id, report_success):
    await report_success()
    await post_late_refund(client, admin, failed_id)

    response = await post_late_refund(client, admin, failed_id)

    assert get_refusal(response) == (409, "top_up_already_refunded")


async def test_top_up_that_was_never_paid_has_no_refund(client, admin, failed_id):
    assert get_refusal(await post_late_refund(client, admin, failed_id)) == (404, "not_found")
