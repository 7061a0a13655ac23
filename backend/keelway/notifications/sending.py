"""Creates notifications in each recipient's language, and delivers them through the outbox."""

from dataclasses import dataclass

from keelway.accounts.models import User
from keelway.core.database import insert_entity
from keelway.core.i18n import Message, _
from keelway.core.mail import enqueue_mail
from keelway.core.outbox import enqueue_message, register_outbox_handler
from keelway.core.settings import get_settings
from keelway.core.sockets import enqueue_socket_event, get_user_room
from keelway.core.status_events import EntityType
from keelway.integrations.registry import get_integrations
from keelway.notifications.links import build_deep_link, build_record_path
from keelway.notifications.models import Notification, NotificationCategory
from keelway.notifications.preferences import get_preference
from keelway.notifications.schemas import NotificationResponse
from keelway.organizations.memberships import list_users_with_permission
from keelway.organizations.permissions import Permission


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    kind: str
    entity_type: EntityType
    entity_id: str
    title: Message
    body: Message
    subject_user_id: str | None = None

    @property
    def category(self) -> NotificationCategory:
        return NotificationCategory(self.kind.partition(".")[0])


def notify_members(
    org_id: str,
    permission: Permission,
    content: NotificationContent,
    except_user_id: str | None = None,
) -> None:
    """Notify the members of `org_id` whose role has `permission`."""
    for user in list_users_with_permission(org_id, permission):
        if user.id != except_user_id:
            notify_user(user, org_id, content)


def notify_user(user: User, org_id: str, content: NotificationContent) -> None:
    """List the notification, and send it on the channels that `user` chose for its category."""
    preference = get_preference(user.id, content.category)
    notification = insert_entity(
        Notification(
            user_id=user.id,
            org_id=org_id,
            kind=content.kind,
            entity_type=content.entity_type,
            entity_id=content.entity_id,
            title=content.title.render(user.language),
            body=content.body.render(user.language),
            subject_user_id=content.subject_user_id,
            is_silent=not preference.is_push_enabled,
        )
    )
    enqueue_socket_event(
        [get_user_room(user.id)], "notification", NotificationResponse.model_validate(notification)
    )
    record_path = build_record_path(notification)
    if preference.is_email_enabled:
        text = _(
            "{body}\n\nOpen in Keelway:\n{url}\n\nYou can turn these e-mails off in Settings.",
            body=content.body,
            url=get_settings().public_url + record_path,
        )
        enqueue_mail(user.email, user.language, content.title, text, user.id)
    if preference.is_push_enabled and get_integrations().push_sender:
        push = {
            "user_id": user.id,
            "title": notification.title,
            "body": notification.body,
            "deep_link": build_deep_link(record_path),
        }
        enqueue_message("push", push, user.id)


@register_outbox_handler("push")
def deliver_push(user_id: str, title: str, body: str, deep_link: str) -> None:
    if push_sender := get_integrations().push_sender:
        push_sender.send_push(user_id, title, body, deep_link)
