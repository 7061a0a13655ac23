from tests.access.audiences import MEMBERS, USERS

ROUTES = {
    "GET /notifications": MEMBERS,
    "GET /notifications/unread-counts": USERS,
    "POST /notifications/<notification_id>/read": MEMBERS,
    "POST /notifications/read-record": MEMBERS,
    "POST /notifications/read-all": MEMBERS,
    "GET /me/notification-preferences": USERS,
    "PATCH /me/notification-preferences": USERS,
}
