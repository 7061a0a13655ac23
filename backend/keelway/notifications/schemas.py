from datetime import datetime

from keelway.core.pagination import Page
from keelway.core.schemas import EntityId, RequestModel, ResponseModel
from keelway.core.sockets import declare_socket_payload
from keelway.core.status_events import EntityType
from keelway.notifications.models import NotificationCategory


@declare_socket_payload("notification")
class NotificationResponse(ResponseModel):
    id: str
    user_id: str
    org_id: str
    kind: str
    entity_type: EntityType
    entity_id: str
    title: str
    body: str
    read: bool
    is_silent: bool
    at: datetime


class NotificationPage(Page[NotificationResponse]):
    pass


class RecordReadRequest(RequestModel):
    entity_type: EntityType
    entity_id: EntityId


class UnreadCountsResponse(ResponseModel):
    counts_by_org_id: dict[str, int]


class NotificationPreferencePatch(RequestModel):
    category: NotificationCategory
    is_push_enabled: bool | None = None
    is_email_enabled: bool | None = None


class NotificationPreferenceResponse(ResponseModel):
    category: NotificationCategory
    is_push_enabled: bool
    is_email_enabled: bool


class NotificationPreferencePage(Page[NotificationPreferenceResponse]):
    pass
