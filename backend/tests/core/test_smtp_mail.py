import smtplib
from unittest.mock import Mock

import pytest

from keelway.integrations.mail import SmtpMailSender
from tests.support.application import get_app

RECIPIENT = "nobody@heron.example"


@pytest.fixture
def send_refused_mail(monkeypatch):
    def send(status, reply):
        host = Mock()
        host.sendmail.side_effect = smtplib.SMTPRecipientsRefused({RECIPIENT: (status, reply)})
        monkeypatch.setattr(smtplib, "SMTP", Mock(return_value=host))
        state = get_app().extensions["mail"]
        monkeypatch.setattr(state, "suppress", False)
        monkeypatch.setattr(state, "default_sender", "keelway@keelway.example")
        with get_app().app_context():
            SmtpMailSender().send_mail(RECIPIENT, "Subject", "Text", "<p>Text</p>")

    return send


def test_mail_to_an_unknown_mailbox_is_discarded(send_refused_mail):
    send_refused_mail(550, b"5.1.1 User unknown")


@pytest.mark.parametrize(
    ("status", "reply"), [(450, b"4.2.0 Greylisted"), (554, b"5.7.1 Relay access denied")]
)
def test_other_refusal_raises_so_that_the_outbox_retries(send_refused_mail, status, reply):
    with pytest.raises(smtplib.SMTPRecipientsRefused):
        send_refused_mail(status, reply)
