"""Sends Flask-Mail messages. Its own connection has no timeout and verifies no certificate."""

import smtplib
import ssl

from flask_mail import Connection, Message

from leadlight.config import get_settings
from leadlight.extensions import mail

TIMEOUT_SECONDS = 15
IMPLICIT_TLS_PORT = 465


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
        with _VerifiedConnection(mail) as connection:
            connection.send(message)
