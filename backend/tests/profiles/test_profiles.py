from tests.bookings.factories import create_booking
from tests.fleet.factories import create_vessel
from tests.organizations.factories import create_admin
from tests.support.application import record_statements
from tests.support.client import get_json
from tests.voyages.factories import create_published_voyage


def request_profile(viewer, member):
    return viewer.get(f"/organizations/{member.org_id}/profile")


def test_profile_of_an_organization_on_the_market_has_only_public_fields():
    owner = create_admin()
    create_vessel(owner, listed=True)

    profile = get_json(request_profile(create_admin(), owner))

    assert set(profile) == {
        "id",
        "name",
        "type",
        "country",
        "isVerified",
        "createdAt",
        "completedVoyageCount",
    }


def test_profile_of_an_unrelated_organization_is_not_found():
    owner = create_admin()
    create_vessel(owner)

    assert request_profile(create_admin(), owner).status_code == 404


def test_unverified_organization_sees_its_own_profile():
    owner = create_admin(is_verified=False)

    assert get_json(request_profile(owner, owner))["isVerified"] is False


def test_carrier_sees_the_profile_of_a_shipper_that_is_not_on_the_market():
    booking = create_booking("requested", shipper=create_admin(is_verified=False))

    assert (
        get_json(request_profile(booking.carrier, booking.shipper))["id"] == booking.shipper.org_id
    )


def test_shippers_on_one_voyage_cannot_see_each_other():
    carrier = create_admin()
    voyage = create_published_voyage(carrier)
    first, second = (create_booking("confirmed", carrier=carrier, voyage=voyage) for _ in range(2))

    assert request_profile(first.shipper, second.shipper).status_code == 404


def test_only_completed_voyages_count_for_both_parties():
    booking = create_booking("completed")
    create_booking("active", carrier=booking.carrier, shipper=booking.shipper)

    profiles = [
        get_json(request_profile(booking.shipper, booking.carrier)),
        get_json(request_profile(booking.carrier, booking.shipper)),
    ]

    assert [profile["completedVoyageCount"] for profile in profiles] == [1, 1]


def test_profile_takes_two_statements():
    booking = create_booking("requested")

    with record_statements() as statements:
        get_json(request_profile(booking.shipper, booking.carrier))

    assert len(statements) == 2
