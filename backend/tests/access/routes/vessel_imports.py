from tests.access.audiences import MANAGERS

ROUTES = {"POST /vessel-imports": MANAGERS}
