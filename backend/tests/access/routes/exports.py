from tests.access.audiences import MEMBERS

ROUTES = {
    "GET /exports/vessels": MEMBERS,
    "GET /exports/bookings": MEMBERS,
}
