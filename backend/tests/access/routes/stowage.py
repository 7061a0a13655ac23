from tests.access.audiences import MEMBERS, OPERATORS

ROUTES = {
    "GET /voyages/<voyage_id>/stowage": MEMBERS,
    "PUT /voyages/<voyage_id>/stowage": OPERATORS,
    "GET /voyages/<voyage_id>/stowage/suggestion": OPERATORS,
}
