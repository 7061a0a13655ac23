from tests.access.audiences import MEMBERS, OPERATORS

ROUTES = {
    "POST /documents": OPERATORS,
    "GET /documents": MEMBERS,
    "GET /documents/summary": MEMBERS,
    "GET /documents/<document_id>": MEMBERS,
    "GET /documents/<document_id>/content": MEMBERS,
    "PATCH /documents/<document_id>": OPERATORS,
    "DELETE /documents/<document_id>": OPERATORS,
    "GET /documents/<document_id>/shares": OPERATORS,
    "PUT /documents/<document_id>/shares/<booking_id>": OPERATORS,
    "DELETE /documents/<document_id>/shares/<booking_id>": OPERATORS,
    "POST /documents/<document_id>/share-links": OPERATORS,
    "GET /documents/<document_id>/share-links": OPERATORS,
    "DELETE /share-links/<link_id>": OPERATORS,
}
