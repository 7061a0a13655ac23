from apiflask import APIBlueprint

from keelway.core.idempotency import accept_idempotency_key
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.sof import sign_off, views
from keelway.sof.schemas import SofEntryPage, SofEntryQuery, SofResponse, SofSignOffRequest

blueprint = APIBlueprint("sof", __name__)


@blueprint.get("/voyages/<voyage_id>/sof-entries")
@require_permission(Permission.READ)
@blueprint.input(SofEntryQuery, "query", arg_name="query")
@blueprint.output(SofEntryPage)
def list_sof_entries(actor: Actor, voyage_id: str, query: SofEntryQuery) -> SofEntryPage:
    return views.list_sof_entries(actor, voyage_id, query)


@blueprint.get("/voyages/<voyage_id>/sof")
@require_permission(Permission.READ)
@blueprint.output(SofResponse)
def get_sof(actor: Actor, voyage_id: str) -> SofResponse:
    return views.get_sof_response(actor, voyage_id)


@blueprint.post("/voyages/<voyage_id>/sof/sign-offs")
@require_permission(Permission.OPERATE)
@accept_idempotency_key
@blueprint.input(SofSignOffRequest, arg_name="body")
@blueprint.output(SofResponse, 201)
def sign_off_port_call(actor: Actor, voyage_id: str, body: SofSignOffRequest) -> SofResponse:
    sign_off.sign_off_port_call(actor, voyage_id, body)
    return views.get_sof_response(actor, voyage_id)
