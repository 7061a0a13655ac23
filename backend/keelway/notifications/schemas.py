from datetime import datetime

from keelway.core.pagination import Page
from keelway.core.schemas import ResponseModel
from keelway.core.sockets import declare_socket_payload
from keelway.core.status_events import EntityType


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
    at: datetime


class NotificationPage(Page[NotificationResponse]):
    pass


class UnreadCountsResponse(ResponseModel):
    counts_by_org_id: dict[str, int]
