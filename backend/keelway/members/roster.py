"""Lists and changes an organization's members.

Every change locks the organization first, so that concurrent changes cannot remove its last admin.
"""

from sqlalchemy import and_, bindparam, func, select

from keelway.accounts.models import User
from keelway.accounts.users import get_user
from keelway.core.database import db, fetch_row, lock_entity
from keelway.core.errors import ConflictError, NotFoundError
from keelway.core.i18n import _
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import PagedStatement, PageQuery
from keelway.core.sockets import enqueue_socket_disconnect, get_user_room
from keelway.members import messages
from keelway.members.schemas import MemberAction, MemberPage, MemberResponse
from keelway.organizations.access import Actor
from keelway.organizations.models import Membership, MembershipStatus, Organization
from keelway.organizations.permissions import Role

_IS_MEMBER = and_(
    Membership.org_id == bindparam("org_id"), Membership.status == MembershipStatus.ACTIVE
)
_LIST_STATEMENT = PagedStatement(
    select(
        build_model_column(
            MemberResponse,
            Membership,
            display_name=User.display_name,
            email=User.email,
            allowed_actions=func.json_array(),
        )
    )
    .join_from(Membership, User)
    .where(_IS_MEMBER),
    Membership.id,
    is_descending=False,
)
_ADMIN_COUNT_STATEMENT = select(func.count()).where(_IS_MEMBER, Membership.role == Role.ADMIN)


def list_members(actor: Actor, query: PageQuery) -> MemberPage:
    rows, next_cursor = _LIST_STATEMENT.fetch_page(query, org_id=actor.org_id)
    own_actions: list[MemberAction] = ["change_role"] if count_admins(actor.org_id) > 1 else []
    members: list[MemberResponse] = [row[0] for row in rows]
    for member in members:
        is_actor = member.user_id == actor.user_id
        member.allowed_actions = own_actions if is_actor else ["change_role", "remove"]
    return MemberPage(items=members, next_cursor=next_cursor)


def count_admins(org_id: str) -> int:
    admin_count: int = fetch_row(_ADMIN_COUNT_STATEMENT, org_id=org_id)[0]
    return admin_count


def change_role(actor: Actor, membership_id: str, role: Role) -> None:
    membership = _lock_membership(actor.org_id, id=membership_id)
    if membership.role == role:
        return
    _check_not_last_admin(membership)
    membership.role = role
    if membership.user_id != actor.user_id:
        messages.notify_role_changed(membership)
    enqueue_socket_disconnect(get_user_room(membership.user_id))


def remove_member(actor: Actor, membership_id: str) -> None:
    _end_membership(actor, _lock_membership(actor.org_id, id=membership_id))


def leave_organization(actor: Actor) -> None:
    _end_membership(actor, _lock_membership(actor.org_id, user_id=actor.user_id))


def _end_membership(actor: Actor, membership: Membership) -> None:
    _check_not_last_admin(membership)
    membership.status = MembershipStatus.REMOVED
    enqueue_socket_disconnect(get_user_room(membership.user_id))
    notify = (
        messages.notify_left if membership.user_id == actor.user_id else messages.notify_removed
    )
    notify(get_user(membership.user_id), membership)


def _lock_membership(org_id: str, **filters: str) -> Membership:
    lock_entity(Organization, org_id)
    membership = db.session.scalar(
        select(Membership)
        .filter_by(org_id=org_id, status=MembershipStatus.ACTIVE, **filters)
        .execution_options(populate_existing=True)
    )
    if membership is None:
        raise NotFoundError
    return membership


def _check_not_last_admin(membership: Membership) -> None:
    if membership.role == Role.ADMIN and count_admins(membership.org_id) == 1:
        raise ConflictError(
            "last_admin", _("An organization needs an admin. Make another member an admin first.")
        )
