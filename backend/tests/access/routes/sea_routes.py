from tests.access.audiences import USERS

ROUTES = {"GET /sea-routes": USERS}
