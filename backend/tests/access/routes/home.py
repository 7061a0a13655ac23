from tests.access.audiences import MEMBERS

ROUTES = {"GET /home": MEMBERS, "GET /home/tracking": MEMBERS}
