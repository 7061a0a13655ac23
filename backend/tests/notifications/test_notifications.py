from keelway.core.i18n import _
from keelway.core.status_events import EntityType
from keelway.notifications.sending import NotificationContent, notify_members
from keelway.organizations.permissions import Permission
from tests.organizations.factories import create_admin, create_member
from tests.support.application import call_service
from tests.support.client import get_json
from tests.support.push import push_sender


def notify_traders(admin, entity_id="booking-1", kind="booking.confirmed"):
    content = NotificationContent(
        kind=kind,
        entity_type=EntityType.BOOKING,
        entity_id=entity_id,
        title=_("Booking confirmed"),
        body=_("Pay the deposit."),
    )
    call_service(notify_members, admin.org_id, Permission.TRADE, content)


def list_notifications(member):
    return get_json(member.get("/notifications"))["items"]


def get_unread_counts(member):
    return get_json(member.get("/notifications/unread-counts"))["countsByOrgId"]


def test_only_members_with_the_permission_are_notified():
    admin = create_admin()
    viewer = create_member(admin, "viewer")

    notify_traders(admin)

    assert (len(list_notifications(admin)), len(list_notifications(viewer))) == (1, 0)


def test_push_links_to_the_record():
    admin = create_admin()

    notify_traders(admin)

    [push] = push_sender.messages
    [notification] = list_notifications(admin)
    query = f"orgId={admin.org_id}&notificationId={notification['id']}"
    assert push.deep_link == f"keelway://open/booking/booking-1?{query}"


def test_list_pages_from_newest_to_oldest():
    admin = create_admin()
    for entity_id in "abc":
        notify_traders(admin, entity_id)

    first = get_json(admin.get("/notifications", limit=2))
    second = get_json(admin.get("/notifications", limit=2, cursor=first["nextCursor"]))

    assert [item["entityId"] for item in first["items"] + second["items"]] == ["c", "b", "a"]


def test_malformed_cursor_is_a_validation_error():
    assert create_admin().get("/notifications", cursor="x").status_code == 422


def test_reading_lowers_the_unread_count():
    admin = create_admin()
    notify_traders(admin)
    notify_traders(admin)

    admin.post(f"/notifications/{list_notifications(admin)[0]['id']}/read")

    assert get_unread_counts(admin) == {admin.org_id: 1}


def test_reading_all_leaves_other_organizations_unread():
    admin = create_admin()
    other_admin = create_admin(user=admin)
    notify_traders(admin)
    notify_traders(other_admin)

    admin.post("/notifications/read-all")

    assert get_unread_counts(admin) == {other_admin.org_id: 1}


def read_booking_notifications(member):
    body = {"entityType": "booking", "entityId": "booking-1"}
    assert member.post("/notifications/read-record", body).status_code == 204


def test_reading_a_record_affects_only_that_record_and_user():
    admin = create_admin()
    manager = create_member(admin, "manager")
    notify_traders(admin)
    notify_traders(admin, "booking-2")

    read_booking_notifications(manager)

    assert [item["read"] for item in list_notifications(manager)] == [False, True]
    assert not any(item["read"] for item in list_notifications(admin))


def test_reading_a_booking_keeps_a_voyage_notification_unread():
    admin = create_admin()
    notify_traders(admin, kind="voyage.tally_discrepancy")

    read_booking_notifications(admin)

    assert get_unread_counts(admin) == {admin.org_id: 1}
