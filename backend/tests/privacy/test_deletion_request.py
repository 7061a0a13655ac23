from datetime import timedelta

from sqlalchemy import select

from keelway.accounts.models import User
from keelway.back_office.queues import select_organizations_without_admin
from keelway.market.models import Listing
from tests.bookings.factories import create_booking, create_shipper
from tests.cargo.factories import create_open_cargo_order
from tests.fleet.factories import create_vessel
from tests.organizations.factories import create_admin, create_member, create_user
from tests.privacy.factories import request_deletion
from tests.realtime.factories import connect_socket
from tests.support.application import fetch_all
from tests.support.client import get_json
from tests.support.concurrency import run_in_parallel
from tests.voyages.factories import create_published_voyage
from tests.wallet.factories import fund_wallet


def list_departures(user):
    return get_json(user.get("/me/deletion"))["departures"]


def list_roles(user):
    return [item["role"] for item in get_json(user.get("/me/memberships"))["items"]]


def list_queued_org_ids():
    return [organization.id for organization in fetch_all(select_organizations_without_admin())]


def test_request_revokes_every_session_and_socket():
    admin = create_admin()
    other_device = create_user(admin.email)
    socket = connect_socket(admin)

    request_deletion(other_device)

    assert [device.get("/me").status_code for device in (admin, other_device)] == [401, 401]
    assert not socket.is_connected()


def test_request_without_an_organization_is_recorded_and_confirmed_by_mail(mailbox):
    user = create_user()

    request_deletion(user)

    assert fetch_all(select(User.deletion_requested_at)) != [None]
    assert mailbox.list_messages(user.email)[0].subject == "Your Keelway account will be deleted"


def test_preview_states_the_outcome_for_each_organization():
    user = create_user()
    create_admin(user=user)
    create_member(create_admin(user=user), "viewer")
    create_member(create_admin(), "admin", user)

    outcomes = [(item["outcome"], len(item["candidates"])) for item in list_departures(user)]

    assert outcomes == [("unlisted", 0), ("needs_admin", 1), ("unchanged", 0)]


def test_last_admin_names_a_successor():
    admin = create_admin()
    viewer, successor = create_member(admin, "viewer"), create_member(admin, "operator")

    request_deletion(admin, list_departures(admin)[0]["candidates"][1]["membershipId"])

    assert (list_roles(viewer), list_roles(successor)) == (["viewer"], ["admin"])
    assert list_queued_org_ids() == []


def test_last_admin_without_a_valid_successor_is_replaced_by_the_back_office():
    admin = create_admin()
    create_member(admin, "viewer")

    request_deletion(admin, "unknown")

    assert list_queued_org_ids() == [admin.org_id]


def test_other_members_cannot_name_a_successor():
    admin = create_admin()
    manager, viewer = create_member(admin, "manager"), create_member(admin, "viewer")

    request_deletion(manager, get_json(viewer.get("/me/memberships"))["items"][0]["id"])

    assert list_roles(viewer) == ["viewer"]


def test_organization_without_members_is_unlisted_and_its_funds_go_to_the_back_office():
    admin = create_admin()
    create_vessel(admin, listed=True)
    create_published_voyage(admin)
    create_open_cargo_order(admin, visibility="market")
    fund_wallet(admin, "100.00")

    request_deletion(admin)

    assert fetch_all(select(Listing)) == []
    assert list_queued_org_ids() == [admin.org_id]


def test_rejected_booking_does_not_relist_the_cargo_of_an_organization_without_members():
    shipper = create_shipper()
    order = create_open_cargo_order(shipper, visibility="market")
    booking = create_booking(shipper=shipper, order=order)
    request_deletion(shipper)

    get_json(booking.send_action(booking.carrier, "reject"))

    assert fetch_all(select(Listing).filter_by(org_id=shipper.org_id)) == []


def test_concurrent_requests_of_the_last_two_members_unlist_the_organization():
    admin = create_admin()
    other_admin = create_member(admin, "admin")
    create_vessel(admin, listed=True)

    run_in_parallel([lambda: request_deletion(admin), lambda: request_deletion(other_admin)])

    assert fetch_all(select(Listing)) == []


def test_signing_in_cancels_the_purge_but_restores_no_membership(clock):
    admin = create_admin()
    request_deletion(admin)
    clock.advance_and_run_jobs(timedelta(days=27))

    returning_user = create_user(admin.email)
    clock.advance_and_run_jobs(timedelta(days=3))

    assert get_json(returning_user.get("/me"))["id"] == admin.user_id
    assert list_roles(returning_user) == []
