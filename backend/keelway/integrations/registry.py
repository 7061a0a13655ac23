from dataclasses import dataclass

from flask import current_app

from keelway.integrations.clock import Clock
from keelway.integrations.file_storage import FileStorage
from keelway.integrations.mail import MailSender
from keelway.integrations.payments import PaymentGateway
from keelway.integrations.push import PushSender


@dataclass(frozen=True, kw_only=True)
class Integrations:
    """Adapters to the outside world. Only entry points choose them."""

    clock: Clock
    file_storage: FileStorage
    mail_sender: MailSender
    payment_gateway: PaymentGateway | None = None
    push_sender: PushSender | None = None


def get_integrations() -> Integrations:
    integrations: Integrations = current_app.extensions["integrations"]
    return integrations
