from keelway.accounts.models import User
from keelway.core.i18n import Message, _
from keelway.core.mail import enqueue_mail
from keelway.core.settings import get_settings
from keelway.core.status_events import EntityType
from keelway.notifications.sending import NotificationContent, notify_members, notify_user
from keelway.organizations.models import Invitation, Membership, Organization
from keelway.organizations.permissions import Permission, Role

ROLE_NAMES = {
    Role.ADMIN: _("Admin"),
    Role.MANAGER: _("Manager"),
    Role.OPERATOR: _("Operator"),
    Role.VIEWER: _("Viewer"),
}


def send_invitation(
    invitation: Invitation, organization: Organization, code: str, language: str
) -> None:
    enqueue_mail(
        invitation.email,
        language,
        _("Join {organization} on Keelway", organization=organization.name),
        _(
            "{organization} invited you to Keelway with the role {role}.\n\n"
            "Open this link on your phone:\n{url}\n\n"
            "Or sign in to the app with this address, choose Join and enter the code {code}. "
            "It works once, for 7 days.",
            organization=organization.name,
            role=ROLE_NAMES[invitation.role],
            url=f"{get_settings().public_url}/join/{code}",
            code=code,
        ),
    )


def notify_joined(user: User, membership: Membership) -> None:
    body = _(
        "{name} joined {organization} with the role {role}.",
        name=user.display_name or user.email,
        organization=membership.organization.name,
        role=ROLE_NAMES[membership.role],
    )
    content = _build_content(membership, "member_joined", _("New member"), body)
    notify_members(membership.org_id, Permission.ADMINISTER, content, user.id)


def notify_left(user: User, membership: Membership) -> None:
    body = _(
        "{name} left {organization}.",
        name=user.display_name or user.email,
        organization=membership.organization.name,
    )
    content = _build_content(membership, "member_left", _("A member left"), body)
    notify_members(membership.org_id, Permission.ADMINISTER, content, user.id)


def notify_role_changed(membership: Membership) -> None:
    body = _(
        "Your role at {organization} is now {role}.",
        organization=membership.organization.name,
        role=ROLE_NAMES[membership.role],
    )
    content = _build_content(membership, "role_changed", _("Your role changed"), body)
    notify_user(membership.user_id, membership.org_id, content)


def notify_removed(user: User, membership: Membership) -> None:
    """Sends mail, because a removed member cannot open the organization's notifications."""
    name = membership.organization.name
    enqueue_mail(
        user.email,
        user.language,
        _("You’re no longer a member of {organization}", organization=name),
        _("An admin removed you from {organization} on Keelway.", organization=name),
        user.id,
    )


def _build_content(
    membership: Membership, event: str, title: Message, body: Message
) -> NotificationContent:
    return NotificationContent(
        kind=f"organization.{event}",
        entity_type=EntityType.ORGANIZATION,
        entity_id=membership.org_id,
        title=title,
        body=body,
        subject_user_id=membership.user_id,
    )
