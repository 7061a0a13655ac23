from contextlib import suppress
from datetime import timedelta
from unittest.mock import patch

import pytest

from keelway.core.database import db
from keelway.core.errors import NotFoundError
from keelway.core.i18n import _
from keelway.core.mail import enqueue_mail
from tests.support.application import call_service


def enqueue_greeting():
    enqueue_mail("ana@granaria.example", "en", _("Hello"), _("Hello"))


def test_rolled_back_message_is_never_delivered(clock, mailbox):
    def enqueue_and_fail():
        enqueue_greeting()
        raise NotFoundError

    with pytest.raises(NotFoundError):
        call_service(enqueue_and_fail)
    clock.advance_and_run_jobs(timedelta(hours=1))

    assert mailbox.list_messages() == []


def test_rollback_to_a_savepoint_discards_only_the_messages_after_it(mailbox):
    def enqueue_around_savepoint():
        enqueue_greeting()
        with suppress(NotFoundError), db.session.begin_nested():
            enqueue_greeting()
            raise NotFoundError

    call_service(enqueue_around_savepoint)

    assert len(mailbox.list_messages()) == 1


def test_failed_delivery_is_retried_until_it_succeeds_once(clock, mailbox):
    with patch.object(mailbox, "send_mail", side_effect=ConnectionRefusedError):
        call_service(enqueue_greeting)

    clock.advance_and_run_jobs(timedelta(minutes=1))
    clock.advance_and_run_jobs(timedelta(hours=1))

    assert len(mailbox.list_messages()) == 1
