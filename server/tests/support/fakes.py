import re
from datetime import datetime, timedelta

from pegwise.adapters.sms_sender import SmsDeliveryError
from pegwise.core.clock import INDIA_TIME_ZONE


class FakeClock:
    """Starts on Monday 11 January 2027 at 15:00 in India and moves only when told to."""

    def __init__(self):
        self.now = datetime(2027, 1, 11, 15, 0, tzinfo=INDIA_TIME_ZONE)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeSmsSender:
    def __init__(self):
        self.messages = []
        self.is_available = True

    async def send(self, phone, text):
        if not self.is_available:
            raise SmsDeliveryError("SMTPConnectError")
        self.messages.append((phone, text))

    def get_texts(self, phone):
        return [text for recipient, text in self.messages if recipient == phone]

    def get_last_code(self, phone):
        return re.match(r"\d{6}", self.get_texts(phone)[-1]).group()
