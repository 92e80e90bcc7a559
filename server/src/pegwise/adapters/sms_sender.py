"""SMS delivery through an email-to-SMS gateway."""

from email.message import EmailMessage
from email.policy import SMTP
from typing import Protocol

import aiosmtplib

from pegwise.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 10
# The longest line that SMTP allows. A folded line would no longer match its DLT template.
UNFOLDED_POLICY = SMTP.clone(max_line_length=998)


class SmsDeliveryError(Exception):
    """The gateway did not accept the message."""


class SmsSender(Protocol):
    async def send(self, phone: str, text: str) -> None:
        """Deliver `text` to the E.164 number `phone`, or raise SmsDeliveryError."""


class SmtpSmsSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, phone: str, text: str) -> None:
        settings = self._settings
        message = EmailMessage(UNFOLDED_POLICY)
        message["From"] = settings.sms_from_address
        message["To"] = settings.sms_address_pattern.format(number=phone.removeprefix("+"))
        message.set_content(text, charset="us-ascii", cte="7bit")
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                start_tls=settings.smtp_start_tls,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The gateway's own message can quote the recipient's number.
            raise SmsDeliveryError(type(error).__name__) from None
