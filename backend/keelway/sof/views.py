from collections.abc import Sequence

from sqlalchemy import and_, bindparam, or_, select

from keelway.accounts.models import User
from keelway.bookings.models import Booking, BookingStatus
from keelway.core.database import db, fetch_rows
from keelway.core.pagination import fetch_page
from keelway.organizations.access import Actor
from keelway.sof.models import PortCall, SofEntry, SofSignOff
from keelway.sof.schemas import SofEntryPage, SofEntryQuery, SofPortCallResponse, SofResponse
from keelway.voyages.access import get_followed_voyage

IS_CURRENT = and_(~SofEntry.is_replaced, ~SofEntry.is_void)
# From sign-off on, replaced entries stay visible beside their corrections.
IS_VISIBLE = or_(IS_CURRENT, SofEntry.signed_off, SofEntry.is_correction)
EVENT_ORDER = (SofEntry.at, SofEntry.received_at, SofEntry.id)

_IS_OF_VOYAGE = SofEntry.voyage_id == bindparam("voyage_id")
_CURRENT_STATEMENT = select(SofEntry).where(_IS_OF_VOYAGE, IS_CURRENT).order_by(*EVENT_ORDER)
_VISIBLE_STATEMENT = (
    select(SofEntry.__table__).where(_IS_OF_VOYAGE, IS_VISIBLE).order_by(*EVENT_ORDER)
)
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
    get_followed_voyage(actor, voyage_id)
    statement = select(SofEntry.__table__).where(SofEntry.voyage_id == voyage_id, IS_VISIBLE)
    if query.port_call:
        statement = statement.where(SofEntry.port_call == query.port_call)
    rows, next_cursor = fetch_page(statement, query, *EVENT_ORDER, is_descending=False)
    return SofEntryPage(items=rows, next_cursor=next_cursor)


def list_current_entries(voyage_id: str) -> Sequence[SofEntry]:
    """List the entries that are neither replaced nor withdrawn, in the order of events."""
    return db.session.scalars(_CURRENT_STATEMENT, {"voyage_id": voyage_id}).all()


def get_sof_response(actor: Actor, voyage_id: str) -> SofResponse:
    voyage = get_followed_voyage(actor, voyage_id)
    entries = fetch_rows(_VISIBLE_STATEMENT, voyage_id=voyage_id)
    sign_offs = fetch_rows(_SIGN_OFFS_STATEMENT, voyage_id=voyage_id)
    sign_offs_by_port_call = {row.port_call: row for row in sign_offs}

    def build_port_call(port_call: PortCall) -> SofPortCallResponse:
        return SofPortCallResponse(
            entries=[entry for entry in entries if entry.port_call == port_call],
            sign_off=sign_offs_by_port_call.get(port_call),
        )

    is_carrier = voyage.org_id == actor.org_id
    return SofResponse(
        load=build_port_call(PortCall.LOAD),
        discharge=build_port_call(PortCall.DISCHARGE),
        unpaid_booking_references=_list_unpaid_references(voyage_id) if is_carrier else [],
    )


def _list_unpaid_references(voyage_id: str) -> list[str]:
    return [row.reference for row in fetch_rows(_UNPAID_STATEMENT, voyage_id=voyage_id)]
