from tests.access.audiences import ADMINS, MEMBERS, USERS

ROUTES = {
    "GET /members": ADMINS,
    "PATCH /members/<membership_id>": ADMINS,
    "DELETE /members/<membership_id>": ADMINS,
    "DELETE /members/current": MEMBERS,
    "GET /invitations": ADMINS,
    "POST /invitations": ADMINS,
    "POST /invitations/<invitation_id>/resend": ADMINS,
    "DELETE /invitations/<invitation_id>": ADMINS,
    "POST /invitations/accept": USERS,
    "GET /me/invitations": USERS,
    "POST /me/invitations/<invitation_id>/accept": USERS,
}
