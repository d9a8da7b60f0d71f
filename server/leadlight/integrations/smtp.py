"""Sends Flask-Mail messages. Its own connection has no timeout and verifies no certificate."""

import smtplib
import ssl
from email import message_from_bytes, policy
from email.utils import formataddr, parseaddr
from typing import Any

from flask_mail import Connection, Message

from leadlight.config import get_settings
from leadlight.extensions import mail

TIMEOUT_SECONDS = 15
IMPLICIT_TLS_PORT = 465


class NamedSenderMessage(Message):
    """A message from MAIL_SENDER's address under another name.

    Flask-Mail garbles a `sender` name that is long or not ASCII, so this sets the header itself.
    """

    def __init__(self, sender_name: str, **fields: Any) -> None:
        _, sender_address = parseaddr(get_settings().mail_sender)
        super().__init__(sender=sender_address, **fields)
        self.from_header = formataddr((sender_name, sender_address))

    def as_bytes(self) -> bytes:
        message = message_from_bytes(super().as_bytes())
        message.replace_header("From", self.from_header)
        return message.as_bytes(policy=policy.compat32.clone(linesep="\r\n", max_line_length=None))


class _VerifiedConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.mail_port == IMPLICIT_TLS_PORT:
            host = smtplib.SMTP_SSL(*address, timeout=TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=TIMEOUT_SECONDS)
            if settings.mail_use_tls:
                host.starttls(context=context)
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password)
        return host


class SmtpMailer:
    def send(self, message: Message) -> None:
        for recipient in map(str, message.recipients):
            # Flask-Mail encodes an international domain, but raises UnicodeEncodeError for this.
            if not recipient.rpartition("@")[0].isascii():
                raise smtplib.SMTPRecipientsRefused({recipient: (553, b"Local part is not ASCII")})
        with _VerifiedConnection(mail) as connection:
            connection.send(message)
