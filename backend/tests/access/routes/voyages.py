from tests.access.audiences import MANAGERS, MEMBERS

ROUTES = {
    "GET /voyages": MEMBERS,
    "POST /voyages": MANAGERS,
    "GET /voyages/<voyage_id>": MEMBERS,
    "PATCH /voyages/<voyage_id>": MANAGERS,
    "POST /voyages/<voyage_id>/publish": MANAGERS,
    "POST /voyages/<voyage_id>/close": MANAGERS,
}
