from datetime import timedelta

from dev.demo.context import Demo, set_clock_back
from dev.demo.logins import DEMO_LOGINS, DEMO_ORGANIZATIONS, DemoOrganization
from dev.verification import verify_organization
from keelway.accounts.models import User
from keelway.accounts.schemas import ProfilePatch
from keelway.accounts.users import get_or_create_user, update_profile
from keelway.core.i18n import SOURCE_LANGUAGE
from keelway.organizations.access import Actor
from keelway.organizations.memberships import add_member
from keelway.organizations.permissions import Role
from keelway.organizations.schemas import OrganizationRequest
from keelway.organizations.service import create_organization


def seed_organizations(demo: Demo) -> None:
    with set_clock_back(timedelta(days=180)):
        for entry in DEMO_ORGANIZATIONS:
            demo.admins[entry.key] = create_demo_organization(entry)

        for login in DEMO_LOGINS:
            user = create_demo_user(login.email, login.display_name)
            for key, role in login.roles.items():
                add_member(demo.admins[key].org_id, user.id, role)


def create_demo_organization(entry: DemoOrganization) -> Actor:
    """Return the admin."""
    admin = create_demo_user(entry.admin_email, entry.admin_name)
    body = OrganizationRequest(name=entry.name, type=entry.type, country=entry.country)
    organization = create_organization(admin.id, body)
    if entry.is_verified:
        verify_organization(organization.id)
    return Actor(admin.id, organization.id, Role.ADMIN, entry.is_verified)


def create_demo_user(email: str, display_name: str) -> User:
    user = get_or_create_user(email, SOURCE_LANGUAGE)
    return update_profile(user.id, ProfilePatch(display_name=display_name))
