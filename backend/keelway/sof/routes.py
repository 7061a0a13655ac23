from apiflask import APIBlueprint

from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.sof import reading
from keelway.sof.schemas import SofEntryPage, SofEntryQuery

blueprint = APIBlueprint("sof", __name__)


@blueprint.get("/voyages/<voyage_id>/sof-entries")
@require_permission(Permission.READ)
@blueprint.input(SofEntryQuery, "query", arg_name="query")
@blueprint.output(SofEntryPage)
def list_sof_entries(actor: Actor, voyage_id: str, query: SofEntryQuery) -> SofEntryPage:
    return reading.list_sof_entries(actor, voyage_id, query)
