import re
from datetime import timedelta

from sqlalchemy import select

from keelway.tracking.models import TrackingLink
from tests.fleet.factories import create_vessel
from tests.operations.factories import record_entries
from tests.organizations.factories import create_admin
from tests.support.application import fetch_all
from tests.support.client import get_json
from tests.tracking.factories import (
    build_report,
    create_link,
    create_sailed_voyage,
    open_link,
    set_sharing,
)


def list_links(client, voyage_id):
    return get_json(client.get(f"/voyages/{voyage_id}/tracking-links"))["items"]


def test_page_shows_route_position_and_eta_without_commercial_data(carrier):
    voyage_id = create_sailed_voyage(carrier, ratePerT="4321.87")
    record_entries(carrier, voyage_id, build_report(1.5, 7 * 60, speedKn=12.4, courseDeg=26))

    page = open_link(create_link(carrier, voyage_id))

    for text in (
        "Santos → Rotterdam",
        "01°30.0",
        "12.4 kn",
        "026°",
        "Stale · 7 hours ago",
        "UTC+0",
    ):
        assert text in page.text
    assert not re.search(rf"4,?321\.87|USD|Port agent|https?://|{voyage_id}", page.text)
    assert page.headers["X-Robots-Tag"] == "noindex, nofollow"
    assert page.headers["Cache-Control"] == "no-store"


def test_vessel_name_stays_text(carrier):
    vessel = create_vessel(carrier, name="<b>Dawn</b>")
    link = create_link(carrier, create_sailed_voyage(carrier, vesselId=vessel["id"]))

    assert "<h1>&lt;b&gt;Dawn&lt;/b&gt;</h1>" in open_link(link).text


def test_turning_sharing_off_removes_every_trace_of_device_positions(carrier, voyage_id):
    link = create_link(carrier, voyage_id)
    record_entries(carrier, voyage_id, build_report(0, 900))
    manual_only_page = open_link(link).text
    set_sharing(carrier, True)
    record_entries(
        carrier,
        voyage_id,
        build_report(1, 600, source="device"),
        build_report(3, 0, source="device"),
    )
    assert "03°00.0" in open_link(link).text

    set_sharing(carrier, False)

    assert open_link(link).text == manual_only_page


def test_page_of_a_completed_voyage_shows_no_position(carrier, voyage_id):
    link = create_link(carrier, voyage_id)
    record_entries(carrier, voyage_id, build_report(3, 0))

    get_json(carrier.post(f"/voyages/{voyage_id}/complete"))

    assert "Completed" in open_link(link).text
    assert "03°00.0" not in open_link(link).text


def test_revoked_link_is_refused(carrier, voyage_id):
    link = create_link(carrier, voyage_id)

    assert carrier.delete(f"/tracking-links/{link['id']}").status_code == 204
    assert open_link(link).status_code == 404


def test_expired_link_is_refused_and_not_listed(carrier, voyage_id, clock):
    link = create_link(carrier, voyage_id)
    assert [item["id"] for item in list_links(carrier, voyage_id)] == [link["id"]]

    clock.offset += timedelta(days=7)

    assert open_link(link).status_code == 404
    assert list_links(carrier, voyage_id) == []


def test_token_is_not_stored(carrier, voyage_id):
    token = create_link(carrier, voyage_id)["url"].rpartition("/")[2]

    [digest] = fetch_all(select(TrackingLink.token_digest))
    assert token not in str(digest)


def test_another_organization_cannot_list_or_revoke_links(carrier, voyage_id):
    link, outsider = create_link(carrier, voyage_id), create_admin()

    assert outsider.get(f"/voyages/{voyage_id}/tracking-links").status_code == 404
    assert outsider.delete(f"/tracking-links/{link['id']}").status_code == 404
