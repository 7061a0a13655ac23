from tests.access.audiences import MANAGERS, MEMBERS

ROUTES = {
    "GET /cargo-orders": MEMBERS,
    "POST /cargo-orders": MANAGERS,
    "GET /cargo-orders/<cargo_order_id>": MEMBERS,
    "PATCH /cargo-orders/<cargo_order_id>": MANAGERS,
    "POST /cargo-orders/<cargo_order_id>/open": MANAGERS,
    "POST /cargo-orders/<cargo_order_id>/close": MANAGERS,
    "POST /cargo-orders/<cargo_order_id>/reopen": MANAGERS,
    "POST /cargo-orders/<cargo_order_id>/repost": MANAGERS,
}
