from tests.access.audiences import MEMBERS

ROUTES = {
    "GET /bookings/<booking_id>/laytime": MEMBERS,
    "GET /voyages/<voyage_id>/laytime": MEMBERS,
}
