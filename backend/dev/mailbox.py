from collections import deque
from dataclasses import dataclass


@dataclass(frozen=True)
class ReceivedMail:
    recipient: str
    subject: str
    text: str
    html: str


class Mailbox:
    """A MailSender that keeps the newest messages in memory."""

    def __init__(self) -> None:
        self.messages: deque[ReceivedMail] = deque(maxlen=1000)

    def send_mail(self, recipient: str, subject: str, text: str, html: str) -> None:
        self.messages.appendleft(ReceivedMail(recipient, subject, text, html))

    def list_messages(self, recipient: str | None = None) -> list[ReceivedMail]:
        """Return the messages to `recipient`, or all of them, newest first."""
        return [mail for mail in list(self.messages) if recipient in (None, mail.recipient)]


mailbox = Mailbox()
