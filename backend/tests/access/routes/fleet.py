from tests.access.audiences import MANAGERS, MEMBERS

ROUTES = {
    "GET /vessels": MEMBERS,
    "POST /vessels": MANAGERS,
    "GET /vessels/<vessel_id>": MEMBERS,
    "PATCH /vessels/<vessel_id>": MANAGERS,
    "POST /vessels/<vessel_id>/archive": MANAGERS,
}
