"""Authorization of requests that act for an organization."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Any

from flask import g, request
from sqlalchemy import and_, bindparam, select

from keelway.accounts.access import View, declare_security, get_bearer_token
from keelway.accounts.models import UserSession
from keelway.accounts.sessions import decode_session_id
from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.errors import ForbiddenError, UnauthorizedError
from keelway.core.i18n import _
from keelway.organizations.models import (
    Membership,
    MembershipStatus,
    Organization,
    VerificationStatus,
)
from keelway.organizations.permissions import ROLE_PERMISSIONS, Permission, Role


@dataclass(frozen=True)
class Actor:
    """A user who acts as a member of one organization."""

    user_id: str
    org_id: str
    role: Role
    is_verified: bool

    def has_permission(self, permission: Permission) -> bool:
        return permission in ROLE_PERMISSIONS[self.role]


# Built once, because every request runs it.
_ACTOR_STATEMENT = (
    select(
        UserSession.user_id, Membership.org_id, Membership.role, Organization.verification_status
    )
    .outerjoin(
        Membership,
        and_(
            Membership.user_id == UserSession.user_id,
            Membership.org_id == bindparam("org_id"),
            Membership.status == MembershipStatus.ACTIVE,
        ),
    )
    .outerjoin(Organization, Organization.id == Membership.org_id)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


def authenticate_actor(token: str, org_id: str) -> Actor:
    parameters = {"session_id": decode_session_id(token), "org_id": org_id, "now": get_now()}
    row = db.session.connection().execute(_ACTOR_STATEMENT, parameters).first()
    if row is None:
        raise UnauthorizedError
    if row.role is None:
        raise ForbiddenError("membership_required", _("You aren’t a member of this organization."))
    is_verified = row.verification_status == VerificationStatus.VERIFIED
    return Actor(row.user_id, row.org_id, row.role, is_verified)


def check_permission(actor: Actor, permission: Permission) -> None:
    if not actor.has_permission(permission):
        raise ForbiddenError("permission_denied", _("Your role doesn’t allow this."))


def check_verified(actor: Actor) -> None:
    if not actor.is_verified:
        raise ForbiddenError(
            "verification_required",
            _("Your organization needs verification to publish or to confirm bookings."),
        )


def require_permission(permission: Permission) -> Callable[[View], View]:
    """Pass the member of the X-Organization-Id organization to the view as `actor`."""

    def decorate(view: View) -> View:
        @wraps(view)
        def authorize_request(**kwargs: Any) -> Any:
            org_id = request.headers.get("X-Organization-Id", "")
            actor = authenticate_actor(get_bearer_token(), org_id)
            g.user_id = actor.user_id
            check_permission(actor, permission)
            return view(actor=actor, **kwargs)

        return declare_security(authorize_request, "session", "organization")

    return decorate
