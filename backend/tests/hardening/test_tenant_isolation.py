"""Every route with an id answers 404 to another organization, and finds the record for its own."""

import re

import pytest

from tests.access.test_route_access import ROUTES
from tests.operations.factories import build_sof_entry
from tests.organizations.factories import create_admin
from tests.sof.factories import SIGNATURE

PUBLIC_RECORD_ROUTES = {"GET /ports/<code>", "GET /organizations/<org_id>/profile"}
# Its record belongs to an e-mail address; test_received_invitations.py tests that isolation.
INVITEE_ROUTES = {"POST /me/invitations/<invitation_id>/accept"}
# `test_tables_list_every_route` keeps ROUTES complete, so a new route is tested here at once.
PRIVATE_RECORD_ROUTES = [
    route for route in ROUTES if "<" in route and route not in PUBLIC_RECORD_ROUTES | INVITEE_ROUTES
]

_STATEMENT_PATH = "/bookings/<booking_id>/freight-statement"
_LEG = {"fromPort": "BRSSZ", "toPort": "NLRTM", "waypoints": [[0, 0], [1, 1]]}
# Validation precedes the lookup, so each route with required fields needs a valid body.
BODIES = {
    f"POST {_STATEMENT_PATH}/accept": {"revision": 1},
    f"POST {_STATEMENT_PATH}/pay": {"revision": 1},
    f"POST {_STATEMENT_PATH}/record-payment": {"revision": 1},
    f"POST {_STATEMENT_PATH}/dispute": {"revision": 1, "remark": "It rained"},
    f"POST {_STATEMENT_PATH}/refer": {"revision": 1, "remark": "It rained"},
    f"POST {_STATEMENT_PATH}/reissue": {
        "revision": 1,
        "remark": "Corrected",
        "loadedT": 900,
        "demurrageAmount": "0",
        "despatchAmount": "0",
    },
    "POST /documents/<document_id>/share-links": {"expiresInDays": 7},
    "POST /enquiries/<enquiry_id>/cargo-order": {"cargoOrderId": "unknown"},
    "POST /enquiries/<enquiry_id>/messages": {"text": "Any news?"},
    "POST /enquiries/<enquiry_id>/quotes": {
        "rate": "18.00",
        "currency": "USD",
        "quantityT": 800,
        "expiresAt": "2099-01-01T00:00:00Z",
    },
    "PATCH /members/<membership_id>": {"role": "viewer"},
    "PATCH /saved-searches/<search_id>": {"name": "Renamed"},
    "POST /voyages/<voyage_id>/entries": {"items": [build_sof_entry()]},
    "PUT /voyages/<voyage_id>/plan": {"version": 0, "legs": [_LEG], "speedKn": 12},
    "POST /voyages/<voyage_id>/reporting-device/claim": {"deviceId": "phone-2"},
    "POST /voyages/<voyage_id>/reporting-device/release": {"deviceId": "phone-1"},
    "POST /voyages/<voyage_id>/sof/sign-offs": {
        "portCall": "load",
        "entryIds": [build_sof_entry()["id"]],
        "signature": SIGNATURE,
    },
    "PUT /voyages/<voyage_id>/stowage": {"lines": []},
    "POST /voyages/<voyage_id>/tracking-links": {"label": "Port agent", "validDays": 7},
}


@pytest.mark.parametrize("route", PRIVATE_RECORD_ROUTES)
def test_private_record_is_found_only_by_its_organization(organization, route):
    method, rule = route.split()
    path = re.sub(r"<(\w+)>", lambda match: organization.get_path_id(rule, match[1]), rule)

    stranger_status, owner_status = (
        client.send_request(method, path, json=BODIES.get(route, {}), buffered=True).status_code
        for client in (create_admin("Corvo Tankers"), organization.admin)
    )

    assert stranger_status == 404
    assert owner_status != 404
    assert owner_status < 500
