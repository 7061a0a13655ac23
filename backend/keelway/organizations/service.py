from keelway.core.database import get_entity, insert_entity
from keelway.organizations.memberships import add_member
from keelway.organizations.models import Organization
from keelway.organizations.permissions import Role
from keelway.organizations.schemas import OrganizationRequest


def create_organization(user_id: str, body: OrganizationRequest) -> Organization:
    organization = insert_entity(Organization(**body.model_dump()))
    add_member(organization.id, user_id, Role.ADMIN)
    return organization


def get_organization(org_id: str) -> Organization:
    return get_entity(Organization, org_id)
