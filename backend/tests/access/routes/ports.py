from tests.access.audiences import USERS

ROUTES = {"GET /ports": USERS, "GET /ports/<code>": USERS}
