from tests.access.audiences import ADMINS, USERS

ROUTES = {
    "POST /organizations": USERS,
    "GET /me/memberships": USERS,
    "POST /invitations": ADMINS,
    "POST /invitations/accept": USERS,
}
