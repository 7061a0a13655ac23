from tests.access.audiences import MANAGERS, MEMBERS

ROUTES = {
    "GET /enquiries": MEMBERS,
    "POST /enquiries": MANAGERS,
    "GET /enquiries/unread-counts": MEMBERS,
    "GET /enquiries/<enquiry_id>": MEMBERS,
    "POST /enquiries/<enquiry_id>/read": MEMBERS,
    "GET /enquiries/<enquiry_id>/messages": MEMBERS,
    "POST /enquiries/<enquiry_id>/messages": MANAGERS,
    "POST /enquiries/<enquiry_id>/cargo-order": MANAGERS,
    "POST /enquiries/<enquiry_id>/decline": MANAGERS,
    "POST /enquiries/<enquiry_id>/close": MANAGERS,
    "POST /enquiries/<enquiry_id>/quotes": MANAGERS,
    "GET /quotes/<quote_id>": MEMBERS,
    "POST /quotes/<quote_id>/accept": MANAGERS,
}
