from functools import partial

import pytest

from keelway.members.roster import count_admins
from tests.organizations.factories import create_admin, create_member
from tests.support.application import call_service
from tests.support.client import get_error, get_json
from tests.support.concurrency import run_in_parallel


def get_member_path(member):
    [membership] = get_json(member.get("/me/memberships"))["items"]
    return f"/members/{membership['id']}"


def test_only_admin_has_no_actions_on_their_own_row():
    admin = create_admin()
    create_member(admin, "viewer")

    members = get_json(admin.get("/members"))["items"]

    assert [member["allowedActions"] for member in members] == [[], ["change_role", "remove"]]


def test_role_change_applies_to_the_next_request_and_notifies():
    admin = create_admin()
    member = create_member(admin, "viewer")

    admin.patch(get_member_path(member), {"role": "admin"})

    assert member.get("/members").status_code == 200
    [notification] = get_json(member.get("/notifications"))["items"]
    assert notification["body"] == "Your role at Heron Bulk Lines is now Admin."


def test_removed_member_loses_access():
    admin = create_admin()
    member = create_member(admin, "manager")

    admin.delete(get_member_path(member))

    assert get_error(member.get("/notifications")) == (403, "membership_required")


def test_leaving_notifies_the_admins():
    admin = create_admin()

    create_member(admin, "viewer").delete("/members/current")

    assert get_json(admin.get("/notifications"))["items"][0]["kind"] == "organization.member_left"


def test_member_of_another_organization_is_not_found():
    path = get_member_path(create_member(create_admin(), "viewer"))
    outsider = create_admin()

    assert outsider.patch(path, {"role": "admin"}).status_code == 404
    assert outsider.delete(path).status_code == 404


def test_last_admin_cannot_leave_or_be_demoted():
    admin = create_admin()
    path = get_member_path(admin)

    responses = [
        admin.delete("/members/current"),
        admin.delete(path),
        admin.patch(path, {"role": "viewer"}),
    ]

    assert {get_error(response) for response in responses} == {(409, "last_admin")}


@pytest.mark.parametrize(
    "create_request",
    [
        lambda admin, _other: partial(admin.delete, "/members/current"),
        lambda admin, other: partial(admin.delete, get_member_path(other)),
        lambda admin, other: partial(admin.patch, get_member_path(other), {"role": "viewer"}),
    ],
    ids=["leave", "remove", "demote"],
)
def test_one_admin_remains_when_two_act_at_once(create_request):
    for _attempt in range(5):
        first = create_admin()
        second = create_member(first, "admin")

        run_in_parallel([create_request(first, second), create_request(second, first)])

        assert call_service(count_admins, first.org_id) == 1
