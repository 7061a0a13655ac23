from tests.access.audiences import MEMBERS

ROUTES = {"GET /organizations/<org_id>/profile": MEMBERS}
