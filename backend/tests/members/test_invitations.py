from datetime import timedelta

from tests.organizations.factories import create_admin, create_member, create_user
from tests.support.client import get_json


def invite(admin, user, role="operator"):
    return get_json(admin.post("/invitations", {"email": user.email, "role": role}))["inviteCode"]


def accept(user, invite_code):
    return user.post("/invitations/accept", {"inviteCode": invite_code})


def test_accepting_gives_the_invited_role():
    admin, user = create_admin(), create_user()

    accept(user, invite(admin, user))

    [membership] = get_json(user.get("/me/memberships"))["items"]
    assert (membership["orgId"], membership["role"]) == (admin.org_id, "operator")


def test_code_is_accepted_in_lower_case_with_separators():
    user = create_user()
    code = invite(create_admin(), user)

    assert accept(user, f"{code[:5]}-{code[5:]}".lower()).status_code == 200


def test_code_works_once():
    user = create_user()
    code = invite(create_admin(), user)
    accept(user, code)

    assert accept(user, code).status_code == 422


def test_code_is_bound_to_its_address():
    code = invite(create_admin(), create_user())

    assert accept(create_user(), code).status_code == 422


def test_code_expires_after_seven_days(clock):
    user = create_user()
    code = invite(create_admin(), user)

    clock.offset += timedelta(days=7)

    assert accept(user, code).status_code == 422


def test_member_cannot_be_invited_again():
    admin = create_admin()
    member = create_member(admin, "viewer")

    response = admin.post("/invitations", {"email": member.email, "role": "admin"})

    assert response.json["fields"] == {"email": "This person is already a member."}


def test_line_break_in_organization_name_stays_out_of_the_subject(mailbox):
    invite(create_admin(name="Heron\nBcc: x@x.example"), create_user())

    assert mailbox.list_messages()[0].subject == "Join Heron Bcc: x@x.example on Keelway"


def test_accepting_keeps_the_role_of_a_user_who_became_a_member_meanwhile():
    admin, user = create_admin(), create_user()
    invite_code = invite(admin, user, "viewer")
    create_member(admin, "admin", user)

    assert get_json(accept(user, invite_code))["role"] == "admin"
