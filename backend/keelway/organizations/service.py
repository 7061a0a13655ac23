from keelway.core.database import get_entity, insert_entity, lock_entity
from keelway.core.errors import FieldError
from keelway.core.i18n import _
from keelway.organizations.memberships import add_member
from keelway.organizations.models import Organization, VerificationStatus
from keelway.organizations.permissions import Role
from keelway.organizations.schemas import OrganizationPatch, OrganizationRequest

# Verification vouches for these, so they are fixed from submission until rejection or revocation.
VERIFIED_ATTRIBUTES = ("name", "country")
LOCKED_STATUSES = (VerificationStatus.PENDING, VerificationStatus.VERIFIED)


def create_organization(user_id: str, body: OrganizationRequest) -> Organization:
    organization = insert_entity(Organization(**body.model_dump()))
    add_member(organization.id, user_id, Role.ADMIN)
    return organization


def get_organization(org_id: str) -> Organization:
    return get_entity(Organization, org_id)


def update_organization(org_id: str, patch: OrganizationPatch) -> Organization:
    organization = lock_entity(Organization, org_id)
    is_locked = organization.verification_status in LOCKED_STATUSES
    for name, value in patch.model_dump(exclude_none=True).items():
        if is_locked and name in VERIFIED_ATTRIBUTES and value != getattr(organization, name):
            message = _("This can’t change while the organization is verified or in review.")
            raise FieldError(name, message, "identity_locked")
        setattr(organization, name, value)
    return organization
