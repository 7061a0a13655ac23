"""The deletion request: ends a user's access and memberships at once. `purge` follows later."""

from collections.abc import Collection, Sequence
from datetime import timedelta

from sqlalchemy import select

from keelway.accounts.models import User, UserSession
from keelway.accounts.sessions import revoke_session
from keelway.core.clock import get_now
from keelway.core.database import db, lock_entity
from keelway.core.i18n import _
from keelway.core.mail import enqueue_mail
from keelway.members.messages import notify_left, notify_role_changed
from keelway.organizations.models import Membership, MembershipStatus, Organization
from keelway.organizations.permissions import Role
from keelway.privacy.schemas import (
    DeletionPreviewResponse,
    DepartureOutcome,
    DepartureResponse,
    SuccessorCandidateResponse,
)
from keelway.privacy.unlisting import unlist_organization

# Two days less than the 30-day limit, so that a worker outage does not exceed it.
GRACE_PERIOD = timedelta(days=28)


def preview_deletion(user_id: str) -> DeletionPreviewResponse:
    return DeletionPreviewResponse(
        grace_period_days=GRACE_PERIOD.days,
        departures=[_describe_departure(membership) for membership in _list_memberships(user_id)],
    )


def request_deletion(user_id: str, successor_membership_ids: Collection[str]) -> None:
    """Never refuses. An id that is not a candidate in `preview_deletion` is ignored."""
    user = lock_entity(User, user_id)
    user.deletion_requested_at = get_now()
    user.is_sharing_location = False
    for membership in _list_memberships(user_id):
        lock_entity(Organization, membership.org_id)
        db.session.refresh(membership)
        if membership.status == MembershipStatus.ACTIVE:
            _end_membership(user, membership, successor_membership_ids)
    for session_id in db.session.scalars(select(UserSession.id).filter_by(user_id=user_id)).all():
        revoke_session(session_id)
    _send_confirmation(user)


def _end_membership(
    user: User, membership: Membership, successor_membership_ids: Collection[str]
) -> None:
    departure = _describe_departure(membership)
    membership.status = MembershipStatus.REMOVED
    if departure.outcome == DepartureOutcome.UNLISTED:
        unlist_organization(membership.org_id, user.id)
    for candidate in departure.candidates:
        if candidate.membership_id in successor_membership_ids:
            successor = lock_entity(Membership, candidate.membership_id)
            successor.role = Role.ADMIN
            notify_role_changed(successor)
    notify_left(user, membership)


def _describe_departure(membership: Membership) -> DepartureResponse:
    other_members = db.session.execute(
        select(Membership.id.label("membership_id"), Membership.role, User.display_name, User.email)
        .join(User, User.id == Membership.user_id)
        .where(
            Membership.org_id == membership.org_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.id != membership.id,
        )
        .order_by(Membership.id)
    ).all()
    outcome = DepartureOutcome.UNCHANGED
    candidates = []
    if not other_members:
        outcome = DepartureOutcome.UNLISTED
    elif membership.role == Role.ADMIN and all(row.role != Role.ADMIN for row in other_members):
        outcome = DepartureOutcome.NEEDS_ADMIN
        candidates = [SuccessorCandidateResponse.model_validate(row) for row in other_members]
    return DepartureResponse(
        org_id=membership.org_id,
        organization_name=membership.organization.name,
        outcome=outcome,
        candidates=candidates,
    )


def _list_memberships(user_id: str) -> Sequence[Membership]:
    """Return the active memberships in the lock order of their organizations."""
    return db.session.scalars(
        select(Membership)
        .filter_by(user_id=user_id, status=MembershipStatus.ACTIVE)
        .order_by(Membership.org_id)
    ).all()


def _send_confirmation(user: User) -> None:
    enqueue_mail(
        user.email,
        user.language,
        _("Your Keelway account will be deleted"),
        _(
            "You asked us to delete your account. You have left your organizations and are signed "
            "out on every device. We’ll erase your personal data on {date}.\n\n"
            "To keep your account, sign in before that day. You’ll need a new invitation to each "
            "organization.",
            date=(get_now() + GRACE_PERIOD).date(),
        ),
        user.id,
    )
