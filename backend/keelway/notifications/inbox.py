from sqlalchemy import bindparam, func, select, update

from keelway.core.database import db, get_entity
from keelway.core.errors import NotFoundError
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import PagedStatement, PageQuery
from keelway.notifications.models import Notification, NotificationCategory
from keelway.notifications.schemas import NotificationPage, NotificationResponse, RecordReadRequest
from keelway.organizations.access import Actor

_LIST_STATEMENT = PagedStatement(
    select(build_model_column(NotificationResponse, Notification)).where(
        Notification.user_id == bindparam("user_id"), Notification.org_id == bindparam("org_id")
    ),
    Notification.id,
)
_UNREAD_STATEMENT = (
    select(Notification.org_id, func.count())
    .filter_by(user_id=bindparam("user_id"), read=False)
    .group_by(Notification.org_id)
)


def list_notifications(actor: Actor, query: PageQuery) -> NotificationPage:
    rows, next_cursor = _LIST_STATEMENT.fetch_page(
        query, user_id=actor.user_id, org_id=actor.org_id
    )
    return NotificationPage(items=[row[0] for row in rows], next_cursor=next_cursor)


def count_unread_by_organization(user_id: str) -> dict[str, int]:
    rows = db.session.execute(_UNREAD_STATEMENT, {"user_id": user_id})
    return {org_id: unread_count for org_id, unread_count in rows}  # noqa: C416


def mark_notification_read(actor: Actor, notification_id: str) -> Notification:
    notification = get_entity(Notification, notification_id)
    if (notification.user_id, notification.org_id) != (actor.user_id, actor.org_id):
        raise NotFoundError
    notification.read = True
    return notification


def mark_record_notifications_read(actor: Actor, record: RecordReadRequest) -> None:
    """Voyage notifications stay unread: a booking's screen does not show a tally discrepancy."""
    db.session.execute(
        update(Notification)
        .filter_by(user_id=actor.user_id, org_id=actor.org_id, read=False)
        .filter_by(entity_type=record.entity_type, entity_id=record.entity_id)
        .where(~Notification.kind.startswith(f"{NotificationCategory.VOYAGE}."))
        .values(read=True)
        .execution_options(synchronize_session=False)
    )


def mark_all_notifications_read(actor: Actor) -> None:
    db.session.execute(
        update(Notification)
        .filter_by(user_id=actor.user_id, org_id=actor.org_id, read=False)
        .values(read=True)
    )
