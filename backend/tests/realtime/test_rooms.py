from dataclasses import replace

import pytest

from keelway.core.sockets import (
    disconnect_sockets,
    enqueue_socket_disconnect,
    get_user_room,
    socketio,
)
from keelway.organizations.memberships import find_membership
from keelway.organizations.models import MembershipStatus
from keelway.realtime import socket_handlers
from keelway.voyages.access import add_voyage_party, set_voyage_following
from tests.organizations.factories import create_admin, create_member, create_user
from tests.realtime.factories import connect_socket, join_voyage, read_events
from tests.support.application import call_service, get_app
from tests.voyages.factories import create_draft_voyage, create_published_voyage


def read_statuses(socket):
    return [(event["entityId"], event["toStatus"]) for event in read_events(socket, "status")]


@pytest.mark.parametrize("auth", [None, "text", {"token": 1}, {"token": "x", "orgId": "x"}])
def test_connection_is_refused_without_valid_credentials(auth):
    assert not socketio.test_client(get_app(), auth=auth).is_connected()


def test_connection_is_refused_for_a_non_member():
    outsider = replace(create_user(), org_id=create_admin().org_id)

    assert not connect_socket(outsider).is_connected()


def test_member_receives_each_transition_of_the_organization():
    carrier = create_admin()
    socket = connect_socket(create_member(carrier, "viewer"))

    voyage_id = create_published_voyage(carrier)["id"]

    assert read_statuses(socket) == [(voyage_id, "draft"), (voyage_id, "published")]


def test_socket_in_both_rooms_receives_a_transition_once():
    carrier = create_admin()
    voyage_id = create_draft_voyage(carrier)["id"]
    socket = connect_socket(carrier)
    join_voyage(socket, voyage_id)

    carrier.post(f"/voyages/{voyage_id}/publish")

    assert read_statuses(socket) == [(voyage_id, "published")]


def test_following_shipper_receives_voyage_transitions_until_it_leaves():
    carrier, shipper = create_admin(), create_admin("Granaria", "shipper")
    voyage_id = create_draft_voyage(carrier)["id"]
    call_service(set_voyage_following, voyage_id, shipper.org_id, True)
    socket = connect_socket(shipper)

    assert join_voyage(socket, voyage_id) is None
    carrier.post(f"/voyages/{voyage_id}/publish")
    socket.emit("voyage:leave", {"voyageId": voyage_id})
    carrier.post(f"/voyages/{voyage_id}/close")

    assert read_statuses(socket) == [(voyage_id, "published")]


def test_party_without_cargo_cannot_join_the_voyage_room():
    carrier, shipper = create_admin(), create_admin("Granaria", "shipper")
    voyage_id = create_published_voyage(carrier)["id"]
    call_service(add_voyage_party, voyage_id, shipper.org_id)
    socket = connect_socket(shipper)

    assert join_voyage(socket, voyage_id) == "not_found"
    carrier.post(f"/voyages/{voyage_id}/close")
    assert read_statuses(socket) == []


def test_disconnect_during_a_join_raises_nothing(monkeypatch):
    carrier = create_admin()
    voyage_id = create_draft_voyage(carrier)["id"]
    socket = connect_socket(carrier)
    user_room = get_user_room(carrier.user_id)
    monkeypatch.setattr(
        socket_handlers, "get_followed_voyage", lambda *_arguments: disconnect_sockets(user_room)
    )

    socket.emit("voyage:join", {"voyageId": voyage_id})

    assert not socket.is_connected()


def test_malformed_voyage_id_is_refused():
    assert join_voyage(connect_socket(create_admin()), ["x"]) == "validation_failed"


def test_sign_out_disconnects_only_that_session():
    phone = create_admin()
    tablet = replace(create_user(phone.email), org_id=phone.org_id)
    phone_socket, tablet_socket = connect_socket(phone), connect_socket(tablet)

    phone.delete("/auth/sessions/current")

    assert not phone_socket.is_connected()
    assert tablet_socket.is_connected()
    assert not connect_socket(phone).is_connected()


def test_removed_member_receives_nothing():
    carrier = create_admin()
    member = create_member(carrier, "manager")
    socket = connect_socket(member)

    def remove_member():
        find_membership(carrier.org_id, member.user_id).status = MembershipStatus.REMOVED
        enqueue_socket_disconnect(get_user_room(member.user_id))

    call_service(remove_member)
    create_draft_voyage(carrier)

    assert socket.queue == []
    assert not connect_socket(member).is_connected()
