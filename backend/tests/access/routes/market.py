from tests.access.audiences import MEMBERS

ROUTES = {
    "GET /market/vessels": MEMBERS,
    "GET /market/cargo": MEMBERS,
    "GET /saved-searches": MEMBERS,
    "POST /saved-searches": MEMBERS,
    "PATCH /saved-searches/<search_id>": MEMBERS,
    "DELETE /saved-searches/<search_id>": MEMBERS,
}
