from tests.access.audiences import ANYONE, USERS

ROUTES = {
    "POST /auth/codes": ANYONE,
    "POST /auth/sessions": ANYONE,
    "DELETE /auth/sessions/current": USERS,
    "GET /me": USERS,
    "PATCH /me": USERS,
    "POST /auth/passkey-options": ANYONE,
    "POST /auth/passkey-sessions": ANYONE,
    "GET /me/devices": USERS,
    "DELETE /me/devices/<device_id>": USERS,
    "POST /me/passkey-options": USERS,
    "POST /me/passkeys": USERS,
    "GET /me/passkeys": USERS,
    "DELETE /me/passkeys/<passkey_id>": USERS,
}
