"""Appoints an admin for an organization that has none."""

from sqlalchemy import select

from keelway.accounts.models import User
from keelway.accounts.users import get_or_create_user
from keelway.back_office.access import check_no_conflict_of_interest
from keelway.back_office.models import Decision, DecisionKind
from keelway.back_office.queues import select_members, select_organizations_without_admin
from keelway.core.database import db, lock_entity
from keelway.core.errors import ConflictError, FieldError
from keelway.core.i18n import SOURCE_LANGUAGE, _
from keelway.core.mail import enqueue_mail
from keelway.core.status_events import EntityType
from keelway.notifications.sending import NotificationContent, notify_members
from keelway.organizations.memberships import add_member
from keelway.organizations.models import Organization
from keelway.organizations.permissions import Permission, Role


def check_admin_needed(org_id: str) -> None:
    statement = select_organizations_without_admin().where(Organization.id == org_id)
    if not db.session.scalar(select(statement.exists())):
        raise ConflictError("status_changed", _("This organization no longer needs an admin."))


def appoint_admin(reviewer_id: str, org_id: str, email: str, reason: str) -> None:
    """`email` must belong to a member, unless the organization has none."""
    organization = lock_entity(Organization, org_id)
    check_no_conflict_of_interest(reviewer_id, org_id)
    check_admin_needed(org_id)
    members = db.session.scalars(select_members(org_id)).all()
    if members and email not in {member.email for member in members}:
        raise FieldError("email", _("Choose one of the organization’s members."))
    appointee = get_or_create_user(email, SOURCE_LANGUAGE)
    if appointee.id == reviewer_id:
        raise FieldError("email", _("You can’t appoint yourself. Ask a colleague."))
    if appointee.deletion_requested_at:
        raise FieldError("email", _("This person has asked for their account to be deleted."))

    add_member(org_id, appointee.id, Role.ADMIN)
    _announce_appointment(organization, appointee)
    db.session.add(
        Decision(
            kind=DecisionKind.ADMIN_APPOINTED,
            reviewer_id=reviewer_id,
            org_id=org_id,
            appointee_id=appointee.id,
            reason=reason,
        )
    )


def _announce_appointment(organization: Organization, appointee: User) -> None:
    content = NotificationContent(
        kind="organization.admin_appointed",
        entity_type=EntityType.ORGANIZATION,
        entity_id=organization.id,
        title=_("{name} has a new admin", name=organization.name),
        body=_("Keelway appointed an admin because the organization had none."),
    )
    notify_members(organization.id, Permission.READ, content)
    # The appointee may never have used the app.
    enqueue_mail(
        appointee.email,
        appointee.language,
        _("You’re now the admin of {name}", name=organization.name),
        _(
            "Keelway has made you the admin of {name}. Sign in to the app with this address to "
            "manage its members, funds and bookings.",
            name=organization.name,
        ),
        appointee.id,
    )
