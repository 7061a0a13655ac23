from tests.access.audiences import USERS

ROUTES = {"GET /me/export": USERS, "GET /me/deletion": USERS, "POST /me/deletion": USERS}
