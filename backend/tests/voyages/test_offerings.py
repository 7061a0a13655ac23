import pytest

from tests.fleet.factories import create_vessel
from tests.organizations.factories import create_admin, create_member
from tests.support.client import get_error, get_json
from tests.voyages.factories import (
    build_laytime_terms,
    build_voyage_body,
    create_draft_voyage,
    create_published_voyage,
    format_date_in,
)


def list_market_voyages():
    return get_json(create_admin("Visitor").get("/market/vessels"))["items"]


def test_new_voyage_is_a_draft_with_default_deposit():
    voyage = create_draft_voyage(create_admin())

    assert (voyage["status"], voyage["depositPct"], voyage["bookedT"]) == ("draft", 10, 0)
    assert (voyage["ratePerT"], voyage["latestPosition"]) == ("20.00", None)


def test_voyage_carries_vessel_ports_and_sea_distance():
    voyage = create_draft_voyage(create_admin())

    assert voyage["vessel"]["name"] == "Baltic Heron"
    assert voyage["dischargePortDetails"]["name"] == "Rotterdam"
    assert voyage["distanceNm"] == pytest.approx(5430, rel=0.05)


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"capacityT": 0}, "capacityT"),
        ({"capacityT": 38200.001}, "capacityT"),
        ({"depositPct": 50.01}, "depositPct"),
        ({"depositPct": -1}, "depositPct"),
        ({"ratePerT": "0"}, "ratePerT"),
        ({"ratePerT": "200000000000.00"}, "ratePerT"),
        ({"dischargePort": "BRSSZ"}, "dischargePort"),
        ({"loadPort": "XXXXX"}, "loadPort"),
        ({"laycanEnd": "2020-01-01"}, "laycanEnd"),
        ({"vesselId": "unknown"}, "vesselId"),
        ({"laytimeTerms": build_laytime_terms(load={})}, "laytimeTerms.load"),
    ],
)
def test_create_voyage_names_the_invalid_field(overrides, field):
    carrier = create_admin()

    response = carrier.post("/voyages", build_voyage_body(carrier, **overrides))

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_create_voyage_rejects_vessel_of_another_organization():
    carrier = create_admin()
    body = build_voyage_body(carrier, vesselId=create_vessel(create_admin("Other"))["id"])

    assert "vesselId" in carrier.post("/voyages", body).json["fields"]


def test_laytime_terms_are_stored_with_their_defaults():
    carrier = create_admin()
    voyage = create_draft_voyage(carrier, laytimeTerms=build_laytime_terms())

    terms = get_json(carrier.get(f"/voyages/{voyage['id']}"))["laytimeTerms"]

    assert (terms["despatchPerDay"], terms["load"]["allowedHours"]) == ("0.00", 72)


def test_only_a_published_voyage_is_listed():
    carrier = create_admin()
    create_draft_voyage(carrier)
    voyage = create_published_voyage(carrier)

    assert [listing["id"] for listing in list_market_voyages()] == [voyage["id"]]


def test_unverified_organization_is_offered_publish_and_refused():
    carrier = create_admin(is_verified=False)
    voyage = create_draft_voyage(carrier)

    response = carrier.post(f"/voyages/{voyage['id']}/publish")

    assert "publish" in voyage["allowedActions"]
    assert get_error(response) == (403, "verification_required")


def test_publish_fails_when_laycan_has_passed():
    carrier = create_admin()
    voyage = create_draft_voyage(
        carrier, laycanStart=format_date_in(-5), laycanEnd=format_date_in(-1)
    )

    assert "laycanEnd" in carrier.post(f"/voyages/{voyage['id']}/publish").json["fields"]


def test_close_removes_the_listing():
    carrier = create_admin()
    voyage = create_published_voyage(carrier)

    get_json(carrier.post(f"/voyages/{voyage['id']}/close"))

    assert list_market_voyages() == []


def test_timeline_records_close_and_reopen():
    carrier = create_admin()
    path = f"/voyages/{create_published_voyage(carrier)['id']}"
    carrier.post(f"{path}/close")

    events = get_json(carrier.post(f"{path}/publish"))["statusEvents"]

    assert [event["toStatus"] for event in events] == ["draft", "published", "closed", "published"]


def test_draft_cannot_be_closed():
    carrier = create_admin()

    response = carrier.post(f"/voyages/{create_draft_voyage(carrier)['id']}/close")

    assert get_error(response) == (409, "status_changed")


def test_patch_changes_only_the_given_fields():
    carrier = create_admin()
    voyage = create_draft_voyage(carrier, loadTerminal="Berth 38", depositPct=20)

    updated = get_json(carrier.patch(f"/voyages/{voyage['id']}", {"loadTerminal": None}))

    assert updated == voyage | {"loadTerminal": None}


def test_patch_updates_listing_and_distance():
    carrier = create_admin()
    voyage = create_published_voyage(carrier)
    vessel = create_vessel(carrier, name="Coral Heron")

    carrier.patch(f"/voyages/{voyage['id']}", {"dischargePort": "ARBUE", "vesselId": vessel["id"]})

    [listing] = list_market_voyages()
    assert (listing["title"], listing["dischargePort"]) == ("Coral Heron", "ARBUE")
    assert listing["distanceNm"] < 1200


def test_rejected_patch_changes_nothing():
    carrier = create_admin()
    voyage = create_published_voyage(carrier)
    path = f"/voyages/{voyage['id']}"

    response = carrier.patch(path, {"ratePerT": "25.00", "laycanStart": format_date_in(99)})

    assert "laycanEnd" in response.json["fields"]
    assert get_json(carrier.get(path)) == voyage


@pytest.mark.parametrize(
    ("role", "expected"),
    [
        ("manager", ["edit", "close", "duplicate", "cancel", "operate"]),
        ("operator", ["operate"]),
        ("viewer", []),
    ],
)
def test_allowed_actions_follow_the_role(role, expected):
    carrier = create_admin()
    path = f"/voyages/{create_published_voyage(carrier)['id']}"

    assert get_json(create_member(carrier, role).get(path))["allowedActions"] == expected
