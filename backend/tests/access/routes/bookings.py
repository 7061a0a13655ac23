from tests.access.audiences import MANAGERS, MEMBERS

ROUTES = {
    "GET /bookings": MEMBERS,
    "POST /bookings": MANAGERS,
    "GET /bookings/<booking_id>": MEMBERS,
    "POST /bookings/<booking_id>/confirm": MANAGERS,
    "POST /bookings/<booking_id>/pay-deposit": MANAGERS,
    "POST /bookings/<booking_id>/reject": MANAGERS,
    "POST /bookings/<booking_id>/cancel": MANAGERS,
    "POST /bookings/<booking_id>/propose-cancellation": MANAGERS,
    "POST /bookings/<booking_id>/withdraw-cancellation": MANAGERS,
    "POST /bookings/<booking_id>/agree-cancellation": MANAGERS,
    "POST /bookings/<booking_id>/decline-cancellation": MANAGERS,
    "POST /voyages/<voyage_id>/cancel": MANAGERS,
    "POST /cargo-orders/<cargo_order_id>/cancel": MANAGERS,
}
