from sqlalchemy import and_, or_, select

from keelway.core.pagination import fetch_page
from keelway.organizations.access import Actor
from keelway.sof.models import SofEntry
from keelway.sof.schemas import SofEntryPage, SofEntryQuery
from keelway.voyages.access import get_followed_voyage

IS_CURRENT = and_(~SofEntry.is_replaced, ~SofEntry.is_void)
# From sign-off on, replaced entries stay visible beside their corrections.
IS_VISIBLE = or_(IS_CURRENT, SofEntry.signed_off, SofEntry.is_correction)


def list_sof_entries(actor: Actor, voyage_id: str, query: SofEntryQuery) -> SofEntryPage:
    """List the visible entries in the order of events."""
    get_followed_voyage(actor, voyage_id)
    statement = select(SofEntry.__table__).where(SofEntry.voyage_id == voyage_id, IS_VISIBLE)
    if query.port_call:
        statement = statement.where(SofEntry.port_call == query.port_call)
    rows, next_cursor = fetch_page(
        statement, query, SofEntry.at, SofEntry.received_at, SofEntry.id, is_descending=False
    )
    return SofEntryPage(items=rows, next_cursor=next_cursor)
