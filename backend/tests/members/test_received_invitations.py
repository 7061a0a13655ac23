from datetime import timedelta

from tests.organizations.factories import create_admin, create_user
from tests.support.client import get_json


def invite(admin, user):
    return get_json(admin.post("/invitations", {"email": user.email, "role": "operator"}))["id"]


def list_received(user):
    return get_json(user.get("/me/invitations"))["items"]


def accept(user, invitation_id):
    return user.post(f"/me/invitations/{invitation_id}/accept")


def test_invitee_sees_the_organization_and_role():
    admin, user = create_admin(), create_user()
    invite(admin, user)

    [invitation] = list_received(user)

    assert (invitation["organization"]["id"], invitation["role"]) == (admin.org_id, "operator")


def test_invitee_joins_without_the_code():
    admin, user = create_admin(), create_user()

    membership = get_json(accept(user, invite(admin, user)))

    assert (membership["orgId"], membership["role"]) == (admin.org_id, "operator")
    assert list_received(user) == []


def test_another_user_neither_sees_nor_accepts_it():
    invitation_id = invite(create_admin(), create_user())
    other_user = create_user()

    assert list_received(other_user) == []
    assert accept(other_user, invitation_id).status_code == 404


def test_expired_invitation_is_neither_listed_nor_accepted(clock):
    user = create_user()
    invitation_id = invite(create_admin(), user)

    clock.offset += timedelta(days=7)

    assert list_received(user) == []
    assert accept(user, invitation_id).status_code == 404
