"""Per-user counts of unread messages."""

from sqlalchemy import and_, delete, func, select
from sqlalchemy.dialects.mysql import insert

from keelway.core.database import db
from keelway.enquiries.access import lock_visible_enquiry
from keelway.enquiries.models import EnquiryParty, EnquiryUnreadCount
from keelway.enquiries.schemas import EnquiryUnreadResponse
from keelway.organizations.access import Actor
from keelway.organizations.memberships import list_users_with_permission
from keelway.organizations.permissions import Permission

UNREAD_JOIN_CONDITION = and_(
    EnquiryUnreadCount.enquiry_id == EnquiryParty.enquiry_id,
    EnquiryUnreadCount.org_id == EnquiryParty.org_id,
)


def increment_unread_counts(enquiry_id: str, org_id: str) -> None:
    """Add one unread message for each member of `org_id`."""
    rows = [
        {"user_id": user.id, "org_id": org_id, "enquiry_id": enquiry_id}
        for user in list_users_with_permission(org_id, Permission.READ)
    ]
    if rows:
        statement = insert(EnquiryUnreadCount).values(rows)
        next_count = EnquiryUnreadCount.unread_count + 1
        db.session.execute(statement.on_duplicate_key_update(unread_count=next_count))


def mark_enquiry_read(actor: Actor, enquiry_id: str) -> None:
    clear_unread_count(actor, lock_visible_enquiry(actor, enquiry_id).id)


def clear_unread_count(actor: Actor, enquiry_id: str) -> None:
    db.session.execute(
        delete(EnquiryUnreadCount).filter_by(
            user_id=actor.user_id, org_id=actor.org_id, enquiry_id=enquiry_id
        )
    )


def count_unread_messages(actor: Actor) -> EnquiryUnreadResponse:
    rows = db.session.execute(
        select(EnquiryParty.box, func.sum(EnquiryUnreadCount.unread_count))
        .select_from(EnquiryUnreadCount)
        .join(EnquiryParty, UNREAD_JOIN_CONDITION)
        .where(
            EnquiryUnreadCount.user_id == actor.user_id, EnquiryUnreadCount.org_id == actor.org_id
        )
        .group_by(EnquiryParty.box)
    )
    return EnquiryUnreadResponse.model_validate(dict(rows.all()))
