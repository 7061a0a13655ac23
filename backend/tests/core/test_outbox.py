from contextlib import suppress
from datetime import timedelta
from unittest.mock import Mock, patch

import pytest

from keelway.core.database import db
from keelway.core.errors import NotFoundError
from keelway.core.i18n import _
from keelway.core.mail import enqueue_mail
from keelway.core.outbox import DELIVERY_BATCH_SIZE, enqueue_message
from keelway.core.sockets import enqueue_socket_disconnect, socketio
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


def test_socket_messages_are_delivered_in_order_before_mail(mailbox, monkeypatch):
    def enqueue_mail_then_socket_messages():
        for _index in range(DELIVERY_BATCH_SIZE):
            enqueue_greeting()
        enqueue_socket_disconnect("user:1")
        enqueue_message("socket", {"rooms": ["user:1"], "event": "status", "data": {}})

    recorder = Mock()
    monkeypatch.setattr(mailbox, "send_mail", recorder.send_mail)
    monkeypatch.setattr(socketio, "close_room", recorder.close_room)
    monkeypatch.setattr(socketio, "emit", recorder.emit)

    call_service(enqueue_mail_then_socket_messages)

    call_names = [name for name, _arguments, _options in recorder.mock_calls]
    assert call_names == ["close_room", "emit", *["send_mail"] * DELIVERY_BATCH_SIZE]
