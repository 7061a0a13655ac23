from sqlalchemy import bindparam, func, select

from keelway.core.database import AnyRow, db, get_entity, insert_entity
from keelway.core.errors import ConflictError, NotFoundError
from keelway.core.i18n import _
from keelway.core.pagination import PagedStatement, PageQuery
from keelway.market.models import SavedSearch
from keelway.market.schemas import (
    SavedFilters,
    SavedSearchPage,
    SavedSearchRequest,
    SavedSearchResponse,
)
from keelway.organizations.access import Actor
from keelway.ports.schemas import get_port_summary

MAX_SAVED_SEARCH_COUNT = 50

_LIST_STATEMENT = PagedStatement(
    select(SavedSearch.id, SavedSearch.name, SavedSearch.tab, SavedSearch.filters).filter_by(
        user_id=bindparam("user_id"), org_id=bindparam("org_id")
    ),
    SavedSearch.id,
)


def create_saved_search(actor: Actor, body: SavedSearchRequest) -> SavedSearchResponse:
    owner = {"user_id": actor.user_id, "org_id": actor.org_id}
    search_count = db.session.execute(select(func.count(SavedSearch.id)).filter_by(**owner))
    if search_count.scalar_one() >= MAX_SAVED_SEARCH_COUNT:
        raise ConflictError(
            "limit_reached",
            _("You can save {limit} searches. Delete one first.", limit=MAX_SAVED_SEARCH_COUNT),
        )
    search = SavedSearch(
        **owner,
        name=body.name,
        tab=body.tab,
        filters=body.filters.model_dump(mode="json", exclude_none=True),
        load_port=body.filters.load_port,
    )
    return _build_response(insert_entity(search))


def list_saved_searches(actor: Actor, query: PageQuery) -> SavedSearchPage:
    rows, next_cursor = _LIST_STATEMENT.fetch_page(
        query, user_id=actor.user_id, org_id=actor.org_id
    )
    items = [_build_response(row) for row in rows]
    return SavedSearchPage(items=items, next_cursor=next_cursor)


def rename_saved_search(actor: Actor, search_id: str, name: str) -> SavedSearchResponse:
    search = _get_own_search(actor, search_id)
    search.name = name
    return _build_response(search)


def delete_saved_search(actor: Actor, search_id: str) -> None:
    db.session.delete(_get_own_search(actor, search_id))


def _get_own_search(actor: Actor, search_id: str) -> SavedSearch:
    search = get_entity(SavedSearch, search_id)
    if (search.user_id, search.org_id) != (actor.user_id, actor.org_id):
        raise NotFoundError
    return search


def _build_response(search: SavedSearch | AnyRow) -> SavedSearchResponse:
    filters = SavedFilters.model_validate(search.filters)
    port_codes = filter(None, (filters.load_port, filters.discharge_port, filters.near_port))
    return SavedSearchResponse(
        id=search.id,
        name=search.name,
        tab=search.tab,
        filters=filters,
        ports=[get_port_summary(code) for code in port_codes],
    )
