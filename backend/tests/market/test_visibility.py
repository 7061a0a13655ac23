"""A record derives `isOnMarket` without a query, so these tests compare it with the search."""

from datetime import timedelta

import pytest

from keelway.organizations.models import VerificationStatus
from keelway.organizations.verification import change_verification_status
from tests.bookings.factories import create_booking
from tests.cargo.factories import create_open_cargo_order
from tests.organizations.factories import create_admin
from tests.support.application import call_service
from tests.support.client import get_json
from tests.voyages.factories import create_published_voyage

# The laycan of the factories' records ends after this many days.
LAYCAN_END_DAY = 15


@pytest.fixture
def shipper():
    return create_admin("Granaria Trading", "shipper")


@pytest.fixture
def voyage(carrier):
    return create_published_voyage(carrier, capacityT=1000)


@pytest.fixture
def order(shipper):
    return create_open_cargo_order(shipper, visibility="market")


@pytest.fixture
def collect_visibilities(carrier, shipper, voyage, order):
    return lambda: {
        get_json(carrier.get(f"/voyages/{voyage['id']}"))["isOnMarket"],
        get_json(shipper.get(f"/cargo-orders/{order['id']}"))["isOnMarket"],
        bool(get_json(shipper.get("/market/vessels"))["items"]),
        bool(get_json(carrier.get("/market/cargo"))["items"]),
    }


@pytest.mark.parametrize(
    ("day_count", "is_visible"), [(LAYCAN_END_DAY, True), (LAYCAN_END_DAY + 1, False)]
)
def test_records_are_listed_until_their_laycan_ends(
    collect_visibilities, clock, day_count, is_visible
):
    clock.advance_and_run_jobs(timedelta(days=day_count))

    assert collect_visibilities() == {is_visible}


def test_fully_booked_records_are_hidden(collect_visibilities, carrier, shipper, voyage, order):
    create_booking("confirmed", shipper=shipper, carrier=carrier, voyage=voyage, order=order)

    assert collect_visibilities() == {False}


def test_records_are_hidden_without_verification(collect_visibilities, carrier, shipper):
    for admin in (carrier, shipper):
        call_service(change_verification_status, admin.org_id, VerificationStatus.REJECTED, None)

    assert collect_visibilities() == {False}
