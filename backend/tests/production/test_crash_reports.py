import json

import pytest
import sentry_sdk
from flask import g
from sentry_sdk.transport import Transport

from keelway.production.crash_reports import remove_personal_data
from tests.support.application import get_app

PERSONAL_VALUES = ["ana@granaria.example", "bearer-token", "share-token", "-23.96"]


class RecordingTransport(Transport):
    def __init__(self):
        super().__init__()
        self.events = []

    def capture_envelope(self, envelope):
        self.events.append(envelope.get_event())


@pytest.fixture
def event():
    """The event that Sentry would send for a crash in a request full of personal data."""
    email, token, share_token, latitude = PERSONAL_VALUES
    transport = RecordingTransport()
    client = sentry_sdk.Client(
        dsn="http://key@127.0.0.1/1",
        transport=transport,
        before_send=remove_personal_data,
        default_integrations=False,
    )
    request_context = get_app().test_request_context(
        f"/shared/{share_token}", json={"lat": latitude}, headers={"Authorization": token}
    )
    with request_context, sentry_sdk.new_scope() as scope:
        g.user_id = "user-1"
        scope.set_client(client)
        scope.set_extra("values", PERSONAL_VALUES)
        try:
            raise ValueError(email)
        except ValueError:
            scope.capture_exception()
    return transport.events[0]


def test_event_names_the_user_and_the_exception(event):
    assert (event["user"], event["exception"]["values"][0]["type"]) == (
        {"id": "user-1"},
        "ValueError",
    )


def test_event_holds_no_personal_data(event):
    assert [value for value in PERSONAL_VALUES if value in json.dumps(event)] == []
