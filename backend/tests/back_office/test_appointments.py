from dataclasses import replace

from tests.back_office.factories import (
    create_reviewer,
    list_decision_kinds,
    mark_deletion_requested,
)
from tests.organizations.factories import create_admin, create_member, create_user
from tests.settlement.factories import create_statement
from tests.support.concurrency import run_in_parallel
from tests.wallet.factories import fund_wallet


def create_members_without_admin():
    admin = create_admin()
    members = [create_member(admin, "manager"), create_member(admin, "viewer")]
    mark_deletion_requested(admin)
    return members


def create_funded_organization_without_members():
    """Return the former admin."""
    admin = create_admin()
    fund_wallet(admin, "1250")
    mark_deletion_requested(admin)
    return admin


def send_appointment(reviewer, org_id, email):
    return reviewer.post(f"/organizations/{org_id}", email=email, reason="Checked the register")


def test_queue_omits_organizations_that_need_no_admin():
    fund_wallet(create_admin(), "100")
    mark_deletion_requested(create_admin())
    create_statement()

    html = create_reviewer().get("/organizations").text

    assert "No organization needs an admin" in html


def test_open_booking_keeps_an_organization_in_the_queue():
    booking, reviewer = create_statement(), create_reviewer()
    create_statement()
    idle_admin = create_admin()
    mark_deletion_requested(idle_admin)
    mark_deletion_requested(booking.carrier)

    html = reviewer.get("/organizations").text

    assert booking.carrier.org_id in html
    assert idle_admin.org_id not in html
    assert reviewer.get(f"/organizations/{booking.carrier.org_id}").text.count("unpaid") == 1


def test_member_becomes_admin():
    (member, _), reviewer = create_members_without_admin(), create_reviewer()
    assert member.org_id in reviewer.get("/organizations").text

    send_appointment(reviewer, member.org_id, member.email)

    assert member.actor.role == "admin"
    assert member.org_id not in reviewer.get("/organizations").text


def test_outsider_is_refused_while_members_remain():
    member, _ = create_members_without_admin()

    response = send_appointment(create_reviewer(), member.org_id, create_user().email)

    assert (response.status_code, list_decision_kinds()) == (422, [])


def test_outsider_is_appointed_when_no_member_remains(mailbox):
    org_id, reviewer = create_funded_organization_without_members().org_id, create_reviewer()
    email = "liquidator@law.example"
    assert "$1,250.00" in reviewer.get(f"/organizations/{org_id}").text

    send_appointment(reviewer, org_id, email)

    assert replace(create_user(email), org_id=org_id).actor.role == "admin"
    subjects = [message.subject for message in mailbox.list_messages(email)]
    assert "You’re now the admin of Heron Bulk Lines" in subjects


def test_reviewer_cannot_appoint_themselves():
    org_id, user = create_funded_organization_without_members().org_id, create_user()

    assert "appoint yourself" in send_appointment(create_reviewer(user), org_id, user.email).text


def test_user_who_requested_deletion_cannot_be_appointed():
    admin = create_funded_organization_without_members()

    assert send_appointment(create_reviewer(), admin.org_id, admin.email).status_code == 422


def test_reviewer_cannot_appoint_for_their_own_organization():
    member, other = create_members_without_admin()

    assert send_appointment(create_reviewer(other), member.org_id, member.email).status_code == 403


def test_concurrent_appointments_apply_once():
    member, other = create_members_without_admin()
    first, second = create_reviewer(), create_reviewer()

    responses = run_in_parallel(
        [
            lambda: send_appointment(first, member.org_id, member.email),
            lambda: send_appointment(second, member.org_id, other.email),
        ]
    )

    assert sorted(response.status_code for response in responses) == [302, 409]
    assert list_decision_kinds() == ["admin_appointed"]
