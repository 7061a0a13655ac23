from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from keelway.core.database import db, insert_entity
from keelway.core.pagination import PagedStatement, PageQuery
from keelway.organizations.models import Membership, MembershipStatus
from keelway.organizations.permissions import Role
from keelway.organizations.schemas import MembershipPage

_MEMBERSHIP_STATEMENT = select(Membership).filter_by(
    org_id=bindparam("org_id"), user_id=bindparam("user_id")
)

_USER_MEMBERSHIPS_STATEMENT = PagedStatement(
    select(Membership)
    .filter_by(user_id=bindparam("user_id"), status=MembershipStatus.ACTIVE)
    .options(joinedload(Membership.organization)),
    Membership.id,
    is_descending=False,
)


def find_membership(org_id: str, user_id: str) -> Membership | None:
    """Return the membership, whether active or removed."""
    return db.session.scalar(_MEMBERSHIP_STATEMENT, {"org_id": org_id, "user_id": user_id})


def add_member(org_id: str, user_id: str, role: Role) -> Membership:
    membership = find_membership(org_id, user_id) or Membership(org_id=org_id, user_id=user_id)
    membership.role = role
    membership.status = MembershipStatus.ACTIVE
    return insert_entity(membership)


def list_user_memberships(user_id: str, query: PageQuery) -> MembershipPage:
    rows, next_cursor = _USER_MEMBERSHIPS_STATEMENT.fetch_page(query, user_id=user_id)
    return MembershipPage(items=[row.Membership for row in rows], next_cursor=next_cursor)
