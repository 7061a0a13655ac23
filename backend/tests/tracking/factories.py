from datetime import UTC, datetime, timedelta
from urllib.parse import urlparse

from tests.operations.factories import build_position, build_sof_entry, record_entries
from tests.support.application import get_app
from tests.support.client import get_json
from tests.voyages.factories import create_published_voyage

NOW = datetime.now(UTC).replace(microsecond=0)


def create_sailed_voyage(carrier, **overrides):
    """Return the id of a voyage that sailed 10 days ago, by default from Santos to Rotterdam."""
    voyage_id = create_published_voyage(carrier, **overrides)["id"]
    sailed_at = (NOW - timedelta(days=10)).isoformat()
    record_entries(carrier, voyage_id, build_sof_entry("sailed", at=sailed_at))
    return voyage_id


def build_report(lat, minutes_ago, **overrides):
    """Return a report in the middle of the Atlantic. One degree of `lat` is 60 nm."""
    reported_at = (NOW - timedelta(minutes=minutes_ago)).isoformat()
    return build_position(**{"lat": lat, "lon": -28.0, "reportedAt": reported_at} | overrides)


def get_tracking(client, voyage_id):
    return get_json(client.get(f"/voyages/{voyage_id}/tracking"))


def set_sharing(client, is_sharing):
    get_json(client.patch("/me", {"isSharingLocation": is_sharing}))


def create_link(carrier, voyage_id):
    body = {"label": "Port agent", "validDays": 7}
    return get_json(carrier.post(f"/voyages/{voyage_id}/tracking-links", body))


def open_link(link):
    return get_app().test_client().get(urlparse(link["url"]).path)
