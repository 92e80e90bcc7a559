import pytest

from pegwise.adapters.sms_sender import SmsDeliveryError, SmtpSmsSender
from tests.support.database import get_database_url
from tests.support.servers import find_free_port, run_smtp_gateway
from tests.support.settings import create_test_settings

PHONE = "+919876543210"


@pytest.fixture
async def gateway():
    async with run_smtp_gateway() as gateway:
        yield gateway


@pytest.fixture
def create_sender(gateway, tmp_path):
    def create_sender(**overrides):
        overrides = {"smtp_port": gateway.port} | overrides
        return SmtpSmsSender(
            create_test_settings(get_database_url("unused"), tmp_path, **overrides)
        )

    return create_sender


async def test_recipient_follows_the_address_pattern(gateway, create_sender):
    await create_sender(sms_address_pattern="sms-{number}@gateway.test").send(PHONE, "Hello")

    assert gateway.envelopes[0].rcpt_tos == ["sms-919876543210@gateway.test"]


async def test_long_text_is_one_unencoded_line(gateway, create_sender):
    text = "Open https://pegwise.test/g?x=1 " * 9 + "FA+9qCX9VSu"

    await create_sender().send(PHONE, text)

    headers, body = gateway.envelopes[0].content.decode("ascii").split("\r\n\r\n")
    assert body == f"{text}\r\n"
    assert "Content-Transfer-Encoding: 7bit" in headers


async def test_refusal_raises_without_the_gateway_reply(gateway, create_sender):
    gateway.reply = f"550 {PHONE} is barred"

    with pytest.raises(SmsDeliveryError, match=r"^SMTPDataError$"):
        await create_sender().send(PHONE, "Hello")


async def test_unreachable_gateway_raises(create_sender):
    with pytest.raises(SmsDeliveryError):
        await create_sender(smtp_port=find_free_port()).send(PHONE, "Hello")


async def test_nothing_is_sent_if_required_tls_is_unavailable(gateway, create_sender):
    with pytest.raises(SmsDeliveryError):
        await create_sender(smtp_start_tls=True).send(PHONE, "Hello")

    assert gateway.envelopes == []
