"""The links that open a notification's record in the app."""

from urllib.parse import urlencode

from keelway.notifications.schemas import NotificationResponse


def build_record_path(notification: NotificationResponse) -> str:
    query = urlencode({"orgId": notification.org_id, "notificationId": notification.id})
    return f"/open/{notification.entity_type}/{notification.entity_id}?{query}"


def build_deep_link(path: str) -> str:
    return f"keelway://{path.removeprefix('/')}"
