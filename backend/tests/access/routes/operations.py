from tests.access.audiences import OPERATORS

ROUTES = {
    "POST /voyages/<voyage_id>/entries": OPERATORS,
    "POST /voyages/<voyage_id>/complete": OPERATORS,
}
