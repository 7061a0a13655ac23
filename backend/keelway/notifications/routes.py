from apiflask import APIBlueprint

from keelway.accounts.access import Identity, require_session
from keelway.core.pagination import PageQuery
from keelway.notifications import inbox, preferences
from keelway.notifications.models import Notification
from keelway.notifications.schemas import (
    NotificationPage,
    NotificationPreferencePage,
    NotificationPreferencePatch,
    NotificationResponse,
    RecordReadRequest,
    UnreadCountsResponse,
)
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@require_permission(Permission.READ)
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(NotificationPage)
def list_notifications(actor: Actor, query: PageQuery) -> NotificationPage:
    return inbox.list_notifications(actor, query)


@blueprint.get("/notifications/unread-counts")
@require_session
@blueprint.output(UnreadCountsResponse)
def count_unread_notifications(identity: Identity) -> UnreadCountsResponse:
    return UnreadCountsResponse(
        counts_by_org_id=inbox.count_unread_by_organization(identity.user_id)
    )


@blueprint.post("/notifications/<notification_id>/read")
@require_permission(Permission.READ)
@blueprint.output(NotificationResponse)
def mark_notification_read(actor: Actor, notification_id: str) -> Notification:
    return inbox.mark_notification_read(actor, notification_id)


@blueprint.post("/notifications/read-record")
@require_permission(Permission.READ)
@blueprint.input(RecordReadRequest, arg_name="body")
@blueprint.output({}, 204)
def mark_record_notifications_read(actor: Actor, body: RecordReadRequest) -> None:
    inbox.mark_record_notifications_read(actor, body)


@blueprint.post("/notifications/read-all")
@require_permission(Permission.READ)
@blueprint.output({}, 204)
def mark_all_notifications_read(actor: Actor) -> None:
    inbox.mark_all_notifications_read(actor)


@blueprint.get("/me/notification-preferences")
@require_session
@blueprint.output(NotificationPreferencePage)
def list_preferences(identity: Identity) -> NotificationPreferencePage:
    return NotificationPreferencePage(items=preferences.list_preferences(identity.user_id))


@blueprint.patch("/me/notification-preferences")
@require_session
@blueprint.input(NotificationPreferencePatch, arg_name="body")
@blueprint.output(NotificationPreferencePage)
def update_preference(
    identity: Identity, body: NotificationPreferencePatch
) -> NotificationPreferencePage:
    preferences.update_preference(identity.user_id, body)
    return NotificationPreferencePage(items=preferences.list_preferences(identity.user_id))
