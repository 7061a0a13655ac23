from tests.access.audiences import MEMBERS

ROUTES = {
    "GET /voyages/<voyage_id>/sof-entries": MEMBERS,
}
