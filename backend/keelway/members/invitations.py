import secrets
from datetime import timedelta

from sqlalchemy import bindparam, delete, select

from keelway.accounts.models import User
from keelway.accounts.users import find_user_by_email, get_user
from keelway.core.clock import get_now
from keelway.core.columns import NOW
from keelway.core.database import (
    db,
    insert_entity,
    lock_entity,
)
from keelway.core.digests import calculate_digest
from keelway.core.errors import FieldError, NotFoundError
from keelway.core.i18n import _
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import PagedStatement, PageQuery
from keelway.members import messages
from keelway.members.schemas import (
    CreatedInvitationResponse,
    InvitationPage,
    InvitationRequest,
    InvitationResponse,
    ReceivedInvitationPage,
    ReceivedInvitationResponse,
)
from keelway.organizations.access import Actor
from keelway.organizations.memberships import add_member, find_membership
from keelway.organizations.models import Invitation, Membership, MembershipStatus, Organization
from keelway.organizations.schemas import OrganizationSummary

INVITATION_LIFETIME = timedelta(days=7)
# Omits 0, 1, I, L and O, which are easy to mistype.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 10

_DELETE_STATEMENT = (
    delete(Invitation)
    .filter_by(org_id=bindparam("org_id"), email=bindparam("email"))
    .execution_options(synchronize_session=False)
)
_LOCK_BY_CODE_STATEMENT = (
    select(Invitation)
    .filter_by(code_digest=bindparam("digest"), email=bindparam("email"))
    .where(Invitation.expires_at > bindparam("now"))
    .with_for_update()
)

_LIST_STATEMENT = PagedStatement(
    select(build_model_column(InvitationResponse, Invitation)).where(
        Invitation.org_id == bindparam("org_id"), Invitation.expires_at > NOW
    ),
    Invitation.id,
)
_RECEIVED_STATEMENT = PagedStatement(
    select(
        build_model_column(
            ReceivedInvitationResponse,
            Invitation,
            organization=build_model_column(OrganizationSummary, Organization),
        )
    )
    .join_from(Invitation, Organization)
    .join(User, User.email == Invitation.email)
    .where(User.id == bindparam("user_id"), Invitation.expires_at > NOW),
    Invitation.id,
)


def create_invitation(actor: Actor, body: InvitationRequest) -> CreatedInvitationResponse:
    """Invite an address, replacing its earlier invitation to the same organization."""
    organization = lock_entity(Organization, actor.org_id)
    invitee = find_user_by_email(body.email)
    membership = invitee and find_membership(actor.org_id, invitee.id)
    if membership and membership.status == MembershipStatus.ACTIVE:
        raise FieldError("email", _("This person is already a member."))

    db.session.execute(_DELETE_STATEMENT, {"org_id": actor.org_id, "email": body.email})
    code = "".join(secrets.choice(CODE_ALPHABET) for _index in range(CODE_LENGTH))
    invitation = insert_entity(
        Invitation(
            org_id=actor.org_id,
            email=body.email,
            role=body.role,
            code_digest=calculate_digest(code),
            expires_at=get_now() + INVITATION_LIFETIME,
        )
    )
    language = (invitee or get_user(actor.user_id)).language
    messages.send_invitation(invitation, organization, code, language)
    return CreatedInvitationResponse(
        id=invitation.id,
        email=invitation.email,
        role=invitation.role,
        expires_at=invitation.expires_at,
        invite_code=code,
    )


def list_invitations(actor: Actor, query: PageQuery) -> InvitationPage:
    rows, next_cursor = _LIST_STATEMENT.fetch_page(query, org_id=actor.org_id)
    return InvitationPage(items=[row[0] for row in rows], next_cursor=next_cursor)


def list_received_invitations(user_id: str, query: PageQuery) -> ReceivedInvitationPage:
    rows, next_cursor = _RECEIVED_STATEMENT.fetch_page(query, user_id=user_id)
    return ReceivedInvitationPage(items=[row[0] for row in rows], next_cursor=next_cursor)


def resend_invitation(actor: Actor, invitation_id: str) -> CreatedInvitationResponse:
    """Replace the invitation with a new one, because only its code's digest is stored."""
    invitation = _lock_invitation(actor, invitation_id)
    return create_invitation(actor, InvitationRequest(email=invitation.email, role=invitation.role))


def revoke_invitation(actor: Actor, invitation_id: str) -> None:
    db.session.delete(_lock_invitation(actor, invitation_id))


def accept_invitation(user_id: str, invite_code: str) -> Membership:
    user = get_user(user_id)
    normalized_code = "".join(filter(str.isalnum, invite_code)).upper()
    parameters = {
        "digest": calculate_digest(normalized_code),
        "email": user.email,
        "now": get_now(),
    }
    invitation = db.session.scalar(_LOCK_BY_CODE_STATEMENT, parameters)
    if invitation is None:
        raise FieldError(
            "inviteCode",
            _("This code is wrong, has expired or was sent to another e-mail address."),
        )
    return _add_invited_member(user, invitation)


def accept_received_invitation(user_id: str, invitation_id: str) -> Membership:
    """Accept without the code, because signing in has proved that the address is the user's."""
    user = get_user(user_id)
    invitation = lock_entity(Invitation, invitation_id)
    if invitation.email != user.email or invitation.expires_at <= get_now():
        raise NotFoundError
    return _add_invited_member(user, invitation)


def _add_invited_member(user: User, invitation: Invitation) -> Membership:
    db.session.delete(invitation)
    membership = find_membership(invitation.org_id, user.id)
    if membership and membership.status == MembershipStatus.ACTIVE:
        # Appointed by the back office since. The invited role could demote the last admin.
        return membership
    membership = add_member(invitation.org_id, user.id, invitation.role)
    messages.notify_joined(user, membership)
    return membership


def _lock_invitation(actor: Actor, invitation_id: str) -> Invitation:
    lock_entity(Organization, actor.org_id)
    invitation = lock_entity(Invitation, invitation_id)
    if invitation.org_id != actor.org_id:
        raise NotFoundError
    return invitation
