from apiflask import APIBlueprint
from flask_limiter import RouteLimit

from keelway.accounts.access import Identity, require_session
from keelway.core.pagination import PageQuery
from keelway.core.rate_limits import limiter
from keelway.members import invitations, roster
from keelway.members.schemas import (
    CreatedInvitationResponse,
    InvitationAcceptanceRequest,
    InvitationPage,
    InvitationRequest,
    MemberPage,
    MemberPatch,
    ReceivedInvitationPage,
)
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.models import Membership
from keelway.organizations.permissions import Permission
from keelway.organizations.schemas import MembershipResponse

INVITATION_RATE_LIMIT = "100 per day"

blueprint = APIBlueprint("members", __name__)


def limit_invitation_mail(actor: Actor) -> RouteLimit:
    return limiter.shared_limit(
        INVITATION_RATE_LIMIT, "invitations", key_func=lambda: actor.user_id
    )


@blueprint.get("/members")
@require_permission(Permission.ADMINISTER)
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(MemberPage)
def list_members(actor: Actor, query: PageQuery) -> MemberPage:
    return roster.list_members(actor, query)


@blueprint.patch("/members/<membership_id>")
@require_permission(Permission.ADMINISTER)
@blueprint.input(MemberPatch, arg_name="body")
@blueprint.output({}, 204)
def change_role(actor: Actor, membership_id: str, body: MemberPatch) -> None:
    roster.change_role(actor, membership_id, body.role)


@blueprint.delete("/members/<membership_id>")
@require_permission(Permission.ADMINISTER)
@blueprint.output({}, 204)
def remove_member(actor: Actor, membership_id: str) -> None:
    roster.remove_member(actor, membership_id)


@blueprint.delete("/members/current")
@require_permission(Permission.READ)
@blueprint.output({}, 204)
def leave_organization(actor: Actor) -> None:
    roster.leave_organization(actor)


@blueprint.get("/invitations")
@require_permission(Permission.ADMINISTER)
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(InvitationPage)
def list_invitations(actor: Actor, query: PageQuery) -> InvitationPage:
    return invitations.list_invitations(actor, query)


@blueprint.post("/invitations")
@require_permission(Permission.ADMINISTER)
@blueprint.input(InvitationRequest, arg_name="body")
@blueprint.output(CreatedInvitationResponse, 201)
def create_invitation(actor: Actor, body: InvitationRequest) -> CreatedInvitationResponse:
    with limit_invitation_mail(actor):
        return invitations.create_invitation(actor, body)


@blueprint.post("/invitations/<invitation_id>/resend")
@require_permission(Permission.ADMINISTER)
@blueprint.output(CreatedInvitationResponse, 201)
def resend_invitation(actor: Actor, invitation_id: str) -> CreatedInvitationResponse:
    with limit_invitation_mail(actor):
        return invitations.resend_invitation(actor, invitation_id)


@blueprint.delete("/invitations/<invitation_id>")
@require_permission(Permission.ADMINISTER)
@blueprint.output({}, 204)
def revoke_invitation(actor: Actor, invitation_id: str) -> None:
    invitations.revoke_invitation(actor, invitation_id)


@blueprint.post("/invitations/accept")
@require_session
@blueprint.input(InvitationAcceptanceRequest, arg_name="body")
@blueprint.output(MembershipResponse)
def accept_invitation(identity: Identity, body: InvitationAcceptanceRequest) -> Membership:
    return invitations.accept_invitation(identity.user_id, body.invite_code)


@blueprint.get("/me/invitations")
@require_session
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(ReceivedInvitationPage)
def list_received_invitations(identity: Identity, query: PageQuery) -> ReceivedInvitationPage:
    return invitations.list_received_invitations(identity.user_id, query)


@blueprint.post("/me/invitations/<invitation_id>/accept")
@require_session
@blueprint.output(MembershipResponse)
def accept_received_invitation(identity: Identity, invitation_id: str) -> Membership:
    return invitations.accept_received_invitation(identity.user_id, invitation_id)
