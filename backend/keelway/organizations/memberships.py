from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from keelway.accounts.models import User
from keelway.core.database import db, insert_entity
from keelway.core.pagination import PageQuery, fetch_page
from keelway.organizations.models import Membership, MembershipStatus
from keelway.organizations.permissions import Permission, Role, get_roles_with_permission
from keelway.organizations.schemas import MembershipPage


def find_membership(org_id: str, user_id: str) -> Membership | None:
    """Return the membership, whether active or removed."""
    return db.session.scalar(select(Membership).filter_by(org_id=org_id, user_id=user_id))


def add_member(org_id: str, user_id: str, role: Role) -> Membership:
    membership = find_membership(org_id, user_id) or Membership(org_id=org_id, user_id=user_id)
    membership.role = role
    membership.status = MembershipStatus.ACTIVE
    return insert_entity(membership)


def list_user_memberships(user_id: str, query: PageQuery) -> MembershipPage:
    statement = (
        select(Membership)
        .filter_by(user_id=user_id, status=MembershipStatus.ACTIVE)
        .options(joinedload(Membership.organization))
    )
    rows, next_cursor = fetch_page(statement, query, Membership.id, is_descending=False)
    return MembershipPage(items=[row.Membership for row in rows], next_cursor=next_cursor)


def list_users_with_permission(org_id: str, permission: Permission) -> Sequence[User]:
    return db.session.scalars(
        select(User)
        .join(Membership, Membership.user_id == User.id)
        .where(
            Membership.org_id == org_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.role.in_(get_roles_with_permission(permission)),
        )
    ).all()
