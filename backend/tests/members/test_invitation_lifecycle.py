from datetime import timedelta

from sqlalchemy import select

from keelway.members import routes
from keelway.members.tasks import delete_expired_invitations
from keelway.organizations.models import Invitation
from tests.organizations.factories import create_admin, create_user
from tests.support.application import call_service, fetch_all, get_app
from tests.support.client import get_json

EMAIL = "mei@heron.example"


def invite_member(admin):
    return get_json(admin.post("/invitations", {"email": EMAIL, "role": "operator"}))


def accept_invitation(invitation):
    body = {"inviteCode": invitation["inviteCode"]}
    return create_user(EMAIL).post("/invitations/accept", body)


def test_mail_links_to_a_page_that_opens_the_app(mailbox):
    code = invite_member(create_admin())["inviteCode"]

    page = get_app().test_client().get(f"/join/{code}")

    assert f"https://keelway.example/join/{code}" in mailbox.messages[-1].text
    assert f'href="keelway://join?inviteCode={code}"' in page.text


def test_page_does_not_show_a_malformed_code():
    page = get_app().test_client().get("/join/call-0800-123")

    assert (page.status_code, "0800" in page.text) == (404, False)


def test_joining_notifies_the_admins_and_clears_the_invitation():
    admin = create_admin()

    accept_invitation(invite_member(admin))

    assert get_json(admin.get("/notifications"))["items"][0]["kind"] == "organization.member_joined"
    assert get_json(admin.get("/invitations"))["items"] == []


def test_resending_replaces_the_code():
    admin = create_admin()
    first = invite_member(admin)

    second = get_json(admin.post(f"/invitations/{first['id']}/resend"))

    assert accept_invitation(first).status_code == 422
    assert get_json(accept_invitation(second))["role"] == "operator"


def test_revoked_code_is_refused():
    admin = create_admin()
    invitation = invite_member(admin)

    admin.delete(f"/invitations/{invitation['id']}")

    assert accept_invitation(invitation).status_code == 422


def test_invitation_of_another_organization_is_not_found():
    path = f"/invitations/{invite_member(create_admin())['id']}"
    outsider = create_admin()

    assert outsider.delete(path).status_code == 404
    assert outsider.post(f"{path}/resend").status_code == 404


def test_invitations_and_resends_share_a_rate_limit(monkeypatch):
    monkeypatch.setattr(routes, "INVITATION_RATE_LIMIT", "1 per day")
    admin = create_admin()

    assert admin.post(f"/invitations/{invite_member(admin)['id']}/resend").status_code == 429


def test_expired_invitations_are_deleted(clock):
    invite_member(create_admin())
    clock.offset += timedelta(days=7)
    current = invite_member(create_admin())

    call_service(delete_expired_invitations)

    assert fetch_all(select(Invitation.id)) == [current["id"]]
