from apiflask import APIBlueprint
from flask import Response

from keelway.core.idempotency import accept_idempotency_key
from keelway.core.pagination import PageQuery
from keelway.market import saved_searches
from keelway.market.models import MarketTab
from keelway.market.schemas import (
    ListingPage,
    MarketQuery,
    SavedSearchPage,
    SavedSearchPatch,
    SavedSearchRequest,
    SavedSearchResponse,
)
from keelway.market.search import search_listings
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission

blueprint = APIBlueprint("market", __name__)


@blueprint.get("/market/vessels")
@require_permission(Permission.READ)
@blueprint.input(MarketQuery, "query", arg_name="query")
@blueprint.output(ListingPage)
def search_vessels(actor: Actor, query: MarketQuery) -> Response:
    return Response(search_listings(MarketTab.VESSELS, query), mimetype="application/json")


@blueprint.get("/market/cargo")
@require_permission(Permission.READ)
@blueprint.input(MarketQuery, "query", arg_name="query")
@blueprint.output(ListingPage)
def search_cargo(actor: Actor, query: MarketQuery) -> Response:
    return Response(search_listings(MarketTab.CARGO, query), mimetype="application/json")


@blueprint.get("/saved-searches")
@require_permission(Permission.READ)
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(SavedSearchPage)
def list_saved_searches(actor: Actor, query: PageQuery) -> SavedSearchPage:
    return saved_searches.list_saved_searches(actor, query)


@blueprint.post("/saved-searches")
@require_permission(Permission.READ)
@accept_idempotency_key
@blueprint.input(SavedSearchRequest, arg_name="body")
@blueprint.output(SavedSearchResponse, 201)
def create_saved_search(actor: Actor, body: SavedSearchRequest) -> SavedSearchResponse:
    return saved_searches.create_saved_search(actor, body)


@blueprint.patch("/saved-searches/<search_id>")
@require_permission(Permission.READ)
@blueprint.input(SavedSearchPatch, arg_name="body")
@blueprint.output(SavedSearchResponse)
def rename_saved_search(
    actor: Actor, search_id: str, body: SavedSearchPatch
) -> SavedSearchResponse:
    return saved_searches.rename_saved_search(actor, search_id, body.name)


@blueprint.delete("/saved-searches/<search_id>")
@require_permission(Permission.READ)
@blueprint.output({}, 204)
def delete_saved_search(actor: Actor, search_id: str) -> None:
    saved_searches.delete_saved_search(actor, search_id)
