"""A local SMTP server that stands in for the email-to-SMS gateway."""

import asyncio
import socket
from collections import deque
from datetime import datetime
from email.message import Message as EmailMessage

from aiosmtpd.handlers import Message
from aiosmtpd.smtp import SMTP

from pegwise.core.clock import get_system_time
from pegwise.core.schemas import ApiModel

MAX_MESSAGE_COUNT = 1000


class ReceivedSms(ApiModel):
    phone: str
    text: str
    received_at: datetime


class SmsInbox(Message):
    def __init__(self) -> None:
        super().__init__()
        # Newest first.
        self.messages: deque[ReceivedSms] = deque(maxlen=MAX_MESSAGE_COUNT)

    def handle_message(self, message: EmailMessage) -> None:
        number = message["To"].partition("@")[0]
        text = str(message.get_payload()).strip()
        self.messages.appendleft(
            ReceivedSms(phone=f"+{number}", text=text, received_at=get_system_time())
        )

    async def start_server(self, smtp_socket: socket.socket) -> asyncio.Server:
        loop = asyncio.get_running_loop()
        return await loop.create_server(lambda: SMTP(self, hostname="localhost"), sock=smtp_socket)
