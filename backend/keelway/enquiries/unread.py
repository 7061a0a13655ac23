"""Per-user counts of unread messages."""

from sqlalchemy import and_, bindparam, delete, func, select
from sqlalchemy.dialects.mysql import insert

from keelway.core.database import execute_statement, fetch_rows
from keelway.enquiries.access import lock_visible_enquiry
from keelway.enquiries.models import EnquiryParty, EnquiryUnreadCount
from keelway.enquiries.schemas import EnquiryUnreadResponse
from keelway.organizations.access import Actor
from keelway.organizations.models import Membership, MembershipStatus

UNREAD_JOIN_CONDITION = and_(
    EnquiryUnreadCount.enquiry_id == EnquiryParty.enquiry_id,
    EnquiryUnreadCount.org_id == EnquiryParty.org_id,
)
_INCREMENT_STATEMENT = (
    insert(EnquiryUnreadCount)
    .from_select(
        ["user_id", "org_id", "enquiry_id"],
        select(Membership.user_id, Membership.org_id, bindparam("enquiry")).where(
            Membership.org_id == bindparam("organization"),
            Membership.status == MembershipStatus.ACTIVE,
        ),
    )
    .on_duplicate_key_update(unread_count=EnquiryUnreadCount.unread_count + 1)
)
_CLEAR_STATEMENT = delete(EnquiryUnreadCount).filter_by(
    user_id=bindparam("user_id"), org_id=bindparam("org_id"), enquiry_id=bindparam("enquiry_id")
)

_TOTALS_STATEMENT = (
    select(EnquiryParty.box, func.sum(EnquiryUnreadCount.unread_count).label("unread_count"))
    .join_from(EnquiryUnreadCount, EnquiryParty, UNREAD_JOIN_CONDITION)
    .where(
        EnquiryUnreadCount.user_id == bindparam("user_id"),
        EnquiryUnreadCount.org_id == bindparam("org_id"),
    )
    .group_by(EnquiryParty.box)
)


def increment_unread_counts(enquiry_id: str, org_id: str) -> None:
    """Add one unread message for each member of `org_id`."""
    execute_statement(_INCREMENT_STATEMENT, enquiry=enquiry_id, organization=org_id)


def mark_enquiry_read(actor: Actor, enquiry_id: str) -> None:
    clear_unread_count(actor, lock_visible_enquiry(actor, enquiry_id).id)


def clear_unread_count(actor: Actor, enquiry_id: str) -> None:
    execute_statement(
        _CLEAR_STATEMENT, user_id=actor.user_id, org_id=actor.org_id, enquiry_id=enquiry_id
    )


def count_unread_messages(actor: Actor) -> EnquiryUnreadResponse:
    rows = fetch_rows(_TOTALS_STATEMENT, user_id=actor.user_id, org_id=actor.org_id)
    return EnquiryUnreadResponse.model_validate({row.box: row.unread_count for row in rows})
