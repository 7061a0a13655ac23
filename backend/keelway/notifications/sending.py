"""Creates notifications in each recipient's language, and delivers them through the outbox."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from sqlalchemy import Executable, and_, bindparam, func, or_, select

from keelway.accounts.models import User
from keelway.core.clock import get_now
from keelway.core.database import AnyRow, fetch_rows, insert_rows
from keelway.core.i18n import Message, _
from keelway.core.ids import generate_id
from keelway.core.mail import enqueue_mail
from keelway.core.outbox import enqueue_message, register_outbox_handler
from keelway.core.settings import get_settings
from keelway.core.sockets import enqueue_socket_event, get_user_room
from keelway.core.status_events import EntityType
from keelway.integrations.registry import get_integrations
from keelway.notifications.links import build_deep_link, build_record_path
from keelway.notifications.models import Notification, NotificationCategory, NotificationPreference
from keelway.notifications.preferences import DEFAULT_CHANNELS
from keelway.notifications.schemas import NotificationResponse
from keelway.organizations.models import Membership, MembershipStatus
from keelway.organizations.permissions import Permission, get_roles_with_permission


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


_RECIPIENTS = select(
    User.id,
    User.email,
    User.language,
    *(
        func.coalesce(getattr(NotificationPreference, name), default).label(name)
        for name, default in DEFAULT_CHANNELS.items()
    ),
).outerjoin(
    NotificationPreference,
    and_(
        NotificationPreference.user_id == User.id,
        NotificationPreference.category == bindparam("category"),
    ),
)
_USER_STATEMENT = _RECIPIENTS.where(User.id == bindparam("user_id"))


def notify_members(
    org_id: str,
    permission: Permission,
    content: NotificationContent,
    except_user_id: str | None = None,
) -> None:
    """Notify the members of `org_id` whose role has `permission`."""
    statement = _build_members_statement(permission)
    members = fetch_rows(statement, org_id=org_id, category=content.category)
    _notify_recipients([each for each in members if each.id != except_user_id], org_id, content)


def notify_user(user_id: str, org_id: str, content: NotificationContent) -> None:
    recipients = fetch_rows(_USER_STATEMENT, user_id=user_id, category=content.category)
    _notify_recipients(recipients, org_id, content)


@cache
def _build_members_statement(permission: Permission) -> Executable:
    return _RECIPIENTS.join(Membership, Membership.user_id == User.id).where(
        Membership.org_id == bindparam("org_id"),
        Membership.status == MembershipStatus.ACTIVE,
        or_(*(Membership.role == role for role in get_roles_with_permission(permission))),
    )


def _notify_recipients(
    recipients: Sequence[AnyRow], org_id: str, content: NotificationContent
) -> None:
    """List the notification, and send it on the channels that each chose for its category."""
    rows = []
    for recipient in recipients:
        notification = NotificationResponse(
            id=generate_id(),
            user_id=recipient.id,
            org_id=org_id,
            kind=content.kind,
            entity_type=content.entity_type,
            entity_id=content.entity_id,
            title=content.title.render(recipient.language),
            body=content.body.render(recipient.language),
            read=False,
            is_silent=not recipient.is_push_enabled,
            at=get_now(),
        )
        rows.append(vars(notification) | {"subject_user_id": content.subject_user_id})
        _enqueue_alerts(recipient, notification, content)
    insert_rows(Notification, rows)


def _enqueue_alerts(
    recipient: AnyRow, notification: NotificationResponse, content: NotificationContent
) -> None:
    enqueue_socket_event([get_user_room(recipient.id)], "notification", notification)
    record_path = build_record_path(notification)
    if recipient.is_email_enabled:
        text = _(
            "{body}\n\nOpen in Keelway:\n{url}\n\nYou can turn these e-mails off in Settings.",
            body=content.body,
            url=get_settings().public_url + record_path,
        )
        enqueue_mail(recipient.email, recipient.language, content.title, text, recipient.id)
    if recipient.is_push_enabled and get_integrations().push_sender:
        push = {
            "user_id": recipient.id,
            "title": notification.title,
            "body": notification.body,
            "deep_link": build_deep_link(record_path),
        }
        enqueue_message("push", push, recipient.id)


@register_outbox_handler("push")
def deliver_push(user_id: str, title: str, body: str, deep_link: str) -> None:
    if push_sender := get_integrations().push_sender:
        push_sender.send_push(user_id, title, body, deep_link)
