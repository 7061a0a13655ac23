from collections.abc import Sequence
from functools import cache

from sqlalchemy import and_, bindparam, or_, select

from keelway.accounts.models import User
from keelway.bookings.models import Booking, BookingStatus
from keelway.core.database import db, fetch_rows
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import PagedStatement
from keelway.organizations.access import Actor
from keelway.sof.models import PortCall, SofEntry, SofSignOff
from keelway.sof.schemas import (
    SofEntryPage,
    SofEntryQuery,
    SofEntryResponse,
    SofPortCallResponse,
    SofResponse,
)
from keelway.voyages.access import get_followed_carrier_id

IS_CURRENT = and_(~SofEntry.is_replaced, ~SofEntry.is_void)
# From sign-off on, replaced entries stay visible beside their corrections.
IS_VISIBLE = or_(IS_CURRENT, SofEntry.signed_off, SofEntry.is_correction)
EVENT_ORDER = (SofEntry.at, SofEntry.received_at, SofEntry.id)

_IS_OF_VOYAGE = SofEntry.voyage_id == bindparam("voyage_id")
_CURRENT_STATEMENT = select(SofEntry).where(_IS_OF_VOYAGE, IS_CURRENT).order_by(*EVENT_ORDER)
_ENTRIES = select(build_model_column(SofEntryResponse, SofEntry)).where(_IS_OF_VOYAGE)
_CURRENT_RESPONSES_STATEMENT = _ENTRIES.where(IS_CURRENT).order_by(*EVENT_ORDER)
_VISIBLE_STATEMENT = _ENTRIES.where(IS_VISIBLE).order_by(*EVENT_ORDER)
_SIGN_OFFS_STATEMENT = (
    select(SofSignOff.__table__, User.display_name.label("signer_name"))
    .join(User, User.id == SofSignOff.signer_id)
    .where(SofSignOff.voyage_id == bindparam("voyage_id"))
)
_UNPAID_STATEMENT = (
    select(Booking.reference)
    .filter_by(voyage_id=bindparam("voyage_id"), status=BookingStatus.CONFIRMED)
    .order_by(Booking.id)
)


def list_sof_entries(actor: Actor, voyage_id: str, query: SofEntryQuery) -> SofEntryPage:
    """List the visible entries in the order of events."""
    get_followed_carrier_id(actor, voyage_id)
    rows, next_cursor = _build_list_statement(query.port_call).fetch_page(
        query, voyage_id=voyage_id
    )
    return SofEntryPage(items=[row[0] for row in rows], next_cursor=next_cursor)


def list_current_entries(voyage_id: str) -> Sequence[SofEntry]:
    """List the entries that are neither replaced nor withdrawn, in the order of events."""
    return db.session.scalars(_CURRENT_STATEMENT, {"voyage_id": voyage_id}).all()


def list_current_responses(voyage_id: str) -> list[SofEntryResponse]:
    """Like `list_current_entries`, and faster, for a caller that changes none of them."""
    return [row[0] for row in fetch_rows(_CURRENT_RESPONSES_STATEMENT, voyage_id=voyage_id)]


def get_sof_response(actor: Actor, voyage_id: str) -> SofResponse:
    is_carrier = get_followed_carrier_id(actor, voyage_id) == actor.org_id
    entries = [row[0] for row in fetch_rows(_VISIBLE_STATEMENT, voyage_id=voyage_id)]
    sign_offs = fetch_rows(_SIGN_OFFS_STATEMENT, voyage_id=voyage_id)
    sign_offs_by_port_call = {row.port_call: row for row in sign_offs}

    def build_port_call(port_call: PortCall) -> SofPortCallResponse:
        return SofPortCallResponse(
            entries=[entry for entry in entries if entry.port_call == port_call],
            sign_off=sign_offs_by_port_call.get(port_call),
        )

    return SofResponse(
        load=build_port_call(PortCall.LOAD),
        discharge=build_port_call(PortCall.DISCHARGE),
        unpaid_booking_references=_list_unpaid_references(voyage_id) if is_carrier else [],
    )


@cache
def _build_list_statement(port_call: PortCall | None) -> PagedStatement:
    statement = _ENTRIES.where(IS_VISIBLE)
    if port_call:
        statement = statement.where(SofEntry.port_call == port_call)
    return PagedStatement(statement, *EVENT_ORDER, is_descending=False)


def _list_unpaid_references(voyage_id: str) -> list[str]:
    return [row.reference for row in fetch_rows(_UNPAID_STATEMENT, voyage_id=voyage_id)]
