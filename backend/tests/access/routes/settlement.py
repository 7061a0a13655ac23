from tests.access.audiences import MANAGERS, MEMBERS

ROUTES = {
    "GET /bookings/<booking_id>/freight-statement": MEMBERS,
    "GET /bookings/<booking_id>/freight-statement/recalculation": MANAGERS,
    "POST /bookings/<booking_id>/freight-statement/reissue": MANAGERS,
    "POST /bookings/<booking_id>/freight-statement/pay": MANAGERS,
    "POST /bookings/<booking_id>/freight-statement/accept": MANAGERS,
    "POST /bookings/<booking_id>/freight-statement/record-payment": MANAGERS,
    "POST /bookings/<booking_id>/freight-statement/dispute": MANAGERS,
    "POST /bookings/<booking_id>/freight-statement/refer": MANAGERS,
}
