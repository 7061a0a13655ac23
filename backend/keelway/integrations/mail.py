import logging
import smtplib
import ssl
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Mail, Message

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 20
# RFC 3463: no such mailbox, no such domain, and a malformed address.
BAD_ADDRESS_CODES = (b"5.1.1 ", b"5.1.2 ", b"5.1.3 ")

mail = Mail()


class MailSender(Protocol):
    def send_mail(self, recipient: str, subject: str, text: str, html: str) -> None:
        """Send `text` and `html` as alternative parts, or raise so that the outbox retries it."""


class SmtpMailSender:
    def send_mail(self, recipient: str, subject: str, text: str, html: str) -> None:
        message = Message(subject=subject, recipients=[recipient], body=text, html=html)
        with _VerifiedConnection(current_app.extensions["mail"]) as connection:
            try:
                connection.send(message)
            except smtplib.SMTPRecipientsRefused as error:
                if not _is_unknown_recipient(error):
                    raise
                logger.warning("Mail discarded: the SMTP server knows no such recipient")


def _is_unknown_recipient(error: smtplib.SMTPRecipientsRefused) -> bool:
    """Other refusals, such as a denied relay, can end when the mail server is reconfigured."""
    return all(reply.startswith(BAD_ADDRESS_CODES) for _status, reply in error.recipients.values())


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
