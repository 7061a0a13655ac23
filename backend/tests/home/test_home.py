from datetime import timedelta

import pytest

from tests.bookings.factories import create_booking, create_shipper
from tests.enquiries.factories import create_enquiry
from tests.organizations.factories import create_admin, create_member
from tests.settlement.factories import create_statement
from tests.support.application import record_statements
from tests.support.client import get_json
from tests.tracking.factories import NOW, build_report, create_sailed_voyage
from tests.voyages.factories import create_draft_voyage, create_published_voyage, format_date_in
from tests.wallet.factories import fund_wallet


def get_home(client):
    return get_json(client.get("/home"))


def list_action_kinds(client):
    return [action["kind"] for action in get_home(client)["actions"]]


def test_new_organization_sees_nothing_of_others():
    create_booking("active")

    assert get_home(create_shipper("Newcomer")) == {
        "openBookingCount": 0,
        "activeVoyageCount": 0,
        "unreadCount": 0,
        "balance": "0.00",
        "currency": "USD",
        "hasVessel": False,
        "hasVoyage": False,
        "hasCargoOrder": False,
        "hasTeammate": False,
        "voyages": [],
        "actions": [],
    }


def test_counts_and_first_steps_follow_the_records():
    booking = create_booking()
    create_member(booking.shipper, "viewer")

    carrier_home, shipper_home = get_home(booking.carrier), get_home(booking.shipper)

    assert (carrier_home["openBookingCount"], carrier_home["unreadCount"]) == (1, 1)
    assert carrier_home["hasVessel"]
    assert carrier_home["hasVoyage"]
    assert shipper_home["hasCargoOrder"]
    assert shipper_home["hasTeammate"]


def test_draft_does_not_count_as_a_voyage():
    carrier = create_admin()
    create_draft_voyage(carrier)

    assert not get_home(carrier)["hasVoyage"]


def test_balance_is_that_of_the_default_wallet():
    shipper = create_shipper()
    fund_wallet(shipper, "300.10", "USD")
    fund_wallet(shipper, "50.00", "EUR")

    assert get_home(shipper)["balance"] == "300.10"


def test_request_awaits_only_the_carrier():
    booking = create_booking()

    assert list_action_kinds(booking.carrier) == ["confirm_booking"]
    assert list_action_kinds(booking.shipper) == []
    assert get_home(booking.shipper)["voyages"] == []


def test_deposit_awaits_the_shipper_until_its_deadline(clock):
    booking = create_booking("confirmed")

    (action,) = get_home(booking.shipper)["actions"]
    assert (action["kind"], action["amount"]) == ("pay_deposit", "2000.00")
    assert action["dueAt"] == booking.get_booking()["depositDueAt"]
    assert list_action_kinds(booking.carrier) == []

    clock.set_now(clock.get_now() + timedelta(hours=72))
    assert list_action_kinds(booking.shipper) == []


def test_cancellation_proposal_awaits_the_other_party():
    booking = create_booking("active")
    get_json(booking.send_action(booking.carrier, "propose-cancellation", {"reason": "Engine"}))

    assert list_action_kinds(booking.shipper) == ["answer_cancellation"]
    assert "answer_cancellation" not in list_action_kinds(booking.carrier)


def test_enquiry_awaits_its_recipient_despite_a_reminder():
    enquiry = create_enquiry()
    get_json(enquiry.post_message(enquiry.shipper))

    assert list_action_kinds(enquiry.carrier) == ["answer_enquiry"]
    assert list_action_kinds(enquiry.shipper) == []


def test_answered_enquiry_awaits_nobody():
    enquiry = create_enquiry()
    get_json(enquiry.post_message(enquiry.carrier))
    get_json(enquiry.post_message(enquiry.shipper, "Thank you"))

    assert list_action_kinds(enquiry.carrier) == []


def test_enquiry_that_its_sender_closed_awaits_nobody():
    enquiry = create_enquiry()
    get_json(enquiry.shipper.post(f"{enquiry.path}/close"))

    assert list_action_kinds(enquiry.carrier) == []


def test_quote_awaits_its_recipient_before_a_later_deposit():
    enquiry = create_enquiry()
    create_booking("confirmed", shipper=enquiry.shipper)
    enquiry.create_quote(enquiry.carrier)

    quote, deposit = get_home(enquiry.shipper)["actions"]

    assert (quote["kind"], quote["amount"]) == ("answer_quote", "18.50")
    assert deposit["kind"] == "pay_deposit"
    assert list_action_kinds(enquiry.carrier) == []


@pytest.mark.parametrize(
    ("status", "shipper_kinds", "carrier_kinds"),
    [("issued", ["review_statement"], []), ("disputed", [], ["answer_dispute"]), ("paid", [], [])],
)
def test_freight_statement_awaits_one_party(status, shipper_kinds, carrier_kinds):
    booking = create_statement(status)

    assert list_action_kinds(booking.shipper) == shipper_kinds
    assert list_action_kinds(booking.carrier) == carrier_kinds


@pytest.mark.parametrize(
    ("role", "expected_kinds"),
    [
        ("manager", ["confirm_booking", "report_position"]),
        ("operator", ["report_position"]),
        ("viewer", []),
    ],
)
def test_actions_depend_on_the_role(role, expected_kinds):
    carrier = create_booking().carrier
    create_sailed_voyage(carrier)

    assert list_action_kinds(create_member(carrier, role)) == expected_kinds


@pytest.mark.parametrize(("age_minutes", "expected_kinds"), [(359, []), (361, ["report_position"])])
def test_stale_position_awaits_a_report(clock, age_minutes, expected_kinds):
    clock.set_now(NOW)
    carrier = create_admin()
    path = f"/voyages/{create_sailed_voyage(carrier)}/entries"
    get_json(carrier.post(path, {"items": [build_report(5, age_minutes)]}))

    assert list_action_kinds(carrier) == expected_kinds


def test_both_parties_see_a_voyage_in_progress_once():
    booking = create_booking("active")
    create_published_voyage(booking.carrier)

    for client in (booking.shipper, booking.carrier):
        home = get_home(client)
        assert [voyage["id"] for voyage in home["voyages"]] == [booking.voyage_id]
        assert home["activeVoyageCount"] == 1


def test_next_voyage_is_shown_when_none_is_in_progress():
    carrier = create_admin()
    create_published_voyage(carrier)
    earlier = create_published_voyage(carrier, laycanStart=format_date_in(1))

    home = get_home(carrier)

    assert [voyage["id"] for voyage in home["voyages"]] == [earlier["id"]]
    assert home["activeVoyageCount"] == 0


def test_tracking_is_that_of_the_first_voyage_in_progress():
    booking = create_booking("active")
    expected = get_json(booking.shipper.get(f"/voyages/{booking.voyage_id}/tracking"))

    assert get_json(booking.shipper.get("/home/tracking")) == {"tracking": expected}


def test_tracking_is_null_before_sailing():
    booking = create_booking("confirmed")

    assert get_json(booking.shipper.get("/home/tracking")) == {"tracking": None}


def test_statement_count_does_not_depend_on_the_records():
    shipper = create_shipper()
    for status in ("confirmed", "confirmed", "active", "active"):
        create_booking(status, shipper=shipper)

    with record_statements() as statements:
        get_home(shipper)

    assert len(statements) == 4
