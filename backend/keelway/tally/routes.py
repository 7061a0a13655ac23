from apiflask import APIBlueprint

from keelway.core.pagination import PageQuery
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.tally import views
from keelway.tally.schemas import TallyEntryPage, TallyResponse

blueprint = APIBlueprint("tally", __name__)


@blueprint.get("/voyages/<voyage_id>/tally-entries")
@require_permission(Permission.READ)
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(TallyEntryPage)
def list_tally_entries(actor: Actor, voyage_id: str, query: PageQuery) -> TallyEntryPage:
    return views.list_tally_entries(actor, voyage_id, query)


@blueprint.get("/voyages/<voyage_id>/tally")
@require_permission(Permission.READ)
@blueprint.output(TallyResponse)
def get_tally(actor: Actor, voyage_id: str) -> TallyResponse:
    return views.get_tally_response(actor, voyage_id)
