from tests.access.audiences import ADMINS, MEMBERS

ROUTES = {
    "GET /verification": MEMBERS,
    "POST /verification": ADMINS,
}
