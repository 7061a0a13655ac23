from tests.access.audiences import MEMBERS

ROUTES = {
    "GET /cargo-orders/<cargo_order_id>/matches": MEMBERS,
    "GET /voyages/<voyage_id>/matches": MEMBERS,
    "GET /vessels/<vessel_id>/matches": MEMBERS,
}
