from tests.access.audiences import MEMBERS, OPERATORS

ROUTES = {
    "GET /voyages/<voyage_id>/plan": MEMBERS,
    "PUT /voyages/<voyage_id>/plan": OPERATORS,
}
