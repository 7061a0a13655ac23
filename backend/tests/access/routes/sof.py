from tests.access.audiences import MEMBERS, OPERATORS

ROUTES = {
    "GET /voyages/<voyage_id>/sof-entries": MEMBERS,
    "GET /voyages/<voyage_id>/sof": MEMBERS,
    "POST /voyages/<voyage_id>/sof/sign-offs": OPERATORS,
}
