import smtplib
import ssl
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Mail, Message

SMTP_TIMEOUT_SECONDS = 20

mail = Mail()


class MailSender(Protocol):
    def send_mail(self, recipient: str, subject: str, text: str, html: str) -> None:
        """Send `text` and `html` as alternative parts, or raise so that the outbox retries it."""


class SmtpMailSender:
    def send_mail(self, recipient: str, subject: str, text: str, html: str) -> None:
        with _VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject=subject, recipients=[recipient], body=text, html=html))


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        host = smtplib.SMTP(
            config["MAIL_SERVER"], config["MAIL_PORT"], timeout=SMTP_TIMEOUT_SECONDS
        )
        if config["MAIL_USE_TLS"]:
            host.starttls(context=ssl.create_default_context())
        if config["MAIL_USERNAME"]:
            host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
        return host
