from tests.access.audiences import ADMINS, USERS

ROUTES = {
    "POST /organizations": USERS,
    "GET /me/memberships": USERS,
    "PATCH /organizations/current": ADMINS,
}
