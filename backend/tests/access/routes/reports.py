from tests.access.audiences import MEMBERS

ROUTES = {
    "GET /bookings/<booking_id>/confirmation.pdf": MEMBERS,
    "GET /bookings/<booking_id>/laytime.pdf": MEMBERS,
    "GET /bookings/<booking_id>/freight-statement.pdf": MEMBERS,
    "GET /voyages/<voyage_id>/sof.pdf": MEMBERS,
    "GET /voyages/<voyage_id>/tally.pdf": MEMBERS,
    "GET /voyages/<voyage_id>/stowage.pdf": MEMBERS,
}
