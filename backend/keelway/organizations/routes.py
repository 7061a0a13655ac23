from apiflask import APIBlueprint

from keelway.accounts.access import Identity, require_session
from keelway.core.pagination import PageQuery
from keelway.organizations import invitations, memberships, service
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.models import Membership, Organization
from keelway.organizations.permissions import Permission
from keelway.organizations.schemas import (
    CreatedInvitationResponse,
    InvitationAcceptanceRequest,
    InvitationRequest,
    MembershipPage,
    MembershipResponse,
    OrganizationRequest,
    OrganizationResponse,
)

blueprint = APIBlueprint("organizations", __name__)


@blueprint.post("/organizations")
@require_session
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


@blueprint.post("/invitations")
@require_permission(Permission.ADMINISTER)
@blueprint.input(InvitationRequest, arg_name="body")
@blueprint.output(CreatedInvitationResponse, 201)
def create_invitation(actor: Actor, body: InvitationRequest) -> CreatedInvitationResponse:
    return invitations.create_invitation(actor, body)


@blueprint.post("/invitations/accept")
@require_session
@blueprint.input(InvitationAcceptanceRequest, arg_name="body")
@blueprint.output(MembershipResponse)
def accept_invitation(identity: Identity, body: InvitationAcceptanceRequest) -> Membership:
    return invitations.accept_invitation(identity.user_id, body.invite_code)
