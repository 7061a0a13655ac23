from datetime import timedelta

from keelway.core.clock import get_today
from tests.fleet.factories import create_vessel
from tests.support.application import call_service
from tests.support.client import get_json


def format_date_in(days):
    """Return the API form of the date `days` after the application's today."""
    return (call_service(get_today) + timedelta(days=days)).isoformat()


def build_itinerary():
    return {
        "loadPort": "BRSSZ",
        "dischargePort": "NLRTM",
        "laycanStart": format_date_in(10),
        "laycanEnd": format_date_in(15),
    }


def build_laytime_terms(**overrides):
    allowance = {"allowedHours": 72}
    return {"demurragePerDay": "14000.00", "load": allowance, "discharge": allowance} | overrides


def build_voyage_body(client, **overrides):
    """Return a request body. Without `vesselId`, this adds a vessel of 38,200 DWT to the fleet."""
    vessel_id = overrides.get("vesselId") or create_vessel(client)["id"]
    terms = {"vesselId": vessel_id, "capacityT": 5000, "ratePerT": "20.00", "currency": "USD"}
    return build_itinerary() | terms | overrides


def create_draft_voyage(client, **overrides):
    """Return the response body. `overrides` are API fields: `capacityT=500`."""
    return get_json(client.post("/voyages", build_voyage_body(client, **overrides)))


def create_published_voyage(client, **overrides):
    draft = create_draft_voyage(client, **overrides)
    return get_json(client.post(f"/voyages/{draft['id']}/publish"))
