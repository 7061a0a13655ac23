from tests.access.audiences import ADMINS, MANAGERS, MEMBERS

ROUTES = {
    "GET /wallets": MEMBERS,
    "PUT /wallets/default": ADMINS,
    "GET /wallets/<wallet_id>/statement": MEMBERS,
    "GET /deposits": MEMBERS,
    "GET /transactions": MEMBERS,
    "GET /transactions/<transaction_id>": MEMBERS,
    "POST /top-ups": MANAGERS,
    "POST /withdrawals": MANAGERS,
}
