from typing import Protocol

from flask_mail import Mail, Message

mail = Mail()


class MailSender(Protocol):
    def send_mail(self, recipient: str, subject: str, text: str) -> None:
        """Send a plain-text message, or raise so that the outbox retries it."""


class SmtpMailSender:
    def send_mail(self, recipient: str, subject: str, text: str) -> None:
        mail.send(Message(subject=subject, recipients=[recipient], body=text))
