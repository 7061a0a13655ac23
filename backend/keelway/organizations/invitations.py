import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from keelway.accounts.users import find_user_by_email, get_user
from keelway.core.clock import get_now
from keelway.core.database import db, insert_entity, lock_entity
from keelway.core.digests import calculate_digest
from keelway.core.errors import FieldError
from keelway.core.i18n import _
from keelway.core.mail import enqueue_mail
from keelway.organizations.access import Actor
from keelway.organizations.memberships import add_member, find_membership
from keelway.organizations.models import Invitation, Membership, MembershipStatus, Organization
from keelway.organizations.schemas import CreatedInvitationResponse, InvitationRequest

INVITATION_LIFETIME = timedelta(days=7)
# Omits 0, 1, I, L and O, which are easy to mistype.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 10


def create_invitation(actor: Actor, body: InvitationRequest) -> CreatedInvitationResponse:
    """Invite an address, replacing its earlier invitation to the same organization."""
    organization = lock_entity(Organization, actor.org_id)
    invitee = find_user_by_email(body.email)
    membership = invitee and find_membership(actor.org_id, invitee.id)
    if membership and membership.status == MembershipStatus.ACTIVE:
        raise FieldError("email", _("This person is already a member."))

    db.session.execute(delete(Invitation).filter_by(org_id=actor.org_id, email=body.email))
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
    enqueue_mail(
        body.email,
        (invitee or get_user(actor.user_id)).language,
        _("Join {organization} on Keelway", organization=organization.name),
        _(
            "{organization} invited you to Keelway. Sign in with this address, choose Join and "
            "enter the code {code}. It works once, for 7 days.",
            organization=organization.name,
            code=code,
        ),
    )
    return CreatedInvitationResponse(
        id=invitation.id,
        email=invitation.email,
        role=invitation.role,
        expires_at=invitation.expires_at,
        invite_code=code,
    )


def accept_invitation(user_id: str, invite_code: str) -> Membership:
    normalized_code = "".join(filter(str.isalnum, invite_code)).upper()
    invitation = db.session.scalar(
        select(Invitation)
        .filter_by(code_digest=calculate_digest(normalized_code), email=get_user(user_id).email)
        .where(Invitation.expires_at > get_now())
        .with_for_update()
    )
    if invitation is None:
        raise FieldError(
            "inviteCode",
            _("This code is wrong, has expired or was sent to another e-mail address."),
        )
    db.session.delete(invitation)
    return add_member(invitation.org_id, user_id, invitation.role)
