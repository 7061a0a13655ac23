from tests.access.audiences import MEMBERS, OPERATORS

ROUTES = {
    "GET /voyages/<voyage_id>/tracking": MEMBERS,
    "GET /voyages/<voyage_id>/positions": MEMBERS,
    "GET /voyages/<voyage_id>/reporting-device": OPERATORS,
    "POST /voyages/<voyage_id>/reporting-device/claim": OPERATORS,
    "POST /voyages/<voyage_id>/reporting-device/release": OPERATORS,
    "GET /voyages/<voyage_id>/tracking-links": OPERATORS,
    "POST /voyages/<voyage_id>/tracking-links": OPERATORS,
    "DELETE /tracking-links/<link_id>": OPERATORS,
}
