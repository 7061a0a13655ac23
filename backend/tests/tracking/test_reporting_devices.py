import pytest

from tests.organizations.factories import create_member
from tests.support.client import get_json
from tests.tracking.factories import set_sharing
from tests.voyages.factories import create_published_voyage


def send_command(client, voyage_id, command, device_id="phone-1"):
    return client.post(f"/voyages/{voyage_id}/reporting-device/{command}", {"deviceId": device_id})


def is_reporting(client, voyage_id, device_id="phone-1"):
    response = client.get(f"/voyages/{voyage_id}/reporting-device", deviceId=device_id)
    return get_json(response)["isThisDevice"]


@pytest.fixture
def operator(carrier, voyage_id):
    member = create_member(carrier, "operator")
    set_sharing(member, True)
    assert get_json(send_command(member, voyage_id, "claim"))["isThisDevice"]
    return member


def test_claim_requires_sharing_which_is_off_by_default(carrier, voyage_id):
    assert send_command(carrier, voyage_id, "claim").json["code"] == "location_sharing_off"


def test_claim_requires_a_voyage_in_progress(carrier, operator):
    voyage_id = create_published_voyage(carrier)["id"]

    assert send_command(operator, voyage_id, "claim").json["code"] == "voyage_not_in_progress"


def test_second_device_takes_over_and_the_first_cannot_release_it(operator, voyage_id):
    send_command(operator, voyage_id, "claim", "phone-2")
    assert not is_reporting(operator, voyage_id)

    send_command(operator, voyage_id, "release")

    assert is_reporting(operator, voyage_id, "phone-2")


def test_release_ends_reporting(operator, voyage_id):
    assert get_json(send_command(operator, voyage_id, "release"))["reporterName"] is None


def test_turning_sharing_off_ends_reporting(operator, voyage_id):
    set_sharing(operator, False)

    assert not is_reporting(operator, voyage_id)


def test_completion_ends_reporting(operator, voyage_id):
    get_json(operator.post(f"/voyages/{voyage_id}/complete"))

    assert not is_reporting(operator, voyage_id)


def test_former_member_is_not_shown_as_reporting(carrier, operator, voyage_id):
    operator.delete("/members/current")

    assert get_json(carrier.get(f"/voyages/{voyage_id}/reporting-device"))["reporterName"] is None
