import pytest

from tests.enquiries.factories import create_enquiry
from tests.organizations.factories import create_admin, create_member
from tests.realtime.factories import connect_socket, read_events
from tests.support.application import record_statements
from tests.support.client import get_error, get_json


def get_unread_counts(client):
    return get_json(client.get("/enquiries/unread-counts"))


def test_messages_are_paged_newest_first():
    enquiry = create_enquiry()
    for text in ("second", "third"):
        enquiry.post_message(enquiry.carrier, text)
    path = f"{enquiry.path}/messages"
    first_page = get_json(enquiry.shipper.get(path, limit=2))
    second_page = get_json(enquiry.shipper.get(path, cursor=first_page["nextCursor"]))
    texts = [item["text"] for item in first_page["items"] + second_page["items"]]
    assert texts == ["third", "second", "Can you take this cargo?"]


def test_unread_counts_are_per_user():
    enquiry = create_enquiry()
    colleague = create_member(enquiry.shipper, "viewer")
    enquiry.post_message(enquiry.carrier)
    enquiry.post_message(enquiry.carrier)
    get_json(enquiry.shipper.post(f"{enquiry.path}/read"))
    assert get_unread_counts(enquiry.shipper) == {"inbox": 0, "sent": 0}
    assert get_unread_counts(colleague) == {"inbox": 0, "sent": 2}
    assert get_json(colleague.get("/enquiries", box="sent"))["items"][0]["unreadCount"] == 2


def test_reply_clears_the_unread_count_of_its_author():
    enquiry = create_enquiry()
    enquiry.post_message(enquiry.carrier)
    assert get_unread_counts(enquiry.carrier) == {"inbox": 0, "sent": 0}


def test_message_event_reaches_the_parties_only():
    enquiry = create_enquiry()
    party, outsider = connect_socket(enquiry.shipper), connect_socket(create_admin("Meridian"))
    message = get_json(enquiry.post_message(enquiry.carrier))
    assert read_events(party, "enquiry:message") == [message]
    assert read_events(outsider, "enquiry:message") == []


def test_quote_notifies_the_counterparty():
    enquiry = create_enquiry()
    enquiry.create_quote(enquiry.carrier)
    notification = get_json(enquiry.shipper.get("/notifications"))["items"][0]
    assert notification["entityId"] == enquiry.body["id"]
    assert notification["body"] == (
        "Heron Bulk Lines quotes $18.50 per tonne for 800 t on Baltic Heron."
    )


@pytest.mark.parametrize(("action", "status"), [("decline", "declined"), ("close", "closed")])
def test_ended_enquiry_takes_no_messages(action, status):
    enquiry = create_enquiry()
    assert get_json(enquiry.carrier.post(f"{enquiry.path}/{action}"))["status"] == status
    assert get_error(enquiry.post_message(enquiry.shipper)) == (409, "status_changed")


def test_blank_message_is_refused():
    enquiry = create_enquiry()
    assert enquiry.post_message(enquiry.shipper, "  ").status_code == 422


def test_list_takes_two_statements():
    enquiry = create_enquiry()
    with record_statements() as statements:
        get_json(enquiry.carrier.get("/enquiries"))
    assert len(statements) == 2


def test_notification_previews_a_long_message_without_spaces():
    enquiry = create_enquiry()
    enquiry.post_message(enquiry.carrier, "船" * 200)
    notification = get_json(enquiry.shipper.get("/notifications"))["items"][0]
    assert notification["body"].endswith(f": {'船' * 139}…")
