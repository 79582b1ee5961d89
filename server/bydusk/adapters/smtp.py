from email.message import EmailMessage
from urllib.parse import urlsplit

import aiosmtplib

from bydusk.adapters.email import EmailContent
from bydusk.settings import Settings


class SmtpEmailSender:
    def __init__(self, settings: Settings) -> None:
        self._url = urlsplit(settings.smtp_url.get_secret_value())
        self._mail_from = settings.mail_from

    async def send(self, recipient: str, content: EmailContent, message_id: str) -> None:
        message = EmailMessage()
        message["From"] = self._mail_from
        message["To"] = recipient
        message["Subject"] = content.subject
        message["Message-ID"] = message_id
        message.set_content(content.text)
        message.add_alternative(content.html, subtype="html")
        await aiosmtplib.send(message, hostname=self._url.hostname, port=self._url.port)
