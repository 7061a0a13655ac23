from tests.access.audiences import ANYONE, USERS

ROUTES = {
    "POST /auth/codes": ANYONE,
    "POST /auth/sessions": ANYONE,
    "DELETE /auth/sessions/current": USERS,
    "GET /me": USERS,
    "PATCH /me": USERS,
}
