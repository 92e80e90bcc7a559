import pytest

from pegwise.sms.models import SmsMessage, SmsStatus
from pegwise.sms.tasks import retry_pending_sms

PHONE = "+919876543210"


@pytest.fixture
async def undelivered_sms(client, sms):
    sms.is_available = False
    await client.post("/auth/request-code", json={"phone": PHONE})
    sms.is_available = True


async def test_sent_message_is_erased(client, factory):
    await client.post("/auth/request-code", json={"phone": PHONE})

    [message] = await factory.load_rows(SmsMessage)
    assert (message.status, message.phone, message.body) == (SmsStatus.SENT, None, None)


@pytest.mark.usefixtures("undelivered_sms")
async def test_sweep_sends_an_undelivered_message_once(resources, sms, clock):
    for _ in range(2):
        clock.advance(seconds=30)
        await retry_pending_sms(resources)

    assert len(sms.get_texts(PHONE)) == 1


@pytest.mark.usefixtures("undelivered_sms")
async def test_expired_message_is_erased_without_sending(resources, factory, sms, clock):
    clock.advance(minutes=10)

    await retry_pending_sms(resources)

    [message] = await factory.load_rows(SmsMessage)
    assert (message.status, message.body, sms.messages) == (SmsStatus.FAILED, None, [])
