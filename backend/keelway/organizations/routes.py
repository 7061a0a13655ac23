from apiflask import APIBlueprint

from keelway.accounts.access import Identity, require_session
from keelway.core.idempotency import accept_idempotency_key
from keelway.core.pagination import PageQuery
from keelway.organizations import memberships, service
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.models import Organization
from keelway.organizations.permissions import Permission
from keelway.organizations.schemas import (
    MembershipPage,
    OrganizationPatch,
    OrganizationRequest,
    OrganizationResponse,
)

blueprint = APIBlueprint("organizations", __name__)


@blueprint.post("/organizations")
@require_session
@accept_idempotency_key
@blueprint.input(OrganizationRequest, arg_name="body")
@blueprint.output(OrganizationResponse, 201)
def create_organization(identity: Identity, body: OrganizationRequest) -> Organization:
    return service.create_organization(identity.user_id, body)


@blueprint.get("/me/memberships")
@require_session
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(MembershipPage)
def list_user_memberships(identity: Identity, query: PageQuery) -> MembershipPage:
    return memberships.list_user_memberships(identity.user_id, query)


@blueprint.patch("/organizations/current")
@require_permission(Permission.ADMINISTER)
@blueprint.input(OrganizationPatch, arg_name="body")
@blueprint.output(OrganizationResponse)
def update_organization(actor: Actor, body: OrganizationPatch) -> Organization:
    return service.update_organization(actor.org_id, body)
