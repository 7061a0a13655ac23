from tests.access.audiences import MEMBERS

ROUTES = {
    "GET /voyages/<voyage_id>/tally-entries": MEMBERS,
    "GET /voyages/<voyage_id>/tally": MEMBERS,
}
